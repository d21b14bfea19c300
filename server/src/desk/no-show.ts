import type { StaffBooking } from '@sports-complex/contract';
import { checkNotCancelled, readBooking, updateBooking } from '../bookings';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';

export async function markNoShow(
  tx: Write,
  actor: Actor,
  id: string,
  no_show: boolean,
): Promise<StaffBooking> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  checkNotCancelled(booking);
  if (no_show && booking.starts_at > tx.instant)
    throw refused('not_started', 'This booking has not started yet.');
  return updateBooking(tx, booking, { no_show });
}
