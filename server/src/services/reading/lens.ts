import type { Box, Lens, Spot } from '@notice/core';
import { sharpOf } from './files/image';
import { type Curve, endOf, lengthOf, startOf } from './page/curves';
import type { ReadPage } from './page/read-page';
import { textOf } from './page/recognise';
import { brightnessAt, type Grey } from './pixels';
import type { Pool } from './pool';

/** Each changes what the model sees, so that a misreading is unlikely to come out the same. */
const WAYS = [
  { tallness: 1.15, stretch: 1.3 },
  { tallness: 0.9, stretch: 1 },
];
/** In line heights, so that the first and last characters are whole. */
const MARGIN = 0.2;
const CROP = { width: 720, height: 300 };

export function lensFor(pool: Pool, pages: ReadPage[]): Lens {
  function pageOf({ page }: Spot): ReadPage {
    const found = pages[page - 1];
    if (!found) throw new RangeError('There is no such page.');
    return found;
  }
  return {
    async readAgain(spot) {
      const page = pageOf(spot);
      const curve = curveThrough(page, spot.box);
      return Promise.all(
        WAYS.map(async (way) => (await pool.run('read', page.image, [{ ...curve, ...way }])).map(textOf).join('')),
      );
    },
    async crop(spot, hidden) {
      const jpeg = await sharpOf(flatPicture(pageOf(spot), spot.box, hidden, CROP))
        .normalise({ lower: 0, upper: 90 })
        .jpeg({ quality: 60 })
        .toBuffer();
      return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    },
  };
}

/** The stretch of the line that the box lies on, or where it spans two, the middle of the box itself. */
function curveThrough(
  { curves, flat }: ReadPage,
  { x, y, width, height }: Box,
): { curve: Curve; from: number; to: number } {
  const [middle, margin] = [y + height / 2, MARGIN * height];
  for (const curve of curves) {
    const [start, end] = [flat.toFlat(startOf(curve)), flat.toFlat(endOf(curve))];
    const isOnIt =
      Math.abs((start.y + end.y) / 2 - middle) < height / 2 && start.x < x + height && end.x > x + width - height;
    const along = (flatX: number) => ((flatX - start.x) / (end.x - start.x)) * lengthOf(curve);
    if (isOnIt) return { curve, from: along(x - margin), to: along(x + width + margin) };
  }
  const curve = { height, points: [0, 0.5, 1].map((share) => flat.toPhoto({ x: x + share * width, y: middle })) };
  return { curve, from: -margin, to: lengthOf(curve) + margin };
}

/** Points this far apart are placed exactly; those between them, in a straight line. */
const SPAN = 32;

/** A part of the page, upright and level, no larger than `limit`, with the hidden boxes black. */
export function flatPicture(
  { image, flat }: ReadPage,
  box: Box,
  hidden: Box[],
  limit: { width: number; height: number },
): Grey {
  const scale = Math.min(2, limit.width / box.width, limit.height / box.height);
  const [width, height] = [Math.max(1, Math.round(box.width * scale)), Math.max(1, Math.round(box.height * scale))];
  const data = new Uint8Array(width * height);
  const photoAt = (column: number, row: number) => flat.toPhoto({ x: box.x + column / scale, y: box.y + row / scale });
  for (let top = 0; top < height; top += SPAN) {
    for (let left = 0; left < width; left += SPAN) {
      const [corner, right, below] = [photoAt(left, top), photoAt(left + SPAN, top), photoAt(left, top + SPAN)];
      for (let row = top; row < Math.min(height, top + SPAN); row++) {
        for (let column = left; column < Math.min(width, left + SPAN); column++) {
          const across = (column - left + 0.5) / SPAN;
          const down = (row - top + 0.5) / SPAN;
          const x = corner.x + across * (right.x - corner.x) + down * (below.x - corner.x);
          const y = corner.y + across * (right.y - corner.y) + down * (below.y - corner.y);
          data[row * width + column] = brightnessAt(image, x, y);
        }
      }
    }
  }
  for (const cover of hidden) {
    const columnOf = (x: number) => Math.min(width, Math.max(0, Math.round((x - box.x) * scale)));
    const rowOf = (y: number) => Math.min(height, Math.max(0, Math.round((y - box.y) * scale)));
    for (let row = rowOf(cover.y); row < rowOf(cover.y + cover.height); row++) {
      data.fill(0, row * width + columnOf(cover.x), row * width + columnOf(cover.x + cover.width));
    }
  }
  return { data, width, height };
}
