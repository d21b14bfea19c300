import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoneyScreen } from '@/money';

export default function MoneyRoute(): ReactElement {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return <MoneyScreen key={`${from} ${to}`} from={from} to={to} />;
}
