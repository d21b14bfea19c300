import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmScreen } from '@/bookings';

export default function BookRoute(): ReactElement {
  const params = useLocalSearchParams<{ move?: string }>();
  return <ConfirmScreen params={params} />;
}
