import { type ApiError, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import { seatIfFree } from './places';
import { type Entry, type EventRow, findEntryOf, requireEntry } from './records';

export function registrationClosed(): ApiError {
  return refused('registration_closed', 'Registration for this event has closed.');
}

/** Refuses a player who can't enter, in words meant for `askerId`. */
export async function requireEligible(
  tx: Write,
  eventId: string,
  userId: string,
  askerId: string,
): Promise<void> {
  const isSelf = userId === askerId;
  const user = await tx.db
    .selectFrom('users')
    .select(['name', 'suspended', 'hidden'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || (user.hidden && !isSelf)) throw missing('player');
  if (user.hidden)
    throw refused('deletion_requested', "You can't register while your data is being deleted.");
  if (user.suspended) {
    const message = isSelf
      ? 'Your account is suspended. Ask at the desk.'
      : `${user.name} can't register at the moment.`;
    throw refused('suspended', message);
  }
  if (await findEntryOf(tx.db, eventId, userId))
    throw refused('already_registered', `${isSelf ? 'You are' : `${user.name} is`} already in this event.`);
}

export function requireTwoPlayers(userId: string, partnerId: string): void {
  if (userId === partnerId) throw refused('own_partner', 'Pick another player as the partner.', 'partner_id');
}

/** Everyone joins the back of the line, and gets a place at once if one is free. */
export async function enter(
  tx: Write,
  event: EventRow,
  userId: string,
  acceptedPartnerId?: string,
): Promise<Entry> {
  const { id } = await tx.db
    .insertInto('registrations')
    .values({
      event_id: event.id,
      user_id: userId,
      partner_id: acceptedPartnerId,
      partner_accepted: acceptedPartnerId !== undefined,
      status: 'waitlisted',
      price_cents: event.fee_cents,
      created_at: tx.instant,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await seatIfFree(tx, id);
  tx.outdate('everyone', 'events');
  return requireEntry(tx.db, id);
}
