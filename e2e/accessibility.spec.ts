import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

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
