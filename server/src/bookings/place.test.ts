import { DEFAULT_RULES, bookingLimitMessage } from '@sports-complex/contract';
import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';
let complex, ana;

beforeEach(async () => {
  complex = await openComplex(server);
  ana = await server.addUser('Ana');
});

const book = (user, resource, ...rest) => user.post('/bookings', slot(complex[resource], ...rest));
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('paying at the desk confirms at once, at the price that the server works out', async () => {
  const { body } = await book(ana, 'padel1', DAY, '18:00', '20:00', {
    guests: ['  Bo  Li '],
    price_cents: 1,
  });
  expect(body).toMatchObject({ status: 'confirmed', price_cents: 8000, guests: ['Bo Li'], user_id: ana.id });
  expect((await ana.get('/bookings?when=upcoming')).body.items).toEqual([body]);
});

test.each([
  ['before opening', [DAY, '05:00', '06:00'], 422, 'outside_hours'],
  ['off the slots', [DAY, '18:30', '19:30'], 422, 'outside_hours'],
  ['over 2 hours', [DAY, '15:00', '18:00'], 422, 'too_long'],
  ['already started', ['2027-03-10', '09:00', '10:00'], 422, 'in_the_past'],
  ['on the 15th day', ['2027-03-25', '06:00', '07:00'], 422, 'too_far_ahead'],
  ['ending before it starts', [DAY, '19:00', '18:00'], 400, 'malformed'],
  ['with four guests', [DAY, '18:00', '19:00', { guests: ['a', 'b', 'c', 'd'] }], 400, 'malformed'],
  ['for a walk-in', [DAY, '18:00', '19:00', { walk_in_name: 'Zed' }], 403, 'forbidden'],
])("a player's booking %s is refused", async (_name, args, status, code) => {
  expect(await book(ana, 'padel1', ...args)).toMatchObject({ status, body: { code } });
});

test('the whole of the 14th day can be booked, and bookings may touch', async () => {
  expect((await book(ana, 'padel1', '2027-03-24', '22:00', '23:00')).status).toBe(200);
  expect((await book(ana, 'padel1', '2027-03-24', '21:00', '22:00')).status).toBe(200);
});

test('of many players on one slot one wins, and the rest are offered the nearest free ones', async () => {
  const players = await Promise.all(Array.from({ length: 30 }, (_, index) => server.addUser(`P${index}`)));
  const replies = await Promise.all(players.map((player) => book(player, 'padel1', DAY, '18:00', '19:00')));
  expect(statuses(replies)).toEqual([200, ...Array(29).fill(409)]);
  const { body } = replies.find(({ status }) => status === 409);
  expect(body).toMatchObject({ code: 'slot_taken', message: 'Slot just taken' });
  expect(body.alternatives.map(({ resource_id, starts_at }) => [resource_id, starts_at])).toEqual([
    [complex.padel2.id, at(DAY, '18:00')],
    [complex.padel1.id, at(DAY, '17:00')],
    [complex.padel1.id, at(DAY, '19:00')],
  ]);
});

test('the limit of 3 holds under simultaneous requests, comes before a conflict and leaves kiosks out', async () => {
  const hours = [10, 11, 12, 13, 14, 15];
  const replies = await Promise.all(
    hours.map((hour) => book(ana, 'padel1', DAY, `${hour}:00`, `${hour + 1}:00`)),
  );
  expect(statuses(replies)).toEqual([200, 200, 200, 422, 422, 422]);
  const { starts_at, ends_at } = replies.find(({ status }) => status === 200).body;
  expect((await book(ana, 'padel1', DAY, '10:00', '11:00', { starts_at, ends_at })).body.message).toBe(
    bookingLimitMessage(DEFAULT_RULES),
  );
  expect((await book(ana, 'kiosk1', DAY, '17:00', '23:00')).status).toBe(200);
  await server.setClock(ends_at);
  expect((await book(ana, 'padel1', DAY, '20:00', '21:00')).status).toBe(200);
});

test('a kiosk is for a whole period, once a day', async () => {
  expect((await book(ana, 'kiosk1', DAY, '11:00', '23:00')).body.code).toBe('outside_hours');
  expect((await book(ana, 'kiosk1', DAY, '11:00', '16:00')).body.price_cents).toBe(5000);
  await server.setClock(at(DAY, '16:30'));
  expect((await book(ana, 'kiosk2', DAY, '17:00', '23:00')).body.code).toBe('kiosk_limit');
});

test('a repeated Idempotency-Key gives the same booking, and only to its sender', async () => {
  const body = slot(complex.padel1, DAY, '18:00', '19:00');
  const send = (user, payload = body) => user.post('/bookings', payload, { 'idempotency-key': 'tap' });
  const [first, second] = await Promise.all([send(ana), send(ana)]);
  expect([second.body.id, (await send(ana)).body.id]).toEqual([first.body.id, first.body.id]);
  expect((await send(await server.addUser('Bo'))).status).toBe(409);
  expect((await send(ana, { ...body, guests: ['Cy'] })).body.code).toBe('idempotency_key_reused');
});

test('staff book for members and walk-ins free of the limits, but never over a booking', async () => {
  const { staff } = complex;
  expect(
    (await book(staff, 'padel1', '2027-03-10', '09:00', '10:00', { walk_in_name: 'Zed' })).body.user_id,
  ).toBeNull();
  expect(
    (await book(staff, 'padel1', '2027-04-20', '09:00', '10:00', { user_id: ana.id })).body.user_id,
  ).toBe(ana.id);
  expect((await book(staff, 'padel1', '2027-04-20', '09:00', '10:00')).status).toBe(409);
  expect((await ana.get('/notifications')).body.items).toMatchObject([{ kind: 'booking_made' }]);
});

test('the database itself refuses an overlap', async () => {
  await book(ana, 'padel1', DAY, '18:00', '19:00');
  const { db } = server.services;
  const row = await db.selectFrom('bookings').selectAll().executeTakeFirst();
  await expect(
    db
      .insertInto('bookings')
      .values({ ...row, id: crypto.randomUUID() })
      .execute(),
  ).rejects.toThrow('bookings_never_overlap');
});

test('names stay text in the calendar file', async () => {
  const { body } = await book(ana, 'padel1', DAY, '18:00', '19:00', { guests: ['Bo;\nEND:VEVENT'] });
  const { ics } = (await ana.get(`/bookings/${body.id}/calendar`)).body;
  expect(ics).toContain('DTSTART:20270312T210000Z');
  expect(ics.match(/^END:VEVENT/gm)).toHaveLength(1);
});
