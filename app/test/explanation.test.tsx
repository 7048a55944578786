import { compose, LANGUAGES } from '@notice/core';
import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import english from '../../core/locales/en';
import headings from '../locales/en/explanation.json';
import { addNotice, setPerson } from '../src/services/store/notices';
import { spokenExplanation } from '../src/utils/spoken';
import { splitTitle } from '../src/utils/titles';
import { renderApp, startTestApp, TODAY } from './support/app';
import { press } from './support/gestures';
import { dated, hearing } from './support/letters';

async function open(facts) {
  const app = await startTestApp();
  const id = await app.run(addNotice({ facts }));
  await renderApp(app, `/letters/${id}`);
  return { app, id };
}

const place = { text: '1 Sample Street', page: 1 };

test('a hearing and its place stand with the deadline that comes before it', async () => {
  const dates = [dated('deadline', '2027-04-01'), dated('deadline', '2027-05-03'), dated('hearing', '2027-06-01')];
  await open(hearing('2027-06-01', { dates, place }));
  expect(screen.getByTestId('key-date')).toHaveTextContent(/April 1, 2027/);
  expect(screen.getByTestId('key-date')).not.toHaveTextContent(/Sample Street/);
  expect(screen.getByTestId('meeting-date')).toHaveTextContent(/June 1, 2027.*1 Sample Street.*Check the address/);
  expect(screen.getByTestId('other-date')).toHaveTextContent(/May 3, 2027/);
});

test('with two meetings, the one place is given to neither', async () => {
  await open(
    hearing('2027-06-01', { dates: [dated('appointment', '2027-04-01'), dated('hearing', '2027-06-01')], place }),
  );
  for (const card of ['key-date', 'meeting-date'])
    expect(screen.getByTestId(card)).not.toHaveTextContent(/Sample Street/);
  expect(screen.getByText(place.text)).toBeTruthy();
});

test('the phone number in a step can be dialled', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(hearing('2027-06-01'));
  await press(/^Call /);
  expect(openURL).toHaveBeenCalledWith('tel:18008987180');
});

test('a warning that asks for a date has the button that adds it', async () => {
  await open(hearing('2027-06-01', { doubts: [{ reason: 'date-unreadable' }] }));
  expect(within(screen.getByTestId('uncertainty')).getByRole('button', { name: 'Add a date' })).toBeTruthy();
});

test('the application is named at the top, and on the receipt number that is saved', async () => {
  const approval = { kind: 'uscis-approval', dates: [], application: 'I-765', receiptNumbers: ['IOE0123456789'] };
  const { app, id } = await open(hearing('2027-06-01', approval));
  expect(screen.getByTestId('letter-heading')).toHaveTextContent(/Work permit/);
  await app.run(setPerson(id, 'Ana'));
  await press('Save this number');
  expect(Object.values(app.state().receipts)).toMatchObject([{ value: 'IOE0123456789', label: 'Ana · Work permit' }]);
});

test('things that a letter offers as choices are not shown as all required', async () => {
  const bring = [{ text: 'Bring a passport or a green card.', page: 1, ids: ['passport', 'green-card'] }];
  await open(hearing('2027-06-01', { bring }));
  expect(screen.getByText(/Some may be choices/)).toBeTruthy();
});

test('the voice gives a standing date first, and says of a moved one that it was moved', () => {
  const [moved, standing] = [dated('hearing', '2027-04-01'), dated('deadline', '2027-05-03')];
  const explanation = compose(hearing('2027-04-01', { dates: [moved, standing] }), english, {
    language: 'en',
    today: TODAY,
  });
  const spoken = spokenExplanation(explanation, [moved.id], { ...headings, retired: 'It was moved.', itemsNamed: '' });
  expect(spoken.join('|')).toMatch(
    /date that matters\|Deadline\|Monday, May 3.*It was moved\.\|Court hearing\|Thursday, April 1/,
  );
});

test.each([
  ['Asylum interview', 'Asylum interview', undefined],
  ['Your visa is refused for now (Section 221(g))', 'Your visa is refused for now', 'Section 221(g)'],
  ['Permissão (parole) terminando (Termination of Parole)', 'Permissão (parole) terminando', 'Termination of Parole'],
])('"%s" is split into plain words and the official name', (title, plain, official) => {
  expect(splitTitle(title)).toEqual({ plain, official });
});

test.each(LANGUAGES)('in "%s", the plain words alone tell every kind apart', (language) => {
  const titles = Object.values(require(`../../core/locales/${language}/kinds.json`)).map(
    ({ title }) => splitTitle(title).plain,
  );
  expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
});
