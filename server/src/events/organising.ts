import {
  EVENT_TYPE_NAMES,
  type EventFields,
  faultInEventTimes,
  formatInstant,
  formatMoney,
  formatSpan,
} from '@sports-complex/contract';
import { type Catalog, catalogIn } from '../complex';
import { malformed, missing, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify, notifyPlayers } from '../notifications';
import { removeAlbum } from './album';
import { noticesToMembers, refundNote } from './notices';
import { countPlacesHeld, lapseInvites, promoteWaitlists, releasePlaces } from './places';
import { liveEntriesOf, requireEvent } from './records';
import { reminderTime } from './reminders';

function requireSoundTimes(event: EventFields): void {
  const fault = faultInEventTimes(event);
  if (fault) throw malformed(fault.message, fault.field);
}

/** Returns the new event's id. */
export async function createEvent(tx: Write, fields: EventFields): Promise<string> {
  requireSoundTimes(fields);
  const { id } = await tx.db
    .insertInto('events')
    .values({ ...fields, remind_at: reminderTime(tx, fields.starts_at) })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.outdate('everyone', 'events');
  if (fields.starts_at <= tx.instant) return id;

  const { calendar } = await catalogIn(tx);
  const text = `New ${EVENT_TYPE_NAMES[fields.type].toLowerCase()}: ${fields.title}, ${formatInstant(calendar, fields.starts_at)}.`;
  await notifyPlayers(tx, { kind: 'event_new', text, link: { type: 'event', id } });
  return id;
}

/** What those in the event need to hear. More places or a mended description are no news to them. */
function describeChanges(before: EventFields, after: EventFields, { calendar, currency }: Catalog): string[] {
  const changed = (...fields: (keyof EventFields)[]): boolean =>
    fields.some((field) => before[field] !== after[field]);
  return [
    changed('title') && `It is now called ${after.title}.`,
    changed('starts_at', 'ends_at') && `It is now on ${formatSpan(calendar, after)}.`,
    changed('fee_cents') && `The fee is now ${formatMoney(after.fee_cents, currency)}.`,
    changed('rules') && 'The rules are new.',
    changed('registration_closes') &&
      `Registration closes on ${formatInstant(calendar, after.registration_closes)}.`,
  ].filter((sentence) => sentence !== false);
}

export async function updateEvent(tx: Write, id: string, changes: Partial<EventFields>): Promise<void> {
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
  const news = describeChanges(before, after, await catalogIn(tx));
  if (news.length > 0 && after.ends_at > tx.instant) {
    const text = [`${before.title} has changed.`, ...news].join(' ');
    await notify(
      tx,
      entries.flatMap((entry) => noticesToMembers(entry, { kind: 'event_changed', text })),
    );
  }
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
    const entries = await liveEntriesOf(tx.db, id);
    await releasePlaces(tx, entries, { by: staff.id });
    const notices = entries.flatMap((entry) =>
      noticesToMembers(entry, {
        kind: 'event_cancelled',
        text: `${event.title} was cancelled.${refundNote(entry)}`,
        urgent: true,
      }),
    );
    await notify(
      tx,
      notices.map((notice) => ({ ...notice, link: { type: 'events' } })),
    );
  }
  await removeAlbum(tx, id);
  await tx.db.updateTable('events').set({ removed: true, remind_at: null }).where('id', '=', id).execute();
  tx.outdate('everyone', 'events');
}
