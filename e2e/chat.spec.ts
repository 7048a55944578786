import { copyOf, hearingOn, importCopy } from './support/saved-notices';
import { expect, test } from './support/test';

test('questions are answered, wait while offline, and leave their secrets on the device', async ({ page, context }) => {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/chat') && sent.push(request.postDataJSON().question));
  await importCopy(page, copyOf([{ facts: hearingOn('2099-06-01'), pages: [] }]));
  await page.goto('/letters/letter-0/questions');

  await page.getByRole('button', { name: 'Which date matters?' }).click();
  await expect(page.getByTestId('reply')).toContainText('June 1, 2099');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Your question' }).fill('my password is Sample-Only-7');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Your question is saved.')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByTestId('reply').last()).toContainText('We removed it from your message.');
  await expect(page.getByText('Sample-Only-7')).toHaveCount(0);
  expect(sent).toEqual(['Which date matters?', 'my password is •••']);
});
