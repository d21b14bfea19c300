import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeskScreen } from '@/desk';

export default function DeskRoute(): ReactElement {
  const { date, booking } = useLocalSearchParams<{ date?: string; booking?: string }>();
  return <DeskScreen date={date} booking={booking} />;
}
