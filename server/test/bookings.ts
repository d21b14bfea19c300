import { expect } from 'vitest';
import { at, openComplex, slot } from './complex';

/** A booking that was played this morning, put straight in the database so that the clock can stay. */
export async function playedBooking(
  server,
  player,
  court,
  { opponent_id, player_ids = [], ...overrides } = {},
) {
  const { db } = server.services;
  const booking = await db
    .insertInto('bookings')
    .values({
      user_id: player.id,
      resource_id: court.id,
      sport: court.sport,
      starts_at: at('2027-03-10', '07:00'),
      ends_at: at('2027-03-10', '08:00'),
      status: 'confirmed',
      pay_method: 'desk',
      price_cents: 4000,
      created_at: at('2027-03-09', '07:00'),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const seat = {
    booking_id: booking.id,
    starts_at: booking.starts_at,
    entry: opponent_id ? 'challenge' : 'added',
  };
  for (const user_id of opponent_id ? [opponent_id] : player_ids)
    await db
      .insertInto('booking_players')
      .values({ ...seat, user_id })
      .execute();
  return booking;
}

/** The Friday after the tests' Wednesday. */
export const FRIDAY = '2027-03-12';

/** The test complex, with five members who each have $100 of credit. */
export async function openClub(server) {
  const club = await openComplex(server);
  for (const name of ['Ana', 'Bia', 'Caio', 'Dora', 'Eli'])
    club[name.toLowerCase()] = await server.addUser(name, { credit: 10_000 });
  return club;
}

export const creditOf = async (user) => (await user.get('/me')).body.credit_cents;

/** Oldest first. */
export const noticesTo = async (user) =>
  (await user.get('/notifications')).body.items.map(({ text }) => text).reverse();

/** Calls on one booking. Each takes the caller, and gives the reply. */
export function callsOn({ id }) {
  const path = `/bookings/${id}`;
  return {
    read: (user) => user.get(path),
    change: (user, changes) => user.patch(path, changes),
    cancel: (user) => user.post(`${path}/cancel`),
    add: (user, player) => user.post(`${path}/players`, { user_id: player.id }),
    remove: (user, player = user) => user.delete(`${path}/players/${player.id}`),
    join: (user, invite_code = undefined) => user.post(`${path}/join`, { invite_code }),
    pay: (user) => user.post('/payments', { booking_id: id }),
    payShare: (user) => user.post('/payments', { booking_id: id, share: true }),
    calendar: (user) => user.get(`${path}/calendar`),
    move(user, resource, date, from, to, terms = {}) {
      const { resource_id, starts_at, ends_at } = slot(resource, date, from, to);
      return user.patch(path, { resource_id, starts_at, ends_at, ...terms });
    },
  };
}

/** Books, and gives the booking with the calls on it. The arguments after the caller are those of `slot`. */
export async function bookGame(user, ...place) {
  const { status, body } = await user.post('/bookings', slot(...place));
  expect(status, body.message).toBe(200);
  return { ...body, ...callsOn(body) };
}
