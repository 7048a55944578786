// What a worker thread can do. Everything that takes more than a moment is here, so the server's own thread stays free.
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { ReadingError } from './errors';
import { inspectFile, openPage } from './files';
import { loadPdfium } from './files/pdf';
import { freePagesSoon } from './free-pages';
import { openModels } from './model/sessions';
import { checkBoxesOn } from './page/check-boxes';
import { type Curve, shapesIn } from './page/curves';
import { detectBand, type View } from './page/detect';
import { wordsBeside } from './page/missed-words';
import { readLine } from './page/read-line';
import { recognise } from './page/recognise';
import type { Cut } from './page/strip';
import type { Grey } from './pixels';

const [models] = await Promise.all([openModels(Piscina.workerData), loadPdfium()]);
const oneByOne = pLimit(1);

const TASKS = {
  inspect: inspectFile,
  open: openPage,
  detect: (image: Grey, view: View, from: number, to: number) => detectBand(models.detect, image, view, from, to),
  shapes: shapesIn,
  checkBoxes: (image: Grey, curves: Curve[]) => curves.map((curve) => checkBoxesOn(image, curve)),
  wordsBeside: (image: Grey, curves: Curve[], page: Curve[]) => wordsBeside(models, image, curves, page),
  lines: (image: Grey, curves: Curve[]) => oneByOne.map(curves, (curve) => readLine(models, image, curve)),
  read: (image: Grey, cuts: Cut[]) => oneByOne.map(cuts, (cut) => recognise(models, image, cut)),
};

export type Tasks = typeof TASKS;

/** An error loses its class on the way back from a thread, so a refusal travels as a value. */
export default async function work({ name, args }: { name: keyof Tasks; args: never[] }) {
  try {
    return { result: await (TASKS[name] as (...values: never[]) => unknown)(...args) };
  } catch (error) {
    if (error instanceof ReadingError) return { refusal: error.code };
    throw error;
  } finally {
    freePagesSoon();
  }
}
