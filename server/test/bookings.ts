import { at } from './complex';

/** A booking that was played this morning, put straight in the database so that the clock can stay. */
export async function playedBooking(server, player, court, overrides = {}) {
  return server.services.db
    .insertInto('bookings')
    .values({
      user_id: player.id,
      resource_id: court.id,
      starts_at: at('2027-03-10', '07:00'),
      ends_at: at('2027-03-10', '08:00'),
      status: 'completed',
      pay_method: 'desk',
      payment_status: 'none',
      price_cents: 4000,
      created_at: at('2027-03-09', '07:00'),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
