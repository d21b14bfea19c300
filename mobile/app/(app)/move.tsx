import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveScreen } from '@/courts';

export default function MoveRoute(): ReactElement {
  const { move } = useLocalSearchParams<{ move?: string }>();
  return move ? <MoveScreen id={move} /> : <Redirect href="/bookings" />;
}
