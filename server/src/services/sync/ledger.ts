import { eq } from 'drizzle-orm';
import { ApiError } from '../../utils/errors';
import type { Db } from '../db';
import { users } from '../db/tables/accounts';

/** Room for several hundred letters of ten pages. */
export const MAX_STORED_BYTES = 2 * 1024 ** 3;

/** A user's running totals, which a change updates in place. */
export interface Ledger {
  readonly userId: string;
  lastChange: number;
  storedBytes: number;
}

/**
 * Runs a change to a user's data in one transaction, holding the lock on their row. One user's changes therefore
 * commit in the order of their numbers, and a cursor can never pass a change that is still to appear.
 */
export function changeUserData<Result>(db: Db, userId: string, change: (tx: Db, ledger: Ledger) => Promise<Result>) {
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw new ApiError(401, 'unauthorized', 'This account was deleted.');
    const ledger = { userId, lastChange: user.lastChange, storedBytes: user.storedBytes };
    const result = await change(tx, ledger);
    const { lastChange, storedBytes } = ledger;
    if (storedBytes > MAX_STORED_BYTES && storedBytes > user.storedBytes) {
      throw new ApiError(413, 'account-full', 'This account is full. Delete some letters to make room.');
    }
    await tx.update(users).set({ lastChange, storedBytes }).where(eq(users.id, userId));
    return result;
  });
}
