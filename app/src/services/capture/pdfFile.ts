import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export const VIEWER_FOLDER = 'Viewer';

/** A phone's PDF viewer reads only from disk. Delete the file as soon as the viewer closes. */
export function writeViewerFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, VIEWER_FOLDER, `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}
