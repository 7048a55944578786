import type { Input } from '../model/sessions';
import { brightnessAt, type Grey } from '../pixels';
import { type Curve, endOf, lengthOf, pointAlong, startOf } from './curves';

/** A stretch of a line to cut out. Distances are along the line, in the image's pixels. */
export interface Cut {
  curve: Curve;
  from?: number;
  to?: number;
  /** The strip's height against the line's. */
  tallness?: number;
  /** Above 1, letters come out wider. */
  stretch?: number;
  /** Fewer rows make letters lower, and no narrower. */
  rows?: number;
}

export interface Strip extends Input {
  /** The distance along the line of a column. */
  alongAt(column: number): number;
}

/** The height that the recogniser was trained on. */
const FULL_ROWS = 48;
/** The recogniser reads one step for this many columns. */
export const COLUMNS_A_STEP = 8;
const WIDEST = 6000;

/** The line, straightened, with even light and full contrast. */
export function stripOf(image: Grey, cut: Cut): Strip {
  const { curve, from = 0, to = lengthOf(curve), tallness = 1, stretch = 1, rows: height = FULL_ROWS } = cut;
  const scale = (curve.height * tallness) / height;
  const columns = (FULL_ROWS * stretch * (to - from)) / (curve.height * tallness);
  const steps = Math.max(2, Math.round(Math.min(WIDEST, columns) / COLUMNS_A_STEP));
  const rowsAbove = (height - 1) / 2;
  const width = steps * COLUMNS_A_STEP;
  const alongAt = (column: number) => from + ((to - from) * column) / width;
  const [start, end, length] = [startOf(curve), endOf(curve), lengthOf(curve)];
  const downX = (-(end.y - start.y) / length) * scale;
  const downY = ((end.x - start.x) / length) * scale;

  const values = new Float32Array(width * height);
  const paper = new Float32Array(width);
  for (let step = 0; step < steps; step++) {
    const a = pointAlong(curve, alongAt(step * COLUMNS_A_STEP));
    const b = pointAlong(curve, alongAt((step + 1) * COLUMNS_A_STEP));
    for (let i = 0; i < COLUMNS_A_STEP; i++) {
      const column = step * COLUMNS_A_STEP + i;
      const x = a.x + ((b.x - a.x) * (i + 0.5)) / COLUMNS_A_STEP - downX * rowsAbove;
      const y = a.y + ((b.y - a.y) * (i + 0.5)) / COLUMNS_A_STEP - downY * rowsAbove;
      let brightest = 1;
      for (let row = 0; row < height; row++) {
        const value = brightnessAt(image, x + downX * row, y + downY * row);
        values[row * width + column] = value;
        if (value > brightest) brightest = value;
      }
      paper[column] = brightest;
    }
  }
  evenOut(values, smoothed(paper, height / 2));
  return { values, width, height, alongAt };
}

function smoothed(values: Float32Array, reach: number): Float32Array {
  const totals = new Float64Array(values.length + 1);
  values.forEach((value, i) => (totals[i + 1] = (totals[i] ?? 0) + value));
  return values.map((_, i) => {
    const [from, to] = [Math.max(0, i - reach), Math.min(values.length, i + reach)];
    return ((totals[to] ?? 0) - (totals[from] ?? 0)) / (to - from);
  });
}

const DARKEST_SHARE = 0.01;
/** Fainter than this is the paper's grain or print from the back, and is not made any darker. */
const FAINTEST_INK = 0.8;

/** Divides out a shadow, then makes the darkest ink -1 and the paper 1. */
function evenOut(values: Float32Array, paper: Float32Array) {
  const counts = new Int32Array(101);
  for (let row = 0; row < values.length; row += paper.length) {
    for (let column = 0; column < paper.length; column++) {
      const share = Math.min(1, (values[row + column] ?? 0) / (paper[column] ?? 1));
      values[row + column] = share;
      const percent = (share * 100) | 0;
      counts[percent] = (counts[percent] ?? 0) + 1;
    }
  }
  let seen = 0;
  const ink = Math.min(
    FAINTEST_INK,
    counts.findIndex((count) => (seen += count) >= values.length * DARKEST_SHARE) / 100,
  );
  for (let i = 0; i < values.length; i++) values[i] = (2 * Math.max(0, (values[i] ?? 0) - ink)) / (1 - ink) - 1;
}
