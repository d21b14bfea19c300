import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PREFIX } from '@sports-complex/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { buildApp } from '../src/app';
import { SettableClock } from '../src/core/clock';
import { openSession } from '../src/core/sessions';
import { readSettings } from '../src/core/settings';
import { write } from '../src/core/write';
import { searchKey } from '../src/db/search-key';
import { grantCredit } from '../src/payments';
import { openTestDatabase, runAsReplica } from './database';
import { connect } from './socket';

/** Wednesday 10 March 2027, 09:00 in São Paulo, the test complex's zone. */
export const START = '2027-03-10T12:00:00.000Z';

/** The real app on a real database, listening on loopback, with its clock frozen at `START`. */
export async function startServer({ env = {}, database = undefined, standIn = undefined, now = START } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'sports-complex-test-'));
  const clock = new SettableClock();
  const resetClock = () => clock.set(Date.parse(now), { frozen: true });
  resetClock();
  const settings = readSettings({
    DATA_DIR: dataDir,
    RATE_LIMITS: 'off',
    ENCODER: 'off',
    SETUP_CODE: '123456',
    ...env,
  });
  const { app, services } = await buildApp({
    settings,
    database: database ?? (await openTestDatabase()),
    settableClock: clock,
    standIn,
  });
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });

  /** Each method answers `{status, body}`. */
  function client(token = undefined) {
    async function call(method, path, payload = undefined, headers = {}) {
      const auth = token ? { authorization: `Bearer ${token}` } : {};
      const reply = await app.inject({
        method,
        url: API_PREFIX + path,
        payload,
        headers: { ...auth, ...headers },
      });
      const isJson = reply.headers['content-type']?.includes('json');
      return { status: reply.statusCode, body: isJson ? reply.json() : reply.body };
    }
    /** Sends text or bytes as the multipart field `file`, as a browser's form does. */
    async function upload(path, content, headers = {}) {
      const form = new FormData();
      form.set('file', new Blob([content]), 'file');
      const encoded = new Response(form);
      const type = { 'content-type': encoded.headers.get('content-type') };
      return call('POST', path, Buffer.from(await encoded.arrayBuffer()), { ...headers, ...type });
    }
    const methods = ['get', 'post', 'put', 'patch', 'delete'].map((name) => [
      name,
      (...args) => call(name.toUpperCase(), ...args),
    ]);
    return { token, call, upload, connect: () => connect(origin, token), ...Object.fromEntries(methods) };
  }

  /** A signed-in account, made without the cost of hashing a password. */
  function addUser(name, { role = 'player', credit = 0 } = {}) {
    return write(services, async (tx) => {
      const email = `${searchKey(name).replace(/\W/g, '')}@example.com`;
      const { id } = await tx.db
        .insertInto('users')
        .values({ name, search_name: searchKey(name), email, role, created_at: tx.instant })
        .returning('id')
        .executeTakeFirstOrThrow();
      await grantCredit(tx, [{ user_id: id, amount_cents: credit, description: 'Credit added' }], null);
      return { id, name, email, ...client(await openSession(tx, id)) };
    });
  }

  async function wipe() {
    resetClock();
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'
      and tablename <> 'revision' and tablename not like 'kysely%'`.execute(services.db);
    // Deleting a few rows is far quicker than truncating.
    await runAsReplica(
      services,
      rows.map((row) => sql`delete from ${sql.id(row.tablename)}`),
    );
  }

  return {
    app,
    services,
    origin,
    dataDir,
    clock,
    client,
    addUser,
    wipe,
    resetClock,
    nobody: client(),
    /** Freezes the clock at an instant and applies the deadlines due by then. */
    setClock: (now) => client().post('/stand-in/clock', { now: new Date(now).toISOString(), frozen: true }),
    close: () => app.close().then(() => rmSync(dataDir, { recursive: true, force: true })),
  };
}

/** One server for the file, emptied before each test. */
export function useServer(options = undefined) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  beforeEach(() => server.wipe());
  afterAll(() => server.close?.());
  return server;
}
