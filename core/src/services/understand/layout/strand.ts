import { unique } from '../../../utils/lists';
import type { Box, Line, Spot } from '../../../utils/reading';
import { unionOf } from './boxes';

/** A line on its page. */
export interface Cell extends Line {
  page: number;
}

/** Text in which every character remembers where it was printed. A space that joins two cells has no source. */
export interface Strand {
  text: string;
  sources: ({ cell: Cell; index: number } | undefined)[];
}

export const strandOf = (cell: Cell): Strand => ({
  text: cell.text,
  sources: cell.text.split('').map((_, index) => ({ cell, index })),
});

export const joinStrands = (strands: Strand[]): Strand => ({
  text: strands.map(({ text }) => text).join(' '),
  sources: (strands[0]?.sources ?? []).concat(...strands.slice(1).flatMap(({ sources }) => [[undefined], sources])),
});

/** A part of the strand, without spaces at its ends. */
export function sliceStrand(strand: Strand, start: number, end = strand.text.length): Strand {
  const part = strand.text.slice(start, end);
  const text = part.trim();
  const from = start + part.length - part.trimStart().length;
  return { text, sources: strand.sources.slice(from, from + text.length) };
}

export const cellsOf = ({ sources }: Strand) =>
  unique(sources.filter((source, i) => source?.cell !== sources[i + 1]?.cell).flatMap((source) => source?.cell ?? []));

/** The confidence of the least certain letter or digit. */
export const weakestOf = (strand: Strand) =>
  Math.min(
    1,
    ...strand.sources.map((source, i) =>
      source && /\w/.test(strand.text.charAt(i)) ? (source.cell.confidences[source.index] ?? 0) : 1,
    ),
  );

/** Where the strand stands: one spot for each cell that it touches. */
export function spotsOf(strand: Strand): Spot[] {
  return cellsOf(strand).map((cell) => {
    const indexes = strand.sources.flatMap((source) => (source?.cell === cell ? [source.index] : []));
    return { page: cell.page, box: boxOfRange(cell, indexes[0] ?? 0, indexes.at(-1) ?? 0) };
  });
}

export function spotOf(strand: Strand): Spot {
  const spots = spotsOf(strand);
  return { page: spots[0]?.page ?? 1, box: unionOf(spots.map(({ box }) => box)) };
}

/** From halfway to the character before to halfway to the character after, or to the cell's own edge. */
function boxOfRange({ box, centres }: Cell, first: number, last: number): Box {
  const between = (a: number | undefined, b: number | undefined) =>
    a === undefined || b === undefined ? undefined : (a + b) / 2;
  const left = between(centres[first - 1], centres[first]) ?? box.x;
  const right = between(centres[last], centres[last + 1]) ?? box.x + box.width;
  return { x: left, y: box.y, width: Math.max(1, right - left), height: box.height };
}
