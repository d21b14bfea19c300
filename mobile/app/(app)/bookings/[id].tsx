import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingScreen } from '@/bookings';

export default function BookingRoute(): ReactElement {
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen id={id} params={params} />;
}
