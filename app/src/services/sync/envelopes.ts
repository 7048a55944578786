import { z } from 'zod';
import { FORMAT_VERSION, parseEntry } from '../../utils/records';
import { readWholeFacts } from '../store/noticeFiles';
import type { AppThunk } from '../store/types';
import type { Change, Synced } from './owners';
import type { Envelope } from './types';

const bodySchema = z.object({ version: z.int().max(FORMAT_VERSION), record: z.looseObject({}) });

/** Fields that mean something on this device alone. */
const LOCAL = { owner: undefined, unsynced: undefined, excerptsId: undefined };

export const pack =
  ({ kind, record }: Change): AppThunk<Promise<Envelope>> =>
  async (dispatch) => {
    const head = { id: record.id, updatedAt: record.updatedAt };
    if (kind === 'tombstones') return { ...head, kind: record.kind, body: null };
    const bodyWith = (extra?: object) =>
      JSON.stringify({ version: FORMAT_VERSION, record: { ...record, ...LOCAL, ...extra } });
    if (kind !== 'notices')
      return { ...head, kind, noticeId: kind === 'messages' ? record.noticeId : undefined, body: bodyWith() };
    // Damaged crops must not keep a letter and its dates from syncing.
    const facts = await dispatch(readWholeFacts(record)).catch(() => record.facts);
    return { ...head, kind, pageIds: record.pages.map(({ id }) => id), body: bodyWith({ facts }) };
  };

/** Undefined for a body that this release cannot read. */
export function unpack({ kind, id, updatedAt, body }: Envelope, owner: string): Synced | undefined {
  try {
    const { record } = bodySchema.parse(JSON.parse(body ?? ''));
    return parseEntry(kind, { ...record, ...LOCAL, id, updatedAt, owner }) as Synced;
  } catch {
    return undefined;
  }
}
