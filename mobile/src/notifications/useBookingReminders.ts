import {
  type Booking,
  type Calendar,
  bookingRoutes,
  formatTimes,
  reminderTime,
} from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, currentToken, now } from '@/api';
import { useCalendar } from '@/complex';
import { useMe } from '@/session';
import { deviceNotifications } from './device-notifications';
import { usePushPermission } from './hooks';
import type { Reminder } from './types';

const { replaceReminders } = deviceNotifications;

function remindersFor(bookings: Booking[], calendar: Calendar): Reminder[] {
  return bookings
    .filter(({ status }) => status === 'confirmed')
    .map((booking): Reminder => ({
      text: `${booking.resource_name}, ${formatTimes(calendar, booking)}`,
      link: { type: 'booking', id: booking.id },
      inSeconds: Math.round((Date.parse(reminderTime(booking.starts_at)) - now()) / 1000),
    }))
    .filter(({ inSeconds }) => inSeconds > 0);
}

/** Has the phone itself ring before each booking, which needs no push vendor and no connection. */
export function useBookingReminders(): void {
  const calendar = useCalendar();
  const permission = usePushPermission();
  const muted = useMe().muted_kinds.includes('booking_reminder');
  const wanted = permission === 'granted' && !muted;
  const bookings = useQuery({
    queryKey: ['bookings', 'reminders'],
    queryFn: () => call(bookingRoutes.list, { query: { when: 'upcoming' } }),
    enabled: wanted && replaceReminders !== undefined,
  }).data?.items;

  useEffect(() => {
    if (muted) void replaceReminders?.([]);
    else if (wanted && bookings) void replaceReminders?.(remindersFor(bookings, calendar));
  }, [muted, wanted, bookings, calendar]);

  // Not on unmount: Android unmounts the app when it is closed, and the reminders must outlive that.
  useEffect(() => () => void (currentToken() === null && replaceReminders?.([])), []);
}
