import {
  type Challenge,
  DELETED_PLAYER_NAME,
  type Page,
  type PageQuery,
  RESULT_WINDOW,
  toInstant,
} from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { missing } from '../core/errors';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

function playerAt(column: 'from_id' | 'to_id'): RawBuilder<Challenge['from']> {
  return sql`(
    select json_build_object('id', id, 'name', case when hidden then ${DELETED_PLAYER_NAME} else name end,
      'photo_url', case when not hidden then photo_url end)
    from users where id = ${sql.ref(column)})`;
}

/** Once accepted, a challenge's time, court and fate are its booking's. It expires on time, swept or not. */
function selectChallengesOf(db: Db, userId: string, now: number) {
  const calledOff = sql<boolean>`(called_off or bookings.status is not distinct from 'cancelled')`;
  const overdue = sql`challenges.status = 'sent' and expires_at <= ${toInstant(now)}`;
  const current = db
    .selectFrom('challenges')
    .leftJoin('bookings', 'bookings.id', 'challenges.booking_id')
    .leftJoin('resources', (join) =>
      join.on('resources.id', '=', sql<string>`coalesce(resource_id, court_id)`),
    )
    .select(['challenges.id', 'from_id', 'to_id', 'message', 'withdrawn', 'expires_at', 'booking_id'])
    .select(['challenges.created_at', 'max_price_cents', 'bookings.match_id'])
    .select([
      playerAt('from_id').as('from'),
      playerAt('to_id').as('to'),
      'resources.id as court_id',
      'resources.name as court_name',
      sql<Challenge['sport']>`coalesce(bookings.sport, challenges.sport)`.as('sport'),
      sql<string>`coalesce(bookings.starts_at, proposed_start)`.as('proposed_start'),
      sql<
        Challenge['status']
      >`case when ${calledOff} or ${overdue} then 'expired' else challenges.status end`.as('status'),
      calledOff.as('called_off'),
    ])
    .where((eb) => eb.or({ from_id: userId, to_id: userId }));
  return db.selectFrom(current.as('challenge')).selectAll();
}

export type StoredChallenge = Challenge & { max_price_cents: number | null };

/** For its two players only. */
export function readChallenge(db: Db, userId: string, id: string, now: number): Promise<StoredChallenge> {
  return selectChallengesOf(db, userId, now)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('challenge'));
}

/** Those that wait for an answer, for their game or for its result. */
export async function listOpenChallenges(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<Page<Challenge>> {
  const skipped = readCursor(cursor, positionKey) ?? 0;
  const rows = await selectChallengesOf(db, userId, now)
    .where('status', 'in', ['sent', 'accepted'])
    .where('match_id', 'is', null)
    .where('proposed_start', '>=', toInstant(now - RESULT_WINDOW))
    .orderBy('proposed_start')
    .orderBy('id')
    .offset(skipped)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, () => skipped + limit);
}
