import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingScreen } from '@/bookings';

export default function BookingRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; cancel?: string }>();
  return <BookingScreen id={params.id} cancel={params.cancel === '1'} />;
}
