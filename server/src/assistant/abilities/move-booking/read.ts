import {
  type Booking,
  isAllowed,
  minutesIn,
  minutesOfDay,
  openingDateOf,
  shiftDate,
  weekdayOf,
} from '@sports-complex/contract';
import type { Context, Reading } from '../../ability';
import {
  filterOf,
  isSpecific,
  matching,
  matchingExactly,
  spokenOf,
  whichOf,
  wishIn,
} from '../../details/bookings';
import { courtsOf } from '../../details/places';
import { datesAfter, datesIn, lengthOf, settled } from '../../details/times';
import { lastRequest } from '../../dialogue/memory';
import { type AssistantRequest, type MoveTarget, request } from '../../request';
import { type Clause, type Detail, NOON, says, timeAfter } from '../../understand';
import { searchOf } from '../find-court';

const DEFAULT_SHIFT_MINUTES = 60;
/** What follows one of these is where the booking should go. */
const LEADS_TO_TARGET =
  /\b(?:to|into|onto|until|be|become|meant|(?:make|move|do) (?:it|that)|do)(?: (?:the|an?|on|at|in))*$/;
const NAMING_KINDS = ['day', 'sport', 'court', 'kiosk', 'person', 'time', 'number'];

const isHour = ({ kind }: Detail): boolean => kind === 'time' || kind === 'number';
const isAlike = (a: Detail, b: Detail): boolean => a.kind === b.kind || (isHour(a) && isHour(b));

/** "From 10 to 12", of a game at 10, is its old start and its new one. */
function withRangesSplit(clause: Clause, { bookings, catalog }: Context): Detail[] {
  return clause.details.flatMap((detail): Detail | Detail[] => {
    const { when } = detail;
    const { from, to, isWhole } = when?.time ?? {};
    const startsOne = bookings.some(
      ({ starts_at }) =>
        (minutesOfDay(catalog.calendar.timeOf(starts_at)) - (from?.minutes ?? NaN)) % NOON === 0,
    );
    if (!when || !isWhole || !from || !to || !startsOne) return detail;
    const onDial = { minutes: to.minutes % NOON || NOON, settled: to.minutes === NOON };
    return [from, clause.words[detail.to - 1]!.length > 2 ? to : onDial].map((end) => ({
      ...detail,
      when: { ...when, time: { kind: 'at' as const, from: end, to: null } },
    }));
  });
}

/** Parts the details into those that name a booking which the member has, and those that say where it should go. */
function parted(
  clause: Clause,
  details: Detail[],
  context: Reading<'move_booking'>,
): { source: Detail[]; target: Detail[] } {
  const wordsBefore = ({ from }: Detail): string => clause.words.slice(Math.max(0, from - 4), from).join(' ');
  const turn =
    details.find((detail) => detail.stance === 'wanted' && LEADS_TO_TARGET.test(wordsBefore(detail)))?.from ??
    Infinity;
  const isAboutIt =
    spokenOf(context).length === 1 &&
    turn === Infinity &&
    says(clause, 'refers', 'carries_on') &&
    !says(clause, 'own');
  const rank = (detail: Detail): number =>
    ['excluded', 'unable', 'wanted', 'aside'].indexOf(detail.stance) * 10 + NAMING_KINDS.indexOf(detail.kind);
  const candidates = details.filter(
    (detail) =>
      NAMING_KINDS.includes(detail.kind) &&
      (detail.stance !== 'wanted' ||
        (detail.kind === 'day' && context.about === 'length') ||
        (detail.from < turn && !isAboutIt) ||
        /\b(?:from|my|our|for)$/.test(wordsBefore(detail))),
  );
  const source: Detail[] = [];
  const fits = (some: Detail[]): boolean =>
    matchingExactly(context, context.bookings, filterOf(clause, some, context)).length > 0;
  for (const detail of candidates.toSorted((a, b) => rank(a) - rank(b))) {
    if (!source.some((other) => isAlike(other, detail)) && fits([...source, detail])) source.push(detail);
  }
  const wanted = details.filter((detail) => detail.stance === 'wanted' && !source.includes(detail));
  if (source.length > 0)
    return {
      source,
      target: wanted.filter(
        (one) => one.from >= turn || !wanted.some((other) => other.from >= turn && isAlike(one, other)),
      ),
    };
  const unknown = wanted.filter(({ from, kind }) => from < turn && turn < Infinity && kind !== 'person');
  if (unknown.length > 0)
    return { source: unknown, target: wanted.filter((detail) => !unknown.includes(detail)) };
  // In "switch to 5pm on saturday", the day is both.
  const day = wanted.filter(
    (detail) =>
      detail.kind === 'day' &&
      detail.from > turn - 1 &&
      !LEADS_TO_TARGET.test(wordsBefore(detail)) &&
      fits([detail]),
  );
  return { source: spokenOf(context).length === 1 ? [] : day, target: wanted };
}

function lengthWanted(clause: Clause, booking: Booking, start: string, isResizing: boolean): number | null {
  const current = minutesIn(booking);
  const { minutes, shiftMinutes, time } = clause.when;
  const amount = minutes ?? (isResizing && shiftMinutes ? Math.abs(shiftMinutes) : null);
  const isTotal =
    minutes !== null &&
    /\b(?:to|for|only|just|into|make \w+) (?:an? )?(?:\d|hour)/.test(clause.words.join(' ')) &&
    !says(clause, 'extra');
  if (amount && says(clause, 'shorter')) return isTotal ? amount : current - amount;
  if (
    amount &&
    isResizing &&
    (minutes === null || (amount <= current && (says(clause, 'longer') || !isTotal)))
  )
    return current + amount;
  const end = isResizing && !amount && (time?.to ?? wishIn(clause, clause.details)?.from);
  const isStated = end && clause.details.some(({ mark }) => mark.includes('TIME') || mark === 'NUMBER');
  return isStated
    ? timeAfter(minutesOfDay(start), end).minutes - minutesOfDay(start)
    : lengthOf(clause, null, current);
}

