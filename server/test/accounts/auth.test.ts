import { afterAll, beforeAll, expect, test } from 'vitest';
import { sessions, users } from '../../src/services/db/tables/accounts';
import { newUser, PASSWORD, type User } from '../support/accounts';
import { type TestServer, testServer } from '../support/server';

let server: TestServer;
beforeAll(async () => (server = await testServer({ env: { TRUST_PROXY: '127.0.0.1' } })));
afterAll(() => server.close());

const post = (path: string, json: object, from = '192.0.2.1') =>
  server.request('POST', path, { json, headers: { 'x-forwarded-for': from } });
const statusOfMe = async (token: string) => (await server.request('GET', '/me', { token })).status;

test('a name and a password work however the keyboard typed them', async () => {
  await post('/auth/signup', { username: 'José', password: 'contraseña larga' });
  const { body } = await post('/auth/login', { username: ' JOSE\u0301\u200f ', password: 'contrasen\u0303a larga' });
  expect(body.account).toMatchObject({ username: 'josé', plan: 'free', planExpiresAt: null });
  expect(await statusOfMe(body.token)).toBe(200);
  expect(await post('/auth/signup', { username: 'JOSÉ', password: PASSWORD })).toMatchObject({
    status: 409,
    body: { code: 'username-taken' },
  });
});

test.each([
  [{ username: 'ab', password: PASSWORD }, 'username'],
  [{ username: 'two words', password: PASSWORD }, 'username'],
  [{ username: 'nul\0byte', password: PASSWORD }, 'username'],
  [{ username: 'maria', password: 'short' }, 'password'],
  [{ username: 'maria' }, 'password'],
])('sign-up refuses %j and names the field', async (json, field) => {
  const { status, body } = await post('/auth/signup', json);
  expect([status, body.code]).toEqual([400, 'invalid-request']);
  expect(body.message).toContain(field);
});

test('a wrong password and an unknown name get the same answer', async () => {
  const { username } = await newUser(server);
  const wrong = await post('/auth/login', { username, password: 'not the password' });
  expect(wrong.status).toBe(401);
  expect((await post('/auth/login', { username: 'nobody', password: PASSWORD })).body).toEqual(wrong.body);
});

test('no password, token or recovery code is stored as it is', async () => {
  const { token, recoveryCode } = await newUser(server);
  const { db } = server.services;
  const stored = JSON.stringify([await db.select().from(users), await db.select().from(sessions)]);
  expect(stored).toContain('scrypt$32768');
  for (const secret of [PASSWORD, token, recoveryCode, recoveryCode.replaceAll('-', '')])
    expect(stored).not.toContain(secret);
});

test('logging out ends that session only, and an expired one is refused', async () => {
  const { username, token, call } = await newUser(server);
  const other = (await post('/auth/login', { username, password: PASSWORD })).body.token;
  await call('POST', '/auth/logout');
  expect([await statusOfMe(token), await statusOfMe(other)]).toEqual([401, 200]);
  await server.services.db.update(sessions).set({ expiresAt: new Date(Date.now() - 1) });
  expect(await statusOfMe(other)).toBe(401);
});

test('a recovery code works once, as copied by hand, and signs everyone else out', async () => {
  const { username, token, recoveryCode } = await newUser(server);
  const password = 'a different password';
  const recover = (code: string) => post('/auth/recover', { username, password, recoveryCode: code });
  expect((await recover((await newUser(server)).recoveryCode)).status).toBe(401);

  const { body } = await recover(
    recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l'),
  );
  expect([await statusOfMe(token), await statusOfMe(body.token)]).toEqual([401, 200]);
  expect((await post('/auth/login', { username, password: PASSWORD })).status).toBe(401);
  expect((await post('/auth/login', { username, password })).status).toBe(200);
  expect([(await recover(recoveryCode)).status, (await recover(body.recoveryCode)).status]).toEqual([401, 200]);
});

test('guessing is stopped, without locking out the owner elsewhere or others at that address', async () => {
  const [target, neighbour] = [await newUser(server), await newUser(server)];
  const logIn = ({ username }: User, password: string, from?: string) =>
    post('/auth/login', { username, password }, from);
  const guesses = await Promise.all(Array.from({ length: 12 }, (_, i) => logIn(target, `guess ${i}`)));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);

  const blocked = await logIn(target, PASSWORD);
  expect(blocked.status).toBe(429);
  expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await logIn(target, PASSWORD, '192.0.2.2')).status).toBe(200);
  expect((await logIn(neighbour, PASSWORD)).status).toBe(200);
});
