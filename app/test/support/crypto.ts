import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

// expo-crypto on Node's own AES-GCM and SHA-256.

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const digestStringAsync = async (algorithm, text) => createHash(algorithm).update(text).digest('hex');
export const digest = async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = { fromCombined: (bytes) => Buffer.from(bytes) };

export async function aesEncryptAsync(plain, key, { additionalData }) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
  const sealed = Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async () => new Uint8Array(sealed) };
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const cipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12)).setAAD(additionalData);
  cipher.setAuthTag(sealed.subarray(-16));
  return new Uint8Array(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]));
}
