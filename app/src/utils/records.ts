import { daySchema, factsSchema } from '@notice/core';
import { z } from 'zod';

// Everything that the app stores. Saved records must open in every later release: add only optional fields, and for
// any other change raise FORMAT_VERSION and convert the older records as they are read.

export const FORMAT_VERSION = 1;

/** Ids become file names. */
export const idSchema = z.string().regex(/^[\w-]{1,80}$/);
/** Milliseconds since 1970. */
const moment = z.number().nonnegative();

const synced = z.object({
  id: idSchema,
  updatedAt: moment,
  /** The account that the record syncs with. A guest's has none. */
  owner: z.string().optional(),
  /** Changed here since the server last acknowledged it. */
  unsynced: z.boolean().optional(),
});

export const noticeSchema = synced.extend({
  createdAt: moment,
  /** A pending notice shows as "processing" while it is being sent, which no restart outlives. */
  status: z.enum(['pending', 'explained', 'failed']),
  /** Files in the vault, by id: the app's folder moves, so a path would break. A retaken page has a new id. */
  pages: z.array(z.object({ id: idSchema, mime: z.string() })),
  /** Without their crops and lines, which are large and wait in the file `excerptsId` until the notice is opened. */
  facts: factsSchema.optional(),
  excerptsId: idSchema.optional(),
  failures: z.int().min(0),
  /** Why the last try failed. `file` counts from 1. */
  problem: z.object({ code: z.string(), file: z.number().optional() }).optional(),
  /** The dates whose reminder is on, and since when. */
  reminders: z.array(z.object({ dateId: z.string(), since: moment })),
  /** Dates that the user has checked against the letter. */
  confirmedDateIds: z.array(z.string()),
  /** Dates that a later letter moved or called off. */
  retiredDateIds: z.array(z.string()),
  /** Later letters that, the user said, leave a date of this one standing. */
  keptDates: z.array(z.object({ dateId: z.string(), despiteNoticeId: idSchema })),
  /** Whose letter it is, as the user typed it. */
  person: z.string().optional(),
  /** The invented letter. It has no place among the user's dates and never syncs. */
  sample: z.boolean().optional(),
});

export const messageSchema = synced.extend({
  noticeId: idSchema,
  createdAt: moment,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** A question is queued until it has its answer. */
  state: z.enum(['queued', 'done', 'failed']),
  /** What sort of answer this is, or why a question failed. */
  kind: z.string().optional(),
  language: z.string().optional(),
  links: z.array(z.object({ title: z.string(), url: z.string() })).optional(),
});

export const RECEIPT_NUMBER = /^[A-Z]{3}\d{10}$/;

export const receiptSchema = synced.extend({
  createdAt: moment,
  value: z.string().regex(RECEIPT_NUMBER),
  label: z.string(),
});

export const eventSchema = synced.extend({
  createdAt: moment,
  date: daySchema,
  title: z.string(),
  note: z.string().optional(),
});

export const SYNCED_KINDS = ['notices', 'messages', 'receipts', 'events'] as const;
export type SyncedKind = (typeof SYNCED_KINDS)[number];

/** All that is left of an account's deleted record, until the server knows. */
const tombstoneSchema = z.object({ id: idSchema, kind: z.enum(SYNCED_KINDS), updatedAt: moment, owner: z.string() });

/** Public content from the server, for use offline. Whoever reads `value` validates it. */
const cachedSchema = z.object({ id: idSchema, savedAt: moment, value: z.unknown() });

/** The id of the only record of its kind. */
export const ONLY = 'only';
const single = z.object({ id: z.literal(ONLY) });

const settingsSchema = single.extend({ leadDays: z.array(z.int().min(0).max(365)) });

export const familyPlanSchema = single.extend({
  contacts: z.array(z.object({ role: z.string(), phone: z.string() })),
  childcareNote: z.string(),
  documentsLocation: z.string(),
  updatedAt: moment,
});

const lockSchema = single.extend({
  /** Without a PIN, the device's own biometrics or passcode unlock the app. */
  pin: z.object({ salt: z.string(), hash: z.string() }).optional(),
  failures: z.int().min(0),
  waitUntil: moment.optional(),
});

const accountSchema = single.extend({
  userId: z.string(),
  username: z.string(),
  plan: z.enum(['free', 'plus']),
  planExpiresAt: z.string().nullish(),
  subscriptionStatus: z.string().nullish(),
});

/** How far an account has synced. Its id is the account's. */
const syncSchema = z.object({
  id: idSchema,
  cursor: z.int().min(0),
  /** The pages that the server is known to hold, each as `noticeId/order/pageId`. */
  storedPages: z.array(z.string()),
});

export const RECORD_SCHEMAS = {
  notices: noticeSchema,
  messages: messageSchema,
  receipts: receiptSchema,
  events: eventSchema,
  tombstones: tombstoneSchema,
  cache: cachedSchema,
  settings: settingsSchema,
  familyPlan: familyPlanSchema,
  lock: lockSchema,
  account: accountSchema,
  sync: syncSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];

export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;
export type Table<K extends Kind> = Record<string, RecordOf<K>>;
export type Tables = { [K in Kind]: Table<K> };
/** A record with its kind. */
export type Entry<K extends Kind = Kind> = { [Each in K]: { kind: Each; record: RecordOf<Each> } }[K];
export interface Address<K extends Kind = Kind> {
  kind: K;
  id: string;
}

export type Notice = RecordOf<'notices'>;
export type NoticeStatus = Notice['status'] | 'processing';
export type ChatMessage = RecordOf<'messages'>;
export type Receipt = RecordOf<'receipts'>;
export type TimelineEvent = RecordOf<'events'>;
export type Tombstone = RecordOf<'tombstones'>;
export type FamilyPlan = RecordOf<'familyPlan'>;
export type Lock = RecordOf<'lock'>;

/** Throws unless `record` is a whole record of that kind. */
export const parseEntry = (kind: Kind, record: unknown) =>
  ({ kind, record: RECORD_SCHEMAS[kind].parse(record) }) as Entry;

/** The ids of the vault files that belong to a notice. */
export const fileIdsOf = ({ pages, excerptsId }: Notice) => [
  ...pages.map(({ id }) => id),
  ...(excerptsId ? [excerptsId] : []),
];
