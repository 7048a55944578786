import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { JPEG_QUALITY, PDF, shrunkSize } from '../../utils/pageFiles';
import { VIEWER_FOLDER } from './pdfFile';
import type { PickedFile, Picker, Source } from './types';

/** Where the libraries and our PDF viewer put their copies, inside the app's cache. */
const COPY_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', VIEWER_FOLDER];

async function toJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const shrunk = await context.resize(shrunkSize(original)).renderAsync();
  const saved = new File((await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  try {
    return await saved.bytes();
  } finally {
    saved.delete();
    // A phone cannot wait for the garbage collector with ten full-size bitmaps in memory.
    for (const held of [original, shrunk, context]) held.release();
  }
}

/** Every picker hands over a copy in our cache, never the user's own file, so it is ours to delete. */
function picked(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? '',
    size: file.size,
    bytes: () => file.bytes(),
    toJpegs: async () => [await toJpeg(uri)],
    discard: () => file.exists && file.delete(),
  };
}

async function pick(source: Source) {
  if (source === 'files') {
    const { assets } = await getDocumentAsync({ type: [PDF, 'image/*'], multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => picked(uri, name));
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'camera-denied';
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ quality: 1 })
    : launchImageLibraryAsync({ quality: 1, allowsMultipleSelection: true, orderedSelection: true }));
  return (assets ?? []).map(({ uri, fileName }) => picked(uri, fileName));
}

function sweep() {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

// No TIFF: a phone would draw its first page and silently lose the rest.
export const picker: Picker = {
  uploadSources: ['photos', 'files'],
  formats: ['jpeg', 'png', 'webp', 'avif', 'heic'],
  pick,
  sweep,
};
