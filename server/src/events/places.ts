import { toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Deadline } from '../core/deadlines';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { notify } from '../notifications';
import { refundFees } from './fees';
import { noticesToMembers } from './notices';
import { type Entry, type EventRow, INVITE_HOLD, findEntries, requireEvent } from './records';

export async function countPlacesHeld(db: Db, eventId: string): Promise<number> {
  const { count } = await db
    .selectFrom('registrations')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('event_id', '=', eventId)
    .where('status', 'in', ['invited', 'confirmed'])
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives the free places to the waitlist in its order, or to the one registration named. Returns who got one. */
export async function fillPlaces(tx: Write, event: EventRow, onlyId?: string): Promise<Entry[]> {
  const free = event.capacity - (await countPlacesHeld(tx.db, event.id));
  const nextInLine = tx.db
    .selectFrom('registrations')
    .select('id')
    .where('event_id', '=', event.id)
    .where('status', '=', 'waitlisted')
    .$if(onlyId !== undefined, (query) => query.where('id', '=', onlyId ?? null))
    .orderBy('position')
    .limit(Math.max(free, 0));
  const promoted = await tx.db
    .updateTable('registrations')
    .set({
      held_since: tx.instant,
      status: sql`case when partner_accepted or ${event.format === 'single'} then 'confirmed' else 'invited' end`,
    })
    .where('id', 'in', nextInLine)
    .returning('id')
    .execute();
  if (promoted.length === 0) return [];
  const ids = promoted.map(({ id }) => id);
  return findEntries(tx.db, (eb) => eb('registrations.id', 'in', ids));
}

export async function promoteWaitlist(tx: Write, eventId: string): Promise<void> {
  const event = await requireEvent(tx.db, eventId);
  if (tx.instant >= event.starts_at) return;
  const notices = (await fillPlaces(tx, event)).flatMap((entry) => {
    const standing = entry.status === 'confirmed' ? 'You are in.' : 'It is yours once your partner accepts.';
    const text = `A place opened up in ${event.title}. ${standing}`;
    return noticesToMembers(entry, { kind: 'waitlist_promoted', text, urgent: true });
  });
  await notify(tx, notices);
}

/** Cancels the registrations and passes their places on. */
export async function releasePlaces(
  tx: Write,
  entries: Entry[],
  refund: { by: string | null } | null,
): Promise<void> {
  if (entries.length === 0) return;
  await tx.db
    .updateTable('registrations')
    .set({ status: 'cancelled' })
    .where('id', '=', sql<string>`any(${entries.map(({ id }) => id)}::uuid[])`)
    .execute();
  if (refund) await refundFees(tx, entries, refund.by);
  for (const eventId of new Set(entries.map(({ event_id }) => event_id))) await promoteWaitlist(tx, eventId);
  tx.outdate('everyone', 'events');
}

function lapsedInvites(db: Db, now: string) {
  return db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.event_id')
    .select('registrations.id')
    .where('status', '=', 'invited')
    .where((eb) =>
      eb.or([eb('held_since', '<=', toInstant(Date.parse(now) - INVITE_HOLD)), eb('starts_at', '<=', now)]),
    );
}

/** Also runs before a change that depends on who holds a place, since the sweep may be a second behind. */
export async function lapseInvites(tx: Write): Promise<void> {
  const lapsed = await findEntries(tx.db, (eb) =>
    eb('registrations.id', 'in', lapsedInvites(tx.db, tx.instant)),
  );
  await releasePlaces(tx, lapsed, { by: null });
  await notify(
    tx,
    lapsed.flatMap((entry) =>
      noticesToMembers(entry, {
        kind: 'event_cancelled',
        text: `Your place in ${entry.title} was released, because no partner accepted in time.`,
      }),
    ),
  );
}

export const invitesLapse: Deadline = { due: (db, now) => lapsedInvites(db, now), apply: lapseInvites };
