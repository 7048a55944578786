import type { Day } from '../../../utils/calendar';
import type { Letter, Passage } from '../layout/letter';
import { neighbour, rowOf } from '../layout/neighbours';
import { sliceStrand, spotOf, type Strand } from '../layout/strand';
import { findDates } from './parse-date';

/** A date where it stands on the letter, with the words that can say what it is for. */
export interface Mention {
  passage: Passage;
  strand: Strand;
  start: number;
  end: number;
  date?: Day;
  weekday?: number;
  /** The passage's words from the date before this one, and up to the date after. */
  before: string;
  after: string;
  /** `before`, then for a date in a table or form the labels around it, the likeliest first. */
  labels: string[];
}

const LONGEST_LABEL = 90;
const ROWS_UNDER_A_HEADER = 6;
/** In lines. */
const TALLEST_ROW = 4;

export function mentionsOf(letter: Letter): Mention[] {
  return letter.passages.flatMap((passage) => {
    const dates = findDates(passage.text);
    return dates.map(({ start, end, date, weekday }, i) => {
      const strand = sliceStrand(passage, start, end);
      const before = passage.text.slice(dates[i - 1]?.end ?? 0, start);
      const after = passage.text.slice(end, dates[i + 1]?.start);
      const standsAlone = i === 0 && !passage.isProse && before.split(' ').length <= 3;
      // A date in a cell of its own keeps its heading when the cell to its left seems to run on into it.
      const isCell = !passage.isProse && strand.sources[0]?.index === 0;
      const heading = isCell && neighbour(letter, passage, 'above', spotOf(strand).box)?.text;
      const labels = [
        before,
        ...(standsAlone
          ? labelsAround(letter, passage, strand)
          : heading && /^\w+ date$/i.test(heading)
            ? [heading]
            : []),
      ].filter((text) => /[a-z]/i.test(text));
      return { passage, strand, start, end, date, weekday, before, after, labels };
    });
  });
}

const hasDate = ({ text }: Passage) => findDates(text).length > 0;

function labelsAround(letter: Letter, passage: Passage, strand: Strand): string[] {
  const left = neighbour(letter, passage, 'left');
  const above = headerAbove(letter, passage);
  // Paper forms name a blank underneath it: "(Date)".
  const caption = neighbour(letter, passage, 'below', spotOf(strand).box);
  const isFirstRow = above === neighbour(letter, passage, 'above');
  const row = isFirstRow && above && !hasDate(above) ? [] : rowOf(letter, passage);
  const rowHeading = row.some(hasDate) || row[0] === left ? undefined : row[0];
  const leftFirst = !isFirstRow || (left?.text.endsWith(':') && !above?.text.endsWith(':'));
  return [
    ...(leftFirst ? [left, above] : [above, left]),
    caption && isCaption(caption) ? caption : undefined,
    rowHeading,
  ]
    .filter((label): label is Passage => label !== undefined && !hasDate(label))
    .filter((label) => label.text.endsWith(':') || (!label.text.endsWith('.') && label.text.length <= LONGEST_LABEL))
    .map(({ text }) => text);
}

const isCaption = ({ text }: Passage) => /^\(.*\)$/.test(text);

/** The passage above, or the header of a column of bare dates. */
function headerAbove(letter: Letter, passage: Passage): Passage | undefined {
  let top = passage;
  for (let row = 0; row < ROWS_UNDER_A_HEADER; row++) {
    const above = neighbour(letter, top, 'above', top.box, TALLEST_ROW);
    if (!above || findDates(above.text)[0]?.start !== 0) break;
    top = above;
  }
  // A heading that ends in "by" reads on into the first date of its column.
  const heading = neighbour(letter, top, 'above', top.box, TALLEST_ROW);
  const words = heading?.text.slice(0, findDates(heading.text)[0]?.start ?? 0);
  if (heading && !heading.isProse && words?.endsWith(' by ')) return { ...heading, text: words };
  return neighbour(letter, top, 'above');
}
