import { screen } from '@testing-library/react-native';
import { setReminder } from '../../src/services/scheduler/reminders';
import { addNotice, markDate } from '../../src/services/store/notices';
import { renderApp, settle, startTestApp, TODAY } from '../support/app';
import { storage } from '../support/files';
import { press, type } from '../support/gestures';
import { hearing, page } from '../support/letters';
import { centre } from '../support/notifications';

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

test('a letter in doubt says so in every list, and its date does until the user has checked it', async () => {
  const app = await startTestApp();
  const id = await app.run(
    addNotice({ facts: hearing('2027-06-01', { doubts: [{ reason: 'page-blurry', page: 1 }] }) }),
  );
  await app.run(addNotice({ facts: hearing('2027-06-01', { kind: 'unreadable', dates: [], confidence: 0 }) }));
  await renderApp(app);
  expect(screen.getByTestId('date-row')).toHaveTextContent(/Check your letter/);
  await app.run(markDate(id, 'confirmedDateIds', 'hearing', true));
  expect(screen.getByTestId('date-row')).not.toHaveTextContent(/Check your letter/);

  await press('All notices');
  await press('Check your letter', 'radio');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/Short court hearing.*Check your letter/s);
  await press('Not explained', 'radio');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/could not read/);
  expect(screen.queryByText('Explained')).toBeNull();
});

test('a letter is given a person, who shows by its date, outlives a restart and can be searched for', async () => {
  const app = await startTestApp();
  await app.run(addNotice({ facts: hearing('2027-07-01', { aNumbers: ['000333444'] }) }));
  const view = await renderApp(app, `/letters/${await app.run(addNotice({ facts: hearing(TODAY) }))}`);
  await press('Whose letter is this?');
  await type('A first name or a nickname', ' Zoé ');
  await press('Save');
  view.unmount();

  await renderApp(await startTestApp());
  expect(screen.getAllByTestId('date-row')[0]).toHaveTextContent(/ZoéToday/);
  await press('All notices');
  await type('Search by name', 'zoe master');
  expect(screen.getByTestId('notice-row')).toHaveTextContent(/Zoé/);
  await type('Search by name', 'A000-333-444');
  expect(screen.getByTestId('notice-row')).not.toHaveTextContent(/Zoé/);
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
