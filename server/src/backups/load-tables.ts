import { sql } from 'kysely';
import { migrate } from '../db/migrate';
import type { Db } from '../db/schema';
import { type Table, dropEverything, listForeignKeys, listTables } from './catalogue';
import { type Manifest, tableFile } from './format';
import { importRows } from './table-rows';
import { damaged } from './unpack';

function inSavedOrder(table: Table, saved: Manifest['tables'][number]): Table {
  const columns = saved.columns.flatMap((name) => table.columns.filter((column) => column.name === name));
  if (columns.length !== saved.columns.length) throw damaged();
  return { name: table.name, columns };
}

/** Rebuilds the tables as the backup knew them, fills them, and migrates on. Needs an open transaction. */
export async function loadTables(db: Db, manifest: Manifest, folder: string): Promise<void> {
  await dropEverything(db);
  await migrate(db, { upTo: manifest.migration, disableTransactions: true });
  const tables = await listTables(db);
  if (tables.length !== manifest.tables.length) throw damaged();

  // Without foreign keys the tables load in any order, and adding them back checks every row.
  const foreignKeys = await listForeignKeys(db);
  for (const { owner, name } of foreignKeys)
    await sql`alter table ${sql.id(owner)} drop constraint ${sql.id(name)}`.execute(db);
  for (const table of tables) {
    const saved = manifest.tables.find(({ name }) => name === table.name);
    if (!saved) throw damaged();
    await sql`truncate ${sql.id(table.name)}`.execute(db);
    const rows = await importRows(db, inSavedOrder(table, saved), tableFile(folder, table.name));
    if (rows !== saved.rows) throw damaged();
  }
  for (const { owner, name, definition } of foreignKeys)
    await sql`alter table ${sql.id(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(db);
  for (const { name, value } of manifest.sequences)
    await sql`select setval(quote_ident(${name}), ${value})`.execute(db);

  await migrate(db, { disableTransactions: true });
  await sql`analyze ${sql.join((await listTables(db)).map(({ name }) => sql.id(name)))}`.execute(db);
}
