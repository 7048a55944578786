import { randomUUID } from 'node:crypto';
import { button, explain, heading, HEARING, openHome } from './support/letters';
import { openAsReturning } from './support/saved-notices';
import { expect, test } from './support/test';
import { loadWording, titleOf } from './support/wording';

const { words, core } = loadWording('en');
const { account } = words;
const PASSWORD = 'a long test password';
const TITLE = titleOf(core, 'court-hearing-master');

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function submit(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await page.getByTestId('sign-in-submit').click();
}

/** From the sign-in screen. Gives the new username and its recovery code. */
async function signUp(page) {
  const username = `user-${randomUUID().slice(0, 8)}`;
  await button(page, account.signUp).click();
  await submit(page, { [account.username]: username, [account.newPassword]: PASSWORD });
  const code = await page.getByTestId('recovery-code').textContent();
  await button(page, account.recovery.saved).click();
  return { username, code };
}

test('Acceptance check 9: a Plus user’s notice and its images appear on another device', async ({
  page,
  newDevice,
}) => {
  test.slow();
  await openHome(page);
  await explain(page, words, HEARING);
  const letter = new URL(page.url()).pathname;

  await page.goto('/plus');
  await button(page, account.signIn).click();
  await expect(shown(page, account.notGovernment.title)).toBeVisible();
  const { username } = await signUp(page);
  await button(page, account.plus.test).click();
  await expect(page.getByTestId('has-plus')).toBeVisible();
  // A reload straight after the explanation can come before its save. The letter is then explained again.
  await page.goto('/');
  await expect(shown(page, TITLE)).toBeVisible();
  await button(page, words.home.settings).click();
  await expect(shown(page, account.sync.done)).toBeVisible();

  const web = await newDevice();
  await openAsReturning(web, '/sign-in');
  await submit(web, { [account.username]: username, [account.password]: PASSWORD });
  await expect(shown(web, TITLE)).toBeVisible();
  await web.goto('/settings');
  await expect(shown(web, account.sync.done)).toBeVisible();
  await web.goto(`${letter}/pages`);
  const photos = () => web.evaluate(() => [...document.images].filter((image) => image.naturalWidth > 500).length);
  await expect.poll(photos).toBe(HEARING.length);

  await test.step('signing out of a browser clears what was synced there', async () => {
    await web.goto('/settings');
    await button(web, account.signOut.action).click();
    await button(web.getByRole('dialog'), account.signOut.action).click();
    await expect(shown(web, account.optional)).toBeVisible();
    await web.goto('/');
    await expect(shown(web, 'No notices yet')).toBeVisible();
  });

  await test.step('deleting all data deletes the account too', async () => {
    const { settings } = words.device;
    await page.getByRole('button', { name: settings.erase }).click();
    await button(page.getByRole('dialog'), settings.erase).click();
    await expect(shown(page, settings.erasedEverywhere)).toBeVisible();
    await web.goto('/sign-in');
    await submit(web, { [account.username]: username, [account.password]: PASSWORD });
    await expect(shown(web, account.errors.wrongPassword)).toBeVisible();
  });
});

test('a recovery code sets a new password, and the old device is asked to sign in again', async ({
  page,
  newDevice,
}) => {
  await openAsReturning(page, '/sign-in');
  const { username, code } = await signUp(page);

  const other = await newDevice();
  await openAsReturning(other, '/sign-in');
  await button(other, account.recovery.forgot).click();
  await submit(other, {
    [account.username]: username,
    [account.recovery.code]: code,
    [account.newPassword]: 'a new password',
  });
  await expect(other.getByTestId('recovery-code')).not.toHaveText(code);

  await page.goto('/');
  await button(page.getByTestId('sign-in-again'), account.signIn).click();
  await expect(heading(page, account.signIn)).toBeVisible();
  await submit(page, { [account.password]: 'a new password' });
  await expect(button(page, words.home.scan)).toBeVisible();
  await expect(page.getByTestId('sign-in-again')).toHaveCount(0);
});
