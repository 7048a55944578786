import { formatDay } from '../core/src/services/compose/format';
import { button, explain, heading, HEARING, openHome, sample } from './support/letters';
import { copyOf, hearingOn, importCopy } from './support/saved-notices';
import { expect, test } from './support/test';
import { loadWording, titleOf } from './support/wording';

const choose = (place, name) => place.getByRole('radio', { name, exact: true }).click();

test('Acceptance check 2: a guest reads a two-page hearing notice in Spanish', async ({ page, context }) => {
  const { words, core } = await openHome(page, 'es');
  await explain(page, words, HEARING);

  const date = page.getByTestId('key-date');
  await expect(date).toContainText(core.explanation.labels.hearing);
  await expect(date).toContainText(/1 de junio de 2027/);
  await expect(date).toContainText('1:00 PM');
  await expect(date).toContainText(words.explanation.afternoon);
  await expect(date.getByRole('img')).toBeVisible();
  // With no scrolling: what it means, when it is, and the way to the letter.
  await expect(page.getByText(core.kinds['court-hearing-master'].summary)).toBeInViewport({ ratio: 1 });
  await expect(date.getByText('1:00 PM')).toBeInViewport();
  await expect(button(page, words.explanation.seeLetter)).toBeInViewport();
  // Page 1 prints the date that this notice replaces.
  await expect(page.getByTestId('other-date')).toHaveCount(0);
  for (const part of ['keyDate', 'meaning', 'why', 'next'])
    await expect(heading(page, words.explanation[part])).toBeVisible();
  await expect(page.getByTestId('attorney-flag')).toContainText(words.common.findHelp);
  await expect(page.getByTestId('uncertainty')).toHaveCount(0);
  await expect(page.getByRole('link').first()).toContainText('.gov');
  await expect(page.getByRole('main')).toContainText(words.common.disclaimer);
  await expect(page.getByRole('main')).toContainText(words.common.modelTranslated);

  await context.setOffline(true);
  await button(page, words.explanation.english).click();
  await expect(date).toContainText(formatDay('2027-06-01', loadWording('en').core));
  await button(page, 'Español').last().click();
  await button(page, words.common.back).click();
  await expect(page.getByTestId('notice-row')).toContainText(words.device.status.explained);
});

test('Acceptance check 5: a blurry photo gets the warning and a link to the original', async ({ page }) => {
  const { words } = await openHome(page);
  await explain(page, words, [sample('blurry-biometrics/1.jpg')]);

  const warning = page.getByTestId('uncertainty');
  await expect(warning).toContainText('This may not be accurate — check your original notice.');
  await button(warning, words.explanation.seeLetter).click();

  const original = page.getByRole('img', { name: 'Page 1', exact: true });
  await expect(original).toBeVisible();
  await button(page, words.explanation.pages.zoomIn).click();
  await expect.poll(async () => (await original.boundingBox()).width).toBeGreaterThan(600);
});

test('Acceptance check 10: every source link is a government site, handed to the browser after a notice', async ({
  page,
}) => {
  // The address is only written down: no test goes near a government site.
  await page.addInitScript(() => (window.open = (url) => void (window.opened = [...(window.opened ?? []), url])));
  const { words } = await openHome(page);
  await explain(page, words, [sample('evidence-request.pdf')]);

  const links = await page.getByRole('link').all();
  expect(links.length).toBeGreaterThan(0);
  for (const link of links) {
    await link.click();
    await expect(page.getByRole('dialog')).toContainText('We cannot see what you type there.');
    await page.getByRole('button', { name: /^Open .*\.gov$/ }).click();
  }
  await expect.poll(() => page.evaluate(() => window.opened.length)).toBe(links.length);
  for (const url of await page.evaluate(() => window.opened)) expect(url).toMatch(/^https:\/\/[a-z.]+\.gov\/[^?]*$/);
});

