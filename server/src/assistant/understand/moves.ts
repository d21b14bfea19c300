import { type Booking, isInTimeToCancel, openingDateOf } from '@sports-complex/contract';
import { type BookingFilter, type MoveTarget, type RequestOf, bookingFilter } from '../request';
import { bookingsMatching } from '../time-window';
import type { Clause } from './clauses';
import type { Context } from './context';
import { shiftedDates } from './days-in-context';
import { type Details, readDetails } from './details';
import { filterOf } from './own-bookings';
import { LIKELY_BACKGROUND, joinParts, readParts } from './parts';
import { resourceIdsOf, timeWishOf } from './searches';
import { settleTime } from './when';

const DEFAULT_SHIFT_MINUTES = 60;
const MOVING = 'move|push|shift|switch|swap|bump|change|reschedule';
/** Where "my friday game" ends and "to saturday" begins. */
const TURNING_POINTS = [
  / (?:to|into|onto|until|become|for|meant|should be|should have been) (?!(?:move|change|push|shift|switch|swap|reschedule|rebook|play|postpone|bring|make|do|me|us|be an?)\b)/g,
  / (?:move|make|do|push|switch|reschedule) (?:it|that) /g,
  / (?:book|rebook|have|take|get|do|play) /g,
];

const fitting = (which: BookingFilter, { timetable, bookings }: Context): Booking[] =>
  bookingsMatching(timetable, bookings, which);

function targetOf(
  details: Details,
  which: BookingFilter,
  context: Context,
  lastAsked?: string | null,
): MoveTarget {
  const { timetable, now, calendar } = context;
  const booking = fitting(which, context).find(({ starts_at }) => isInTimeToCancel(starts_at, now));
  const wish = timeWishOf(details);
  const booked = booking ? [openingDateOf(timetable, booking.starts_at)] : [];
  const dates = shiftedDates(details, booked);
  const changesDay = details.dates.length > 0 || dates.join() !== booked.join();
  const near = lastAsked ?? (booking && calendar.timeOf(booking.starts_at));
  const direction = details.shape.has('earlier|sooner|forward')
    ? -1
    : Number(details.shape.has('later|back|delay|push'));
  const [sport] = details.sports;
  const otherSportsCourts =
    sport && booking?.sport && !booking.opponent_id && sport !== booking.sport
      ? context.resources.filter((court) => court.sport === sport).map(({ id }) => id)
      : null;
  // "Court 1" is the one of the booking's own sport.
  const named = { ...details, sports: sport || !booking?.sport ? details.sports : [booking.sport] };
  const isPlaced = wish !== null || changesDay;
  return {
    dates: changesDay ? dates : [],
    time: wish && settleTime(wish, { timetable, now, dates, near }),
    resource_ids: resourceIdsOf(named, 'court') ?? resourceIdsOf(details, 'kiosk') ?? otherSportsCourts,
    minutes: details.minutes ?? (details.shape.has('longer|extend') ? 120 : null),
    shift_minutes: details.shiftMinutes ?? (isPlaced ? null : direction * DEFAULT_SHIFT_MINUTES || null),
  };
}

function hasTarget({ dates, time, number, resources, minutes, shape }: Details): boolean {
  return (
    dates.length > 0 ||
    shape.has('earlier|later|(?:day|week) (?:after|before)|next day') ||
    [time, number, resources, minutes].some((detail) => detail !== null)
  );
}

/** Each way to read a text as a booking and then where it should go. */
function readingsOf(text: string, context: Context): RequestOf<'move_booking'>[] {
  const cuts = TURNING_POINTS.flatMap((point) =>
    [...text.matchAll(point)].map(({ index }) => index).reverse(),
  );
  return cuts.flatMap((cut) => {
    const source = readDetails(text.slice(0, cut).replace(/from(?= \d\S*$)/, 'at'), context);
    const target = readDetails(text.slice(cut + 1).replace(/^until/, 'to'), context);
    const changesSport = source.sports.length > 0 && target.sports.length > 0;
    // In "to friday for 2 hours", the target began at the earlier word.
    if (!(hasTarget(target) || changesSport) || source.shape.has('to (?:DAY|TIME|NUMBER|COURT)')) return [];
    const which = filterOf(source, context);
    return [{ intent: 'move_booking', which, to: targetOf(target, which, context) }];
  });
}

/** "Can I do my saturday booking at 8 instead": what fits no booking is where it should go. */
function readingsByFit(clause: Clause, context: Context): RequestOf<'move_booking'>[] {
  const timeless = { ...clause, time: null, number: null };
  const bare = { ...timeless, dates: [] };
  const splits: [Details, Details][] = [
    [clause, { ...bare, resources: null }],
    [timeless, { ...clause, dates: [] }],
  ];
  if (clause.shape.has('instead|it|that|at TIME')) splits.push([bare, clause]);
  return splits.map(([source, target]) => {
    const which = filterOf(source, context);
    return { intent: 'move_booking', which, to: targetOf(target, which, context) };
  });
}

/** The first reading that names a booking which the member has. */
export function moveOf(clause: Clause, context: Context): RequestOf<'move_booking'> {
  const parts = readParts(clause.text, context);
  const asked = parts.filter((part) => part.background < LIKELY_BACKGROUND);
  const verb = asked.findIndex(({ shape }) => shape.has(MOVING));
  const texts = [asked, parts, ...(verb > 0 ? [asked.slice(verb)] : [])].map(joinParts);
  const turned = [...new Set(texts)].flatMap((text) => readingsOf(text, context));
  const readings = turned.length > 0 ? turned : readingsByFit(clause, context);
  const counts = readings.map(({ which }) => fitting(which, context).length);
  return readings[counts.indexOf(1)] ?? readings[counts.findIndex(Boolean)] ?? readings[0]!;
}

/** "Can I do saturday instead?" after an offer to cancel. */
export function moveInstead(clause: Clause, context: Context): RequestOf<'move_booking'> {
  const which = bookingFilter.parse({ booking_id: context.memory.booking_ids[0] });
  return { intent: 'move_booking', which, to: targetOf(clause, which, context) };
}

/** A fragment after a move names the booking if that was still open, and otherwise changes where it goes. */
export function changedMove(
  clause: Clause,
  before: RequestOf<'move_booking'>,
  context: Context,
): RequestOf<'move_booking'> {
  if (clause.shape.has('(?:DAY|SPORT).* to (?:DAY|TIME|NUMBER)')) return moveOf(clause, context);
  const [booking_id, ...others] = context.memory.booking_ids;
  if (!booking_id || others.length > 0 || clause.shape.has('same (?:for|with)'))
    return { ...before, which: filterOf(clause, context) };
  const which = { ...before.which, booking_id };
  const to = targetOf(clause, which, context, before.to.time?.from);
  const shift = to.shift_minutes && to.shift_minutes + (before.to.shift_minutes ?? 0);
  return {
    intent: 'move_booking',
    which,
    to: {
      dates: to.dates.length > 0 ? to.dates : before.to.dates,
      time: to.time ?? before.to.time,
      resource_ids: to.resource_ids ?? before.to.resource_ids,
      minutes: to.minutes ?? before.to.minutes,
      shift_minutes: shift,
    },
  };
}
