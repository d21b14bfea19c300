import { sql } from 'kysely';
import pg from 'pg';
import {
  type Database,
  type Listener,
  SIGNAL_CHANNEL,
  builderOn,
  dropConnection,
  openPool,
  readConsistently,
} from './connection';
import type { Db } from './schema';

const CONNECT_TIMEOUT = 8000;
const RELISTEN_DELAY = 500;
const HEARTBEAT_INTERVAL = 5000;
/** PostgreSQL then ends a write whose server it no longer hears, which frees the write lock. */
const STALLED_WRITE_TIMEOUT = 10_000;
/** Longer, so that a statement outlasts its wait for such a lock. */
const STATEMENT_TIMEOUT = 15_000;
/** An advisory lock that every running server shares, and that a restore needs for itself. */
const SERVING_LOCK = 7_270_001;

/** True if no server is running on this database; then none can start until the transaction ends. */
export async function excludeServers(transaction: Db): Promise<boolean> {
  const { rows } = await sql<{
    alone: boolean;
  }>`select pg_try_advisory_xact_lock(${SERVING_LOCK}) as alone`.execute(transaction);
  return rows[0]?.alone === true;
}

/** A listener sends nothing, so it would never notice a network that drops packets, and caches would go stale. */
function whenSilent(client: pg.Client, act: () => void): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return act();
    answered = false;
    client.query('select', (error) => (answered = !error));
  }, HEARTBEAT_INTERVAL).unref();
  client.once('end', () => clearInterval(timer));
}

export function openPostgres(connectionString: string): Database {
  const settings = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT, keepAlive: true };
  const pool = openPool({
    ...settings,
    onConnect: (client) => client.query(`set idle_in_transaction_session_timeout = ${STALLED_WRITE_TIMEOUT}`),
  });
  let listening: pg.Client | undefined;
  let closed = false;
  const db = builderOn(pool, () => (listening ? STATEMENT_TIMEOUT : null));

  const pooled = new Set<pg.PoolClient>();
  pool.on('connect', (client) => {
    pooled.add(client);
    client.once('end', () => pooled.delete(client));
  });

  async function listen(listener: Listener): Promise<void> {
    const client = new pg.Client(settings);
    listening = client;
    client.on('error', () => {});
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    await client.connect();
    // A failover silences every open connection, and finding each one out would take a timeout apiece.
    whenSilent(client, () => [client, ...pooled].forEach(dropConnection));
    await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK}); listen ${SIGNAL_CHANNEL}`);
    client.once('end', () => {
      listener.onDown();
      relisten(listener);
    });
    listener.onUp();
  }

  function relisten(listener: Listener): void {
    setTimeout(() => {
      if (!closed) listen(listener).catch(() => relisten(listener));
    }, RELISTEN_DELAY).unref();
  }

  return {
    db,
    snapshot: (read) => readConsistently(db, read),
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), db.destroy()]);
    },
  };
}
