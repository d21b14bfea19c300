import { formatNames } from '@sports-complex/contract';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Catalog } from '../complex';
import type { StoredBooking } from './stored-booking';

export function calendarFileOf(
  catalog: Catalog,
  booking: StoredBooking,
  { readerId, now }: { readerId: string; now: number },
): { filename: string; ics: string } {
  const others = [
    ...booking.players.filter(({ id }) => id !== readerId).map(({ name }) => name),
    ...booking.guests,
  ];
  const event = {
    id: booking.id,
    sequence: booking.calendar_sequence,
    stamp: new Date(now),
    start: new Date(booking.starts_at),
    end: new Date(booking.ends_at),
    summary: `${booking.resource_name} at ${catalog.name}`,
    location: [catalog.name, catalog.address].filter(Boolean).join(', '),
    description: others.length > 0 ? `With ${formatNames(others)}` : null,
    status: booking.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  return {
    filename: `booking-${catalog.calendar.dateOf(booking.starts_at)}.ics`,
    ics: ical({ prodId: '//sports-complex//bookings//EN', events: [event] }).toString(),
  };
}
