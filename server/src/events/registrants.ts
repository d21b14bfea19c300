import { catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { alreadyRegistered, completePair, enter, requireEligible, requirePartner } from './entering';
import { holdNote, noticesToMembers } from './notices';
import { noticesToReplaced } from './partners';
import { lapseInvites, releasePlaces, seatIfFree, tellPromoted } from './places';
import { type Entry, type EventRow, findEntryOf, requireEntry, requireEvent } from './records';

type Registrant = { user_id: string; partner_id?: string | null };

async function tellEntered(tx: Write, staff: Actor, entry: Entry): Promise<void> {
  const { calendar } = await catalogIn(tx);
  const what = entry.status === 'waitlisted' ? 'put you on the waitlist' : 'registered you';
  const text = `The desk ${what} for ${entry.title}.${holdNote(calendar, entry)}`;
  const urgent = entry.status === 'invited';
  await notify(tx, noticesToMembers(entry, { kind: 'event_invite', text, urgent }, staff.id));
}

/** Gives a registration what it lacks: a partner, or a vacant place, whoever is ahead in line. */
async function finishEntry(
  tx: Write,
  staff: Actor,
  event: EventRow,
  entry: Entry,
  partnerId?: string | null,
): Promise<Entry> {
  const getsPartner = partnerId && !entry.partner_accepted;
  if (getsPartner) {
    await requirePartner(tx, event.id, entry.user_id, partnerId);
    await completePair(tx, event, entry, partnerId);
    if (entry.partner_id !== partnerId) await notify(tx, noticesToReplaced(entry));
  }
  const getsPlace = await seatIfFree(tx, entry.id);
  if (!getsPartner && !getsPlace) throw alreadyRegistered('They are');
  const finished = await requireEntry(tx.db, entry.id);
  await (getsPlace ? tellPromoted(tx, [finished]) : tellEntered(tx, staff, finished));
  return finished;
}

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
  if (partner_id && event.format === 'single')
    throw refused('single_event', 'This event has no pairs. Add each player alone.', 'partner_id');
  const earlier = await findEntryOf(tx.db, eventId, user_id);
  if (event.format === 'pair' && event.starts_at <= tx.instant && !partner_id && !earlier?.partner_accepted)
    throw refused('needs_partner', 'The event has started, so add both players of the pair.', 'partner_id');
  if (earlier) return finishEntry(tx, staff, event, earlier, partner_id);

  await requireEligible(tx, eventId, user_id);
  if (partner_id) await requirePartner(tx, eventId, user_id, partner_id);
  const entry = await enter(tx, event, user_id, partner_id);
  await tellEntered(tx, staff, entry);
  return entry;
}

export async function removeRegistrant(tx: Write, staff: Actor, id: string): Promise<Entry> {
  const entry = await requireEntry(tx.db, id);
  if (entry.status === 'cancelled') return entry;
  await releasePlaces(tx, [entry], {
    by: staff.id,
    toMembers: (title) => `The desk cancelled your registration for ${title}.`,
  });
  return requireEntry(tx.db, id);
}
