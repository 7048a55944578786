import { readFileSync } from 'node:fs';
import type { PageReading } from '@notice/core';
import { secretSpots } from '@notice/core/understand';
import { PDFDocument } from 'pdf-lib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReader } from '../../src/services/reading';
import { newUser, type User } from '../support/accounts';
import { type TestServer, testServer } from '../support/server';

const sample = (name: string) => readFileSync(new URL(`../../../samples/${name}`, import.meta.url));

let server: TestServer, user: User;
beforeAll(async () => {
  server = await testServer({ reader: () => createReader({ workers: 2 }) });
  user = await newUser(server, { plus: true });
});
afterAll(() => server.close());

const read = async (bytes: Uint8Array) => (await server.services.reader.read([bytes])).pages;
const textOf = (pages: PageReading[]) => pages.flatMap(({ lines }) => lines.map(({ text }) => text)).join('\n');

async function textPdf() {
  const pdf = await PDFDocument.create();
  const text =
    'USCIS Account Access Notice\nUse this code to create your online account.\nOnline Access Code: 7K4M9-XQ2PL';
  pdf.addPage().drawText(text, { x: 60, y: 700, size: 14 });
  return Buffer.from(await pdf.save());
}

test.each([
  ['a photo', 'image/jpeg', 'hasAccessCode=true', () => sample('account-access.jpg'), 'PHM6E-MF88-6ECY'],
  ['a PDF of which the app says nothing', 'application/pdf', '', textPdf, '7K4M9-XQ2PL'],
])('%s with an access code is stored only blacked out', async (_, type, query, make, code) => {
  const original = await make();
  const pages = await read(original);
  expect(secretSpots(pages)).not.toEqual([]);
  expect(textOf(pages)).toContain(code);

  await user.putPage('a', 1, original, { type, query });
  const { body, headers } = await user.getPage('a', 1);
  expect(headers.get('content-type')).toBe(type);
  const stored = textOf(await read(body));
  expect(stored).toMatch(/account/i);
  expect(stored).not.toContain(code.slice(0, 4));
  expect(stored).not.toContain(code.slice(-4));
});

test('a page of the same letter with no code is stored as it was sent', async () => {
  const page = sample('evidence-request.pdf');
  await user.putPage('a', 2, page, { type: 'application/pdf', query: 'hasAccessCode=true' });
  expect((await user.getPage('a', 2)).body.equals(page)).toBe(true);
});

test('a page that may have a code and cannot be read is not stored', async () => {
  const { body } = await user.putPage('b', 1, sample('locked.pdf'), { query: 'hasAccessCode=true' });
  expect([body.code, (await user.getPage('b', 1)).status]).toEqual(['password-protected', 404]);
});
