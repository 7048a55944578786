import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { copyOf, hearingOn, importCopy, inDays, openAsReturning, keptForOffline } from './support/saved-notices';
import { expect, test } from './support/test';

const PAGES = ['samples/hearing-two-pages/1.jpg', 'samples/hearing-two-pages/2.jpg'];
const photo = readFileSync(PAGES[0]);

const withHearing = (page, days) => importCopy(page, copyOf([{ facts: hearingOn(inDays(days)), pages: [photo] }]));
const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
const field = (page, name) => page.getByLabel(name, { exact: true }).and(page.locator('input, textarea'));

/** Every item in the vault, as text, but for the public content that the app caches. */
const stored = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('vault'));
    const store = database.transaction('items').objectStore('items');
    const [keys, all] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const items = all.filter((_, index) => !keys[index][1].startsWith('cache.'));
    database.close();
    return items.map((bytes) => new TextDecoder('latin1').decode(bytes));
  });

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function turnLockOn(page) {
  await page.getByRole('switch', { name: 'Lock this app' }).click();
  await expect(page.getByText('If you forget this PIN')).toBeVisible();
  await field(page, 'App PIN').fill('2468');
  await field(page, 'Type the PIN again').fill('2468');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addReceipt(page, typed) {
  await button(page, 'Add a receipt number').click();
  await field(page, 'Receipt number').fill(typed);
  await button(page, 'Save').click();
}

test('Acceptance check 3: a notice scanned offline is saved, outlives a restart, and is explained on reconnection', async ({
  page,
  context,
}) => {
  await openAsReturning(page);
  await keptForOffline(page);
  await context.setOffline(true);
  await page.reload();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload a photo or PDF').click();
  await (await chooser).setFiles(PAGES);
  await expect(page.getByText('Page 2').first()).toBeVisible();
  await button(page, 'Explain this letter').click();
  await expect(page.getByText('Saved. We will explain your letter when you are online.')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('notice-row')).toContainText('Waiting');

  await context.setOffline(false);
  await expect(page.getByTestId('notice-row')).toContainText('Explained', { timeout: 90_000 });
});

test('Acceptance check 4: in a browser, a reminder shows on Home from its lead day and goes to the calendar', async ({
  page,
}) => {
  await withHearing(page, 10);
  await page.goto('/letters/letter-0');
  await page.getByRole('switch', { name: 'Add reminder' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to my calendar' }).click();
  const calendar = readFileSync(await (await download).path(), 'utf8');
  expect(calendar).toContain(`DTSTART:${inDays(10).replaceAll('-', '')}T130000`);
  // From 13:00 back to 09:00, 7 days and 1 day before.
  expect(calendar.match(/TRIGGER:.*/g)).toEqual(['TRIGGER:-PT10320M', 'TRIGGER:-PT1680M']);

  for (const [days, shown] of [
    [2, 0],
    [3, 1],
  ]) {
    await page.clock.setFixedTime(new Date(`${inDays(days)}T20:00:00Z`));
    await page.goto('/');
    await expect(page.getByText('Your next dates')).toBeVisible();
    await expect(page.getByText('Reminder', { exact: true })).toHaveCount(shown);
  }
});

test('Acceptance check 6: a receipt number is saved in capitals, and a malformed one is refused', async ({ page }) => {
  await openAsReturning(page, '/receipts');
  await addReceipt(page, 'AB12');
  await expect(page.getByText('3 English letters and then 10 digits')).toBeVisible();
  await field(page, 'Receipt number').fill('abc1234567890');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(page.getByText('ABC1234567890')).toBeVisible();
  expect(await stored(page)).toEqual([expect.not.stringContaining('ABC1234567890')]);
});

test('Acceptance check 7: with the lock on, leaving the app hides everything until the PIN is typed', async ({
  page,
}) => {
  await withHearing(page, 10);
  await turnLockOn(page);
  await button(page, 'Back').click();
  await expect(page.getByTestId('notice-row')).toBeVisible();

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(page.getByText('This app is locked')).toBeVisible();
  expect(await page.locator('#root').textContent()).not.toMatch(/hearing/i);
  await page.reload();
  await field(page, 'App PIN').fill('1111');
  await button(page, 'Unlock').click();
  await expect(page.getByText('That PIN is not right.')).toBeVisible();
  await field(page, 'App PIN').fill('2468');
  await button(page, 'Unlock').click();
  await expect(page.getByTestId('notice-row')).toBeVisible();
});

test('Acceptance check 11: a deleted notice leaves the timeline, its reminders go, and no bytes stay', async ({
  page,
}) => {
  await withHearing(page, 10);
  await page.goto('/letters/letter-0');
  await page.getByRole('switch', { name: 'Add reminder' }).click();
  await page.clock.setFixedTime(new Date(`${inDays(5)}T20:00:00Z`));
  await page.goto('/');
  await expect(page.getByText('Reminder', { exact: true })).toBeVisible();
  await button(page, 'Timeline').click();
  await page.getByTestId('timeline-notice').getByRole('button').click();

  await button(page, 'Delete this notice').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => stored(page)).toEqual([]);
  await page.goto('/timeline');
  await expect(page.getByText('No notices yet').last()).toBeVisible();
  await expect(page.getByText('Reminder', { exact: true })).toHaveCount(0);
});

test('swiping a notice asks before it deletes, and does not open it', async ({ page }) => {
  await withHearing(page, 10);
  await page.goto('/letters');
  const { x, y } = await page.getByTestId('notices').getByTestId('notice-row').boundingBox();
  await page.mouse.move(x + 250, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('Delete this notice?')).toBeVisible();
  await expect(page).toHaveURL('/letters');

  await button(page, 'Cancel').click();
  await page.getByTestId('notices').getByTestId('notice-row').click();
  await expect(page).toHaveURL('/letters/letter-0');
});

test("two tabs see each other's changes, and neither overwrites the other", async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page, other].map((tab) => openAsReturning(tab, '/receipts')));
  await addReceipt(page, 'AAA0000000001');
  await addReceipt(other, 'BBB0000000002');
  await expect(page.getByText(/^(AAA|BBB)\d+$/)).toHaveCount(2);
  await other.reload();
  await expect(other.getByText(/^(AAA|BBB)\d+$/)).toHaveCount(2);

  await page.goto('/settings');
  await button(page, 'Delete all data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();
  await expect(other.getByText('No receipt numbers yet')).toBeVisible();
  await addReceipt(other, 'CCC0000000003');
  await expect(other.getByRole('dialog')).toHaveCount(0);
  await page.goto('/receipts');
  await expect(page.getByText('CCC0000000003')).toBeVisible();
});

