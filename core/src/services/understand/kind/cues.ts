import { z } from 'zod';
import asylum from '../../../../data/cues/asylum.json';
import court from '../../../../data/cues/court.json';
import enforcement from '../../../../data/cues/enforcement.json';
import other from '../../../../data/cues/other.json';
import travel from '../../../../data/cues/travel.json';
import uscis from '../../../../data/cues/uscis.json';
import { cue } from '../../../utils/cue';
import { KIND_IDS } from '../../../utils/kinds';
import { titleOf } from './headings';

const phrases = z.array(z.string()).default([]);

const kindCuesSchema = z.strictObject({
  /** Who sends this kind: ids from `senders.json`. */
  senders: z.array(z.string()),
  /** A broader kind whose evidence counts for this one, once this one has some of its own. */
  extends: z.string().optional(),
  /** For a family that is no kind itself: the kind to name, with a warning, when no member stands out. */
  fallback: z.enum(KIND_IDS).optional(),
  /** Kinds whose wording this kind also prints, as a denial recalls the evidence request. */
  beats: phrases,
  /** The letter's own form number. */
  forms: phrases,
  /** Applications that turn the broader kind into this one. */
  applications: phrases,
  /** Headings. A leading = asks for the whole heading. */
  titles: phrases.transform((titles) => titles.flatMap(titleOf)),
  /** What the letter states. A conditional or negated sentence does not count. */
  says: phrases.transform((says) => says.map((phrase) => cue(phrase))),
  /** What a hearing notice calls this kind of hearing. It counts in a heading or table, in capitals, or beside the time. */
  word: z
    .string()
    .transform((word) => cue(word))
    .optional(),
  /** A statement that rules the kind out. */
  unless: phrases.transform((unless) => cue(...unless)),
  /** Words that go with the kind but prove little. */
  hints: phrases.transform((hints) => hints.map((phrase) => cue(phrase))),
  /** What a date with a time of day is on this kind. */
  event: z.enum(['hearing', 'biometrics', 'appointment']).optional(),
  /** The date without which the answer is uncertain. `appeal` is a deadline, unless the holder waived appeal. */
  needs: z.enum(['event', 'deadline', 'appeal', 'departure', 'expiry']).optional(),
  /** What this kind's deadline is for. */
  deadlineFor: z.enum(['respond', 'appeal', 'file']).optional(),
  /** This kind calls a date off, so one that stands must be named as new. */
  callsOff: z.boolean().optional(),
  /** Taking back an earlier notice or decision is usual on this kind. */
  undoes: z.boolean().optional(),
  /** A printed period to act within is a deadline on this kind. */
  periods: z.boolean().default(false),
});

export type KindCues = z.infer<typeof kindCuesSchema>;

export const KIND_CUES = z
  .record(z.string(), kindCuesSchema)
  .parse({ ...uscis, ...asylum, ...enforcement, ...court, ...travel, ...other });
