export const MAX_PAGES = 10;
/** The largest PDF that the server takes. Photos may be larger, since they are shrunk first. */
export const MAX_PDF_MEGABYTES = 25;
export const MAX_PHOTO_MEGABYTES = 100;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
export const JPEG_QUALITY = 0.88;

export type PageProblem = 'empty' | 'damaged' | 'unsupported' | 'locked' | 'tooLarge' | 'tooManyPages';

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF....WEBP/s,
  avif: /^....ftypavi[fs]/s,
  heic: /^....ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  tiff: /^(II\*\0|MM\0\*)/,
  // Readers accept a little junk before a PDF's header, and downloads do have it.
  pdf: /%PDF-\d/,
};
export type Format = keyof typeof SIGNATURES;

/** Goes by the bytes: pickers call HEIC photos JPEG, and Windows gives them no type at all. */
export function formatOf(bytes: Uint8Array): Format | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 1024));
  return (Object.keys(SIGNATURES) as Format[]).find((format) => SIGNATURES[format].test(head));
}

const LONG_SIDE = 2400;
const SHORT_SIDE = 1400;

/** The size at which small print still reads well. A long screenshot keeps its width. */
export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, Math.max(LONG_SIDE / Math.max(width, height), SHORT_SIDE / Math.min(width, height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
