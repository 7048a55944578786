import pdfiumUrl from '@hyzyla/pdfium/pdfium.wasm';
import { JPEG, JPEG_QUALITY, MAX_PAGES, shrunkSize, type Format } from '../../utils/pageFiles';
import { PAPER } from '../../utils/tokens';

// Browsers cannot draw HEIC, TIFF or PDF. Their decoders are large, so each is fetched when it is first needed.

/** 180 dots an inch. */
const PDF_SCALE = 2.5;

const pixels = (data: Uint8Array | Uint8ClampedArray, width: number, height: number) =>
  new ImageData(new Uint8ClampedArray(data), width, height);

async function toJpeg(source: Blob | ImageData): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(source);
  const canvas = Object.assign(document.createElement('canvas'), shrunkSize(bitmap));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas');
  // What is transparent would turn black.
  context.fillStyle = PAPER;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, JPEG, JPEG_QUALITY));
  if (!jpeg) throw new Error('The picture could not be encoded');
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function* decode(file: Blob, format: Exclude<Format, 'pdf'>): AsyncGenerator<Blob | ImageData> {
  if (format === 'heic') {
    const { default: decodeHeic } = await import('heic-decode');
    const { data, width, height } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
    yield pixels(data, width, height);
  } else if (format === 'tiff') {
    const [tiff, buffer] = await Promise.all([import('utif2'), file.arrayBuffer()]);
    // One page past the limit is enough to tell the user about it.
    for (const page of tiff.decode(buffer).slice(0, MAX_PAGES + 1)) {
      tiff.decodeImage(buffer, page);
      yield pixels(tiff.toRGBA8(page), page.width, page.height);
    }
  } else {
    yield file;
  }
}

export async function drawJpegs(file: Blob, format: Exclude<Format, 'pdf'>): Promise<Uint8Array[]> {
  const jpegs = [];
  for await (const page of decode(file, format)) jpegs.push(await toJpeg(page));
  return jpegs;
}

/** A PDF's pages as JPEGs. Its links and scripts are never run. */
export async function drawPdf(bytes: Uint8Array): Promise<Uint8Array[]> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init({ wasmUrl: pdfiumUrl });
  const pdf = await library.loadDocument(bytes);
  try {
    pdf.initializeFormFields();
    const jpegs = [];
    for (let index = 0; index < Math.min(pdf.getPageCount(), MAX_PAGES); index++) {
      const page = await pdf.getPage(index).render({ scale: PDF_SCALE, renderFormFields: true, colorSpace: 'RGBA' });
      jpegs.push(await toJpeg(pixels(page.data, page.width, page.height)));
    }
    return jpegs;
  } finally {
    pdf.destroy();
    library.destroy();
  }
}
