import { areInvitesOpen, formatInstant } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { enter, registrationClosed, requireEligible, requireTwoPlayers } from './entering';
import { answerNotice, noticeTo } from './notices';
import { lapseInvites } from './places';
import { type Entry, findEntryOf, requireEntry, requireEvent, requireOwnEntry } from './records';

function requireInviteOpen(tx: Write, entry: Entry): void {
  if (entry.status === 'cancelled')
    throw refused('registration_cancelled', 'That registration was cancelled.');
  if (!areInvitesOpen(entry, tx.now)) throw registrationClosed();
}

export async function invitePartner(tx: Write, actor: Actor, id: string, partnerId: string): Promise<Entry> {
  await lapseInvites(tx);
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.user_id !== actor.id) throw forbidden('Only the player who registered can pick the partner.');
  requireInviteOpen(tx, entry);
  if (entry.partner_id === partnerId) return entry;
  if (entry.partner_accepted) throw refused('partner_accepted', 'Your partner has already accepted.');
  requireTwoPlayers(actor.id, partnerId);
  await requireEligible(tx, entry.event_id, partnerId, actor.id);
  await tx.db.updateTable('registrations').set({ partner_id: partnerId }).where('id', '=', id).execute();
  const { calendar } = await catalogIn(tx);
  await notify(tx, [
    noticeTo(partnerId, entry.event_id, {
      kind: 'event_invite',
      text: `${entry.user.name} invited you to ${entry.title}, ${formatInstant(calendar, entry.starts_at)}.`,
      named_user_ids: [actor.id],
      urgent: true,
    }),
  ]);
  tx.outdate('everyone', 'events');
  return requireEntry(tx.db, id);
}

async function requireInviteTo(tx: Write, actor: Actor, id: string): Promise<Entry> {
  await lapseInvites(tx);
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.partner_id !== actor.id) throw forbidden('Only the invited partner can answer this invite.');
  return entry;
}

/** Answers with the registration that the partner is now in: the pair's, or their own in a single event. */
export async function acceptInvite(tx: Write, actor: Actor, id: string): Promise<Entry> {
  const entry = await requireInviteTo(tx, actor, id);
  const joined = entry.partner_accepted && (await findEntryOf(tx.db, entry.event_id, actor.id));
  if (joined) return joined;
  requireInviteOpen(tx, entry);
  await requireEligible(tx, entry.event_id, actor.id, actor.id);
  await tx.db
    .updateTable('registrations')
    .set({ partner_accepted: true, status: entry.status === 'invited' ? 'confirmed' : entry.status })
    .where('id', '=', id)
    .execute();
  await notify(tx, [answerNotice(entry, 'accepted')]);
  tx.outdate('everyone', 'events');
  if (entry.format === 'pair') return requireEntry(tx.db, id);
  return enter(tx, await requireEvent(tx.db, entry.event_id), actor.id);
}

export async function declineInvite(tx: Write, actor: Actor, id: string): Promise<Entry> {
  const entry = await requireInviteTo(tx, actor, id);
  if (entry.status === 'cancelled') return entry;
  if (entry.partner_accepted)
    throw refused('partner_accepted', 'You have accepted. Cancel the registration instead.');
  await tx.db.updateTable('registrations').set({ partner_id: null }).where('id', '=', id).execute();
  await notify(tx, [answerNotice(entry, 'declined')]);
  tx.outdate('everyone', 'events');
  return requireEntry(tx.db, id);
}
