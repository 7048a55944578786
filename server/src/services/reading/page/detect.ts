import type { Model } from '../model/sessions';
import { brightnessAt, type Grey, turn } from '../pixels';

/** A turned window on the image, with a map of how likely each of its pixels is to be text (0 to 255). */
export interface View {
  angle: number;
  /** The window's corner, along and across the turned axes. */
  left: number;
  top: number;
  map: Grey;
}

/** The detector halves its input five times. */
export const DETECTOR_STEP = 32;
/** Rows seen beyond a band, so that a line on its border is whole. */
const OVERLAP = 16;

export function viewOf(image: Grey, angle: number): View {
  const corners = [0, image.width].flatMap((x) => [0, image.height].map((y) => turn({ x, y }, -angle)));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const sizeOf = (values: number[]) =>
    Math.ceil((Math.max(...values) - Math.min(...values) - 0.5) / DETECTOR_STEP) * DETECTOR_STEP;
  const [width, height] = [sizeOf(xs), sizeOf(ys)];
  const map = { data: new Uint8Array(new SharedArrayBuffer(width * height)), width, height };
  return { angle, left: Math.min(...xs), top: Math.min(...ys), map };
}

/** Fills the rows `from` to `to` of the view's map. Workers each take a band. */
export async function detectBand(
  detect: Model,
  image: Grey,
  { angle, left, top, map }: View,
  from: number,
  to: number,
) {
  const { width } = map;
  const height = to - from + 2 * OVERLAP;
  const values = new Float32Array(width * height);
  const step = turn({ x: 1, y: 0 }, angle);
  for (let row = 0; row < height; row++) {
    const start = turn({ x: left + 0.5, y: top + from - OVERLAP + row + 0.5 }, angle);
    for (let column = 0; column < width; column++) {
      values[row * width + column] =
        brightnessAt(image, start.x + column * step.x, start.y + column * step.y) / 127.5 - 1;
    }
  }
  const likelihoods = await detect({ values, width, height });
  for (let i = 0; i < (to - from) * width; i++)
    map.data[from * width + i] = (likelihoods[OVERLAP * width + i] ?? 0) * 255;
}
