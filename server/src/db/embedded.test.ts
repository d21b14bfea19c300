import { readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../../test/database';
import { readyDataDir } from '../../test/process';
import { openEmbedded } from './embedded';

test.skipIf(onPostgres)(
  'a snapshot is of one moment, and writes go on while it is made and read',
  { timeout: 180_000 },
  async () => {
    const dataDir = readyDataDir();
    const { db, snapshot, close } = await openEmbedded(dataDir);
    onTestFinished(close);
    await sql`create table debits (note text); create table credits (note text)`.execute(db);
    const addPair = () =>
      sql`insert into debits values (repeat('x', 900)); insert into credits values ('')`.execute(db);
    const countIn = async (source) =>
      (
        await sql`select (select count(*) from debits) as debits, (select count(*) from credits) as credits`.execute(
          source,
        )
      ).rows[0];

    await addPair();
    let isCopied = false;
    const writing = (async () => {
      while (!isCopied) await addPair();
    })();
    const saved = await snapshot(async (copy) => {
      isCopied = true;
      await writing.then(addPair);
      return countIn(copy);
    });
    expect(saved.credits).toBe(saved.debits);
    expect(saved.debits).toBeGreaterThan(0);
    expect(saved.debits).toBeLessThan((await countIn(db)).debits);
    expect(readdirSync(dataDir).sort()).toEqual(['database', 'lock']);
  },
);
