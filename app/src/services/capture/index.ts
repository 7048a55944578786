import {
  BYTES_PER_MEGABYTE,
  formatOf,
  JPEG,
  MAX_PDF_MEGABYTES,
  MAX_PHOTO_MEGABYTES,
  PDF,
  type PageProblem,
} from '../../utils/pageFiles';
import type { FileBytes } from '../api';
import { onErrand } from '../lock/errand';
import { picker } from './picker';
import type { PickedFile, Source } from './types';

export type { Source };
export const { uploadSources, sweep: sweepPlainCopies } = picker;

export interface Rejection {
  problem: PageProblem;
  name?: string;
  /** The limit that a file which is too large has passed. */
  megabytes?: number;
}

async function prepare(file: PickedFile): Promise<FileBytes[] | Rejection> {
  const exceeds = (megabytes: number) => file.size > megabytes * BYTES_PER_MEGABYTE;
  if (exceeds(MAX_PHOTO_MEGABYTES)) return { problem: 'tooLarge', megabytes: MAX_PHOTO_MEGABYTES };
  const bytes = await file.bytes();
  if (!bytes.length) return { problem: 'empty' };

  const format = formatOf(bytes);
  if (format === 'pdf') {
    return exceeds(MAX_PDF_MEGABYTES) ? { problem: 'tooLarge', megabytes: MAX_PDF_MEGABYTES } : [{ bytes, mime: PDF }];
  }
  if (!format || !picker.formats.includes(format)) return { problem: 'unsupported' };
  const jpegs = await file.toJpegs(format);
  return jpegs.length ? jpegs.map((jpeg) => ({ bytes: jpeg, mime: JPEG })) : { problem: 'damaged' };
}

interface Listener {
  /** The user has chosen, and the files are being prepared. */
  onPicked(): void;
  onPage(page: FileBytes): void;
}

/** Asks for up to `room` more pages, ready to send. A bad file is reported and does not stop the good ones. */
export async function capturePages(source: Source, room: number, { onPicked, onPage }: Listener) {
  const files = await onErrand(() => picker.pick(source));
  if (files === 'camera-denied') return files;
  onPicked();

  const rejections: Rejection[] = [];
  let offered = 0;
  for (const file of files) {
    try {
      const pages = offered > room ? [] : await prepare(file);
      if (Array.isArray(pages)) pages.forEach((page) => ++offered <= room && onPage(page));
      else rejections.push({ ...pages, name: file.name });
    } catch {
      rejections.push({ problem: 'damaged', name: file.name });
    } finally {
      file.discard();
    }
  }
  return offered > room ? [...rejections, { problem: 'tooManyPages' } as const] : rejections;
}
