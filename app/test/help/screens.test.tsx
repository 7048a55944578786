import { LANGUAGES, loadWords } from '@notice/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';
import { updatePreferences } from '../../src/services/preferences';
import { renderApp, settle, startTestApp } from '../support/app';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('../../src/services/api/origin', () => ({ backendOrigin: () => 'https://backend.test' }));

const serve = (body) => fetch.mockImplementation(async () => Response.json(body));
async function press(text) {
  fireEvent.press(screen.getByText(text));
  await settle();
}

beforeEach(() => fetch.mockReset().mockRejectedValue(new Error('offline')));

const LAYOUT_MARKS = /[\u2060-\u2069]/g;
const textOf = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(''));

test.each(LANGUAGES)(
  'Acceptance check 1: a fresh install shows every rights section offline in %s',
  async (language) => {
    updatePreferences({ language, disclaimerAccepted: false });
    await renderApp(await startTestApp({ online: false }), '/rights');
    const drawn = textOf(screen.toJSON()).replace(LAYOUT_MARKS, '');
    for (const { title, points } of Object.values((await loadWords(language)).rights.sections))
      for (const text of [title, ...points]) expect(drawn).toContain(text.replace(LAYOUT_MARKS, ''));
    expect(fetch).not.toHaveBeenCalled();
  },
);

test("Acceptance check 12: the voice shortcut's link opens Rights directly", async () => {
  updatePreferences({ disclaimerAccepted: false });
  await renderApp(await startTestApp({ online: false }), 'rights');
  expect(screen.getByText('If officers are here now')).toBeTruthy();
});

test('a newer rights section is taken online and kept for offline', async () => {
  serve({ sections: [{ id: 'door', title: 'Door', body: 'A new point.', version: 99, revisedOn: '2027-02-20' }] });
  (await renderApp(await startTestApp(), '/rights')).unmount();
  await renderApp(await startTestApp({ online: false }), '/rights');
  expect(screen.getByText('A new point.')).toBeTruthy();
  expect(screen.getByText(/February 20, 2027/)).toBeTruthy();
});

test('the family plan keeps what was typed, with no save button', async () => {
  const view = await renderApp(await startTestApp({ online: false }), '/family-plan');
  await press('Add a person');
  fireEvent.changeText(screen.getAllByLabelText('Name and role')[0], 'Neighbor');
  fireEvent.changeText(screen.getAllByLabelText('Name and role')[1], 'Aunt Rosa');
  fireEvent.changeText(screen.getAllByLabelText('Phone number')[1], '4065550101');
  fireEvent.press(screen.getAllByText('Remove this person')[0]);
  await settle(1000);
  view.unmount();

  await renderApp(await startTestApp({ online: false }), '/family-plan');
  expect(screen.getByLabelText('Name and role').props.value).toBe('Aunt Rosa');
  expect(screen.getByLabelText('Phone number').props.value).toBe('4065550101');
});

test('legal help sends only the state, dials, and is shown offline with its date', async () => {
  const unknown = { orgType: null, city: null, courts: [], languages: [], freeOrLowCost: null, profileUrl: null };
  const entry = {
    id: '1',
    name: 'Invented Aid',
    state: 'MT',
    phone: '(406) 555-0101',
    source: 'A',
    asOf: '2027-01-04',
  };
  serve({ attorneys: [{ ...unknown, ...entry }] });
  const view = await renderApp(await startTestApp(), '/legal-help');
  await press('Any language');
  await press('Español');
  await press('Choose a state');
  await press('Montana');
  await settle(1000);
  expect(fetch.mock.lastCall[0]).toBe('https://backend.test/attorneys?state=MT');
  expect(screen.getByText(/Languages are not listed/)).toBeTruthy();
  view.unmount();

  await renderApp(await startTestApp({ online: false }), '/legal-help');
  expect(screen.getByText(/saved on March 1, 2027/)).toBeTruthy();
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Call (406) 555-0101');
  expect(open).toHaveBeenCalledWith('tel:4065550101');
});
