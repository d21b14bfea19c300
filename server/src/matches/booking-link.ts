import type { DeskBooking } from '@sports-complex/contract';
import { updateBooking } from '../bookings';
import type { Write } from '../core/write';

/** A booking, and the challenge behind it, wait for a result while `match_id` is null. */
export async function linkBooking(tx: Write, booking: DeskBooking, match_id: string | null): Promise<void> {
  await updateBooking(tx, booking, { match_id });
  for (const user_id of [booking.user_id, booking.opponent_id])
    if (user_id) tx.outdate({ user_id }, 'challenges');
}
