import { secretSpots } from '@notice/core/understand';
import type { UploadedFile } from '../../utils/uploads';
import type { Reader } from '../reading';

/** The file with every government access code blacked out. It rejects if the file cannot be read. */
export async function withCodesHidden(reader: Reader, file: UploadedFile): Promise<UploadedFile> {
  const { pages, blackOut } = await reader.read([file.bytes]);
  const spots = secretSpots(pages);
  if (!spots.length) return file;
  // Other devices open the copy as the type that the notice's record names.
  const { bytes, mime } = await blackOut(spots, { asPdf: file.mime === 'application/pdf' });
  return { bytes: Buffer.from(bytes), mime };
}
