import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Attorney } from '@notice/core';

export const attorneys = pgTable(
  'attorneys',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    name: text('name').notNull(),
    orgType: text('org_type').$type<Attorney['orgType']>(),
    state: text('state').$type<Attorney['state']>().notNull(),
    city: text('city'),
    courts: text('courts').array().notNull().default([]),
    languages: text('languages').array().notNull().default([]),
    freeOrLowCost: boolean('free_or_low_cost'),
    phone: text('phone'),
    profileUrl: text('profile_url'),
    source: text('source').notNull(),
    asOf: date('as_of').notNull().defaultNow(),
  },
  (table) => [
    unique('attorneys_identity').on(table.state, table.name, table.city).nullsNotDistinct(),
    check('attorneys_state', sql`${table.state} ~ '^[A-Z]{2}$'`),
    check('attorneys_org_type', sql`${table.orgType} in ('attorney', 'accredited_rep', 'nonprofit', 'referral')`),
  ],
);

export const rightsSections = pgTable(
  'rights_sections',
  {
    id: text('id').notNull(),
    language: text('language').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    version: integer('version').notNull(),
    revisedOn: date('revised_on').notNull().defaultNow(),
    /** The title and body as a release wrote them. A row that no longer matches was edited, and is left alone. */
    seededText: text('seeded_text'),
  },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);

export const allowedSources = pgTable('allowed_sources', { host: text('host').primaryKey() }, (table) => [
  check('allowed_sources_gov', sql`${table.host} ~ '^([a-z0-9-]+[.])+gov$'`),
]);

/** What has been seeded once, so that a row which a maintainer changed or deleted does not come back. */
export const seeded = pgTable('seeded', { key: text('key').primaryKey() });
