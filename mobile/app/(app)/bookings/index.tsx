import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingsScreen } from '@/bookings';

export default function BookingsRoute(): ReactElement {
  return <BookingsScreen past={useLocalSearchParams<{ when?: string }>().when === 'past'} />;
}
