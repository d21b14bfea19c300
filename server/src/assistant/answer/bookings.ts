import {
  type Booking,
  MAX_BOOKING_MINUTES,
  MINUTE,
  contains,
  isInTimeToCancel,
  minutesIn,
  openingDateOf,
  overlaps,
  slotsOn,
} from '@sports-complex/contract';
import { type FreePlace, findFreePlaces } from '../../availability';
import type { MoveTarget, RequestOf } from '../request';
import { bookingsMatching } from '../time-window';
import {
  askWhichToMove,
  wordBookings,
  wordCancel,
  wordMove,
  wordNoBooking,
  wordUnmovable,
} from '../wording/bookings';
import type { Answer, Desk } from './answer';
import { findFitting } from './finding';
import { understoodOf } from './searches';
import { upcomingBookings } from './upcoming';

const idsOf = (bookings: Booking[]): string[] => bookings.map(({ id }) => id);

/** Where the booking would go, with what wasn't asked for kept as it is. */
function destination({ catalog }: Desk, booking: Booking, to: MoveTarget): MoveTarget {
  const dates = to.dates.length > 0 ? to.dates : [openingDateOf(catalog, booking.starts_at)];
  const start =
    to.time?.kind === 'at' && to.time.from
      ? catalog.calendar.instantOf(dates[0] ?? '', to.time.from)
      : booking.starts_at;
  const from = catalog.calendar.timeOf(Date.parse(start) + (to.shift_minutes ?? 0) * MINUTE);
  return { ...to, dates, time: to.time?.kind === 'range' ? to.time : { kind: 'at', from, to: null } };
}

/** Longer or overlapping spans on the booking's own court, which only the booking itself stands in the way of. */
export async function overlappingPlaces(
  { services, catalog }: Desk,
  booking: Booking,
  minutes: number,
): Promise<FreePlace[]> {
  const date = openingDateOf(catalog, booking.starts_at);
  const { resource_id, resource_name, sport } = booking;
  const free = await findFreePlaces(services, { type: 'court', dates: [date], resource_ids: [resource_id] });
  const slots = slotsOn(catalog, 'court', date);
  return slots.flatMap(({ starts_at, time }) => {
    const end = slots.find(({ ends_at }) => minutesIn({ starts_at, ends_at }) >= minutes);
    const span = { starts_at, ends_at: end?.ends_at ?? starts_at };
    const isOpen = slots
      .filter((slot) => contains(span, slot))
      .every((slot) => contains(booking, slot) || free.some((place) => place.starts_at === slot.starts_at));
    const isChange = !(contains(span, booking) && contains(booking, span));
    const fits =
      end && isOpen && isChange && overlaps(span, booking) && minutesIn(span) <= MAX_BOOKING_MINUTES;
    return fits
      ? [{ ...span, date, time, resource_id, resource_name, sport, price_cents: booking.price_cents }]
      : [];
  });
}

async function answerMoveOf(
  desk: Desk,
  booking: Booking,
  to: MoveTarget,
  closed: Booking[],
): Promise<Answer> {
  const { resource_type: type, sport } = booking;
  const target = destination(desk, booking, to);
  const minutes = Math.min(to.minutes ?? minutesIn(booking), MAX_BOOKING_MINUTES);
  const isAsked =
    to.dates.length > 0 ||
    [to.time, to.shift_minutes, to.minutes, to.resource_ids].some((part) => part !== null);
  const ownCourt = type === 'court' ? await overlappingPlaces(desk, booking, minutes) : [];
  const isElsewhen = ({ starts_at }: FreePlace): boolean => isAsked || starts_at !== booking.starts_at;
  const findings = await findFitting(desk, { ...target, type, order: 'spread' }, async (dates) => {
    const free = await findFreePlaces(desk.services, {
      type,
      dates,
      sport: to.resource_ids ? null : sport,
      minutes,
    });
    const places = [...ownCourt.filter(({ date }) => dates.includes(date)), ...free]
      .filter((place) => isElsewhen(place) && (to.resource_ids?.includes(place.resource_id) ?? true))
      .sort((a, b) => a.starts_at.localeCompare(b.starts_at));
    // At any one time, the booking keeps its court if it can.
    const kept = new Set(
      places
        .filter(({ resource_id }) => resource_id === booking.resource_id)
        .map(({ starts_at }) => starts_at),
    );
    return places.filter((place) => place.resource_id === booking.resource_id || !kept.has(place.starts_at));
  });
  const shown = { ...findings, obstacles: isAsked ? findings.obstacles : [], refusal: null };
  return {
    ...wordMove(desk, booking, isAsked ? target : null, shown, closed),
    understood: isAsked ? understoodOf({ ...target, sport }) : undefined,
    booking_ids: [booking.id],
  };
}

export async function answerAboutBookings(
  desk: Desk,
  request: RequestOf<'my_bookings' | 'cancel_booking' | 'move_booking'>,
): Promise<Answer> {
  const all = await upcomingBookings(desk.services, desk.actor.id);
  const meant = bookingsMatching(desk.catalog, all, request.which);
  if (meant.length === 0) return { ...wordNoBooking(desk, request.which, all), booking_ids: [] };
  if (request.intent === 'my_bookings') return { ...wordBookings(desk, meant), booking_ids: idsOf(meant) };

  const isInTime = ({ starts_at }: Booking): boolean =>
    desk.actor.role === 'staff' || isInTimeToCancel(starts_at, desk.now);
  const open = meant.filter((booking) =>
    booking.status === 'held' ? request.intent === 'cancel_booking' : isInTime(booking),
  );
  const closed = meant.filter((booking) => !open.includes(booking));
  if (request.intent === 'cancel_booking')
    return { ...wordCancel(desk, open, closed), booking_ids: idsOf(open.length > 0 ? open : meant) };
  const [only, ...others] = open;
  if (!only) return { ...wordUnmovable(desk, closed), booking_ids: idsOf(meant) };
  if (others.length > 0) return { ...askWhichToMove(desk, open), booking_ids: idsOf(open) };
  return answerMoveOf(desk, only, request.to, closed);
}
