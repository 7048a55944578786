import { MARK } from '@notice/core';
import { degrees, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { boxOf, DATE, LINES, linesOf, pdfOf, pictureOf, sample, squeezed, textOf, useReader } from './pages';

const reader = useReader();
const firstPage = async (file) => (await reader.read([file])).pages[0];
const ink = { borderColor: rgb(0, 0, 0), borderWidth: 0.8 };

it('reads a phone photo down to its small print', async () => {
  const page = await firstPage(sample('account-access.jpg'));
  expect(textOf(page)).toContain('MSC2683453649');
  expect(textOf(page)).toContain('PHM6E-MF88-6ECY');
  expect(page.confidence).toBeGreaterThan(0.9);
  for (const { text, confidences, centres } of page.lines) {
    expect([confidences.length, centres.length]).toEqual([text.length, text.length]);
  }
});

it('is not confident about a blurred photo', async () => {
  expect((await firstPage(sample('blurry-biometrics/1.jpg'))).confidence).toBeLessThan(0.9);
});

it.each([
  ['a finger', '#8a6a55', 1, true],
  ['glare', 'white', 25, true],
  ['a shadow, through which the print shows', '#0006', 1, false],
])('tells whether lines break off at %s', async (_, colour, softness, isCovered) => {
  const paper = await sharp(await pictureOf(await pdfOf()))
    .linear(0.85)
    .toColourspace('srgb')
    .toBuffer();
  const patch = `<svg width="1224" height="1584"><rect x="480" y="100" width="540" height="360" rx="60" fill="${colour}"/></svg>`;
  const page = await firstPage(
    await sharp(paper)
      .composite([{ input: await sharp(Buffer.from(patch)).blur(softness).png().toBuffer() }])
      .toBuffer(),
  );
  expect(page.covered.length >= 3).toBe(isCovered);
});

it("keeps a PDF's tilted stamp in one line, and a letter that is printed twice for boldness once", async () => {
  const draw = ({ write, widthOf }) => {
    write('MAILED DECEMBER 21 2026', 300, 300, { rotate: degrees(6) });
    [...'1/14/27'].forEach((digit, i, all) => {
      for (const shift of [0, 0.3]) write(digit, 72 + widthOf(all.slice(0, i).join('')) + shift, 400);
    });
  };
  expect(linesOf(await firstPage(await pdfOf({ draw }))).slice(-2)).toEqual(['MAILEDDECEMBER212026', '1/14/27']);
});

it('levels a tilted table: cells of a row stay apart and in line, and a value sits under its label', async () => {
  const draw = ({ write }) => {
    write('Received', 72, 220);
    write('Appointment', 460, 220);
    write('11/05/2026', 72, 238);
    write('02/16/2027', 460, 238);
  };
  const tilted = sharp(await pictureOf(await pdfOf({ draw }))).rotate(6, { background: 'white' });
  const page = await firstPage(await tilted.toBuffer());
  const [left, right, label] = ['11/05/2026', '02/16/2027', 'Appointment'].map((words) => boxOf(page, words));
  expect(linesOf(page)).toEqual(expect.arrayContaining(['11/05/2026', '02/16/2027']));
  expect(Math.abs(left.y - right.y)).toBeLessThan(left.height / 2);
  expect(Math.abs(label.x - right.x)).toBeLessThan(label.height);
  expect(label.y).toBeLessThan(right.y);
});

describe('check boxes', () => {
  function draw({ page, write }) {
    const stroke = (x, y, toX, toY) => page.drawLine({ start: { x, y }, end: { x: toX, y: toY }, thickness: 1.2 });
    ['GRANTED', 'DENIED', 'WITHDRAWN'].forEach((outcome, row) => {
      page.drawRectangle({ x: 72, y: 571 - 30 * row, width: 10, height: 10, ...ink });
      write(`${outcome} as to the application`, 88, 220 + 30 * row);
    });
    stroke(72, 541, 82, 551);
    stroke(72, 551, 82, 541);
    // A pen's tick that runs out of its box.
    stroke(73, 518, 76, 513);
    stroke(76, 513, 85, 526);
  }
  const marksOf = (page) =>
    linesOf(page)
      .slice(LINES.length)
      .map((line) => line.slice(0, 3).toUpperCase());
  const expected = [`${MARK.empty}GR`, `${MARK.ticked}DE`, `${MARK.ticked}WI`];

  it('are read where a text PDF draws them', async () => {
    expect(marksOf(await firstPage(await pdfOf({ draw })))).toEqual(expected);
  });

  it('are read where a text PDF draws them inside a line', async () => {
    function inLine({ page, write, widthOf }) {
      write('Asylum was      granted by the court', 72, 220);
      page.drawRectangle({ x: 77 + widthOf('Asylum was'), y: 571, width: 10, height: 10, ...ink });
    }
    expect(textOf(await firstPage(await pdfOf({ draw: inLine })))).toContain(`was${MARK.empty}granted`);
  });

  it('are found in small print on a phone photo, and not in its capital letters', async () => {
    const text = textOf(await firstPage(sample('removal-order.jpg')));
    expect(text).toContain(`${MARK.empty}givenupbybothsides${MARK.ticked}kept`);
    expect(text).toContain('UNITEDSTATESDEPARTMENTOFJUSTICE');
  });

  it('are read from a picture', async () => {
    expect(marksOf(await firstPage(await pictureOf(await pdfOf({ draw }))))).toEqual(expected);
  });
});

describe('a closer look', () => {
  async function lookAtDate(file) {
    const reading = await reader.read([file]);
    return { ...reading, spot: { page: 1, box: boxOf(reading.pages[0], DATE) } };
  }
  const sideways = async () =>
    sharp(await pictureOf(await pdfOf()))
      .rotate(90)
      .toBuffer();
  const bytesOf = (uri) => Buffer.from(uri.replace('data:image/jpeg;base64,', ''), 'base64');
  const brightnessOf = async (uri) => (await sharp(bytesOf(uri)).stats()).channels[0].mean;

  it('reads a date again in more than one way, and crops it small, with hidden boxes black', async () => {
    const { lens, spot } = await lookAtDate(await sideways());
    const texts = await lens.readAgain(spot);
    expect(texts.length).toBeGreaterThan(1);
    for (const text of texts) expect(squeezed(text)).toContain(squeezed(DATE));

    const crop = await lens.crop(spot, []);
    expect(bytesOf(crop).length).toBeLessThan(15_000);
    expect(await brightnessOf(crop)).toBeGreaterThan(150);
    expect(await brightnessOf(await lens.crop(spot, [spot.box]))).toBeLessThan(20);
  });

  it.each([
    ['image/jpeg', sideways, false],
    ['application/pdf', () => pdfOf(), true],
  ])('makes a copy (%s) from which a blacked-out spot cannot be read', async (mime, make, asPdf) => {
    const { blackOut, spot } = await lookAtDate(await make());
    const copy = await blackOut([spot], { asPdf });
    const page = await firstPage(copy.bytes);
    expect([copy.mime, page.source]).toEqual([mime, 'image']);
    expect(textOf(page)).toContain(squeezed(LINES[2]));
    expect(textOf(page)).not.toMatch(/March|2027/);
  });
});
