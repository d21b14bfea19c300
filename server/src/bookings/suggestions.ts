import {
  type Sport,
  type Suggestions,
  bookableDates,
  minutesOfDay,
  overlaps,
  toInstant,
  weekdayOf,
} from '@sports-complex/contract';
import { type FreePlace, findFreePlaces } from '../availability';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';

const HISTORY_LENGTH = 30;
const SUGGESTION_COUNT = 3;
const SUGGESTION_DAYS = 8;

/** The player's most booked sport, and where and when they have booked it, latest first. */
export type Habit = {
  sport: Sport;
  plays: { resource_id: string; starts_at: string; ends_at: string; weekday: number; time: string }[];
};

export async function usualHabit(services: Services, userId: string): Promise<Habit | null> {
  const { calendar, resources } = await readCatalog(services);
  const recent = await services.db
    .selectFrom('bookings')
    .select(['resource_id', 'starts_at', 'ends_at'])
    .where('user_id', '=', userId)
    .where('status', '<>', 'cancelled')
    .orderBy('starts_at', 'desc')
    .limit(HISTORY_LENGTH)
    .execute();
  const bySport = new Map<Sport, Habit['plays']>();
  for (const booking of recent) {
    const court = resources.get(booking.resource_id);
    if (!court?.sport || !court.active) continue;
    const play = {
      ...booking,
      weekday: weekdayOf(calendar.dateOf(booking.starts_at)),
      time: calendar.timeOf(booking.starts_at),
    };
    bySport.set(court.sport, [...(bySport.get(court.sport) ?? []), play]);
  }
  const [usual] = [...bySport].sort(([, a], [, b]) => b.length - a.length);
  return usual ? { sport: usual[0], plays: usual[1] } : null;
}

/** From 0 to 3: the usual hour counts, and counts threefold on the usual weekday. */
function fit({ plays }: Habit, place: FreePlace): number {
  const weekday = weekdayOf(place.date);
  const total = plays.reduce((sum, play) => {
    const hoursApart = Math.abs(minutesOfDay(play.time) - minutesOfDay(place.time)) / 60;
    return sum + Math.max(0, 1 - hoursApart / 2) * (play.weekday === weekday ? 3 : 1);
  }, 0);
  return total / plays.length;
}

export async function suggestSlots(services: Services, userId: string): Promise<Suggestions> {
  const now = services.clock.now();
  const habit = await usualHabit(services, userId);
  const dates = bookableDates(await readCatalog(services), now).slice(0, SUGGESTION_DAYS);
  const upcoming = habit?.plays.filter((play) => play.ends_at > toInstant(now)) ?? [];
  const usualCourt = habit?.plays[0]?.resource_id;

  const onePerTime = new Map<string, FreePlace>();
  for (const place of await findFreePlaces(services, { type: 'court', dates, sport: habit?.sport })) {
    if (!onePerTime.has(place.starts_at) || place.resource_id === usualCourt)
      onePerTime.set(place.starts_at, place);
  }
  const items = [...onePerTime.values()]
    .filter((place) => !upcoming.some((play) => overlaps(play, place)))
    // Each day of waiting costs a little, so that of equal fits the sooner wins.
    .map((place) => ({ place, score: (habit ? fit(habit, place) : 0) - 0.15 * dates.indexOf(place.date) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTION_COUNT)
    .map(({ place }) => place)
    .sort((a, b) => a.starts_at.localeCompare(b.starts_at));
  return { sport: habit?.sport ?? null, items };
}
