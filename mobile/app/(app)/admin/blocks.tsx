import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BlocksScreen } from '@/blocks';

export default function BlocksRoute(): ReactElement {
  const { event_id } = useLocalSearchParams<{ event_id?: string }>();
  return <BlocksScreen eventId={event_id} />;
}
