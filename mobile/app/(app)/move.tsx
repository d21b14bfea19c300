import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtsScreen } from '@/courts';

export default function MoveRoute(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; move?: string }>();
  if (!params.move) return <Redirect href="/bookings" />;
  return <CourtsScreen date={params.date} move={params.move} />;
}
