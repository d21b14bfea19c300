import { MAX_BOOKING_MINUTES, minutesOfDay, openingDateOf, shiftDate } from '@sports-complex/contract';
import { type CourtSearch, type TimeWindow, courtSearch } from '../request';
import { minutesIntoDay } from '../time-window';
import type { Clause } from './clauses';
import type { Context } from './context';
import { daysReferredTo, shiftedDates } from './days-in-context';
import type { Details } from './details';
import { NOON, type TimeWish, settleTime, timeAfter, toTime } from './when';

/** "A court for 4" counts players; "a court for 7" names the hour. */
const MAX_PLAYERS = 4;
/** A slot that began this recently is still what "at 6" means at five past. */
const GRACE_MINUTES = 30;
export const OTHER_COURT =
  '(?:another|other|different|any|cheaper) (?:SPORT )?courts?|any of the\\w*|next (?:to|door)';
export const ANY_SPORT = '(?:any|whichever|whatever|other(?: NUMBER)?|cheapest|which) sports?';
export const CARRIES_ON =
  'instead|same|then|book that|that (?:SPORT|court|time|hour|slot)|back to|(?:what|how) about|^(?:and|no|or|actually)';

export function timeWishOf({ time, number, shape }: Details): TimeWish | null {
  if (number === null || number > 23 || number < 1 || time?.kind === 'at') return time;
  // Beside "from 4", a stray number is no start.
  if (time && shape.has('TIME')) return time;
  if (number <= MAX_PLAYERS && shape.has('for NUMBER|NUMBER (?:SPORT|courts)')) return time;
  if (
    !shape.has('it NUMBER') &&
    shape.has(
      'NUMBER of|my NUMBER|(?:on|theres) NUMBER|NUMBER (?:sets|months|years|times|bookings|just|have|dropped|pulled|bailed|more)',
    )
  )
    return time;
  const isEvening = (time?.from?.minutes ?? 0) >= 12 * 60 && number < 12;
  return {
    kind: 'at',
    to: null,
    from: { minutes: (number + (isEvening ? 12 : 0)) * 60, settled: number >= 12 || time !== null },
  };
}

/** "Can we stay until 12", of a game that starts at 10, asks for 2 hours. */
export function minutesUntil(
  { time, text }: Details & { text: string },
  start: string | null,
): number | null {
  if (!start || !time?.to || time.from || !text.includes('until')) return null;
  const minutes = timeAfter(minutesOfDay(start), time.to).minutes - minutesOfDay(start);
  return minutes <= 2 * MAX_BOOKING_MINUTES ? minutes : null;
}

/** A range longer than any booking is only a window. */
function bookableMinutesIn(time: TimeWindow | null): number | null {
  const minutes = time?.from && time.to ? minutesOfDay(time.to) - minutesOfDay(time.from) : 0;
  return minutes > 60 && minutes <= MAX_BOOKING_MINUTES ? minutes : null;
}

export function resourceIdsOf({ resources, sports }: Details, type: 'court' | 'kiosk'): string[] | null {
  if (!resources || resources.some((resource) => resource.type !== type)) return null;
  const ofSport = resources.filter(({ sport }) => sport && sports.includes(sport));
  return (sports.length > 0 && type === 'court' && resources.length > 1 ? ofSport : resources).map(
    ({ id }) => id,
  );
}

function otherCourts(named: string[], { resources }: Context): string[] {
  const sport = resources.find(({ id }) => named.includes(id))?.sport;
  return resources.filter((court) => court.sport === sport && !named.includes(court.id)).map(({ id }) => id);
}

function wantedCourts(clause: Clause, context: Context): string[] | null {
  const named = resourceIdsOf(clause, 'court');
  const isRuledOut = clause.shape.has('(?:not|except|any\\w* but|other than)(?: on)? COURT');
  return named && isRuledOut ? otherCourts(named, context) : named;
}

