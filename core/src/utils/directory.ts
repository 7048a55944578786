import { z } from 'zod';

/** Postal codes with their English names, as court papers print them. */
// prettier-ignore
export const STATE_NAMES = {
  AL: 'Alabama', AK: 'Alaska', AS: 'American Samoa', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', GU: 'Guam', HI: 'Hawaii',
  ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine',
  MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri',
  MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico', NY: 'New York',
  NC: 'North Carolina', ND: 'North Dakota', MP: 'Northern Mariana Islands', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon',
  PA: 'Pennsylvania', PR: 'Puerto Rico', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee',
  TX: 'Texas', VI: 'U.S. Virgin Islands', UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington',
  WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
} as const;
export type State = keyof typeof STATE_NAMES;
export const STATES = Object.keys(STATE_NAMES) as [State, ...State[]];

export const ORG_TYPES = ['attorney', 'accredited_rep', 'nonprofit', 'referral'] as const;

/** Null, or an empty list, means that the source does not say. */
export const attorneySchema = z.object({
  id: z.string(),
  name: z.string(),
  orgType: z.enum(ORG_TYPES).nullable(),
  state: z.enum(STATES),
  city: z.string().nullable(),
  courts: z.array(z.string()),
  languages: z.array(z.string()),
  freeOrLowCost: z.boolean().nullable(),
  phone: z.string().nullable(),
  profileUrl: z.string().nullable(),
  source: z.string(),
  asOf: z.iso.date(),
});
export type Attorney = z.infer<typeof attorneySchema>;

export const OFFICIAL_LISTS = {
  proBono: 'https://www.justice.gov/eoir/list-pro-bono-legal-service-providers',
  recognized: 'https://www.justice.gov/eoir/recognition-accreditation-roster-reports',
};

/** An entry whose languages are unknown may speak the one asked for, so it stays, after those known to. */
export function filterAttorneys(entries: Attorney[], { language, lowCost }: { language?: string; lowCost?: boolean }) {
  const affordable = entries.filter(({ freeOrLowCost }) => !lowCost || freeOrLowCost);
  if (!language) return affordable;
  return [
    ...affordable.filter(({ languages }) => languages.includes(language)),
    ...affordable.filter(({ languages }) => languages.length === 0),
  ];
}
