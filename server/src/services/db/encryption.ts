import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// A sealed value is: format (1 byte), nonce, AES-256-GCM ciphertext, tag.
const FORMAT = 1;
const NONCE_END = 1 + 12;
const TAG_BYTES = 16;

export const newKey = () => randomBytes(32);

/** `place` says where the value belongs. Copied to another row or user, it no longer opens. */
export function seal(key: Buffer, plain: Uint8Array, place: string): Buffer {
  const nonce = randomBytes(NONCE_END - 1);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([Buffer.of(FORMAT), nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Buffer, sealed: Buffer, place: string): Buffer {
  if (sealed[0] !== FORMAT) throw new Error('A stored value has an unknown format.');
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(1, NONCE_END))
    .setAAD(Buffer.from(place))
    .setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), decipher.final()]);
}
