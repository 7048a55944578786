import { randomUUID } from 'node:crypto';
import { bareFacts } from '@notice/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { readWholeFacts } from '../../../app/src/services/store/noticeFiles';
import { addNotice, editFacts, markDate, replacePages } from '../../../app/src/services/store/notices';
import { changeRecord, deleteRecord, saveRecord } from '../../../app/src/services/store/records';
import { claimRecords, removeSynced } from '../../../app/src/services/sync/owners';
import { users } from '../../src/services/db/tables/accounts';
import { pages, records } from '../../src/services/db/tables/sync';
import { newUser, notice, pullAll } from '../support/accounts';
import { newDevice } from '../support/device';
import { testServer } from '../support/server';

vi.mock('expo-crypto', () => import('node:crypto'));

const YEAR_MS = 365 * 86_400_000;
const hearing = { id: 'd1', role: 'hearing', date: '2027-06-01', printed: 'June 1, 2027' };
const FACTS = {
  ...bareFacts('court-hearing-master'),
  dates: [hearing],
  lines: [{ text: 'You must appear.', page: 1 }],
};

let server, user, phone, laptop;
beforeAll(async () => (server = await testServer()));
beforeEach(async () => {
  [user, phone, laptop] = await Promise.all([newUser(server, { plus: true }), newDevice(), newDevice()]);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const photo = (text) => ({ bytes: Buffer.from(text), mime: 'image/jpeg' });
const letter = (fields) => addNotice({ pages: [photo(randomUUID())], facts: FACTS, ...fields });
const receipt = (id, label) => saveRecord('receipts', { id, createdAt: 1, value: 'ABC1234567890', label });
const question = (noticeId, state = 'done') =>
  saveRecord('messages', { id: randomUUID(), noticeId, createdAt: 1, role: 'user', text: 'When?', state });

async function syncInTurn(...devices) {
  for (const device of devices) expect(await device.sync(user)).toBeUndefined();
}

async function withClock(offset, act) {
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + offset);
  await act();
  clock.mockRestore();
}

async function emptyAccount() {
  const { db } = server.services;
  for (const table of [records, pages]) await db.delete(table).where(eq(table.userId, user.account.id));
  await db.update(users).set({ lastChange: 0 }).where(eq(users.id, user.account.id));
}

/** Each takes the id of one of the device's notices, if it has any, and a number. */
const EDITS = {
  add: () => letter(),
  delete: (id) => id && deleteRecord('notices', id),
  confirm: (id, n) => id && markDate(id, 'confirmedDateIds', `d${n}`, true),
  correct: (id, n) =>
    id && editFacts(id, { ...FACTS, dates: [{ ...hearing, date: `2027-07-1${n}`, userEdited: true }] }),
  ask: (id) => id && question(id),
  retake: (id) =>
    id &&
    (async (dispatch) => {
      await dispatch(replacePages(id, [photo(randomUUID())]));
      await dispatch(changeRecord('notices', id, () => ({ status: 'explained' })));
    }),
  saveReceipt: (_, n) => receipt(`r${n % 2}`, randomUUID()),
  deleteReceipt: (_, n) => deleteRecord('receipts', `r${n % 2}`),
};

test(
  'two devices that edit and delete offline, with wrong clocks and lost replies, always converge',
  { timeout: 600_000 },
  async () => {
    const edit = fc.record({ who: fc.nat(1), edit: fc.constantFrom(...Object.keys(EDITS)), n: fc.nat(5) });
    // During call number `at`, its reply is lost, or the user edits, or the other device syncs.
    const sync = fc.record({
      who: fc.nat(1),
      at: fc.nat(4),
      trouble: fc.oneof(fc.constantFrom('none', 'lost', 'race'), edit),
    });
    const steps = fc.array(fc.oneof(edit, edit, sync), { minLength: 8, maxLength: 24, size: 'max' });

    const converges = fc.asyncProperty(steps, fc.constantFrom(0, YEAR_MS, -YEAR_MS), async (steps, skew) => {
      await emptyAccount();
      const devices = [await newDevice(), await newDevice()];
      await devices[0].run(letter());
      await syncInTurn(...devices);

      function apply({ who, edit, n }) {
        const ids = Object.keys(devices[who].state().notices);
        const thunk = EDITS[edit](ids[n % ids.length], n);
        return thunk && withClock(who * skew, () => devices[who].run(thunk));
      }

      for (const step of steps) {
        const { who, at, trouble } = step;
        let calls = 0;
        async function around(send) {
          if (calls++ !== at) return send();
          if (trouble === 'race') await devices[1 - who].sync(user);
          if (trouble.edit) await apply(trouble);
          const reply = await send();
          return trouble === 'lost' ? undefined : reply;
        }
        await (step.edit ? apply(step) : devices[who].sync(user, around));
      }

      const newcomer = await newDevice();
      await syncInTurn(...devices, ...devices, newcomer);
      const expected = await devices[0].contents();
      expect(await devices[1].contents()).toEqual(expected);
      expect(await newcomer.contents()).toEqual(expected);
      expect(Object.values(expected).filter(({ unsynced }) => unsynced)).toEqual([]);
    });
    await fc.assert(converges, { seed: 2027, numRuns: Number(process.env.RUNS ?? 40), endOnFailure: true });
  },
);

test('a guest’s letter reaches the other device whole; the sample and queued work stay behind', async () => {
  const id = await phone.run(letter({ pages: [photo('one'), photo('two')] }));
  await phone.run(question(await phone.run(letter({ sample: true }))));
  await phone.run(letter({ facts: undefined }));
  await phone.run(question(id, 'queued'));
  await syncInTurn(phone, laptop);
  expect(await laptop.contents()).toEqual({ [id]: expect.objectContaining({ photos: ['one', 'two'] }) });
  expect(await laptop.run(readWholeFacts(laptop.state().notices[id]))).toEqual(FACTS);
});

test('an edit on a phone whose clock is years behind is not lost', async () => {
  await withClock(10 * YEAR_MS, () => laptop.run(receipt('r', 'first')));
  await syncInTurn(laptop, phone);
  await withClock(-10 * YEAR_MS, () => phone.run(receipt('r', 'second')));
  await syncInTurn(phone, laptop);
  expect(laptop.state().receipts.r.label).toBe('second');
});

test('a corrected date survives a later change made elsewhere to the same letter', async () => {
  const id = await phone.run(letter());
  await syncInTurn(phone, laptop);
  await phone.run(editFacts(id, { ...FACTS, dates: [{ ...hearing, date: '2027-06-07', userEdited: true }] }));
  const remind = changeRecord('notices', id, () => ({ reminders: [{ dateId: 'd1', since: 1 }] }));
  await withClock(60_000, () => laptop.run(remind));
  await syncInTurn(phone, laptop, phone);
  for (const device of [phone, laptop]) {
    const { facts, reminders } = device.state().notices[id];
    expect(facts.dates).toMatchObject([{ date: '2027-06-07', id: reminders[0].dateId }]);
  }
});

test('on a shared phone, one account’s letters and deletions never reach another', async () => {
  const [hers, deleted] = [await phone.run(letter()), await phone.run(letter())];
  await phone.run(claimRecords(user.account.id));
  await phone.run(deleteRecord('notices', deleted));
  await phone.run(question(hers));
  const his = await phone.run(letter());
  const other = await newUser(server, { plus: true });
  await phone.sync(other);
  expect((await pullAll(other)).map(({ id }) => id)).toEqual([his]);
});

test('signing out of a browser removes only what the account holds whole, and signing in brings it back', async () => {
  const whole = await laptop.run(letter());
  await laptop.run(question(whole));
  await syncInTurn(laptop);
  const withoutPage = await laptop.run(letter());
  let calls = 0;
  await laptop.sync(user, (send) => (++calls <= 4 ? send() : undefined));
  expect(laptop.state().notices[withoutPage].unsynced).toBeUndefined();
  await laptop.run(receipt('unsent', ''));

  await laptop.run(removeSynced(user.account.id));
  expect(Object.keys(await laptop.contents())).toEqual([withoutPage, 'unsent']);
  await syncInTurn(laptop);
  expect(Object.keys(await laptop.contents())).toHaveLength(4);
});

test('a record from a newer release is left for later, and holds back no other', async () => {
  await user.push([notice('future', { body: JSON.stringify({ version: 99, record: {} }) })]);
  await laptop.run(receipt('r', 'label'));
  await syncInTurn(laptop, phone);
  expect(Object.keys(await phone.contents())).toEqual(['r']);
  expect(phone.state().sync[user.account.id].cursor).toBe(0);
});

test('a server that was restored from an old backup gets everything again', async () => {
  await phone.run(letter());
  await syncInTurn(phone);
  await emptyAccount();
  await syncInTurn(phone, laptop);
  expect(await laptop.contents()).toEqual(await phone.contents());
});
