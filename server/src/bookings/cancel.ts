import {
  CANCEL_NOTICE_HOURS,
  DELETED_PLAYER_NAME,
  type CancelReason,
  type DeskBooking,
  formatMoney,
  isInTimeToCancel,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { removeWatchesOf } from '../watches';
import { bookingChanged, describe, paymentFor, playersOf, vacate } from './changes';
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

function noticesOf(catalog: Catalog, booking: DeskBooking, { by, reason, why }: Cancellation): Notice[] {
  const what = `${reason === 'staff' ? 'The desk' : 'Your opponent'} cancelled ${describe(catalog, booking)}`;
  const refund = ` ${formatMoney(booking.price_cents, catalog.currency)} is back in your credit.`;
  const refunded = booking.payment_status === 'refunded' ? booking.user_id : null;
  return playersOf(booking, by).map((user_id) => ({
    user_id,
    kind: 'booking_cancelled',
    text: `${what}${why ? ` (${why})` : ''}.${user_id === refunded ? refund : ''}`,
    link: { type: 'booking', id: booking.id },
    urgent: true,
  }));
}

/** Cancels, refunds members and tells the players, with no rule in the way. A walk-in who paid stays owed. */
export async function cancelBookings(
  tx: Write,
  bookings: DeskBooking[],
  cancellation: Cancellation,
): Promise<DeskBooking[]> {
  if (bookings.length === 0) return [];
  const catalog = await catalogIn(tx);
  const rows = await tx.db
    .updateTable('bookings')
    .set({
      status: 'cancelled',
      cancel_reason: cancellation.reason,
      payment_status: sql`case when payment_status <> 'paid' then 'none' when user_id is null then 'paid' else 'refunded' end`,
      hold_expires_at: null,
      remind_at: null,
    })
    .where('id', '=', sql<string>`any(${bookings.map(({ id }) => id)}::uuid[])`)
    .returning(['id', 'status', 'cancel_reason', 'payment_status', 'hold_expires_at'])
    .execute();
  const changesOf = new Map(rows.map((row) => [row.id, row]));
  const cancelled = bookings.map((booking) => ({ ...booking, ...changesOf.get(booking.id) }));
  for (const booking of cancelled) bookingChanged(tx, booking);

  const refunds = cancelled.flatMap((booking) => {
    const { user_id, payment_status, price_cents } = booking;
    if (!user_id || payment_status !== 'refunded') return [];
    return paymentFor(catalog, booking, { user_id, amount_cents: price_cents, made_by: cancellation.by });
  });
  await tx.services.payments.refund(tx, refunds);
  await notify(
    tx,
    cancelled.flatMap((booking) => noticesOf(catalog, booking, cancellation)),
  );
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

/**
 * Frees the member's future slots. Those that they played stay in the desk's takings, tied to no account.
 * An opponent's own booking stays.
 */
export async function forgetBookingsOf(tx: Write, userId: string): Promise<void> {
  await cancelUpcomingOf(tx, userId, null);
  await tx.db.updateTable('bookings').set({ opponent_id: null }).where('opponent_id', '=', userId).execute();
  await tx.db
    .updateTable('bookings')
    .set({
      user_id: null,
      walk_in_name: DELETED_PLAYER_NAME,
      opponent_id: null,
      guests: [],
      idempotency_key: null,
      request_hash: null,
    })
    .where('user_id', '=', userId)
    .where('status', 'in', ['confirmed', 'completed'])
    .execute();
  await tx.db.deleteFrom('bookings').where('user_id', '=', userId).execute();
  tx.outdate('everyone', 'availability', 'bookings', 'desk');
}
