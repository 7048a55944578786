import { Matrix, solve } from 'ml-matrix';
import { type Point, turn } from '../pixels';
import { type Curve, endOf, lengthOf, startOf } from './curves';

/** Between the photo and the page as it would lie flat, with its lines level. */
export interface Flattening {
  toFlat(point: Point): Point;
  toPhoto(point: Point): Point;
  width: number;
  height: number;
}

/** Keeps the surface plain where the page has little text to go by. */
const STIFFNESS = 2e-5;
const LONG_LINE = 4;

/** The terms of a smooth surface that bends each row but leaves the middle column where it is. */
const termsAt = (x: number, y: number) =>
  [x, x * x, x ** 3, x ** 4].flatMap((power) => [power, power * y, power * y * y]);

/** Finds the bend that makes every line of text level: tilt, perspective and curl at once. */
export function flatten(curves: Curve[], photo: { width: number; height: number }): Flattening {
  const long = curves.filter((curve) => lengthOf(curve) > LONG_LINE * curve.height);
  const total = (axis: 'x' | 'y') =>
    (long.length ? long : curves).reduce((sum, curve) => sum + endOf(curve)[axis] - startOf(curve)[axis], 0);
  const angle = Math.atan2(total('y'), total('x'));
  const corners = [0, photo.width].flatMap((x) => [0, photo.height].map((y) => turn({ x, y }, -angle)));
  const [left, top] = [Math.min(...corners.map(({ x }) => x)), Math.min(...corners.map(({ y }) => y))];
  const [width, height] = [Math.max(...corners.map(({ x }) => x)) - left, Math.max(...corners.map(({ y }) => y)) - top];
  const level = (point: Point) => {
    const { x, y } = turn(point, -angle);
    return { x: x - left, y: y - top };
  };
  const terms = ({ x, y }: Point) => termsAt((2 * x) / width - 1, (2 * y) / height - 1);

  // Each stretch of a line asks that its two ends come out at the same height.
  const rows: number[][] = [];
  const rises: number[] = [];
  for (const { points } of long) {
    points
      .slice(1, -1)
      .map(level)
      .reduce((from, to) => {
        const [a, b] = [terms(from), terms(to)];
        rows.push(b.map((term, i) => term - (a[i] ?? 0)));
        rises.push(from.y - to.y);
        return to;
      });
  }
  const weights = rows.length ? leastSquares(rows, rises) : [];
  const bendAt = (point: Point) => terms(point).reduce((sum, term, i) => sum + term * (weights[i] ?? 0), 0);

  return {
    width,
    height,
    toFlat(point) {
      const { x, y } = level(point);
      return { x, y: y + bendAt({ x, y }) };
    },
    toPhoto({ x, y }) {
      let before = y;
      for (let round = 0; round < 3; round++) before = y - bendAt({ x, y: before });
      return turn({ x: x + left, y: before + top }, angle);
    },
  };
}

function leastSquares(rows: number[][], targets: number[]): number[] {
  const matrix = new Matrix(rows);
  const across = matrix.transpose();
  const normal = across
    .mmul(matrix)
    .add(Matrix.eye(matrix.columns, matrix.columns, STIFFNESS * Math.sqrt(rows.length)));
  return solve(normal, across.mmul(Matrix.columnVector(targets))).to1DArray();
}

/** A page that was never photographed is flat already. */
export const alreadyFlat = (page: { width: number; height: number }) => flatten([], page);
