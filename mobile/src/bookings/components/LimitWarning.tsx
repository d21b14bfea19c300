import { BOOKING_LIMIT_MESSAGE, MAX_UPCOMING_COURT_BOOKINGS } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useMe } from '@/session';
import { useUpcomingBookings } from '../hooks';

/** Says so before the player fills anything in. The server still has the last word. */
export function LimitWarning(): ReactElement | null {
  const me = useMe();
  const upcoming = useUpcomingBookings() ?? [];
  const counted = upcoming.filter(
    ({ resource_type, user_id }) => resource_type === 'court' && user_id === me.id,
  );
  if (me.role === 'staff' || counted.length < MAX_UPCOMING_COURT_BOOKINGS) return null;
  return (
    <Notice tone="warning" message={BOOKING_LIMIT_MESSAGE}>
      <Button
        label="See my bookings"
        variant="outline"
        size="small"
        onPress={() => router.push('/bookings')}
      />
    </Notice>
  );
}
