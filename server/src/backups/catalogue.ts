import { DEFAULT_MIGRATION_TABLE, type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Manifest } from './format';

// Everything is read from PostgreSQL's catalogue, so a new table is backed up without being listed anywhere.

export type Table = { name: string; columns: { name: string; type: string }[] };

const OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

async function rowsOf<Row>(db: Db, query: RawBuilder<unknown>): Promise<Row[]> {
  return (await query.execute(db)).rows as Row[];
}

/** Leaves out the migrator's own tables, and columns that the database computes. */
export function listTables(db: Db): Promise<Table[]> {
  return rowsOf(
    db,
    sql`select relname as name,
          json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = ${OUR_SCHEMA} and relkind = 'r' and relname not like ${`${DEFAULT_MIGRATION_TABLE}%`}
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
}

export function listSequences(db: Db): Promise<Manifest['sequences']> {
  return rowsOf(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = current_schema() and last_value is not null order by 1`,
  );
}

export function listForeignKeys(db: Db): Promise<{ owner: string; name: string; definition: string }[]> {
  return rowsOf(
    db,
    sql`select relname as owner, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
        from pg_constraint join pg_class on pg_class.oid = conrelid
        where connamespace = ${OUR_SCHEMA} and contype = 'f'`,
  );
}

/** Null for a database that this program has never opened. */
export async function lastMigration(db: Db): Promise<string | null> {
  const found = await rowsOf(db, sql`select where to_regclass(${DEFAULT_MIGRATION_TABLE}) is not null`);
  if (found.length === 0) return null;
  const [last] = await rowsOf<{ name: string | null }>(
    db,
    sql`select max(name) as name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`,
  );
  return last?.name ?? null;
}

/** Until set-up makes the first account, there is nothing to lose. */
export async function hasAccounts(db: Db): Promise<boolean> {
  if (!(await lastMigration(db))) return false;
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** Drops all that migrations make, except extensions. Dropping the schema would need its owner's rights. */
export async function dropEverything(db: Db): Promise<void> {
  const objects = await rowsOf<{ type: string; identity: string }>(
    db,
    sql`select object.type, object.identity from pg_depend made, pg_identify_object(classid, objid, 0) object
        where refclassid = 'pg_namespace'::regclass and refobjid = ${OUR_SCHEMA}
          and object.type in ('table', 'view', 'sequence', 'function', 'type')
          and not exists (select from pg_depend part
            where part.classid = made.classid and part.objid = made.objid and part.deptype in ('e', 'i'))`,
  );
  for (const { type, identity } of objects)
    await sql.raw(`drop ${type} if exists ${identity} cascade`).execute(db);
}
