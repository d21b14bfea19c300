import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchScreen } from '@/matches';

export default function MatchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchScreen id={id} />;
}
