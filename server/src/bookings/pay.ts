import {
  type DeskBooking,
  HOLD_MINUTES,
  type PayMethod,
  type PaymentOutcome,
  type PaymentStatus,
} from '@sports-complex/contract';
import { announceCells } from '../availability';
import { catalogIn } from '../complex';
import { missing, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { paymentFor, updateBooking } from './changes';
import { readBooking } from './queries';

export function checkNotCancelled(booking: DeskBooking): void {
  if (booking.cancel_reason === 'hold_lapsed') {
    throw refused('hold_lapsed', `The hold ran out after ${HOLD_MINUTES} minutes. Book the slot again.`);
  }
  if (booking.status === 'cancelled') throw refused('cancelled', 'This booking is cancelled.');
}

/** Records how a booking is paid, which confirms it if it was a hold. */
export function settle(
  tx: Write,
  booking: DeskBooking,
  pay_method: PayMethod,
  payment_status: PaymentStatus,
): Promise<DeskBooking> {
  if (booking.status !== 'held') return updateBooking(tx, booking, { pay_method, payment_status });
  announceCells(tx, [{ ...booking, status: 'booked' }]);
  return updateBooking(tx, booking, {
    pay_method,
    payment_status,
    status: 'confirmed',
    hold_expires_at: null,
  });
}

export async function payForBooking(tx: Write, actor: Actor, id: string): Promise<PaymentOutcome> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  if (booking.user_id !== actor.id) throw missing('booking');
  checkNotCancelled(booking);
  if (booking.payment_status === 'paid') return { status: 'paid' };
  const terms = { user_id: actor.id, amount_cents: booking.price_cents, made_by: actor.id };
  const outcome = await tx.services.payments.charge(tx, paymentFor(await catalogIn(tx), booking, terms));
  if (outcome.status === 'paid') await settle(tx, booking, 'app', 'paid');
  return outcome;
}

export async function switchToDesk(tx: Write, actor: Actor, id: string): Promise<DeskBooking> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  checkNotCancelled(booking);
  return booking.status === 'held' ? settle(tx, booking, 'desk', 'none') : booking;
}
