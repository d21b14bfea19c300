import { isRegistrationOpen } from '@sports-complex/contract';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { enter, registrationClosed, requireEligible } from './entering';
import { noticesToMembers } from './notices';
import { invitePartner } from './partners';
import { lapseInvites, releasePlaces } from './places';
import { type Entry, findEntryOf, membersOf, requireEntry, requireEvent, requireOwnEntry } from './records';

type Request = { actor: Actor; eventId: string; partnerId?: string | null };

export async function register(tx: Write, { actor, eventId, partnerId }: Request): Promise<Entry> {
  await lapseInvites(tx);
  const event = await requireEvent(tx.db, eventId);
  const earlier = await findEntryOf(tx.db, eventId, actor.id);
  // For half a pair, registering again with a partner means picking that partner.
  if (partnerId && event.format === 'pair' && earlier?.partner_id === null)
    return invitePartner(tx, actor, earlier.id, partnerId);
  if (!isRegistrationOpen(event, tx.now)) throw registrationClosed();
  await requireEligible(tx, eventId, actor.id, actor.id);
  const entry = await enter(tx, event, actor.id);
  return partnerId ? invitePartner(tx, actor, entry.id, partnerId) : entry;
}

export async function cancelRegistration(tx: Write, actor: Actor, id: string): Promise<Entry> {
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (!membersOf(entry).includes(actor.id)) throw forbidden("You aren't part of that registration.");
  if (entry.status === 'cancelled') return entry;
  if (tx.instant >= entry.ends_at) throw refused('event_over', 'This event is over.');
  await releasePlaces(tx, [entry], isRegistrationOpen(entry, tx.now) ? { by: actor.id } : null);
  const canceller = entry.user_id === actor.id ? entry.user : entry.partner;
  const text = `${canceller?.name} cancelled your pair's registration for ${entry.title}.`;
  await notify(
    tx,
    noticesToMembers(entry, { kind: 'event_cancelled', text, named_user_ids: [actor.id] }, actor.id),
  );
  return requireEntry(tx.db, id);
}
