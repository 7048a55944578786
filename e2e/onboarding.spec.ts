import { button, heading, openHome } from './support/letters';
import { expect, test } from './support/test';
import { loadWording } from './support/wording';

const { words } = loadWording('en');

test('a private address waits for the disclaimer, and opens after it', async ({ page }) => {
  await page.goto('/scan');
  await button(page, words.common.continue).click();
  await button(page, words.onboarding.neverDoes).click();
  await expect(heading(page, words.onboarding.noLogin.title)).toBeVisible();
  await button(page, words.common.back).click();
  await expect(heading(page, words.capture.title)).toHaveCount(0);
  await button(page, words.onboarding.accept).click();
  await expect(heading(page, words.capture.title)).toBeVisible();
});

test('Arabic turns the layout with no restart', async ({ page }) => {
  await openHome(page);
  const language = page.getByTestId('language-button').filter({ visible: true });
  expect((await language.boundingBox()).x).toBeGreaterThan(195);
  await language.click();
  await page.getByRole('radio', { name: 'العربية' }).press('Space');
  await expect(button(page, loadWording('ar').words.home.scan)).toBeVisible();
  expect((await language.boundingBox()).x).toBeLessThan(40);
});

for (const [locale, megabytes] of [
  ['en', 1],
  ['hi', 1],
  ['zh', 1.5],
]) {
  test(`the first screen in "${locale}" takes at most ${megabytes} MB`, async ({ newDevice }) => {
    const page = await newDevice({ locale, serviceWorkers: 'block' });
    await page.goto('/');
    await button(page, loadWording(locale).words.common.continue).waitFor();
    const sizes = await page.evaluate(async () => {
      await document.fonts.ready;
      return performance.getEntriesByType('resource').map(({ encodedBodySize }) => encodedBodySize);
    });
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(megabytes * 1_000_000);
  });
}
