import { LANGUAGE_NAMES, LANGUAGES } from '../core/src/utils/languages';
import { button, explain, heading, openHome, sample } from './support/letters';
import { keptForOffline } from './support/saved-notices';
import { expect, test } from './support/test';
import { loadWording, titleOf } from './support/wording';

const english = loadWording('en').core;

for (const language of LANGUAGES) {
  test(`Acceptance check 1: onboarding, an explanation, and Rights offline, in "${language}"`, async ({
    page,
    context,
  }) => {
    const { words, core } = await openHome(page, language);
    await explain(page, words, [sample('evidence-request.pdf')]);
    const kind = core.kinds['uscis-rfe'];
    await expect(heading(page, titleOf(core, 'uscis-rfe'))).toBeVisible();
    await expect(page.getByText(kind.why, { exact: true })).toBeVisible();
    // Monday 15 March 2027, from our own names, in the Gregorian calendar.
    const date = core.calendar.date
      .replace('{day}', '15')
      .replace('{month}', core.calendar.monthsInDate[2])
      .replace('{year}', '2027');
    const inWords = core.calendar.withWeekday.replace('{weekday}', core.calendar.weekdays[1]).replace('{date}', date);
    await expect(page.getByText(inWords).last()).toBeVisible();

    await keptForOffline(page);
    await expect.poll(() => isEverythingKept(page)).toBe(true);
    await context.setOffline(true);
    if (language !== 'en') {
      await button(page, words.explanation.english).click();
      await expect(heading(page, titleOf(english, 'uscis-rfe'))).toBeVisible();
    }
    await page.goto('/rights');
    for (const { title, points } of Object.values(core.rights.sections)) {
      await expect(heading(page, title)).toBeVisible();
      await expect(page.getByText(points.at(-1), { exact: true }).first()).toBeVisible();
    }
  });
}

test('a language that was never opened can be chosen offline', async ({ page, context }) => {
  await page.goto('/');
  const chunks = () =>
    page.evaluate(() => performance.getEntriesByType('resource').filter(({ name }) => name.includes('/_expo/')).length);
  await expect.poll(chunks, { timeout: 30_000 }).toBeGreaterThanOrEqual(2 * LANGUAGES.length);
  await keptForOffline(page);
  await expect.poll(() => isEverythingKept(page)).toBe(true);
  await context.setOffline(true);
  await page.reload();
  await page.getByText(LANGUAGE_NAMES.ht, { exact: true }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ht');
});

/** Whether the service worker has caught up with the scripts that the page has loaded. */
const isEverythingKept = (page) =>
  page.evaluate(async () => {
    const scripts = [...document.scripts].map(({ src }) => src).filter(Boolean);
    const loaded = performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .filter((name) => name.includes('/_expo/'));
    return (
      await Promise.all([...scripts, ...loaded].map((address) => caches.match(address, { ignoreVary: true })))
    ).every(Boolean);
  });
