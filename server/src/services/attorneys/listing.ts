import type { attorneys } from '../db/tables/content';

export type Listing = typeof attorneys.$inferInsert;

/** Ignores case, spacing and punctuation. */
export const simplify = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** An office is its state, name and city. "Tucson" and "Tucson, AZ" are one city. */
export const identityOf = ({ state, name, city }: Pick<Listing, 'state' | 'name' | 'city'>) =>
  [state, simplify(name), simplify(city?.replace(/,\s*[A-Z]{2}$/i, '') ?? '')].join('/');
