import { z } from 'zod';
import { AGENCIES, KIND_IDS } from './kinds';

// Facts are what a letter says, in no language. Users store them, so a change here needs a new `version`.

export const daySchema = z.iso.date();
/** A wall-clock time, `HH:MM`. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const spotSchema = z.object({
  page: z.int().min(1),
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  /** The spot on the user's own page, as a `data:` URI. */
  crop: z.string().startsWith('data:image/').optional(),
});

/** The letter's own English words. */
const quoteSchema = z.object({ text: z.string(), page: z.int().min(1) });

/** Something to bring or send. `ids` name the entries of `data/items.json` that it mentions. */
const itemSchema = quoteSchema.extend({ ids: z.array(z.string()) });

const EVENT_ROLES = ['hearing', 'biometrics', 'appointment'] as const;
export const ACTION_ROLES = [...EVENT_ROLES, 'deadline'] as const;
export const DATE_ROLES = [
  ...ACTION_ROLES,
  /** The day a status or document ends. */
  'expiry',
  /** The user added it by hand and chose none of the above. */
  'other',
  'valid-from',
  'notice',
  /** An appointment or hearing that this letter moves or calls off. */
  'cancelled',
  /** Birth, entry, filing, an earlier hearing, another party's deadline. */
  'history',
  'unknown',
] as const;

/** A day to be somewhere. */
export const isEvent = ({ role }: { role: DateRole }) => EVENT_ROLES.some((event) => event === role);
/** A day to be somewhere, or to have done something by. */
export const needsAction = ({ role }: { role: DateRole }) => ACTION_ROLES.some((action) => action === role);

export const DEADLINE_PURPOSES = ['respond', 'appeal', 'file', 'pay', 'depart', 'status-ends'] as const;

const periodSchema = z.object({
  amount: z.int().positive(),
  unit: z.enum(['days', 'business-days', 'months', 'years']),
});

export const dateFactSchema = z.object({
  /** Unique within the letter. */
  id: z.string(),
  role: z.enum(DATE_ROLES),
  purpose: z.enum(DEADLINE_PURPOSES).optional(),
  date: daySchema,
  time: timeSchema.optional(),
  /** As printed: `ET`, `Central Time`. */
  zone: z.string().optional(),
  /** The date as printed, or the printed period for a calculated date. Empty when added by hand. */
  printed: z.string(),
  spot: spotSchema.optional(),
  /** Present when the date is a printed period counted from a printed date. */
  sum: periodSchema
    .extend({
      from: daySchema,
      /** The period runs back from a hearing or appointment. */
      before: z.boolean().optional(),
      /** The letter counts from service or receipt, which can be later than `from`. */
      fromService: z.boolean().optional(),
      /** A printed alternative such as "33 days if mailed". */
      ifMailed: z.object({ amount: z.int().positive(), date: daySchema }).optional(),
    })
    .optional(),
  userEdited: z.boolean().optional(),
});

export const DOUBT_REASONS = [
  /** Too blurry, dark or small to trust (`page`). */
  'page-blurry',
  /** Glare or a finger hides some of the print (`page`, `spot`). */
  'page-covered',
  /** No text was found (`page`). */
  'page-blank',
  /** The letter's own numbering names a page that was not sent (`page` is the printed number). */
  'page-missing',
  /** The pages seem to come from more than one letter. */
  'several-letters',
  /** A PDF form that only its maker's viewer can show. */
  'pdf-form',
  'kind-unsure',
  /** The ticks on a check-box form could not be read. */
  'marks-unreadable',
  /** This kind of letter usually has a date to act on, and none was found (`spot`, where one was expected). */
  'date-missing',
  /** A date is there, but not every digit can be trusted (`spot`). */
  'date-unreadable',
  /** The day was read but its time of day was not (`spot`). */
  'time-unreadable',
  /** The date disagrees with its printed weekday, the letter's own date or another date (`spot`). */
  'date-conflict',
  /** A future date is printed and we cannot tell what it is for (`spot`). */
  'date-role-unknown',
  /** A period is printed but not the day it runs from (`spot`); see `periods`. */
  'period-uncounted',
  /** A date was counted in business days, Monday to Friday; holidays can make the true date later (`spot`). */
  'business-days',
] as const;

