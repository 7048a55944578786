import { loadWords, rightsGuide } from '@notice/core';
import { and, eq } from 'drizzle-orm';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Services } from '../src/services';
import { importDirectory } from '../src/services/attorneys/import';
import { attorneyRoutes } from '../src/services/attorneys/routes';
import { contentRoutes } from '../src/services/content/routes';
import { seedContent } from '../src/services/content/seed';
import { createAllowList } from '../src/services/content/sources';
import type { Db } from '../src/services/db';
import { allowedSources, attorneys, rightsSections } from '../src/services/db/tables/content';
import { type TestDatabase, testDatabase } from './support/database';

const SAMPLE = fileURLToPath(new URL('../../samples/directory.csv', import.meta.url));
const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
let database: TestDatabase, db: Db;

const get = async (url: string) => (await app.inject(url)).json();
const names = async (query: string) =>
  (await get(`/attorneys?${query}`)).attorneys.map(({ name }: { name: string }) => name);

beforeAll(async () => {
  database = await testDatabase();
  db = database.db;
  await seedContent(db);
  const services = { db, allowedHosts: () => createAllowList(db)() } as Services;
  await app.register(attorneyRoutes, services).register(contentRoutes, services);
}, 120_000);
afterAll(() => database.close());

test('starts with the pro bono list, and gives the official lists for a state with no entry', async () => {
  expect(await names('state=&language=&lowCost=')).toHaveLength(185);
  expect(await names('state=az')).toContain('Florence Immigrant and Refugee Rights Project');
  const { attorneys: none, officialLists } = await get('/attorneys?state=WY');
  expect([none.length, officialLists.length]).toEqual([0, 2]);
  expect((await app.inject('/attorneys?state=ZZ')).statusCode).toBe(400);
});

test('an import can be repeated, and the filters keep unknown languages', async () => {
  expect(await importDirectory(db, SAMPLE)).toMatchObject({ added: 3 });
  expect(await importDirectory(db, SAMPLE)).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
  expect(await names('state=MT&language=en')).toEqual(['Sample Law, PLLC', 'Peña Invented Aid']);
  expect(await names('state=MT&lowCost=true')).toEqual(['Clínica Ejemplo', 'Peña Invented Aid']);
});

test('an older list does not replace what a newer one gave', async () => {
  const file = join(database.storage.dataDir, 'dated.csv');
  for (const row of ['406-555-0111,2027-01-04', '406-555-0122,2026-03-05']) {
    await writeFile(file, `name,state,phone,as of\nDated Aid,ND,${row}\n`);
    await importDirectory(db, file);
  }
  expect((await get('/attorneys?state=ND')).attorneys).toMatchObject([{ phone: '(406) 555-0111', asOf: '2027-01-04' }]);
});

test('one bad line imports nothing', async () => {
  const file = join(database.storage.dataDir, 'bad.csv');
  await writeFile(file, 'name,state\nGood,WY\nBad,Atlantis\n');
  await expect(importDirectory(db, file)).rejects.toThrow('Line 3');
  expect(await names('state=WY')).toEqual([]);
});

test("a maintainer's edits survive reseeding", async () => {
  const door = and(eq(rightsSections.id, 'door'), eq(rightsSections.language, 'en'));
  await db.update(rightsSections).set({ body: 'First.\nSecond.', version: 99 }).where(door);
  await db.delete(attorneys).where(eq(attorneys.state, 'AZ'));
  await db.delete(allowedSources).where(eq(allowedSources.host, 'ftc.gov'));
  await seedContent(db);

  const { sections } = await get('/content/rights?language=en&newerThan=98');
  expect(sections).toHaveLength(1);
  expect(rightsGuide(await loadWords('en'), sections).sections[1]?.points).toEqual(['First.', 'Second.']);
  expect(await names('state=AZ')).toEqual([]);
  expect((await get('/content/sources')).hosts).not.toContain('ftc.gov');
});

test.each(['example.com', 'gov', 'uscis.gov.example.com', 'examplegov'])('the allow-list refuses %s', async (host) => {
  await expect(db.insert(allowedSources).values({ host })).rejects.toThrow();
});
