import { type Grey, turn } from '../pixels';
import type { Pool } from '../pool';
import { type Curve, lengthOf, type Shape } from './curves';
import { DETECTOR_STEP, viewOf } from './detect';
import type { Character } from './recognise';

/** Lines that together run this many times across the page settle which way the text lies. */
const PLENTY_OF_TEXT = 3;
/** Past this tilt, neighbouring lines run into each other and are found again on a levelled view. */
const STEEP = (9 * Math.PI) / 180;
const TRIALS = 4;

/** The page's lines, each running the way it reads, in the pixels of `image`. `small` is the same image for the detector. */
export async function findLines(pool: Pool, image: Grey, small: Grey): Promise<Curve[]> {
  // Letters are taller than wide, so a wide photo is most often one on its side.
  const [likely, other] = small.width > small.height ? [Math.PI / 2, 0] : [0, Math.PI / 2];
  let found = await look(pool, small, likely);
  if (found.text < PLENTY_OF_TEXT) {
    const turned = await look(pool, small, other);
    if (turned.text > found.text) found = turned;
  }
  if (Math.abs(found.tilt) > STEEP) found = await look(pool, small, found.angle + found.tilt);

  const scale = image.width / small.width;
  const curves = found.curves.map(({ points, height }) => ({
    points: points.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    height: height * scale,
  }));
  return (await isUpsideDown(pool, image, curves)) ? curves.map(reversed) : curves;
}

async function look(pool: Pool, image: Grey, angle: number) {
  const view = viewOf(image, angle);
  const steps = view.map.height / DETECTOR_STEP;
  // The same bands on any machine, so that the same photo always gives the same lines.
  const bands = Math.min(4, steps);
  const edge = (band: number) => Math.round((band * steps) / bands) * DETECTOR_STEP;
  await Promise.all(
    Array.from({ length: bands }, (_, band) => pool.run('detect', image, view, edge(band), edge(band + 1))),
  );
  const shapes = await pool.run('shapes', view.map);

  const long = shapes.filter((shape) => Math.abs(shape.angle) < 0.7 && lengthOf(shape) > 4 * shape.height);
  const total = (value: (shape: Shape) => number) =>
    long.reduce((sum, shape) => sum + lengthOf(shape) * value(shape), 0);
  const curves = shapes.map(({ points, height }) => ({
    height,
    points: points.map(({ x, y }) => turn({ x: x + view.left, y: y + view.top }, angle)),
  }));
  return {
    angle,
    curves,
    text: total(() => 1) / Math.max(image.width, image.height),
    tilt: total((shape) => shape.angle) / (total(() => 1) || 1),
  };
}

const reversed = ({ points, height }: Curve): Curve => ({ points: points.toReversed(), height });

/** Reads the middle of a few long lines both ways. Upside down, letters are few and doubtful. */
async function isUpsideDown(pool: Pool, image: Grey, curves: Curve[]): Promise<boolean> {
  const trials = curves.toSorted((a, b) => lengthOf(b) - lengthOf(a)).slice(0, TRIALS);
  const legibility = (characters: Character[] = []) =>
    characters.reduce((sum, { confidence }) => sum + confidence ** 4, 0);
  const votes = await Promise.all(
    trials.map(async (curve) => {
      const [middle, reach] = [lengthOf(curve) / 2, Math.min(lengthOf(curve) / 2, 3 * curve.height)];
      const cuts = [curve, reversed(curve)].map((way) => ({ curve: way, from: middle - reach, to: middle + reach }));
      const [forward, backward] = await pool.run('read', image, cuts);
      return legibility(backward) - legibility(forward);
    }),
  );
  return votes.reduce((sum, vote) => sum + vote, 0) > 0;
}
