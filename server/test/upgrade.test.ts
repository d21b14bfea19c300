import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { sql } from 'kysely';
import pg from 'pg';
import { extract } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup, writeBackup } from '../src/backups';
import { tableFile } from '../src/backups/format';
import { unpack } from '../src/backups/unpack';
import { readCatalog } from '../src/complex';
import { systemClock } from '../src/core/clock';
import { openSession } from '../src/core/sessions';
import { readSettings } from '../src/core/settings';
import { write } from '../src/core/write';
import { openEmbedded } from '../src/db/embedded';
import { migrate } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import { createPostgresDatabase, onPostgres, openTestDatabase } from './database';
import { scratchFolder } from './process';
import { startServer } from './server';

// Release 1.0 wrote its sample complex as a backup, a data folder and a PostgreSQL database, and gave the answers.

vi.setConfig({ testTimeout: 180_000 });

const released = (name) => join(import.meta.dirname, 'released', name);
const textOf = (name) => brotliDecompressSync(readFileSync(released(name))).toString();
const { now, answers } = JSON.parse(textOf('1.0.0-answers.json.br'));

/** What migrations have moved or reworded. The answers cover them. */
const RESHAPED = [
  'ledger',
  'unanswered_questions',
  'bookings.status',
  'bookings.opponent_id',
  'bookings.payment_status',
  'registrations.paid_cents',
  'registrations.refunded',
];

async function serve(database, DATA_DIR = scratchFolder()) {
  const server = await startServer({ database, now, env: { DATA_DIR } });
  onTestFinished(server.close);
  return server;
}

async function restored(name) {
  const database = await openTestDatabase();
  const place = { ...database, clock: systemClock, settings: readSettings({ DATA_DIR: scratchFolder() }) };
  await restoreBackup(place, released(name), { replace: false });
  return serve(database, place.settings.DATA_DIR);
}

/** A match lists its players in no particular order. */
const inOrder = (reply) =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    key === 'players' ? value.toSorted((a, b) => a.id.localeCompare(b.id)) : value,
  );

async function expectSameAnswers(server) {
  for (const [userId, replies] of Object.entries(answers)) {
    const user = server.client(await write(server.services, (tx) => openSession(tx, userId)));
    const { '/admin/unanswered-questions': questions, ...kept } = replies;
    for (const [path, { next_cursor, revision, ...reply }] of Object.entries(kept))
      expect.soft(inOrder((await user.get(path)).body), path).toMatchObject(inOrder(reply));
    for (const { id, text, times_asked } of questions?.items ?? []) {
      expect((await user.get('/admin/desk-messages')).body.items).toContainEqual(
        expect.objectContaining({ id, text, times_asked, name: null }),
      );
    }
  }
}

test.each(readdirSync(released('')).filter((name) => name.endsWith('.tar.gz')))(
  'every row and photo of the backup %s is kept',
  async (name) => {
    const { services } = await restored(name);
    const [old, current, again] = [scratchFolder(), scratchFolder(), join(scratchFolder(), 'again.tar.gz')];
    await writeBackup(services, again);
    const [before, after] = [await unpack(released(name), old), await unpack(again, current)];
    // Starting the server is a write, which the revision counts.
    const changing = ['revision', ...(name === '1.0.0.tar.gz' ? RESHAPED : [])];
    const isKept = (what) => !changing.some((changed) => what.startsWith(changed));

    expect(after.photos).toBe(before.photos);
    expect(after.sequences).toEqual(
      expect.arrayContaining(before.sequences.filter(({ name }) => isKept(name))),
    );
    for (const { name: table, columns } of before.tables.filter(({ name }) => isKept(name))) {
      const kept = columns.filter((column) => isKept(`${table}.${column}`));
      function rowsIn(folder, manifest) {
        const order = manifest.tables.find((saved) => saved.name === table).columns;
        const lines = readFileSync(tableFile(folder, table), 'utf8').split('\n').filter(Boolean);
        return lines
          .map((line) => JSON.stringify(kept.map((column) => JSON.parse(line)[order.indexOf(column)])))
          .sort();
      }
      expect(rowsIn(current, after), table).toEqual(rowsIn(old, before));
    }
  },
);

test("1.0's backup gives 1.0's answers", async () => {
  await expectSameAnswers(await restored('1.0.0.tar.gz'));
});

test.skipIf(onPostgres)("1.0's data folder gives 1.0's answers", async () => {
  const cwd = scratchFolder();
  await extract({ file: released('1.0.0-folder.tar.br'), cwd, preserveOwner: false });
  await expectSameAnswers(await serve(await openEmbedded(cwd), cwd));
});

test.runIf(onPostgres)("1.0's PostgreSQL database gives 1.0's answers", async () => {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(textOf('1.0.0-postgres.sql.br')).finally(() => client.end());
  await expectSameAnswers(await serve(openPostgres(url)));
});

test("games that 1.0 stored by Node's zone data keep their wall-clock times", async () => {
  const database = await openTestDatabase();
  await migrate(database.db, { upTo: '006-limits-and-indexes' });
  const starts = ['2026-10-01T15:00Z', '2026-12-01T15:00Z', '2027-02-01T15:00Z', '2027-02-01T16:00Z'];
  await sql`
    with place as (insert into complex (name, time_zone, currency) values ('Club', 'America/Vancouver', 'CAD')),
    court as (insert into resources (type, name, sport, rate_cents, active) values ('court', 'One', 'padel', 0, true) returning id)
    insert into bookings (walk_in_name, resource_id, starts_at, ends_at, status, pay_method, payment_status, price_cents, created_at)
    select 'Ana', id, start, start + interval '1 hour', 'confirmed', 'desk', 'none', 0, start
    from court, unnest(${starts}::timestamptz[]) as start`.execute(database.db);

  const { services } = await serve(database);
  const { calendar } = await readCatalog(services);
  const asNodeShowed = new Intl.DateTimeFormat('sv', { timeZone: 'America/Vancouver', timeStyle: 'short' });
  const bookings = await services.db
    .selectFrom('bookings')
    .select('starts_at')
    .orderBy('starts_at')
    .execute();
  expect(bookings.map(({ starts_at }) => calendar.timeOf(starts_at))).toEqual(
    starts.map((start) => asNodeShowed.format(new Date(start))),
  );
});
