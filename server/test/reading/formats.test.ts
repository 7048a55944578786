import { PDFName, setTextRenderingMode, TextRenderingMode } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DATE, LINES, linesOf, pdfOf, pictureOf, sample, squeezed, textOf, tiffOf, useReader } from './pages';

const reader = useReader();
const picture = await pictureOf(await pdfOf());
const firstPage = async (file) => (await reader.read([file])).pages[0];
const image = () => sharp(picture);

describe('a picture reads the same when it is', () => {
  const withExif = (degrees, orientation) => () => image().rotate(degrees).withMetadata({ orientation }).jpeg();
  it.each([
    ['a PNG', image],
    ...[90, 180, 270].map((degrees) => [`turned ${degrees} degrees`, () => image().rotate(degrees).jpeg()]),
    ['turned 90 degrees, with EXIF', withExif(90, 8)],
    ['turned 180 degrees, with EXIF', withExif(180, 3)],
    ['turned 270 degrees, with EXIF', withExif(270, 6)],
    ['upright, with a wrong EXIF turn', withExif(0, 6)],
    ['tilted 14 degrees', () => image().rotate(14, { background: 'grey' }).jpeg()],
    ['CMYK', () => image().toColourspace('cmyk').jpeg()],
    ['a 16-bit PNG', () => image().toColourspace('rgb16').png()],
    ['on a transparent ground', () => image().unflatten().png()],
    ['WebP', () => image().webp()],
    ['48 megapixels', () => image().resize(6000, 8000, { kernel: 'linear' }).jpeg()],
    ["a messenger's 1280-pixel copy", () => image().resize({ height: 1280 }).jpeg({ quality: 50 })],
    ['a screenshot with dark bars', () => image().resize(1170, 2532, { fit: 'contain', background: 'black' }).png()],
  ])('%s', async (_, variant) => {
    expect(linesOf(await firstPage(await variant().toBuffer()))).toEqual(LINES.map(squeezed));
  });
});

it('knows HEIC by its bytes, and reads it as it reads the same pixels in a PNG', async () => {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: sample('photo.heic') });
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
  const [fromHeic, fromPng] = (await reader.read([sample('photo.heic'), png])).pages;
  expect(fromHeic.lines.length).toBeGreaterThan(3);
  expect(textOf(fromHeic)).toBe(textOf(fromPng));
});

it('reads each page of a TIFF and of the next file, in order, and reports progress', async () => {
  const second = await pictureOf(await pdfOf({ lines: ['This is the second page of the same letter.'] }));
  const progress = [];
  const files = [await tiffOf([picture, second]), await pdfOf()];
  const { pages } = await reader.read(files, { onProgress: ({ done, total }) => progress.push(`${done}/${total}`) });
  expect(pages.map((page) => textOf(page).includes('secondpage'))).toEqual([false, true, false]);
  expect(pages.map(({ source }) => source)).toEqual(['image', 'image', 'text']);
  expect(progress).toEqual(['0/3', '1/3', '2/3', '3/3']);
});

it('gives a blank page no lines and no confidence', async () => {
  expect(await firstPage(await image().linear(0, 255).toBuffer())).toMatchObject({ lines: [], confidence: 0 });
});

describe('a PDF', () => {
  const paste = async ({ document, page }) => page.drawImage(await document.embedPng(picture), page.getSize());
  const misread = (write) => LINES.forEach((line, row) => write(line.replace('14', '11'), 72, 100 + 24 * row));

  it('gives its own text exactly', async () => {
    const page = await firstPage(await pdfOf());
    expect(page).toMatchObject({ source: 'text', confidence: 1 });
    expect(page.lines.map(({ text }) => text).sort()).toEqual(LINES.toSorted());
  });

  it.each([
    ['no text layer', paste],
    [
      'an invisible, wrong text layer',
      async (tools) => {
        await paste(tools);
        tools.page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
        misread(tools.write);
      },
    ],
    [
      'a wrong text layer behind the scan',
      async (tools) => {
        misread(tools.write);
        await paste(tools);
      },
    ],
  ])('with %s is read from its pixels', async (_, draw) => {
    expect(linesOf(await firstPage(await pdfOf({ lines: [], draw })))).toEqual(LINES.map(squeezed));
  });

  it.each([
    ['with', true],
    ['without', false],
  ])('shows a date that is only in a form field, saved %s its appearance', async (_, hasAppearance) => {
    const draw = ({ document, page }) => {
      const field = document.getForm().createTextField('hearing');
      field.setText(DATE);
      field.addToPage(page, { x: 72, y: 560, width: 160, height: 18, borderWidth: 0 });
      if (!hasAppearance) field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
    };
    const pdf = await pdfOf({ lines: LINES.toSpliced(1, 1), draw, save: { updateFieldAppearances: false } });
    expect(textOf(await firstPage(pdf))).toContain(squeezed(DATE));
  });

  it('that is an XFA form gives only its "Please wait" page', async () => {
    const lines = ['Please wait...', 'If this message is not eventually replaced, your PDF viewer cannot show it.'];
    const draw = ({ document: { catalog, context } }) => {
      const form = context.register(context.stream(`<xdp><date>${DATE}</date></xdp>`));
      catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [], XFA: form }));
    };
    expect(linesOf(await firstPage(await pdfOf({ lines, draw })))).toEqual(lines.map(squeezed));
  });
});
