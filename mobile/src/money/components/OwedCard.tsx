import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCalendar, useMoney, useToday } from '@/complex';
import { ListRow } from '@/components/ui';
import { useOwed } from '../hooks';

/** Shown only once a day has gone by unpaid: paying on arrival is no cause for a reminder. */
export function OwedCard(): ReactElement | null {
  const calendar = useCalendar();
  const money = useMoney();
  const today = useToday();
  const owed = useOwed().data;
  if (!owed?.items[0] || calendar.dateOf(owed.items[0].starts_at) >= today) return null;
  return (
    <ListRow
      variant="highlight"
      icon="wallet-outline"
      title={`${money(owed.total_cents)} to pay`}
      subtitle="Pay from your credit, or at the desk."
      onPress={() => router.push('/credit')}
    />
  );
}
