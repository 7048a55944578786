import { afterAll, beforeAll, expect, test } from 'vitest';
import { newUser, notice, pageForm, PASSWORD, type Requests, requestsOf, type User } from '../support/accounts';
import { type TestServer, testServer } from '../support/server';

const SECRET = 'only-for-the-owner';
const PAGE = '/notices/n1/pages/1';

/** Each route that knows of accounts, aimed at the owner's ids, and its status for another Plus user. */
const ROUTES = [
  ['GET /me', '/me', () => ({}), 200],
  ['GET /sync', '/sync?since=0', () => ({}), 200],
  ['GET /sync/pages', '/sync/pages', () => ({}), 200],
  ['GET /notices/{noticeId}/pages/{order}', PAGE, () => ({}), 404],
  ['PUT /notices/{noticeId}/pages/{order}', `${PAGE}?hasAccessCode=false`, () => ({ form: pageForm('other') }), 204],
  ['PUT /sync', '/sync', () => ({ json: { records: [notice('n1', { updatedAt: 999, body: null })] } }), 200],
  ['POST /billing/verify', '/billing/verify', () => ({ json: { store: 'local', receipt: 'test' } }), 200],
  ['DELETE /me', '/me', () => ({}), 204],
] as const;
/** Routes that read no user's stored data. */
const PUBLIC =
  /^\w+ \/(health|auth\/\w+|billing\/stores|attorneys.*|content.*|rights.*|notices\/\{\w+\}\/(explain|chat))$/;

let server: TestServer, owner: User, strangers: Requests[];
beforeAll(async () => {
  server = await testServer();
  owner = await newUser(server, { plus: true });
  await owner.push([notice('n1', { body: SECRET })]);
  await owner.putPage('n1', 1, SECRET, { query: `hasAccessCode=false&pageId=${SECRET}` });

  const login = await server.request('POST', '/auth/login', { json: { username: owner.username, password: PASSWORD } });
  const revoked = requestsOf(server.request, login.body.token);
  await revoked.call('POST', '/auth/logout');
  strangers = [requestsOf(server.request), requestsOf(server.request, 'made-up'), revoked];
});
afterAll(() => server.close());

test('the table covers every route that is not public', () => {
  const routes = Object.entries(server.app.swagger().paths ?? {}).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.filter((route) => !PUBLIC.test(route)).sort()).toEqual(ROUTES.map(([name]) => name).sort());
});

test.each(ROUTES)(
  '%s neither shows nor changes what is another user’s',
  async (name, path, options, statusForOther) => {
    const [method = ''] = name.split(' ');
    for (const stranger of strangers) {
      expect(await stranger.call(method, path, options())).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    }

    const { status, body } = await (await newUser(server, { plus: true })).call(method, path, options());
    expect(status).toBe(statusForOther);
    const shown = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    for (const secret of [SECRET, owner.username, owner.account.id]) expect(shown).not.toContain(secret);

    expect((await owner.pull()).records).toEqual([notice('n1', { body: SECRET })]);
    expect((await owner.getPage('n1', 1)).body.toString()).toBe(SECRET);
    expect((await owner.me()).plan).toBe('plus');
  },
);
