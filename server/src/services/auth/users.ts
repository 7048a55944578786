import { and, eq } from 'drizzle-orm';
import type { Db } from '../db';
import { users } from '../db/tables/accounts';
import { dropAllPages } from '../media/rows';
import { changeUserData } from '../sync/ledger';
import { hashPassword, isPassword } from './passwords';
import { endAllSessions, startSession } from './sessions';
import { hashRecoveryCode, newRecoveryCode } from './tokens';

// Signing up, logging in and recovering resolve to undefined when they are refused.

interface Credentials {
  username: string;
  password: string;
}

async function newSecrets(password: string) {
  const recoveryCode = newRecoveryCode();
  const hashes = { passwordHash: await hashPassword(password), recoveryHash: hashRecoveryCode(recoveryCode) };
  return { recoveryCode, hashes };
}

export async function signUp(db: Db, { username, password }: Credentials) {
  const { recoveryCode, hashes } = await newSecrets(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ username, ...hashes })
      .onConflictDoNothing()
      .returning();
    return user && { user, token: await startSession(tx, user.id), recoveryCode };
  });
}

export async function logIn(db: Db, { username, password }: Credentials) {
  const [user] = await db.select().from(users).where(eq(users.username, username));
  if (!(await isPassword(password, user?.passwordHash)) || !user) return undefined;
  return { user, token: await startSession(db, user.id) };
}

/** A code works once. Whoever knew the old password is signed out everywhere. */
export async function recover(db: Db, { username, password }: Credentials, usedCode: string) {
  const { recoveryCode, hashes } = await newSecrets(password);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set(hashes)
      .where(and(eq(users.username, username), eq(users.recoveryHash, hashRecoveryCode(usedCode))))
      .returning();
    if (!user) return undefined;
    await endAllSessions(tx, user.id);
    return { user, token: await startSession(tx, user.id), recoveryCode };
  });
}

/** Sessions, records and purchases go with the user's row. */
export const deleteUser = (db: Db, userId: string) =>
  changeUserData(db, userId, async (tx, ledger) => {
    await dropAllPages(tx, ledger);
    await tx.delete(users).where(eq(users.id, userId));
  });
