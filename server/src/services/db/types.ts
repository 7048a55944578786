import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction in it, on either engine. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Frees the space of deleted rows, where the engine does not do so itself. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}
