import { fileTypeFromBuffer } from 'file-type';
import { ReadingError } from '../errors';
import { countImagePages, openImagePage } from './image';
import { countPdfPages, openPdfPage } from './pdf';
import type { Format } from './types';

const FORMATS: Record<string, Format> = {
  pdf: 'pdf',
  heic: 'heic',
  jpg: 'image',
  png: 'image',
  webp: 'image',
  tif: 'image',
};

/** What the file is, by its bytes: pickers give HEIC files the name and type of a JPEG. */
export async function inspectFile(bytes: Uint8Array): Promise<{ format: Format; pages: number }> {
  if (!bytes.length) throw new ReadingError('empty-file');
  const format = FORMATS[(await fileTypeFromBuffer(bytes))?.ext ?? ''];
  if (!format) throw new ReadingError('unsupported-file');
  const pages = await (format === 'pdf' ? countPdfPages(bytes) : countImagePages(bytes)).catch(asDamaged);
  if (pages < 1) throw new ReadingError('damaged-file');
  return { format, pages };
}

export const openPage = (bytes: Uint8Array, format: Format, index: number) =>
  (format === 'pdf' ? openPdfPage(bytes, index) : openImagePage(bytes, format, index)).catch(asDamaged);

function asDamaged(error: unknown): never {
  throw error instanceof ReadingError ? error : new ReadingError('damaged-file');
}
