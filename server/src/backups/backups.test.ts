import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { create, extract } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../../test/database';
import { scratchFolder } from '../../test/process';
import { START } from '../../test/server';
import { SettableClock } from '../core/clock';
import { readSettings } from '../core/settings';
import { MIGRATION_NAMES, migrate } from '../db/migrate';
import { lastMigration } from './catalogue';
import { restoreBackup, writeBackup } from '.';

vi.setConfig({ testTimeout: 180_000 });

const RELEASED = join(import.meta.dirname, '../../test/released');
const AWKWARD_NAME = 'Zoë "Z" \\N\tO\'Neil\n\u2028🎾';

async function openPlace() {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const clock = new SettableClock();
  clock.set(Date.parse(START), { frozen: true });
  return {
    database,
    db: database.db,
    snapshot: database.snapshot,
    clock,
    settings: readSettings({ DATA_DIR: scratchFolder() }),
  };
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
  await expect(restore(join(RELEASED, '1.0.0.tar.gz'))).rejects.toThrow('another program');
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
  const tar = gunzipSync(readFileSync(join(RELEASED, '1.0.0.tar.gz')));
  for (const share of [0.1, 0.5, 0.9]) {
    const cutShort = join(scratchFolder(), 'cut.tar.gz');
    writeFileSync(cutShort, gzipSync(tar.subarray(0, tar.length * share)));
    await expect(restore(cutShort)).rejects.toThrow('damaged');
    expect(readdirSync(place.settings.DATA_DIR)).not.toContain('restoring');
  }
  writeFileSync(file, readFileSync(file).subarray(0, -4));
  await expect(restore(file)).rejects.toThrow('damaged');
  expect(await contentsOf(place)).toEqual({ names: ['Ana'], photos: ['ana.jpg'] });
});
