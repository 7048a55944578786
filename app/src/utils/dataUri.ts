/** Longer argument lists overflow the stack. */
const CHUNK = 0x2000;

/** An address that holds the picture itself, so showing it writes no file. */
export function dataUri({ bytes, mime }: { bytes: Uint8Array; mime: string }): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHUNK)
    binary += String.fromCharCode(...bytes.subarray(start, start + CHUNK));
  return `data:${mime};base64,${btoa(binary)}`;
}
