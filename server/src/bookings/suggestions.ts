import {
  type DayOffer,
  type Suggestions,
  bestOfferPerStart,
  bookableDates,
  minutesOfDay,
  openingDateOf,
  overlaps,
  weekdayOf,
} from '@sports-complex/contract';
import { findFreePlaces } from '../availability';
import { readCatalog } from '../complex';
import type { Actor, Services } from '../core/services';
import { type Habit, type Play, usualHabit } from './habits';
import { findBookingsOf, upcomingOnly } from './queries';

const SUGGESTION_COUNT = 3;
const SUGGESTION_DAYS = 8;
/** This week's usual game may be booked already, and then it is next week's turn. */
const USUAL_GAME_DAYS = 15;
const USUAL_GAME_LEEWAY_HOURS = 2;
const GAMES_TO_AVOID = 100;

function hoursApart(play: Play, offer: DayOffer): number {
  return Math.abs(minutesOfDay(play.time) - minutesOfDay(offer.time)) / 60;
}

/** From 0 to 3: the usual hour counts, and counts threefold on the usual weekday. */
function fit({ plays }: Habit, offer: DayOffer): number {
  const weekday = weekdayOf(offer.date);
  const total = plays.reduce(
    (sum, play) => sum + Math.max(0, 1 - hoursApart(play, offer) / 2) * (play.weekday === weekday ? 3 : 1),
    0,
  );
  return total / plays.length;
}

/** The soonest day first; on it the nearest time, and at that the usual court. */
function nearestTo(usual: Play, offers: DayOffer[]): DayOffer | undefined {
  return bestOfferPerStart(offers, usual.resource_id)
    .filter((offer) => hoursApart(usual, offer) <= USUAL_GAME_LEEWAY_HOURS)
    .sort((a, b) => a.date.localeCompare(b.date) || hoursApart(usual, a) - hoursApart(usual, b))[0];
}

export async function suggestGames(services: Services, actor: Actor): Promise<Suggestions> {
  const now = services.clock.now();
  const [catalog, habit, upcoming] = await Promise.all([
    readCatalog(services),
    usualHabit(services, actor.id),
    findBookingsOf(services.db, now, [actor.id], {
      where: upcomingOnly(now),
      order: 'asc',
      limit: GAMES_TO_AVOID,
    }),
  ]);
  const games = upcoming.filter(({ sport }) => sport !== null);
  const dates = actor.suspended ? [] : bookableDates(catalog, now);
  const isClear = (offer: DayOffer): boolean => !games.some((game) => overlaps(game, offer));

  async function nextUsualGame({ usual }: Habit): Promise<Suggestions['usual']> {
    const played = new Set(
      games
        .filter(({ sport }) => sport === usual.sport)
        .map((game) => openingDateOf(catalog, game.starts_at)),
    );
    const days = dates
      .slice(0, USUAL_GAME_DAYS)
      .filter((date) => weekdayOf(date) === usual.weekday && !played.has(date));
    const offers = await findFreePlaces(services, {
      dates: days,
      sport: usual.sport,
      minutes: usual.minutes,
    });
    const offer = nearestTo(usual, offers.filter(isClear));
    return offer ? { ...offer, players: usual.players } : null;
  }

  const usual = habit && (await nextUsualGame(habit));
  const offers = await findFreePlaces(services, {
    dates: dates.slice(0, SUGGESTION_DAYS),
    sport: habit?.sport,
  });
  const bestFirst = bestOfferPerStart(offers.filter(isClear), habit?.court_ids[0])
    // Each day of waiting costs a little, so that of equal fits the sooner wins.
    .map((offer) => ({ offer, score: (habit ? fit(habit, offer) : 0) - 0.15 * dates.indexOf(offer.date) }))
    .sort((a, b) => b.score - a.score);
  const items: DayOffer[] = [];
  for (const { offer } of bestFirst)
    if (items.length < SUGGESTION_COUNT && !items.some((item) => overlaps(item, offer))) items.push(offer);
  items.sort((a, b) => a.starts_at.localeCompare(b.starts_at));
  return { sport: habit?.sport ?? null, usual_court_ids: habit?.court_ids ?? [], usual, items };
}
