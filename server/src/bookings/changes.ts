import {
  type Booking,
  type DeskBooking,
  type Place,
  formatSpan,
  reminderTime,
} from '@sports-complex/contract';
import type { Updateable } from 'kysely';
import { announceVacated } from '../availability';
import type { Catalog } from '../complex';
import type { Payment } from '../core/payment-service';
import type { Write } from '../core/write';
import type { Tables } from '../db/schema';
import { fireWatches } from '../watches';

type Parties = Pick<Booking, 'user_id' | 'opponent_id'>;

/** "Padel 1 on Thu 7 Jan, 18:00–19:00" */
export function describe({ calendar }: Catalog, booking: Place & { resource_name: string }): string {
  return `${booking.resource_name} on ${formatSpan(calendar, booking)}`;
}

export function playersOf({ user_id, opponent_id }: Parties, except?: string | null): string[] {
  return [user_id, opponent_id].filter((id) => id !== null).filter((id) => id !== except);
}

export function bookingChanged(tx: Write, booking: Parties): void {
  for (const user_id of playersOf(booking)) tx.outdate({ user_id }, 'bookings');
  tx.outdate('staff', 'desk');
}

export async function updateBooking(
  tx: Write,
  booking: DeskBooking,
  changes: Updateable<Tables['bookings']>,
): Promise<DeskBooking> {
  const row = await tx.db
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  bookingChanged(tx, booking);
  return { ...booking, ...row };
}

/** Tells grids and watchers that bookings have left these places. */
export async function vacate(tx: Write, places: Place[]): Promise<void> {
  await fireWatches(tx, await announceVacated(tx, places));
}

/** Null when the booking is made too late for a reminder to be of use. */
export function reminderFor(tx: Write, startsAt: string): string | null {
  const time = reminderTime(startsAt);
  return time > tx.instant ? time : null;
}

export function paymentFor(
  catalog: Catalog,
  booking: Booking,
  terms: Pick<Payment, 'user_id' | 'amount_cents' | 'made_by'>,
): Payment {
  return { ...terms, subject_id: booking.id, description: describe(catalog, booking) };
}
