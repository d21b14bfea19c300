import { minutesOfDay, openingDateOf, shiftDate } from '@sports-complex/contract';
import { type CourtSearch, type KioskSearch, type TimeWindow, courtSearch, kioskSearch } from '../request';
import { minutesIntoDay } from '../time-window';
import type { Clause } from './clauses';
import type { Context } from './context';
import type { Details } from './details';
import { type TimeWish, settleTime, toTime } from './when';

/** "A court for 4" counts players; "a court for 7" names the hour. */
const MAX_PLAYERS = 4;
/** A slot that began this recently is still what "at 6" means at five past. */
const GRACE_MINUTES = 30;
export const CARRIES_ON = 'instead|same|then|(?:what|how) about|^(?:and|no|or|actually)';

export function timeWishOf({ time, number, shape }: Details): TimeWish | null {
  if (number === null || number > 23 || number < 1 || time?.kind === 'at') return time;
  if (number <= MAX_PLAYERS && shape.has('for NUMBER|NUMBER (?:SPORT|courts)')) return time;
  const isEvening = (time?.from?.minutes ?? 0) >= 12 * 60 && number < 12;
  return {
    kind: 'at',
    to: null,
    from: { minutes: (number + (isEvening ? 12 : 0)) * 60, settled: number >= 12 || time !== null },
  };
}

export function resourceIdsOf({ resources, sports }: Details, type: 'court' | 'kiosk'): string[] | null {
  if (!resources || resources.some((resource) => resource.type !== type)) return null;
  const ofSport = resources.filter(({ sport }) => sport && sports.includes(sport));
  return (sports.length > 0 && type === 'court' && resources.length > 1 ? ofSport : resources).map(
    ({ id }) => id,
  );
}

function orderOf({ shape }: Details): CourtSearch['order'] | null {
  if (shape.has('cheap\\w*|least expensive|less expensive|lowest price|best price|budget|affordable'))
    return 'cheapest';
  if (shape.has('earliest|soonest|asap|as soon as|next|first|now')) return 'soonest';
  return shape.has('latest|last') ? 'latest' : null;
}

/** A time with no day is today's, or tomorrow's once it has gone. */
function datesAndTime(
  dates: string[],
  wish: TimeWish | null,
  near: string | null,
  context: Context,
): Pick<CourtSearch, 'dates' | 'time'> {
  const { timetable, now } = context;
  if (!wish) return { dates, time: null };
  if (dates.length > 0) return { dates, time: settleTime(wish, { timetable, now, dates, near }) };
  const today = openingDateOf(timetable, now);
  const time = settleTime(wish, { timetable, now, dates: [today], near });
  const last = time.kind === 'at' ? time.from : time.to;
  const minutesNow =
    minutesOfDay(timetable.calendar.timeOf(now)) + (today === timetable.calendar.dateOf(now) ? 0 : 24 * 60);
  const hasGone =
    last !== null &&
    minutesIntoDay(timetable, today, last) + (time.kind === 'at' ? GRACE_MINUTES : 0) <= minutesNow;
  return hasGone ? datesAndTime([shiftDate(today, 1)], wish, near, context) : { dates: [today], time };
}

function shiftedDates({ dates, shape }: Details, before: string[]): string[] {
  if (dates.length > 0) return dates;
  if (shape.has('(?:next|following|another|other|different) day|day after'))
    return before.slice(-1).map((date) => shiftDate(date, 1));
  if (shape.has('day before|previous day')) return before.slice(0, 1).map((date) => shiftDate(date, -1));
  if (shape.has('week after')) return before.map((date) => shiftDate(date, 7));
  return shape.has('any day|whenever') ? [] : before;
}

/** "Later" and "earlier" are relative to what was asked for, or else to what was offered. */
function shiftedTime(
  clause: Clause,
  before: CourtSearch,
  { memory, calendar }: Context,
): Partial<CourtSearch> {
  const { shape, shiftMinutes } = clause;
  const { time } = before;
  if (shiftMinutes && time?.from) {
    const move = (end: string | null): string | null =>
      end && toTime(minutesOfDay(end) + shiftMinutes + 24 * 60);
    return { time: { ...time, from: move(time.from), to: move(time.to) } };
  }
  const offered = memory.offered.filter((card) => card.type === 'book_court');
  const starts = offered.map((card) => calendar.timeOf(card.starts_at)).sort();
  const range = (from: string | null, to: string | null): TimeWindow => ({ kind: 'range', from, to });
  if (shape.has('later|too early|after that')) {
    const last = time?.kind === 'at' ? time.from : (starts.at(-1) ?? time?.from);
    const from = time?.to ?? (last ? toTime((Math.floor(minutesOfDay(last) / 60) + 1) * 60) : null);
    return { time: range(from, null), order: 'soonest' };
  }
  if (shape.has('earlier|sooner|too late|before that'))
    return { time: range(null, time?.from ?? starts[0] ?? null), order: 'latest' };
  if (shape.has('any ?time|all day|whenever')) return { time: null };
  const wantsOthers =
    shape.has('more|else|others?|another|different|none') && !shape.has('(?:other|another|different) day');
  if (!wantsOthers) return {};
  return {
    skip: [...before.skip, ...offered.map((card) => card.starts_at)],
    resource_ids: null,
    time: time?.kind === 'at' ? null : time,
  };
}

