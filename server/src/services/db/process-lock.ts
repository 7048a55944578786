import { closeSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Locks the file and returns the release. The system holds the lock, so it ends with the process, however that ends. */
export function holdLock(path: string): () => void {
  const file = openSync(path, 'a', 0o600);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new Error(
    `Another server is using ${dirname(path)}. Stop it, choose another DATA_DIR, or set DATABASE_URL to run several.`,
  );
}
