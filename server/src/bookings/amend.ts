import type { BookingChanges, Place } from '@sports-complex/contract';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { updateBooking } from './changes';
import { moveBooking, staysPut } from './move';
import { setPrice, switchToDesk } from './pay';
import { changePlayers } from './players';
import { readBooking } from './queries';
import { checkAllowed } from './scene';
import type { StoredBooking } from './stored-booking';

export function placeIn({ resource_id, starts_at, ends_at }: BookingChanges): Place | null {
  return resource_id && starts_at && ends_at ? { resource_id, starts_at, ends_at } : null;
}

function hasAny(fields: Record<string, unknown>): boolean {
  return Object.values(fields).some((field) => field !== undefined);
}

/** Applies each kind of change that is asked for, under its own rules. One refusal undoes them all. */
export async function amendBooking(
  tx: Write,
  actor: Actor,
  id: string,
  changes: BookingChanges,
): Promise<StoredBooking> {
  const { add_ids, remove_ids, guests, open_spots, open_note } = changes;
  const { note, walk_in_name, walk_in_phone, price_cents, expected_price_cents } = changes;
  const players = { add_ids, remove_ids, guests, open_spots, open_note };
  const details = { note, walk_in_name, walk_in_phone };
  const place = placeIn(changes);

  let booking = await readBooking(tx.db, actor, id, tx.now);
  const asStaff = actor.role === 'staff';
  // With a place, a member's price is ignored, as in a new booking.
  if (!asStaff && hasAny({ ...details, price_cents: place ? undefined : price_cents }))
    throw forbidden("Only staff can change a booking's price or note.");
  if (booking.user_id && (walk_in_name ?? walk_in_phone))
    throw refused('not_a_walk_in', "This is a member's booking. Change their name or phone under Members.");
  if (changes.pay_method) booking = await switchToDesk(tx, actor, booking);
  if (hasAny(players)) booking = await changePlayers(tx, actor, booking, players);
  // A repeated move passes whatever the deadline, but only for whoever could still change the booking.
  if (place && staysPut(booking, place)) checkAllowed('lengthen', booking, actor, tx.now);
  if (place && !staysPut(booking, place))
    booking = await moveBooking(tx, actor, booking, { ...place, price_cents, expected_price_cents });
  else if (asStaff && price_cents !== undefined) booking = await setPrice(tx, actor.id, booking, price_cents);
  return hasAny(details) ? updateBooking(tx, booking, details) : booking;
}
