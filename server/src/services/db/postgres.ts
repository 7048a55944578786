import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './types';

/** Any number that every copy of the server agrees on. */
const MIGRATION_LOCK = 1_797_001;
const CONNECT_TIMEOUT_MS = 10_000;

async function migrateAlone(pool: pg.Pool, migrationsFolder: string) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string, migrationsDir: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An unheard error event would end the process. The pool replaces a lost connection, and its query rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  await migrateAlone(pool, migrationsDir);
  return { db: drizzle(pool), vacuum: async () => {}, close: () => pool.end() };
}
