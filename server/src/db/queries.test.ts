import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/server';
import type { Db } from './schema';

const server = useServer();
const bump = (db: Db) =>
  db
    .updateTable('revision')
    .set({ value: sql`value + 1000` })
    .execute();
const thousands = async () =>
  Math.floor(
    (await server.services.db.selectFrom('revision').select('value').executeTakeFirstOrThrow()).value / 1000,
  );

const FINE = sql`select`;
const FAULTY = sql`select 1 / 0`;
const run = (steps) =>
  server.services.transaction({ opening: FINE, work: bump, closing: () => FINE, ...steps });

describe('a transaction', () => {
  it.each([
    ['its opening', { opening: FAULTY }],
    ['one sent beside others', { work: (db: Db) => Promise.all([bump(db), FAULTY.execute(db), bump(db)]) }],
    ['its closing', { closing: () => FAULTY }],
  ])('commits nothing when a statement fails: %s', async (_, steps) => {
    const before = await thousands();
    await expect(run(steps)).rejects.toThrow('division by zero');
    expect(await thousands()).toBe(before);
    await run({ work: (db: Db) => Promise.all([bump(db), bump(db)]) });
    expect(await thousands()).toBe(before + 2);
  });

  it('runs its opening before any of its work', async () => {
    const opening = sql`select set_config('test.opened', 'yes', true)`;
    const work = (db: Db) => sql`select current_setting('test.opened') as opened`.execute(db);
    expect((await run({ opening, work })).rows).toEqual([{ opened: 'yes' }]);
  });

  it('refuses a statement that comes after its end', async () => {
    const ended = await run({ work: (db: Db) => FINE.execute(db).then(() => ({ db })) });
    const before = await thousands();
    await expect(bump(ended.db)).rejects.toThrow('has ended');
    expect(await thousands()).toBe(before);
  });
});
