import {
  bookableDates,
  lengthsFor,
  lengthsOf,
  minutesIn,
  minutesOfDay,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import type { Context, Reading } from '../../ability';
import { occasionOf } from '../../details/bookings';
import { peopleOf } from '../../details/people';
import { type CourtWish, courtsFor, courtsOf } from '../../details/places';
import {
  datesAfter,
  datesIn,
  isRuledOut,
  lengthOf,
  minutesIntoDay,
  orderOf,
  settled,
  timeWishOf,
} from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type AssistantRequest, type CourtSearch, type TimeWindow, request } from '../../request';
import {
  type Clause,
  MIDNIGHT,
  NOON,
  type TimeWish,
  detailsOf,
  names,
  oddsOf,
  says,
  toTime,
  valuesOf,
} from '../../understand';
import { openGames } from '../open-games';

/** A slot that began this recently is still what "at 6" means at five past. */
const GRACE_MINUTES = 30;
const SHORTEST_GAME = 30;
const WEEK = 7;
/** Someone who may be after a game to join is shown those too. */
const WORTH_SHOWING = 0.15;
/** A long message can hold a rare word and still be understood. */
const TELLING_SHARE = 0.1;

type When = Pick<CourtSearch, 'dates' | 'time'>;

const range = (from: string | null, to: string | null): TimeWindow => ({ kind: 'range', from, to });

/** A time with no day is today's, or tomorrow's once it has gone. */
function datesAndTime(dates: string[], wish: TimeWish | null, near: string | null, context: Context): When {
  const { catalog, now } = context;
  if (!wish || dates.length > 0) return { dates, time: settled(wish, context, dates, near) };
  const today = openingDateOf(catalog, now);
  const time = settled(wish, context, [today], near)!;
  const last = time.kind === 'at' ? time.from : time.to;
  const minutesNow = minutesOfDay(catalog.calendar.timeOf(now)) + (today === context.today ? 0 : MIDNIGHT);
  const hasGone =
    last && minutesIntoDay(catalog, today, last) + (time.kind === 'at' ? GRACE_MINUTES : 0) <= minutesNow;
  return hasGone ? datesAndTime([shiftDate(today, 1)], wish, near, context) : { dates: [today], time };
}

/** "Later", "earlier" and "others" are relative to what was asked for, or else to what was offered. */
function relativeTo(
  { time, skip }: CourtSearch,
  clause: Clause,
  { memory, catalog }: Context,
): Partial<CourtSearch> {
  const { shiftMinutes } = clause.when;
  const changed = (change: (minutes: number) => number): Partial<CourtSearch> => ({
    time: {
      ...time!,
      from: toTime(change(minutesOfDay(time!.from!))),
      to: time!.to && toTime(change(minutesOfDay(time!.to))),
    },
  });
  if (shiftMinutes && time?.from) return changed((minutes) => minutes + (shiftMinutes % MIDNIGHT) + MIDNIGHT);
  if (time?.from && says(clause, 'am', 'pm'))
    return changed((minutes) => (minutes % NOON) + (says(clause, 'am') ? 0 : NOON));
  const offered =
    memory.offer?.cards.flatMap((card) => (card.type === 'book_court' ? card.starts_at : [])) ?? [];
  if (says(clause, 'later') && !says(clause, 'next_day', 'week_on')) {
    const last =
      time?.kind === 'at'
        ? time.from
        : (offered
            .map((start) => catalog.calendar.timeOf(start))
            .sort()
            .at(-1) ?? time?.from);
    const step = Math.min(...catalog.hours.map(({ slot_minutes }) => slot_minutes), 60);
    return {
      time: range(time?.to ?? (last ? toTime(minutesOfDay(last) + step) : null), null),
      order: 'soonest',
    };
  }
  // With no start asked for, the cards already begin with the first free time.
  if (says(clause, 'earlier') && !says(clause, 'previous_day', 'week_back'))
    return time?.from ? { time: range(null, time.from), order: 'latest' } : { order: 'soonest' };
  if (says(clause, 'any_time')) return { time: null };
  const wantsOthers =
    says(clause, 'other') &&
    clause.details.length === 0 &&
    !says(clause, 'next_day', 'week_on', 'any_day', 'any_sport', 'other_court', 'longer');
  return wantsOthers
    ? { skip: [...skip, ...offered], resource_ids: null, time: time?.kind === 'at' ? null : time }
    : {};
}

