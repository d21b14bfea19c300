import {
  type Place,
  type Player,
  type Sport,
  minutesIn,
  openingDateOf,
  weekdayOf,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { findBookingsOf, isUpcomingAt } from './queries';
import type { StoredBooking } from './stored-booking';

const HISTORY_LENGTH = 30;
const PARTNER_COUNT = 8;

/** A game as a member would repeat it. `players` are the other members in it. */
export type Play = Place & {
  sport: Sport;
  weekday: number;
  time: string;
  minutes: number;
  players: Player[];
};

export type Habit = {
  /** Their most played sport. */
  sport: Sport;
  /** Their games of that sport, latest first. */
  plays: Play[];
  /** The latest game at their most played weekday and time. */
  usual: Play;
  /** Their most played court of each sport. */
  court_ids: string[];
};

/** Latest first. The weeks of a standing booking count once they are played. */
function recentGamesOf({ db, clock }: Services, userId: string): Promise<StoredBooking[]> {
  const now = clock.now();
  return findBookingsOf(db, now, [userId], {
    where: [
      sql`status <> 'cancelled' and sport is not null and (standing_id is null or not ${isUpcomingAt(now)})`,
    ],
    order: 'desc',
    limit: HISTORY_LENGTH,
  });
}

function addableBy(userId: string, members: (Player & { hidden: boolean; suspended: boolean })[]): Player[] {
  return members
    .filter(({ id, hidden, suspended }) => id !== userId && !hidden && !suspended)
    .map(({ id, name, photo_url }) => ({ id, name, photo_url }));
}

/** The largest group first, and of equal ones that which came first. */
function groupsBySize<T>(items: T[], keyOf: (item: T) => string): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

export async function usualHabit(services: Services, userId: string): Promise<Habit | null> {
  const catalog = await readCatalog(services);
  const allPlays = (await recentGamesOf(services, userId)).flatMap((game): Play | [] => {
    const { resource_id, starts_at, ends_at, seated } = game;
    const court = catalog.resources.get(resource_id);
    if (!court?.sport || !court.active) return [];
    return {
      resource_id,
      starts_at,
      ends_at,
      sport: court.sport,
      weekday: weekdayOf(openingDateOf(catalog, starts_at)),
      time: catalog.calendar.timeOf(starts_at),
      minutes: minutesIn(game),
      players: addableBy(userId, seated),
    };
  });
  const bySport = groupsBySize(allPlays, ({ sport }) => sport);
  const [plays] = bySport;
  if (!plays) return null;
  return {
    sport: plays[0].sport,
    plays,
    usual: groupsBySize(plays, ({ weekday, time }) => `${weekday} ${time}`)[0]?.[0] ?? plays[0],
    court_ids: bySport.flatMap(
      (games) => groupsBySize(games, (game) => game.resource_id)[0]?.[0].resource_id ?? [],
    ),
  };
}

/** Whom a member might add to a game: those of `alsoIds`, whom they have lately played with most, then their friends. */
export async function recentPartners(
  services: Services,
  userId: string,
  alsoIds: string[] = [],
): Promise<Player[]> {
  const members = services.db
    .selectFrom('users')
    .select(['id', 'name', 'photo_url', 'hidden', 'suspended'])
    .where('deleted', '=', false);
  const [asked, games, friends] = await Promise.all([
    alsoIds.length > 0 ? members.where('id', 'in', alsoIds).orderBy('name').execute() : [],
    recentGamesOf(services, userId),
    members
      .innerJoin('friendships', 'friend_id', 'id')
      .where('user_id', '=', userId)
      .orderBy('friendships.created_at', 'desc')
      .limit(HISTORY_LENGTH)
      .execute(),
  ]);
  const known = [...games.flatMap(({ seated }) => seated), ...friends].filter(
    ({ id }) => !alsoIds.includes(id),
  );
  const closest = groupsBySize(addableBy(userId, known), ({ id }) => id).map(([member]) => member);
  return [...addableBy(userId, asked), ...closest.slice(0, PARTNER_COUNT)];
}
