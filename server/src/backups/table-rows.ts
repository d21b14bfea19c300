import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Table } from './catalogue';

const BATCH_ROWS = 2000;

/** Streams a table into a file and returns its number of rows. Needs an open transaction. */
export async function exportRows(transaction: Db, table: Table, file: string): Promise<number> {
  const asText = sql.join(table.columns.map(({ name }) => sql`${sql.id(name)}::text`));
  await sql`declare backup no scroll cursor for
    select to_json(array[${asText}])::text as line from ${sql.id(table.name)}`.execute(transaction);
  let count = 0;
  async function* batches(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(BATCH_ROWS)} from backup`.execute(
        transaction,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await pipeline(batches, createWriteStream(file));
  await sql`close backup`.execute(transaction);
  return count;
}

async function* readBatches(file: string): AsyncGenerator<string[]> {
  let batch: string[] = [];
  for await (const line of createInterface(createReadStream(file))) {
    if (batch.push(line) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

/** Streams a file into a table and returns its number of rows. `table` has the file's columns, in order. */
export async function importRows(db: Db, table: Table, file: string): Promise<number> {
  const names = sql.join(table.columns.map(({ name }) => sql.id(name)));
  const values = sql.join(
    table.columns.map(({ type }, index) => sql`(line ->> ${sql.lit(index)})::${sql.raw(type)}`),
  );
  let count = 0;
  for await (const batch of readBatches(file)) {
    await sql`insert into ${sql.id(table.name)} (${names}) overriding system value
      select ${values} from jsonb_array_elements(${`[${batch.join()}]`}::jsonb) line`.execute(db);
    count += batch.length;
  }
  return count;
}
