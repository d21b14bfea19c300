import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const [TODAY, DAY] = ['2027-03-10', '2027-03-12'];
const IN_APP = { pay_method: 'app' };
let complex, staff, ana;
beforeEach(async () => {
  complex = await openComplex(server);
  ({ staff } = complex);
  ana = await server.addUser('Ana');
});

const book = async (resource, ...rest) =>
  (await ana.post('/bookings', slot(complex[resource], ...rest))).body;
const cancel = async ({ id }) => (await ana.post(`/bookings/${id}/cancel`)).body;

test('a hold counts toward the 3, and can be dropped inside the 12 hours', async () => {
  const hold = await book('padel1', TODAY, '10:00', '11:00', IN_APP);
  for (const court of ['padel1', 'padel2']) await book(court, DAY, '10:00', '11:00');
  expect((await book('tennis1', DAY, '10:00', '11:00')).code).toBe('booking_limit');
  expect((await cancel(hold)).status).toBe('cancelled');
  expect((await book('tennis1', DAY, '10:00', '11:00')).status).toBe('confirmed');
});

test('a kiosk has holds, the 14 days and the 12 hours', async () => {
  expect((await book('kiosk1', '2027-03-25', '11:00', '16:00')).code).toBe('too_far_ahead');
  expect((await book('kiosk1', TODAY, '17:00', '23:00', IN_APP)).status).toBe('held');
  await server.setClock(at(TODAY, '09:10'));
  expect((await cancel(await book('kiosk1', TODAY, '17:00', '23:00'))).code).toBe('too_late');
});

test('retiring a kiosk lists its bookings first', async () => {
  const { id } = await book('kiosk1', DAY, '17:00', '23:00');
  expect((await staff.delete(`/admin/kiosks/${complex.kiosk1.id}`)).body.bookings).toMatchObject([{ id }]);
  expect((await staff.delete(`/admin/kiosks/${complex.kiosk2.id}`)).status).toBe(200);
});

test('the 12 hours are elapsed time across a clock change', async () => {
  await staff.patch('/admin/complex', { time_zone: 'America/New_York' });
  // 09:00 on the morning that clocks go forward. 20:30 the evening before is only 11.5 hours earlier.
  const times = { starts_at: '2027-03-14T13:00:00Z', ends_at: '2027-03-14T14:00:00Z' };
  const booking = await book('padel1', DAY, '10:00', '11:00', times);
  await server.setClock('2027-03-13T20:30:00-05:00');
  expect((await cancel(booking)).code).toBe('too_late');
});

test('an unpaid booking that moves is priced anew, with no credit needed', async () => {
  const { id } = await book('tennis1', DAY, '10:00', '11:00');
  const { body } = await ana.patch(`/bookings/${id}`, slot(complex.padel1, DAY, '10:00', '12:00'));
  expect(body).toMatchObject({ resource_name: 'Padel 1', price_cents: 8000, payment_status: 'none' });
});

test("what a member paid at the desk comes back as credit, in a ledger that can't be rewritten", async () => {
  const booking = await book('padel1', DAY, '10:00', '11:00');
  await staff.post(`/admin/bookings/${booking.id}/paid`, { paid: true });
  await cancel(booking);
  expect((await ana.get('/me/credit')).body.items).toMatchObject([
    { kind: 'refund', balance_cents: 4000, made_by_name: 'Ana' },
  ]);
  for (const statement of [sql`update movements set amount_cents = 1`, sql`delete from movements`])
    await expect(statement.execute(server.services.db)).rejects.toThrow('append-only');
});

test('unpaid holds are counted for each slot of a longer booking', async () => {
  await cancel(await book('padel1', DAY, '10:00', '11:00', IN_APP));
  await cancel(await book('padel1', DAY, '11:00', '12:00', IN_APP));
  const both = await book('padel1', DAY, '10:00', '12:00', IN_APP);
  expect(both.status).toBe('held');
  await cancel(both);
  expect((await book('padel1', DAY, '11:00', '13:00', IN_APP)).code).toBe('hold_limit');
});
