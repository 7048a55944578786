import { ONLY, type Address, type Entry, type Kind, type RecordOf, type SyncedKind } from '../../utils/records';
import { recordsWritten, type Changes } from './tables';
import type { AppThunk, RootState } from './types';

// Each of these changes the state at once, and resolves to whether the change has reached the disk. One that has not
// stays in memory, is shown as unsaved and is tried again.

type Saved = AppThunk<Promise<boolean>>;
type Fields<K extends SyncedKind> = {
  [Each in SyncedKind]: Omit<RecordOf<Each>, 'updatedAt' | 'owner' | 'unsynced'>;
}[K];
type Patch<Whole> = { [Field in keyof Whole]?: Readonly<Whole[Field]> };

const entryOf = (kind: Kind, record: object) => ({ kind, record }) as Entry;

/** Always later than the version before, so that a slow clock cannot lose an edit in a sync. */
const stampAfter = (previous?: { updatedAt: number }) => Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);

export const flush =
  (): Saved =>
  (_, __, { saver }) =>
    saver.flush();

/** Puts and drops records as they are, with no new stamp and no tombstone. */
export const writeRecords =
  (changes: Changes): Saved =>
  (dispatch) => {
    dispatch(recordsWritten(changes));
    return dispatch(flush());
  };

/** Saves the only record of its kind, such as the settings. */
export const saveSingle = <K extends Kind>(kind: K, fields: Omit<RecordOf<K>, 'id'>) =>
  writeRecords({ put: [entryOf(kind, { ...fields, id: ONLY })] });

/** Adds a record of the user's, or replaces the one with its id. */
export const saveRecord =
  <K extends SyncedKind>(kind: K, fields: Fields<K>): Saved =>
  (dispatch, getState) => {
    const { tombstones, [kind]: table } = getState();
    const previous = table[fields.id] ?? tombstones[fields.id];
    const record = { ...fields, owner: previous?.owner, updatedAt: stampAfter(previous), unsynced: true };
    return dispatch(writeRecords({ put: [entryOf(kind, record)], drop: [{ kind: 'tombstones', id: fields.id }] }));
  };

/** Does nothing to a record that has been deleted meanwhile. */
export const changeRecord =
  <K extends SyncedKind, const Change extends Patch<Fields<K>>>(
    kind: K,
    id: string,
    change: (record: RecordOf<K>) => Change,
  ): Saved =>
  async (dispatch, getState) => {
    const record = getState()[kind][id] as RecordOf<K> | undefined;
    return !!record && dispatch(saveRecord(kind, { ...record, ...change(record) } as Fields<K>));
  };

/** A record, and those that cannot outlive it. */
export function withDependents(state: RootState, address: Address<SyncedKind>): Address<SyncedKind>[] {
  if (address.kind !== 'notices') return [address];
  const messages = Object.values(state.messages).filter(({ noticeId }) => noticeId === address.id);
  return [address, ...messages.map(({ id }) => ({ kind: 'messages' as const, id }))];
}

/** A notice takes its files, messages and reminders with it. Only an account's records leave a tombstone. */
export const deleteRecord =
  (kind: SyncedKind, id: string): Saved =>
  (dispatch, getState) => {
    const drop = withDependents(getState(), { kind, id });
    const put = drop.flatMap((address): Entry[] => {
      const record = getState()[address.kind][address.id];
      if (!record?.owner) return [];
      return [{ kind: 'tombstones', record: { ...address, owner: record.owner, updatedAt: stampAfter(record) } }];
    });
    return dispatch(writeRecords({ put, drop }));
  };
