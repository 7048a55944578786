import { unzipSync, zipSync } from 'fflate/browser';
import { importBackup } from '../../src/services/backup/read';
import { writeBackup } from '../../src/services/backup/write';
import { turnLockOn } from '../../src/services/lock';
import { setReminder } from '../../src/services/scheduler/reminders';
import { eraseDevice } from '../../src/services/store/lifecycle';
import { readPages, readWholeFacts } from '../../src/services/store/noticeFiles';
import { addNotice } from '../../src/services/store/notices';
import { saveRecord, saveSingle } from '../../src/services/store/records';
import { settle, startTestApp } from '../support/app';
import { hearing, page } from '../support/letters';
import { centre } from '../support/notifications';

const receipt = { id: 'r', createdAt: 1, value: 'ABC1234567890', label: 'إذن العمل' };
const plan = {
  contacts: [{ role: 'Sister', phone: '555-0100' }],
  childcareNote: '',
  documentsLocation: '',
  updatedAt: 1,
};

async function exported() {
  const app = await startTestApp();
  const id = await app.run(
    addNotice({ pages: [page('first page'), page('second page')], facts: hearing('2027-06-01') }),
  );
  await app.run(setReminder(id, 'hearing', true));
  await app.run(saveRecord('receipts', receipt));
  await app.run(saveRecord('events', { id: 'e', createdAt: 1, date: '2025-08-04', title: 'Arrived' }));
  await app.run(
    saveRecord('messages', { id: 'm', noticeId: id, createdAt: 1, role: 'user', text: 'Where?', state: 'done' }),
  );
  await app.run(saveSingle('familyPlan', plan));
  await app.run(saveSingle('settings', { leadDays: [3] }));
  await app.run(turnLockOn('1234'));

  const pieces = [];
  expect(await app.run(writeBackup((bytes) => pieces.push(bytes)))).toEqual({ complete: true });
  await app.run(eraseDevice());
  return { app, id, zip: new Uint8Array(Buffer.concat(pieces)) };
}

test('a copy brings everything back but the lock', async () => {
  const { app, id, zip } = await exported();
  expect(await app.run(importBackup(zip))).toBe('imported');

  const { state, run } = await startTestApp();
  const notice = state().notices[id];
  expect(await run(readWholeFacts(notice))).toEqual(hearing('2027-06-01'));
  const pages = await run(readPages(id, notice.pages));
  expect(pages.map(({ bytes }) => Buffer.from(bytes).toString())).toEqual(['first page', 'second page']);
  expect(state()).toMatchObject({
    receipts: { r: receipt },
    events: { e: { title: 'Arrived' } },
    messages: { m: { text: 'Where?' } },
    familyPlan: { only: plan },
    settings: { only: { leadDays: [3] } },
  });
  expect(state().lock).toEqual({});
  expect(centre.waiting.size).toBe(1);
});

test('importing twice adds nothing, and does not undo a later edit', async () => {
  const { app, zip } = await exported();
  await app.run(importBackup(zip));
  await settle(1000);
  await app.run(saveRecord('receipts', { ...receipt, label: 'edited' }));
  await app.run(importBackup(zip));
  expect(Object.keys(app.state().notices)).toHaveLength(1);
  expect(app.state().receipts.r.label).toBe('edited');
});

test('a file that is cut short, damaged, foreign or newer changes nothing', async () => {
  const { app, id, zip } = await exported();
  const rezipped = (changes) => zipSync({ ...unzipSync(zip), ...changes });
  for (const file of [
    new Uint8Array(),
    page().bytes,
    zip.subarray(0, zip.length - 100),
    rezipped({ [`pages/${id}/2.jpg`]: page('other bytes').bytes }),
    rezipped({ 'records.json': page('{"version":1}').bytes }),
  ])
    expect(await app.run(importBackup(file))).toBe('not-a-copy');
  expect(await app.run(importBackup(rezipped({ 'records.json': page('{"version":2}').bytes })))).toBe('newer-format');
  expect([app.state().notices, app.state().receipts]).toEqual([{}, {}]);
});
