import { toInstant } from '@sports-complex/contract';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Deadline } from '../core/deadlines';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { notify } from '../notifications';
import { refundFees } from './fees';
import { noticesToMembers } from './notices';
import { type Entry, INVITE_HOLD, findEntries } from './records';

export async function countPlacesHeld(db: Db, eventId: string): Promise<number> {
  const { count } = await db
    .selectFrom('registrations')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('event_id', '=', eventId)
    .where('status', 'in', ['invited', 'confirmed'])
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives each event's free places to those of its waitlist that `among` picks, in order. Returns their ids. */
async function fillPlaces(tx: Write, among: RawBuilder<SqlBool>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with waiting as (
      select registrations.id, event_id, format, capacity, row_number() over (partition by event_id order by position) as turn
      from registrations join events on events.id = event_id
      where status = 'waitlisted' and ${among}
    ),
    held as (
      select event_id, count(*) as places from registrations
      where event_id = any(array(select event_id from waiting)) and status in ('invited', 'confirmed')
      group by event_id
    )
    update registrations
    set held_since = ${tx.instant},
      status = case when partner_accepted or format = 'single' then 'confirmed' else 'invited' end
    from waiting left join held using (event_id)
    where registrations.id = waiting.id and turn <= capacity - coalesce(places, 0)
    returning registrations.id`.execute(tx.db);
  return rows.map(({ id }) => id);
}

/** Gives a new registration a place, if one is free. */
export async function seatIfFree(tx: Write, registrationId: string): Promise<void> {
  await fillPlaces(tx, sql`registrations.id = ${registrationId}`);
}

export async function promoteWaitlists(tx: Write, eventIds: string[]): Promise<void> {
  const ids = await fillPlaces(tx, sql`event_id = any(${eventIds}::uuid[]) and starts_at > ${tx.instant}`);
  if (ids.length === 0) return;
  const promoted = await findEntries(tx.db, (eb) => eb('registrations.id', 'in', ids));
  const notices = promoted.flatMap((entry) => {
    const standing = entry.status === 'confirmed' ? 'You are in.' : 'It is yours once your partner accepts.';
    const text = `A place opened up in ${entry.title}. ${standing}`;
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
  await promoteWaitlists(
    tx,
    entries.map(({ event_id }) => event_id),
  );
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
