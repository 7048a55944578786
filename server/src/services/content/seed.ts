import { LANGUAGES, loadWords, DEFAULT_ALLOW_LIST, RIGHTS_VERSION, RIGHTS_WRITTEN_ON, rightsGuide } from '@notice/core';
import { sql } from 'drizzle-orm';
import proBono from '../../../data/pro-bono-providers.json';
import { identityOf, type Listing } from '../attorneys/listing';
import type { Db } from '../db';
import { allowedSources, attorneys, rightsSections, seeded } from '../db/tables/content';

/** Adds what this release brings and the database has not seen. It never undoes a maintainer's edit. */
export async function seedContent(db: Db) {
  const rights = await bundledRights();
  const { source, asOf, entries } = proBono;
  const listings = entries.map((entry) => ({ ...entry, freeOrLowCost: true, source, asOf }) as Listing);

  await db.transaction(async (tx) => {
    const hosts = await neverSeeded(tx, [...DEFAULT_ALLOW_LIST], (host) => `source:${host}`);
    const sources = hosts.map((host) => ({ host }));
    if (sources.length > 0) await tx.insert(allowedSources).values(sources).onConflictDoNothing();

    const fresh = await neverSeeded(tx, listings, (listing) => `attorney:${identityOf(listing)}`);
    if (fresh.length > 0) await tx.insert(attorneys).values(fresh).onConflictDoNothing();

    await tx
      .insert(rightsSections)
      .values(rights)
      .onConflictDoUpdate({
        target: [rightsSections.id, rightsSections.language],
        set: {
          title: sql`excluded.title`,
          body: sql`excluded.body`,
          version: sql`excluded.version`,
          revisedOn: sql`excluded.revised_on`,
          seededText: sql`excluded.seeded_text`,
        },
        setWhere: sql`${rightsSections.title} || ${rightsSections.body} = ${rightsSections.seededText}
          and ${rightsSections.version} <= excluded.version`,
      });
  });
}

async function neverSeeded<Item>(db: Db, items: Item[], keyOf: (item: Item) => string) {
  const keys = items.map((item) => ({ key: keyOf(item) }));
  const added = await db.insert(seeded).values(keys).onConflictDoNothing().returning();
  const addedKeys = new Set(added.map(({ key }) => key));
  return items.filter((item) => addedKeys.has(keyOf(item)));
}

async function bundledRights() {
  const byLanguage = LANGUAGES.map(async (language) =>
    rightsGuide(await loadWords(language)).sections.map(({ id, title, points }) => {
      const body = points.join('\n');
      return {
        id,
        language,
        title,
        body,
        version: RIGHTS_VERSION,
        revisedOn: RIGHTS_WRITTEN_ON,
        seededText: title + body,
      };
    }),
  );
  return (await Promise.all(byLanguage)).flat();
}
