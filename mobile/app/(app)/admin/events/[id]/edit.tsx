import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditEventScreen } from '@/events';

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen id={id} />;
}
