import { sql } from 'kysely';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { listTables } from '../src/backups/catalogue';
import { at } from './complex';
import { addCrowd } from './crowd';
import { runAsReplica } from './database';
import { ROUTES, goodRequest, send } from './route-table';
import { startServer } from './server';
import { idOf } from './routes/common';
import { openWorld } from './world';

/** Where the table's own request would touch only one row. */
const WIDER = {
  'PATCH /admin/users/:id': () => ({ body: { suspended: true } }),
  'POST /admin/blocks': (w) => ({
    body: {
      resource_ids: [w.padel2.id],
      starts_at: at('2027-03-11', '00:00'),
      ends_at: at('2027-03-24', '00:00'),
      reason: 'Works',
    },
  }),
  'POST /admin/deletion-requests/:id/complete': async (w) => ({
    params: { id: await idOf(w.owner.post('/deletion-requests')) },
  }),
  'POST /events/:id/photos': (w) => w.id('registration').then(() => ({})),
};
/** The table has no request that these accept. Each reads or writes one account. */
const REFUSED = ['POST /setup', 'POST /auth/login', 'POST /auth/code/verify'];
/** It reads the grids of the days that suit the member's habit, so the bookable days bound it. */
const BY_HABIT = { route: 'GET /bookings/suggestions', atMost: 40 };

/** Returns a function that puts every table back as it is now. */
async function remember({ server: { services }, made }) {
  const tables = await listTables(services.db);
  const things = [...made];
  const columnsOf = ({ columns }) => sql.join(columns.map(({ name }) => sql.id(name)));
  await runAsReplica(services, [
    sql`drop schema if exists saved cascade; create schema saved`,
    ...tables.map(({ name }) => sql`create table ${sql.id('saved', name)} as table ${sql.id(name)}`),
  ]);
  const refill = tables.map(
    (table) => sql`delete from ${sql.id(table.name)};
      insert into ${sql.id(table.name)} (${columnsOf(table)}) select ${columnsOf(table)} from ${sql.id('saved', table.name)}`,
  );
  return async () => {
    await runAsReplica(services, refill);
    made.clear();
    for (const [thing, id] of things) made.set(thing, id);
  };
}

/** The statements that the first caller whom the route accepts makes it send, with nothing cached. */
async function countQueries(world, key) {
  const good = await goodRequest(world, key);
  const request = {
    ...good,
    query: { ...good.query, cancel_affected: 'true' },
    ...(await WIDER[key]?.(world)),
  };
  for (const caller of [world.owner, world.rival, world.staff]) {
    world.server.services.signals.onUp();
    const queries = vi.spyOn(pg.Client.prototype, 'query');
    const { status } = await send(caller, key, request);
    const count = queries.mock.calls.length;
    queries.mockRestore();
    if (status === 200) return count;
  }
  return 'refused';
}

async function countAll(server, crowdSize) {
  await server.wipe();
  const world = await openWorld(server);
  await addCrowd(world, crowdSize);
  const putBack = await remember(world);
  const counts = {};
  for (const key of ROUTES.keys()) {
    counts[key] = await countQueries(world, key);
    await putBack();
    server.resetClock();
  }
  return counts;
}

it(
  'makes as many queries for each route with five rows in every list as with one',
  { timeout: 240_000 },
  async () => {
    // Stops the sweep, whose queries would be counted.
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const server = await startServer().finally(vi.useRealTimers);
    onTestFinished(server.close);

    const few = await countAll(server, 1);
    expect(
      Object.keys(few)
        .filter((key) => few[key] === 'refused')
        .sort(),
    ).toEqual(REFUSED.toSorted());
    expect(few['GET /me']).toBe(2);
    const many = await countAll(server, 5);
    expect(many[BY_HABIT.route]).toBeLessThanOrEqual(BY_HABIT.atMost);
    expect(many).toEqual({ ...few, [BY_HABIT.route]: expect.any(Number) });
  },
);
