import { expect } from 'vitest';
import { playedBooking } from './bookings';

export const WIN = [
  { a: 6, b: 4 },
  { a: 6, b: 3 },
];

/** The body of a win for `winners`, each a player or a pair. */
export function win(winners, losers, extra = {}) {
  const idsOf = (side) => [side].flat().map(({ id }) => id);
  return { sport: 'padel', side_a: idsOf(winners), side_b: idsOf(losers), sets: WIN, ...extra };
}

/** A pending win, recorded by the first winner. */
export async function recordWin(server, court, winners, losers, extra = {}) {
  const [recorder] = [winners].flat();
  const booking = await playedBooking(server, recorder, court);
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
