import { once } from 'node:events';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createReader } from '../../src/services/reading';
import { LINES, linesOf, pdfOf, pictureOf, sample, squeezed, tiffOf, useReader } from './pages';

const reader = useReader({ maxQueued: 1 });
const pdf = await pdfOf();
const picture = await pictureOf(pdf);
const dot = () => sharp(picture).resize(16, 16);
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

async function claimingToBeHuge() {
  const jpeg = await dot().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeader + 5);
  jpeg.writeUInt16BE(60_000, frameHeader + 7);
  return jpeg;
}

it.each([
  ['an empty file', 'empty-file', () => new Uint8Array()],
  ['plain text', 'unsupported-file', () => Buffer.from('Dear applicant')],
  ['an SVG', 'unsupported-file', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', 'damaged-file', () => firstHalf(sample('removal-order.jpg'))],
  ['half a PNG', 'damaged-file', () => firstHalf(picture)],
  ['half a HEIC', 'damaged-file', () => firstHalf(sample('photo.heic'))],
  ['half a PDF', 'damaged-file', () => firstHalf(sample('evidence-request.pdf'))],
  ['a locked PDF', 'password-protected', () => sample('locked.pdf')],
  ['a JPEG that claims 3,600 megapixels', 'image-too-large', claimingToBeHuge],
  ['an eleventh page in a PDF', 'too-many-pages', () => pdfOf({ pages: 10 })],
  ['an eleventh page in a TIFF', 'too-many-pages', async () => tiffOf(Array(10).fill(await dot().toBuffer()))],
])('refuses %s as %s, and names the file', async (_, code, make) => {
  await expect(reader.read([pdf, await make()])).rejects.toMatchObject({ code, file: 2 });
});

it('reads ten pages', async () => {
  expect((await reader.read([await pdfOf({ pages: 10 })])).pages).toHaveLength(10);
});

it('refuses letters past the queue as busy, and takes more afterwards', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => reader.read([pdf])));
  expect(new Set(outcomes.map((outcome) => outcome.reason?.code ?? 'read'))).toEqual(new Set(['read', 'busy']));
  expect((await reader.read([pdf])).pages).toHaveLength(1);
});

it('stops when the caller hangs up', async () => {
  const caller = new AbortController();
  const options = { signal: caller.signal, onProgress: ({ done }) => done === 1 && caller.abort() };
  await expect(reader.read([await pdfOf({ pages: 10 })], options)).rejects.toMatchObject({ name: 'AbortError' });
});

it('replaces a worker that died', async () => {
  const [worker] = reader.threads();
  await Promise.all([once(worker, 'exit'), worker.terminate()]);
  expect(linesOf((await reader.read([picture])).pages[0])).toEqual(LINES.map(squeezed));
  expect(reader.threads().filter((other) => other !== worker)).toHaveLength(2);
});

it('does not start with a models folder that lacks the models', async () => {
  await expect(createReader({ modelsDir: 'samples' })).rejects.toThrow(/ppocr|PP-OCR/);
});
