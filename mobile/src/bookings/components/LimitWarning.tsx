import { BOOKING_LIMIT_MESSAGE, MAX_UPCOMING_COURT_BOOKINGS } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useMe } from '@/session';
import { useBookings } from '../hooks';

/** Says so before the player fills anything in. The server still has the last word. */
export function LimitWarning(): ReactElement | null {
  const me = useMe();
  const { data = [] } = useBookings('upcoming');
  const counted = data.filter(({ resource_type, user_id }) => resource_type === 'court' && user_id === me.id);
  if (me.role === 'staff' || counted.length < MAX_UPCOMING_COURT_BOOKINGS) return null;
  return <Notice tone="warning" message={BOOKING_LIMIT_MESSAGE} />;
}
