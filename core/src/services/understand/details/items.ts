import known from '../../../../data/items.json';
import { type Cue, cue } from '../../../utils/cue';
import type { Item } from '../../../utils/facts';
import { uniqueBy } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';

const KNOWN = Object.entries(known).map(([id, { phrases }]) => ({ id, names: cue(...phrases) }));
const BRING = cue('bring', '^(please )?(carry|gather|take)', 'have ~ with you', 'on the day have');
const SEND = cue(
  '(submit|provide|supply|send|enclose|furnish|include)',
  '(evidence|documents?|items?) (requested|needed|required)',
  '(requested|required|missing) (evidence|documents?|items?)',
  '(may|can) include',
);
const NOT_WANTED = cue(
  '(do|must|may|should) not (bring|send|submit|carry)',
  'you (submitted|provided|sent)',
  'if you (do not|fail)',
  'failure to',
  'leave ~ at home',
);
const ABOUT_THE_REPLY = cue('response|reply|address|together|at one time|deadline|due');
const MOST_ITEMS = 25;

export const itemsToBring = (letter: Letter) => itemsAfter(letter, BRING);
export const evidenceAsked = (letter: Letter) => itemsAfter(letter, SEND);

/** The list that follows a request, or the request itself where it names things in a sentence. */
function itemsAfter(letter: Letter, request: Cue): Item[] {
  const requests = uniqueBy(letter.find(request), ({ passage }) => passage)
    .map(({ passage }) => passage)
    .filter((passage) => !passage.isSmallPrint && !NOT_WANTED.test(passage.text));
  const items = requests.flatMap((passage) => {
    const list = listAfter(letter, passage);
    if (list.length) return list.map(itemOf);
    const item = itemOf(passage);
    return passage.isProse && (passage.isItem || (item.ids.length && !ABOUT_THE_REPLY.test(passage.text)))
      ? [item]
      : [];
  });
  return uniqueBy(items, ({ text }) => text).slice(0, MOST_ITEMS);
}

/** Bullets are often lost in a photo, so lines set in under a colon are a list too. */
function listAfter(letter: Letter, lead: Passage): Passage[] {
  const list: Passage[] = [];
  const paragraphStart = letter.passages.find(({ paragraph }) => paragraph === lead.paragraph) ?? lead;
  const margin = Math.min(paragraphStart.box.x, lead.box.x);
  const announces = lead.text.endsWith(':') || !lead.isProse;
  for (const passage of letter.passages.slice(lead.index + 1)) {
    const isSetIn =
      announces &&
      passage.page === lead.page &&
      passage.box.x - margin > passage.box.height * 0.4 &&
      passage.box.x - margin < passage.box.height * 5;
    if (passage.paragraph === list.at(-1)?.paragraph) continue;
    if ((!passage.isItem && !isSetIn) || passage.isSmallPrint || (lead.isItem && !announces)) break;
    list.push(passage);
  }
  return list;
}

const itemOf = ({ text, page }: Passage): Item => ({
  text: text.replace(/^(?:[•·▪●○◦*–—-]|\(?\w{1,2}[.)](?= ))\s*/, ''),
  page,
  ids: KNOWN.filter(({ names }) => names.test(text)).map(({ id }) => id),
});
