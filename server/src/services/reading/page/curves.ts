import { distance, type Grey, type Point } from '../pixels';

/** A line of text: the path along its middle, from where it starts to where it ends, and its height. */
export interface Curve {
  points: Point[];
  height: number;
}

export interface Shape extends Curve {
  /** The direction in which the shape is longest. */
  angle: number;
}

const IS_TEXT = 0.3 * 255;
const MEAN_FOR_A_LINE = 0.4 * 255;
const FEWEST_PIXELS = 10;
/** The detector marks only a line's core; this is how far it was trained to shrink it. */
const GROWTH = 1.5;
/** A path gets a point for each stretch of this many core heights, so that it follows folds and curls. */
const STRETCH = 7;

export const startOf = ({ points }: Curve) => points[0] ?? { x: 0, y: 0 };
export const endOf = ({ points }: Curve) => points.at(-1) ?? { x: 0, y: 0 };
export const lengthOf = (curve: Curve) => distance(startOf(curve), endOf(curve));

/** The lines in a map of text, in the map's own pixels. */
export function shapesIn({ data, width }: Grey): Shape[] {
  const unseen = data.slice();
  const members = new Int32Array(data.length);
  const shapes: Shape[] = [];
  let count = 0;
  const claim = (at: number) => {
    if ((unseen[at] ?? 0) <= IS_TEXT) return;
    unseen[at] = 0;
    members[count++] = at;
  };
  for (let seed = 0; seed < unseen.length; seed++) {
    count = 0;
    claim(seed);
    let total = 0;
    for (let i = 0; i < count; i++) {
      const at = members[i] ?? 0;
      total += data[at] ?? 0;
      if (at % width > 0) claim(at - 1);
      if (at % width < width - 1) claim(at + 1);
      claim(at - width);
      claim(at + width);
    }
    if (count >= FEWEST_PIXELS && total / count >= MEAN_FOR_A_LINE)
      shapes.push(shapeOf(members.subarray(0, count), width));
  }
  return shapes;
}

function shapeOf(pixels: Int32Array, width: number): Shape {
  let [left, right, sumX, sumY, sumXX, sumYY, sumXY] = [width, 0, 0, 0, 0, 0, 0];
  for (const at of pixels) {
    const x = at % width;
    const y = (at - x) / width;
    if (x < left) left = x;
    if (x >= right) right = x + 1;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const area = pixels.length;
  const spreadX = sumXX - (sumX * sumX) / area;
  const shared = sumXY - (sumX * sumY) / area;
  const length = right - left;
  const core = area / length;
  const slope = length > 3 * core ? shared / spreadX : 0;

  const stretches = Array.from({ length: Math.max(1, Math.round(length / (STRETCH * core))) }, () => ({
    x: 0,
    y: 0,
    count: 0,
  }));
  for (const at of pixels) {
    const stretch = stretches[Math.floor((((at % width) - left) * stretches.length) / length)];
    if (!stretch) continue;
    stretch.x += at % width;
    stretch.y += Math.floor(at / width);
    stretch.count++;
  }
  const middles = stretches.map(({ x, y, count }) => ({ x: x / count + 0.5, y: y / count + 0.5 }));
  const margin = (GROWTH * area) / (2 * (length + core));
  const extended = (from: Point[], x: number) => from.map((point) => ({ x, y: point.y + slope * (x - point.x) }));
  return {
    points: [
      ...extended(middles.slice(0, 1), left - margin),
      ...middles,
      ...extended(middles.slice(-1), right + margin),
    ],
    height: core + 2 * margin,
    angle: Math.atan2(2 * shared, spreadX - (sumYY - (sumY * sumY) / area)) / 2,
  };
}

/** The point at a distance along the curve's chord. Beyond its ends the curve runs straight on. */
export function pointAlong(curve: Curve, along: number): Point {
  const [start, end, length] = [startOf(curve), endOf(curve), lengthOf(curve)];
  const reach = ({ x, y }: Point) => ((x - start.x) * (end.x - start.x) + (y - start.y) * (end.y - start.y)) / length;
  const after = curve.points.findIndex((point) => reach(point) > along);
  const [a = start, b = end] = after > 0 ? [curve.points[after - 1], curve.points[after]] : [start, end];
  const share = (along - reach(a)) / (reach(b) - reach(a));
  return { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) };
}
