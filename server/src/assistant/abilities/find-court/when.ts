import { MINUTE, bookableDates, minutesOfDay, openingDateOf, shiftDate } from '@sports-complex/contract';
import type { Context, Reading } from '../../ability';
import { occasionOf } from '../../details/bookings';
import { datesAfter, datesIn, isRuledOut, minutesIntoDay, orderOf, settled } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import type { CourtSearch, TimeWindow } from '../../request';
import { type Clause, MIDNIGHT, NOON, type TimeWish, detailsOf, names, says, toTime } from '../../understand';

/** A slot that began this recently is still what "at 6" means at five past. */
const GRACE_MINUTES = 30;
const WEEK = 7;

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
export function relativeTo(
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
  const start = Date.parse(occasion.starts_at) - (says(clause, 'beforehand') ? minutes * MINUTE : 0);
  const from = catalog.calendar.timeOf(says(clause, 'afterwards') ? occasion.ends_at : start);
  return { dates: [openingDateOf(catalog, occasion.starts_at)], time: { kind: 'at', from, to: null } };
}

type Basis = {
  /** The search that is being changed. */
  changed: CourtSearch | undefined;
  wish: TimeWish | null;
  /** The days that name a game to copy, and not when to play. */
  models: Clause['details'];
  minutes: number;
};

/** The days and time of a search: those named, else those just spoken of, else those of the search before. */
export function whenWanted(
  clause: Clause,
  reading: Reading<'find_court'>,
  { changed, wish, models, minutes }: Basis,
): When {
  const { catalog, memory, today, now } = reading;
  const order = orderOf(clause);
  const startsOver =
    order === 'soonest' && (reading.before ? names(clause, 'day') : !says(clause, 'carries_on'));
  const isLatest = changed !== undefined && memory.turns[0]?.request === changed;
  const leansBack =
    says(clause, 'that_day') ||
    (!changed && (wish || (order && lastRequest(memory, 'hours', 1)) || says(clause, 'refers')));
  const spoken =
    leansBack && !isLatest ? inFocus(memory, 'dates', 2)?.filter((date) => date >= today) : undefined;
  const named =
    models.length > 0
      ? datesIn(detailsOf(clause, 'day').filter((day) => !models.includes(day)))
      : clause.when.dates;
  const days = datesAfter(clause, spoken ?? (startsOver ? [] : (changed?.dates ?? [])), {
    ...clause.when,
    dates: named,
  });
  const isModelsPart = models.length > 0 && !names(clause, 'time', 'number');
  const { dates, time } = datesAndTime(
    days,
    isModelsPart ? null : wish,
    changed?.time?.from ?? null,
    reading,
  );

  const isPlaced = time?.kind === 'at' || (isLatest && !says(clause, 'own') && models.length === 0);
  const beside = isPlaced ? null : besideOccasion(clause, reading, models, minutes);
  if (beside) return { ...beside, dates: named.length > 0 ? dates : beside.dates };
  const onlyRulesOut = dates.length === 0 && detailsOf(clause, 'day', 'excluded', 'unable').length > 0;
  const isDearTime = order === 'cheapest' && catalog.prices.length > 0 && !says(clause, 'other_court');
  const keepsTime =
    !startsOver && !isDearTime && (reading.before || !names(clause, 'day') || says(clause, 'carries_on'));
  return {
    dates: onlyRulesOut
      ? bookableDates(catalog, now)
          .slice(0, WEEK)
          .filter((date) => !isRuledOut(clause, date))
      : dates,
    time: time ?? ((keepsTime && changed?.time) || null),
  };
}
