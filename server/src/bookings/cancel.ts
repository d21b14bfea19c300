import { type Booking, type CancelReason, maySeeBooking, partIn } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { ApiError, missing } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { type Refund, bookingBalance, refundAll } from '../payments';
import { authorOf, billOf, bookingChanged, describe, noticesOf, vacate } from './changes';
import { findBookings, hasIdAmong } from './queries';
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

type Cancelling = Cancellation & { booking: Booking };

async function carryOut(tx: Write, all: Cancelling[]): Promise<Refund[]> {
  if (all.length === 0) return [];
  const catalog = await catalogIn(tx);
  for (const reason of new Set(all.map((one) => one.reason))) {
    await tx.db
      .updateTable('bookings')
      .set((eb) => ({
        status: 'cancelled',
        cancel_reason: reason,
        hold_expires_at: null,
        remind_at: null,
        calendar_sequence: eb('calendar_sequence', '+', 1),
      }))
      .where(hasIdAmong(all.filter((one) => one.reason === reason).map(({ booking }) => booking.id)))
      .execute();
  }
  for (const { booking } of all) bookingChanged(tx, booking);
  const refunds: Refund[] = [];
  for (const by of new Set(all.map((one) => one.by))) {
    const bills = all.filter((one) => one.by === by).map(({ booking }) => billOf(catalog, booking));
    refunds.push(...(await refundAll(tx, bills, by)));
  }
  const notices = all
    .filter(({ quiet }) => !quiet)
    .flatMap(({ booking, ...cancellation }) =>
      noticesOf(catalog, booking, {
        ...newsOf(booking, describe(catalog, booking), cancellation),
        kind: 'booking_cancelled',
        urgent: true,
        by: cancellation.by,
        refunds,
      }),
    );
  await notify(tx, notices);
  await vacate(
    tx,
    all.map(({ booking, reason, by }) => ({
      ...booking,
      by: reason === 'hold_lapsed' ? booking.user_id : by,
    })),
  );
  return refunds;
}

/** Cancels, refunds whoever paid and tells the players, with no rule in the way. */
export function cancelBookings(
  tx: Write,
  bookings: Booking[],
  cancellation: Cancellation,
): Promise<Refund[]> {
  return carryOut(
    tx,
    bookings.map((booking) => ({ ...cancellation, booking })),
  );
}

/** Decides each request in turn, and carries them out together. A refused one gives its error in its place. */
export async function cancelAsAsked(
  tx: Write,
  requests: { actor: Actor; id: string }[],
): Promise<(StoredBooking | ApiError)[]> {
  const bookings = new Map<string, StoredBooking>();
  async function load(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const booking of await findBookings(tx.db, tx.now, (all) => all.where(hasIdAmong(ids))))
      bookings.set(booking.id, booking);
  }
  await load(requests.map(({ id }) => id));

  const accepted: Cancelling[] = [];
  function decide(actor: Actor, booking: StoredBooking | undefined): void {
    if (!booking || !maySeeBooking(booking, actor)) throw missing('booking');
    if (booking.status === 'cancelled') return;
    checkAllowed('cancel', booking, actor, tx.now);
    const part = partIn(booking, actor.id);
    const ownReason = booking.status === 'held' ? 'hold_dropped' : 'player';
    const reason = part === 'owner' || part === 'opponent' ? ownReason : 'staff';
    accepted.push({ booking, by: actor.id, reason });
    const cancelled = {
      ...booking,
      status: 'cancelled',
      cancel_reason: reason,
      hold_expires_at: null,
    } as const;
    bookings.set(booking.id, { ...cancelled, ...bookingBalance(cancelled) });
  }
  const refusals = requests.map(({ actor, id }) => {
    try {
      decide(actor, bookings.get(id));
      return null;
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });

  await carryOut(tx, accepted);
  await load(accepted.flatMap(({ booking }) => (booking.paid_cents > 0 ? booking.id : [])));
  return requests.map(({ id }, index) => refusals[index] ?? bookings.get(id) ?? missing('booking'));
}

export async function cancelBooking(tx: Write, actor: Actor, id: string): Promise<StoredBooking> {
  const [outcome = missing('booking')] = await cancelAsAsked(tx, [{ actor, id }]);
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
