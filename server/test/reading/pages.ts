// Small pages made for the reader's tests, so that each variant costs little to read.
import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import { createReader } from '../../src/services/reading';

export const sample = (name) => readFileSync(new URL(`../../../samples/${name}`, import.meta.url));

export const DATE = 'March 14, 2027';
export const LINES = [
  'Notice of Hearing in Removal Proceedings',
  `Your hearing is on ${DATE} at the court below.`,
  'Bring this notice and a photo document with you.',
  'Tell the court in writing whenever your address changes.',
];

/** One reader for a file's tests. */
export function useReader(options = {}) {
  const held = {};
  beforeAll(async () => void (held.reader = await createReader({ workers: 2, ...options })));
  afterAll(() => held.reader.close());
  return { read: (...given) => held.reader.read(...given), threads: () => held.reader.threads.threads };
}

/** A letter-size PDF. `draw` adds to each page; `write(text, x, y)` counts from the top left, in points. */
export async function pdfOf({ lines = LINES, pages = 1, draw = undefined, save = {} } = {}) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let count = 0; count < pages; count++) {
    const page = document.addPage([612, 792]);
    const write = (text, x, y, style = {}) => page.drawText(text, { x, y: 792 - y, size: 12, font, ...style });
    lines.forEach((line, index) => write(line, 72, 100 + 24 * index));
    await draw?.({ document, page, write, widthOf: (text) => font.widthOfTextAtSize(text, 12) });
  }
  return document.save(save);
}

/** The first page of a PDF as a PNG at 144 dots an inch. */
export async function pictureOf(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const { data, width, height } = await document.getPage(0).render({ scale: 2, colorSpace: 'Gray', render: 'bitmap' });
  const png = await sharp(data, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
  document.destroy();
  library.destroy();
  return png;
}

export const tiffOf = (pictures) =>
  sharp(pictures, { join: { animated: true } })
    .tiff()
    .toBuffer();

export const squeezed = (text) => text.replace(/\s/g, '');

/** A page's lines from top to bottom, without spaces, which the recogniser does not always keep. */
export const linesOf = ({ lines }) => lines.toSorted((a, b) => a.box.y - b.box.y).map(({ text }) => squeezed(text));

export const textOf = (page) => linesOf(page).join('\n');

/** The box around some words of a page. */
export function boxOf({ lines }, words) {
  const pattern = new RegExp([...squeezed(words)].join(' ?'));
  const { text, centres, box } = lines.find((line) => pattern.test(line.text));
  const { index, 0: found } = pattern.exec(text);
  const [left, right] = [centres[index] - box.height / 3, centres[index + found.length - 1] + box.height / 3];
  return { ...box, x: left, width: right - left };
}
