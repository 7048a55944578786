import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { PDF } from '../../utils/pageFiles';
import { drawJpegs } from './draw.web';
import type { PickedFile, Picker, Source } from './types';

// Windows knows HEIC only by its ending.
const ACCEPTED = [PDF, 'image/*', '.heic', '.heif'];

const picked = (file: File, uri: string): PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  toJpegs: (format) => drawJpegs(file, format),
  discard: () => URL.revokeObjectURL(uri),
});

async function pick(source: Source) {
  // Without a camera the browser offers files instead, and the image picker throws on a PDF or a file with no type.
  const hasCamera = 'capture' in HTMLInputElement.prototype;
  const { assets } = await (source === 'camera' && hasCamera
    ? launchCameraAsync()
    : getDocumentAsync({ type: ACCEPTED, multiple: true, base64: false }));
  return (assets ?? []).flatMap(({ file, uri }) => (file ? picked(file, uri) : []));
}

export const picker: Picker = {
  uploadSources: ['files'],
  formats: ['jpeg', 'png', 'webp', 'avif', 'heic', 'tiff'],
  pick,
  sweep() {},
};
