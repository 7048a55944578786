import { SYNC_LIMITS } from '@notice/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { accountOf, plusRequired } from '../auth/session-hooks';
import { incomingRecordSchema, syncRecordSchema } from './schema';

const MAX_REQUEST_BYTES = 16 * 1024 * 1024;

const cursorSchema = z.int().min(0);
const pullSchema = {
  querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
  response: { 200: z.object({ records: z.array(syncRecordSchema), cursor: cursorSchema, more: z.boolean() }) },
};
const pushSchema = {
  body: z.object({
    since: cursorSchema.default(0),
    records: z.array(incomingRecordSchema).max(SYNC_LIMITS.recordsPerCall),
  }),
  response: { 200: z.object({ cursor: cursorSchema }) },
};

/** An account whose Plus has lapsed can still read and delete. */
export const syncRoutes: FastifyPluginAsyncZod<Services> = async (app, { sync, media, sessions }) => {
  app.addHook('onRequest', sessions.requireUser);

  app.get('/sync', { schema: pullSchema }, (request) => sync.pull(accountOf(request).id, request.query.since));

  app.put('/sync', { schema: pushSchema, bodyLimit: MAX_REQUEST_BYTES }, async (request) => {
    const { id, plan } = accountOf(request);
    const { records, since } = request.body;
    const mayAdd = plan === 'plus';
    if (!mayAdd && records.some((record) => record.body !== null)) throw plusRequired();
    const result = await sync.push(id, records, { since, mayAdd });
    await media.removeLooseSoon();
    return result;
  });
};
