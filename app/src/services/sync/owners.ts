import { SYNCED_KINDS, type Entry, type RecordOf, type SyncedKind } from '../../utils/records';
import { withDependents, writeRecords } from '../store/records';
import type { AppThunk, RootState } from '../store/types';
import type { PagePlace } from './types';

export type Synced = Entry<SyncedKind>;
export type Change = Synced | Entry<'tombstones'>;

const everyRecord = (state: RootState) =>
  SYNCED_KINDS.flatMap((kind) =>
    Object.values<Synced['record']>(state[kind]).map((record) => ({ kind, record }) as Synced),
  );

export const recordsOf = (state: RootState, owner: string) =>
  everyRecord(state).filter(({ record }) => record.owner === owner);

/** A message belongs to whoever its notice does, and the sample belongs to no one. */
function ownerToBe(state: RootState, { kind, record }: Synced, account: string) {
  if (kind === 'notices') return record.sample ? undefined : account;
  if (kind !== 'messages') return account;
  const notice = state.notices[record.noticeId];
  return notice && !notice.sample ? (notice.owner ?? account) : undefined;
}

/** Gives the account every record that has no owner. A record never changes owner, so it never reaches another account. */
export const claimRecords =
  (account: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const put = everyRecord(getState()).flatMap((entry) => {
      const owner = !entry.record.owner && ownerToBe(getState(), entry, account);
      return owner ? [{ ...entry, record: { ...entry.record, owner, unsynced: true } } as Entry] : [];
    });
    return dispatch(writeRecords({ put }));
  };

/** Work that is still queued stays here, or two devices would each do it. */
function isReady({ kind, record }: Synced) {
  if (kind === 'notices') return record.status === 'explained';
  return kind !== 'messages' || record.state !== 'queued';
}

export const unsentDeletions = (state: RootState, owner: string): Change[] =>
  Object.values(state.tombstones).flatMap((record) => (record.owner === owner ? [{ kind: 'tombstones', record }] : []));

/** Notices come first: the server drops a message whose notice it holds as deleted. */
export const unsentRecords = (state: RootState, owner: string): Change[] =>
  recordsOf(state, owner).filter((entry) => entry.record.unsynced && isReady(entry));

export const pageName = ({ noticeId, order, pageId }: PagePlace) => `${noticeId}/${order}/${pageId}`;

export const progressOf = (state: RootState, owner: string): RecordOf<'sync'> =>
  state.sync[owner] ?? { id: owner, cursor: 0, storedPages: [] };

export const saveProgress =
  (owner: string, news: Partial<RecordOf<'sync'>>): AppThunk<Promise<boolean>> =>
  (dispatch, getState) =>
    dispatch(writeRecords({ put: [{ kind: 'sync', record: { ...progressOf(getState(), owner), ...news } }] }));

/** Removes from this device what the account is known to hold whole. Anything else would be lost, so it stays. */
export const removeSynced =
  (owner: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { vault }) => {
    const stored = new Set(progressOf(getState(), owner).storedPages);
    const onlyHere = new Set<string>();
    for (const { id, pages } of Object.values(getState().notices)) {
      const files = await vault.fileIds(id);
      const places = pages.map((page, index) => ({ noticeId: id, order: index + 1, pageId: page.id }));
      if (places.some((place) => files.includes(place.pageId) && !stored.has(pageName(place)))) onlyHere.add(id);
    }
    const state = getState();
    const drop = recordsOf(state, owner)
      .filter(({ kind, record }) => kind !== 'messages' && !onlyHere.has(record.id))
      .map(({ kind, record }) => withDependents(state, { kind, id: record.id }))
      .filter((family) => family.every(({ kind, id }) => !state[kind][id]?.unsynced))
      .flat();
    // The cursor goes first, so that the next sign-in downloads these again even if this is cut short.
    return (await dispatch(saveProgress(owner, { cursor: 0 }))) && dispatch(writeRecords({ drop }));
  };
