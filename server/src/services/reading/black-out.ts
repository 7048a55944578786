import type { Spot } from '@notice/core';
import { sharpOf } from './files/image';
import { flatPicture } from './lens';
import type { ReadPage } from './page/read-page';

const COPY = { width: 2400, height: 2400 };

/** The pages as pictures alone, with the spots black: one JPEG, or a PDF that has no text layer. */
export async function blackOut(
  pages: ReadPage[],
  spots: Spot[],
  { asPdf = false } = {},
): Promise<{ bytes: Buffer; mime: string }> {
  const copies = [];
  for (const [i, page] of pages.entries()) {
    const hidden = spots.filter((spot) => spot.page === i + 1).map(({ box }) => box);
    const picture = flatPicture(page, { x: 0, y: 0, width: page.flat.width, height: page.flat.height }, hidden, COPY);
    copies.push(await sharpOf(picture).jpeg({ quality: 75 }).toBuffer());
  }
  if (!asPdf && copies.length === 1 && copies[0]) return { bytes: copies[0], mime: 'image/jpeg' };

  const pdf = await (await import('pdf-lib')).PDFDocument.create();
  for (const copy of copies) {
    const image = await pdf.embedJpg(new Uint8Array(copy));
    pdf.addPage([image.width, image.height]).drawImage(image);
  }
  return { bytes: Buffer.from(await pdf.save()), mime: 'application/pdf' };
}
