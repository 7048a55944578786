import type { OutgoingFile } from './types';

const DOWNLOAD_START_MS = 60_000;

export function sweepHandedFiles() {}

/** Offers a file as a download. */
export async function handOver({ name, mime, fill }: OutgoingFile) {
  const parts: Blob[] = [];
  await fill((bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  const href = URL.createObjectURL(new Blob(parts, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
