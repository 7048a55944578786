import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export const VIEWER_FOLDER = 'Viewer';

/** A phone's PDF viewer reads only from disk. Remove the file as soon as the viewer closes. */
export function viewerFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, VIEWER_FOLDER, `${randomUUID()}.pdf`);
  return {
    async write() {
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return file.uri;
    },
    remove() {
      if (file.exists) file.delete();
    },
  };
}
