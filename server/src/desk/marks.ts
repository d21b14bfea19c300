import type { DeskBooking } from '@sports-complex/contract';
import { checkNotCancelled, settle, updateBooking } from '../bookings';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { creditChangeFor } from '../payments';

export async function markPaid(tx: Write, booking: DeskBooking, paid: boolean): Promise<DeskBooking> {
  checkNotCancelled(booking);
  if (paid === (booking.payment_status === 'paid')) return booking;
  if (!paid && booking.pay_method === 'app') {
    throw refused('paid_in_app', 'This was paid with credit. Cancel the booking to refund it.');
  }
  if (!paid && booking.user_id && (await creditChangeFor(tx.db, booking.user_id, booking.id)) !== 0) {
    throw refused(
      'settled_with_credit',
      "Moving this booking changed the member's credit. Cancel it, then take off the credit that they never paid.",
    );
  }
  return settle(tx, booking, 'desk', paid ? 'paid' : 'none');
}

export async function markNoShow(tx: Write, booking: DeskBooking, no_show: boolean): Promise<DeskBooking> {
  checkNotCancelled(booking);
  if (no_show && booking.starts_at > tx.instant)
    throw refused('not_started', 'This booking has not started yet.');
  return updateBooking(tx, booking, { no_show });
}

export async function markPaidBack(tx: Write, booking: DeskBooking): Promise<DeskBooking> {
  if (booking.payment_status === 'refunded') return booking;
  if (booking.status !== 'cancelled' || booking.payment_status !== 'paid') {
    throw refused('nothing_owed', 'Nothing is owed for this booking.');
  }
  return updateBooking(tx, booking, { payment_status: 'refunded' });
}