export function orderOf({ shape }: Details): CourtSearch['order'] | null {
  if (
    shape.has(
      'cheap\\w*|(?:least|less|too) (?:expensive|pricey|dear)|lowest price|best price|budget|affordable',
    )
  )
    return 'cheapest';
  if (shape.has('earliest|soonest|asap|as soon as|next(?! to| door| day)|first(?! time)|now'))
    return 'soonest';
  return shape.has('latest|(?<!(?:wont|will|to|cant) )last') ? 'latest' : null;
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

/** "Later" and "earlier" are relative to what was asked for, or else to what was offered. */
function shiftedTime(clause: Clause, before: CourtSearch, context: Context): Partial<CourtSearch> {
  const { memory, calendar } = context;
  const { shape, shiftMinutes } = clause;
  const { time } = before;
  if (shiftMinutes && time?.from) {
    const move = (end: string | null): string | null =>
      end && toTime(minutesOfDay(end) + shiftMinutes + 24 * 60);
    return { time: { ...time, from: move(time.from), to: move(time.to) } };
  }
  if (time?.from && shape.has('[ap]m(?! i)')) {
    const inHalf = (end: string): string => toTime((minutesOfDay(end) % NOON) + (shape.has('pm') ? NOON : 0));
    return { time: { ...time, from: inHalf(time.from), to: time.to && inHalf(time.to) } };
  }
  if (before.resource_ids && shape.has(OTHER_COURT))
    return { resource_ids: shape.has('any') ? null : otherCourts(before.resource_ids, context) };
  const offered = memory.offered.filter((card) => card.type === 'book_court');
  const starts = offered.map((card) => calendar.timeOf(card.starts_at)).sort();
  const range = (from: string | null, to: string | null): TimeWindow => ({ kind: 'range', from, to });
  if (shape.has('later|too early|(?<!one |DAY |day |week )after that')) {
    const last = time?.kind === 'at' ? time.from : (starts.at(-1) ?? time?.from);
    const from = time?.to ?? (last ? toTime((Math.floor(minutesOfDay(last) / 60) + 1) * 60) : null);
    return { time: range(from, null), order: 'soonest' };
  }
  if (shape.has('earlier|sooner|too late|before that')) {
    // With no start asked for, the cards already begin with the first free time.
    return time?.from ? { time: range(null, time.from), order: 'latest' } : { order: 'soonest' };
  }
  if (shape.has('any ?time|all day|whenever')) return { time: null };
  const wantsOthers =
    shape.has('more|else|others?|another|different|none') &&
    !shape.has('(?:other|another|different) day|SPORT|COURT|LENGTH|DAY');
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
  const stayMinutes = minutesUntil(clause, before.time?.kind === 'at' ? before.time.from : null);
  const shiftsWithinPart =
    before.time?.kind === 'at' && clause.shape.has('(?:earlier|sooner|later) that PART');
  const wish = stayMinutes || shiftsWithinPart ? null : timeWishOf(clause);
  const named = clause.resources?.filter(({ type }) => type === 'court') ?? [];
  const except = [...before.except, ...clause.ruledOut.sports];
  const lastSport = before.sport ?? (context.memory.court ? null : context.memory.sport);
  const isDropped = clause.shape.has(ANY_SPORT) || except.some((one) => one === lastSport);
  const keptSport = isDropped ? null : lastSport;
  const fitsKept =
    named.length !== 1 && (named.length === 0 || named.some(({ sport }) => sport === keptSport));
  const sport =
    clause.sports[0] ?? (fitsKept ? keptSport : named.length === 1 ? (named[0]?.sport ?? null) : null);
  const order = orderOf(clause) ?? (clause.text.includes('right now') ? 'soonest' : null);
  const startsOver =
    order === 'soonest' &&
    ((clause.intent === 'find_court' && !clause.shape.has(CARRIES_ON)) ||
      (clause.shape.has('earliest') && clause.dates.length > 0));
  const { dates, time } = datesAndTime(
    shiftedDates(clause, daysReferredTo(clause, context) ?? (startsOver ? [] : before.dates)),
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
      wantedCourts(clause, context) ??
      (sport === before.sport && clause.intent === 'follow_up' ? before.resource_ids : null),
    dates,
    time: time ?? (keepsTime ? before.time : null),
    minutes:
      clause.minutes ??
      stayMinutes ??
      (wish?.isWhole ? bookableMinutesIn(time) : null) ??
      (clause.shape.has('longer') ? 120 : before.minutes),
    order: order ?? (before.order === 'cheapest' ? 'cheapest' : 'spread'),
    courts: clause.courts ?? before.courts,
    except: sport || clause.shape.has(ANY_SPORT) ? [] : except,
    skip: [],
    ...(wish ? {} : shiftedTime(clause, before, context)),
  };
}
