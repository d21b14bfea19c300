import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { notify } from '../notifications';
import { bookingChanged, describe, playersOf, vacate } from './changes';
import { selectBookings } from './queries';

export const holdsLapse: Deadline = {
  due: (db, now) =>
    db.selectFrom('bookings').select('id').where('status', '=', 'held').where('hold_expires_at', '<=', now),
  async apply(tx) {
    const lapsed = await tx.db
      .updateTable('bookings')
      .set({
        status: 'cancelled',
        cancel_reason: 'hold_lapsed',
        payment_status: 'none',
        hold_expires_at: null,
        remind_at: null,
      })
      .where('status', '=', 'held')
      .where('hold_expires_at', '<=', tx.instant)
      .returningAll()
      .execute();
    for (const booking of lapsed) bookingChanged(tx, booking);
    await vacate(tx, lapsed);
  },
};

export const bookingsComplete: Deadline = {
  due: (db, now) =>
    db.selectFrom('bookings').select('id').where('status', '=', 'confirmed').where('ends_at', '<=', now),
  async apply(tx) {
    const completed = await tx.db
      .updateTable('bookings')
      .set({ status: 'completed' })
      .where('status', '=', 'confirmed')
      .where('ends_at', '<=', tx.instant)
      .returning(['user_id', 'opponent_id'])
      .execute();
    for (const booking of completed) bookingChanged(tx, booking);
  },
};

export const bookingsRemind: Deadline = {
  due: (db, now) => db.selectFrom('bookings').select('id').where('remind_at', '<=', now),
  async apply(tx) {
    const catalog = await catalogIn(tx);
    const bookings = await selectBookings(tx.db)
      .where('remind_at', '<=', tx.instant)
      .where('status', '=', 'confirmed')
      .where('starts_at', '>', tx.instant)
      .execute();
    await tx.db
      .updateTable('bookings')
      .set({ remind_at: null })
      .where('remind_at', '<=', tx.instant)
      .execute();
    await notify(
      tx,
      bookings.flatMap((booking) =>
        playersOf(booking).map((user_id) => ({
          user_id,
          kind: 'booking_reminder',
          text: `Coming up: ${describe(catalog, booking)}.`,
          link: { type: 'booking', id: booking.id },
        })),
      ),
    );
  },
};
