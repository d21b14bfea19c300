import { type Booking, type Calendar, type User, formatTimes, reminderTime } from '@sports-complex/contract';
import { now } from '@/api';
import type { Reminder } from './types';

export function mutesReminders({ muted_kinds }: User): boolean {
  return muted_kinds.includes('booking_reminder');
}

export function remindersFor(bookings: Booking[], calendar: Calendar): Reminder[] {
  return bookings
    .filter(({ status }) => status === 'confirmed')
    .map((booking): Reminder => ({
      text: `${booking.resource_name}, ${formatTimes(calendar, booking)}`,
      link: { type: 'booking', id: booking.id },
      inSeconds: Math.round((Date.parse(reminderTime(booking.starts_at)) - now()) / 1000),
    }))
    .filter(({ inSeconds }) => inSeconds > 0);
}
