import { eraseDevice, openVault } from '../../src/services/store/lifecycle';
import { readPages, readWholeFacts } from '../../src/services/store/noticeFiles';
import { addNotice, markDate, replacePages } from '../../src/services/store/notices';
import { deleteRecord, flush, saveRecord, writeRecords } from '../../src/services/store/records';
import { recordsWritten } from '../../src/services/store/tables';
import { settle, startTestApp } from '../support/app';
import { storage } from '../support/files';
import { keychain } from '../support/keychain';
import { hearing, page } from '../support/letters';

const receipt = { id: 'r', createdAt: 1, value: 'ABC1234567890', label: '' };
const question = (noticeId) => ({ id: 'm', noticeId, createdAt: 1, role: 'user', text: 'Where?', state: 'done' });
const vaultFiles = () => [...storage.files.keys()].filter((uri) => uri.includes('/vault/'));
const addHearing = (app) => app.run(addNotice({ pages: [page()], facts: hearing('2027-06-01') }));

test('a notice opens whole after an update has moved the app and cleared its cache', async () => {
  const id = await addHearing(await startTestApp());
  const before = storage.documents;
  storage.documents = 'file:///after-update/Documents';
  storage.files = new Map(vaultFiles().map((uri) => [uri.replace(before, storage.documents), storage.files.get(uri)]));

  const app = await startTestApp();
  const notice = app.state().notices[id];
  expect(Buffer.from((await app.run(readPages(id, notice.pages)))[0].bytes).toString()).toBe('a photographed page');
  expect(await app.run(readWholeFacts(notice))).toEqual(hearing('2027-06-01'));
});

test('one change writes one record, however many there are', async () => {
  const app = await startTestApp();
  for (let count = 0; count < 5; count++) await addHearing(app);
  storage.writes = 0;
  await app.run(markDate(Object.keys(app.state().notices)[0], 'confirmedDateIds', 'hearing', true));
  await settle(1000);
  expect(storage.writes).toBe(1);
});

test('a change that nobody waits for is saved too', async () => {
  const app = await startTestApp();
  await app.run(recordsWritten({ put: [{ kind: 'receipts', record: { ...receipt, updatedAt: 1 } }] }));
  await settle(1000);
  expect((await startTestApp()).state().receipts.r.value).toBe('ABC1234567890');
});

test('a failed read is reported, and nothing is written until a read succeeds', async () => {
  const id = await addHearing(await startTestApp());
  const before = new Map(storage.files);
  storage.unreadable = true;

  const app = await startTestApp();
  expect(app.state().session.vault).toBe('unreadable');
  expect(await app.run(saveRecord('receipts', receipt))).toBe(false);
  await settle(1000);
  expect(storage.files).toEqual(before);

  storage.unreadable = false;
  await app.run(openVault());
  expect(Object.keys(app.state().notices)).toEqual([id]);
});

test('on a full disk a change is reported, the old record stays, and it is saved once there is room', async () => {
  const app = await startTestApp();
  await app.run(saveRecord('receipts', { ...receipt, label: 'old' }));
  storage.full = true;
  expect(await app.run(saveRecord('receipts', { ...receipt, label: 'new' }))).toBe(false);
  expect(app.state().session.saveFailed).toBe(true);
  expect((await startTestApp()).state().receipts.r.label).toBe('old');

  storage.full = false;
  expect(await app.run(flush())).toBe(true);
  expect((await startTestApp()).state().receipts.r.label).toBe('new');
});

test('on a full disk a new notice is refused whole, and deleting still works', async () => {
  const app = await startTestApp();
  const id = await addHearing(app);
  storage.full = true;
  expect(await addHearing(app)).toBeUndefined();
  expect(await app.run(deleteRecord('notices', id))).toBe(true);
  expect(vaultFiles()).toEqual([]);
});

test('deleting a notice leaves no bytes of it, its replaced pages or its questions', async () => {
  const app = await startTestApp({ online: false });
  const id = await addHearing(app);
  const files = vaultFiles().length;
  await app.run(replacePages(id, [page('retaken')]));
  expect(vaultFiles()).toHaveLength(files);
  await app.run(saveRecord('messages', question(id)));

  await app.run(deleteRecord('notices', id));
  expect(vaultFiles()).toEqual([]);
});

test("an account's record leaves a tombstone with no content, later than the record even on a slow clock", async () => {
  const app = await startTestApp({ online: false });
  const updatedAt = Date.now() + 1_000_000;
  await app.run(writeRecords({ put: [{ kind: 'receipts', record: { ...receipt, owner: 'user', updatedAt } }] }));
  await app.run(deleteRecord('receipts', 'r'));
  expect(app.state().tombstones).toEqual({ r: { id: 'r', kind: 'receipts', owner: 'user', updatedAt: updatedAt + 1 } });
});

test('erasing leaves no bytes, changes the key, and the app goes on working', async () => {
  const app = await startTestApp();
  await addHearing(app);
  const key = keychain.get('vault-key');

  expect(await app.run(eraseDevice())).toBe(true);
  await settle(1000);
  expect(vaultFiles()).toEqual([]);
  expect(keychain.get('vault-key')).not.toBe(key);
  expect(app.state().notices).toEqual({});
  expect(await app.run(saveRecord('receipts', receipt))).toBe(true);
});
