import { minBy } from '../../../utils/lists';
import type { Box } from '../../../utils/reading';
import { bottomOf, inSameColumn, inSameRow, middleOf, rightOf, unionOf } from './boxes';
import { type Cell, joinStrands, type Strand, strandOf } from './strand';

/** Cells of one row that read as one line, as around a filled-in blank. */
interface Run extends Strand {
  box: Box;
}

const ENDS_OPEN =
  /(?:^|[\s,])(?:on|at|by|before|until|of|to|than|for|from|the|a|an|and|or|is|was|in|your|through)[\s_]*$/;
const LABEL_ENDS_OPEN = / (?:OF|AND|FOR|TO|THE|OR)$/;
const ENDS_INSIDE_DATE = /(?:day,|\b(?:Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)[a-z]*\.?(?: \d\d?,?)?)$/;
const STARTS_LOWER_CASE = /^[\s_]*[a-z] ?[a-z]+(?![\w.]*[@/.]\w)/;
const STARTS_ITEM =
  /^(?:[•·▪●○◦*–—-]\s?|[☒☐⍰]|\(?\d{1,2}[.)]\s(?!(?:calendar |business |working )?(?:day|week|month|year)s?\b)|\(?[a-z]\)\s)/;
const STARTS_LABEL = /^[A-Z][\w#/.-]*(?: [\w#/.()-]+){0,3} ?:(?!\d)/;
const ONLY_LABEL = /^[A-Z][A-Za-z#/-]*(?: (?:[A-Z][A-Za-z#/-]*|of|and)){0,3}$/;
/** Paper forms name a blank underneath it. */
const CAPTION = /^\((?:date|time|place|name|signature|title|address|location|city|complete address)\b[^()\d]*\)$/i;
const STARTS_DATE = /^(?:[A-Z][a-z]+\.? )?\d/;
const ONLY_MARKER = /^(?:[•·▪●○◦*–—☒☐⍰-]|\(?\w{1,2}[.)])$/;
const STARTS_MARK = /^[☒☐⍰]/;
const STARTS_OUTCOME = /^[☒☐⍰] *(?:granted|denied)\b/i;
/** Fewer characters than this fill no line of running text. */
const FULL_LINE = 42;

export const startsItem = (text: string) => STARTS_ITEM.test(text);

/** Groups a page's cells into paragraphs, from the top down. A label or a table cell is a paragraph of its own. */
export function paragraphsOf(cells: Cell[]): Strand[] {
  const runs = rowsOf(cells).flatMap((row, i, rows) => runsOf(row, rows[i - 1] ?? []));
  const paragraphs: Run[][] = [];
  const endingIn = new Map<Run, Run[]>();
  runs.forEach((run, i) => {
    const nearby = runs.slice(Math.max(0, i - 12), i);
    const above = minBy(
      nearby.filter(({ box }) => inSameColumn(box, run.box) && !inSameRow(box, run.box)),
      ({ box }) => -middleOf(box),
    );
    const open = above && wrapsInto(above, run, nearby) ? endingIn.get(above) : undefined;
    if (above && open) endingIn.delete(above);
    const paragraph = open ?? [];
    if (!open) paragraphs.push(paragraph);
    paragraph.push(run);
    endingIn.set(run, paragraph);
  });
  return paragraphs.map(joinStrands);
}

function rowsOf(cells: Cell[]): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of [...cells].sort((a, b) => middleOf(a.box) - middleOf(b.box))) {
    const row = rows.at(-1);
    const fits = row?.some(({ box }) => inSameRow(box, cell.box)) && !row.some(({ box }) => liesUnder(cell.box, box));
    if (row && fits) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
}

const liesUnder = (lower: Box, upper: Box) =>
  Math.min(rightOf(lower), rightOf(upper)) - Math.max(lower.x, upper.x) > 2 * lower.height;

function runsOf(row: Cell[], rowAbove: Cell[]): Run[] {
  const groups: Cell[][] = [];
  for (const cell of row) {
    const group = groups.at(-1);
    if (group && readsOn(group, cell) && !opensColumn(cell, group, rowAbove)) group.push(cell);
    else groups.push([cell]);
  }
  return groups.map((group) => ({ ...joinStrands(group.map(strandOf)), box: unionOf(group.map(({ box }) => box)) }));
}

/** A second column starts at the same place in each row, after a gutter. */
function opensColumn({ box }: Cell, left: Cell[], rowAbove: Cell[]): boolean {
  const isAfterGutter = (before: Cell | undefined) => before !== undefined && box.x - rightOf(before.box) > box.height;
  const twin = rowAbove.findIndex((cell) => Math.abs(cell.box.x - box.x) < 0.3 * box.height);
  return isAfterGutter(left.at(-1)) && isAfterGutter(rowAbove[twin - 1]);
}

function readsOn(group: Cell[], cell: Cell): boolean {
  const left = group.at(-1);
  if (!left) return false;
  const gap = (cell.box.x - rightOf(left.box)) / cell.box.height;
  if (ONLY_MARKER.test(left.text)) return gap < 5;
  if (STARTS_MARK.test(cell.text)) return gap < 6 || STARTS_OUTCOME.test(cell.text);
  // Two column headings can look like a sentence: "Admit until", "Visa issued".
  const isHeading = /^[A-Z]\S*(?: \S+){0,2}$/.test(left.text) && group.length === 1 && !/\d/.test(cell.text);
  return (
    gap < 14 &&
    ((ENDS_OPEN.test(left.text) && !isHeading) || STARTS_LOWER_CASE.test(cell.text) || /^[.,;]/.test(cell.text))
  );
}

/** Whether `below` carries on the text of `above`, rather than starting something new. */
function wrapsInto(above: Run, below: Run, nearby: Run[]): boolean {
  const height = Math.min(above.box.height, below.box.height);
  const gap = (below.box.y - bottomOf(above.box)) / height;
  if (gap > 1.1 || startsItem(below.text) || CAPTION.test(below.text)) return false;
  const hasLabelBeside = (run: Run) =>
    nearby.some((other) => other !== run && inSameRow(other.box, run.box) && ONLY_LABEL.test(other.text));
  // "Due by" among other column headings is one too.
  if (
    above.text.length < FULL_LINE &&
    /^[A-Z][^\d]*$/.test(above.text) &&
    hasLabelBeside(above) &&
    STARTS_DATE.test(below.text)
  )
    return false;
  if (ENDS_OPEN.test(above.text) || STARTS_LOWER_CASE.test(below.text)) return true;
  if (LABEL_ENDS_OPEN.test(above.text) && gap < 0.6 && !/\d/.test(below.text)) return true;
  if (ENDS_INSIDE_DATE.test(above.text) && /^(?:\d|[A-Z][a-z]+\.? \d)/.test(below.text)) return true;
  if (/\d:\d\d$/.test(above.text) && /^[AP]\.?M\b/.test(below.text)) return true;
  if (above.text.length < FULL_LINE || above.text.endsWith(':') || gap > 0.8) return false;
  if (
    (/^\d/.test(above.text) && /^\d/.test(below.text)) ||
    STARTS_LABEL.test(below.text) ||
    hasLabelBeside(below) ||
    below.box.x - above.box.x > 4 * height
  )
    return false;

  // A line that stops short of the margin, with room for the next word, was ended on purpose.
  const column = [...nearby, below].filter(({ box }) => Math.abs(box.x - above.box.x) < 3 * height);
  const margin = Math.max(...column.map(({ box }) => rightOf(box)));
  const nextWord = below.text.split(' ')[0] ?? '';
  const characterWidth = above.box.width / above.text.length;
  return margin - rightOf(above.box) < (nextWord.length + 6) * characterWidth;
}
