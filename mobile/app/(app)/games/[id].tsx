import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JoinScreen } from '@/games';

export default function GameRoute(): ReactElement {
  const { id, code } = useLocalSearchParams<{ id: string; code?: string }>();
  return <JoinScreen id={id} code={code} />;
}
