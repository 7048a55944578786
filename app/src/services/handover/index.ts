import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { onErrand } from '../lock/errand';
import type { OutgoingFile } from './types';

/** On Android the receiving app may still be reading when the share sheet closes. */
const READING_TIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const folder = () => new Directory(Paths.cache, 'Handover');

/** Deletes the unencrypted copies that sharing needs. */
export function sweepHandedFiles() {
  if (folder().exists) folder().delete();
}

/** Offers a file through the share sheet. */
export async function handOver({ name, mime, fill }: OutgoingFile) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  try {
    const handle = file.open();
    try {
      await fill((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await onErrand(() => shareAsync(file.uri, { mimeType: mime }));
  } finally {
    setTimeout(() => file.exists && file.delete(), READING_TIME_MS);
  }
}
