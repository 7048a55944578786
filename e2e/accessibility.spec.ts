import AxeBuilder from '@axe-core/playwright';
import { require } from 'tsx/cjs/api';
import { addFiles, button, heading, openHome, sample } from './support/letters';
import { expect, test } from './support/test';

// The app's workspace is not an ES module, so Playwright cannot import from it.
const { PATHS } = require('../app/src/utils/routes.ts', import.meta.url);
const LETTER = sample('evidence-request.pdf');

/** Stops at every screen that has an address, and at onboarding, a list of pages and the date editor. */
async function tour(page, language, inspect) {
  const shown = () => page.getByRole('heading', { level: 1 }).first().waitFor();
  await page.goto('/');
  await shown();
  await inspect('Onboarding');

  const { words } = await openHome(page, language);
  await addFiles(page, words.home.upload, [sample('removal-order.jpg'), LETTER]);
  await expect(button(page, words.capture.submit)).toBeEnabled();
  await inspect('Capture with pages');
  await button(page, words.capture.remove.replace('{number}', '1')).click();
  await button(page, words.capture.submit).click();
  await heading(page, words.explanation.meaning).waitFor();
  const noticeId = page.url().split('/').at(-1);
  await button(page, words.explanation.editDate).first().click();
  await page.getByRole('dialog').waitFor();
  await inspect('Date editor');

  for (const [name, path] of Object.entries(PATHS).filter(([name]) => name !== 'Processing')) {
    await page.goto(`/${path.replace('/:noticeId?', '').replace(':noticeId', noticeId)}`);
    await shown();
    await inspect(name);
  }
}

test.describe.configure({ timeout: 300_000 });

for (const language of ['en', 'ar']) {
  test(`axe finds no violation on any screen in "${language}", light or dark`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await tour(page, language, async (screen) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
        expect.soft(found, `${screen}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}

test('at 200% text on a 320-point screen, no words run off any screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  await tour(page, 'en', async (screen) => {
    const cut = await page.locator('div[lang], h1, h2, h3').evaluateAll((texts) =>
      texts
        .filter((text) => !text.closest('[aria-hidden="true"]'))
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
        })
        .map(({ textContent }) => textContent),
    );
    expect.soft(cut, screen).toEqual([]);
  });
});
