import { readFile } from 'node:fs/promises';
import { bareFacts, LINK_URLS } from '@notice/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allowedSources, attorneys } from '../src/services/db/tables/content';
import { createReader } from '../src/services/reading';
import { pageForm } from './support/accounts';
import { type TestServer, testServer } from './support/server';

// The maintainer has emptied the allow-list, so the general link is the only one left to give.

let server: TestServer;
beforeAll(async () => {
  server = await testServer({ reader: () => createReader({ workers: 1 }) });
  await server.services.db.delete(allowedSources);
});
afterAll(() => server.close());

const linksIn = (text: string) => text.match(/https:[^"]+/g);

test('an explanation gives only the general link', async () => {
  const form = pageForm(await readFile('samples/evidence-request.pdf'));
  const { body } = await server.request('POST', '/notices/a/explain', { form });
  expect(linksIn(JSON.stringify(body.sourceLinks))).toEqual([LINK_URLS.general]);
});

test('a reply gives only the general link', async () => {
  const json = { question: 'How do I find a lawyer?', language: 'en', notice: { facts: bareFacts('uscis-rfe') } };
  const { body } = await server.request('POST', '/notices/a/chat', { json });
  expect(linksIn(String(body))).toEqual([LINK_URLS.general]);
});

test('the directory gives no link', async () => {
  await server.services.db
    .insert(attorneys)
    .values({ name: 'Sample', state: 'WY', source: 'Test', profileUrl: LINK_URLS['pro-bono'] });
  const { body } = await server.request('GET', '/attorneys?state=WY');
  expect(body).toMatchObject({ attorneys: [{ name: 'Sample', profileUrl: null }], officialLists: [] });
});
