import {
  type Challenge,
  type Page,
  type PageQuery,
  RESULT_WINDOW,
  toInstant,
} from '@sports-complex/contract';
import { type Expression, sql } from 'kysely';
import { missing } from '../core/errors';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

function playerAt(column: 'from_id' | 'to_id'): Expression<Challenge['from']> {
  return sql`(select json_build_object('id', id, 'name', name, 'photo_url', photo_url)
    from users where id = ${sql.ref(`challenges.${column}`)})`;
}

function selectChallengesOf(db: Db, userId: string) {
  return db
    .selectFrom('challenges')
    .leftJoin('resources', 'resources.id', 'challenges.court_id')
    .selectAll('challenges')
    .select('resources.name as court_name')
    .select((eb) => [eb.parens(playerAt('from_id')).as('from'), eb.parens(playerAt('to_id')).as('to')])
    .where((eb) => eb.or({ from_id: userId, to_id: userId }));
}

/** For its two players only. It reads as expired on time, whether or not the sweep has run. */
export async function readChallenge(db: Db, userId: string, id: string, now: number): Promise<Challenge> {
  const challenge = await selectChallengesOf(db, userId)
    .where('challenges.id', '=', id)
    .executeTakeFirstOrThrow(() => missing('challenge'));
  const overdue = challenge.status === 'sent' && Date.parse(challenge.expires_at) <= now;
  return overdue ? { ...challenge, status: 'expired' } : challenge;
}

export function findChallengeOfBooking(
  db: Db,
  bookingId: string,
): Promise<Pick<Challenge, 'id' | 'from_id' | 'to_id'> | undefined> {
  return db
    .selectFrom('challenges')
    .select(['id', 'from_id', 'to_id'])
    .where('booking_id', '=', bookingId)
    .executeTakeFirst();
}

export async function listOpenChallenges(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
  now: number,
): Promise<Page<Challenge>> {
  const skipped = readCursor(cursor, positionKey) ?? 0;
  const rows = await selectChallengesOf(db, userId)
    .leftJoin('bookings', 'bookings.id', 'challenges.booking_id')
    .where((eb) => {
      const unanswered = eb('challenges.status', '=', 'sent').and('expires_at', '>', toInstant(now));
      const unrecorded = eb
        .between('bookings.starts_at', toInstant(now - RESULT_WINDOW), toInstant(now))
        .and('bookings.status', '<>', 'cancelled')
        .and('bookings.match_id', 'is', null);
      return eb.or([unanswered, unrecorded]);
    })
    .orderBy('proposed_start')
    .orderBy('challenges.id')
    .offset(skipped)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, () => skipped + limit);
}
