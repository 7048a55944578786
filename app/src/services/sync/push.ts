import { SYNC_LIMITS } from '@notice/core';
import type { Entry } from '../../utils/records';
import type { Problem } from '../api';
import { writeRecords } from '../store/records';
import type { AppThunk } from '../store/types';
import { pack } from './envelopes';
import { progressOf, saveProgress, type Change } from './owners';
import type { Envelope, Link } from './types';

/** A record that was changed again on the way stays unsent. */
const markSent =
  (sent: Change[]): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const unchanged = sent.filter(({ kind, record }) => getState()[kind][record.id]?.updatedAt === record.updatedAt);
    return dispatch(
      writeRecords({
        put: unchanged.flatMap(({ kind, record }) =>
          kind === 'tombstones' ? [] : [{ kind, record: { ...record, unsynced: undefined } } as Entry],
        ),
        drop: unchanged.flatMap(({ kind, record }) => (kind === 'tombstones' ? [{ kind, id: record.id }] : [])),
      }),
    );
  };

export const push =
  ({ remote, owner }: Link, changes: Change[]): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, getState) => {
    let batch: Change[] = [];
    let envelopes: Envelope[] = [];
    let length = 0;
    for (const change of changes) {
      const envelope = await dispatch(pack(change));
      batch.push(change);
      envelopes.push(envelope);
      length += envelope.body?.length ?? 0;
      const full = batch.length === SYNC_LIMITS.recordsPerCall || length >= SYNC_LIMITS.lengthPerCall;
      if (!full && change !== changes.at(-1)) continue;

      const reply = await remote.push(envelopes, progressOf(getState(), owner).cursor);
      if (!reply.ok) return reply.problem;
      if (await dispatch(markSent(batch))) await dispatch(saveProgress(owner, reply.value));
      [batch, envelopes, length] = [[], [], 0];
    }
    return undefined;
  };
