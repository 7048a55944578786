import { LANGUAGES, rightsRevisionSchema } from '@notice/core';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { rightsSections } from '../db/tables/content';

const rightsSchema = {
  querystring: z.object({
    language: z.enum(LANGUAGES),
    newerThan: z.coerce.number().pipe(z.int32()).default(0),
  }),
  response: { 200: z.object({ sections: z.array(rightsRevisionSchema) }) },
};
const sourcesSchema = { response: { 200: z.object({ hosts: z.array(z.string()) }) } };

export const contentRoutes: FastifyPluginAsyncZod<Services> = async (app, { db, allowedHosts }) => {
  app.get('/content/rights', { schema: rightsSchema }, async ({ query }) => {
    const wanted = and(eq(rightsSections.language, query.language), gt(rightsSections.version, query.newerThan));
    return { sections: await db.select().from(rightsSections).where(wanted).orderBy(rightsSections.id) };
  });

  app.get('/content/sources', { schema: sourcesSchema }, async () => ({ hosts: await allowedHosts() }));
};
