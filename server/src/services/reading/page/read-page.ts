import type { PageReading } from '@notice/core';
import type { OpenedPage, PrintedText } from '../files/types';
import type { Grey } from '../pixels';
import type { Pool } from '../pool';
import type { CheckBox } from './check-boxes';
import { coveredEnds } from './covers';
import { type Curve, endOf, lengthOf, pointAlong, startOf } from './curves';
import { findLines } from './find-lines';
import { alreadyFlat, flatten, type Flattening } from './flatten';
import { pageOf, type Piece } from './lines';
import { withMissedWords } from './missed-words';
import { levelCurve, placesForABox } from './printed-lines';
import type { Character } from './recognise';

/** A page that was read, with what is needed to look at it again. */
export interface ReadPage {
  reading: PageReading;
  image: Grey;
  flat: Flattening;
  curves: Curve[];
}

/** Many small tasks keep every worker busy to the end; each has a small cost of its own. */
const TASKS_A_WORKER = 6;
/** A dense page has about 300 lines. Far more is a pattern, not a letter. */
const MOST_LINES = 1500;

export const readPage = (pool: Pool, page: OpenedPage) =>
  'text' in page ? fromText(pool, page.image, page.text) : fromPixels(pool, page.image, page.small);

async function fromText(pool: Pool, image: Grey, { pieces, hasDrawings }: PrintedText): Promise<ReadPage> {
  const flat = alreadyFlat(image);
  const places = pieces.flatMap((piece) => placesForABox(piece, hasDrawings));
  const boxes = await inBatches(pool, places, (batch) => pool.run('checkBoxes', image, batch), 1);
  return {
    image,
    flat,
    curves: pieces.map((piece) => levelCurve(piece, piece.left, piece.right)),
    reading: pageOf(pieces, placed(places, boxes, flat), { width: flat.width, height: flat.height, source: 'text' }),
  };
}

async function fromPixels(pool: Pool, image: Grey, small: Grey): Promise<ReadPage> {
  const curves = (await findLines(pool, image, small)).sort((a, b) => lengthOf(b) - lengthOf(a)).slice(0, MOST_LINES);
  const [characters, boxes, missed] = await Promise.all([
    inBatches(pool, curves, (batch) => pool.run('lines', image, batch), TASKS_A_WORKER),
    inBatches(pool, curves, (batch) => pool.run('checkBoxes', image, batch), 2),
    inBatches(pool, curves, (batch) => pool.run('wordsBeside', image, batch, curves), 1),
  ]);
  const flat = flatten(curves, image);
  const lines = withMissedWords(
    curves.map((curve, i) => ({ curve, characters: characters[i] ?? [] })),
    missed,
  );
  const covered = coveredEnds(image, curves).map((end) => ({ ...flat.toFlat(end), width: 0, height: end.height }));
  const pieces = lines.map((line) => pieceOf(line.curve, line.characters, flat));
  return {
    image,
    flat,
    curves: lines.map(({ curve }) => curve),
    reading: pageOf(pieces, placed(curves, boxes, flat), {
      width: flat.width,
      height: flat.height,
      source: 'image',
      covered,
    }),
  };
}

/** The results for the curves, in order, worked out in batches of about equal effort. */
async function inBatches<Result>(
  pool: Pool,
  curves: Curve[],
  work: (batch: Curve[]) => Promise<Result[]>,
  tasksAWorker: number,
) {
  const effortOf = (curve: Curve) => lengthOf(curve) / curve.height + 2;
  const share = curves.reduce((sum, curve) => sum + effortOf(curve), 0) / (pool.size * tasksAWorker);
  const batches: Curve[][] = [];
  let effort = Infinity;
  for (const curve of curves) {
    if (effort >= share) {
      batches.push([]);
      effort = 0;
    }
    batches.at(-1)?.push(curve);
    effort += effortOf(curve);
  }
  return (await Promise.all(batches.map(work))).flat();
}

function pieceOf(curve: Curve, characters: Character[], flat: Flattening): Piece {
  const [start, end] = [flat.toFlat(startOf(curve)), flat.toFlat(endOf(curve))];
  const xAt = (along: number) => start.x + ((end.x - start.x) * along) / lengthOf(curve);
  return {
    glyphs: characters.map(({ text, confidence, along }) => ({ text, confidence, x: xAt(along) })),
    left: start.x,
    right: end.x,
    middle: curve.points.reduce((sum, point) => sum + flat.toFlat(point).y, 0) / curve.points.length,
    height: curve.height,
  };
}

const placed = (curves: Curve[], boxes: CheckBox[][], flat: Flattening) =>
  curves.flatMap((curve, i) =>
    (boxes[i] ?? []).map(({ mark, along, side }) => ({ mark, side, ...flat.toFlat(pointAlong(curve, along)) })),
  );
