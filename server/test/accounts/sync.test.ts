import { eq } from 'drizzle-orm';
import { afterAll, assert, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Db } from '../../src/services/db';
import { users } from '../../src/services/db/tables/accounts';
import { subscriptions } from '../../src/services/db/tables/billing';
import { looseObjects, pages, records } from '../../src/services/db/tables/sync';
import { createMedia } from '../../src/services/media';
import { objectStoreFor } from '../../src/services/media/stores';
import type { ObjectStore } from '../../src/services/media/types';
import { MAX_STORED_BYTES } from '../../src/services/sync/ledger';
import { newUser, notice, pullAll, type User } from '../support/accounts';
import { type TestServer, testServer } from '../support/server';

let server: TestServer, db: Db, store: ObjectStore, user: User;
beforeAll(async () => {
  server = await testServer();
  db = server.services.db;
  store = objectStoreFor(server.services.settings, fetch);
});
beforeEach(async () => (user = await newUser(server, { plus: true })));
afterAll(() => server.close());

const message = (id: string, noticeId: string) => ({
  kind: 'messages',
  id,
  noticeId,
  updatedAt: 100,
  body: 'a question',
});
const rowsOf = (table: typeof records | typeof pages | typeof subscriptions, { account } = user) =>
  db.select().from(table).where(eq(table.userId, account.id));
const storedPages = () => db.select().from(pages).where(eq(pages.userId, user.account.id));
async function keyOfOnlyPage() {
  const [page] = await storedPages();
  assert(page);
  return page.objectKey;
}
const bodies = async () => Object.fromEntries((await pullAll(user)).map(({ id, body }) => [id, body]));

test('the later write wins in either order, and a repeat changes nothing', async () => {
  const [early, late] = [{ body: 'early' }, { body: 'late', updatedAt: 200 }];
  await user.push([notice('a', early), notice('b', late)]);
  await user.push([notice('a', late), notice('b', early)]);
  const { cursor } = await user.pull();
  await user.push([notice('a', late), notice('b', late)]);
  expect(await bodies()).toEqual({ a: 'late', b: 'late' });
  expect(await user.pull(cursor)).toEqual({ records: [], cursor, more: false });
});

test('a device whose clock is years behind still wins over the version that it has seen', async () => {
  await user.push([notice('a', { updatedAt: Date.UTC(2099, 0), body: null })]);
  const { cursor } = await user.pull();
  await user.push([notice('a', { updatedAt: 5, body: 'restored' })], cursor);
  expect((await user.pull(cursor)).records).toEqual([
    notice('a', { updatedAt: Date.UTC(2099, 0) + 1, body: 'restored' }),
  ]);
});

test('a sender skips its own changes, but never another device’s', async () => {
  const { cursor } = (await user.push([notice('mine')], 0)).body;
  expect((await user.pull(cursor)).records).toEqual([]);
  await user.push([notice('theirs')]);
  expect((await user.push([notice('mine-too')], cursor)).body.cursor).toBe(cursor);
  expect((await user.pull(cursor + 50)).code).toBe('cursor-unknown');
});

test('replies are paged by count and by size, and any text comes back whole', async () => {
  const small = Array.from({ length: 250 }, (_, i) => notice(`s${i}`, { body: `'); \0 موعد 😀 ${i}` }));
  const large = Array.from({ length: 3 }, (_, i) => notice(`l${i}`, { body: 'x'.repeat(700_000) }));
  for (const batch of [small.slice(0, 200), small.slice(200), large]) await user.push(batch);
  expect((await user.pull()).records).toHaveLength(200);
  expect((await user.pull(250)).records).toHaveLength(2);
  expect(await pullAll(user)).toEqual([...small, ...large]);
});

test('a reader that follows simultaneous writers misses nothing', async () => {
  const seen = new Set();
  let done = false;
  const writing = Promise.all(Array.from({ length: 30 }, (_, i) => user.push([notice(`n${i}`)]))).then(
    () => (done = true),
  );
  for (let cursor = 0, last = false; !last;) {
    last = done;
    const reply = await user.pull(cursor);
    cursor = reply.cursor;
    for (const { id } of reply.records) seen.add(id);
  }
  await writing;
  expect(seen.size).toBe(30);
});

test('bodies and pages are encrypted, and a body moved to another user does not open', async () => {
  await user.push([notice('a', { body: 'MARKER' })]);
  await user.putPage('a', 1, 'MARKER');
  const [record] = await db.select().from(records).where(eq(records.userId, user.account.id));
  const page = await store.get(await keyOfOnlyPage());
  assert(record);
  expect([record.body?.includes('MARKER'), page?.includes('MARKER')]).toEqual([false, false]);

  const thief = await newUser(server);
  await db.insert(records).values({ ...record, userId: thief.account.id });
  expect((await thief.pull()).code).toBe('server-error');
});

