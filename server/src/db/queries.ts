import { Kysely, PostgresDialect, type PostgresPoolClient, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';
import type { Db, Tables } from './schema';

type Pool = { connect(): Promise<pg.PoolClient>; end(): Promise<void> };

export type Queries = {
  db: Db;
  /**
   * Unlike Kysely's own, it sends statements without waiting for earlier ones. Rolls back if `work` throws.
   * The statement that `closingOf` gives shares the commit's round trip.
   */
  transaction<T>(work: (db: Db) => Promise<T>, closingOf?: (result: T) => RawBuilder<unknown>): Promise<T>;
};

const PLAN_MARK = '/* plan once */';

/** Put in a busy statement whose text never varies: planning it again would cost more than running it. */
export const PLAN_ONCE = sql.raw(PLAN_MARK);

const statementNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!text.includes(PLAN_MARK)) return undefined;
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return statementNames.get(text);
}

function lend(client: pg.PoolClient, release: () => void): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ text, values, name: nameOf(text) });
  return { query, release } as PostgresPoolClient;
}

function builderOn(connect: () => Promise<PostgresPoolClient>, end: () => Promise<void>): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: { connect, end } }) });
}

export function queriesOn(pool: Pool): Queries {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    return lend(client, () => client.release());
  }

  const transaction: Queries['transaction'] = async (work, closingOf) => {
    const client = await pool.connect();
    const shared = lend(client, () => {});
    const db = builderOn(
      async () => shared,
      async () => {},
    );
    try {
      // Destroyed with the work, so that a stray query fails rather than joins someone else's transaction.
      const [, result] = await Promise.all([client.query('begin'), work(db).finally(() => db.destroy())]);
      const closing = closingOf?.(result).compile(db);
      await Promise.all([closing && shared.query(closing.sql, closing.parameters), client.query('commit')]);
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  };

  return { db: builderOn(connect, () => pool.end()), transaction };
}
