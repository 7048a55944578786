import sharp, { type Sharp } from 'sharp';
import { MAX_PIXELS, ReadingError } from '../errors';
import { type Grey, shared } from '../pixels';
import type { Format, OpenedPage } from './types';

// libvips would otherwise keep recent pages in memory.
sharp.cache(false);

/** Enough for the smallest print on a page that fills half the photo. */
const LONGEST_SIDE = 4096;
const DETECTOR_SIDE = 1280;

async function greyOf(pipeline: Sharp): Promise<Grey> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return shared(data, info.width, info.height);
}

export const sharpOf = ({ data, width, height }: Grey) => sharp(data, { raw: { width, height, channels: 1 } });

export async function withSmallCopy(image: Grey): Promise<OpenedPage> {
  // A small image is enlarged, up to twice, because the detector misses very low lines.
  const side = Math.min(DETECTOR_SIDE, 2 * Math.max(image.width, image.height));
  return {
    image,
    small: await greyOf(sharpOf(image).resize(side, side, { fit: 'inside', kernel: 'cubic' }).toColourspace('b-w')),
  };
}

/** Checks the size that the file claims before any of it is decoded. */
export async function countImagePages(bytes: Uint8Array): Promise<number> {
  const { width, height, pages = 1, format } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXELS) throw new ReadingError('image-too-large');
  return format === 'tiff' ? pages : 1;
}

export async function openImagePage(bytes: Uint8Array, format: Format, page: number): Promise<OpenedPage> {
  const source =
    format === 'heic'
      ? await decodeHeic(bytes)
      : sharp(bytes, { page, limitInputPixels: MAX_PIXELS, failOn: 'truncated' }).rotate();
  // Green is the sharpest channel of a photo, and shows blue and red ink alike as dark.
  const pipeline = source
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .extractChannel(1);
  return withSmallCopy(await greyOf(pipeline.raw({ depth: 'uchar' })));
}

/** The ready-built sharp reads a HEIC file's size but not its pixels. */
async function decodeHeic(buffer: Uint8Array): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: MAX_PIXELS });
}