const doubtSchema = z.object({
  reason: z.enum(DOUBT_REASONS),
  page: z.int().min(1).optional(),
  spot: spotSchema.optional(),
});

export const OUTCOMES = [
  // Appeals.
  'dismissed',
  'sustained',
  'remanded',
  'rejected',
  // A court case that was closed.
  'terminated',
  'paused',
  // A fear screening.
  'positive',
  'negative',
  // A request to move a case.
  'granted',
  'denied',
] as const;

export const SCAM_SIGNS = [
  'untraceable-payment',
  'pay-a-person',
  'asks-password',
  'secrecy',
  'messaging-app',
  'look-alike-address',
  'lottery-win',
  'guaranteed-result',
  'threat-for-money',
] as const;

/** How much of a letter's own text its facts hold. */
export const MOST_QUOTED = { items: 25, lines: 300, lineLength: 600 };

export const factsSchema = z.object({
  version: z.literal(1),
  kind: z.enum(KIND_IDS),
  /** The user picked the kind, so doubts about the kind no longer apply. */
  kindChosenByUser: z.boolean().optional(),
  /** The agency in the letterhead, for kinds that do not imply one. */
  sender: z.enum(AGENCIES),
  confidence: z.number().min(0).max(1),
  doubts: z.array(doubtSchema),
  /** 0 when the user picked a kind with no photo. */
  pageCount: z.int().min(0),
  /** The pages were sent out of their printed order and were read in that order. */
  reordered: z.boolean().optional(),
  dates: z.array(dateFactSchema),
  /** Printed periods to act within that could not be turned into a date. */
  periods: z.array(periodSchema.extend({ quote: quoteSchema })),
  /** The letter says that its hearing or appointment is still to be set. */
  dateToBeSet: z.boolean().optional(),
  /** The application that the letter is about, such as `I-765`. */
  application: z.string().optional(),
  /** The letter's own form number, such as `I-797C`. */
  formNumber: z.string().optional(),
  outcome: z.enum(OUTCOMES).optional(),
  receiptNumbers: z.array(z.string()),
  /** Nine digits each. */
  aNumbers: z.array(z.string()),
  place: quoteSchema.optional(),
  medium: z.enum(['in-person', 'video', 'phone']).optional(),
  /** As printed: `$102`. */
  fee: z.object({ amount: z.string(), status: z.enum(['paid', 'due']) }).optional(),
  bring: z.array(itemSchema),
  evidence: z.array(itemSchema),
  /** The stated reason for a denial, rejection or revocation. */
  reason: quoteSchema.optional(),
  /** Ids from `data/glossary.json` of the hard words on this letter, the most prominent first. */
  terms: z.array(z.string()),
  scamSigns: z.array(z.enum(SCAM_SIGNS)),
  /** The letter prints an access code or invoice ID, which was removed from everything here. */
  hasAccessCode: z.boolean(),
  /** An unknown letter speaks of removal outside its small print. */
  mentionsRemoval: z.boolean().optional(),
  /** The letter's sentences, for quoting. */
  lines: z.array(quoteSchema),
});

export type Facts = z.infer<typeof factsSchema>;
export type DateFact = z.infer<typeof dateFactSchema>;
export type DateRole = DateFact['role'];
export type Doubt = z.infer<typeof doubtSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Period = z.infer<typeof periodSchema>;

/** The facts of a letter of which only the kind is known. */
export const bareFacts = (kind: Facts['kind']): Facts => ({
  version: 1,
  kind,
  sender: 'other',
  confidence: 1,
  doubts: [],
  pageCount: 0,
  dates: [],
  periods: [],
  receiptNumbers: [],
  aNumbers: [],
  bring: [],
  evidence: [],
  terms: [],
  scamSigns: [],
  hasAccessCode: false,
  lines: [],
});
