import MiniSearch from 'minisearch';
import type { Quote } from '../../utils/facts';
import { removeSecrets } from '../secrets';
import { wordsOf } from './match/features';

const LONGEST_QUOTE = 400;
const SHORTEST_TERM = 4;
const COMMON = new Set(
  'what does mean meaning means this that word letter with from have about which your says'.split(' '),
);
// A letter's own addresses could be a scammer's. The only links that we give are our own official ones.
const ADDRESS = /[a-z\d]\.[a-z]{2,}\/|https?:|www\.|@|\.(?:com|org|net|gov|us|info|io|me|co)\b/i;

/** The letter's words, if they are fit to repeat. */
export function fitToQuote(text: string | undefined): string | undefined {
  if (!text || text.length > LONGEST_QUOTE || ADDRESS.test(text)) return undefined;
  return removeSecrets(text.replace(/\s+/g, ' ').trim()).text;
}

/** The lines of the letter that share the rarest words with the question, the best first. */
export function matchingLines(question: string, lines: Quote[]): Quote[] {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: wordsOf,
    processTerm: (term) => term.length >= SHORTEST_TERM && !COMMON.has(term) && term,
  });
  index.addAll(lines.map(({ text }, id) => ({ id, text: text.slice(0, LONGEST_QUOTE) })));
  return index
    .search(question, { fuzzy: 0.12 })
    .flatMap(({ id }) => lines[id] ?? [])
    .slice(0, 3);
}
