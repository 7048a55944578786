import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createOutgoing } from '../src/utils/outgoing';
import { readSettings } from '../src/utils/settings';
import { pdfOf, watchedServer } from './support/watched-server';

const LETTERHEAD = [
  'U.S. Department of Homeland Security',
  'U.S. Citizenship and Immigration Services',
  'Request for Evidence',
  'Receipt Number: IOE0912345678',
];

describe('the door out of the server', () => {
  test.each(['https://egov.uscis.gov', 'https://USCIS.GOV./x', 'https://store.army.mil'])(
    'it does not start with %s as a store',
    (S3_ENDPOINT) => {
      expect(() => readSettings({ S3_ENDPOINT })).toThrow('government host');
      expect(() => createOutgoing([S3_ENDPOINT], vi.fn())).toThrow('government host');
    },
  );

  test.each(['postgres://db.justice.gov/app', 'postgres://localhost/app?host=db.justice.gov'])(
    'it does not start with %s as its database',
    (DATABASE_URL) => expect(() => readSettings({ DATABASE_URL })).toThrow('government host'),
  );

  test('it reaches only configured origins, and follows no redirect', async () => {
    const transport = vi.fn();
    const outgoing = createOutgoing(['https://store.test'], transport);
    await expect(outgoing(new URL('https://store.test.other.test'))).rejects.toThrow('not in the settings');
    await outgoing(new URL('https://store.test/page'), { redirect: 'follow' });
    expect(transport.mock.calls).toEqual([[new URL('https://store.test/page'), { redirect: 'error' }]]);
  });
});

describe('a running server', () => {
  let server;
  beforeAll(async () => void (server = await watchedServer()));
  afterAll(() => server?.close());

  test('every address of the app gives its page, kept to this origin and with no referrer', async () => {
    for (const path of ['/', '/rights', '/letters/some-id']) {
      const { body, headers } = await server.request('GET', path, { headers: { accept: 'text/html' } });
      expect(String(body)).toContain('The app');
      expect(headers.get('content-security-policy')).toContain("default-src 'self'");
      expect(headers.get('content-security-policy')).not.toMatch(/https?:|\*|\w\.\w/);
      expect(headers.get('referrer-policy')).toBe('no-referrer');
    }
  });

  test('no link in a letter is followed or offered', async () => {
    const link = 'http://127.0.0.1:9/pay';
    const lines = [...LETTERHEAD, `You must go to ${link} and confirm your case today.`];
    const { status, body } = await server.explain([await pdfOf(lines, { link })]);
    expect(status).toBe(200);
    expect(JSON.stringify(body.facts.lines)).toContain(link);
    for (const { url } of body.sourceLinks) expect(new URL(url).hostname).toMatch(/\.gov$/);
    expect(server.log()).not.toContain('OUTGOING');
  });

  test("nothing of a guest's letter, question, id or address reaches a file or the log", async () => {
    const [word, id, address] = [`MARKER${Date.now()}`, randomUUID(), '203.0.113.77'];
    const headers = { 'x-forwarded-for': address };
    const letter = await pdfOf([...LETTERHEAD, `This letter is about ${word} today.`]);
    const photo = Buffer.concat([await readFile('samples/removal-order.jpg'), Buffer.from(word)]);

    const { body: notice } = await server.explain([letter], { id, headers });
    expect(JSON.stringify(notice)).toContain(word);
    const chat = (json) => server.request('POST', `/notices/${id}/chat`, { json, headers });
    const replies = [
      await server.explain([photo], { id, headers }),
      await chat({ question: `What is ${word}?`, language: 'en', notice }),
      await chat({ question: word, language: word, notice: word }),
      await server.explain([Buffer.from(`%PDF-1.7 ${word}`)], { id, headers }),
      await server.request('GET', `/notices/${id}/${word}`, { headers }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 400, 400, 404]);
    await server.kill();

    const traces = (content) => [word, id, address].filter((marker) => content.includes(marker));
    expect(server.log()).toContain('/explain');
    expect(traces(server.log())).toEqual([]);
    expect(server.log()).not.toContain('OUTGOING');
    const entries = await readdir(server.folder, { recursive: true, withFileTypes: true });
    for (const file of entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name)))
      expect([...traces(file), ...traces(await readFile(file))], file).toEqual([]);
  });
});
