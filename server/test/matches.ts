import { toInstant } from '@sports-complex/contract';
import { expect } from 'vitest';
import { playedBooking } from './bookings';
import { at } from './complex';

export const WIN = [
  { a: 6, b: 4 },
  { a: 6, b: 3 },
];

/** The body of a win for `winners`, each a player or a pair. */
export function win(winners, losers, extra = {}) {
  const idsOf = (side) => [side].flat().map(({ id }) => id);
  return { sport: 'padel', side_a: idsOf(winners), side_b: idsOf(losers), sets: WIN, ...extra };
}

let gamesPlayed = 0;

/** Another of this morning's bookings. Each takes one second, so that a court has room for a whole season. */
export function anotherGame(server, player, court, overrides = {}) {
  const start = Date.parse(at('2027-03-10', '06:00')) + 1000 * gamesPlayed++;
  return playedBooking(server, player, court, {
    starts_at: toInstant(start),
    ends_at: toInstant(start + 1000),
    ...overrides,
  });
}

/** A pending win, recorded by the first winner. */
export async function recordWin(server, court, winners, losers, extra = {}) {
  const [recorder] = [winners].flat();
  const booking = await anotherGame(server, recorder, court);
  const { status, body } = await recorder.post(
    '/matches',
    win(winners, losers, { sport: court.sport, booking_id: booking.id, ...extra }),
  );
  expect(status, body.message).toBe(200);
  return body;
}

export async function confirmedWin(server, court, winners, losers) {
  const { id } = await recordWin(server, court, winners, losers);
  return (await [losers].flat()[0].post(`/matches/${id}/confirm`)).body;
}

/** The ranking as "Name points" lines. */
export async function tableOf(reader, query = 'sport=padel') {
  return (await reader.get(`/ranking?${query}`)).body.items.map(({ name, points }) => `${name} ${points}`);
}

export async function latestNotice(player) {
  return (await player.get('/notifications')).body.items[0];
}
