import { DAY, type StaffBooking, toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import { findBookings, hasIdAmong } from '../bookings';
import type { Db } from '../db/schema';
import { nameMatches, phoneMatches, searchKey } from '../db/search-key';

const MOST_MEMBERS = 50;
const MOST_LISTED = 15;
/** Enough of one member's bookings to look past a year of standing weeks. */
const MOST_READ = 70;
/** Walk-ins and guests have no record of their own, so their names are read from the bookings of this time. */
const TYPED_NAMES_KEPT = 92 * DAY;

type Wanted = { member_ids: string[]; booking_ids: string[] };

async function findWanted(db: Db, now: number, typed: string): Promise<Wanted> {
  const withTypedNames = sql`(
    select id, walk_in_phone, array_remove(guests || walk_in_name, null) as names from bookings
    where (user_id is null or guests <> '{}') and starts_at > ${toInstant(now - TYPED_NAMES_KEPT)})`;
  const names = await sql<{
    name: string;
  }>`select distinct unnest(names) as name from ${withTypedNames} as named`.execute(db);
  const keyed = JSON.stringify(names.rows.map(({ name }) => ({ name, key: searchKey(name) })));
  const { rows } = await sql<Wanted>`
    select to_json(array(
      select id from users
      where not deleted and (${nameMatches(sql.ref('search_name'), typed)} or ${phoneMatches(sql.ref('phone'), typed)})
      order by search_name limit ${MOST_MEMBERS}
    )) as member_ids, to_json(array(
      select distinct id from ${withTypedNames} as named, unnest(names) as name
      where ${phoneMatches(sql.ref('walk_in_phone'), typed)} or name in (
        select name from json_to_recordset(${keyed}) as keyed (name text, key text) where ${nameMatches(sql.ref('key'), typed)}
      )
    )) as booking_ids`.execute(db);
  return rows[0] ?? { member_ids: [], booking_ids: [] };
}

/** Those nearest to now on one side of it, with one week of each standing booking. */
async function findNearest(db: Db, now: number, wanted: Wanted, side: 'after' | 'before'): Promise<string[]> {
  const isOnSide = sql`starts_at ${sql.raw(side === 'after' ? '>' : '<=')} ${toInstant(now)}`;
  const nearestFirst = sql`starts_at ${sql.raw(side === 'after' ? 'asc' : 'desc')}`;
  const ofMember = sql`where user_id = member_id and ${isOnSide} order by ${nearestFirst} limit ${MOST_READ}`;
  const { rows } = await sql<{ id: string }>`
    select id from (
      select distinct on (coalesce(standing_id, id)) id, starts_at from bookings
      where cancel_reason is null and ${isOnSide} and id = any(${wanted.booking_ids}::uuid[] || array(
        select id from unnest(${wanted.member_ids}::uuid[]) as member_id,
          lateral ((select id from bookings ${ofMember}) union all (select booking_id from booking_players ${ofMember})) as own
      ))
      order by coalesce(standing_id, id), ${nearestFirst}
    ) as found
    order by ${nearestFirst} limit ${MOST_LISTED}`.execute(db);
  return rows.map(({ id }) => id);
}

/** What is under way or to come, soonest first, and then what was played, latest first. */
export async function searchBookings(db: Db, now: number, typed: string): Promise<StaffBooking[]> {
  const wanted = await findWanted(db, now, typed);
  const ids = await Promise.all([
    findNearest(db, now, wanted, 'after'),
    findNearest(db, now, wanted, 'before'),
  ]);
  const found = await findBookings(db, now, (all) =>
    all.where(hasIdAmong(ids.flat())).orderBy('starts_at').orderBy('resource_name'),
  );
  return [
    ...found.filter(({ status }) => status === 'held' || status === 'confirmed'),
    ...found.filter(({ status }) => status === 'completed').reverse(),
  ];
}
