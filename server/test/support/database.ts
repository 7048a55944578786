import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openDatabase } from '../../src/services/db';
import { loadKeys } from '../../src/services/db/keys';
import { createEmptyDatabase } from '../../src/services/db/pglite';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const migrationsDir = fromHere('../../drizzle');
/** Copying an empty database is many times quicker than creating one. */
const TEMPLATE = fromHere('../../../node_modules/.cache/empty-database');
/** Set by `.ci/real-stores`, to run the same tests on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function copyTemplate(dataDir: string): Promise<undefined> {
  if (!existsSync(TEMPLATE)) {
    await mkdir(dirname(TEMPLATE), { recursive: true });
    await createEmptyDatabase(TEMPLATE).catch((error) => {
      const anotherTestWasFirst = existsSync(TEMPLATE);
      if (!anotherTestWasFirst) throw error;
    });
  }
  await cp(TEMPLATE, join(dataDir, 'database'), { recursive: true });
}

async function createPostgresDatabase() {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return { databaseUrl: new URL(name, POSTGRES_URL).href, dataKey: randomBytes(32).toString('base64') };
}

export type TestStorage = Awaited<ReturnType<typeof testStorage>>;
export type TestDatabase = Awaited<ReturnType<typeof testDatabase>>;

/** Settings for a new, empty database and data folder. */
export async function testStorage() {
  const dataDir = await mkdtemp(join(tmpdir(), 'notice-test-'));
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : await copyTemplate(dataDir);
  return { dataDir, migrationsDir, ...postgres, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

export async function testDatabase() {
  const storage = await testStorage();
  const database = await openDatabase(storage);
  const keys = await loadKeys(database.db, storage);
  return {
    ...database,
    keys,
    storage,
    close: () => database.close().then(storage.remove),
  };
}
