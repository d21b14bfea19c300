import { type Booking, bookableDates, minutesIn, openingDateOf, weekdayOf } from '@sports-complex/contract';
import { readCourtGrid } from '../../../availability';
import { usualHabit } from '../../../bookings';
import type { Desk } from '../../ability';
import { playedGames } from '../../answer/bookings';
import { courtsFor } from '../../details/places';
import type { CourtSearch } from '../../request';

const PARTS_OF_DAY = [
  { from: null, to: '12:00' },
  { from: '12:00', to: '17:00' },
  { from: '17:00', to: null },
];
const WEEK = 7;

/** The search with its gaps filled from the game to repeat, and that game's players. Null if there is no such game. */
export async function asUsual(
  desk: Desk,
  search: CourtSearch,
): Promise<{ search: CourtSearch; players: Booking['players'] } | null> {
  const { catalog, actor, bookings } = desk;
  const [habit, played] = await Promise.all([usualHabit(desk.services, actor.id), playedGames(desk)]);
  const dateOf = ({ starts_at }: Booking): string => openingDateOf(catalog, starts_at);
  const games = [...played, ...bookings].filter(
    (game) =>
      game.sport &&
      (search.like.length === 0 || search.like.includes(dateOf(game))) &&
      game.sport === (search.sport ?? game.sport),
  );
  const isUsual = (game: Booking): boolean =>
    weekdayOf(dateOf(game)) === habit?.usual.weekday &&
    catalog.calendar.timeOf(game.starts_at) === habit.usual.time;
  const model =
    (search.like.length > 1 && search.dates.length === 1
      ? games.find((game) => weekdayOf(dateOf(game)) === weekdayOf(search.dates[0]!))
      : undefined) ??
    games.find(isUsual) ??
    games[0];
  if (!model) return null;
  const isItsDay = (date: string): boolean => weekdayOf(date) === weekdayOf(dateOf(model));
  const time = catalog.calendar.timeOf(model.starts_at);
  const next = bookableDates(catalog, desk.now).find(
    (date) =>
      isItsDay(date) &&
      Date.parse(catalog.calendar.instantOf(date, time)) > desk.now &&
      !bookings.some((game) => dateOf(game) === date && game.sport === model.sport),
  );
  const ownDays = search.dates.filter(isItsDay);
  const players = model.players.filter(({ id }) => id !== actor.id);
  const sport = search.resource_ids ? search.sport : model.sport;
  return {
    players,
    search: {
      ...search,
      about: 'search',
      sport,
      dates: ownDays.length > 0 ? ownDays : search.dates.length > 0 || !next ? search.dates : [next],
      time: search.time?.kind === 'at' ? search.time : { kind: 'at', from: time, to: null },
      minutes: search.minutes ?? minutesIn(model),
      people: search.people.length > 0 ? search.people : players.map(({ id }) => [id]),
      preferred_court: model.resource_id,
    },
  };
}

/** The search narrowed to the morning, afternoon or evening in which the fewest slots are taken. */
export async function atQuietest(desk: Desk, search: CourtSearch): Promise<CourtSearch> {
  const bookable = bookableDates(desk.catalog, desk.now);
  const dates = bookable
    .filter((date) => search.dates.length === 0 || search.dates.includes(date))
    .slice(0, WEEK);
  const ids = courtsFor(desk, search).map(({ id }) => id);
  const grids = await Promise.all(dates.map((date) => readCourtGrid(desk.services, date)));
  const parts = grids.flatMap(({ date, slots, courts }) =>
    PARTS_OF_DAY.flatMap(({ from, to }) => {
      const isWithin = (index: number): boolean => {
        const { time, starts_at } = slots[index]!;
        return time >= (from ?? '') && time < (to ?? '24') && Date.parse(starts_at) > desk.now;
      };
      const cells = courts
        .filter(({ id }) => ids.includes(id))
        .flatMap(({ statuses }) => statuses.filter((_, index) => isWithin(index)));
      const free = cells.filter((status) => status === 'free').length / cells.length;
      return cells.length > 0 ? { free, dates: [date], time: { kind: 'range', from, to } as const } : [];
    }),
  );
  const [quietest] = parts.sort((a, b) => b.free - a.free);
  return quietest ? { ...search, dates: quietest.dates, time: quietest.time } : search;
}
