import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ManageEventScreen } from '@/events';

export default function ManageEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ManageEventScreen id={id} />;
}
