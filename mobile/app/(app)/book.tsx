import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConfirmScreen } from '@/bookings';

export default function BookRoute(): ReactElement {
  return <ConfirmScreen params={useLocalSearchParams()} />;
}
