import { minBy } from '../../../utils/lists';
import type { Box } from '../../../utils/reading';
import { bottomOf, inSameColumn, inSameRow, middleOf, rightOf } from './boxes';
import type { Letter, Passage } from './letter';

export type Side = 'left' | 'right' | 'above' | 'below';

/** How many line heights a label may stand above or below its value. */
const REACH = 2.2;
/** How many passages away, in reading order, a neighbour can be. */
const WINDOW = 30;

/** The nearest passage on one side: where a form puts a label's value, or a value's label. */
export function neighbour(
  letter: Letter,
  passage: Passage,
  side: Side,
  from: Box = passage.box,
  reach = REACH,
): Passage | undefined {
  const line = passage.sources.find(Boolean)?.cell.box.height ?? from.height;
  const sharesRow = (box: Box) =>
    inSameRow({ ...from, height: line }, { ...box, height: line }) ||
    (middleOf(from) > box.y && middleOf(from) < bottomOf(box));
  const gapTo = ({ box }: Passage): number => {
    if (side === 'left') return sharesRow(box) && box.x < from.x ? from.x - rightOf(box) : Infinity;
    if (side === 'right') return sharesRow(box) && box.x > from.x ? box.x - rightOf(from) : Infinity;
    const gap = side === 'above' ? from.y - bottomOf(box) : box.y - bottomOf(from);
    const isAligned = inSameColumn(box, from) || Math.abs(box.x - from.x) < line;
    return isAligned && gap > -0.6 * line && gap < reach * line ? gap : Infinity;
  };
  const candidates = letter.passages
    .slice(Math.max(0, passage.index - WINDOW), passage.index + WINDOW)
    .filter((other) => other.paragraph !== passage.paragraph && other.page === passage.page)
    .filter((other) => gapTo(other) > -2 * line && gapTo(other) < Infinity);
  // Sentences of one paragraph share lines: the last is the nearest from below, the first from above.
  return minBy(side === 'above' || side === 'left' ? candidates.reverse() : candidates, gapTo);
}

/** The cells of a table on one side of the passage, the nearest first. */
export function neighbours(letter: Letter, passage: Passage, side: Side, most = 4): Passage[] {
  const next = most > 0 ? neighbour(letter, passage, side) : undefined;
  return next && !next.isProse ? [next, ...neighbours(letter, next, side, most - 1)] : [];
}

/** Whatever begins on the passage's first line, to its left. */
export const rowOf = (letter: Letter, { index, page, box }: Passage) =>
  letter.passages
    .slice(Math.max(0, index - WINDOW), index)
    .filter(
      (other) => other.page === page && other.box.x < box.x && inSameRow(box, { ...other.box, height: box.height }),
    );

/** The cells that can head a table cell's column or row. Prose has none. */
export const headingCells = (letter: Letter, passage: Passage) =>
  passage.isProse ? [] : [...neighbours(letter, passage, 'above'), ...rowOf(letter, passage)];

/** The places where a label's value can stand, the likeliest first. */
export function valuePlaces(letter: Letter, label: Passage): Passage[] {
  const sides: Side[] = label.text.endsWith(':') ? ['right', 'below'] : ['below', 'right'];
  return sides.flatMap((side) => neighbour(letter, label, side) ?? []);
}
