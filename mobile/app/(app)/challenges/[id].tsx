import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChallengeScreen } from '@/challenges';

export default function ChallengeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChallengeScreen id={id} />;
}
