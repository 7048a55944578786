import { join } from 'node:path';
import { loadWording } from './wording';

export const sample = (name) => join(import.meta.dirname, '../../samples', name);
export const HEARING = [sample('hearing-two-pages/1.jpg'), sample('hearing-two-pages/2.jpg')];

export const button = (place, name) => place.getByRole('button', { name, exact: true });
export const heading = (place, name) => place.getByRole('heading', { name, exact: true });

/** Goes through onboarding as a guest, on a day when the samples' dates are still ahead. */
export async function openHome(page, language = 'en') {
  const wording = loadWording(language);
  const { common, onboarding, home } = wording.words;
  await page.clock.setSystemTime('2027-01-06T12:00:00-08:00');
  await page.goto('/');
  await page.getByRole('radio', { name: wording.name }).click();
  await button(page, common.continue).click();
  await button(page, onboarding.accept).click();
  await button(page, home.scan).waitFor();
  return wording;
}

/** Presses a button that opens the file chooser, and chooses. */
export async function addFiles(page, label, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

/** From Home to the explanation of these files. */
export async function explain(page, words, files) {
  await addFiles(page, words.home.upload, files);
  await button(page, words.capture.submit).click();
  await heading(page, words.explanation.meaning).waitFor({ timeout: 90_000 });
}
