import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@sports-complex/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, openComplex } from '../../test/complex';
import { START, useServer } from '../../test/server';
import { dailyBackups } from './daily';
import { backupPath, listBackups } from './folder';
import { outlivedBackups } from './retention';

describe('the daily backup', () => {
  const server = useServer({ env: { LOG_LEVEL: 'silent' } });
  const folder = () => join(server.dataDir, 'backups');
  beforeEach(() => rmSync(folder(), { recursive: true, force: true }));

  async function countAfterRunAt(moment) {
    server.clock.set(new Date(moment).getTime(), { frozen: true });
    await dailyBackups.run(server.services);
    return (await listBackups(server.services.settings)).length;
  }

  test('starts with the first account, then waits for closing, unless it missed the night', async () => {
    expect(await countAfterRunAt(START)).toBe(0);
    await openComplex(server, { opens: '07:00', closes: '23:00' });
    expect(await countAfterRunAt(at('2027-03-10', '15:00'))).toBe(1);
    expect(await countAfterRunAt(at('2027-03-11', '22:50'))).toBe(1);
    expect(await countAfterRunAt(at('2027-03-11', '23:00'))).toBe(2);
    expect(await countAfterRunAt(at('2027-03-12', '03:00'))).toBe(2);
    expect(await countAfterRunAt(at('2027-03-13', '07:10'))).toBe(3);
  });

  test('removes nothing when the clock is a month ahead', async () => {
    await openComplex(server);
    mkdirSync(folder());
    for (let day = 0; day < 7; day++)
      writeFileSync(backupPath(server.services.settings, 'daily', Date.parse(START) - day * DAY), '');
    expect(await countAfterRunAt(Date.parse(START) + 31 * DAY)).toBe(8);
    expect(await countAfterRunAt(START)).toBe(8);
    expect(await countAfterRunAt(Date.parse(START) + DAY)).toBe(7);
  });

  test('is shown to staff while it fails', async () => {
    const { staff } = await openComplex(server);
    const shown = async () => (await staff.get('/admin/upkeep')).body.backups;
    writeFileSync(folder(), 'a file in the way');
    await dailyBackups.run(server.services);
    expect(await shown()).toMatchObject({
      last_at: null,
      trouble: { since: START, fault: expect.stringContaining('ENOTDIR') },
    });
    rmSync(folder());
    await dailyBackups.run(server.services);
    expect(await shown()).toEqual({ is_on: true, last_at: START, trouble: null });
  });
});

describe('old backups', () => {
  const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

  /** The days whose backups are left after one is made on each of these. A manual one is from day -0.5. */
  function leftAfter(days) {
    let stored = [{ kind: 'manual', takenAt: -0.5 * DAY }];
    for (const day of days) {
      stored = [...stored, { kind: 'daily', takenAt: day * DAY }].sort((a, b) => b.takenAt - a.takenAt);
      const outlived = outlivedBackups(stored, day * DAY);
      stored = stored.filter((backup) => !outlived.includes(backup));
    }
    return stored.map(({ takenAt }) => takenAt / DAY).reverse();
  }

  test.each([
    ['go when there are seven newer daily ones', range(0, 9), [-0.5, ...range(3, 9)]],
    ['never reach 30 days', range(0, 28), range(22, 28)],
    ['stay while the clock is a month ahead for days', [0, 1, 32, 33, 34], [-0.5, 0, 1, 32, 33, 34]],
    ['stay while the clock is years behind', [0, 1, -9000, -8999], [-9000, -8999, -0.5, 0, 1]],
    ['go a week after a long stop', [0, 1, ...range(40, 47)], range(41, 47)],
    ['go on a server that runs once a week', range(0, 9).map((week) => week * 7), [28, 35, 42, 49, 56, 63]],
  ])('%s', (_, days, left) => {
    expect(leftAfter(days)).toEqual(left);
  });
});
