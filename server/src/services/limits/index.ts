import { createHmac } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { ApiError } from '../../utils/errors';
import type { Db } from '../db';
import { counters } from '../db/tables/server';

/** At most `max` uses in the `seconds` that follow the first one. */
export interface Rule {
  name: string;
  max: number;
  seconds: number;
}

export interface Allowance {
  allowed: boolean;
  retryAfterSeconds: number;
}

export type Limits = ReturnType<typeof createLimits>;

/** Counters that every copy of the server shares. A subject (an address, a name) is stored only as a keyed hash. */
export function createLimits(db: Db, secret: Buffer, now = () => new Date()) {
  const keyOf = (rule: Rule, subject: string) =>
    createHmac('sha256', secret).update(`${rule.name}\n${subject}`).digest('base64url');

  /** Counts one use, in one statement, so that requests at the same moment cannot slip past the limit. */
  async function take(rule: Rule, subject: string): Promise<Allowance> {
    const moment = now();
    const fresh = { count: 1, expiresAt: new Date(moment.getTime() + rule.seconds * 1000) };
    const expired = lte(counters.expiresAt, moment);
    const [counter = fresh] = await db
      .insert(counters)
      .values({ key: keyOf(rule, subject), ...fresh })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${expired} then 1 else least(${counters.count}, ${rule.max}) + 1 end`,
          expiresAt: sql`case when ${expired} then excluded.expires_at else ${counters.expiresAt} end`,
        },
      })
      .returning();
    return {
      allowed: counter.count <= rule.max,
      retryAfterSeconds: Math.ceil((counter.expiresAt.getTime() - moment.getTime()) / 1000),
    };
  }

  return {
    take,

    /** Counts one use, and refuses the request once there are too many. */
    async enforce(rule: Rule, subject: string) {
      const { allowed, retryAfterSeconds } = await take(rule, subject);
      if (!allowed)
        throw new ApiError(429, 'rate-limited', 'Too many requests. Try again later.', { retryAfterSeconds });
    },

    async forget(rule: Rule, subject: string) {
      await db.delete(counters).where(eq(counters.key, keyOf(rule, subject)));
    },

    async removeExpired() {
      await db.delete(counters).where(lte(counters.expiresAt, now()));
    },
  };
}
