import { migrationsDir } from '../..';
import { readSettings } from '../../utils/settings';
import { seedContent } from '../content/seed';
import { openDatabase } from '../db';
import { importDirectory } from './import';

/** `notice-explainer directory import FILE` */
export async function importDirectoryCommand(path: string) {
  const { db, close } = await openDatabase({ ...readSettings(process.env), migrationsDir });
  try {
    await seedContent(db);
    const { added, updated, unchanged, ignoredColumns } = await importDirectory(db, path);
    console.log(`Added: ${added}. Updated: ${updated}. Unchanged: ${unchanged}.`);
    if (ignoredColumns.length > 0) console.log(`Columns that were not used: ${ignoredColumns.join(', ')}`);
  } finally {
    await close();
  }
}
