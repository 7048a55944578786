import { fireEvent, screen } from '@testing-library/react-native';
import words from '../../locales/en/account.json';
import { deleteAccount, selectAccount, signIn, signOut } from '../../src/services/account';
import { saveRecord } from '../../src/services/store/records';
import { renderApp, settle, startTestApp } from '../support/app';
import { keychain } from '../support/keychain';

let mockRoutes;
let mockBridge;
let mockRequests;

jest.mock('../../src/services/api/origin', () => ({ backendOrigin: () => 'https://backend.test' }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: () => mockBridge }));
jest.mock('expo/fetch', () => ({
  async fetch(url, { method, headers, signal }) {
    const route = `${method} ${new URL(url).pathname}`;
    mockRequests.push({ route, authorization: headers.authorization });
    const [status, body, more] = await mockRoutes[route](signal);
    return new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json', ...more } });
  },
}));

const FREE = { id: 'u1', username: 'ana', plan: 'free', planExpiresAt: null, subscriptionStatus: null };
const PLUS = { ...FREE, plan: 'plus', planExpiresAt: '2027-04-01T12:00:00.000Z', subscriptionStatus: 'active' };
const never = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
const receipt = saveRecord('receipts', { id: 'r1', createdAt: 1, value: 'ABC1234567890', label: '' });
const count = (route) => mockRequests.filter((request) => request.route === route).length;

beforeEach(() => {
  [mockBridge, mockRequests] = [undefined, []];
  mockRoutes = {
    'GET /billing/stores': () => [200, { stores: ['app-store'] }],
    'GET /sync': () => [200, { records: [], cursor: 0, more: false }],
    'PUT /sync': () => [200, { cursor: 0 }],
    'GET /sync/pages': () => [200, { pages: [] }],
  };
});

async function signedIn(account) {
  mockRoutes['POST /auth/login'] = () => [200, { token: 'secret-token', account }];
  mockRoutes['GET /me'] = () => [200, account];
  const app = await startTestApp();
  await app.run(signIn('signIn', { username: 'ana', password: 'a long password' }));
  await settle(1000);
  return app;
}

test('the token is in the keychain and not in the state, and signing out offline removes it but no record', async () => {
  const app = await signedIn(FREE);
  await app.run(receipt);
  expect(mockRequests).toContainEqual({ route: 'GET /me', authorization: 'Bearer secret-token' });
  expect(JSON.stringify(app.state())).not.toContain('secret-token');
  expect([...keychain.values()].join()).toContain('secret-token');

  await app.run(signOut());
  expect([...keychain.values()].join()).not.toContain('secret-token');
  expect(app.state().receipts.r1.owner).toBe('u1');
});

test.each([
  ['a 401', () => [401, { code: 'unauthorized' }]],
  ['a timeout', never],
])('after %s Home asks to sign in again, and nothing is discarded', async (_, answer) => {
  await (await signedIn(PLUS)).run(receipt);
  mockRoutes['GET /me'] = answer;
  const app = await startTestApp();
  await renderApp(app);
  await settle(11_000);
  expect(screen.getByText(words.signInAgain.title)).toBeTruthy();
  expect(app.state().receipts.r1).toBeDefined();
});

test('a free account’s edits cause no request', async () => {
  const app = await signedIn(FREE);
  mockRequests = [];
  await app.run(receipt);
  await settle(3_600_000);
  expect(mockRequests).toEqual([]);
});

test('a failed sync is tried again by itself, but not before Retry-After', async () => {
  const app = await signedIn(PLUS);
  mockRoutes['PUT /sync'] = () => [503, {}, { 'retry-after': '60' }];
  await app.run(receipt);
  await settle(50_000);
  expect([count('PUT /sync'), app.state().session.sync]).toEqual([1, 'waiting']);
  mockRoutes['PUT /sync'] = () => [200, { cursor: 0 }];
  await settle(15_000);
  expect([count('PUT /sync'), app.state().session.sync]).toEqual([2, 'done']);
});

test('the account counts as deleted only once the server says so', async () => {
  const app = await signedIn(PLUS);
  mockRoutes['DELETE /me'] = () => [500, {}];
  expect([await app.run(deleteAccount()), selectAccount(app.state())?.username]).toEqual(['failed', 'ana']);
  mockRoutes['DELETE /me'] = () => [200, {}];
  expect([await app.run(deleteAccount()), selectAccount(app.state())]).toEqual(['deleted', undefined]);
});

test('a build with no store bridge says that purchases are unavailable', async () => {
  await renderApp(await signedIn(FREE), '/plus');
  expect(screen.getByText(words.plus.unavailable)).toBeTruthy();
});

test('a purchase that the server could not confirm changes nothing, and is picked up at the next launch', async () => {
  let bought;
  mockBridge = {
    store: 'app-store',
    getOffers: async () => [{ id: 'monthly', period: 'month', price: '$2.99' }],
    purchase: async () => (bought = { store: 'app-store', receipt: 'signed' }),
    currentEntitlement: async () => bought,
  };
  mockRoutes['POST /billing/verify'] = () => [502, { code: 'store-unreachable' }];
  const app = await signedIn(FREE);
  const view = await renderApp(app, '/plus');
  fireEvent.press(screen.getByText('Get Plus for $2.99 a month'));
  await settle(100);
  expect(screen.getByText(words.plus.failed)).toBeTruthy();
  expect(selectAccount(app.state()).plan).toBe('free');
  view.unmount();

  mockRoutes['POST /billing/verify'] = () => {
    mockRoutes['GET /me'] = () => [200, PLUS];
    return [200, PLUS];
  };
  const restarted = await startTestApp();
  await settle(2000);
  expect(selectAccount(restarted.state()).plan).toBe('plus');
});
