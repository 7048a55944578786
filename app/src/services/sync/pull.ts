import { rescueEditedDates } from '../../utils/conflicts';
import type { Entry, Notice } from '../../utils/records';
import type { Problem } from '../api';
import { stowFacts } from '../store/noticeFiles';
import { withDependents, writeRecords } from '../store/records';
import type { Changes } from '../store/tables';
import type { AppThunk, RootState } from '../store/types';
import { unpack } from './envelopes';
import { progressOf, recordsOf, saveProgress, type Synced } from './owners';
import type { Envelope, Link } from './types';

/** What the server's record, or its tombstone if there is no `theirs`, changes here. */
function resolve(state: RootState, owner: string, { kind, id, updatedAt }: Envelope, theirs?: Synced): Changes {
  const [record, tombstone] = [state[kind][id], state.tombstones[id]];
  const mine = record ?? tombstone;
  if (mine && mine.owner !== owner) return {};
  const unsent = !!(tombstone ?? record?.unsynced);
  const mineWins = !!mine && unsent && mine.updatedAt > updatedAt;

  if (unsent && record && theirs?.kind === 'notices') {
    const [winner, loser] = mineWins ? [record as Notice, theirs.record] : [theirs.record, record as Notice];
    const rescued = rescueEditedDates(winner, loser);
    const merged = { ...winner, ...rescued, updatedAt: winner.updatedAt + 1, unsynced: true };
    if (rescued) return { put: [{ kind: 'notices', record: merged }] };
  }
  if (mineWins) return {};
  const outdated = { kind: 'tombstones' as const, id };
  return theirs ? { put: [theirs], drop: [outdated] } : { drop: [outdated, ...withDependents(state, { kind, id })] };
}

/** Resolves to whether the record could be read and saved. */
const takeIn =
  (owner: string, envelope: Envelope): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { vault }) => {
    const theirs = envelope.body === null ? undefined : unpack(envelope, owner);
    if (envelope.body !== null && !theirs) return false;
    const facts = theirs?.kind === 'notices' && theirs.record.facts;
    const stowed = facts ? await dispatch(stowFacts(envelope.id, facts)) : undefined;
    const incoming = theirs && ({ ...theirs, record: { ...theirs.record, ...stowed } } as Synced);
    // Deciding and writing are one step, so that an edit cannot fall between them.
    const saved = await dispatch(writeRecords(resolve(getState(), owner, envelope, incoming)));
    const unused = stowed && getState().notices[envelope.id]?.excerptsId !== stowed.excerptsId;
    if (unused) await vault.removeFile(envelope.id, stowed.excerptsId);
    return saved;
  };

/** The server was restored from a backup, and may lack anything. */
const startAgain =
  (owner: string): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const put = recordsOf(getState(), owner).map(
      (entry) => ({ ...entry, record: { ...entry.record, unsynced: true } }) as Entry,
    );
    return (await dispatch(writeRecords({ put }))) && dispatch(saveProgress(owner, { cursor: 0 }));
  };

export const pull =
  ({ remote, owner }: Link): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState, { vault }) => {
    let { cursor } = progressOf(getState(), owner);
    // The saved cursor waits before a record that was not taken in, so that it comes again after an update.
    let complete = true;
    for (let more = true; more;) {
      const reply = await remote.pull(cursor);
      if (!reply.ok) {
        if (reply.problem.code !== 'cursor-unknown' || cursor === 0) return reply.problem;
        await dispatch(startAgain(owner));
        cursor = 0;
        continue;
      }
      const { records } = reply.value;
      ({ cursor, more } = reply.value);
      await vault.addingFiles(async () => {
        for (const envelope of records) complete = (await dispatch(takeIn(owner, envelope))) && complete;
      });
      if (complete && records.length) await dispatch(saveProgress(owner, { cursor }));
    }
    return undefined;
  };
