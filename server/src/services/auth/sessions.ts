import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../db';
import { sessions, users } from '../db/tables/accounts';
import { hashToken, newToken } from './tokens';

/** A session ends after this long without the app being opened. */
const IDLE_MS = 90 * 86_400_000;

const nextExpiry = () => new Date(Date.now() + IDLE_MS);
const isSession = (token: string) => eq(sessions.tokenHash, hashToken(token));

export async function startSession(db: Db, userId: string) {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt: nextExpiry() });
  return token;
}

export async function userOfSession(db: Db, token: string) {
  const [user] = await db
    .select({ id: users.id, username: users.username })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isSession(token), gt(sessions.expiresAt, new Date())));
  return user;
}

export const extendSession = (db: Db, token: string) =>
  db.update(sessions).set({ expiresAt: nextExpiry() }).where(isSession(token));

export const endSession = (db: Db, token: string) => db.delete(sessions).where(isSession(token));

export const endAllSessions = (db: Db, userId: string) => db.delete(sessions).where(eq(sessions.userId, userId));

export const removeExpiredSessions = (db: Db) => db.delete(sessions).where(lte(sessions.expiresAt, new Date()));
