/** A grey image in shared memory, which every worker can read without a copy. */
export interface Grey {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function shared(pixels: Uint8Array, width: number, height: number): Grey {
  const data = new Uint8Array(new SharedArrayBuffer(width * height));
  data.set(pixels);
  return { data, width, height };
}

/** The brightness between pixels. Outside the image, its edge continues. */
export function brightnessAt({ data, width, height }: Grey, x: number, y: number): number {
  const across = x < 0.5 ? 0 : x > width - 0.51 ? width - 1.01 : x - 0.5;
  const down = y < 0.5 ? 0 : y > height - 0.51 ? height - 1.01 : y - 0.5;
  const column = across | 0;
  const row = down | 0;
  const right = across - column;
  const at = row * width + column;
  const upper = (data[at] ?? 0) * (1 - right) + (data[at + 1] ?? 0) * right;
  const lower = (data[at + width] ?? 0) * (1 - right) + (data[at + width + 1] ?? 0) * right;
  return upper + (lower - upper) * (down - row);
}

/** The point turned about the origin, clockwise on the screen. */
export const turn = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
