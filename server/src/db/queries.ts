import { Kysely, PostgresDialect, type PostgresPool, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';
import type { Db, Tables } from './schema';

type Pool = { connect(): Promise<pg.PoolClient>; end(): Promise<void> };

type Steps<Row, T> = {
  /** Runs first, but `work` doesn't wait to hear so: its statements queue behind this one. */
  opening: RawBuilder<Row>;
  work(db: Db): Promise<T>;
  /** Shares the commit's round trip. */
  closing(opened: Row[], result: T): RawBuilder<unknown>;
};

export type Queries = {
  db: Db;
  /** Unlike Kysely's own, it sends statements without waiting for earlier ones. Rolls back if any step fails. */
  transaction<Row, T>(steps: Steps<Row, T>): Promise<T>;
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

type Send = (text: string, values: readonly unknown[]) => Promise<pg.QueryResult>;

function senderOn(client: pg.PoolClient): Send {
  return (text, values) => client.query({ text, values: [...values], name: nameOf(text) });
}

type Lent = { query: Send; release(): void };

function builderOn(connect: () => Promise<Lent>, end = async (): Promise<void> => {}): Db {
  const pool = { connect: connect as unknown as PostgresPool['connect'], end };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

async function transactOn<Row, T>(
  client: pg.PoolClient,
  { opening, work, closing }: Steps<Row, T>,
): Promise<T> {
  const send = senderOn(client);
  let isOpen = true;
  // A stray query must fail, rather than run outside the transaction or inside someone else's.
  const query: Send = (...statement) =>
    isOpen ? send(...statement) : Promise.reject(new Error('The transaction has ended.'));
  const db = builderOn(async () => ({ query, release() {} }));
  function sendNow(statement: RawBuilder<unknown>): Promise<pg.QueryResult> {
    const compiled = statement.compile(db);
    return send(compiled.sql, compiled.parameters);
  }
  try {
    const [, opened, result] = await Promise.all([client.query('begin'), sendNow(opening), work(db)]).finally(
      () => (isOpen = false),
    );
    await Promise.all([sendNow(closing(opened.rows as Row[], result)), client.query('commit')]);
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  }
}

export function queriesOn(pool: Pool): Queries {
  async function connect(): Promise<Lent> {
    const client = await pool.connect();
    return { query: senderOn(client), release: () => client.release() };
  }
  return {
    db: builderOn(connect, () => pool.end()),
    async transaction(steps) {
      const client = await pool.connect();
      return transactOn(client, steps).finally(() => client.release());
    },
  };
}
