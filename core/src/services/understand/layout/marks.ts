import { MARK } from '../../../utils/reading';
import { joinStrands, sliceStrand, type Strand } from './strand';

export interface Chosen extends Strand {
  /** The words beside boxes that could not be read. They are left out of `text`. */
  unclear: string;
  /** The words beside empty boxes. They are left out too. */
  rejected: string;
  ticked: boolean;
}

const ANY_MARK = new RegExp(`[${Object.values(MARK).join('')}]`, 'g');
const SHORT_OPTION = 3;
const VERB = /\b(?:is|are|was|were|has|have)\b/;
const LAST_VERB = new RegExp(`${VERB.source}[ :]*$`);
const FIRST_BOX_LOST = new RegExp(`\\b(granted) ${ANY_MARK.source} +denied`, 'i');
const TYPED_TICK = /[[(] ?[xX✓✔] ?[\])]/g;
const TYPED_EMPTY = /\[[ _]{0,3}\]|\([ _]{0,3}\)/g;

/** Turns boxes typed as `[X]` or `( )` into marks, keeping every character's position. */
export const withTypedMarks = (text: string) =>
  text
    .replace(TYPED_TICK, (typed) => MARK.ticked.padEnd(typed.length))
    .replace(TYPED_EMPTY, (typed) => MARK.empty.padEnd(typed.length));

/** The paragraph as it was filled in: `Asylum was ☐ granted ☒ denied` becomes `Asylum was denied`. */
export function chosenText(paragraph: Strand): Chosen {
  const seen = [...paragraph.text.matchAll(ANY_MARK)];
  // Choices come in rows or lead a line. One box after a word is a misread letter, and must not hide what follows.
  const marks =
    seen.length === 1 &&
    !FIRST_BOX_LOST.test(paragraph.text) &&
    /[A-Za-z] ?$/.test(paragraph.text.slice(0, seen[0]?.index))
      ? []
      : seen;
  const kept = [sliceStrand(paragraph, 0, marks[0]?.index)];
  const unclear: string[] = [];
  const rejected: string[] = [];
  // In "was granted ☒ denied" the first box was not seen. It is empty if another is ticked, and else unknown.
  const unboxed = marks.length ? FIRST_BOX_LOST.exec(paragraph.text) : null;
  if (unboxed?.[1] && unboxed.index < (marks[0]?.index ?? 0)) {
    kept[0] = sliceStrand(paragraph, 0, unboxed.index);
    (marks.some(([mark]) => mark === MARK.ticked) ? rejected : unclear).push(unboxed[1]);
  }
  const leadsParagraph = !/\p{L}{2}/u.test(kept[0]?.text ?? '');
  marks.forEach((mark, i) => {
    const start = mark.index + 1;
    const next = marks[i + 1]?.index;
    const before = i ? paragraph.text.slice((marks[i - 1]?.index ?? 0) + 1, mark.index) : '';
    // Two rows of choices can meet at their verb: "☐ asylum ☐ withholding was ☐ granted ☐ denied".
    const verb = paragraph.text.slice(start, next).search(LAST_VERB);
    const end =
      next && i > 0 && verb > 1
        ? start + verb
        : (next ?? (i === 0 && leadsParagraph ? undefined : endOfLastOption(paragraph.text, start, before)));
    const option = sliceStrand(paragraph, start, end);
    if (mark[0] === MARK.ticked) kept.push(option);
    else (mark[0] === MARK.unclear ? unclear : rejected).push(option.text);
    if (end !== next && end !== undefined) kept.push(sliceStrand(paragraph, end, next));
  });
  return {
    ...joinStrands(kept.filter(({ text }) => text)),
    unclear: unclear.join(' '),
    rejected: rejected.join(' '),
    ticked: marks.some((mark) => mark[0] === MARK.ticked),
  };
}

/** The last choice in a row ends with its sentence or, where the sentence goes on, after as many words as the one before. */
function endOfLastOption(text: string, start: number, before: string): number | undefined {
  const rest = text.slice(start);
  const sentence = /^[^]*?(?=[.;](?:\s|$))/.exec(rest)?.[0] ?? rest;
  // Twin choices with no verb are the subject of the sentence: "☐ early departure ☐ late departure was granted".
  const isTwin = (before.match(/[a-z]{5,}/g) ?? []).some((word) => sentence.split(VERB)[0]?.includes(word));
  const verb = isTwin && !VERB.test(before) && /^\s*[a-z]/.test(rest) ? sentence.search(VERB) : -1;
  if (verb > 1) return start + verb;
  const count = before.trim().split(/\s+/).length;
  const words = [...sentence.matchAll(/\S+/g)];
  const last = words[count - 1];
  const goesOn =
    before.trim() &&
    count <= SHORT_OPTION &&
    words.length > count + SHORT_OPTION &&
    !/^\W*(?:the )?respondent (?:is|was|shall|may)/i.test(rest);
  if (goesOn && last) return start + last.index + last[0].length;
  return /^\s*[A-Z][a-z]+ \w+ \w+ /.test(rest) ? undefined : start + sentence.length;
}
