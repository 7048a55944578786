import type { Box } from '../../../utils/reading';

export const rightOf = (box: Box) => box.x + box.width;
export const bottomOf = (box: Box) => box.y + box.height;
export const middleOf = (box: Box) => box.y + box.height / 2;

export function unionOf(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  return { x, y, width: Math.max(...boxes.map(rightOf)) - x, height: Math.max(...boxes.map(bottomOf)) - y };
}

export const widen = (box: Box, sides: number, ends: number): Box => ({
  x: box.x - sides,
  y: box.y - ends,
  width: box.width + 2 * sides,
  height: box.height + 2 * ends,
});

export const inSameRow = (a: Box, b: Box) => Math.abs(middleOf(a) - middleOf(b)) < 0.45 * Math.max(a.height, b.height);

export const inSameColumn = (a: Box, b: Box) => Math.min(rightOf(a), rightOf(b)) > Math.max(a.x, b.x);
