// Glare or a finger can hide a date and leave a letter that still reads well. The lines that run into it show it.
import { brightnessAt, distance, type Grey } from '../pixels';
import { type Curve, lengthOf, pointAlong } from './curves';

/** Paper this bright has lost its print, where the rest of its line and of the page is clearly darker. */
const GLARE = { least: 249, overTheRest: 14 };
/** A finger is darker than these shares of the paper beside it, and of the darkest shadow in which print still shows. */
const FINGER = { beside: 0.85, shadow: 0.9 };
/** In line heights: the ends of two lines this close meet the same thing. */
const TOGETHER = 6;
const SAMPLES = 24;

/** The brightness of the paper between two distances along a line, in line heights. */
function paperAlong(image: Grey, curve: Curve, from: number, to: number): number {
  const samples = Array.from({ length: SAMPLES }, (_, i) => {
    const { x, y } = pointAlong(curve, (from + ((to - from) * i) / SAMPLES) * curve.height);
    return brightnessAt(image, x, y);
  });
  return samples.sort((a, b) => b - a)[3] ?? 0;
}

/** The places where two or more lines break off at something much brighter or darker than the paper. */
export function coveredEnds(image: Grey, curves: Curve[]) {
  const ends = curves
    .filter((curve) => lengthOf(curve) > 3 * curve.height)
    .flatMap((curve) =>
      [-1, 1].map((way) => {
        const end = way > 0 ? lengthOf(curve) / curve.height : 0;
        const [inside = 0, beyond = 0] = [-3, 0.7].map((from) =>
          paperAlong(image, curve, end + way * from, end + way * (from + 1.5)),
        );
        return {
          ...pointAlong(curve, end * curve.height),
          height: curve.height,
          inside,
          beyond,
          far: paperAlong(image, curve, end - 9 * way, end - 7 * way),
        };
      }),
    );
  const papers = ends.map(({ inside }) => inside).sort((a, b) => a - b);
  const [shadow = 0, usual = 255] = [papers[2], papers[papers.length >> 1]];
  const covered = ends.filter(
    ({ inside, beyond, far }) =>
      beyond < Math.min(FINGER.beside * inside, FINGER.shadow * shadow) ||
      beyond > Math.max(GLARE.least, Math.max(far, usual) + GLARE.overTheRest),
  );
  return covered.filter((end) =>
    covered.some((other) => other !== end && distance(end, other) < TOGETHER * end.height),
  );
}
