import type { Curve } from './curves';
import type { Piece } from './lines';

/** In line heights: letters whose centres are further apart than this have room for a box between them. */
const ROOM_FOR_A_BOX = 1;

export const levelCurve = ({ middle, height }: Piece, from: number, to: number): Curve => ({
  points: [from, to].map((x) => ({ x, y: middle })),
  height,
});

/**
 * Where a line of a PDF's own text can have a check box that the text does not name: drawn at an end or in a gap, or set
 * in a symbol font, whose characters come as strange or lone ones.
 */
export function placesForABox(piece: Piece, hasDrawings: boolean): Curve[] {
  const { glyphs, height } = piece;
  const isSpace = (i: number) => (glyphs[i]?.text ?? ' ') === ' ';
  const letters = glyphs
    .map((glyph, i) => ({ ...glyph, isLone: isSpace(i - 1) && isSpace(i + 1) }))
    .filter(({ text }) => text !== ' ');
  return letters
    .filter(({ text, x, isLone }, i) => {
      const gap = Math.max(x - (letters[i - 1]?.x ?? -Infinity), (letters[i + 1]?.x ?? Infinity) - x);
      return isLone || text > '~' || (hasDrawings && gap > ROOM_FOR_A_BOX * height);
    })
    .map(({ x }) => levelCurve(piece, x - height / 4, x + height / 4));
}
