import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtsScreen } from '@/courts';

export default function CourtsRoute(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; sport?: string }>();
  return <CourtsScreen date={params.date} sport={params.sport} />;
}
