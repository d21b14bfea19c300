import {
  type Booking,
  type ChatCard,
  type OpenGame,
  minutesIn,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import type { Context } from '../ability';
import { type Focus, inFocus } from '../dialogue/memory';
import { ANY_BOOKING, type BookingFilter } from '../request';
import { type Clause, type Detail, NOON, detailsOf, names, says, valuesOf } from '../understand';
import { combined, datesIn, distanceFrom, hourOf, settled } from './times';

/** Whether the member has confirmed this card, perhaps for longer than it offered. */
export function isBookedAs(card: ChatCard, { resource_id, starts_at, ends_at }: Booking): boolean {
  return (
    'price_cents' in card &&
    card.resource_id === resource_id &&
    card.starts_at === starts_at &&
    card.ends_at <= ends_at
  );
}

export function matchingExactly<Game extends Booking | OpenGame>(
  { catalog }: Context,
  games: Game[],
  which: BookingFilter,
): Game[] {
  return games.filter((game) => {
    const date = openingDateOf(catalog, game.starts_at);
    const distance = distanceFrom(catalog, which.time, {
      ...game,
      date,
      time: catalog.calendar.timeOf(game.starts_at),
    });
    return (
      (which.booking_ids?.includes(game.id) ?? true) &&
      (!which.type || (which.type === 'court') === (game.sport !== null)) &&
      (which.sport ?? game.sport) === game.sport &&
      (which.resource_ids?.includes(game.resource_id) ?? true) &&
      (which.dates.length === 0 || which.dates.includes(date)) &&
      which.people.every((ids) => game.players.some(({ id }) => ids.includes(id))) &&
      // "My 7 o'clock" is the booking at either seven.
      (which.time?.kind === 'at' ? distance % NOON === 0 : distance < minutesIn(game))
    );
  });
}

/** Members misremember the hour more often than the day. */
export function matching<Game extends Booking | OpenGame>(
  context: Context,
  games: Game[],
  which: BookingFilter,
): Game[] {
  const exact = matchingExactly(context, games, which);
  const theirs = exact.filter(({ players }) => which.owner_ids.includes(players[0]?.id ?? ''));
  if (theirs.length > 0) return theirs;
  return exact.length > 0 || which.dates.length === 0
    ? exact
    : matchingExactly(context, games, { ...which, time: null });
}

export const isSpecific = ({
  dates,
  time,
  sport,
  resource_ids,
  people,
  booking_ids,
}: BookingFilter): boolean =>
  dates.length + people.length > 0 || [time, sport, resource_ids, booking_ids].some((part) => part !== null);

export const wishIn = (clause: Clause, details: Detail[]): ReturnType<typeof combined> =>
  combined(details.map((detail) => (detail.kind === 'number' ? hourOf(clause, detail) : detail.when?.time)));

/** The bookings that some details describe. */
export function filterOf(clause: Clause, details: Detail[], context: Context): BookingFilter {
  const booked = context.bookings.map(({ starts_at }) => openingDateOf(context.catalog, starts_at));
  // "My thursday game" may be next week's.
  const dates = details.flatMap(({ when }) =>
    (when?.dates ?? []).map((date) =>
      when?.namesWeekday && !booked.includes(date) && booked.includes(shiftDate(date, 7))
        ? shiftDate(date, 7)
        : date,
    ),
  );
  const places = details.flatMap((detail) =>
    detail.kind === 'court' || detail.kind === 'kiosk' ? [detail.value] : [],
  );
  const [sport = null, otherSport] = new Set(
    details.flatMap((detail) => (detail.kind === 'sport' ? detail.value : [])),
  );
  const isSeveral = details.filter(({ kind }) => kind === 'day').length > 1;
  return {
    ...ANY_BOOKING,
    dates,
    time: isSeveral ? null : settled(wishIn(clause, details), context, dates),
    sport: otherSport || isSeveral ? null : sport,
    resource_ids: places.length > 0 ? places.flat() : null,
    people: details.flatMap((detail) => (detail.kind === 'person' ? [detail.value] : [])),
    owner_ids: details.flatMap((detail) =>
      detail.kind === 'person' && detail.mark === 'PERSONS' ? detail.value : [],
    ),
    type: says(clause, 'kiosk') ? 'kiosk' : says(clause, 'game') ? 'court' : null,
  };
}

/** The bookings just spoken of, or else one just made from a card. */
export function spokenOf({ memory, bookings }: Context): string[] {
  const ids = inFocus(memory, 'booking_ids') ?? [];
  const made = bookings.filter((booking) => memory.offer?.cards.some((card) => isBookedAs(card, booking)));
  return ids.length > 0 ? ids : made.map(({ id }) => id);
}

/** "It", "the other one", "my next game", "the second", "all but monday". */
function pointedAt(clause: Clause, context: Context, fitting: Booking[]): string[] | null {
  const [ids, before] = [fitting.map(({ id }) => id), spokenOf(context)];
  const [choice] = valuesOf(clause, 'choice');
  const kept = clause.details.filter(({ stance, kind }) => stance === 'excluded' && kind !== 'person');
  if (choice !== undefined) return [(before.length > 1 ? before : ids).at(choice) ?? []].flat();
  if (kept.length > 0) {
    const unwanted = matching(context, fitting, filterOf(clause, kept, context));
    return fitting.filter((booking) => !unwanted.includes(booking)).map(({ id }) => id);
  }
  if (says(clause, 'the_rest') && before.length === 1 && clause.words.includes('after'))
    return ids.slice(ids.indexOf(before[0]!) + 1).slice(0, 1);
  if (says(clause, 'next')) return ids.slice(0, 1);
  if (before.length === 0 || !before.some((id) => ids.includes(id))) return null;
  if (says(clause, 'the_rest')) return ids.filter((id) => !before.includes(id));
  return says(clause, 'all') && before.length === 1 && !says(clause, 'refers') ? null : before;
}

/** Which of the member's bookings a clause means. A story's details count only if they describe one. */
export function whichOf(clause: Clause, context: Context, { withPeople = true } = {}): BookingFilter {
  const details = clause.details.filter(
    ({ stance, kind }) => stance !== 'excluded' && (withPeople || kind !== 'person'),
  );
  const stated = details.filter(({ stance }) => stance !== 'aside');
  const readings = [
    stated,
    stated.filter(({ kind }) => kind === 'day'),
    details.filter(({ stance }) => stance === 'aside'),
  ];
  const filters = readings.map((some) => filterOf(clause, some, context));
  const fits = (filter: BookingFilter): boolean =>
    isSpecific(filter) && matching(context, context.bookings, filter).length > 0;
  const which = (isSpecific(filters[0]!) && !names(clause, 'sport') && filters.find(fits)) || filters[0]!;
  if (isSpecific(which)) return which;
  return { ...which, booking_ids: pointedAt(clause, context, matching(context, context.bookings, which)) };
}

/** Whether a fragment picks out a booking that the member has, as "the friday one" does. */
export function picksBooking(clause: Clause, context: Context): boolean {
  const which = whichOf(clause, context);
  const picks =
    names(clause, 'day', 'sport', 'court', 'kiosk', 'time', 'choice', 'person') ||
    says(clause, 'the_rest', 'kiosk');
  return picks && !names(clause, 'length') && matchingExactly(context, context.bookings, which).length > 0;
}

/** Whether the member has a booking on the day that is named, and of the sport if one is. */
export function namesOwnDay(clause: Clause, context: Context): boolean {
  const which = filterOf(clause, [...detailsOf(clause, 'day'), ...detailsOf(clause, 'sport')], context);
  return names(clause, 'day') && matching(context, context.bookings, which).length > 0;
}

/** The game, slot or event that "afterwards", "before it" or "same time" refers to. A booked game comes before an offer. */
export function occasionOf(
  clause: Clause,
  context: Context,
  days = detailsOf(clause, 'day'),
): Focus['occasion'] {
  const { catalog, memory, events, bookings } = context;
  const event = events.find(({ id }) => valuesOf(clause, 'event').includes(id));
  const games = matching(context, bookings, { ...filterOf(clause, days, context), type: 'court' });
  const booked =
    games.find(({ id }) => spokenOf(context).includes(id)) ??
    games.find(({ sport }) => valuesOf(clause, 'sport').includes(sport!)) ??
    games[0];
  const spoken = inFocus(memory, 'occasion');
  const isThatDay =
    spoken && (days.length === 0 || datesIn(days).includes(openingDateOf(catalog, spoken.starts_at)));
  const isTakenUp = spokenOf(context).length > 0 && inFocus(memory, 'booking_ids')?.length === 0;
  return event ?? (isThatDay && !(booked && (says(clause, 'own') || isTakenUp)) ? spoken : booked);
}