test('an export holds the pages, and brings everything back after deleting all data', async ({ page }) => {
  await withHearing(page, 10);
  await page.getByRole('button', { name: 'Export everything' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Save').click();
  const copy = readFileSync(await (await download).path());
  expect(photo.equals(unzipSync(copy)['pages/letter-0/1.jpg'])).toBe(true);

  await button(page, 'Delete all data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByText('Everything on this device is deleted.')).toBeVisible();
  expect(await stored(page)).toEqual([]);

  await importCopy(page, copy);
  await page.goto('/');
  await expect(page.getByTestId('date-row')).toContainText('1:00 PM');
});

test('offline, a saved notice opens and an event can be added; no reply of the API is kept', async ({
  page,
  context,
}) => {
  await withHearing(page, 10);
  await keptForOffline(page);
  await page.evaluate(() => fetch('/health'));
  await context.setOffline(true);

  await page.goto('/letters/letter-0');
  await expect(page.getByText('The date that matters')).toBeVisible();
  await page.goto('/timeline');
  await button(page, 'Add an event').click();
  await field(page, 'What is the event?').fill('Moved house');
  await page.getByRole('radio', { name: 'March' }).click();
  await field(page, 'Day').fill('4');
  await field(page, 'Year').fill('2025');
  await button(page, 'Save').click();
  await expect(page.getByTestId('timeline-event')).toHaveText(/March 4, 2025.*Moved house/);

  const kept = await page.evaluate(async () =>
    (await (await caches.open('app')).keys()).map(({ url }) => new URL(url).pathname),
  );
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/']);
  expect(kept.filter((path) => /european-(regular|bold)/.test(path))).toHaveLength(2);
});

test('the app has a manifest and icons to be installed with', async ({ page, context }) => {
  await openAsReturning(page);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});

test("Acceptance check 12: the voice shortcut's address opens Rights, before onboarding and while locked", async ({
  page,
}) => {
  const rights = page.getByRole('heading', { level: 1, name: 'Know your rights' });
  await page.goto('/rights');
  await expect(rights).toBeVisible();

  await withHearing(page, 10);
  await turnLockOn(page);
  await page.goto('/rights');
  await expect(rights).toBeVisible();
  await button(page, 'Family plan').click();
  await expect(page.getByRole('heading', { name: 'This app is locked' })).toBeVisible();
});

test('a toast leaves the main button in view', async ({ page }) => {
  await openAsReturning(page, '/receipts');
  await addReceipt(page, 'abc1234567890');
  await button(page, 'Copy').click();
  await expect(page.getByRole('status')).not.toBeEmpty();
  const toast = await page.getByRole('status').boundingBox();
  expect(toast.y + toast.height).toBeLessThan((await button(page, 'Add a receipt number').boundingBox()).y);
});

test('Rights stays on the first screen of Home, however many dates there are', async ({ page }) => {
  await importCopy(page, copyOf([20, 30, 40].map((days) => ({ facts: hearingOn(inDays(days)), pages: [] }))));
  await page.goto('/');
  await expect(page.getByTestId('date-row').first()).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Know your rights' })).toBeInViewport({ ratio: 1 });
});
