import { Kysely, PostgresDialect, type PostgresPool, sql } from 'kysely';
import pg from 'pg';
import { nameIfBusy } from './busy-statements';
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
  /** Lends the data as of one moment, for as long as `read` takes, without holding up other queries. */
  snapshot<T>(read: (db: Db) => Promise<T>): Promise<T>;
  /** Starts serving. Until then a statement may take any time, as migrations and restores do. */
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
};

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
export const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text: string) => new Date(text).toISOString());

/** The database can't work just now, through no fault of the statement. */
export class DatabaseAway extends Error {}

/** SQLSTATEs: a lost connection, no space or memory, a shutdown, a failing disk, a standby, a stalled transaction. */
const AWAY_STATES = /^(08|53|57|58|25006|25P03)/;

function away(cause: NodeJS.ErrnoException): never {
  throw new DatabaseAway(cause.message || cause.code);
}

export function dropConnection(client: pg.Client): void {
  client.connection.stream.destroy();
}

/** A connection that leaves a statement unanswered for `patience()` ms is dropped, which fails that statement. */
export function builderOn(
  pool: Pick<pg.Pool, 'end'> & { connect(): Promise<pg.PoolClient> },
  patience: () => number | null,
): Db {
  async function connect(): Promise<object> {
    const client = await pool.connect().catch(away);
    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      const limit = patience();
      const timer = limit ? setTimeout(dropConnection, limit, client) : undefined;
      try {
        return await client.query({ text, values, name: limit ? nameIfBusy(text) : undefined });
      } catch (error) {
        if (error instanceof pg.DatabaseError && !AWAY_STATES.test(error.code ?? '')) throw error;
        return away(error as Error);
      } finally {
        clearTimeout(timer);
      }
    }
    return { query, release: () => client.release() };
  }
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } as PostgresPool }),
  });
}

export function openPool(settings: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...settings, types });
  // A broken connection fails its own query and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function readConsistently<T>(db: Db, read: (db: Db) => Promise<T>): Promise<T> {
  const consistent = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return consistent.execute((transaction) => allowPauses(transaction).then(() => read(transaction)));
}

/** For a transaction that waits on files, which PostgreSQL would otherwise take for one whose server is gone. */
export async function allowPauses(transaction: Db): Promise<void> {
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
}
