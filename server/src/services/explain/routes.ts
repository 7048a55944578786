import { explanationSchema, factsSchema, LANGUAGES } from '@notice/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { bodyOf, refusalFor } from '../../hooks/errors';
import { ApiError } from '../../utils/errors';
import { openEventStream } from '../../utils/event-stream';
import { readForm } from '../../utils/uploads';
import { RULES } from '../limits/rules';
import { MAX_PAGES } from '../reading/errors';
import { explain, type ExplainOptions } from './index';

const languageSchema = z.enum(LANGUAGES).default('en');
const schema = {
  params: z.object({ noticeId: z.string() }),
  consumes: ['multipart/form-data'],
  response: { 200: explanationSchema.extend({ facts: factsSchema }) },
};

/** The stream opens with its first event, so that a refusal before then is an ordinary status, with Retry-After. */
async function withProgress(
  request: FastifyRequest,
  reply: FastifyReply,
  job: (watcher: ExplainOptions) => Promise<unknown>,
) {
  let stream: ReturnType<typeof openEventStream> | undefined;
  const send = (name: string, data: unknown) => (stream ??= openEventStream(reply)).send(data, name);
  try {
    send('result', await job({ onProgress: (progress) => send('progress', progress) }));
  } catch (error) {
    if (!stream) throw error;
    const refusal = refusalFor(error, request.log);
    send('error', { ...bodyOf(refusal), status: refusal.status });
  }
  stream?.end();
  return reply;
}

export const explainRoutes: FastifyPluginAsyncZod<Services> = async (app, { reader, limits, allowedHosts }) => {
  app.post('/notices/:noticeId/explain', { schema }, async (request, reply) => {
    await limits.enforce(RULES.explainByAddress, request.ip);
    const { files, fields } = await readForm(reply, MAX_PAGES);
    const language = languageSchema.safeParse(fields.get('language')).data;
    if (!language) throw new ApiError(400, 'unknown-language', `The language must be one of: ${LANGUAGES.join(' ')}.`);

    // No page is read for someone who has gone.
    const abandoned = new AbortController();
    reply.raw.once('close', () => abandoned.abort(new ApiError(499, 'cancelled', 'The request was abandoned.')));
    const pages = files.map(({ bytes }) => bytes);
    const allowList = await allowedHosts();
    const job = (watcher?: ExplainOptions) =>
      explain(reader, pages, language, { ...watcher, allowList, signal: abandoned.signal });
    return request.headers.accept?.includes('text/event-stream') ? withProgress(request, reply, job) : job();
  });
};
