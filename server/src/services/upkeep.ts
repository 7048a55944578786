import { removeExpiredSessions } from './auth/sessions';
import type { Database } from './db';
import type { Services } from './index';

const EVERY_MS = 10 * 60_000;

/** Removes what has expired or was deleted. Every copy of the server may do so at once. Returns the stop. */
export function startUpkeep({ limits, media }: Services, database: Database, report: (error: unknown) => void) {
  const chores = [limits.removeExpired, () => removeExpiredSessions(database.db), media.removeLoose, database.vacuum];
  const timer = setInterval(async () => {
    for (const chore of chores) await chore().catch(report);
  }, EVERY_MS);
  return () => clearInterval(timer);
}
