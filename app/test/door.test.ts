import { bareFacts } from '@notice/core';
import { fetch } from 'expo/fetch';
import { call, explainNotice, setTokenSupplier, streamEvents } from '../src/services/api';
import { allowedOrigin } from '../src/services/api/origin';

// The transport is a stub: nothing in this file opens a connection.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'boundary' }));
jest.mock('../src/services/api/origin', () => {
  const actual = jest.requireActual('../src/services/api/origin');
  return { ...actual, backendOrigin: () => actual.allowedOrigin(mockAddress, false) };
});

let mockAddress;
const encode = (text) => new TextEncoder().encode(text);
const json = (status, body, headers = {}) => new Response(JSON.stringify(body), { status, headers });
const health = (limits) => call((api) => api.GET('/health'), limits);

function stream(...chunks) {
  const read = async () => (chunks.length ? { done: false, value: chunks.shift() } : { done: true });
  return { ok: true, body: { getReader: () => ({ read }) } };
}

const neverAnswers = (_, { signal }) =>
  new Promise((_resolve, reject) => {
    if (signal.aborted) reject(new Error('aborted'));
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });

beforeEach(() => {
  mockAddress = 'https://backend.test';
  fetch.mockReset();
  setTokenSupplier(() => undefined);
});
afterEach(() => jest.useRealTimers());

describe('the backend address', () => {
  test.each([
    'https://uscis.gov',
    'https://EGOV.USCIS.GOV./',
    'https://acis.eoir.justice.gov:8443',
    'https://example.mil',
    'https://backend.test@uscis.gov',
    'https://uscis%2egov',
    'https://uscis。gov',
    'http://backend.test',
    undefined,
  ])('%s is refused before anything is sent', async (address) => {
    mockAddress = address;
    expect(await health()).toMatchObject({ ok: false, problem: { kind: 'misconfigured' } });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each(['https://api.governor.test', 'https://gov.backend.test:8443', 'http://localhost:8080'])(
    '%s is allowed',
    (address) => expect(allowedOrigin(address, false)).toBe(address),
  );
});

test('a request goes to the backend with the token and follows no redirect', async () => {
  setTokenSupplier(async () => 'token');
  fetch.mockResolvedValue(json(200, { status: 'ok' }));
  expect(await health()).toEqual({ ok: true, value: { status: 'ok' } });
  const [url, options] = fetch.mock.calls[0];
  expect(url).toBe('https://backend.test/health');
  expect(options).toMatchObject({ redirect: 'error', headers: { authorization: 'Bearer token' } });
});

test('a caller cannot name another origin', async () => {
  const results = [
    await call((api) => api.GET('/health', { baseUrl: 'https://other.test' })),
    await streamEvents({ path: '@other.test/', body: { json: {} }, onEvent() {} }),
  ];
  expect(results.map(({ problem }) => problem.kind)).toEqual(['misconfigured', 'misconfigured']);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [401, {}, { kind: 'unauthorized', temporary: false }],
  [415, {}, { kind: 'refused', temporary: false, code: 'why' }],
  [429, { 'retry-after': '7' }, { kind: 'busy', temporary: true, retryAfterMs: 7000 }],
  [500, {}, { kind: 'server', temporary: true }],
])('status %i becomes a problem', async (status, headers, problem) => {
  fetch.mockResolvedValue(json(status, { code: 'why' }, headers));
  expect(await health()).toMatchObject({ ok: false, problem });
});

test('no connection, no answer and giving up are told apart', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  expect((await health()).problem.kind).toBe('offline');

  fetch.mockImplementation(neverAnswers);
  expect((await health({ timeoutMs: 1 })).problem.kind).toBe('timeout');

  const controller = new AbortController();
  const pending = health({ signal: controller.signal });
  controller.abort();
  expect((await pending).problem.kind).toBe('cancelled');
});

test('a stream gives the same events however it is cut, and is posted once', async () => {
  jest.useFakeTimers();
  const connect = (global.XMLHttpRequest = jest.fn());
  const bytes = encode('data: {"text":"مرحبا"}\n\n: still here\n\ndata: {"kind":"answer"}\n\n');
  fetch.mockResolvedValue(stream(...Array.from(bytes, (byte) => Uint8Array.of(byte))));
  const events = [];
  await streamEvents({ path: '/notices/1/chat', body: { json: {} }, onEvent: (data) => events.push(data) });
  jest.advanceTimersByTime(60_000);

  expect(events).toEqual([{ text: 'مرحبا' }, { kind: 'answer' }]);
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(connect).not.toHaveBeenCalled();
});

describe('explaining', () => {
  const event = (name, data) => encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  const pages = ['first', 'second'].map((text) => ({ bytes: encode(text), mime: 'image/jpeg' }));
  const explain = (onProgress) => explainNotice({ id: '1', language: 'es', pages, onProgress });

  test('sends the pages in order and reports progress before the facts', async () => {
    const facts = bareFacts('uscis-receipt');
    fetch.mockResolvedValue(stream(event('progress', { done: 1, total: 2 }), event('result', { facts })));
    const onProgress = jest.fn();
    expect(await explain(onProgress)).toEqual({ ok: true, value: { facts } });
    expect(onProgress).toHaveBeenCalledWith({ done: 1, total: 2 });
    expect(new TextDecoder().decode(fetch.mock.calls[0][1].body)).toMatch(/"language"\r\n\r\nes.*first.*second/s);
  });

  test('a stream that ends early can be tried again', async () => {
    fetch.mockResolvedValue(stream(event('progress', { done: 1, total: 2 })));
    expect(await explain()).toMatchObject({ ok: false, problem: { temporary: true } });
  });

  test('a refusal inside the stream keeps its code', async () => {
    fetch.mockResolvedValue(stream(event('error', { code: 'why', status: 422 })));
    expect(await explain()).toMatchObject({ ok: false, problem: { kind: 'refused', code: 'why' } });
  });
});
