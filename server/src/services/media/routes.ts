import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { ApiError } from '../../utils/errors';
import { readForm } from '../../utils/uploads';
import { accountOf } from '../auth/session-hooks';
import { RULES } from '../limits/rules';
import { MAX_PAGES } from '../reading/errors';
import { idSchema } from '../sync/schema';
import { withCodesHidden } from './access-codes';

const PATH = '/notices/:noticeId/pages/:order';
/** Anything else is served as plain bytes, so that an upload can never run as a page of our origin. */
const PAGE_TYPE = /^(image\/(jpeg|png|webp|avif|hei[cf]|tiff)|application\/pdf)$/;

const params = z.object({ noticeId: idSchema, order: z.coerce.number().int().min(1).max(MAX_PAGES) });
const putSchema = {
  params,
  consumes: ['multipart/form-data'],
  querystring: z.object({ pageId: idSchema.default('page'), hasAccessCode: z.stringbool().optional() }),
};
const getSchema = { params, querystring: z.object({ pageId: idSchema.optional() }) };
const listSchema = z.object({ pages: z.array(z.object({ noticeId: z.string(), order: z.int(), pageId: z.string() })) });

export const mediaRoutes: FastifyPluginAsyncZod<Services> = async (app, { media, reader, limits, sessions }) => {
  app.put(PATH, { onRequest: sessions.requirePlus, schema: putSchema }, async (request, reply) => {
    const userId = accountOf(request).id;
    await limits.enforce(RULES.pagesByUser, userId);
    const { pageId, hasAccessCode } = request.query;
    const [sent] = (await readForm(reply, 1)).files;
    const { bytes, mime } = hasAccessCode === false ? sent : await withCodesHidden(reader, sent);
    const page = { bytes, mime: PAGE_TYPE.test(mime) ? mime : 'application/octet-stream' };
    await media.put({ userId, ...request.params }, pageId, page);
    return reply.code(204).send();
  });

  app.get(PATH, { onRequest: sessions.requireUser, schema: getSchema }, async (request, reply) => {
    const page = await media.get({ userId: accountOf(request).id, ...request.params }, request.query.pageId);
    if (!page) throw new ApiError(404, 'not-found', 'This account has no such page.');
    return reply.type(page.mime).header('content-disposition', 'attachment').send(page.bytes);
  });

  app.get(
    '/sync/pages',
    { onRequest: sessions.requireUser, schema: { response: { 200: listSchema } } },
    async (request) => ({
      pages: await media.list(accountOf(request).id),
    }),
  );
};
