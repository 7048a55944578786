import { type Line, MARK, type PageReading } from '@notice/core';

/** A character or check box on the flat page. */
export interface Glyph {
  text: string;
  confidence: number;
  x: number;
}

/** What was read along one curve. */
export interface Piece {
  glyphs: Glyph[];
  left: number;
  right: number;
  middle: number;
  height: number;
}

export interface PlacedBox {
  mark: string;
  x: number;
  y: number;
  side: number;
}

/** In line heights: pieces closer than this are one line, and letters further apart than that are in two cells. */
const WORD_GAP = 0.55;
const CELL_GAP = 2.1;
/** The side of a check box, in line heights. */
const USUAL_BOX = 0.65;
/** Below this mean confidence a short piece is a speck, a barcode or the grain of the table. */
const NOISE = 0.6;

const meanConfidence = (glyphs: { confidence: number }[]) =>
  glyphs.reduce((sum, { confidence }) => sum + confidence, 0) / (glyphs.length || 1);
const inked = ({ glyphs }: Piece) => glyphs.filter(({ text }) => text !== ' ');
const space = (x: number): Glyph => ({ text: ' ', confidence: 1, x });

export function pageOf(
  pieces: Piece[],
  boxes: PlacedBox[],
  page: Pick<PageReading, 'width' | 'height' | 'source' | 'covered'>,
): PageReading {
  const legible = pieces.filter(
    (piece) => inked(piece).length > 0 && (meanConfidence(inked(piece)) >= NOISE || inked(piece).length > 8),
  );
  const lines = joined(withBoxes(legible, boxes)).flatMap(split).map(lineOf);
  return { ...page, confidence: meanConfidence(legible.flatMap(inked)), lines };
}

/** A box that only the recogniser saw. Its word is enough for a tick, but a faint tick would look empty to it. */
function asReadAlone(glyph: Glyph): Glyph[] {
  if (glyph.text !== MARK.ticked && glyph.text !== MARK.empty) return [glyph];
  const text = glyph.confidence > (glyph.text === MARK.empty ? 0.8 : 0.5) ? glyph.text : MARK.unclear;
  return [space(glyph.x), { ...glyph, text, confidence: 1 }, space(glyph.x)];
}

/** Puts each check box into its line, in place of whatever letters it was read as. */
function withBoxes(pieces: Piece[], boxes: PlacedBox[]): Piece[] {
  const all = pieces.map((piece) => ({ ...piece, glyphs: piece.glyphs.flatMap(asReadAlone) }));
  const distinct = boxes.filter(
    (box, i) => !boxes.slice(0, i).some((other) => Math.hypot(other.x - box.x, other.y - box.y) < box.side * 0.7),
  );
  for (const { mark, x, y, side } of distinct) {
    const glyph = { text: mark, confidence: 1, x };
    const piece = all.find(
      ({ left, right, middle, height }) => Math.abs(middle - y) < height / 2 && x > left - side && x < right + side,
    );
    if (!piece) {
      all.push({ glyphs: [glyph], left: x - side / 2, right: x + side / 2, middle: y, height: side * 1.5 });
      continue;
    }
    if (isLetter(piece, x, side)) continue;
    const before = piece.glyphs.filter((other) => other.x < x - side * 0.6);
    const after = piece.glyphs.filter((other) => other.x > x + side * 0.6);
    piece.glyphs = [...before, space(x - side / 2), glyph, space(x + side / 2), ...after];
    piece.left = Math.min(piece.left, x - side / 2);
    piece.right = Math.max(piece.right, x + side / 2);
  }
  return all;
}

/** A squarish letter is read with confidence, or stands inside a word. A box is read as X, O or nothing. */
function isLetter(piece: Piece, x: number, side: number): boolean {
  // The square may be only the hollow of a letter, so neighbours are sought at the scale of the line.
  const size = Math.max(side, USUAL_BOX * piece.height);
  const near = (reach: number) =>
    inked(piece).filter((glyph) => /\w/.test(glyph.text) && Math.abs(glyph.x - x) < reach * size);
  const within = near(0.5);
  const isInWord = near(1.4).length > within.length;
  // A box never hangs on to the end of a word.
  if (near(within.length ? 1.4 : 0.9).some((glyph) => glyph.x < x - 0.5 * size)) return true;
  if (side < (within.length ? 0.75 : 0.5) * size) return true;
  return within.some(({ text, confidence }) =>
    /[xXO0D]/.test(text) ? isInWord && confidence > 0.8 : confidence > (isInWord ? 0.5 : 0.9),
  );
}

function joined(pieces: Piece[]): Piece[] {
  const lines: Piece[] = [];
  for (const piece of pieces.toSorted((a, b) => a.left - b.left)) {
    const line = lines.find(({ right, middle, height }) => {
      const [lower, taller] = [Math.min(height, piece.height), Math.max(height, piece.height)];
      const gap = piece.left - right;
      return (
        Math.abs(middle - piece.middle) < 0.35 * taller &&
        gap < WORD_GAP * lower &&
        gap > -1.5 * taller &&
        taller < 1.8 * lower
      );
    });
    if (!line) {
      lines.push({ ...piece });
      continue;
    }
    // Where two pieces overlap, both have read the letters between them.
    const end = line.glyphs.at(-1)?.x ?? 0;
    const glyphs = piece.glyphs.filter(({ x }) => x > end + 0.15 * piece.height);
    const share = piece.glyphs.length / (piece.glyphs.length + line.glyphs.length);
    line.height += share * (piece.height - line.height);
    line.middle += share * (piece.middle - line.middle);
    line.glyphs = [...line.glyphs, space((end + (glyphs[0]?.x ?? end)) / 2), ...glyphs];
    line.right = Math.max(line.right, piece.right);
  }
  return lines;
}

function split(piece: Piece): Piece[] {
  const letters = inked(piece);
  const cut = letters.findIndex(({ x }, i) => x - (letters[i - 1]?.x ?? x) > CELL_GAP * piece.height);
  const [last, first] = [letters[cut - 1], letters[cut]];
  if (!last || !first) return [piece];
  const margin = piece.height / 2;
  return [
    { ...piece, glyphs: piece.glyphs.filter(({ x }) => x <= last.x), right: last.x + margin },
    ...split({ ...piece, glyphs: piece.glyphs.filter(({ x }) => x >= first.x), left: first.x - margin }),
  ];
}

function lineOf({ glyphs, left, right, middle, height }: Piece): Line {
  const lastInk = glyphs.findLastIndex(({ text }) => text !== ' ');
  const units = glyphs
    .filter(({ text }, i) => text !== ' ' || (i > 0 && i < lastInk && glyphs[i - 1]?.text !== ' '))
    .flatMap((glyph) => glyph.text.split('').map((text) => ({ ...glyph, text })));
  return {
    text: units.map(({ text }) => text).join(''),
    box: { x: left, y: middle - height / 2, width: right - left, height },
    confidences: units.map(({ confidence }) => confidence),
    centres: units.map(({ x }) => x),
  };
}
