import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createOutgoing } from '../src/utils/outgoing';
import { readSettings } from '../src/utils/settings';
import { newUser } from './support/accounts';
import { pdfOf, type WatchedServer, watchedServer } from './support/watched-server';

const LETTERHEAD = [
  'U.S. Department of Homeland Security',
  'U.S. Citizenship and Immigration Services',
  'Request for Evidence',
  'Receipt Number: IOE0912345678',
];
const SAMPLE_ACCESS_CODE = 'PHM6E-MF88-6ECY';
const OWN_FILE = /^(web.index\.html|data.data\.key|data.database\b.*)$/;
const OWN_TABLES = [
  'allowed_sources',
  'attorneys',
  'counters',
  'key_check',
  'rights_sections',
  'seeded',
  'sessions',
  'users',
];

describe('the door out of the server', () => {
  test.each(['https://egov.uscis.gov', 'https://USCIS.GOV./x', 'https://store.army.mil'])(
    'it does not start with %s as a store',
    (S3_ENDPOINT) => {
      expect(() => readSettings({ S3_ENDPOINT })).toThrow('government host');
      expect(() => createOutgoing([S3_ENDPOINT], vi.fn())).toThrow('government host');
    },
  );

  test.each([
    'postgres://db.justice.gov/app',
    'postgres://db.justice。gov/app',
    'postgres://localhost/app?host=db.justice.gov',
  ])('it does not start with %s as its database', (DATABASE_URL) =>
    expect(() => readSettings({ DATABASE_URL })).toThrow('government host'),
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
  let server: WatchedServer;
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

  test('the access code on a photographed letter does not come back', async () => {
    const { body } = await server.explain([await readFile('samples/account-access.jpg')]);
    expect(body.facts.hasAccessCode).toBe(true);
    const text = JSON.stringify(body, (key, value) => (key === 'crop' ? undefined : value));
    for (const group of SAMPLE_ACCESS_CODE.split('-')) expect(text).not.toContain(group);
  });

  test("nothing of a guest's or free user's letter, question, id or address reaches a file, row or the log", async () => {
    const [word, id, address] = [`MARKER${Date.now()}`, randomUUID(), '203.0.113.77'];
    const headers = { 'x-forwarded-for': address };
    const letter = await pdfOf([...LETTERHEAD, `This letter is about ${word} today.`]);
    const photo = Buffer.concat([await readFile('samples/removal-order.jpg'), Buffer.from(word)]);

    const doomed = await server.startExplaining(Array(10).fill(photo));
    server.crashWorkers(word);
    expect(await doomed.text()).toMatch(/event: error\n.*"server-error"/);

    for (const token of [undefined, (await newUser(server)).token]) {
      const explain = (file: Uint8Array) => server.explain([file], { id, token, headers });
      const chat = (json: object) => server.request('POST', `/notices/${id}/chat`, { json, token, headers });
      const { body: notice } = await explain(letter);
      expect(JSON.stringify(notice)).toContain(word);
      const replies = [
        await explain(photo),
        await chat({ question: `What is ${word}?`, language: 'en', notice }),
        await chat({ question: word, language: word, notice: word }),
        await explain(Buffer.from(`%PDF-1.7 ${word}`)),
        await server.request('GET', `/notices/${id}/${word}`, { token, headers }),
      ];
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 400, 400, 404]);
    }
    await server.kill();

    const traces = (content: string | Buffer) => [word, id, address].filter((marker) => content.includes(marker));
    expect(server.log()).toContain('/explain');
    expect(server.log()).toContain('request failed');
    expect(traces(server.log())).toEqual([]);
    expect(server.log()).not.toContain('OUTGOING');
    const entries = await readdir(server.folder, { recursive: true, withFileTypes: true });
    const files = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
    for (const file of files) expect([...traces(file), ...traces(await readFile(file))], file).toEqual([]);

    // A compressed or encrypted copy would show no marker.
    expect(files.filter((file) => !OWN_FILE.test(relative(server.folder, file)))).toEqual([]);
    expect(await tablesWithRows(join(server.folder, 'data'))).toEqual(OWN_TABLES);
  }, 300_000);
});

async function tablesWithRows(dataDir: string) {
  const database = await PGlite.create(join(dataDir, 'database'));
  const tables = await database.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const filled = [];
  for (const { tablename } of tables.rows)
    if ((await database.query(`select from ${tablename} limit 1`)).rows.length) filled.push(tablename);
  await database.close();
  return filled;
}
