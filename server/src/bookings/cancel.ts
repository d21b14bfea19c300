import {
  CANCEL_NOTICE_HOURS,
  type CancelReason,
  type DeskBooking,
  formatMoney,
  isInTimeToCancel,
} from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { removeWatchesOf } from '../watches';
import { describe, paymentFor, playersOf, updateBooking, vacate } from './changes';
import { isUpcomingAt, readBooking, selectBookings } from './queries';

/** `why` is added to the players' notice. */
type Cancellation = { by: string | null; reason: CancelReason; why?: string };

export function checkInTime(
  tx: Write,
  actor: Actor,
  booking: DeskBooking,
  verb: 'cancelled' | 'moved',
): void {
  if (actor.role === 'staff' || isInTimeToCancel(booking.starts_at, tx.now)) return;
  throw refused(
    'too_late',
    `A booking can be ${verb} until ${CANCEL_NOTICE_HOURS} hours before it starts, and that time has passed. Ask at the desk.`,
  );
}

/** Cancels, refunds members and tells the players, with no rule in the way. A walk-in who paid stays owed. */
export async function cancelBookings(
  tx: Write,
  bookings: DeskBooking[],
  { by, reason, why }: Cancellation,
): Promise<DeskBooking[]> {
  const catalog = await catalogIn(tx);
  const cancelled: DeskBooking[] = [];
  const notices: Notice[] = [];
  for (const booking of bookings) {
    const paid = booking.payment_status === 'paid';
    const refunded = paid ? booking.user_id : null;
    if (refunded) {
      const terms = { user_id: refunded, amount_cents: booking.price_cents, made_by: by };
      await tx.services.payments.refund(tx, await paymentFor(tx, booking, terms));
    }
    cancelled.push(
      await updateBooking(tx, booking, {
        status: 'cancelled',
        cancel_reason: reason,
        payment_status: refunded ? 'refunded' : paid ? 'paid' : 'none',
        hold_expires_at: null,
        remind_at: null,
      }),
    );
    const what = `${reason === 'staff' ? 'The desk' : 'Your opponent'} cancelled ${describe(catalog, booking)}`;
    const refund = ` ${formatMoney(booking.price_cents, catalog.currency)} is back in your credit.`;
    for (const user_id of playersOf(booking, by)) {
      const text = `${what}${why ? ` (${why})` : ''}.${user_id === refunded ? refund : ''}`;
      notices.push({
        user_id,
        kind: 'booking_cancelled',
        text,
        link: { type: 'booking', id: booking.id },
        urgent: true,
      });
    }
  }
  await notify(tx, notices);
  await vacate(tx, bookings);
  return cancelled;
}

export async function cancelBooking(tx: Write, actor: Actor, id: string): Promise<DeskBooking> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  if (booking.status === 'cancelled') return booking;
  if (booking.status !== 'held') checkInTime(tx, actor, booking, 'cancelled');
  const ownReason = booking.status === 'held' ? 'hold_dropped' : 'player';
  const reason = playersOf(booking).includes(actor.id) ? ownReason : 'staff';
  const [cancelled = booking] = await cancelBookings(tx, [booking], { by: actor.id, reason });
  return cancelled;
}

export async function cancelUpcomingOf(tx: Write, userId: string, staffId: string | null): Promise<void> {
  const upcoming = await selectBookings(tx.db)
    .where('user_id', '=', userId)
    .where(isUpcomingAt(tx.now))
    .execute();
  await removeWatchesOf(tx, userId);
  await cancelBookings(tx, upcoming, { by: staffId, reason: 'staff' });
}

/** Frees the member's future slots and deletes their bookings. An opponent's own booking stays. */
export async function forgetBookingsOf(tx: Write, userId: string): Promise<void> {
  await cancelUpcomingOf(tx, userId, null);
  await tx.db.updateTable('bookings').set({ opponent_id: null }).where('opponent_id', '=', userId).execute();
  await tx.db.deleteFrom('bookings').where('user_id', '=', userId).execute();
  tx.outdate('everyone', 'availability', 'bookings', 'desk');
}
