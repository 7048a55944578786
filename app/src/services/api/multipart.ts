import { randomUUID } from 'expo-crypto';

export interface FileBytes {
  bytes: Uint8Array;
  mime: string;
}

export type Parts = [name: string, value: string | FileBytes][];

/** Built by hand because a phone's FormData takes only files on disk, and a page must never lie there unencrypted. */
export function multipart(parts: Parts) {
  const boundary = randomUUID();
  const encode = (text: string) => new TextEncoder().encode(text);
  const chunks = parts.flatMap(([name, value]) => {
    const opening = `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
    if (typeof value === 'string') return [encode(`${opening}\r\n\r\n${value}\r\n`)];
    return [encode(`${opening}; filename="page"\r\nContent-Type: ${value.mime}\r\n\r\n`), value.bytes, encode('\r\n')];
  });
  chunks.push(encode(`--${boundary}--\r\n`));

  const body = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.length;
  }
  return { body, headers: { 'content-type': `multipart/form-data; boundary=${boundary}` } };
}
