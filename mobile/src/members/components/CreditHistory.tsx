import { type LedgerEntry, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { ListRow, LoadMore, QueryState, Section, Text } from '@/components/ui';

function EntryRow({ entry }: { entry: LedgerEntry }): ReactElement {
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

type Props = { ledger: PagedQuery<LedgerEntry>; emptyMessage: string };

export function CreditHistory({ ledger, emptyMessage }: Props): ReactElement {
  return (
    <Section title="Credit history">
      <QueryState
        query={ledger}
        empty={{ icon: 'wallet-outline', title: 'No credit yet', message: emptyMessage }}
      >
        {(entries) => entries.map((entry) => <EntryRow key={entry.id} entry={entry} />)}
      </QueryState>
      <LoadMore query={ledger} />
    </Section>
  );
}
