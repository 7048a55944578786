import { MARK } from '@notice/core';
import type { Grey } from '../pixels';
import { type Curve, lengthOf } from './curves';
import { type Strip, stripOf } from './strip';

export interface CheckBox {
  mark: string;
  /** Its centre's distance along the line, and its side, in the image's pixels. */
  along: number;
  side: number;
}

interface Stroke {
  column: number;
  top: number;
  bottom: number;
}

/** The detector often leaves a box out of its line, so the search runs this many line heights past each end. */
const BEYOND = 2.4;
const TALLNESS = 1.35;
const INK = 0.2;
/** In a strip's 48 rows. */
const SIDE = { least: 16, most: 42 };
/** The share of the paper beside a box that an overflowing tick can cover. */
const CROSSED_BY_A_PEN = 0.3;
const EMPTY_BELOW = 0.03;
const TICKED_ABOVE = 0.12;

/** The square outlines on and beside a line, and whether each has a mark inside. */
export function checkBoxesOn(image: Grey, curve: Curve): CheckBox[] {
  const margin = BEYOND * curve.height;
  const strip = stripOf(image, { curve, from: -margin, to: lengthOf(curve) + margin, tallness: TALLNESS });
  const strokes = uprightStrokes(strip);
  const boxes: CheckBox[] = [];
  let clearFrom = 0;
  strokes.forEach((left, i) => {
    if (left.column < clearFrom || strokes[i - 1]?.column === left.column - 1) return;
    const square = strokes
      .slice(i + 1, i + SIDE.most)
      .reverse()
      .map((right) => squareBetween(strip, left, right))
      .find(Boolean);
    if (!square) return;
    const [from, to] = [strip.alongAt(square.left), strip.alongAt(square.right + 1)];
    boxes.push({ mark: markIn(strip, square), along: (from + to) / 2, side: to - from });
    clearFrom = square.right;
  });
  return boxes;
}

/** For each column, its longest run of ink, if that could be the side of a box. */
function uprightStrokes({ values, width, height }: Strip): Stroke[] {
  const strokes: Stroke[] = [];
  for (let column = 0; column < width; column++) {
    let [top, bottom, run] = [0, 0, 0];
    for (let row = 0; row < height; row++) {
      // Perspective leans a thin side across two columns.
      const at = row * width + column;
      run = (values[at] ?? 1) < INK || (values[at + 1] ?? 1) < INK ? run + 1 : 0;
      if (run > bottom - top + 1) {
        top = row - run + 1;
        bottom = row;
      }
    }
    if (bottom - top + 1 >= SIDE.least && bottom - top < SIDE.most) strokes.push({ column, top, bottom });
  }
  // A side's outermost column is frayed; its neighbours have the true length.
  return strokes.map((stroke, i) => {
    const beside = strokes
      .slice(Math.max(0, i - 2), i + 3)
      .filter(({ column }) => Math.abs(column - stroke.column) <= 2);
    const [middle = stroke] = beside.sort((a, b) => a.bottom - a.top - (b.bottom - b.top)).slice(beside.length >> 1);
    return { ...middle, column: stroke.column };
  });
}

interface Square {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function inkShare({ values, width }: Strip, { left, right, top, bottom }: Square): number {
  let inked = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) if ((values[row * width + column] ?? 1) < INK) inked++;
  }
  return inked / ((right - left + 1) * (bottom - top + 1));
}

/** Two strokes make a box when ink joins them at both ends, corner to corner, and paper lies around them. */
function squareBetween(strip: Strip, a: Stroke, b: Stroke): Square | undefined {
  // A pen's tick can lengthen one side.
  const square = {
    left: a.column + 1,
    right: b.column,
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  };
  const { left, right, top, bottom } = square;
  const side = bottom - top + 1;
  const aspect = (right - left + 1) / side;
  if (side < SIDE.least || aspect < 0.86 || aspect > 1.2) return undefined;
  const isJoinedAt = (row: number) => {
    let breaks = 0;
    for (let column = left + 1; column < right && breaks <= 1; column++) {
      if (!inkShare(strip, { left: column, right: column, top: row - 1, bottom: row + 1 })) breaks++;
    }
    return breaks <= 1;
  };
  if (!isJoinedAt(top) || !isJoinedAt(bottom)) return undefined;
  const gap = Math.ceil(side / 5);
  const isInked = (outside: Partial<Square>) => inkShare(strip, { ...square, ...outside }) > CROSSED_BY_A_PEN;
  const isCrowded =
    left < gap || isInked({ left: left - gap, right: left - 2 }) || isInked({ left: right + 2, right: right + gap });
  // An O or a D bulges above and below the straight parts of its sides.
  const isRound = isInked({ top: top - 3, bottom: top - 3 }) && isInked({ top: bottom + 3, bottom: bottom + 3 });
  return isCrowded || isRound ? undefined : square;
}

function markIn(strip: Strip, { left, right, top, bottom }: Square): string {
  const inset = Math.round((bottom - top + 1) * 0.27);
  const share = inkShare(strip, { left: left + inset, right: right - inset, top: top + inset, bottom: bottom - inset });
  return share < EMPTY_BELOW ? MARK.empty : share > TICKED_ABOVE ? MARK.ticked : MARK.unclear;
}
