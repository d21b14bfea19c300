import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { KiosksScreen } from '@/kiosks';

export default function KiosksRoute(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; move?: string }>();
  return <KiosksScreen date={params.date} move={params.move} />;
}
