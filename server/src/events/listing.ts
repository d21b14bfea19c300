import {
  type EventDetail,
  type EventsQuery,
  type ListedEvent,
  MAX_PAGE_SIZE,
  type Page,
  areInvitesOpen,
  id,
  instant,
  toInstant,
} from '@sports-complex/contract';
import { z } from 'zod';
import { missing } from '../core/errors';
import type { Services } from '../core/services';
import { readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { type EventRow, findEntries, isLive, membersOf, naming } from './records';

const startKey = z.tuple([instant, id]);

function selectEvents(db: Db) {
  return db
    .selectFrom('events')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('registrations')
        .select((held) => held.fn.countAll<number>().as('count'))
        .whereRef('event_id', '=', 'events.id')
        .where('status', 'in', ['invited', 'confirmed'])
        .$asScalar()
        .$notNull()
        .as('places_held'),
    )
    .where('removed', '=', false);
}

async function asSeenBy(
  { db, clock }: Services,
  userId: string,
  events: (EventRow & { places_held: number })[],
): Promise<ListedEvent[]> {
  if (events.length === 0) return [];
  const ids = events.map((event) => event.id);
  const entries = await findEntries(db, (eb) =>
    eb.and([eb('event_id', 'in', ids), isLive(eb), naming(userId)(eb)]),
  );
  return events.map((event) => {
    const named = entries.filter((entry) => entry.event_id === event.id);
    const mine = named.find((entry) => membersOf(entry).includes(userId));
    return {
      ...event,
      spots_left: event.capacity - event.places_held,
      my_registration: mine ?? null,
      invites: mine
        ? []
        : named.filter((invite) => !invite.partner_accepted && areInvitesOpen(event, clock.now())),
    };
  });
}

export async function listEvents(
  services: Services,
  userId: string,
  { when, cursor, limit }: EventsQuery,
): Promise<Page<ListedEvent>> {
  const isPast = when === 'past';
  const direction = isPast ? 'desc' : 'asc';
  const last = readCursor(cursor, startKey);
  const inOrder = selectEvents(services.db)
    .where('ends_at', isPast ? '<=' : '>', toInstant(services.clock.now()))
    .orderBy('starts_at', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  const query = last
    ? inOrder.where((eb) => eb(eb.refTuple('starts_at', 'id'), isPast ? '<' : '>', eb.tuple(...last)))
    : inOrder;
  const events = await asSeenBy(services, userId, await query.execute());
  return toPage(events, limit, (event) => [event.starts_at, event.id]);
}

/** Events that are not over, soonest first. */
export async function listUpcomingEvents(services: Services, userId: string): Promise<ListedEvent[]> {
  return (await listEvents(services, userId, { when: 'upcoming', limit: MAX_PAGE_SIZE })).items;
}

/** In the order in which they registered, each partner after their player. */
function listRegistered(db: Db, event: ListedEvent): Promise<EventDetail['registered']> {
  return db
    .selectFrom('registrations')
    .innerJoin('users', (join) =>
      join.on((eb) =>
        eb(
          'users.id',
          'in',
          event.format === 'pair' ? [eb.ref('user_id'), eb.ref('partner_id')] : [eb.ref('user_id')],
        ),
      ),
    )
    .select(['name', 'photo_url'])
    .where('event_id', '=', event.id)
    .where('status', '=', 'confirmed')
    .where('hidden', '=', false)
    .orderBy('position')
    .orderBy((eb) => eb('users.id', '!=', eb.ref('user_id')))
    .execute();
}

export async function readEvent(services: Services, userId: string, eventId: string): Promise<EventDetail> {
  const rows = await selectEvents(services.db).where('id', '=', eventId).execute();
  const [event] = await asSeenBy(services, userId, rows);
  if (!event) throw missing('event');
  return { ...event, registered: await listRegistered(services.db, event) };
}
