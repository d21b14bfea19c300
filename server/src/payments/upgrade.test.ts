import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@sports-complex/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { at } from '../../test/complex';
import { openTestDatabase } from '../../test/database';
import said from '../../test/money-1.0.0.json';
import { bodyOf } from '../../test/money';
import { startServer } from '../../test/server';
import { restoreBackup } from '../backups';
import { systemClock } from '../core/clock';
import { openSession } from '../core/sessions';
import { readSettings } from '../core/settings';
import { write } from '../core/write';

// Release 1.0 wrote this backup, after the stories in the JSON file, which also holds what its API then said.
const BACKUP = join(import.meta.dirname, '../../test/money-1.0.0.tar.gz');

const dataDir = mkdtempSync(join(tmpdir(), 'sports-complex-test-'));
let server, staff, upgradedFrom;

beforeAll(async () => {
  const database = await openTestDatabase();
  const settings = readSettings({ DATA_DIR: dataDir });
  upgradedFrom = Date.now();
  await restoreBackup({ ...database, settings, clock: systemClock }, BACKUP, { replace: false });
  server = await startServer({ database });
  const desk = await server.services.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .executeTakeFirstOrThrow();
  staff = server.client(await write(server.services, (tx) => openSession(tx, desk.id)));
}, 180_000);
afterAll(() => server.close().then(() => rmSync(dataDir, { recursive: true })));

const read = (path) => bodyOf(staff.get(path));
const booking = (story) => said.bookings.find((one) => one.story === story);

test('every balance stays, and every entry keeps its id, date and text', async () => {
  for (const { id, credit_cents, history } of said.members) {
    expect((await read(`/admin/users/${id}`)).credit_cents).toBe(credit_cents);
    expect((await read(`/admin/users/${id}/credit`)).items).toMatchObject(history);
  }
});

test.each(said.bookings)(
  'a booking keeps its status and debt: $story',
  async ({ id, payment_status, price_cents }) => {
    const due_cents = payment_status === 'none' ? price_cents : 0;
    expect(await read(`/bookings/${id}`)).toMatchObject({ payment_status, price_cents, due_cents });
    const { paid_cents, payments } = await read(`/admin/payments?booking_id=${id}`);
    expect(payments.reduce((sum, { left_cents }) => sum + left_cents, 0)).toBe(paid_cents);
  },
);

test.each(said.registrations)(
  'a fee keeps its status and debt: $story',
  async ({ id, payment_status, fee_cents }) => {
    const due_cents = payment_status === 'pending' ? fee_cents : 0;
    expect(await read(`/registrations/${id}`)).toMatchObject({ payment_status, fee_cents, due_cents });
  },
);

test("what credit didn't cover is in the till as `other`, on the day of the game or the event", async () => {
  const takenOn = async (day) =>
    (await read(`/admin/money?from=2021-03-${day}&to=2021-03-${day}`)).taken_cents.other;
  expect(await takenOn(10), 'three top-ups and a correction').toBe(3 * 30_000 - 500);
  expect(await takenOn(12), "four members' games, and two walk-ins' who were not paid back").toBe(6 * 4000);
  expect([await takenOn(13), await takenOn(14)], 'the game after midnight').toEqual([4000, 0]);
  expect(await takenOn(15), 'a game that went with its deleted member').toBe(4000);
  expect(await takenOn(16), 'two fees').toBe(2 * 2000);
  const lengthened = booking('paid at the desk, then lengthened from credit');
  expect((await read(`/admin/payments?booking_id=${lengthened.id}`)).payments).toMatchObject([
    { method: 'other', amount_cents: 4000, created_at: at('2021-03-12', '09:00') },
    { method: 'credit', amount_cents: 4000 },
  ]);
});

test('a payment for a game still to come is dated the day before the upgrade', async () => {
  const { payments } = await read(`/admin/payments?booking_id=${booking('paid at the desk, far ahead').id}`);
  const dayAfter = Date.parse(payments[0].created_at) + DAY;
  expect(dayAfter).toBeGreaterThanOrEqual(upgradedFrom);
  expect(dayAfter).toBeLessThanOrEqual(Date.now());
});

test('the debts and what is to be paid back add up as before, and the latter can be handed over', async () => {
  const now = () => read('/admin/money?from=2027-03-10&to=2027-03-10');
  const { to_pay_back, ...totals } = await now();
  expect(totals).toMatchObject({ owed_cents: 14_500, to_pay_back_cents: 8000, credit_held_cents: 56_500 });
  for (const { booking_id } of to_pay_back)
    await bodyOf(staff.post(`/admin/bookings/${booking_id}/paid-back`));
  expect(await now()).toMatchObject({ to_pay_back_cents: 0, taken_cents: { other: -8000 } });
});
