import { newPasswordSchema, usernameSchema } from '@notice/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../utils/errors';
import type { Services } from '..';
import { RULES } from '../limits/rules';
import { accountSchema } from './schema';
import { accountOf, tokenOf } from './session-hooks';
import { endSession, extendSession } from './sessions';
import { deleteUser, logIn, recover, signUp } from './users';

const secretSchema = z.string().max(256);
const signUpSchema = z.object({ username: usernameSchema, password: newPasswordSchema });
const logInSchema = z.object({ username: usernameSchema, password: secretSchema });
const recoverSchema = signUpSchema.extend({ recoveryCode: secretSchema });
/** The recovery code comes once, with sign-up and with recovery. */
const response = { 200: z.object({ token: z.string(), account: accountSchema, recoveryCode: z.string().optional() }) };

type Entry = NonNullable<Awaited<ReturnType<typeof logIn>>>;

export const authRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  const { db, limits, billing, media, sessions } = services;
  const welcome = async ({ user, ...secrets }: Entry) => ({ ...secrets, account: await billing.withPlan(user) });

  /** Counts an attempt before it is made, and forgives the name's attempts once one is right. */
  async function guess(address: string, username: string, attempt: () => Promise<Entry | undefined>) {
    const nameHere = `${username} ${address}`;
    await limits.enforce(RULES.signInByAddress, address);
    await limits.enforce(RULES.guessesByNameAndAddress, nameHere);
    await limits.enforce(RULES.guessesByName, username);
    const entry = await attempt();
    if (!entry) throw new ApiError(401, 'wrong-credentials', 'The username, password or code is not correct.');
    await limits.forget(RULES.guessesByNameAndAddress, nameHere);
    await limits.forget(RULES.guessesByName, username);
    return welcome(entry);
  }

  app.post('/auth/signup', { schema: { body: signUpSchema, response } }, async ({ body, ip }) => {
    await limits.enforce(RULES.signUpByAddress, ip);
    const entry = await signUp(db, body);
    if (!entry) throw new ApiError(409, 'username-taken', 'Someone has this username.');
    return welcome(entry);
  });

  app.post('/auth/login', { schema: { body: logInSchema, response } }, ({ body, ip }) =>
    guess(ip, body.username, () => logIn(db, body)),
  );

  app.post('/auth/recover', { schema: { body: recoverSchema, response } }, ({ body, ip }) =>
    guess(ip, body.username, () => recover(db, body, body.recoveryCode)),
  );

  app.post('/auth/logout', async (request, reply) => {
    await endSession(db, tokenOf(request));
    return reply.code(204).send();
  });

  app.get('/me', { onRequest: sessions.requireUser, schema: { response: { 200: accountSchema } } }, async (request) => {
    await extendSession(db, tokenOf(request));
    return accountOf(request);
  });

  app.delete('/me', { onRequest: sessions.requireUser }, async (request, reply) => {
    await deleteUser(db, accountOf(request).id);
    await media.removeLooseSoon();
    return reply.code(204).send();
  });
};
