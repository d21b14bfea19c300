import { sql } from 'kysely';
import type { Settings } from '../core/settings';
import { StartupError } from '../core/startup-error';
import type { Database } from '../db/connection';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (!DATABASE_URL) return openEmbedded(DATA_DIR);
  const database = openPostgres(DATABASE_URL);
  await sql`select`.execute(database.db).catch((error: NodeJS.ErrnoException) => {
    // The URL is left out, since it can hold a password.
    throw new StartupError(`Can't reach the database in DATABASE_URL: ${error.message || error.code}.`);
  });
  return database;
}
