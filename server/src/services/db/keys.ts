import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keyCheck } from './tables/server';
import type { Db } from './types';

const KEY_BYTES = 32;

/** One key for each use, all derived from the data key, which is never in the database. */
export interface Keys {
  encryption: Buffer;
  counters: Buffer;
}

export interface KeySettings {
  dataDir: string;
  databaseUrl?: string;
  /** Base64. */
  dataKey?: string;
}

async function keyFromFile(path: string) {
  if (!existsSync(path)) {
    await writeFile(`${path}.new`, randomBytes(KEY_BYTES).toString('base64'), { mode: 0o600, flush: true });
    await rename(`${path}.new`, path);
  }
  return readFile(path, 'utf8');
}

export async function loadKeys(db: Db, { dataDir, databaseUrl, dataKey }: KeySettings): Promise<Keys> {
  if (databaseUrl && !dataKey) {
    throw new Error('With DATABASE_URL, give every copy the same DATA_KEY. Make one with: openssl rand -base64 32');
  }
  const secret = Buffer.from(dataKey ?? (await keyFromFile(join(dataDir, 'data.key'))), 'base64');
  if (secret.length < KEY_BYTES) throw new Error(`The data key must be at least ${KEY_BYTES} random bytes, in base64.`);
  const derive = (use: string) => createHmac('sha256', secret).update(use).digest();

  const fingerprint = derive('fingerprint').toString('hex');
  await db.insert(keyCheck).values({ id: 1, fingerprint }).onConflictDoNothing();
  const [known] = await db.select().from(keyCheck);
  if (known?.fingerprint !== fingerprint) {
    throw new Error('This database was written with another data key. Restore its DATA_KEY or its data.key file.');
  }
  return { encryption: derive('encryption'), counters: derive('counters') };
}
