import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { START, useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';
let complex, ana;

beforeEach(async () => {
  complex = await openComplex(server);
  ana = await server.addUser('Ana', { credit: 5000 });
});

const hold = (user, court = 'padel1') =>
  user.post('/bookings', slot(complex[court], DAY, '18:00', '19:00', { pay_method: 'app' }));
const pay = (user, { id }) => user.post('/payments', { booking_id: id });
const read = async ({ id }) => (await ana.get(`/bookings/${id}`)).body;
const credit = async () => (await ana.get('/me')).body.credit_cents;
const kinds = async (user) => (await user.get('/notifications')).body.items.map(({ kind }) => kind);

function move({ id }, court, from, to) {
  const { resource_id, starts_at, ends_at } = slot(complex[court], DAY, from, to);
  return ana.patch(`/bookings/${id}`, { resource_id, starts_at, ends_at });
}

async function paidBooking() {
  const { body } = await hold(ana);
  await pay(ana, body);
  return body;
}

test('paying confirms a hold and charges once', async () => {
  const { body } = await hold(ana);
  expect(body).toMatchObject({ status: 'held', hold_expires_at: '2027-03-10T12:10:00.000Z' });
  const replies = await Promise.all([pay(ana, body), pay(ana, body)]);
  expect(replies.map((reply) => reply.body.status)).toEqual(['paid', 'paid']);
  expect(await read(body)).toMatchObject({ status: 'confirmed', payment_status: 'paid' });
  expect(await credit()).toBe(1000);
});

test('too little credit leaves the hold, which can be switched to the desk but not moved', async () => {
  await paidBooking();
  const { body } = await hold(ana, 'padel2');
  expect((await pay(ana, body)).body).toMatchObject({
    status: 'pending',
    message: expect.stringContaining('$10'),
  });
  expect((await move(body, 'padel2', '10:00', '11:00')).body.code).toBe('held');
  expect((await ana.patch(`/bookings/${body.id}`, { pay_method: 'desk' })).body.status).toBe('confirmed');
});

test("a lapsed hold can't be paid, and after two unpaid holds only the desk will do", async () => {
  const { body } = await hold(ana);
  server.clock.set(Date.parse(START) + 600_000, { frozen: true });
  expect((await pay(ana, body)).body.code).toBe('hold_lapsed');
  await ana.post(`/bookings/${(await hold(ana)).body.id}/cancel`);
  expect((await hold(ana)).body.code).toBe('hold_limit');
  expect((await ana.post('/bookings', slot(complex.padel1, DAY, '18:00', '19:00'))).status).toBe(200);
});

test('exactly 12 h before is in time, and refunds once', async () => {
  const booking = await paidBooking();
  await server.setClock(at(DAY, '06:00'));
  await ana.post(`/bookings/${booking.id}/cancel`);
  expect((await ana.post(`/bookings/${booking.id}/cancel`)).body).toMatchObject({
    status: 'cancelled',
    payment_status: 'refunded',
  });
  expect(await credit()).toBe(5000);
});

test('after that only staff can cancel, with a refund and a notice', async () => {
  const booking = await paidBooking();
  await server.setClock(at(DAY, '06:01'));
  expect((await ana.post(`/bookings/${booking.id}/cancel`)).body.code).toBe('too_late');
  expect((await move(booking, 'padel1', '20:00', '21:00')).body.code).toBe('too_late');
  expect((await (await server.addUser('Bo')).post(`/bookings/${booking.id}/cancel`)).status).toBe(404);
  await complex.staff.post(`/bookings/${booking.id}/cancel`);
  expect([await credit(), await kinds(ana)]).toEqual([5000, ['booking_cancelled']]);
});

test('a move settles the difference, and a refused one changes nothing', async () => {
  const booking = await paidBooking();
  await complex.staff.post('/bookings', slot(complex.tennis1, DAY, '10:00', '11:00'));
  expect((await move(booking, 'padel1', '18:00', '20:00')).body.code).toBe('not_enough_credit');
  expect((await move(booking, 'tennis1', '10:00', '11:00')).status).toBe(409);
  expect([(await read(booking)).starts_at, await credit()]).toEqual([booking.starts_at, 1000]);
  expect((await move(booking, 'tennis1', '11:00', '12:00')).body).toMatchObject({
    resource_name: 'Tennis 1',
    price_cents: 3000,
  });
  expect(await credit()).toBe(2000);
});

test('a booking is reminded once and then completes; a cancelled one is not reminded', async () => {
  const booking = await paidBooking();
  const other = await ana.post('/bookings', slot(complex.padel2, DAY, '18:00', '19:00'));
  await ana.post(`/bookings/${other.body.id}/cancel`);
  await server.setClock(at(DAY, '16:00'));
  await server.setClock(at(DAY, '19:00'));
  expect(await kinds(ana)).toEqual(['booking_reminder']);
  expect((await read(booking)).status).toBe('completed');
  const first = (await ana.get('/bookings?when=past&limit=1')).body;
  const second = (await ana.get(`/bookings?when=past&limit=1&cursor=${first.next_cursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    [booking.id, other.body.id].sort(),
  );
});
