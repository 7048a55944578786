import { attorneySchema, filterAttorneys, isOfficialUrl, LANGUAGES, OFFICIAL_LISTS, STATES } from '@notice/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { attorneys } from '../db/tables/content';

/** `?state=` with no value is no filter. */
const filter = <Schema extends z.ZodType>(schema: Schema, tidy: (value: string) => string) =>
  z.preprocess((value) => (typeof value === 'string' ? tidy(value.trim()) || undefined : value), schema.optional());

const schema = {
  querystring: z.object({
    state: filter(z.enum(STATES), (value) => value.toUpperCase()).optional(),
    language: filter(z.enum(LANGUAGES), (value) => value.toLowerCase()).optional(),
    lowCost: filter(z.stringbool(), String).optional(),
  }),
  response: { 200: z.object({ attorneys: z.array(attorneySchema), officialLists: z.array(z.string()) }) },
};

export const attorneyRoutes: FastifyPluginAsyncZod<Services> = async (app, { db, allowedHosts }) => {
  app.get('/attorneys', { schema }, async ({ query }) => {
    const hosts = await allowedHosts();
    const rows = await db
      .select()
      .from(attorneys)
      .where(query.state ? eq(attorneys.state, query.state) : inArray(attorneys.state, STATES))
      // Those who take cases come before the lines that only refer.
      .orderBy(sql`${attorneys.orgType} is not distinct from 'referral'`, attorneys.name, attorneys.state);
    return {
      attorneys: filterAttorneys(rows, query).map((row) => ({
        ...row,
        profileUrl: row.profileUrl && isOfficialUrl(row.profileUrl, hosts) ? row.profileUrl : null,
      })),
      officialLists: Object.values(OFFICIAL_LISTS).filter((url) => isOfficialUrl(url, hosts)),
    };
  });
};
