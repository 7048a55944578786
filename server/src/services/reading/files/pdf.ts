import { type PDFiumDocument, PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import { ReadingError } from '../errors';
import { shared } from '../pixels';
import { withSmallCopy } from './image';
import { visibleTextOf } from './pdf-text';
import type { OpenedPage } from './types';

/** The longer side in pixels: about 130 dpi where only crops and check boxes need it, 250 dpi for reading. */
const SIDE = { withText: 1450, forReading: 2750 };

let library: Promise<PDFiumLibrary> | undefined;
export const loadPdfium = () => (library ??= PDFiumLibrary.init());

/** PDFium here has no scripting and no network, so nothing in a PDF can run or be followed. */
async function withDocument<Result>(
  bytes: Uint8Array,
  work: (document: PDFiumDocument) => Result,
): Promise<Awaited<Result>> {
  const document = await (await loadPdfium()).loadDocument(bytes).catch((error: Error) => {
    throw new ReadingError(/password|security/i.test(error.message) ? 'password-protected' : 'damaged-file');
  });
  try {
    return await work(document);
  } finally {
    document.destroy();
  }
}

export const countPdfPages = (bytes: Uint8Array) => withDocument(bytes, (document) => document.getPageCount());

export const openPdfPage = (bytes: Uint8Array, index: number): Promise<OpenedPage> =>
  withDocument(bytes, async (document) => {
    const page = document.getPage(index);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const longest = Math.max(originalWidth, originalHeight);
    const text = visibleTextOf(page, SIDE.withText / longest);
    if (text) return { image: await render(page, SIDE.withText / longest), text };
    return withSmallCopy(await render(page, SIDE.forReading / longest));
  });

async function render(page: PDFiumPage, scale: number) {
  const { data, width, height } = await page.render({
    scale,
    colorSpace: 'Gray',
    render: 'bitmap',
    renderFormFields: true,
  });
  return shared(data, width, height);
}
