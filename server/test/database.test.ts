import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from '../src/services/db';
import { type KeySettings, loadKeys } from '../src/services/db/keys';
import { counters } from '../src/services/db/tables/server';
import { createLimits } from '../src/services/limits';
import { POSTGRES_URL, type TestDatabase, testDatabase, testStorage } from './support/database';

let database: TestDatabase;
beforeAll(async () => (database = await testDatabase()));
afterAll(() => database.close());

test.skipIf(POSTGRES_URL)('a data folder that is in use is refused', async () => {
  await expect(openDatabase(database.storage)).rejects.toThrow('Another server is using');
});

test.runIf(POSTGRES_URL)('copies that start together on an empty database all migrate it safely', async () => {
  const storage = await testStorage();
  const copies = await Promise.all([1, 2, 3, 4].map(() => openDatabase(storage)));
  for (const copy of copies) expect(await copy.db.select().from(counters)).toEqual([]);
  await Promise.all(copies.map((copy) => copy.close()));
  await storage.remove();
});

test('another data key, a short one, or none with PostgreSQL is refused', async () => {
  const load = (settings: Partial<KeySettings>) => loadKeys(database.db, { ...database.storage, ...settings });
  expect(await load({})).toEqual(database.keys);
  await expect(load({ dataKey: randomBytes(32).toString('base64') })).rejects.toThrow('another data key');
  await expect(load({ dataKey: 'secret' })).rejects.toThrow('at least 32');
  await expect(load({ databaseUrl: 'postgres://localhost/x', dataKey: undefined })).rejects.toThrow('same DATA_KEY');
});

test('a limit holds under simultaneous requests, ends on time, and stores no subject', async () => {
  let time = Date.now();
  const limits = createLimits(database.db, database.keys.counters, () => new Date(time));
  const rule = { name: 'test', max: 5, seconds: 60 };

  const results = await Promise.all(Array.from({ length: 20 }, () => limits.take(rule, '192.0.2.1')));
  expect(results.filter((result) => result.allowed)).toHaveLength(5);
  expect(await limits.take(rule, '192.0.2.2')).toMatchObject({ allowed: true });
  expect(JSON.stringify(await database.db.select().from(counters))).not.toContain('192.0.2');

  time += 45_000;
  expect(await limits.take(rule, '192.0.2.1')).toEqual({ allowed: false, retryAfterSeconds: 15 });
  time += 15_000;
  expect(await limits.take(rule, '192.0.2.1')).toEqual({ allowed: true, retryAfterSeconds: 60 });

  time += 60_000;
  await limits.removeExpired();
  await database.vacuum();
  expect(await database.db.select().from(counters)).toEqual([]);
});
