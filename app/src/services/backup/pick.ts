import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { onErrand } from '../lock/errand';

/** The bytes of a file that the user chooses, if they do. */
export async function pickBackup(): Promise<Uint8Array | undefined> {
  const [asset] = (await onErrand(() => getDocumentAsync({ copyToCacheDirectory: true, base64: false }))).assets ?? [];
  if (!asset) return undefined;
  if (asset.file) return new Uint8Array(await asset.file.arrayBuffer());
  const copy = new File(asset.uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
