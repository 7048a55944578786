import { createHash, randomBytes, randomInt } from 'node:crypto';

// These secrets are random and long, so a fast hash protects them.

export const newToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Crockford's base 32, which has no letters that are mistaken for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const randomGroup = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** 100 bits, in groups that are easy to copy by hand. */
export const newRecoveryCode = () => Array.from({ length: 5 }, randomGroup).join('-');

/** Case, spaces, dashes and look-alike letters make no difference. */
export const hashRecoveryCode = (code: string) =>
  hashToken(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/[^0-9A-Z]/g, ''),
  );
