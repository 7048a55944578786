import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addFiles, button, heading, HEARING, openHome, sample } from './support/letters';
import { expect, test } from './support/test';
import { titleOf } from './support/wording';

const file = (name, buffer, mimeType = 'image/jpeg') => ({ name, buffer, mimeType });
const paper = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const thumbnails = (page) => page.getByRole('img', { name: /^Page \d+$/ });

async function shownPages(page) {
  const sources = await thumbnails(page).evaluateAll((images) => images.map(({ src }) => src));
  return Promise.all(sources.map((source) => sharp(Buffer.from(source.split(',')[1], 'base64')).metadata()));
}

test('each bad file is named with its cause, and the good page is kept', async ({ page }) => {
  const { words } = await openHome(page);
  const { problems } = words.capture;
  const photo = readFileSync(HEARING[0]);
  await addFiles(page, words.home.upload, [
    file('empty.jpg', Buffer.alloc(0)),
    file('good.jpg', photo),
    file('half.jpg', photo.subarray(0, photo.length / 2)),
    file('notes.jpg', Buffer.from('not a picture')),
    file('huge.pdf', Buffer.alloc(26 * 1024 * 1024, '%PDF-1.7 '), 'application/pdf'),
  ]);

  await expect(page.getByRole('alert')).toHaveText([
    `empty.jpg${problems.empty}`,
    `half.jpg${problems.damaged}`,
    `notes.jpg${problems.unsupported}`,
    /huge.pdf.*25 MB/,
  ]);
  await expect(thumbnails(page)).toHaveCount(1);
});

test('an eleventh page is refused; pages are moved and removed, and not lost without a question', async ({ page }) => {
  const { words } = await openHome(page);
  const photos = Array.from({ length: 11 }, async (_, index) =>
    file(
      `${index}.jpg`,
      await paper(100 + index, 100)
        .jpeg()
        .toBuffer(),
    ),
  );
  await addFiles(page, words.home.upload, await Promise.all(photos));
  await expect(page.getByRole('alert')).toContainText('The limit is 10 pages');

  await button(page, 'Move page 3 up').click();
  await button(page, 'Remove page 1').click();
  await button(page, words.common.back).click();
  await button(page.getByRole('dialog'), words.common.cancel).click();
  const widths = async () => (await shownPages(page)).map(({ width }) => width);
  await expect.poll(widths).toEqual([102, 101, 103, 104, 105, 106, 107, 108, 109]);
});

test('photos of any format leave upright, shrunk and without their location', async ({ page }) => {
  const { words } = await openHome(page);
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '29/1 45/1 0/1' } };
  await addFiles(page, words.home.upload, [
    file(
      'sideways.jpg',
      await paper(4000, 3000).withMetadata({ orientation: 6 }).withExifMerge(exif).jpeg().toBuffer(),
    ),
    file('IMG_0001.HEIC', readFileSync(sample('photo.heic')), ''),
    file('scan.tiff', await paper(850, 1100).tiff({ compression: 'lzw' }).toBuffer(), 'image/tiff'),
  ]);

  await expect(thumbnails(page)).toHaveCount(3);
  const pages = await shownPages(page);
  expect(pages[0]).toMatchObject({ width: 1800, height: 2400 });
  expect(pages.map(({ format, exif }) => [format, exif])).toEqual(Array(3).fill(['jpeg', undefined]));
});

test('a PDF that the server refuses is named, and the pages can then be fixed', async ({ page }) => {
  const { words, core } = await openHome(page);
  await addFiles(page, words.home.upload, [sample('evidence-request.pdf'), sample('locked.pdf')]);
  await button(page, words.capture.submit).click();
  await expect(page.getByRole('alert')).toHaveText(`PDF file 2${words.capture.problems.locked}`);

  await button(page, words.explanation.fixPages).click();
  await button(page, 'Remove page 2').click();
  await button(page, words.capture.submit).click();
  await expect(heading(page, titleOf(core, 'uscis-rfe'))).toBeVisible();
});
