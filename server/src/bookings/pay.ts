import {
  type Booking,
  type PayMethod,
  type PaymentOutcome,
  equalShareOf,
  formatMoney,
  sharesOf,
  whyNotStanding,
} from '@sports-complex/contract';
import { announceCells } from '../availability';
import { catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { payInApp, refundAbovePrice } from '../payments';
import { afterChange, billOf, describe, noticesOf, updateBooking } from './changes';
import { readBooking } from './queries';
import { checkAllowed } from './scene';
import type { StoredBooking } from './stored-booking';

export function checkNotCancelled(booking: Booking): void {
  const denial = whyNotStanding(booking);
  if (denial) throw refused(denial.code, denial.message);
}

/** Call once money has moved. A `pay_method` is recorded, and confirms a hold. */
export function paymentChanged(tx: Write, booking: Booking, pay_method?: PayMethod): Promise<StoredBooking> {
  if (!pay_method) return afterChange(tx, booking);
  if (booking.status !== 'held') return updateBooking(tx, booking, { pay_method });
  announceCells(tx, [{ ...booking, status: 'booked' }]);
  return updateBooking(tx, booking, { pay_method, status: 'confirmed', hold_expires_at: null });
}

/** From the player's credit: all that is due, or their share. */
export async function payForBooking(
  tx: Write,
  actor: Actor,
  id: string,
  { share, expected_cents }: { share?: boolean; expected_cents?: number } = {},
): Promise<PaymentOutcome> {
  // Staff can read any booking, but spend their own credit only as players.
  const booking = await readBooking(tx.db, { ...actor, role: 'player' }, id, tx.now);
  checkAllowed(share ? 'pay_share' : 'pay', booking, actor, tx.now);
  const catalog = await catalogIn(tx);
  const shares = share ? sharesOf(booking, catalog.currency) : undefined;
  const guests_cents = booking.guests.length * equalShareOf(booking, catalog.currency);
  const payment = { payer_id: actor.id, expected_cents, shares, guests_cents };
  const outcome = await payInApp(tx, billOf(catalog, booking), payment);
  const paidAll = !share && (booking.due_cents > 0 || booking.status === 'held');
  if (outcome.status === 'paid') await paymentChanged(tx, booking, paidAll ? 'app' : undefined);
  return outcome;
}

export async function switchToDesk(tx: Write, actor: Actor, booking: StoredBooking): Promise<StoredBooking> {
  checkAllowed('confirm', booking, actor, tx.now);
  return booking.status === 'held' ? paymentChanged(tx, booking, 'desk') : booking;
}

export async function setPrice(
  tx: Write,
  staffId: string,
  booking: StoredBooking,
  price_cents: number,
): Promise<StoredBooking> {
  checkNotCancelled(booking);
  const catalog = await catalogIn(tx);
  const refunds = await refundAbovePrice(tx, [billOf(catalog, { ...booking, price_cents })], staffId);
  const text = `The desk changed the price of ${describe(catalog, booking)} to ${formatMoney(price_cents, catalog.currency)}.`;
  if (price_cents !== booking.price_cents)
    await notify(tx, noticesOf(catalog, booking, { by: staffId, kind: 'booking_made', text, refunds }));
  return updateBooking(tx, booking, { price_cents, price_set_by_staff: true });
}
