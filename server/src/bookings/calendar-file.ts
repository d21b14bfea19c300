import type { Booking } from '@sports-complex/contract';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Catalog } from '../complex';

export function calendarFileOf(
  catalog: Catalog,
  booking: Booking,
  now: number,
): { filename: string; ics: string } {
  const event = {
    id: booking.id,
    stamp: new Date(now),
    start: new Date(booking.starts_at),
    end: new Date(booking.ends_at),
    summary: `${booking.resource_name} at ${catalog.name}`,
    location: catalog.name,
    description: booking.guests.length > 0 ? `With ${booking.guests.join(', ')}` : null,
    status: booking.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  return {
    filename: `booking-${catalog.calendar.dateOf(booking.starts_at)}.ics`,
    ics: ical({ prodId: '//sports-complex//bookings//EN', events: [event] }).toString(),
  };
}
