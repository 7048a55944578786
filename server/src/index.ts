import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { traceOf } from './hooks/errors';
import { createServices } from './services';
import { seedContent } from './services/content/seed';
import { openDatabase } from './services/db';
import { loadKeys } from './services/db/keys';
import type { Reader } from './services/reading';
import { startUpkeep } from './services/upkeep';
import type { Settings } from './utils/settings';

/** Beside the folder of this file, in the source and in the build alike. */
export const migrationsDir = fileURLToPath(new URL('../drizzle', import.meta.url));

/** Resolves once the server can explain. The database opens first: creating one is the peak of its memory. */
export async function startServer(settings: Settings, startReader: () => Reader | Promise<Reader>) {
  const stops: (() => unknown)[] = [];
  async function close() {
    for (const stop of stops.splice(0).reverse()) await stop();
  }

  try {
    const database = await openDatabase({ ...settings, migrationsDir });
    stops.push(database.close);
    const keys = await loadKeys(database.db, settings);
    const reader = await startReader();
    stops.push(() => reader.close());
    await seedContent(database.db);
    const services = await createServices({ settings, db: database.db, keys, reader });
    const app = await buildApp(services);
    stops.push(
      startUpkeep(services, database, (error) => app.log.error(traceOf(error), 'upkeep failed')),
      () => app.close(),
    );
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, app, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
