import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WatchScreen } from '@/watches';

export default function WatchRoute(): ReactElement {
  const params = useLocalSearchParams<{ sport?: string }>();
  return <WatchScreen params={params} />;
}
