import { z } from 'zod';
import english from '../../../locales/en/rights.json';
import type { Day } from '../../utils/calendar';
import type { Words } from '../words';

/** Raise both with every change to the guide's English. */
export const RIGHTS_VERSION = 1;
export const RIGHTS_WRITTEN_ON: Day = '2027-01-06';

type Rights = Words['rights'];
type SectionId = keyof Rights['sections'];
type Extras = { say?: (keyof Rights['say'])[]; resources?: (keyof Rights['resources'])[] };

const RESOURCES: Record<keyof Rights['resources'], { url: string; phone: string }> = {
  wages: { url: 'https://www.dol.gov/agencies/whd/contact/complaints', phone: '1-866-487-9243' },
  hearing: { url: 'https://acis.eoir.justice.gov/en/', phone: '1-800-898-7180' },
  locator: { url: 'https://locator.ice.gov/odls/', phone: '1-888-351-4024' },
  complaint: { url: 'https://www.oig.dhs.gov/hotline', phone: '1-800-323-8603' },
};

/** In reading order, the most urgent first. */
const SECTIONS: Record<SectionId, Extras> = {
  now: { say: ['silent', 'lawyer', 'entry'] },
  door: { say: ['warrant', 'entry'] },
  warrants: {},
  silence: { say: ['silent'] },
  lawyer: { say: ['lawyer'] },
  signing: { say: ['sign', 'interpreter'] },
  public: { say: ['leave', 'search'] },
  car: { say: ['search'] },
  work: { say: ['leave'], resources: ['wages'] },
  court: { resources: ['hearing'] },
  detention: { say: ['fear', 'interpreter'], resources: ['locator', 'complaint'] },
  papers: {},
  family: {},
};

/** A section as a maintainer edits it. Each line of `body` is one point. */
export const rightsRevisionSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  version: z.int(),
  revisedOn: z.iso.date(),
});
export type RightsRevision = z.infer<typeof rightsRevisionSchema>;

export interface RightsSection {
  id: string;
  title: string;
  points: string[];
  /** Sentences for an officer: what they mean, and the English to say. */
  say: { meaning: string; english: string }[];
  resources: { title: string; url: string; phone: string }[];
}

const pointsOf = (body: string) =>
  body
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);

/** The bundled guide. A newer revision replaces the section with its id, or is added at the end; a blank one is ignored. */
export function rightsGuide({ rights }: Words, revisions: RightsRevision[] = []) {
  const sections = new Map<string, RightsSection>();
  for (const [id, { say = [], resources = [] }] of Object.entries(SECTIONS) as [SectionId, Extras][]) {
    sections.set(id, {
      id,
      ...rights.sections[id],
      say: say.map((key) => ({ meaning: rights.say[key], english: english.say[key] })),
      resources: resources.map((key) => ({ title: rights.resources[key], ...RESOURCES[key] })),
    });
  }
  let writtenOn = RIGHTS_WRITTEN_ON;
  for (const { id, title, body, version, revisedOn } of revisions) {
    const points = pointsOf(body);
    if (version <= RIGHTS_VERSION || !title.trim() || points.length === 0) continue;
    sections.set(id, { say: [], resources: [], ...sections.get(id), id, title, points });
    if (revisedOn > writtenOn) writtenOn = revisedOn;
  }
  return { writtenOn, sections: [...sections.values()] };
}

/** The officer's side of the rights card is in English, whatever the holder reads. */
export const CARD_FOR_OFFICER: string[] = english.card.officer;
