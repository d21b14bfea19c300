import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PayScreen } from '@/money';

export default function PayRoute(): ReactElement {
  const { booking_id, registration_id } = useLocalSearchParams<{
    booking_id?: string;
    registration_id?: string;
  }>();
  return <PayScreen bill={{ booking_id, registration_id }} />;
}
