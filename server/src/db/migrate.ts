import { Migrator, sql } from 'kysely';
import { StartupError } from '../core/startup-error';
import { core } from './migrations/001-core';
import { accounts } from './migrations/002-accounts';
import { ranking } from './migrations/003-ranking';
import { events } from './migrations/004-events';
import { assistant } from './migrations/005-assistant';
import { limitsAndIndexes } from './migrations/006-limits-and-indexes';
import { outbox } from './migrations/007-outbox';
import { catalog } from './migrations/008-catalog';
import { members } from './migrations/009-members';
import { players } from './migrations/010-players';
import { money } from './migrations/011-money';
import { desk } from './migrations/012-desk';
import { results } from './migrations/013-results';
import { deskMessages } from './migrations/014-desk-messages';
import type { Db } from './schema';

/** A released migration never changes: add the next one. */
const MIGRATIONS: Record<string, string> = {
  '001-core': core,
  '002-accounts': accounts,
  '003-ranking': ranking,
  '004-events': events,
  '005-assistant': assistant,
  '006-limits-and-indexes': limitsAndIndexes,
  '007-outbox': outbox,
  '008-catalog': catalog,
  '009-members': members,
  '010-players': players,
  '011-money': money,
  '012-desk': desk,
  '013-results': results,
  '014-desk-messages': deskMessages,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/** A restore stops at the migration that its backup had reached, inside a transaction of its own. */
type MigrateOptions = { upTo?: string; disableTransactions?: boolean };

export async function migrate(db: Db, { upTo, disableTransactions }: MigrateOptions = {}): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      { up: async (trx: Db): Promise<void> => void (await sql.raw(statements).execute(trx)) },
    ]),
  );
  const migrator = new Migrator({
    db,
    disableTransactions,
    provider: { getMigrations: async () => migrations },
  });
  const { error, results } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new StartupError('This data was written by a newer version. Install that version or a later one.');
  }
  if (error) throw error;
  // Tables that an upgrade has filled have no statistics yet.
  const isUpgrade = results?.[0] && results[0].migrationName !== MIGRATION_NAMES[0];
  if (isUpgrade && !disableTransactions) await sql`analyze`.execute(db);
}
