import { z } from 'zod';
import { ACTION_ROLES, daySchema, DOUBT_REASONS, timeSchema } from '../../utils/facts';
import { AGENCIES, KIND_IDS } from '../../utils/kinds';
import { LANGUAGES } from '../../utils/languages';

/** `crop` is the spot on the user's own page, as a `data:` URI. */
const onPage = { page: z.int().optional(), crop: z.string().optional() };

const keyDateSchema = z.object({
  id: z.string(),
  kind: z.enum([...ACTION_ROLES, 'other']),
  date: daySchema,
  time: timeSchema.optional(),
  label: z.string(),
  /** The weekday, day, month and year in the reader's language. */
  dateInWords: z.string(),
  /** As US letters print it, with the zone if one is printed: `1:00 PM ET`. */
  timeInWords: z.string().optional(),
  originalText: z.string(),
  computed: z.boolean(),
  /** For a calculated date, the sum and any printed alternative. */
  notes: z.array(z.string()),
  userEdited: z.boolean(),
  /** Present once the day is behind us: that it has passed, and what to do now. */
  passed: z.object({ label: z.string(), advice: z.string().optional() }).optional(),
  ...onPage,
});

const detailSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** A `quoted` value is the letter's own English. */
  values: z.array(z.object({ text: z.string(), quoted: z.boolean() })),
});

export const explanationSchema = z.object({
  noticeType: z.enum(KIND_IDS),
  agency: z.enum(AGENCIES),
  language: z.enum(LANGUAGES),
  title: z.string(),
  /** Who sent the letter, as a sentence. Missing when that is not known. */
  sender: z.string().optional(),
  summary: z.string(),
  whyItMatters: z.string(),
  nextSteps: z.array(z.string()),
  /** The date that matters most comes first. */
  keyDates: z.array(keyDateSchema),
  /** What to say in place of a date to act on. */
  dateNote: z.string().optional(),
  confidence: z.number(),
  uncertain: z.boolean(),
  /** Present when uncertain: the warning, and each reason with its remedy. */
  warning: z
    .object({
      text: z.string(),
      reasons: z.array(z.object({ reason: z.enum(DOUBT_REASONS), text: z.string(), ...onPage })),
    })
    .optional(),
  attorneyFlag: z.boolean(),
  attorneyReason: z.string().optional(),
  details: z.array(detailSchema),
  /** The hard words on this letter. `term` is the English, to match against the paper. */
  terms: z.array(z.object({ term: z.string(), meaning: z.string() })),
  receiptNumbers: z.array(z.string()),
  sourceLinks: z.array(z.object({ title: z.string(), url: z.string() })),
  /** The day on which the catalogue's facts about this kind were gathered, and the same as a sentence. */
  factsAsOf: daySchema,
  factsNote: z.string(),
  disclaimer: z.string(),
});

export type Explanation = z.infer<typeof explanationSchema>;
export type KeyDate = z.infer<typeof keyDateSchema>;
export type Detail = z.infer<typeof detailSchema>;
