import { randomUUID } from 'node:crypto';
import { addDays, bareFacts, localDay } from '@notice/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type TestServer, testServer } from './support/server';

const facts = {
  ...bareFacts('court-hearing-master'),
  dates: [{ id: 'a', role: 'hearing', date: '2099-06-01', printed: 'June 1, 2099' }],
};
let server: TestServer;

type Question = { id?: string; token?: string } & Record<string, unknown>;

beforeAll(async () => void (server = await testServer()), 60_000);
afterAll(() => server.close());

async function ask({ id = randomUUID(), token, ...body }: Question = {}) {
  const json = { question: 'When is my hearing?', language: 'en', notice: { facts }, ...body };
  const reply = await server.request('POST', `/notices/${id}/chat`, { token, json });
  const events = [...String(reply.body).matchAll(/^data: (.*)$/gm)].map(([, data = '']) => JSON.parse(data));
  return { ...reply, events, text: events.map(({ text }) => text ?? '').join('') };
}

async function statusesOf(count: number, request: Question) {
  const replies = await Promise.all(Array.from({ length: count }, () => ask(request)));
  return replies.map(({ status }) => status).sort();
}

test('a guest gets pieces of text, and last the kind and the links', async () => {
  const { headers, events, text } = await ask();
  expect(headers.get('content-type')).toContain('text/event-stream');
  expect(text).toContain('June 1, 2099');
  expect(events.at(-1)).toEqual({
    kind: 'answer',
    links: [expect.objectContaining({ url: 'https://acis.eoir.justice.gov/en/' })],
  });
});

test('the posted prose and links are not used', async () => {
  const notice = { facts, summary: 'PLANTED', sourceLinks: [{ title: 'PLANTED', url: 'https://example.com/' }] };
  const { status, body } = await ask({ question: 'What does this letter say?', notice });
  expect(status).toBe(200);
  expect(String(body)).not.toContain('PLANTED');
});

test('a secret that got past the app is caught again', async () => {
  const { events, body } = await ask({ question: 'When is my hearing? Sample-Only-7' });
  expect(events.at(-1).kind).toBe('no-credentials');
  expect(String(body)).not.toContain('Sample-Only-7');
});

test('a free notice gets 20 questions a day, also when they come at once', async () => {
  const id = randomUUID();
  expect(await statusesOf(21, { id })).toEqual([...Array(20).fill(200), 429]);
  expect((await ask({ id })).body.code).toBe('question-limit');
  expect((await ask({ id, today: '2001-01-01' })).status).toBe(429);
  expect((await ask({ id, today: addDays(localDay(new Date()), 1) })).status).toBe(200);
  expect((await ask()).status).toBe(200);
}, 30_000);

test('Plus has no daily limit', async () => {
  const signUp = await server.request('POST', '/auth/signup', {
    json: { username: 'asker', password: 'a long enough one' },
  });
  const { token } = signUp.body;
  await server.request('POST', '/billing/verify', { token, json: { store: 'local', receipt: randomUUID() } });
  expect(await statusesOf(21, { id: randomUUID(), token })).toEqual(Array(21).fill(200));
}, 30_000);

test.each([
  ['an empty question', { question: ' ' }],
  ['a question past the limit', { question: 'a'.repeat(2001) }],
  ['an unknown language', { language: 'xx' }],
  ['a notice with no facts', { notice: {} }],
])('%s is refused', async (_, body) => {
  expect(await ask(body)).toMatchObject({ status: 400, body: { code: expect.any(String) } });
});
