import known from '../../../../data/items.json';
import { type Cue, cue } from '../../../utils/cue';
import { type Item, MOST_QUOTED } from '../../../utils/facts';
import { uniqueBy } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';

const KNOWN = Object.entries(known).map(([id, { phrases }]) => ({ id, names: cue(...phrases) }));
const BRING = cue('bring', '^(please )?(carry|gather|take)', 'have ~ with you', 'on the day have');
const SEND = cue(
  '(submit|provide|supply|send|enclose|furnish|include)',
  '(evidence|documents?|items?) (requested|needed|required)',
  '(requested|required|missing) (evidence|documents?|items?)',
  '(may|can) include',
  '(evidence|documents?|items?)( s)? (checked|marked|listed|below)|(checked|marked|following) (evidence|documents?|items?)',
);
const NOT_WANTED = cue(
  '(do|must|may|should) not (bring|send|submit|carry)',
  'you (submitted|provided|sent)',
  'if you (do not|fail)',
  'failure to',
  'leave ~ at home',
);
const ABOUT_THE_REPLY = cue('response|reply|address|together|at one time|deadline|due');
const ASKS_OUTRIGHT = cue('^((please|also|therefore|you must|you should) )*(submit|provide|supply|send|furnish)');
const HOW_TO_ANSWER = cue(
  'within|no later than|everything|requested (evidence|information)|photocopies|any document|language other than',
);

export const itemsToBring = (letter: Letter) => itemsAfter(letter, BRING);

/** Returning the letter, and the rules on copies and time, are how to answer and not what is missing. */
export const evidenceAsked = (letter: Letter) =>
  itemsAfter(letter, SEND).filter(
    ({ text, ids }) =>
      ids.some((id) => id !== 'notice' && id !== 'translation') ||
      !(ids.includes('notice') || HOW_TO_ANSWER.test(text)),
  );

/** The list that follows a request, or the request itself where it names things in a sentence. */
function itemsAfter(letter: Letter, request: Cue): Item[] {
  const requests = uniqueBy(letter.find(request), ({ passage }) => passage)
    .map(({ passage }) => passage)
    .filter((passage) => !passage.isSmallPrint && !NOT_WANTED.test(passage.text));
  const items = requests.flatMap((passage) => {
    const list = listAfter(letter, passage);
    if (list.length) return list.map(itemOf);
    const item = itemOf(passage);
    return passage.isProse &&
      (passage.isItem || ((item.ids.length || ASKS_OUTRIGHT.test(passage.text)) && !ABOUT_THE_REPLY.test(passage.text)))
      ? [item]
      : [];
  });
  return uniqueBy(items, ({ text }) => text).slice(0, MOST_QUOTED.items);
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
