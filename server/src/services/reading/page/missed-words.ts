// The detector sometimes skips a whole word of a line, most of all in typewriter fonts. The word could be "not".
import type { Models } from '../model/sessions';
import { distance, type Grey, type Point } from '../pixels';
import { type Curve, endOf, lengthOf, pointAlong, startOf } from './curves';
import { type Character, recognise, textOf } from './recognise';
import { type Strip, stripOf } from './strip';

export interface ReadCurve {
  curve: Curve;
  characters: Character[];
}

/** In line heights: how far past a line's end to look, the widest space to cross, and the shortest word. */
const REACH = 7;
const WIDEST_SPACE = 1;
const SHORTEST_WORD = 0.7;
const MARGIN = 0.2;
/** A much lower curve is a scrap of a word, and has not read it. */
const COMPARABLE = 0.6;
const SURE = 0.9;

function covers(curve: Curve, point: Point): boolean {
  const [start, end, length] = [startOf(curve), endOf(curve), lengthOf(curve)];
  const along = ((point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y)) / length;
  return along >= 0 && along <= length && distance(pointAlong(curve, along), point) < curve.height * 0.6;
}

function hasInk({ values, width, height }: Strip, column: number): boolean {
  for (let row = Math.round(height * 0.35); row < height * 0.65; row++) {
    if ((values[row * width + column] ?? 1) < 0) return true;
  }
  return false;
}

/** The ink that carries on from one end of a line (`way` is 1 or -1) and that no other line holds. */
function inkBeyond(image: Grey, curve: Curve, way: number, others: Curve[]): Curve | undefined {
  const { height } = curve;
  const end = way > 0 ? lengthOf(curve) : 0;
  const alongAt = (heights: number) => end + way * heights * height;
  let free = MARGIN;
  while (free < REACH && !others.some((other) => covers(other, pointAlong(curve, alongAt(free))))) free += MARGIN;
  if (free < SHORTEST_WORD + MARGIN) return undefined;

  // The strip runs outwards and begins inside the line, whose letters show how dark ink is.
  const strip = stripOf(image, { curve, from: alongAt(-1), to: alongAt(free), stretch: way / 2 });
  const inked: number[] = [];
  for (let column = 0; column < strip.width; column++) {
    const out = (way * (strip.alongAt(column) - end)) / height;
    if (out - (inked.at(-1) ?? 0) > WIDEST_SPACE) break;
    if (out > 0 && hasInk(strip, column)) inked.push(out);
  }
  const [first = 0, last = 0] = [inked[0], inked.at(-1)];
  if (last - first < SHORTEST_WORD) return undefined;
  const ends = [first - MARGIN, last + MARGIN].map(alongAt).sort((a, b) => a - b);
  return { height, points: ends.map((along) => pointAlong(curve, along)) };
}

const isWord = (characters: Character[]) =>
  /\w\w/.test(textOf(characters)) && characters.every(({ text, confidence }) => confidence > SURE || !/\w/.test(text));

/** Words on the same row as one of `curves` that none of the page's curves holds. */
export async function wordsBeside(models: Models, image: Grey, curves: Curve[], page: Curve[]): Promise<ReadCurve[]> {
  const found: ReadCurve[] = [];
  // A short curve does not show well enough where its row goes on.
  for (const line of curves.filter((curve) => lengthOf(curve) > 3 * curve.height)) {
    const others = page.filter((other) => other !== line && other.height > COMPARABLE * line.height);
    for (const curve of [-1, 1].flatMap((way) => inkBeyond(image, line, way, others) ?? [])) {
      const characters = await recognise(models, image, { curve });
      if (isWord(characters)) found.push({ curve, characters });
    }
  }
  return found;
}

const holds = (curve: Curve, other: Curve) => covers(curve, pointAlong(other, lengthOf(other) / 2));

/** The page's lines with the missed words added once each, in place of the scraps that lay on them. */
export function withMissedWords(lines: ReadCurve[], missed: ReadCurve[]): ReadCurve[] {
  const words = missed
    .toSorted((a, b) => lengthOf(b.curve) - lengthOf(a.curve))
    .filter((word, i, all) => !all.slice(0, i).some(({ curve }) => holds(curve, word.curve)));
  const isScrap = (line: Curve) =>
    words.some(({ curve }) => line.height <= COMPARABLE * curve.height && holds(curve, line));
  return [...lines.filter(({ curve }) => !isScrap(curve)), ...words];
}
