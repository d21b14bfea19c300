import {
  EVENT_TYPE_NAMES,
  type EventFields,
  faultInEventTimes,
  formatEventTimes,
  formatInstant,
  formatMoney,
  isRegistrationOpen,
} from '@sports-complex/contract';
import { type Catalog, catalogIn } from '../complex';
import { malformed, missing, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Consent, liftBlocksOfEvent, moveBlocksOfEvent } from '../desk';
import { notify, notifyPlayers } from '../notifications';
import { refundAbovePrice } from '../payments';
import { removeAlbum } from './album';
import { feeBillOf, feesChanged } from './fees';
import { noticesWithMoney } from './notices';
import { countPlacesHeld, lapseInvites, promoteWaitlists, releasePlaces } from './places';
import { type Entry, liveEntriesOf, requireEvent, updateEntries } from './records';
import { reminderTime } from './reminders';

type Edit = { before: EventFields; after: EventFields };

function changed({ before, after }: Edit, ...fields: (keyof EventFields)[]): boolean {
  return fields.some((field) => before[field] !== after[field]);
}

function requireSoundTimes(event: EventFields): void {
  const fault = faultInEventTimes(event);
  if (fault) throw malformed(fault.message, fault.field);
}

/** Returns the new event's id. One that nobody can register for isn't announced. */
export async function createEvent(tx: Write, fields: EventFields): Promise<string> {
  requireSoundTimes(fields);
  const { id } = await tx.db
    .insertInto('events')
    .values({ ...fields, remind_at: reminderTime(tx, fields.starts_at) })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.outdate('everyone', 'events');
  if (!isRegistrationOpen(fields, tx.now)) return id;

  const { calendar } = await catalogIn(tx);
  const text = `New ${EVENT_TYPE_NAMES[fields.type].toLowerCase()}: ${fields.title}, ${formatInstant(calendar, fields.starts_at)}.`;
  await notifyPlayers(tx, { kind: 'event_new', text, link: { type: 'event', id } });
  return id;
}

/** What those in a registration need to hear. More places, a mended description or a raised fee are no news to them. */
function describeChanges(tx: Write, edit: Edit, entry: Entry, { calendar, currency }: Catalog): string[] {
  const { after } = edit;
  const isOn = after.ends_at > tx.instant;
  const hasMoved = changed(edit, 'starts_at', 'ends_at');
  return [
    isOn && changed(edit, 'title') && `It is now called ${after.title}.`,
    isOn && hasMoved && `It is now on ${formatEventTimes(calendar, after)}.`,
    hasMoved &&
      entry.paid_cents > 0 &&
      after.starts_at > tx.instant &&
      'You can cancel with a refund until it starts.',
    isOn && changed(edit, 'rules') && 'The rules are new.',
    changed(edit, 'registration_closes') &&
      isRegistrationOpen(after, tx.now) &&
      `Registration closes on ${formatInstant(calendar, after.registration_closes)}.`,
    after.fee_cents < entry.fee_cents && `The fee is now ${formatMoney(after.fee_cents, currency)}.`,
  ].filter((sentence) => sentence !== false);
}

async function applyToEntries(tx: Write, staffId: string, edit: Edit, entries: Entry[]): Promise<void> {
  const { fee_cents } = edit.after;
  if (changed(edit, 'starts_at', 'ends_at')) await updateEntries(tx, entries, { time_changed: true });
  const dearer = entries.filter((entry) => entry.fee_cents > fee_cents);
  await updateEntries(tx, dearer, { price_cents: fee_cents });
  const bills = dearer.map((entry) => feeBillOf({ ...entry, fee_cents }));
  const refunds = await refundAbovePrice(tx, bills, staffId);
  if (changed(edit, 'fee_cents', 'title')) feesChanged(tx, entries);

  const catalog = await catalogIn(tx);
  await notify(
    tx,
    entries.flatMap((entry) => {
      const news = describeChanges(tx, edit, entry, catalog);
      if (news.length === 0) return [];
      const text = [`${edit.before.title} has changed.`, ...news].join(' ');
      return noticesWithMoney(entry, () => ({ kind: 'event_changed', text }), {
        currency: catalog.currency,
        refunds,
      });
    }),
  );
}

export async function updateEvent(
  tx: Write,
  consent: Consent,
  id: string,
  changes: Partial<EventFields>,
): Promise<void> {
  await lapseInvites(tx);
  const before = await requireEvent(tx.db, id);
  const after = { ...before, ...changes };
  requireSoundTimes(after);
  const entries = await liveEntriesOf(tx.db, id);
  if (after.format !== before.format && entries.length > 0)
    throw refused('has_registrations', "The format can't change while anyone is registered.", 'format');
  const held = await countPlacesHeld(tx.db, id);
  if (after.capacity < held)
    throw refused('capacity_in_use', `${held} places are taken. Remove registrations first.`, 'capacity');

  const remind_at =
    after.starts_at === before.starts_at ? before.remind_at : reminderTime(tx, after.starts_at);
  await tx.db
    .updateTable('events')
    .set({ ...changes, remind_at })
    .where('id', '=', id)
    .execute();
  await moveBlocksOfEvent(tx, consent, before, after);
  await applyToEntries(tx, consent.staffId, { before, after }, entries);
  await promoteWaitlists(tx, [id]);
  tx.outdate('everyone', 'events');
}

/** An event that is over only leaves the list: its fees were earned. */
export async function removeEvent(tx: Write, staff: Actor, id: string): Promise<void> {
  const event = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('event'));
  if (event.ends_at > tx.instant) {
    const cancelled = (title: string): string => `${title} was cancelled.`;
    await releasePlaces(tx, await liveEntriesOf(tx.db, id), {
      by: staff.id,
      toMembers: cancelled,
      toInvitee: cancelled,
      link: { type: 'events' },
    });
  }
  await liftBlocksOfEvent(tx, id);
  await removeAlbum(tx, id);
  await tx.db.updateTable('events').set({ removed: true, remind_at: null }).where('id', '=', id).execute();
  tx.outdate('everyone', 'events');
}
