import { z } from 'zod';

// The rules of accounts and sync that the app and the server both apply.

export const MIN_PASSWORD_LENGTH = 8;

/** Keyboards add capitals, spaces and invisible direction marks; none of them makes a different name. */
export const usernameSchema = z
  .string()
  .max(256)
  .overwrite((name) =>
    name
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .regex(/^[\p{L}\p{M}\p{N}._@+-]{3,64}$/u, 'Use 3 to 64 letters or numbers, with no spaces.');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(256);

export const SYNC_LIMITS = {
  recordsPerCall: 200,
  /** Characters in one record's body. */
  bodyLength: 4_000_000,
  /** A call takes no further record once its bodies are this long together. */
  lengthPerCall: 1_000_000,
};
