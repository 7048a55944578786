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
const TYPED_TICK = /[[(] ?[xX✓✔] ?[\])]/g;
const TYPED_EMPTY = /\[[ _]{0,3}\]|\([ _]{1,3}\)/g;

/** Turns boxes typed as `[X]` or `( )` into marks, keeping every character's position. */
export const withTypedMarks = (text: string) =>
  text
    .replace(TYPED_TICK, (typed) => MARK.ticked.padEnd(typed.length))
    .replace(TYPED_EMPTY, (typed) => MARK.empty.padEnd(typed.length));

/** The paragraph as it was filled in: `Asylum was ☐ granted ☒ denied` becomes `Asylum was denied`. */
export function chosenText(paragraph: Strand): Chosen {
  const marks = [...paragraph.text.matchAll(ANY_MARK)];
  const kept = [sliceStrand(paragraph, 0, marks[0]?.index)];
  const unclear: string[] = [];
  const rejected: string[] = [];
  const leadsParagraph = !/\p{L}{2}/u.test(kept[0]?.text ?? '');
  marks.forEach((mark, i) => {
    const start = mark.index + 1;
    const next = marks[i + 1]?.index;
    const end = next ?? (i === 0 && leadsParagraph ? undefined : endOfLastOption(paragraph.text, start));
    const option = sliceStrand(paragraph, start, end);
    if (mark[0] === MARK.ticked) kept.push(option);
    else (mark[0] === MARK.unclear ? unclear : rejected).push(option.text);
    if (next === undefined && end !== undefined) kept.push(sliceStrand(paragraph, end));
  });
  return {
    ...joinStrands(kept.filter(({ text }) => text)),
    unclear: unclear.join(' '),
    rejected: rejected.join(' '),
    ticked: marks.some((mark) => mark[0] === MARK.ticked),
  };
}

/** The last choice in a row ends with its sentence, or after a word or two where the sentence goes on without it. */
function endOfLastOption(text: string, start: number): number | undefined {
  const rest = text.slice(start);
  if (/^\s*[A-Z][a-z]+ \w+ \w+ /.test(rest)) return undefined;
  const length = /^\s*(?:[a-z-]+ ){0,2}?[a-z-]+(?= (?:hearing|on|because|at|and the)\b)|^[^.;]*(?=[.;])/i.exec(
    rest,
  )?.[0].length;
  return length === undefined ? undefined : start + length;
}
