import { localDay } from '@notice/core';
import { eq } from 'drizzle-orm';
import { readFile, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../db';
import { attorneys } from '../db/tables/content';
import { COLUMNS, fieldOf, type Field } from './columns';
import { identityOf, type Listing } from './listing';
import { readRows, type Row } from './table';

const MAX_MEGABYTES = 10;
const SHOWN_PROBLEMS = 20;
const NOT_GIVEN = /^(|-|n\/?a|null|unknown)$/i;

/** Only what the file gives: a blank cell leaves what the directory already knows. */
type Given = Pick<Listing, 'name' | 'state'> & Partial<Listing>;

function readRow({ place, cells }: Row, problems: string[]) {
  const given: Partial<Record<Field, unknown>> = {};
  for (const [heading, cell] of cells) {
    const field = fieldOf(heading);
    const text = cell
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .replace(/[\u200b\u200e\u200f]/g, '')
      .trim();
    if (!field || NOT_GIVEN.test(text)) continue;
    given[field] = COLUMNS[field].read(text);
    if (given[field] === undefined) problems.push(`${place}: ${field} "${text}" is not ${COLUMNS[field].expected}.`);
  }
  for (const field of ['name', 'state']) if (!(field in given)) problems.push(`${place}: the ${field} is missing.`);
  return given as Given;
}

/** Throws one error that names every problem, by line and value. */
export function readListings(bytes: Buffer) {
  const rows = readRows(bytes);
  if (rows.length === 0) throw new Error('The file has no entries.');
  const problems: string[] = [];
  const seen = new Map<string, { place: string; listing: Given }>();
  for (const row of rows) {
    const listing = readRow(row, problems);
    if (!listing.name || !listing.state) continue;
    const earlier = seen.get(identityOf(listing));
    if (!earlier) seen.set(identityOf(listing), { place: row.place, listing });
    else if (!isDeepStrictEqual(earlier.listing, listing))
      problems.push(`${row.place}: "${listing.name}" has other details at ${earlier.place.toLowerCase()}. Keep one.`);
  }
  if (problems.length > 0)
    throw new Error(
      [`Nothing was imported. Problems: ${problems.length}`, ...problems.slice(0, SHOWN_PROBLEMS)].join('\n'),
    );

  const headings = new Set(rows.flatMap(({ cells }) => cells.map(([heading]) => heading.trim())));
  return {
    listings: [...seen.values()].map(({ listing }) => listing),
    ignoredColumns: [...headings].filter((heading) => heading && !fieldOf(heading)),
  };
}

/** Adds or updates every entry of a maintainer's file, or none. */
export async function importDirectory(db: Db, path: string) {
  const file = await stat(path);
  if (file.size > MAX_MEGABYTES * 2 ** 20) throw new Error(`The file is larger than ${MAX_MEGABYTES} MB.`);
  const { listings, ignoredColumns } = readListings(await readFile(path));
  const credit = { source: parse(path).name, asOf: localDay(file.mtime) };

  return db.transaction(async (tx) => {
    const known = new Map((await tx.select().from(attorneys)).map((row) => [identityOf(row), row]));
    const counts = { added: 0, updated: 0, unchanged: 0 };
    for (const listing of listings) {
      const row = known.get(identityOf(listing));
      if (!row) {
        await tx.insert(attorneys).values({ ...credit, ...listing });
        counts.added++;
      } else if (listing.asOf && row.asOf && listing.asOf < row.asOf) {
        counts.unchanged++;
      } else if (isDeepStrictEqual(row, { ...row, ...listing, name: row.name, city: row.city })) {
        // Another spelling of the same name or city is no news, and must not replace the credit.
        counts.unchanged++;
      } else {
        await tx
          .update(attorneys)
          .set({ ...credit, ...listing })
          .where(eq(attorneys.id, row.id));
        counts.updated++;
      }
    }
    return { ...counts, ignoredColumns };
  });
}
