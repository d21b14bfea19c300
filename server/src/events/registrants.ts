import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { enter, requireEligible, requireTwoPlayers } from './entering';
import { noticesToMembers, refundNote } from './notices';
import { lapseInvites, releasePlaces } from './places';
import { type Entry, requireEntry, requireEvent } from './records';

type Registrant = { user_id: string; partner_id?: string | null };

/** Staff speak for both players of a pair, so it needs no invite. The capacity still applies. */
export async function addRegistrant(
  tx: Write,
  staff: Actor,
  eventId: string,
  { user_id, partner_id }: Registrant,
): Promise<Entry> {
  await lapseInvites(tx);
  const event = await requireEvent(tx.db, eventId);
  if (tx.instant >= event.ends_at) throw refused('event_over', 'This event is over.');
  await requireEligible(tx, eventId, user_id, staff.id);
  if (partner_id) {
    if (event.format === 'single')
      throw refused('single_event', 'This event has no pairs. Add each player alone.', 'partner_id');
    requireTwoPlayers(user_id, partner_id);
    await requireEligible(tx, eventId, partner_id, staff.id);
  }
  const entry = await enter(tx, event, user_id, partner_id ?? undefined);
  const text = `The desk ${entry.status === 'waitlisted' ? 'put you on the waitlist' : 'registered you'} for ${event.title}.`;
  await notify(tx, noticesToMembers(entry, { kind: 'event_invite', text }, staff.id));
  return entry;
}

export async function removeRegistrant(tx: Write, staff: Actor, id: string): Promise<Entry> {
  const entry = await requireEntry(tx.db, id);
  if (entry.status === 'cancelled') return entry;
  await releasePlaces(tx, [entry], { by: staff.id });
  const text = `The desk cancelled your registration for ${entry.title}.${refundNote(entry)}`;
  await notify(tx, noticesToMembers(entry, { kind: 'event_cancelled', text, urgent: true }, staff.id));
  return requireEntry(tx.db, id);
}
