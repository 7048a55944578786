import type { Db } from '../db';
import { allowedSources } from '../db/tables/content';

const FRESH_MS = 60_000;

/** The allow-list, read at most once a minute. If the database fails, the last list read stays in force. */
export function createAllowList(db: Db) {
  let last: { hosts: string[]; readAt: number } | undefined;
  return async function allowedHosts(): Promise<string[]> {
    if (last && Date.now() - last.readAt < FRESH_MS) return last.hosts;
    try {
      const rows = await db.select().from(allowedSources).orderBy(allowedSources.host);
      last = { hosts: rows.map(({ host }) => host), readAt: Date.now() };
    } catch (error) {
      if (!last) throw error;
    }
    return last.hosts;
  };
}
