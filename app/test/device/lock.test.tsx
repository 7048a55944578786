import { fireEvent, screen } from '@testing-library/react-native';
import { turnLockOn, unlockWithPin } from '../../src/services/lock';
import { onErrand } from '../../src/services/lock/errand';
import { saveRecord } from '../../src/services/store/records';
import { selectLocked } from '../../src/services/store/selectors';
import { moveApp, renderApp, settle, startTestApp } from '../support/app';
import { keychain } from '../support/keychain';

const NUMBER = 'ABC1234567890';
const LOCKED = 'This app is locked';

async function withLock(pin = undefined) {
  const app = await startTestApp();
  await app.run(saveRecord('receipts', { id: 'r', createdAt: 1, value: NUMBER, label: '' }));
  await app.run(turnLockOn(pin));
  return app;
}

async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle(1000);
}

test('Acceptance check 7: after the background, the lock screen hides everything until it is unlocked', async () => {
  const app = await withLock();
  await renderApp(app, '/receipts');
  expect(screen.getByText(NUMBER)).toBeTruthy();

  await moveApp('inactive');
  expect(screen.getByTestId('cover')).toBeTruthy();
  await moveApp('background', 'active');
  expect(screen.getByText(LOCKED)).toBeTruthy();
  expect(screen.queryByText(NUMBER, { includeHiddenElements: true })).toBeNull();
  expect(app.authenticator.setShielded).toHaveBeenLastCalledWith(true);

  app.authenticator.authenticate.mockResolvedValue('passed');
  await press('Unlock');
  expect(screen.getByText(NUMBER)).toBeTruthy();
});

test('locking closes a question that was open', async () => {
  await renderApp(await withLock(), '/receipts');
  await press('Delete');
  expect(screen.getByText('Delete this number?')).toBeTruthy();
  await moveApp('background', 'active');
  expect(screen.queryByText('Delete this number?')).toBeNull();
});

test('the unlock prompt, which makes the app inactive, is shown once', async () => {
  const app = await withLock();
  await renderApp(app, '/receipts');
  let answer;
  app.authenticator.authenticate.mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  await moveApp('background', 'active', 'inactive');
  answer('passed');
  await moveApp('active');

  expect(screen.getByText(NUMBER)).toBeTruthy();
  expect(app.authenticator.authenticate).toHaveBeenCalledTimes(1);
});

test('when a prompt hangs, it can be asked for again and the rights guide opens', async () => {
  const app = await withLock();
  await renderApp(app, '/receipts');
  app.authenticator.authenticate.mockImplementation(() => new Promise(() => {}));
  await moveApp('background', 'active');
  await press('Unlock');
  expect(app.authenticator.authenticate).toHaveBeenCalledTimes(2);

  await press('Know your rights');
  expect(screen.getByRole('heading', { name: /know your rights/i })).toBeTruthy();
});

test('coming back from the camera does not lock, unless it took long or never opened', async () => {
  for (const [before, away, locked] of [
    [0, 60_000, false],
    [0, 600_000, true],
    [60_000, 0, true],
  ]) {
    const app = await withLock();
    void onErrand(() => new Promise(() => {}));
    await settle(before);
    await moveApp('background');
    await settle(away);
    await moveApp('active');
    expect(selectLocked(app.state())).toBe(locked);
  }
});

test('five wrong PINs bring a wait of 30 seconds that outlives a restart', async () => {
  await withLock('1234');
  let app = await startTestApp();
  expect(selectLocked(app.state())).toBe(true);
  for (let tries = 0; tries < 5; tries++) expect(await app.run(unlockWithPin('0000'))).toBe('failed');

  app = await startTestApp();
  await settle(29_000);
  expect(await app.run(unlockWithPin('1234'))).toBe('waiting');
  await settle(1000);
  expect(await app.run(unlockWithPin('1234'))).toBe('passed');
  expect(selectLocked(app.state())).toBe(false);
});

test('with the key gone, the user is told and can start again', async () => {
  await withLock();
  keychain.clear();
  await renderApp(await startTestApp(), '/receipts');
  expect(screen.getByText(/The key to your notices is not on this device/)).toBeTruthy();

  await press('Delete all data');
  await press('Delete all data');
  expect(screen.getByText('No notices yet')).toBeTruthy();
});
