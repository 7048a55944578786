// Glare or a finger can hide a date and leave a letter that still reads well. The lines that run into it show it.
import { brightnessAt, distance, type Grey } from '../pixels';
import { type Curve, lengthOf, pointAlong } from './curves';

/** Glare is this bright, stands out this much from the page, and pales the last letters before it by this much. */
const GLARE = { least: 249, overThePage: 10, paling: 35 };
/** A finger is darker than these shares of the paper beside it, and of the darkest shadow in which print still shows. */
const FINGER = { beside: 0.85, shadow: 0.9 };
/** In line heights: the ends of two lines this close meet the same thing. */
const TOGETHER = 6;
const SAMPLES = 24;

/** One end of a line (`way` is 1 or -1), with the brightness around it. */
function endOfLine(image: Grey, curve: Curve, way: number) {
  const at = (heights: number) => pointAlong(curve, (way > 0 ? lengthOf(curve) : 0) + way * heights * curve.height);
  function between(from: number, to: number) {
    const points = Array.from({ length: SAMPLES }, (_, i) => at(from + ((to - from) * i) / SAMPLES));
    const samples = points.map(({ x, y }) => brightnessAt(image, x, y)).sort((a, b) => b - a);
    return { paper: samples[3] ?? 0, ink: samples.at(-1) ?? 0 };
  }
  return {
    ...at(0),
    height: curve.height,
    inside: between(-3, -1.5).paper,
    beyond: between(0.7, 2.2).paper,
    paling: between(-1.5, 0).ink - Math.min(between(-9, -6).ink, between(-6, -3).ink),
  };
}

/** The places where two or more lines break off at something much brighter or darker than the paper. */
export function coveredEnds(image: Grey, curves: Curve[]) {
  const ends = curves
    .filter((curve) => lengthOf(curve) > 3 * curve.height)
    .flatMap((curve) => [-1, 1].map((way) => endOfLine(image, curve, way)));
  const papers = ends.map(({ inside }) => inside).sort((a, b) => a - b);
  const [shadow = 0, usual = 255] = [papers[2], papers[papers.length >> 1]];
  const covered = ends.filter(
    ({ inside, beyond, paling }) =>
      beyond < Math.min(FINGER.beside * inside, FINGER.shadow * shadow) ||
      (beyond > Math.max(GLARE.least, usual + GLARE.overThePage) && paling > GLARE.paling),
  );
  return covered.filter((end) =>
    covered.some((other) => other !== end && distance(end, other) < TOGETHER * end.height),
  );
}
