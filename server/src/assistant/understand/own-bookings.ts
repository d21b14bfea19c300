import { openingDateOf, shiftDate } from '@sports-complex/contract';
import type { BookingFilter } from '../request';
import { isBookedAs } from '../time-window';
import type { Context } from './context';
import type { Details } from './details';
import { resourceIdsOf, timeWishOf } from './searches';
import { settleTime } from './when';

function typeOf({ shape }: Details): BookingFilter['type'] {
  if (shape.has('kiosks?|barbecue|grill')) return 'kiosk';
  return shape.has('courts?|games?|match|play|playing') ? 'court' : null;
}

export function filterOf(details: Details, { memory, timetable, now, bookings }: Context): BookingFilter {
  const { choice, ruledOut, shape } = details;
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
  const next = shape.has('next|earliest|soonest') ? ofType[0] : undefined;
  const rest = ofType.filter(({ id, starts_at }) =>
    ruledOut.dates.length > 0
      ? !ruledOut.dates.includes(openingDateOf(timetable, starts_at))
      : shape.has('other|after that') && !spokenOf.includes(id),
  );
  const other = rest.length === 1 ? rest[0] : undefined;
  const chosen =
    choice === null ? ((other ?? next)?.id ?? referred) : (spokenOf.at(choice) ?? bookings.at(choice)?.id);
  return {
    dates,
    time: wish && settleTime(wish, { timetable, now, dates }),
    sport,
    resource_ids,
    type: typeOf(details),
    booking_id: isSpecific ? null : (chosen ?? null),
  };
}
