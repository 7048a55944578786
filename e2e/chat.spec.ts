import { randomUUID } from 'node:crypto';
import { button, heading } from './support/letters';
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

test('Acceptance check 8: the 21st free question is blocked, on a device that did not count the first 20 too', async ({
  page,
  newDevice,
}) => {
  const copy = copyOf([{ id: randomUUID(), facts: hearingOn('2099-06-01'), pages: [] }]);
  async function openChat(device) {
    await importCopy(device, copy);
    await device.goto('/');
    await device.getByTestId('notice-row').click();
    await button(device, 'Ask a question').click();
  }
  async function ask(device) {
    await device.getByRole('textbox', { name: 'Your question' }).fill('When is my hearing?');
    await button(device, 'Send').click();
  }

  await openChat(page);
  for (let asked = 1; asked <= 20; asked++) {
    await ask(page);
    await expect(page.getByTestId('reply')).toHaveCount(asked);
  }
  await expect(page.getByText('No more free questions today')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await button(page, 'See Plus').click();
  await expect(heading(page, 'Plus')).toBeVisible();

  const other = await newDevice();
  await openChat(other);
  await ask(other);
  await expect(other.getByText('No more free questions today').last()).toBeVisible();
  await expect(other.getByTestId('reply')).toHaveCount(0);
});
