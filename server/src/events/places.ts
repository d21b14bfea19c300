import { toInstant } from '@sports-complex/contract';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { notify } from '../notifications';
import { refundAll } from '../payments';
import { feeBillOf, feesChanged } from './fees';
import { type Message, holdNote, noticesToInvitee, noticesToMembers, noticesWithMoney } from './notices';
import { type Entry, INVITE_HOLD, findEntries, membersOf, updateEntries } from './records';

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

/** Gives a waiting registration a place, if one is free. */
export async function seatIfFree(tx: Write, registrationId: string): Promise<boolean> {
  return (await fillPlaces(tx, sql`registrations.id = ${registrationId}`)).length > 0;
}

export async function tellPromoted(tx: Write, promoted: Entry[]): Promise<void> {
  const { calendar } = await catalogIn(tx);
  const notices = promoted.flatMap((entry) => {
    const text = `A place opened up in ${entry.title}.${holdNote(calendar, entry) || ' You are in.'}`;
    return noticesToMembers(entry, { kind: 'waitlist_promoted', text, urgent: true });
  });
  await notify(tx, notices);
  tx.outdate('everyone', 'events');
  feesChanged(tx, promoted);
}

/** Once an event has started, only staff know who is there to take a place. */
export async function promoteWaitlists(tx: Write, eventIds: string[]): Promise<void> {
  const ids = await fillPlaces(tx, sql`event_id = any(${eventIds}::uuid[]) and starts_at > ${tx.instant}`);
  if (ids.length > 0)
    await tellPromoted(tx, await findEntries(tx.db, (eb) => eb('registrations.id', 'in', ids)));
}

type Ending = Pick<Message, 'named_user_ids' | 'link'> & {
  /** Null when a deadline ends them. */
  by: string | null;
  keepsFee?: boolean;
  toMembers(title: string, userId: string): string;
  toInvitee?(title: string): string;
};

function inviteEnded(title: string): string {
  return `Your invite to ${title} has ended, because that registration was cancelled.`;
}

/** The one way that registrations end: it refunds them, tells everyone in them and passes their places on. */
export async function releasePlaces(
  tx: Write,
  entries: Entry[],
  { by, keepsFee, toMembers, toInvitee = inviteEnded, link, named_user_ids = [] }: Ending,
): Promise<void> {
  if (entries.length === 0) return;
  await updateEntries(tx, entries, { status: 'cancelled' });
  const refunds = keepsFee ? [] : await refundAll(tx, entries.map(feeBillOf), by);
  const { currency } = await catalogIn(tx);
  const notices = entries.flatMap((entry) => {
    const messageTo = (userId: string): Message => ({
      kind: 'event_cancelled',
      text: membersOf(entry).includes(userId)
        ? toMembers(entry.title, userId)
        : `A registration for ${entry.title} that you paid for was cancelled.`,
      urgent: true,
      link,
      named_user_ids,
    });
    return [
      ...noticesWithMoney(entry, messageTo, { currency, refunds, keepsFee }, by),
      ...noticesToInvitee(entry, { kind: 'event_cancelled', text: toInvitee(entry.title), link }),
    ];
  });
  await notify(tx, notices);
  feesChanged(tx, entries);
  await promoteWaitlists(
    tx,
    entries.map(({ event_id }) => event_id),
  );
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
  await releasePlaces(tx, lapsed, {
    by: null,
    toMembers: (title) => `Your place in ${title} was released, because no partner accepted in time.`,
    toInvitee: (title) => `Your invite to ${title} has ended, because it wasn't accepted in time.`,
  });
}

export const invitesLapse: Deadline = { due: (db, now) => lapsedInvites(db, now), apply: lapseInvites };
