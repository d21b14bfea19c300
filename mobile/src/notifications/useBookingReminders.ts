import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentToken } from '@/api';
import { fetchUpcoming } from '@/bookings';
import { useCalendar } from '@/complex';
import { useMe } from '@/session';
import { refreshInBackground } from './background-refresh';
import { deviceNotifications } from './device-notifications';
import { usePushPermission } from './hooks';
import { mutesReminders, remindersFor } from './reminders';

const { replaceReminders } = deviceNotifications;

/** Has the phone itself ring before each booking, which needs no push vendor and no connection. */
export function useBookingReminders(): void {
  const calendar = useCalendar();
  const permission = usePushPermission();
  const muted = mutesReminders(useMe());
  const wanted = permission === 'granted' && !muted;
  const bookings = useQuery({
    queryKey: ['bookings', 'reminders'],
    queryFn: fetchUpcoming,
    refetchOnWindowFocus: 'always',
    enabled: wanted && replaceReminders !== undefined,
  }).data;

  useEffect(() => {
    if (muted) void replaceReminders?.([]);
    else if (wanted && bookings) void replaceReminders?.(remindersFor(bookings, calendar));
  }, [muted, wanted, bookings, calendar]);

  useEffect(() => {
    // A phone may refuse, and then catches up when the app is next opened.
    if (wanted) refreshInBackground().catch(() => undefined);
  }, [wanted]);

  // Not on unmount: Android unmounts the app when it is closed, and the reminders must outlive that.
  useEffect(() => () => void (currentToken() === null && replaceReminders?.([])), []);
}
