import { type ApiError, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { feesChanged } from './fees';
import { noticeToInviter } from './notices';
import { seatIfFree } from './places';
import {
  type Entry,
  type EventRow,
  findEntryOf,
  findInvitesTo,
  inviting,
  requireEntry,
  updateEntries,
} from './records';

export function registrationClosed(): ApiError {
  return refused('registration_closed', 'Registration for this event has closed.');
}

export function alreadyRegistered(subject: string): ApiError {
  return refused('already_registered', `${subject} already in this event.`);
}

/** Refuses a player whom someone else wants to bring into an event, if they can't enter. */
export async function requireEligible(tx: Write, eventId: string, userId: string): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select(['name', 'suspended', 'hidden'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || user.hidden) throw missing('player');
  if (user.suspended) throw refused('suspended', `${user.name} can't register at the moment.`);
  if (await findEntryOf(tx.db, eventId, userId)) throw alreadyRegistered(`${user.name} is`);
}

export async function requireNotEntered(tx: Write, eventId: string, actorId: string): Promise<void> {
  if (await findEntryOf(tx.db, eventId, actorId)) throw alreadyRegistered('You are');
}

export async function requirePartner(
  tx: Write,
  eventId: string,
  userId: string,
  partnerId: string,
): Promise<void> {
  if (userId === partnerId) throw refused('own_partner', 'Pick another player as the partner.', 'partner_id');
  await requireEligible(tx, eventId, partnerId);
}

/** These players are now in the event. That answers a single invite, and ends another pair's. */
async function settleInvitesTo(tx: Write, event: EventRow, userIds: string[]): Promise<void> {
  const invites = await findInvitesTo(tx.db, event.id, userIds);
  const isSingle = event.format === 'single';
  await updateEntries(tx, invites, isSingle ? { partner_accepted: true } : inviting(null));
  const news = isSingle ? `accepted your invite to ${event.title}` : `is in another pair for ${event.title}`;
  await notify(
    tx,
    invites.map((invite) => noticeToInviter(invite, news, { needsAnother: true })),
  );
}

/** Everyone joins the back of the line, and gets a place at once if one is free. */
export async function enter(
  tx: Write,
  event: EventRow,
  userId: string,
  acceptedPartnerId?: string | null,
): Promise<Entry> {
  await settleInvitesTo(tx, event, acceptedPartnerId ? [userId, acceptedPartnerId] : [userId]);
  const { id } = await tx.db
    .insertInto('registrations')
    .values({
      event_id: event.id,
      user_id: userId,
      partner_id: acceptedPartnerId,
      partner_accepted: Boolean(acceptedPartnerId),
      status: 'waitlisted',
      price_cents: event.fee_cents,
      created_at: tx.instant,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await seatIfFree(tx, id);
  const entry = await requireEntry(tx.db, id);
  tx.outdate('everyone', 'events');
  feesChanged(tx, [entry]);
  return entry;
}

export async function completePair(
  tx: Write,
  event: EventRow,
  entry: Entry,
  partnerId: string,
): Promise<void> {
  const status = entry.status === 'invited' ? 'confirmed' : entry.status;
  await updateEntries(tx, [entry], { ...inviting(partnerId), partner_accepted: true, status });
  await settleInvitesTo(tx, event, [partnerId]);
}
