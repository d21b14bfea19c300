import {
  type DayRange,
  type HourUse,
  MINUTE,
  type OpeningHours,
  daySpan,
  daysBetween,
  minutesOfDay,
  openingDateOf,
  weekdayOf,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Catalog } from '../complex';
import type { Db } from '../db/schema';
import { stretchesOf } from './stretches';

const DAY_MINUTES = 24 * 60;
const WEEK_HOURS = 7 * 24;

/** Minutes for each hour of the week, from Sunday's first. */
type Week = number[];

function emptyWeek(): Week {
  return Array<number>(WEEK_HOURS).fill(0);
}

/** `start` is a minute of the week. */
function addTo(week: Week, start: number, minutes: number, times = 1): void {
  const end = start + minutes;
  for (let hour = Math.floor(start / 60); hour * 60 < end; hour++) {
    const inside = Math.min(end, hour * 60 + 60) - Math.max(start, hour * 60);
    week[hour % WEEK_HOURS] = (week[hour % WEEK_HOURS] ?? 0) + inside * times;
  }
}

async function readBooked(db: Db, catalog: Catalog, range: DayRange): Promise<Week> {
  const { dateOf, timeOf } = catalog.calendar;
  const week = emptyWeek();
  for (const { from, to } of stretchesOf(range)) {
    const span = daySpan(catalog, from, to);
    // As one value, since the embedded database sends thousands of rows slower than it counts them.
    const { rows } = await sql<{ games: [seconds: number, minutes: number, courts: number][] | null }>`
      select json_agg(array[date_part('epoch', starts_at), date_part('epoch', ends_at - starts_at) / 60, courts]) as games
      from (
        select ends_at, starts_at, count(*) as courts from bookings
        where status = 'confirmed' and sport is not null and ends_at > ${span.starts_at} and ends_at <= ${span.ends_at}
        group by ends_at, starts_at
      ) as game`.execute(db);
    for (const [seconds, minutes, courts] of rows[0]?.games ?? []) {
      const start = seconds * 1000;
      addTo(week, weekdayOf(dateOf(start)) * DAY_MINUTES + minutesOfDay(timeOf(start)), minutes, courts);
    }
  }
  return week;
}

function openWeekOf(hours: readonly OpeningHours[]): Week {
  const week = emptyWeek();
  for (const { weekday, opens, closes } of hours) {
    const minutes = minutesOfDay(closes) - minutesOfDay(opens) + (closes <= opens ? DAY_MINUTES : 0);
    addTo(week, weekday * DAY_MINUTES + minutesOfDay(opens), minutes);
  }
  return week;
}

/** An hour after midnight is listed under the day that was still open. */
function placeOf(hours: readonly OpeningHours[], hourOfWeek: number): Pick<HourUse, 'weekday' | 'hour'> {
  const [weekday, hour] = [Math.floor(hourOfWeek / 24), hourOfWeek % 24];
  const eve = hours.find((day) => day.weekday === (weekday + 6) % 7);
  const isLate = eve && eve.closes <= eve.opens && hour * 60 < minutesOfDay(eve.closes);
  return isLate ? { weekday: eve.weekday, hour: hour + 24 } : { weekday, hour };
}

function countWeekday({ from, to }: DayRange, weekday: number): number {
  const untilFirst = (weekday - weekdayOf(from) + 7) % 7;
  return Math.max(0, Math.floor((daysBetween(from, to) - untilFirst) / 7) + 1);
}

/**
 * Booked against open court time. Days before the first booking ever aren't counted as empty,
 * and a court or an hour that has since been closed counts wherever it was played.
 */
export async function readCourtUse(db: Db, catalog: Catalog, asked: DayRange): Promise<HourUse[]> {
  const span = daySpan(catalog, asked.from, asked.to);
  const { rows } = await sql<{ courts: number; first_end: string | null }>`
    select count(*) as courts, (select min(ends_at) from bookings where status <> 'cancelled') as first_end
    from resources where type = 'court' and (active and not retired or (
      select true from bookings where resource_id = resources.id and status <> 'cancelled'
        and starts_at >= ${span.starts_at} and starts_at < ${span.ends_at} order by starts_at limit 1))`.execute(
    db,
  );
  const { courts = 0, first_end } = rows[0] ?? {};
  if (!first_end) return [];
  const firstDay = openingDateOf(catalog, Date.parse(first_end) - MINUTE);
  const range = { from: firstDay > asked.from ? firstDay : asked.from, to: asked.to };
  const open = openWeekOf(catalog.hours);
  return (await readBooked(db, catalog, range))
    .map((minutes, hourOfWeek) => {
      const booked_minutes = Math.round(minutes);
      const place = placeOf(catalog.hours, hourOfWeek);
      const eachDay = open[hourOfWeek] || (booked_minutes > 0 ? 60 : 0);
      const open_minutes = Math.max(booked_minutes, eachDay * courts * countWeekday(range, place.weekday));
      return { ...place, booked_minutes, open_minutes };
    })
    .filter(({ open_minutes }) => open_minutes > 0);
}
