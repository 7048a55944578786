import kinds from '../../../data/kinds.json';
import type { Day } from '../../utils/calendar';
import { AGENCIES, type Agency, KIND_IDS, type KindId } from '../../utils/kinds';
import type { LinkId } from '../links';
import type { Words } from '../words';

export interface KindEntry {
  agency: Agency;
  /** Why this kind calls for an attorney. */
  attorney?: keyof Words['explanation']['attorney'];
  /** Steps that many kinds share. They come between the kind's own action and what usually comes next. */
  steps: (keyof Words['explanation']['steps'])[];
  links: LinkId[];
  asOf: Day;
}

// A test checks the file against this shape, so the app need not do it at each start.
export const CATALOGUE = kinds as Record<KindId, KindEntry>;

const ONLY_FROM_A_PHOTO: KindId[] = ['unreadable'];

/** The kinds that a person can pick, by sender. */
export const KINDS_BY_AGENCY = AGENCIES.map((agency) => ({
  agency,
  kinds: KIND_IDS.filter((kind) => CATALOGUE[kind].agency === agency && !ONLY_FROM_A_PHOTO.includes(kind)),
}));

/** The words for an id that came from stored facts, which an older or newer catalogue may not know. */
export const wordsFor = (table: Record<string, string>, id: string | undefined): string | undefined =>
  id !== undefined && Object.hasOwn(table, id) ? table[id] : undefined;