/** A message that names both a sport and a day is a new search. Anything less changes the last one. */
function searchToChange(clause: Clause, { memory }: Context): CourtSearch | null {
  const namesSport = clause.sports.length > 0 || clause.resources !== null;
  if (!namesSport || clause.shape.has(CARRIES_ON)) return memory.court;
  return clause.intent === 'follow_up' && clause.dates.length === 0 ? memory.court : null;
}

export function courtSearchOf(clause: Clause, context: Context): CourtSearch {
  const before = searchToChange(clause, context) ?? courtSearch.parse({ intent: 'find_court' });
  const wish = timeWishOf(clause);
  const named = clause.resources?.filter(({ type }) => type === 'court') ?? [];
  const { previous } = context.memory;
  const pricedSport = previous?.intent === 'prices' ? previous.sport : null;
  const keptSport = clause.shape.has('any sport') ? null : (before.sport ?? pricedSport);
  const fitsKept =
    named.length !== 1 && (named.length === 0 || named.some(({ sport }) => sport === keptSport));
  const sport =
    clause.sports[0] ?? (fitsKept ? keptSport : named.length === 1 ? (named[0]?.sport ?? null) : null);
  const order = orderOf(clause);
  const startsOver = order === 'soonest' && clause.intent === 'find_court';
  const { dates, time } = datesAndTime(
    shiftedDates(clause, startsOver ? [] : before.dates),
    wish,
    before.time?.from ?? null,
    context,
  );
  const keepsTime =
    !startsOver &&
    (clause.intent === 'follow_up' || clause.dates.length === 0 || clause.shape.has(CARRIES_ON));
  return {
    intent: 'find_court',
    sport,
    resource_ids:
      resourceIdsOf(clause, 'court') ??
      (sport === before.sport && clause.intent === 'follow_up' ? before.resource_ids : null),
    dates,
    time: time ?? (keepsTime ? before.time : null),
    minutes: clause.minutes ?? (clause.shape.has('longer') ? 120 : before.minutes),
    order: order ?? (before.order === 'cheapest' ? 'cheapest' : 'spread'),
    skip: [],
    ...(wish ? {} : shiftedTime(clause, before, context)),
  };
}

/** For "a barbecue after": the end of the game that was offered or asked for, or else of the next booked. */
function afterTheGame(
  { dates }: Clause,
  { memory, bookings, timetable, calendar }: Context,
): Pick<KioskSearch, 'dates' | 'time'> | null {
  const isThatDay = (date: string): boolean => dates.length === 0 || dates.includes(date);
  const courts = bookings.filter((booking) => booking.resource_type === 'court');
  const spokenOf =
    memory.subject?.intent === 'find_court'
      ? memory.offered.filter((card) => card.type === 'book_court')
      : courts.filter(({ id }) => memory.booking_ids.includes(id));
  const game = [...spokenOf, ...courts].find(({ starts_at }) =>
    isThatDay(openingDateOf(timetable, starts_at)),
  );
  if (!game) return null;
  return {
    dates: [openingDateOf(timetable, game.starts_at)],
    time: { kind: 'range', from: calendar.timeOf(game.ends_at), to: null },
  };
}

export function kioskSearchOf(clause: Clause, context: Context): KioskSearch {
  const { memory } = context;
  const isChange = clause.intent === 'follow_up' || clause.dates.length === 0 || clause.shape.has(CARRIES_ON);
  const before =
    (isChange && memory.subject?.intent === 'find_kiosk' ? memory.kiosk : null) ??
    kioskSearch.parse({ intent: 'find_kiosk' });
  const game = clause.shape.has('after|afterwards?|post (?:game|match)|following')
    ? afterTheGame(clause, context)
    : null;
  const sameDay = memory.subject?.intent === 'find_court' ? memory.subject.dates : before.dates;
  const dates = game?.dates ?? shiftedDates(clause, sameDay);
  const time =
    clause.time &&
    settleTime(clause.time, { timetable: context.timetable, now: context.now, dates, near: '17:00' });
  return {
    intent: 'find_kiosk',
    dates,
    time: time ?? game?.time ?? before.time,
    people: clause.people ?? clause.number ?? before.people,
    resource_ids: resourceIdsOf(clause, 'kiosk'),
    order: orderOf(clause) ?? 'spread',
  };
}
