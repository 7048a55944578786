import { join } from 'node:path';
import { createOutgoing } from '../utils/outgoing';
import { outsideUrls, type Settings } from '../utils/settings';
import { createSessionHooks } from './auth/session-hooks';
import { createBilling } from './billing';
import { createVerifiers } from './billing/verifiers';
import type { Db } from './db';
import type { Keys } from './db/keys';
import { createLimits } from './limits';
import { createMedia } from './media';
import { folderStore } from './media/folder-store';
import { s3Store } from './media/s3-store';
import type { Reader } from './reading';
import { createSync } from './sync';

export interface Resources {
  settings: Settings;
  db: Db;
  keys: Keys;
  reader: Reader;
}

/** What every route plugin gets as its options. */
export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices({ settings, db, keys, reader }: Resources) {
  const send = createOutgoing(outsideUrls(settings));
  const store = settings.s3 ? s3Store(settings.s3, send) : folderStore(join(settings.dataDir, 'pages'));
  const billing = createBilling(db, await createVerifiers(settings, send));
  return {
    settings,
    db,
    reader,
    billing,
    limits: createLimits(db, keys.counters),
    sessions: createSessionHooks(db, billing),
    sync: createSync(db, keys.encryption),
    media: createMedia(db, store, keys.encryption),
  };
}
