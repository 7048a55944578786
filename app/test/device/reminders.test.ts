import { addDays } from '@notice/core';
import { setReminder } from '../../src/services/scheduler/reminders';
import { eraseDevice } from '../../src/services/store/lifecycle';
import { addNotice, editFacts, markDate } from '../../src/services/store/notices';
import { deleteRecord, saveSingle } from '../../src/services/store/records';
import { selectTimeline } from '../../src/services/store/selectors';
import { moveApp, startTestApp, TODAY } from '../support/app';
import { storage } from '../support/files';
import { hearing } from '../support/letters';
import { centre } from '../support/notifications';

const two = (number) => String(number).padStart(2, '0');
const scheduled = () =>
  [...centre.waiting.values()]
    .map(({ trigger: t }) => `${t.year}-${two(t.month)}-${two(t.day)} ${two(t.hour)}:${two(t.minute)}`)
    .sort();

async function remindOf(app, day) {
  const id = await app.run(addNotice({ facts: hearing(day) }));
  await app.run(setReminder(id, 'hearing', true));
  return id;
}

test('Acceptance check 4: a date 10 days out gets reminders 7 days and 1 day before, at 09:00', async () => {
  await remindOf(await startTestApp(), addDays(TODAY, 10));
  expect(scheduled()).toEqual(['2027-03-04 09:00', '2027-03-10 09:00']);
});

test('Acceptance check 11: deleting a notice cancels its reminders and takes it off the timeline', async () => {
  const app = await startTestApp();
  const id = await remindOf(app, '2027-03-11');
  expect(scheduled()).toHaveLength(2);
  expect(selectTimeline(app.state()).map(({ type }) => type)).toEqual(['date', 'today', 'notice']);
  centre.shown = new Map([[...centre.waiting][0]]);

  await app.run(deleteRecord('notices', id));
  expect(scheduled()).toEqual([]);
  expect(centre.shown.size).toBe(0);
  expect(selectTimeline(app.state())).toEqual([]);
});

test('editing the date or the lead days reschedules; retiring the date or erasing cancels', async () => {
  const app = await startTestApp();
  const id = await remindOf(app, '2027-03-11');
  await app.run(editFacts(id, hearing('2027-03-20')));
  expect(scheduled()).toEqual(['2027-03-13 09:00', '2027-03-19 09:00']);
  await app.run(saveSingle('settings', { leadDays: [3] }));
  expect(scheduled()).toEqual(['2027-03-17 09:00']);

  await app.run(markDate(id, 'retiredDateIds', 'hearing', true));
  expect(scheduled()).toEqual([]);
  await app.run(markDate(id, 'retiredDateIds', 'hearing', false));
  expect(scheduled()).toHaveLength(1);
  await app.run(eraseDevice());
  expect(scheduled()).toEqual([]);
});

test('a past date gets none, and a date past every lead day gets one', async () => {
  const app = await startTestApp();
  await remindOf(app, '2027-02-28');
  expect(scheduled()).toEqual([]);
  await remindOf(app, '2027-03-02');
  expect(scheduled()).toEqual(['2027-03-02 09:00']);
});

test('of 66 reminders the soonest 64 are set, and the rest once there is room', async () => {
  const app = await startTestApp();
  for (let index = 32; index >= 0; index--) await remindOf(app, addDays(TODAY, 10 + 10 * index));
  expect(scheduled()).toHaveLength(64);
  expect(scheduled().at(-1)).toBe(`${addDays(TODAY, 319)} 09:00`);

  jest.setSystemTime(new Date(2027, 2, 12, 12));
  await moveApp('background', 'active');
  expect(scheduled()).toHaveLength(64);
  expect(scheduled().at(-1)).toBe(`${addDays(TODAY, 329)} 09:00`);
});

test('a reminder says nothing of immigration, is true when it is late, and is not cancelled for being late', async () => {
  await remindOf(await startTestApp(), '2027-03-11');
  const { title, body } = [...centre.waiting.values()][0].content;
  expect(body).toContain('March 11');
  expect(title + body).not.toMatch(/court|hearing|immigration|notice|today|tomorrow|days/i);

  jest.setSystemTime(new Date(2027, 2, 4, 10));
  await moveApp('background', 'active');
  expect(scheduled()).toHaveLength(2);
});

test('reminders are set once a refused permission is granted', async () => {
  centre.answer = 'denied';
  const app = await startTestApp();
  await remindOf(app, '2027-03-11');
  expect(app.state().session.notifications).toBe('denied');
  expect(scheduled()).toEqual([]);

  centre.permission = 'granted';
  await moveApp('background', 'active');
  expect(scheduled()).toHaveLength(2);
});

test('a vault that fails to open leaves the reminders as they are', async () => {
  await remindOf(await startTestApp(), '2027-03-11');
  storage.unreadable = true;
  await startTestApp();
  await moveApp('background', 'active');
  expect(scheduled()).toHaveLength(2);
});
