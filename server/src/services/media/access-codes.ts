import { secretSpots } from '@notice/core/understand';
import type { UploadedFile } from '../../utils/uploads';
import type { Reader } from '../reading';

/** The file with every government access code blacked out. It rejects if the file cannot be read. */
export async function withCodesHidden(reader: Reader, file: UploadedFile): Promise<UploadedFile> {
  const reading = await reader.read([file.bytes]);
  const spots = secretSpots(reading.pages);
  return spots.length ? reading.blackOut(spots) : file;
}
