import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import pg from 'pg';
import { inject } from 'vitest';
import { write } from '../src/core/write';
import { openInMemory } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';

/** With TEST_DATABASE_URL set, every test runs on PostgreSQL, where races are real. It needs a superuser. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export const emptySnapshot = () => new Blob([readFileSync(inject('emptySnapshot'))]);

export async function openTestDatabase() {
  if (!onPostgres) return openInMemory(emptySnapshot());
  const { url, drop } = await createPostgresDatabase();
  const database = openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}

/** Runs statements with no trigger or foreign key in the way, and drops the server's caches. */
export async function runAsReplica(services, statements) {
  const script = sql`set local session_replication_role = replica; ${sql.join(statements, sql`;`)}`;
  await write(services, (tx) => script.execute(tx.db));
  services.signals.onUp();
}
