import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../utils/errors';
import type { Billing } from '../billing';
import type { Db } from '../db';
import { userOfSession } from './sessions';
import type { Account } from './schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `identify`. Null for a guest, and for a token that has expired or was revoked. */
    account?: Account | null;
  }
}

export type SessionHooks = ReturnType<typeof createSessionHooks>;

export const tokenOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function accountOf({ account }: FastifyRequest): Account {
  if (!account) throw new ApiError(401, 'unauthorized', 'Sign in first.');
  return account;
}

export const plusRequired = () => new ApiError(403, 'plus-required', 'Only Plus accounts keep data on the server.');

/** For `onRequest`, so that a refused body is never read. */
export function createSessionHooks(db: Db, billing: Billing) {
  async function identify(request: FastifyRequest) {
    const token = tokenOf(request);
    const user = token ? await userOfSession(db, token) : undefined;
    request.account = user ? await billing.withPlan(user) : null;
  }

  async function requireUser(request: FastifyRequest) {
    await identify(request);
    accountOf(request);
  }

  async function requirePlus(request: FastifyRequest) {
    await identify(request);
    if (accountOf(request).plan !== 'plus') throw plusRequired();
  }

  return { identify, requireUser, requirePlus };
}
