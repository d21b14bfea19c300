import { type LedgerEntry, METHOD_NAMES, REASON_NAMES, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { ListRow, LoadMore, QueryState, Section, Text } from '@/components/ui';

/** Why the credit moved, where the entry's description doesn't say. */
function explain({ kind, method, reason }: LedgerEntry): string | null {
  if (kind === 'charge') return reason === 'share' ? 'Paid a share' : 'Paid';
  if (kind === 'refund') return reason ? `Refund: ${REASON_NAMES[reason].toLowerCase()}` : 'Refund';
  return method === 'none' || method === 'other' ? null : METHOD_NAMES[method];
}

function EntryRow({ entry, holder }: { entry: LedgerEntry; holder: string }): ReactElement {
  const calendar = useCalendar();
  const money = useMoney();
  const added = entry.amount_cents > 0;
  const maker = entry.made_by_name !== holder && entry.made_by_name;
  const when = [formatInstant(calendar, entry.created_at), maker].filter(Boolean).join(' · ');
  return (
    <ListRow
      dense
      title={entry.description}
      subtitle={[explain(entry), when].filter(Boolean).join('\n')}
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

type Props = { ledger: PagedQuery<LedgerEntry>; holder: string; emptyMessage: string };

export function CreditHistory({ ledger, holder, emptyMessage }: Props): ReactElement {
  return (
    <Section title="Credit history">
      <QueryState
        query={ledger}
        empty={{ icon: 'wallet-outline', title: 'No credit yet', message: emptyMessage }}
      >
        {(entries) => entries.map((entry) => <EntryRow key={entry.id} entry={entry} holder={holder} />)}
      </QueryState>
      <LoadMore query={ledger} />
    </Section>
  );
}
