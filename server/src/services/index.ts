import { createOutgoing } from '../utils/outgoing';
import { outsideUrls, type Settings } from '../utils/settings';
import { createSessionHooks } from './auth/session-hooks';
import { createBilling } from './billing';
import { createVerifiers } from './billing/verifiers';
import { createAllowList } from './content/sources';
import type { Db } from './db';
import type { Keys } from './db/keys';
import { createLimits } from './limits';
import { createMedia } from './media';
import { objectStoreFor } from './media/stores';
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
  const billing = createBilling(db, await createVerifiers(settings, send));
  return {
    settings,
    db,
    reader,
    billing,
    allowedHosts: createAllowList(db),
    limits: createLimits(db, keys.counters),
    sessions: createSessionHooks(db, billing),
    sync: createSync(db, keys.encryption),
    media: createMedia(db, objectStoreFor(settings, send), keys.encryption),
  };
}
