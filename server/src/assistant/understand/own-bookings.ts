import { isInTimeToCancel, openingDateOf, shiftDate } from '@sports-complex/contract';
import { type BookingFilter, type MoveTarget, type RequestOf, bookingFilter } from '../request';
import { bookingsMatching, isBookedAs } from '../time-window';
import type { Clause } from './clauses';
import type { Context } from './context';
import { type Details, readDetails } from './details';
import { resourceIdsOf, timeWishOf } from './searches';
import { settleTime } from './when';

const DEFAULT_SHIFT_MINUTES = 60;
/** Where "my friday game" ends and "to saturday" begins. */
const TURNING_POINTS = [
  / (?:to|into|until|become|for|meant|should be|should have been) (?!(?:move|change|push|shift|switch|swap|reschedule|rebook|play|postpone|bring|make|do|me|us)\b)/g,
  / (?:move|make|do|push|switch|reschedule) (?:it|that) /g,
  / (?:book|rebook|have|take|get|do|play) /g,
];

function typeOf({ shape }: Details): BookingFilter['type'] {
  if (shape.has('kiosks?|barbecue|grill')) return 'kiosk';
  return shape.has('courts?|games?|match|play|playing') ? 'court' : null;
}

export function filterOf(details: Details, { memory, timetable, now, bookings }: Context): BookingFilter {
  const { choice, shape } = details;
  // "My thursday game" may be next week's.
  const bookedDates = bookings.map(({ starts_at }) => openingDateOf(timetable, starts_at));
  const dates = details.dates.map((date) =>
    details.namesWeekday && !bookedDates.includes(date) && bookedDates.includes(shiftDate(date, 7))
      ? shiftDate(date, 7)
      : date,
  );
  const wish = timeWishOf(details);
  const sport = details.sports[0] ?? null;
  const resource_ids = resourceIdsOf(details, 'court') ?? resourceIdsOf(details, 'kiosk');
  const isSpecific = dates.length > 0 || wish !== null || sport !== null || resource_ids !== null;
  const spokenOf = memory.booking_ids;
  const ofType = bookings.filter(({ resource_type }) => resource_type === (typeOf(details) ?? resource_type));
  // "It" is the booking just spoken of, or else one just made from a card.
  const [meant, ...others] = ofType.filter((booking) =>
    spokenOf.length > 0
      ? spokenOf.includes(booking.id)
      : memory.offered.some((card) => isBookedAs(card, booking)),
  );
  const referred = others.length === 0 && !shape.has('my|all') ? meant?.id : undefined;
  const next = shape.has('next') ? ofType[0] : undefined;
  const chosen = choice === null ? (next?.id ?? referred) : (spokenOf.at(choice) ?? bookings.at(choice)?.id);
  return {
    dates,
    time: wish && settleTime(wish, { timetable, now, dates }),
    sport,
    resource_ids,
    type: typeOf(details),
    booking_id: isSpecific ? null : (chosen ?? null),
  };
}

function targetOf(details: Details, which: BookingFilter, context: Context): MoveTarget {
  const { timetable, now, calendar } = context;
  const matching = bookingsMatching(timetable, context.bookings, which);
  const booking = matching.find(({ starts_at }) => isInTimeToCancel(starts_at, now));
  const wish = timeWishOf(details);
  const dates =
    details.dates.length > 0 || !booking ? details.dates : [openingDateOf(timetable, booking.starts_at)];
  const near = booking && calendar.timeOf(booking.starts_at);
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
  const isPlaced = wish !== null || details.dates.length > 0;
  return {
    dates: details.dates,
    time: wish && settleTime(wish, { timetable, now, dates, near }),
    resource_ids: resourceIdsOf(named, 'court') ?? resourceIdsOf(details, 'kiosk') ?? otherSportsCourts,
    minutes: details.minutes ?? (details.shape.has('longer|extend') ? 120 : null),
    shift_minutes: details.shiftMinutes ?? (isPlaced ? null : direction * DEFAULT_SHIFT_MINUTES || null),
  };
}

function hasTarget({ dates, time, number, resources, minutes, shape }: Details): boolean {
  return (
    dates.length > 0 ||
    shape.has('earlier|later') ||
    [time, number, resources, minutes].some((detail) => detail !== null)
  );
}

export function moveOf(clause: Clause, context: Context): RequestOf<'move_booking'> {
  const cuts = TURNING_POINTS.flatMap((point) =>
    [...clause.text.matchAll(point)].map(({ index }) => index).reverse(),
  );
  for (const cut of cuts) {
    const [source, target] = [
      readDetails(clause.text.slice(0, cut), context),
      readDetails(clause.text.slice(cut + 1), context),
    ];
    // In "to friday for 2 hours", the target began at the earlier word.
    const changesSport = source.sports.length > 0 && target.sports.length > 0;
    if (!(hasTarget(target) || changesSport) || source.shape.has('to (?:DAY|TIME|NUMBER|COURT)')) continue;
    const which = filterOf(source, context);
    return { intent: 'move_booking', which, to: targetOf(target, which, context) };
  }
  const named = filterOf(clause, context);
  if (
    bookingsMatching(context.timetable, context.bookings, named).length > 0 ||
    !clause.shape.has('instead|it|at TIME')
  ) {
    const rest = { ...clause, dates: [], time: null, number: null, resources: null };
    return { intent: 'move_booking', which: named, to: targetOf(rest, named, context) };
  }
  // "Can I do my saturday booking at 8 instead": what fits no booking is where it should go.
  const byDay = filterOf({ ...clause, time: null, number: null }, context);
  const fitsDay = bookingsMatching(context.timetable, context.bookings, byDay).length > 0;
  const which = fitsDay ? byDay : filterOf({ ...clause, dates: [], time: null, number: null }, context);
  return { intent: 'move_booking', which, to: targetOf(clause, which, context) };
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
  const [booking_id, ...others] = context.memory.booking_ids;
  if (!booking_id || others.length > 0) return { ...before, which: filterOf(clause, context) };
  const which = { ...before.which, booking_id };
  const to = targetOf(clause, which, context);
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
