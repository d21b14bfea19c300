import {
  DELETED_PLAYER_NAME,
  type StandingBooking,
  type StandingWeeks,
  shiftDate,
  toInstant,
} from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { findBookings } from '../../bookings';
import { readCatalog } from '../../complex';
import { missing } from '../../core/errors';
import type { Services } from '../../core/services';
import type { Db } from '../../db/schema';

/** One that has run out stays listed this long, to be renewed. */
const DAYS_TO_RENEW = 30;

/** Each is its last week's owner's. One whose owner was deleted is nobody's, and isn't found. */
async function findStanding(db: Db, now: number, condition: RawBuilder<unknown>): Promise<StandingBooking[]> {
  const { rows } = await sql<StandingBooking>`
    select standing.*, owner.*, (select name from resources where id = standing.resource_id) as resource_name,
      (select count(*)::int from bookings
        where standing_id = standing.id and status <> 'cancelled' and starts_at > ${toInstant(now)}) as weeks_left
    from standing_bookings as standing, lateral (
      select user_id, coalesce(walk_in_name, (select name from users where id = user_id)) as player_name
      from bookings where standing_id = standing.id order by starts_at desc limit 1
    ) as owner
    where ${condition} and (user_id is not null or player_name <> ${DELETED_PLAYER_NAME})
    order by extract(isodow from first_date::date), time, resource_name`.execute(db);
  return rows;
}

export async function listStanding(services: Services): Promise<StandingBooking[]> {
  const now = services.clock.now();
  const today = (await readCatalog(services)).calendar.dateOf(now);
  const recent = await findStanding(services.db, now, sql`until >= ${shiftDate(today, -DAYS_TO_RENEW)}`);
  return recent.filter(({ ended, weeks_left }) => !ended || weeks_left > 0);
}

export async function readStanding(
  db: Db,
  now: number,
  id: string,
): Promise<StandingBooking & StandingWeeks> {
  const [standing] = await findStanding(db, now, sql`standing.id = ${id}`);
  if (!standing) throw missing('standing booking');
  const bookings = await findBookings(db, now, (all) =>
    all
      .where('standing_id', '=', id)
      .where('status', '<>', 'cancelled')
      .where('starts_at', '>', toInstant(now))
      .orderBy('starts_at'),
  );
  return { ...standing, bookings };
}
