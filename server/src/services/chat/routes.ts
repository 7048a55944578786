import {
  daySchema,
  daysBetween,
  factsSchema,
  FREE_QUESTIONS_A_DAY,
  LANGUAGES,
  loadWords,
  localDay,
  QUESTION_LIMIT_CODE,
  questionSchema,
  type Day,
} from '@notice/core';
import { learnTopics, replyTo } from '@notice/core/chat';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../utils/errors';
import { openEventStream } from '../../utils/event-stream';
import type { Services } from '..';
import { RULES } from '../limits/rules';

/** Room for a whole explain reply with its crops. */
const BODY_BYTES = 4 * 1024 * 1024;
const FREE_QUESTIONS = { name: 'questions', max: FREE_QUESTIONS_A_DAY, seconds: 24 * 60 * 60 };

const schema = {
  params: z.object({ id: z.string().min(1).max(100) }),
  body: z.object({
    question: questionSchema,
    language: z.enum(LANGUAGES),
    /** Only the facts are read. The prose and links around them are composed afresh. */
    notice: z.object({ facts: factsSchema }),
    /** The day where the asker is. */
    today: daySchema.optional(),
  }),
};

/** No time zone is more than a day from the server's. */
function dayOfAsker(claimed: Day | undefined): Day {
  const here = localDay(new Date());
  return claimed && Math.abs(daysBetween(here, claimed)) <= 1 ? claimed : here;
}

export const chatRoutes: FastifyPluginAsyncZod<Services> = async (app, { limits, sessions, allowedHosts }) => {
  app.addHook('onListen', async () => void learnTopics());
  app.addHook('onRequest', async (request) => limits.enforce(RULES.chatByAddress, request.ip));

  app.post(
    '/notices/:id/chat',
    { schema, bodyLimit: BODY_BYTES, onRequest: sessions.identify },
    async (request, reply) => {
      const { question, language, notice } = request.body;
      const today = dayOfAsker(request.body.today);
      if (request.account?.plan !== 'plus') {
        const { allowed } = await limits.take(FREE_QUESTIONS, `${request.params.id} ${today}`);
        if (!allowed) throw new ApiError(429, QUESTION_LIMIT_CODE, 'This notice has had its free questions for today.');
      }

      // The whole reply is composed and checked before its first piece is sent.
      const { text, kind, links } = replyTo({
        question,
        language,
        today,
        facts: notice.facts,
        words: await loadWords(language),
        allowList: await allowedHosts(),
      });
      const events = openEventStream(reply);
      for (const paragraph of text.split(/(?<=\n\n)/)) events.send({ text: paragraph });
      events.send({ kind, links });
      events.end();
      return reply;
    },
  );
};
