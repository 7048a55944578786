import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { pdfOf, type WatchedServer, watchedServer } from './support/watched-server';

const photo = await readFile('samples/removal-order.jpg');
const pdf = await readFile('samples/evidence-request.pdf');

let server: WatchedServer;
beforeAll(async () => void (server = await watchedServer()));
afterAll(() => server?.close());
// The watchdog kills a server that passes its memory cap.
afterEach(async () => expect((await server.explain([pdf])).body.keyDates[0].kind).toBe('deadline'));

test('50 uploads at once each get the same answer or are told when to come back', async () => {
  const { body: alone } = await server.explain([photo]);
  const replies = await Promise.all(Array.from({ length: 50 }, () => server.explain([photo])));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 503]));
  for (const { status, body, headers } of replies)
    if (status === 200) expect(body.keyDates).toEqual(alone.keyDates);
    else expect([status, body.code, headers.has('retry-after')]).toEqual([503, 'busy', true]);
}, 300_000);

test('ten 48-megapixel pages are read', async () => {
  const page = await sharp(photo).resize(6000, 8000, { fit: 'fill' }).jpeg().toBuffer();
  const { body } = await server.explain(Array(10).fill(page));
  expect(body.facts.pageCount).toBe(10);
}, 300_000);

async function claimingHugeSize() {
  const jpeg = await sharp(photo).resize(16, 16).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  return jpeg.fill(0xea, frameHeader + 5, frameHeader + 9);
}

test.each([
  ['a 500-page PDF', 413, 'too-many-pages', async () => [await pdfOf(['Page'], { pages: 500 })]],
  ['an 11th page', 413, 'too-many-pages', () => Array(11).fill(photo)],
  ['an image that claims a huge size', 413, 'image-too-large', async () => [await claimingHugeSize()]],
  ['a file past the size limit', 413, 'too-large', () => [Buffer.alloc(26 * 1024 * 1024)]],
  ['a truncated photo', 400, 'damaged-file', () => [photo.subarray(0, photo.length / 2)]],
  ['a truncated PDF', 400, 'damaged-file', () => [pdf.subarray(0, 300)]],
  ['an empty file', 400, 'empty-file', () => [Buffer.alloc(0)]],
  ['a text file', 415, 'unsupported-file', () => [Buffer.from('Dear applicant')]],
])('%s is refused with its cause', async (_, status, code, files) => {
  expect(await server.explain(await files())).toMatchObject({ status, body: { code } });
});

test('a 1 MB question is refused', async () => {
  const { body: notice } = await server.explain([pdf]);
  const json = { question: 'why '.repeat(250_000), language: 'en', notice };
  expect([400, 413]).toContain((await server.request('POST', '/notices/letter/chat', { json })).status);
});

function unfinishedUpload(moreHeaders = {}) {
  const headers = { 'content-type': 'multipart/form-data; boundary=b', ...moreHeaders };
  const upload = httpRequest(`${server.url}/notices/letter/explain`, { method: 'POST', headers, agent: false });
  upload.write('--b\r\ncontent-disposition: form-data; name="pages"; filename="page"\r\n\r\nhalf');
  return upload;
}

test('an upload that announces too much is refused before it is sent', async () => {
  const upload = unfinishedUpload({ 'content-length': 1024 ** 3 });
  const [response] = await once(upload, 'response');
  response.destroy();
  expect(response.statusCode).toBe(413);
});

test('a client that stalls in mid-upload or mid-question is cut off', async () => {
  const headers = { 'content-type': 'application/json' };
  const question = httpRequest(`${server.url}/notices/letter/chat`, { method: 'POST', headers, agent: false });
  question.write('{"question":');
  const endings = await Promise.all([unfinishedUpload(), question].map((stalled) => once(stalled, 'error')));
  expect(endings.flat()).toMatchObject([{ code: 'ECONNRESET' }, { code: 'ECONNRESET' }]);
});

test('clients that hang up in mid-upload give their room back', async () => {
  // Together they send more than all open uploads may hold.
  const bytes = Buffer.alloc(24 * 1024 * 1024);
  for (let count = 0; count < 20; count++) {
    const upload = unfinishedUpload();
    upload.write(bytes, () => upload.destroy());
    await once(upload, 'error');
  }
  expect((await server.explain([bytes])).body.code).toBe('unsupported-file');
  expect(server.log()).not.toContain('request failed');
});

test('the health check is answered while pages are being read', async () => {
  const reading = (await server.startExplaining([photo, photo])).text();
  const health = server.request('GET', '/health');
  expect(await Promise.race([reading, health])).toMatchObject({ status: 200 });
  expect(await reading).toContain('event: result');
});

test('a client that hangs up after the first progress event is no server error', async () => {
  const response = await server.startExplaining(Array(10).fill(photo));
  const events = response.body?.getReader();
  expect(String(Buffer.from((await events?.read())?.value))).toContain('event: progress');
  await events?.cancel();
  await server.explain([photo]);
  expect(server.log()).not.toContain('request failed');
});
