import { type Calendar, type Debt, formatDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Badge, ListRow, LoadMore, QueryState, Section, Skeleton } from '@/components/ui';

function describeDebt({ type, description, starts_at }: Debt, calendar: Calendar): string {
  return type === 'booking' ? description : `${description} on ${formatDate(calendar.dateOf(starts_at))}`;
}

type Props = { title: string; debts: PagedQuery<Debt>; withNames?: boolean; onOpen(debt: Debt): void };

/** Nothing at all when nothing is owed. */
export function DebtList({ title, debts, withNames, onOpen }: Props): ReactElement | null {
  const calendar = useCalendar();
  const money = useMoney();
  if (debts.data?.length === 0) return null;
  return (
    <Section title={title}>
      <QueryState query={debts} skeleton={<Skeleton className="h-16" />}>
        {(items) =>
          items.map((debt) => {
            const paid = debt.price_cents - debt.due_cents;
            const lines = [
              withNames && debt.name,
              describeDebt(debt, calendar),
              paid > 0 && `${money(paid)} of ${money(debt.price_cents)} is paid`,
            ].filter((line) => typeof line === 'string');
            return (
              <ListRow
                key={debt.id}
                dense
                title={lines[0] ?? ''}
                subtitle={lines.slice(1).join('\n')}
                trailing={<Badge label={money(debt.due_cents)} tone="gold" />}
                onPress={() => onOpen(debt)}
              />
            );
          })
        }
      </QueryState>
      <LoadMore query={debts} />
    </Section>
  );
}
