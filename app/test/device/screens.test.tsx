import { fireEvent, screen } from '@testing-library/react-native';
import { setReminder } from '../../src/services/scheduler/reminders';
import { addNotice } from '../../src/services/store/notices';
import { renderApp, settle, startTestApp } from '../support/app';
import { storage } from '../support/files';
import { hearing, page } from '../support/letters';
import { centre } from '../support/notifications';

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle(100);
}

async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle(100);
}

test('Acceptance check 6: a receipt number is saved in capitals, and a malformed one is refused', async () => {
  const app = await startTestApp();
  await renderApp(app, '/receipts');
  await press('Add a receipt number');
  await type('Receipt number', 'AB12');
  await press('Save');
  expect(screen.getByText(/3 English letters and then 10 digits/)).toBeTruthy();
  expect(app.state().receipts).toEqual({});

  await type('Receipt number', 'abc1234567890');
  await press('Save');
  expect(screen.getByText('ABC1234567890')).toBeTruthy();
});

test('a form that could not be saved stays open, and saving again makes one record', async () => {
  const app = await startTestApp();
  await renderApp(app, '/receipts');
  await press('Add a receipt number');
  await type('Receipt number', 'abc1234567890');
  storage.full = true;
  await press('Save');
  expect(screen.getByDisplayValue('abc1234567890')).toBeTruthy();

  storage.full = false;
  await press('Save');
  expect(Object.keys((await startTestApp()).state().receipts)).toHaveLength(1);
});

test('notices are found by title and by status', async () => {
  const app = await startTestApp({ online: false });
  await app.run(addNotice({ facts: hearing('2027-06-01') }));
  await app.run(addNotice({ pages: [page()] }));
  await renderApp(app, '/letters');
  expect(screen.getAllByTestId('notice-row')).toHaveLength(2);

  await type('Search by name', 'HEARING');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/Explained/);
  await type('Search by name', '');
  await press('Waiting', 'radio');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/New letter/);
});

test('agreeing that a hearing was moved passes its reminders to the new date', async () => {
  const app = await startTestApp();
  await app.run(setReminder(await app.run(addNotice({ facts: hearing('2027-06-10') })), 'hearing', true));
  await settle(1000);
  await app.run(addNotice({ facts: hearing('2027-08-10') }));
  await renderApp(app);

  await press('Yes, it was moved or cancelled');
  expect([...centre.waiting.values()].map(({ trigger }) => trigger.month)).toEqual([8, 8]);
  expect(screen.queryByText(/June 10/)).toBeNull();
});

test('with notifications refused, a due reminder shows on Home', async () => {
  centre.answer = 'denied';
  const app = await startTestApp();
  await app.run(setReminder(await app.run(addNotice({ facts: hearing('2027-03-11') })), 'hearing', true));
  jest.setSystemTime(new Date(2027, 2, 4, 12));
  await renderApp(await startTestApp());
  expect(screen.getByText(/Notifications are off/)).toBeTruthy();
});
