import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newUser, notice, pullAll, type Requests, requestsOf } from '../support/accounts';
import { POSTGRES_URL, type TestStorage, testStorage } from '../support/database';
import { clientOf, testEnvironment } from '../support/server';

const SCRIPT = fileURLToPath(new URL('../support/server-process.ts', import.meta.url));

let storage: TestStorage;
const kills: (() => Promise<unknown>)[] = [];
beforeEach(async () => (storage = await testStorage()));
afterEach(() => Promise.all(kills.splice(0).map((kill) => kill())).then(storage.remove));

async function startProcess() {
  const env = testEnvironment(storage);
  const child = spawn(process.execPath, ['--import', 'tsx', SCRIPT], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), ended);
  kills.push(kill);
  const failed = ended.then(() => Promise.reject(new Error('The server did not start.')));
  const [url] = await Promise.race([once(child.stdout, 'data'), failed]);
  return { request: clientOf(url.toString().trim()), kill };
}

test(
  'kill -9 during writes loses nothing that was acknowledged, and leaves no lock behind',
  { timeout: 300_000 },
  async () => {
    let server = await startProcess();
    const { token } = await newUser(server, { plus: true });
    const acknowledged: string[] = [];
    let next = 0;

    async function writeUntilKilled(user: Requests) {
      for (;;) {
        const id = `n${next++}`;
        const replies = [await user.push([notice(id)]), await user.putPage(id, 1, `page of ${id}`)];
        if (replies.every(({ status }) => status < 300)) acknowledged.push(id);
      }
    }

    for (const enough of [15, 40]) {
      const user = requestsOf(server.request, token);
      const writers = Promise.allSettled([1, 2, 3, 4].map(() => writeUntilKilled(user)));
      while (acknowledged.length < enough) await setTimeout(5);
      await server.kill();
      await writers;
      server = await startProcess();
    }

    const user = requestsOf(server.request, token);
    expect(await pullAll(user)).toEqual(expect.arrayContaining(acknowledged.map((id) => notice(id))));
    for (const id of acknowledged) expect((await user.getPage(id, 1)).body.toString()).toBe(`page of ${id}`);
  },
);

test.runIf(POSTGRES_URL)('two copies on one PostgreSQL serve one user in turn', async () => {
  const copies = await Promise.all([startProcess(), startProcess()]);
  const { token, username } = await newUser(copies[0]);
  const [first, second] = [requestsOf(copies[0].request, token), requestsOf(copies[1].request, token)];

  await second.call('POST', '/billing/verify', { json: { store: 'local', receipt: 'test' } });
  await first.push([notice('a')]);
  await second.putPage('a', 1, 'page');
  expect((await first.getPage('a', 1)).body.toString()).toBe('page');
  await Promise.all(Array.from({ length: 20 }, (_, i) => (i % 2 ? first : second).push([notice(`n${i}`)])));
  expect(await pullAll(second)).toHaveLength(21);

  const guess = (i: number) =>
    copies[i % 2 ? 1 : 0].request('POST', '/auth/login', { json: { username, password: 'a guess' } });
  const guesses = await Promise.all(Array.from({ length: 12 }, (_, i) => guess(i)));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);

  await first.call('POST', '/auth/logout');
  expect((await second.me()).code).toBe('unauthorized');
});
