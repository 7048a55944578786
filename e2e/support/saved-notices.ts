import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
// Not from core's index, whose JSON imports Playwright's loader refuses.
import { addDays, localDay } from '../../core/src/utils/calendar';
import { bareFacts, type Facts } from '../../core/src/utils/facts';

// Puts invented notices on a device the way a person would bring them from another: by importing a copy.

export const inDays = (days: number) => addDays(localDay(new Date()), days);

export const hearingOn = (date: string): Facts => ({
  ...bareFacts('court-hearing-master'),
  sender: 'court',
  pageCount: 1,
  dates: [{ id: 'hearing', role: 'hearing', date, time: '13:00', printed: date }],
});

export function copyOf(letters: { id?: string; facts: Facts; pages: Uint8Array[] }[]): Buffer {
  const files: Record<string, Uint8Array> = {};
  const checksums: Record<string, string> = {};
  const notices = letters.map((letter, index) => {
    const { id = `letter-${index}`, facts, pages } = letter;
    pages.forEach((bytes, position) => {
      const path = `pages/${id}/${position + 1}.jpg`;
      files[path] = bytes;
      checksums[path] = createHash('sha256').update(bytes).digest('hex');
    });
    const createdAt = Date.now() - index;
    return {
      id,
      createdAt,
      updatedAt: createdAt,
      status: 'explained',
      facts,
      pages: pages.map((_, position) => ({ id: `page-${position}`, mime: 'image/jpeg' })),
      failures: 0,
      reminders: [],
      confirmedDateIds: [],
      retiredDateIds: [],
      keptDates: [],
    };
  });
  const index = { version: 1, notices, messages: [], receipts: [], events: [], checksums };
  return Buffer.from(zipSync({ ...files, 'records.json': Buffer.from(JSON.stringify(index)) }, { level: 0 }));
}

/** Opens the app as someone who has already been through its welcome. */
export async function openAsReturning(page: Page, path = '/') {
  await page.addInitScript(`localStorage.preferences ??= '{"version":1,"language":"en","disclaimerAccepted":true}'`);
  await page.goto(path);
}

/** `copy` is the file's bytes or its path. */
export async function importCopy(page: Page, copy: Buffer | string) {
  await openAsReturning(page, '/settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a copy' }).click();
  await (
    await chooser
  ).setFiles(typeof copy === 'string' ? copy : { name: 'copy.zip', mimeType: 'application/zip', buffer: copy });
  await page.getByText('Your copy was imported.').waitFor({ timeout: 300_000 });
}

/** Waits until the service worker holds the app. */
export async function keptForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  while (!(await page.evaluate(async () => !!(await caches.match('/', { ignoreVary: true })))))
    await page.waitForTimeout(200);
}
