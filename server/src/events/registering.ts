import { isRefundable, isRegistrationOpen } from '@sports-complex/contract';
import { conflict, forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { checkAsShown } from '../payments';
import { alreadyRegistered, enter, registrationClosed } from './entering';
import { acceptInvite, invitePartner } from './partners';
import { lapseInvites, releasePlaces } from './places';
import {
  type Entry,
  findEntryOf,
  findInvitesTo,
  membersOf,
  requireEntry,
  requireEvent,
  requireOwnEntry,
} from './records';

type Request = { actor: Actor; eventId: string; partnerId?: string | null; shownFee?: number | null };

export async function register(tx: Write, { actor, eventId, partnerId, shownFee }: Request): Promise<Entry> {
  await lapseInvites(tx);
  const event = await requireEvent(tx.db, eventId);
  const earlier = await findEntryOf(tx.db, eventId, actor.id);
  if (event.format === 'pair') {
    // For half a pair, registering again with a partner means picking that partner.
    if (partnerId && earlier?.partner_id === null) return invitePartner(tx, actor, earlier.id, partnerId);
    const invites = earlier ? [] : await findInvitesTo(tx.db, eventId, [actor.id]);
    const mutual = invites.find(({ user_id }) => user_id === partnerId);
    if (mutual) return acceptInvite(tx, actor, mutual.id);
    if (invites[0] && !partnerId)
      throw refused(
        'invite_waiting',
        `${invites[0].user.name} has invited you. Accept or decline that first.`,
      );
  }
  if (!isRegistrationOpen(event, tx.now)) throw registrationClosed();
  if (earlier) throw alreadyRegistered('You are');
  await checkAsShown(tx, event.fee_cents, shownFee);
  const entry = await enter(tx, event, actor.id);
  return partnerId ? invitePartner(tx, actor, entry.id, partnerId) : entry;
}

export async function cancelRegistration(
  tx: Write,
  actor: Actor,
  id: string,
  expectsRefund?: boolean | null,
): Promise<Entry> {
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (!membersOf(entry).includes(actor.id)) throw forbidden("You aren't part of that registration.");
  if (entry.status === 'cancelled') return entry;
  if (tx.instant >= entry.ends_at) throw refused('event_over', 'This event is over.');
  const keepsFee = !isRefundable(entry, entry, tx.now);
  if (keepsFee && expectsRefund)
    throw conflict('refund_ended', "It is now too late for a refund, so the registration wasn't cancelled.");
  const canceller = entry.user_id === actor.id ? entry.user : entry.partner;
  await releasePlaces(tx, [entry], {
    by: actor.id,
    keepsFee,
    named_user_ids: [actor.id],
    toMembers: (title) => `${canceller?.name} cancelled your pair's registration for ${title}.`,
  });
  return requireEntry(tx.db, id);
}
