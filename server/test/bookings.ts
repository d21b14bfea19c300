import { at } from './complex';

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