test('a date can be confirmed and corrected, the kind changed, and a receipt number saved', async ({ page }) => {
  const { words, core } = await openHome(page);
  const { explanation, common } = words;
  await explain(page, words, [sample('evidence-request.pdf')]);
  const date = page.getByTestId('key-date');
  const dialog = page.getByRole('dialog');

  await button(date, explanation.confirm).click();
  await expect(date).toContainText(explanation.confirmed);

  await button(date, explanation.editDate).click();
  await choose(dialog, 'February (2)');
  await dialog.getByLabel('Day', { exact: true }).fill('30');
  await dialog.getByLabel('Year').fill('2028');
  await button(dialog, common.save).click();
  await expect(dialog.getByRole('alert')).toHaveText(common.date.invalid);
  await dialog.getByLabel('Day', { exact: true }).fill('29');
  await button(dialog, common.save).click();
  await expect(date).toContainText('Tuesday, February 29, 2028');

  await button(page, explanation.saveReceipt).click();
  await expect(page.getByText(explanation.receiptSaved)).toBeVisible();

  const title = titleOf(core, 'uscis-intent-to-deny');
  await button(page, explanation.wrongKind).click();
  await page.getByLabel(explanation.kinds.search).fill('deny INTENT');
  await page.getByRole('button', { name: title }).click();
  await heading(page, title).waitFor();
  await page.reload();
  await expect(heading(page, title)).toBeVisible();
  await expect(date).toContainText('Tuesday, February 29, 2028');
});

test('with no photo and no connection, a kind is picked and its date added by hand', async ({ page, context }) => {
  const { words, core } = await openHome(page);
  const { explanation, common } = words;
  await page.goto('/scan');
  await button(page, words.capture.noPhoto).waitFor();
  await context.setOffline(true);
  await button(page, words.capture.noPhoto).click();
  await page.getByRole('button', { name: titleOf(core, 'court-hearing-master') }).click();

  await button(page, explanation.addDate).click();
  const dialog = page.getByRole('dialog');
  await choose(dialog, 'March (3)');
  await dialog.getByLabel('Day', { exact: true }).fill('4');
  await dialog.getByLabel('Year').fill('2027');
  await dialog.getByLabel('Hour').fill('8');
  await choose(dialog, explanation.editor.hearing);
  await button(dialog, common.save).click();
  await expect(dialog.getByRole('alert')).toHaveText(explanation.editor.badTime);
  await choose(dialog, explanation.editor.am);
  await button(dialog, common.save).click();

  await button(page, common.back).click();
  await expect(page.getByTestId('date-row')).toContainText(/Thursday, March 4, 2027\s+8:00 AM/);
});

test("the sample letter is really read, is marked, and stays out of the user's dates", async ({ page }) => {
  const { words, core } = await openHome(page);
  await button(page, words.home.trySample).click();

  await expect(heading(page.getByTestId('letter-heading'), titleOf(core, 'uscis-biometrics'))).toBeVisible();
  await expect(page.getByText(words.explanation.sample)).toBeVisible();
  await expect(page.getByTestId('key-date')).toContainText('Wednesday, January 27, 2027');
  await expect(page.getByTestId('uncertainty')).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);

  await button(page, words.explanation.seeLetter).click();
  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('notice-row')).toContainText(words.device.notices.sample);
  await expect(page.getByTestId('date-row')).toHaveCount(0);
});

test('a phone or form number is never broken across lines', async ({ page }) => {
  await importCopy(page, copyOf([{ facts: hearingOn('2099-06-01'), pages: [] }]));
  await page.goto('/letters/letter-0');
  for (let width = 320; width <= 440; width += 20) {
    await page.setViewportSize({ width, height: 844 });
    for (const number of ['1-800-898-7180', 'EOIR-33']) {
      const text = page.getByText(number, { exact: true }).first();
      expect(await text.evaluate((element) => element.getClientRects().length)).toBe(1);
    }
  }
});

test('the original of a PDF is drawn, page by page', async ({ page }) => {
  const { words } = await openHome(page);
  await explain(page, words, [sample('evidence-request.pdf')]);
  await button(page, words.explanation.seeLetter).click();
  await expect(page.getByRole('img', { name: /^Page [12]$/ })).toHaveCount(2);
});
