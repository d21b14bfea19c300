import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@sports-complex/contract';
import { sql } from 'kysely';
import { create, extract } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../../test/database';
import { scratchFolder } from '../../test/process';
import { START, startServer } from '../../test/server';
import { SettableClock } from '../core/clock';
import { openSession } from '../core/sessions';
import { readSettings } from '../core/settings';
import { write } from '../core/write';
import { MIGRATION_NAMES, migrate } from '../db/migrate';
import { lastMigration } from './catalogue';
import { keepDailyBackups } from './daily';
import { backupPath, listBackups } from './folder';
import { tableFile } from './format';
import { restoreBackup, writeBackup } from '.';
import { unpack } from './unpack';

vi.setConfig({ testTimeout: 180_000 });

const RELEASED = join(import.meta.dirname, '../../test/released');
const AWKWARD_NAME = 'Zoë "Z" \\N\tO\'Neil\n\u2028🎾';

async function openPlace() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const clock = new SettableClock();
  clock.set(Date.parse(START), { frozen: true });
  return { database, db: database.db, clock, settings: readSettings({ DATA_DIR: scratchFolder() }) };
}

async function addMember({ db, settings }, name, photo) {
  await db.insertInto('users').values({ name, search_name: '', created_at: START }).execute();
  mkdirSync(join(settings.DATA_DIR, 'photos'), { recursive: true });
  writeFileSync(join(settings.DATA_DIR, 'photos', photo), name);
}

async function contentsOf({ db, settings }) {
  const names = (await db.selectFrom('users').select('name').execute()).map(({ name }) => name);
  return { names, photos: readdirSync(join(settings.DATA_DIR, 'photos')) };
}

async function backUp(place) {
  const file = join(scratchFolder(), 'saved.tar.gz');
  await writeBackup(place, file);
  return file;
}

test.each(readdirSync(RELEASED))('the data of release %s opens whole', async (name) => {
  const place = await openPlace();
  await restoreBackup(place, join(RELEASED, name), { replace: false });

  const [released, current] = [scratchFolder(), scratchFolder()];
  const before = await unpack(join(RELEASED, name), released);
  const after = await unpack(await backUp(place), current);
  expect(after.sequences).toEqual(expect.arrayContaining(before.sequences));
  expect(after.photos).toBe(before.photos);
  for (const { name: table, columns } of before.tables) {
    const rowsIn = (folder, manifest) => {
      const order = manifest.tables.find((saved) => saved.name === table).columns;
      const lines = readFileSync(tableFile(folder, table), 'utf8').split('\n').filter(Boolean);
      return lines
        .map((line) => JSON.stringify(columns.map((column) => JSON.parse(line)[order.indexOf(column)])))
        .sort();
    };
    expect(rowsIn(current, after), table).toEqual(rowsIn(released, before));
  }

  const server = await startServer({ database: { ...place.database, close: async () => {} } });
  onTestFinished(() => server.close());
  await server.setClock(before.taken_at);
  const { id } = await place.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .executeTakeFirstOrThrow();
  const staff = server.client(await write(server.services, (tx) => openSession(tx, id)));
  for (const path of ['/events', '/ranking?sport=padel', '/admin/users'])
    expect((await staff.get(path)).body.items.length, path).toBeGreaterThan(0);
  expect((await staff.post(`/admin/users/${id}/credit`, { amount_cents: 100 })).status).toBeLessThan(300);
});

test('a backup from an earlier version replaces data only on request, and saves that data first', async () => {
  const place = await openPlace();
  await migrate(place.db, { upTo: MIGRATION_NAMES[0] });
  await addMember(place, AWKWARD_NAME, 'first.jpg');
  const file = await backUp(place);
  await expect(writeBackup(place, file)).rejects.toThrow('already exists');
  await migrate(place.db);
  await addMember(place, 'Later', 'later.jpg');

  await expect(restoreBackup(place, file, { replace: false })).rejects.toThrow('--replace');
  const { replacedDataIn } = await restoreBackup(place, file, { replace: true });
  expect(await contentsOf(place)).toEqual({ names: [AWKWARD_NAME], photos: ['first.jpg'] });
  expect(await lastMigration(place.db)).toBe(MIGRATION_NAMES.at(-1));

  place.clock.set(Date.parse(START) + 1000, { frozen: true });
  await restoreBackup(place, replacedDataIn, { replace: true });
  expect(await contentsOf(place)).toEqual({
    names: [AWKWARD_NAME, 'Later'],
    photos: ['first.jpg', 'later.jpg'],
  });
});

test("a damaged or newer backup, or another program's database, changes nothing", async () => {
  const place = await openPlace();
  const restore = (file) => restoreBackup(place, file, { replace: true });
  await sql`create table invoices (id int)`.execute(place.db);
  await expect(restore(join(RELEASED, readdirSync(RELEASED)[0]))).rejects.toThrow('another program');
  await sql`drop table invoices`.execute(place.db);

  await migrate(place.db);
  await addMember(place, 'Ana', 'ana.jpg');
  const file = await backUp(place);
  async function altered(path, change) {
    const [cwd, copy] = [scratchFolder(), join(scratchFolder(), 'altered.tar.gz')];
    await extract({ file, cwd });
    writeFileSync(join(cwd, path), change(readFileSync(join(cwd, path), 'utf8')));
    await create({ file: copy, cwd, gzip: true }, readdirSync(cwd));
    return copy;
  }
  await expect(restore(await altered('tables/users.jsonl', () => ''))).rejects.toThrow('damaged');
  const newer = await altered('manifest.json', (text) => text.replace(MIGRATION_NAMES.at(-1), '999-later'));
  await expect(restore(newer)).rejects.toThrow('newer version');
  writeFileSync(file, readFileSync(file).subarray(0, -4));
  await expect(restore(file)).rejects.toThrow('damaged');
  expect(await contentsOf(place)).toEqual({ names: ['Ana'], photos: ['ana.jpg'] });
});

test('one backup is made a day, seven are kept, and none reaches 30 days', async () => {
  const place = await openPlace();
  const kinds = async () => (await listBackups(place.settings)).map(({ kind }) => kind);
  async function onDay(day) {
    place.clock.set(Date.parse(START) + day * DAY, { frozen: true });
    await keepDailyBackups(place);
  }
  await migrate(place.db);
  const manual = backupPath(place.settings, 'manual', Date.parse(START));
  await writeBackup(place, manual);
  await onDay(40);
  expect(await kinds(), 'an empty database pushes nothing out').toEqual(['manual']);

  await addMember(place, 'Ana', 'ana.jpg');
  for (const day of [0, 0.5]) await onDay(day);
  expect((await kinds()).sort()).toEqual(['daily', 'manual']);
  for (let day = 1; day < 10; day++) await onDay(day);
  expect(await kinds()).toEqual([...Array(7).fill('daily'), 'manual']);
  await onDay(29.5);
  expect(existsSync(manual)).toBe(false);
});