function courtsWanted(
  clause: Clause,
  context: Context,
  before: CourtSearch,
): Required<CourtWish> & Pick<CourtSearch, 'except'> {
  const unwanted = valuesOf(clause, 'sport', 'excluded', 'unable');
  const last = before.sport ?? inFocus(context.memory, 'sport') ?? null;
  const kept = says(clause, 'any_sport') || unwanted.includes(last!) ? null : last;
  const named = courtsOf(clause, context, kept);
  const hasCover = (sport: CourtSearch['sport']): boolean =>
    courtsFor(context, { sport, resource_ids: null, covered: named.covered }).length > 0;
  const sport = named.sport ?? (named.resource_ids || (!before.sport && !hasCover(kept)) ? null : kept);
  const stays = sport === before.sport && named.covered === null && !says(clause, 'other_court');
  const avoided = [
    ...valuesOf(clause, 'court', 'excluded').flat(),
    ...((says(clause, 'other_court') && !clause.words.includes('any') && before.resource_ids) || []),
  ];
  const others = courtsFor(context, { sport, resource_ids: null })
    .map(({ id }) => id)
    .filter((id) => !avoided.includes(id));
  return {
    sport,
    resource_ids: named.resource_ids ?? (avoided.length > 0 ? others : stays ? before.resource_ids : null),
    covered: named.covered ?? (stays && !named.resource_ids ? before.covered : null),
    except: sport
      ? []
      : says(clause, 'any_sport')
        ? says(clause, 'other') && last
          ? [last]
          : []
        : [...before.except, ...unwanted],
  };
}

/** "After the clinic", "before my game", "the same time as tonight". */
function besideOccasion(
  clause: Clause,
  context: Context,
  models: Clause['details'],
  minutes: number,
): When | null {
  const { catalog } = context;
  if (
    !says(clause, 'afterwards', 'beforehand', 'same_time') ||
    says(clause, 'next_day', 'previous_day', 'week_on', 'week_back')
  )
    return null;
  const occasion = occasionOf(
    clause,
    context,
    says(clause, 'same_time') ? detailsOf(clause, 'day').filter((day) => models.includes(day)) : undefined,
  );
  if (!occasion) return null;
  const start = Date.parse(occasion.starts_at) - (says(clause, 'beforehand') ? minutes * 60_000 : 0);
  const from = catalog.calendar.timeOf(says(clause, 'afterwards') ? occasion.ends_at : start);
  return { dates: [openingDateOf(catalog, occasion.starts_at)], time: { kind: 'at', from, to: null } };
}

/** A message that names both a sport and a day is a new search. Anything less changes the last one. */
function searchToChange(clause: Clause, { before, memory }: Reading<'find_court'>): CourtSearch | undefined {
  if (says(clause, 'carries_on') || !names(clause, 'sport', 'court'))
    return before ?? lastRequest(memory, 'find_court', Infinity);
  return names(clause, 'day') ? undefined : (before ?? lastRequest(memory, 'find_court', 1));
}

