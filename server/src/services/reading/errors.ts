export const MAX_PAGES = 10;
/** Above the 48 and 50 megapixels of today's phones, with room for 108. */
export const MAX_PIXELS = 120_000_000;

const MESSAGES = {
  'empty-file': 'The file is empty.',
  'unsupported-file': 'The file is not a JPEG, PNG, WebP, HEIC, TIFF or PDF.',
  'damaged-file': 'The file is damaged or cut short.',
  'password-protected': 'The PDF needs a password.',
  'too-many-pages': `A letter can have at most ${MAX_PAGES} pages.`,
  'image-too-large': `An image can have at most ${MAX_PIXELS / 1e6} megapixels.`,
  busy: 'Too many letters are waiting to be read.',
};

export type ReadingCode = keyof typeof MESSAGES;

export class ReadingError extends Error {
  constructor(
    readonly code: ReadingCode,
    /** The file at fault, counting from 1. */
    readonly file?: number,
  ) {
    super(MESSAGES[code]);
  }
}
