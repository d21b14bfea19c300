import { type LedgerEntry, formatInstant, paymentRoutes } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { call, invalidate, usePagedQuery } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Card, EmptyState, ListRow, LoadMore, QueryState, Screen, Section, Text } from '@/components/ui';
import { useMe } from '@/session';

function EntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const calendar = useCalendar();
  const money = useMoney();
  const added = entry.amount_cents > 0;
  return (
    <ListRow
      title={entry.description}
      subtitle={[formatInstant(calendar, entry.created_at), entry.made_by_name].filter(Boolean).join(' · ')}
      trailing={
        <View className="items-end">
          <Text weight="bold" tabular tone={added ? 'success' : 'default'}>
            {added ? '+' : '−'}
            {money(Math.abs(entry.amount_cents))}
          </Text>
          <Text variant="caption" tone="muted" tabular>
            {money(entry.balance_cents)} left
          </Text>
        </View>
      }
    />
  );
}

export function CreditScreen(): ReactNode {
  const money = useMoney();
  const { credit_cents } = useMe();
  const ledger = usePagedQuery(['me', 'credit'], (cursor) =>
    call(paymentRoutes.ledger, { query: { cursor } }),
  );
  return (
    <Screen title="Credit" backTo="/settings" onRefresh={() => invalidate('me')}>
      <Card variant="primary">
        <View className="gap-1">
          <Text variant="label" tone="warning">
            Your balance
          </Text>
          <Text variant="display">{money(credit_cents)}</Text>
          <Text variant="small" tone="muted">
            Paying in the app draws on this, and refunds return to it. Top up at the desk.
          </Text>
        </View>
      </Card>
      <Section title="History">
        <QueryState query={ledger}>
          {(entries) =>
            entries.length === 0 ? (
              <EmptyState
                icon="wallet-outline"
                title="No credit yet"
                message="Ask at the desk to add some."
              />
            ) : (
              entries.map((entry) => <EntryRow key={entry.id} entry={entry} />)
            )
          }
        </QueryState>
        <LoadMore query={ledger} />
      </Section>
    </Screen>
  );
}
