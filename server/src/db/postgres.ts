import { sql } from 'kysely';
import pg from 'pg';
import { type Database, type Listener, POOL_SETTINGS, SIGNAL_CHANNEL } from './connection';
import { queriesOn } from './queries';
import type { Db } from './schema';

const RELISTEN_DELAY = 500;
const HEARTBEAT_INTERVAL = 5000;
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
function endWhenSilent(client: pg.Client): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return void client.connection.stream.destroy();
    answered = false;
    client.query('select', (error) => (answered = !error));
  }, HEARTBEAT_INTERVAL).unref();
  client.once('end', () => clearInterval(timer));
}

export function openPostgres(connectionString: string): Database {
  const settings: pg.PoolConfig = { ...POOL_SETTINGS, connectionString, keepAlive: true };
  const pool = new pg.Pool(settings);
  // A broken connection fails its own query and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const { db, transaction } = queriesOn(pool);
  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(listener: Listener): Promise<void> {
    const client = new pg.Client(settings);
    listening = client;
    client.on('error', () => {});
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK}); listen ${SIGNAL_CHANNEL}`);
    endWhenSilent(client);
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
    transaction,
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), db.destroy()]);
    },
  };
}
