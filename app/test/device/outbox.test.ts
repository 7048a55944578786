import { setReminder } from '../../src/services/scheduler/reminders';
import { addNotice, editFacts, replacePages, retryNotice } from '../../src/services/store/notices';
import { deleteRecord } from '../../src/services/store/records';
import { settle, startTestApp } from '../support/app';
import { storage } from '../support/files';
import { dated, hearing, page } from '../support/letters';

const explained = (facts) => ({ ok: true, value: { facts } });
const problem = (kind, more = {}) => ({ ok: false, problem: { kind, temporary: kind !== 'refused', ...more } });
const scan = (app) => app.run(addNotice({ pages: [page()] }));

test('Acceptance check 3: a notice scanned offline is pending, and is explained on reconnection', async () => {
  const app = await startTestApp({ online: false });
  const id = await scan(app);
  expect(app.state().notices[id].status).toBe('pending');
  expect(app.explainNotice).not.toHaveBeenCalled();

  await app.setOnline(true);
  expect(app.state().notices[id].status).toBe('explained');
  expect(app.explainNotice).toHaveBeenCalledTimes(1);
});

test('a notice that was being read when the app closed is sent again', async () => {
  const id = await scan(await startTestApp({ explainNotice: () => new Promise(() => {}) }));
  expect((await startTestApp()).state().notices[id].status).toBe('explained');
});

test('a busy server is left alone for as long as it asks', async () => {
  const app = await startTestApp();
  app.explainNotice.mockResolvedValueOnce(problem('busy', { retryAfterMs: 20_000 }));
  const id = await scan(app);
  await app.setOnline(false);
  await app.setOnline(true);
  await settle(19_000);
  expect(app.explainNotice).toHaveBeenCalledTimes(1);

  await settle(1000);
  expect(app.state().notices[id].status).toBe('explained');
});

test('a server that cannot be reached never fails a notice', async () => {
  const app = await startTestApp({ explainNotice: jest.fn(async () => problem('offline')) });
  const id = await scan(app);
  await settle(600_000);
  expect(app.state().notices[id]).toMatchObject({ status: 'pending', failures: 0 });
  expect(app.explainNotice.mock.calls.length).toBeLessThan(20);
});

test('a letter that keeps breaking the server fails, and the next is explained', async () => {
  const app = await startTestApp({ online: false });
  const first = await scan(app);
  await settle(1);
  const second = await scan(app);
  app.explainNotice.mockImplementation(async ({ id }) =>
    id === first ? problem('server') : explained(hearing('2027-06-01')),
  );
  await app.setOnline(true);
  await settle(60_000);
  expect([first, second].map((id) => app.state().notices[id].status)).toEqual(['failed', 'explained']);
});

test('a refusal keeps its cause, and failures are counted across retries', async () => {
  const app = await startTestApp({ explainNotice: async () => problem('refused', { code: 'damaged', file: 1 }) });
  const id = await scan(app);
  await app.run(retryNotice(id));
  await app.run(retryNotice(id));
  expect(app.state().notices[id]).toMatchObject({
    status: 'failed',
    failures: 3,
    problem: { code: 'damaged', file: 1 },
  });
});

test('deleting a notice while it is read stops the upload, and its answer is dropped', async () => {
  const app = await startTestApp();
  let answer;
  app.explainNotice.mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  await app.run(deleteRecord('notices', await scan(app)));
  expect(app.explainNotice.mock.calls[0][0].signal.aborted).toBe(true);

  answer(explained(hearing('2027-06-01')));
  await settle();
  expect([...storage.files.keys()].filter((uri) => uri.includes('/vault/'))).toEqual([]);
});

test('a date that the user edited, and its reminder, outlive a new reading', async () => {
  const app = await startTestApp();
  const misread = hearing('2027-06-03');
  const id = await app.run(addNotice({ pages: [page()], facts: misread }));
  await app.run(editFacts(id, { ...misread, dates: [{ ...misread.dates[0], date: '2027-06-08', userEdited: true }] }));
  await app.run(setReminder(id, 'hearing', true));

  const deadline = dated('deadline', '2027-05-01', { id: 'hearing' });
  app.explainNotice.mockResolvedValue(explained({ ...misread, dates: [deadline, dated('hearing', '2027-06-03')] }));
  await app.run(replacePages(id, [page('retaken')]));

  const { facts, reminders } = app.state().notices[id];
  expect(facts.dates.map(({ date }) => date)).toEqual(['2027-06-08', '2027-05-01']);
  expect(reminders.map(({ dateId }) => facts.dates.find((date) => date.id === dateId).date)).toEqual(['2027-06-08']);
});
