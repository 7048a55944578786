import { require } from 'tsx/cjs/api';
import { addFiles, button, heading, openHome, sample } from './letters';
import { expect } from './test';

// The app's workspace is not an ES module, so Playwright cannot import from it.
const { PATHS } = require('../../app/src/utils/routes.ts', import.meta.url);
const LETTER = sample('evidence-request.pdf');

/** Stops at every screen that has an address, and at onboarding, a list of pages and the date editor. */
export async function tour(page, language, inspect) {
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
