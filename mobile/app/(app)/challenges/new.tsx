import { instant, sport } from '@sports-complex/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChallengeComposeScreen } from '@/challenges';

export default function ChallengeComposeRoute(): ReactElement {
  const params = useLocalSearchParams<{ to?: string; sport?: string; starts_at?: string }>();
  return (
    <ChallengeComposeScreen
      to={params.to}
      sport={sport.safeParse(params.sport).data}
      startsAt={instant.safeParse(params.starts_at).data}
    />
  );
}
