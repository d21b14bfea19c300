import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CodeScreen } from '@/auth';

export default function CodeRoute(): ReactNode {
  return <CodeScreen email={useLocalSearchParams<{ email?: string }>().email} />;
}
