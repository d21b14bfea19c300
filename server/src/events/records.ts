import {
  HOUR,
  INVITE_HOLD_HOURS,
  type Page,
  type PageQuery,
  type Registration,
  toInstant,
} from '@sports-complex/contract';
import {
  type Expression,
  type ExpressionBuilder,
  type Selectable,
  type SqlBool,
  type UpdateObject,
  sql,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { missing } from '../core/errors';
import type { Write } from '../core/write';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db, Tables } from '../db/schema';
import { feeBalance, payersOf } from '../payments';

export const INVITE_HOLD = INVITE_HOLD_HOURS * HOUR;

export type EventRow = Selectable<Tables['events']>;

/** A registration with what the rules need of its event. */
export type Entry = Registration &
  Pick<EventRow, 'title' | 'format' | 'starts_at' | 'ends_at' | 'registration_closes'> & {
    position: number;
    former_partner_id: string | null;
  };

type Filter = (eb: ExpressionBuilder<Tables, 'registrations' | 'events'>) => Expression<SqlBool>;

export function requireEvent(db: Db, id: string): Promise<EventRow> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .where('removed', '=', false)
    .executeTakeFirstOrThrow(() => missing('event'));
}

/** In the order of arrival. */
export async function findEntries(db: Db, filter: Filter, limit?: number): Promise<Entry[]> {
  const rows = await db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.event_id')
    .selectAll('registrations')
    .select(['title', 'format', 'starts_at', 'ends_at', 'registration_closes'])
    .select(payersOf('registrations.id').as('payers'))
    .select((eb) => {
      const players = eb.selectFrom('users').select(['users.id', 'name', 'photo_url']);
      const inLine = eb
        .selectFrom('registrations as ahead')
        .select((ahead) => ahead.fn.countAll<number>().as('count'))
        .whereRef('ahead.event_id', '=', 'registrations.event_id')
        .where('ahead.status', '=', 'waitlisted')
        .whereRef('ahead.position', '<=', 'registrations.position');
      return [
        jsonObjectFrom(players.whereRef('users.id', '=', 'registrations.user_id'))
          .$notNull()
          .as('user'),
        jsonObjectFrom(players.whereRef('users.id', '=', 'registrations.partner_id')).as('partner'),
        eb.case().when('status', '=', 'waitlisted').then(inLine).end().as('waitlist_position'),
      ];
    })
    .where(filter)
    .orderBy('position')
    .limit(limit ?? null)
    .execute();
  return rows.map((row) => ({
    ...row,
    ...feeBalance(row),
    fee_cents: row.price_cents,
    refund_until: row.time_changed ? row.starts_at : row.registration_closes,
    hold_expires_at:
      row.status === 'invited' && row.held_since
        ? toInstant(Math.min(Date.parse(row.held_since) + INVITE_HOLD, Date.parse(row.starts_at)))
        : null,
  }));
}

export async function requireEntry(db: Db, id: string): Promise<Entry> {
  const [entry] = await findEntries(db, (eb) => eb('registrations.id', '=', id));
  if (!entry) throw missing('registration');
  return entry;
}

/** For the player who registered and the partner whom they named. */
export async function requireOwnEntry(db: Db, userId: string, id: string): Promise<Entry> {
  const entry = await requireEntry(db, id);
  if (entry.user_id !== userId && entry.partner_id !== userId) throw missing('registration');
  return entry;
}

export const isLive: Filter = (eb) => eb('status', '!=', 'cancelled');

export function naming(...userIds: string[]): Filter {
  const anyOfThem = sql<string>`any(${userIds}::uuid[])`;
  return (eb) => eb.or([eb('user_id', '=', anyOfThem), eb('partner_id', '=', anyOfThem)]);
}

/** Who is in the event through it. A partner is only once they accept, and never in a single event. */
export function membersOf(entry: Entry): string[] {
  const isPair = entry.format === 'pair' && entry.partner_accepted;
  return isPair && entry.partner_id ? [entry.user_id, entry.partner_id] : [entry.user_id];
}

/** The partner who has yet to answer. */
export function inviteeOf({ partner_id, partner_accepted }: Entry): string | null {
  return partner_accepted ? null : partner_id;
}

export function findInvitesTo(db: Db, eventId: string, userIds: string[]): Promise<Entry[]> {
  return findEntries(db, (eb) =>
    eb.and([
      eb('event_id', '=', eventId),
      isLive(eb),
      eb('partner_id', 'in', userIds),
      eb('partner_accepted', '=', false),
    ]),
  );
}

export async function updateEntries(
  tx: Write,
  entries: Entry[],
  changes: UpdateObject<Tables, 'registrations'>,
): Promise<void> {
  if (entries.length === 0) return;
  await tx.db
    .updateTable('registrations')
    .set(changes)
    .where('id', '=', sql<string>`any(${entries.map(({ id }) => id)}::uuid[])`)
    .execute();
  tx.outdate('everyone', 'events');
}

/** The change that ends a registration's invite, for another or for none. */
export function inviting(partner_id: string | null): UpdateObject<Tables, 'registrations'> {
  return { partner_id, former_partner_id: sql`coalesce(partner_id, former_partner_id)` };
}

export function liveEntriesOf(db: Db, eventId: string): Promise<Entry[]> {
  return findEntries(db, (eb) => eb.and([eb('event_id', '=', eventId), isLive(eb)]));
}

export async function findEntryOf(db: Db, eventId: string, userId: string): Promise<Entry | undefined> {
  const named = await findEntries(db, (eb) =>
    eb.and([eb('event_id', '=', eventId), isLive(eb), naming(userId)(eb)]),
  );
  return named.find((entry) => membersOf(entry).includes(userId));
}

export async function listEntries(
  db: Db,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Entry>> {
  const after = readCursor(cursor, positionKey) ?? 0;
  await requireEvent(db, eventId);
  const entries = await findEntries(
    db,
    (eb) => eb.and([eb('event_id', '=', eventId), isLive(eb), eb('position', '>', after)]),
    limit + 1,
  );
  return toPage(entries, limit, (entry) => entry.position);
}
