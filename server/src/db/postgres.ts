import pg from 'pg';
import { type Database, type Listener, POOL_SETTINGS, SIGNAL_CHANNEL, queryBuilderOn } from './connection';

const RELISTEN_DELAY = 500;

export function openPostgres(connectionString: string): Database {
  const settings: pg.PoolConfig = { ...POOL_SETTINGS, connectionString, keepAlive: true };
  const pool = new pg.Pool(settings);
  // A broken connection fails its own query and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = queryBuilderOn(pool);
  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(listener: Listener): Promise<void> {
    const client = new pg.Client(settings);
    listening = client;
    client.on('error', () => {});
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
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
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), db.destroy()]);
    },
  };
}
