import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventScreen } from '@/events';

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen id={id} />;
}