function targetOf(
  whole: Clause,
  details: Detail[],
  booking: Booking,
  { about, ...context }: Reading<'move_booking'>,
): Partial<MoveTarget> {
  const { catalog, before } = context;
  const [date, start] = [
    openingDateOf(catalog, booking.starts_at),
    catalog.calendar.timeOf(booking.starts_at),
  ];
  const named = wishIn(whole, details);
  const when = {
    ...whole.when,
    dates: datesIn(details),
    time: named,
    namesWeekday: details.some((one) => one.when?.namesWeekday),
  };
  const clause = { ...whole, details, when };
  const playsUntil = /\b(?:play|stay|go|run|keep|have)(?: \w+){0,2} until\b/.test(whole.words.join(' '));
  const isResizing = about === 'length' || playsUntil || says(clause, 'longer', 'shorter');
  const length = lengthWanted(clause, booking, start, isResizing);
  const isPostponed = named?.kind === 'range' && !named.from && says(clause, 'until');
  const wish =
    isResizing && length && !when.minutes
      ? null
      : isPostponed
        ? { kind: 'at' as const, from: named.to, to: null }
        : named;
  const days = datesAfter(clause, before?.to.dates.length ? before.to.dates : [date], when);
  const sameWeekday = days.length > 2 ? days.filter((day) => weekdayOf(day) === weekdayOf(date)) : [];
  const dates =
    sameWeekday.length > 0 ? sameWeekday.map((day) => (day === date ? shiftDate(day, 7) : day)) : days;
  const time = settled(wish, context, dates, before?.to.time?.from ?? start);
  const span = wish?.isWhole && time?.from && time.to ? minutesOfDay(time.to) - minutesOfDay(time.from) : 0;
  const { sport, ...courts } = courtsOf(clause, context, booking.sport);
  const kiosks = details.flatMap((detail) => (detail.kind === 'kiosk' ? detail.value : []));
  const direction = says(clause, 'earlier') ? -1 : Number(says(clause, 'later'));
  const isPlaced =
    isResizing || time || dates.join() !== date || courts.resource_ids || courts.covered !== null;
  return {
    ...courts,
    covered:
      courts.covered ??
      (details.length === 0 &&
      !direction &&
      !isResizing &&
      lastRequest(context.memory, 'my_bookings', 1)?.about === 'covered'
        ? true
        : null),
    ...(kiosks.length > 0 && { resource_ids: kiosks }),
    sport: sport === booking.sport ? null : sport,
    dates: dates.join() === date ? [] : dates,
    time: span > 0 ? { kind: 'at', from: time!.from, to: null } : time,
    minutes: span > 0 ? span : length,
    resize: isResizing && !length ? (says(clause, 'shorter') ? 'shorter' : 'longer') : null,
    other_court: says(clause, 'other_court'),
    shift_minutes:
      (isResizing ? null : when.shiftMinutes) ??
      (isPlaced ? null : direction * DEFAULT_SHIFT_MINUTES || null),
  };
}

/** A fragment after a move names the booking if that was still open, and otherwise changes where it goes. */
export function readMove(clause: Clause, reading: Reading<'move_booking'>): AssistantRequest {
  const { memory, bookings, actor, now, about } = reading;
  const search = lastRequest(memory, 'find_court');
  const details = about === 'length' ? clause.details : withRangesSplit(clause, reading);
  const isSettled = spokenOf(reading).length === 1;
  const { source, target } =
    reading.before && isSettled
      ? { source: [], target: details.filter(({ stance }) => stance === 'wanted') }
      : parted(clause, details, reading);
  if (says(clause, 'usual') && matching(reading, bookings, filterOf(clause, source, reading)).length !== 1)
    return searchOf(clause, { ...reading, before: undefined });
  // "Make it 8 instead", with a search under way and no booking named, changes the search.
  if (
    search &&
    spokenOf(reading).length === 0 &&
    !says(clause, 'own') &&
    (source.length === 0 || !clause.words.includes('to')) &&
    !/\b(?:book(?:ing|ed)|reservation|reschedule|extend)\b/.test(clause.words.join(' '))
  )
    return searchOf(clause, { ...reading, before: search, about: null });

  const named = filterOf(clause, source, reading);
  const which =
    isSpecific(named) && !(isSettled && source.every(isHour) && says(clause, 'refers'))
      ? named
      : whichOf({ ...clause, details: clause.details.filter(({ kind }) => kind === 'choice') }, reading);
  const meant = matching(reading, bookings, which);
  const booking =
    meant.find((one) => isAllowed(about === 'length' ? 'lengthen' : 'move', one, actor, now)) ?? meant[0];
  const last = reading.before ?? (source.length === 0 ? lastRequest(memory, 'move_booking', 1) : undefined);
  const to = booking
    ? targetOf(clause, target, booking, {
        ...reading,
        before: last,
        about: reading.before && !clause.when.minutes ? 'place' : about,
      })
    : {};
  const changes = Object.entries(to).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  );
  const shift_minutes = to.shift_minutes
    ? to.shift_minutes + (last?.to.shift_minutes ?? 0)
    : to.time
      ? null
      : last?.to.shift_minutes;
  return request('move_booking', {
    about,
    which,
    to: last ? { ...last.to, ...Object.fromEntries(changes), shift_minutes } : to,
  });
}
