import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './schema';

export const SIGNAL_CHANNEL = 'signals';

export type Listener = {
  onPayload(payload: string): void;
  /** Payloads sent between `onDown` and the next `onUp` are lost. */
  onUp(): void;
  onDown(): void;
};

/** The embedded database or PostgreSQL; the rest of the server can't tell which. */
export type Database = {
  db: Db;
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
};

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());

export const POOL_SETTINGS: pg.PoolConfig = { types, connectionTimeoutMillis: 8000 };

export function queryBuilderOn(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
