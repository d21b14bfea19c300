import { type Booking, type Calendar, type User, formatTimes, reminderTime } from '@sports-complex/contract';
import { now } from '@/api';
import type { Reminder } from './types';

export function mutesReminders({ muted_kinds }: User): boolean {
  return muted_kinds.includes('booking_reminder');
}

export function remindersFor(bookings: Booking[], calendar: Calendar): Reminder[] {
  return bookings
    .filter(({ status, starts_at }) => status === 'confirmed' && Date.parse(starts_at) > now())
    .map((booking): Reminder => ({
      key: `${booking.id} ${booking.resource_id} ${booking.starts_at}`,
      text: `${booking.resource_name}, ${formatTimes(calendar, booking)}`,
      link: { type: 'booking', id: booking.id },
      inSeconds: Math.round((Date.parse(reminderTime(booking.starts_at)) - now()) / 1000),
    }));
}
