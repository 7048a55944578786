import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { subscriptions } from '../../src/services/db/tables/billing';
import { newUser, type User } from '../support/accounts';
import { type TestServer, testServer } from '../support/server';
import { signingChain, startStores, type Stores } from '../support/store-stand-ins';

const START = Date.now();
const inDays = (days: number) => START + days * 86_400_000;
const iso = (days: number) => new Date(inDays(days)).toISOString();

let stores: Stores, server: TestServer, user: User, id: string;
beforeAll(async () => {
  stores = await startStores();
  server = await testServer({ env: { ...stores.env, LOCAL_BILLING: undefined } });
});
beforeEach(async () => {
  stores.mode = 'up';
  user = await newUser(server);
  id = randomUUID().replaceAll('-', '');
});
afterAll(() => server.close().then(stores.close));

const verify = (store: string, receipt: string, as = user) =>
  as.call('POST', '/billing/verify', { json: { store, receipt } });
const age = (fields?: object) =>
  server.services.db.update(subscriptions).set({ checkedAt: new Date(inDays(-1)), ...fields });

const apple = (status: number, days: number, renewal?: object, transaction?: object) => ({
  status,
  renewal,
  transaction: { expiresDate: inDays(days), ...transaction },
});
const google = (state: string, days: number, fields?: object) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [{ productId: 'plus', expiryTime: iso(days) }],
  ...fields,
});
const signed = (fields?: object, chain = stores.chain) =>
  chain.sign(stores.transaction(id, { expiresDate: inDays(30), ...fields }));

describe.each([
  {
    store: 'app-store',
    books: (): Map<string, unknown> => stores.apple,
    receipt: signed,
    states: {
      paid: apple(1, 30),
      renewed: apple(1, 60),
      cancelled: apple(1, 30, { autoRenewStatus: 0 }),
      grace: apple(4, -1, { gracePeriodExpiresDate: inDays(5) }),
      unpaid: apple(3, -1),
      refunded: apple(5, 30, {}, { revocationDate: inDays(-1) }),
    },
  },
  {
    store: 'google-play',
    books: (): Map<string, unknown> => stores.google,
    receipt: () => id,
    states: {
      paid: google('ACTIVE', 30),
      renewed: google('ACTIVE', 60),
      cancelled: google('CANCELED', 30),
      grace: google('IN_GRACE_PERIOD', 5),
      unpaid: google('ON_HOLD', -1),
      refunded: google('EXPIRED', -1),
    },
  },
])('$store', ({ store, books, receipt, states }) => {
  const storeSays = (state: keyof typeof states) => books().set(id, states[state]);
  const buy = async (as?: User) => verify(store, await receipt(), as);

  test.each([
    ['renewed', 'plus', 'active', 60],
    ['cancelled', 'plus', 'canceled', 30],
    ['grace', 'plus', 'past_due', 5],
    ['unpaid', 'free', 'past_due', -1],
    ['refunded', 'free', 'canceled', -1],
  ] as const)(
    'a purchase gives Plus, and the next launch finds it %s',
    async (state, plan, subscriptionStatus, days) => {
      storeSays('paid');
      expect((await buy()).body).toMatchObject({ plan: 'plus', planExpiresAt: iso(30) });
      storeSays(state);
      await age();
      expect(await user.me()).toMatchObject({ plan, subscriptionStatus, planExpiresAt: iso(days) });
      expect((await buy()).body.plan).toBe(plan);
    },
  );

  test('a renewal is picked up at expiry, with no receipt', async () => {
    storeSays('paid');
    await buy();
    storeSays('renewed');
    await age({ checkedAt: new Date(Date.now() - 2000), currentPeriodEnd: new Date(Date.now() - 1000) });
    expect(await user.me()).toMatchObject({ plan: 'plus', planExpiresAt: iso(60) });
  });

  test('one purchase unlocks one account, even when two ask at once', async () => {
    storeSays('paid');
    const other = await newUser(server);
    const replies = await Promise.all([buy(user), buy(other)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect([(await user.me()).plan, (await other.me()).plan].sort()).toEqual(['free', 'plus']);
  });

  test('a refusal, an outage or a timeout changes nothing', async () => {
    expect((await buy()).body.code).toBe('purchase-refused');
    expect((await user.me()).plan).toBe('free');
    storeSays('paid');
    const { body: before } = await buy();
    for (stores.mode of ['down', 'silent']) expect((await buy()).body.code).toBe('store-unreachable');

    stores.mode = 'down';
    await age();
    expect(await user.me()).toEqual(before);
    const asked = stores.requests;
    await user.me();
    expect(stores.requests).toBe(asked);
  });
});

test.each([
  ['another root', async () => signed({}, await signingChain())],
  [
    'a signer that is not the store',
    async () => signed({}, await signingChain({ root: stores.chain.root, signerMark: '' })),
  ],
  ['a date before its certificate', () => signed({ signedDate: inDays(-9) })],
  ['another app', () => signed({ bundleId: 'another.app' })],
  ['the sandbox', () => signed({ environment: 'Sandbox' })],
  [
    'a borrowed signature',
    async () => (await signed()).replace(/[^.]+$/, (await signed({ other: 1 })).split('.')[2] ?? ''),
  ],
  ['no signature at all', () => id],
])('an App Store transaction with %s is refused', async (_, receipt) => {
  stores.apple.set(id, apple(1, 30));
  expect((await verify('app-store', await receipt())).body.code).toBe('purchase-refused');
});

test('a Google Play purchase grants nothing while pending, and is acknowledged once paid', async () => {
  stores.google.set(id, google('PENDING', 30));
  expect((await verify('google-play', id)).body.code).toBe('purchase-refused');
  stores.google.set(id, google('ACTIVE', 30, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }));
  await verify('google-play', id);
  expect(stores.google.get(id)?.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('a Google Play purchase that replaces another does not leave two accounts with Plus', async () => {
  stores.google.set(id, google('ACTIVE', 30)).set(`${id}2`, google('ACTIVE', 365, { linkedPurchaseToken: id }));
  await verify('google-play', id);
  await verify('google-play', `${id}2`, await newUser(server));
  expect((await user.me()).plan).toBe('free');
});

test('with no settings every store is off, the test purchase included', async () => {
  const bare = await testServer({ env: { LOCAL_BILLING: undefined } });
  const buyer = await newUser(bare);
  expect((await bare.request('GET', '/billing/stores')).body.stores).toEqual([]);
  for (const store of ['local', 'app-store', 'google-play'])
    expect((await verify(store, id, buyer)).body.code).toBe('store-off');
  await bare.close();
});