export function searchOf(clause: Clause, reading: Reading<'find_court'>): CourtSearch {
  const { catalog, memory, today, now } = reading;
  const days = detailsOf(clause, 'day');
  const models = detailsOf(clause, 'day', 'wanted', 'aside').filter(
    ({ from, mark }) => mark.includes('PAST') || clause.words[from - 1] === 'as',
  );
  const repeats =
    (reading.about === 'usual' && !reading.before) ||
    says(clause, 'usual', 'same_players') ||
    (says(clause, 'same') && models.some(({ mark }) => mark.includes('PAST')));
  const changed = searchToChange(clause, reading);
  const before = changed ?? request('find_court', {});
  const courts = repeats && !changed ? courtsOf(clause, reading) : courtsWanted(clause, reading, before);
  const [court] = courtsFor(reading, courts);
  const lengths = lengthsFor(catalog, courts, today);
  const current = before.minutes ?? (court ? lengthsOf(catalog, court, today)[0]! : 60);
  const asked = lengthOf(clause, before.time?.kind === 'at' ? before.time.from : null, current);
  const staysOn = asked !== null && !clause.when.minutes && !says(clause, 'double');
  const shiftsWithinPart =
    before.time?.kind === 'at' &&
    says(clause, 'earlier', 'later') &&
    says(clause, 'that_day') &&
    clause.when.time?.kind === 'range';
  const wish = staysOn || shiftsWithinPart ? null : timeWishOf(clause);

  const order = orderOf(clause);
  const startsOver =
    order === 'soonest' && (reading.before ? names(clause, 'day') : !says(clause, 'carries_on'));
  const isFresh = !changed || memory.turns[0]?.request !== changed;
  const spoken =
    (says(clause, 'that_day') ||
      (!changed && (wish || (order && lastRequest(memory, 'hours', 1)) || says(clause, 'refers')))) &&
    isFresh
      ? inFocus(memory, 'dates', 2)
      : undefined;
  const stated =
    models.length > 0 && (repeats || says(clause, 'same'))
      ? { ...clause.when, dates: datesIn(days.filter((day) => !models.includes(day))) }
      : clause.when;
  const dates = datesAfter(
    clause,
    spoken?.filter((date) => date >= today) ?? (startsOver ? [] : before.dates),
    stated,
  );
  const isModelsPart = stated !== clause.when && !names(clause, 'time', 'number');
  const { time, ...when } = datesAndTime(
    dates,
    isModelsPart ? null : wish,
    before.time?.from ?? null,
    reading,
  );
  const beside =
    time?.kind === 'at' || (changed && !isFresh && !says(clause, 'own') && models.length === 0)
      ? null
      : besideOccasion(clause, reading, models, asked ?? current);
  const open = bookableDates(catalog, now)
    .slice(0, WEEK)
    .filter((date) => !isRuledOut(clause, date));
  const isDearTime = order === 'cheapest' && catalog.prices.length > 0 && !says(clause, 'other_court');
  const keepsTime =
    !startsOver && !isDearTime && (reading.before || !names(clause, 'day') || says(clause, 'carries_on'));
  const whole = wish?.isWhole && time?.from && time.to ? minutesOfDay(time.to) - minutesOfDay(time.from) : 0;
  const model =
    isFresh && says(clause, 'same') && inFocus(memory, 'booking_ids', 1)?.length === 1
      ? inFocus(memory, 'occasion', 1)
      : undefined;
  const resized = says(clause, 'longer')
    ? lengths.find((length) => length > current)
    : says(clause, 'shorter')
      ? lengths.findLast((length) => length < current)
      : undefined;
  return request('find_court', {
    ...courts,
    about: repeats ? 'usual' : reading.about === 'quiet' && !wish ? 'quiet' : 'search',
    dates:
      beside && stated.dates.length === 0
        ? beside.dates
        : when.dates.length === 0 && detailsOf(clause, 'day', 'excluded', 'unable').length > 0
          ? open
          : when.dates,
    time: beside?.time ?? time ?? (keepsTime ? before.time : null),
    minutes:
      (asked && asked >= SHORTEST_GAME ? asked : null) ??
      lengths.find((length) => length === whole) ??
      resized ??
      before.minutes ??
      (model ? minutesIn(model) : lastRequest(memory, 'prices', 1)?.minutes),
    order: order ?? (before.order === 'cheapest' ? 'cheapest' : 'spread'),
    courts: valuesOf(clause, 'courts')[0] ?? before.courts,
    people: peopleOf(clause, before.people),
    like: models.length > 0 ? datesIn(models) : model ? [openingDateOf(catalog, model.starts_at)] : [],
    priced: says(clause, 'cost') || (before.priced && !!reading.before),
    preferred_court: model?.resource_id ?? before.preferred_court,
    ...(changed && !wish && !beside && relativeTo(before, clause, reading)),
  });
}

/** A search for each sport that is named. With no day, a word that went unread may be the day, so it offers no guess. */
export function readSearches(clause: Clause, reading: Reading<'find_court'>): AssistantRequest[] {
  const [other_sport] = valuesOf(clause, 'other_sport');
  if (other_sport && !names(clause, 'sport')) return [request('venue', { other_sport })];
  const hasNoDay = clause.when.dates.length === 0 && !orderOf(clause) && !says(clause, 'usual', 'that_day');
  const isTelling = clause.unread.length >= clause.words.length * TELLING_SHARE;
  const unread = clause.unread.filter((word) => (hasNoDay && isTelling) || parseInt(word));
  const changesNothing = !reading.before || (clause.details.length === 0 && clause.cues.length === 0);
  if ((unread.length > 0 && changesNothing) || (hasNoDay && says(clause, 'month') && !names(clause, 'day')))
    return [request('talk', { about: 'unread', words: unread })];
  const sports = detailsOf(clause, 'sport').filter(
    (one, index, all) => all.findIndex(({ value }) => value === one.value) === index,
  );
  const each = sports.map((one) => ({
    ...clause,
    details: clause.details.filter((detail) => detail.kind !== 'sport' || detail === one),
  }));
  return [
    ...(sports.length > 1 ? each : [clause]).map((one) => searchOf(one, reading)),
    ...(oddsOf(clause, 'open_games') > WORTH_SHOWING && reading.games.length > 0
      ? [openGames.read(clause, { ...reading, before: undefined, about: 'find' })].flat()
      : []),
    ...(clause.datedFactIds.length > 0 ? [request('facility', { fact_ids: clause.datedFactIds })] : []),
    ...(says(clause, 'every') && !says(clause, 'usual')
      ? [request('needs_staff', { about: 'standing', text: reading.message })]
      : []),
  ];
}
