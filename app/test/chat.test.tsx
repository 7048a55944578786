import { fireEvent, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { ask } from '../src/services/chat/thread';
import { addNotice } from '../src/services/store/notices';
import { renderApp, settle, startTestApp } from './support/app';
import { hearing, page } from './support/letters';

// The transport is a stub: nothing in this file opens a connection.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('../src/services/api/origin', () => ({ backendOrigin: () => 'https://backend.test' }));

const DAY_MS = 86_400_000;
const REPLY = [{ text: 'First part.\n\n' }, { text: 'Second part.' }, { kind: 'answer', links: [] }];

/** A stream with a second's wait before each event. */
function streamOf(events) {
  const waiting = [...events];
  async function read() {
    if (!waiting.length) return { done: true };
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return { done: false, value: new TextEncoder().encode(`data: ${JSON.stringify(waiting.shift())}\n\n`) };
  }
  return { ok: true, body: { getReader: () => ({ read }) } };
}

const posts = () => fetch.mock.calls.filter(([url]) => String(url).endsWith('/chat')).map(([, { body }]) => body);

async function withLetter() {
  const app = await startTestApp({
    explainNotice: async () => ({ ok: true, value: { facts: hearing('2027-06-01') } }),
  });
  await app.run(addNotice({ pages: [page()] }));
  const [id] = Object.keys(app.state().notices);
  return { app, id, open: () => renderApp(app, `/letters/${id}/questions`) };
}

async function type(question) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  fireEvent.press(screen.getByText('Send'));
  await settle();
}

beforeEach(() => fetch.mockReset().mockImplementation(async () => streamOf(REPLY)));

test('a reply shows as it streams, and one question makes one POST', async () => {
  const { open } = await withLetter();
  await open();
  fireEvent.press(screen.getByText('Which date matters?'));
  await settle();
  await settle(1000);
  expect(screen.getByText('First part.')).toBeTruthy();
  expect(screen.queryByText('Second part.')).toBeNull();

  await settle(15_000);
  expect(screen.getByText('Second part.')).toBeTruthy();
  expect(posts()).toHaveLength(1);
  expect(posts()[0]).toContain('scheduled for a hearing');
  expect(posts()[0]).not.toContain('data:image');
}, 60_000);

test('a question asked offline is saved without its secret, outlives a restart, and is sent on reconnection', async () => {
  const { app, id } = await withLetter();
  await app.setOnline(false);
  await app.run(ask(id, 'my password is Sample-Only-7'));
  expect(JSON.stringify(app.state())).not.toContain('Sample-Only-7');

  const restarted = await startTestApp({ online: false });
  expect(posts()).toEqual([]);
  await restarted.setOnline(true);
  await settle(15_000);
  expect(posts().map((body) => JSON.parse(body).question)).toEqual(['my password is •••']);
  expect(Object.values(restarted.state().messages).map(({ state }) => state)).toEqual(['done', 'done']);
});

test.each([
  ['a server error', async () => new Response('{}', { status: 500 }), 'We could not get an answer.'],
  ['a stream cut short', async () => streamOf(REPLY.slice(0, 1)), 'We could not get an answer.'],
  [
    'the server’s limit',
    async () => new Response('{"code":"question-limit"}', { status: 429 }),
    'No more free questions today',
  ],
])(
  'after %s the question is sent again only when the user asks',
  async (_, answer, message) => {
    const { open } = await withLetter();
    await open();
    fetch.mockImplementationOnce(answer);
    await type('Where do I go?');
    await settle(60_000);
    expect(screen.getByText(message)).toBeTruthy();
    expect(posts()).toHaveLength(1);

    fireEvent.press(screen.getByText('Try again'));
    await settle();
    await settle(5000);
    expect(screen.getByText('Second part.')).toBeTruthy();
  },
  60_000,
);

test('Acceptance check 8: the 21st free question of a day is blocked, with help and a link to Plus', async () => {
  const { app, id, open } = await withLetter();
  for (let count = 1; count <= 20; count++) {
    expect(await app.run(ask(id, `Question ${count}`))).toBe(true);
    await settle(4000);
  }
  expect(await app.run(ask(id, 'Question 21'))).toBe(false);
  expect(posts()).toHaveLength(20);

  await open();
  expect(screen.queryByLabelText('Your question')).toBeNull();
  for (const text of ['No more free questions today', 'Find legal help', 'Know your rights', 'See Plus']) {
    expect(screen.getByText(text)).toBeTruthy();
  }

  await settle(DAY_MS);
  expect(screen.getByLabelText('Your question')).toBeTruthy();
}, 60_000);