test('deleting a notice removes its messages and pages, also those that arrive late', async () => {
  await user.push([notice('a'), message('m1', 'a'), notice('b')]);
  await user.putPage('a', 1, 'page');
  const objectKey = await keyOfOnlyPage();
  await user.push([notice('a', { updatedAt: 200, body: null })]);
  await user.push([message('m2', 'a')]);
  expect((await user.putPage('a', 2, 'late')).status).toBe(410);

  expect(await bodies()).toEqual({ a: null, m1: null, m2: null, b: 'body of b' });
  expect((await user.getPage('a', 1)).status).toBe(404);
  expect(await store.get(objectKey)).toBeUndefined();
});

test('a page that was replaced or is no longer listed leaves the store', async () => {
  const put = (order: number, id: string) =>
    user.putPage('a', order, id, { query: `hasAccessCode=false&pageId=${id}` });
  await put(1, 'blurry');
  await put(2, 'extra');
  const before = await storedPages();
  await put(1, 'sharp');
  await user.push([notice('a', { pageIds: ['sharp'] })]);
  expect((await user.call('GET', '/sync/pages')).body.pages).toEqual([{ noticeId: 'a', order: 1, pageId: 'sharp' }]);
  for (const { objectKey } of before) expect(await store.get(objectKey)).toBeUndefined();
});

test('an upload is never served as a web page', async () => {
  await user.putPage('a', 1, '<p>hello</p>', { type: 'text/html' });
  expect((await user.getPage('a', 1)).headers.get('content-type')).toBe('application/octet-stream');
});

test('deleting the account leaves no row and no object', async () => {
  await user.push([notice('a')]);
  await user.putPage('a', 1, 'page');
  const objectKey = await keyOfOnlyPage();
  expect((await user.call('DELETE', '/me')).status).toBe(204);
  for (const table of [records, pages, subscriptions]) expect(await rowsOf(table)).toEqual([]);
  expect(await db.select().from(users).where(eq(users.username, user.username))).toEqual([]);
  expect(await store.get(objectKey)).toBeUndefined();
});

test('an object that could not be removed stays listed until it can', async () => {
  await user.putPage('a', 1, 'page');
  const objectKey = await keyOfOnlyPage();
  const tombstone = { kind: 'notices', id: 'a', updatedAt: 100, body: null } as const;
  await server.services.sync.push(user.account.id, [tombstone], { since: 0, mayAdd: true });
  await createMedia(
    db,
    { ...store, remove: () => Promise.reject(new Error('down')) },
    Buffer.alloc(0),
  ).removeLooseSoon();
  expect(await db.select().from(looseObjects)).toContainEqual(expect.objectContaining({ objectKey }));
  await server.services.media.removeLoose();
  expect(await store.get(objectKey)).toBeUndefined();
});

test('a free account can store nothing', async () => {
  const free = await newUser(server);
  expect((await free.push([notice('a')])).body.code).toBe('plus-required');
  expect((await free.putPage('a', 1, 'page')).body.code).toBe('plus-required');
  await free.push([notice('a', { body: null })]);
  expect([await rowsOf(records, free), await rowsOf(pages, free)]).toEqual([[], []]);
});

test('after Plus has lapsed, what is stored can be read and deleted but not added to', async () => {
  await user.push([notice('a'), notice('b')]);
  await user.putPage('a', 1, 'page');
  await db
    .update(subscriptions)
    .set({ currentPeriodEnd: new Date(0) })
    .where(eq(subscriptions.userId, user.account.id));
  expect((await user.push([notice('c')])).status).toBe(403);
  await user.push([notice('b', { updatedAt: 200, body: null })]);
  expect(await bodies()).toEqual({ a: 'body of a', b: null });
  expect((await user.getPage('a', 1)).body.toString()).toBe('page');
});

test('a full account refuses more, keeps what it has, and makes room by deleting', async () => {
  await user.push([notice('a', { body: 'x'.repeat(5000) })]);
  await db.update(users).set({ storedBytes: MAX_STORED_BYTES }).where(eq(users.id, user.account.id));
  expect((await user.push([notice('b')])).body.code).toBe('account-full');
  expect((await user.putPage('a', 1, 'page')).body.code).toBe('account-full');
  expect(Object.keys(await bodies())).toEqual(['a']);
  await user.push([notice('a', { updatedAt: 200, body: null })]);
  expect((await user.push([notice('b')])).status).toBe(200);
});
