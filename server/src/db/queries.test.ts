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

describe('a transaction', () => {
  it('undoes every statement sent beside one that fails', async () => {
    const work = (db: Db) => Promise.all([bump(db), sql`select 1 / 0`.execute(db), bump(db)]);
    await expect(server.services.transaction(work)).rejects.toThrow('division by zero');
    expect(await thousands()).toBe(0);
    await server.services.transaction((db) => Promise.all([bump(db), bump(db)]));
    expect(await thousands()).toBe(2);
  });

  it('commits nothing if its closing statement fails', async () => {
    const before = await thousands();
    await expect(server.services.transaction(bump, () => sql`select 1 / 0`)).rejects.toThrow(
      'division by zero',
    );
    expect(await thousands()).toBe(before);
  });

  it('refuses a statement that comes after its end', async () => {
    const ended = await server.services.transaction(async (db) => {
      await sql`select`.execute(db);
      return { db };
    });
    const before = await thousands();
    await expect(bump(ended.db)).rejects.toThrow('destroyed');
    expect(await thousands()).toBe(before);
  });
});
