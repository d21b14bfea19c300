import { type Booking, type CancelReason, partIn } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { type Refund, bookingBalance, refundAll } from '../payments';
import { authorOf, billOf, bookingChanged, describe, noticesOf, vacate } from './changes';
import { hasIdAmong, loadBooking, readBooking } from './queries';
import { checkAllowed } from './scene';
import type { StoredBooking } from './stored-booking';

type Cancellation = {
  by: string | null;
  reason: CancelReason;
  /** Added to the players' notice. */
  why?: string;
  /** The caller tells the players itself. */
  quiet?: boolean;
};

function newsOf(
  booking: Booking,
  what: string,
  { by, reason, why }: Cancellation,
): { text: string; named_user_ids: string[] } {
  if (reason === 'hold_lapsed')
    return {
      text: `The hold on ${what} ran out, so it is not booked. Nothing was charged.`,
      named_user_ids: [],
    };
  const { author, named_user_ids } = authorOf(booking, reason === 'staff' ? null : by);
  return { text: `${author} cancelled ${what}${why ? ` (${why})` : ''}.`, named_user_ids };
}

/** Cancels, refunds whoever paid and tells the players, with no rule in the way. */
export async function cancelBookings(
  tx: Write,
  bookings: Booking[],
  cancellation: Cancellation,
): Promise<Refund[]> {
  if (bookings.length === 0) return [];
  const { by, reason, quiet } = cancellation;
  const catalog = await catalogIn(tx);
  await tx.db
    .updateTable('bookings')
    .set((eb) => ({
      status: 'cancelled',
      cancel_reason: reason,
      hold_expires_at: null,
      remind_at: null,
      calendar_sequence: eb('calendar_sequence', '+', 1),
    }))
    .where(hasIdAmong(bookings.map(({ id }) => id)))
    .execute();
  for (const booking of bookings) bookingChanged(tx, booking);
  const bills = bookings.map((booking) => billOf(catalog, booking));
  const refunds = await refundAll(tx, bills, by);
  const notices = bookings.flatMap((booking) =>
    noticesOf(catalog, booking, {
      ...newsOf(booking, describe(catalog, booking), cancellation),
      kind: 'booking_cancelled',
      urgent: true,
      by,
      refunds,
    }),
  );
  if (!quiet) await notify(tx, notices);
  if (reason !== 'hold_lapsed') await vacate(tx, bookings, by);
  else for (const hold of bookings) await vacate(tx, [hold], hold.user_id);
  return refunds;
}

export async function cancelBooking(tx: Write, actor: Actor, id: string): Promise<StoredBooking> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  if (booking.status === 'cancelled') return booking;
  checkAllowed('cancel', booking, actor, tx.now);
  const part = partIn(booking, actor.id);
  const ownReason = booking.status === 'held' ? 'hold_dropped' : 'player';
  const reason = part === 'owner' || part === 'opponent' ? ownReason : 'staff';
  await cancelBookings(tx, [booking], { by: actor.id, reason });
  if (booking.paid_cents > 0) return loadBooking(tx.db, id, tx.now);
  const cancelled = {
    ...booking,
    status: 'cancelled',
    cancel_reason: reason,
    hold_expires_at: null,
  } as const;
  return { ...cancelled, ...bookingBalance(cancelled) };
}
