import { type Calendar, type Debt, formatEventTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import type { PagedQuery } from '@/api';
import { useCalendar, useMoney, useToday } from '@/complex';
import { Badge, ListRow, LoadMore, QueryState, Section, Skeleton } from '@/components/ui';

/** A debt can be old enough for its year to matter. */
function describeWhen(debt: Debt, calendar: Calendar, today: string): string {
  const year = calendar.dateOf(debt.starts_at).slice(0, 4);
  return formatEventTimes(calendar, debt) + (today.startsWith(year) ? '' : ` (${year})`);
}

type Props = { title: string; debts: PagedQuery<Debt>; withNames?: boolean; onOpen(debt: Debt): void };

/** Nothing at all when nothing is owed. */
export function DebtList({ title, debts, withNames, onOpen }: Props): ReactElement | null {
  const calendar = useCalendar();
  const money = useMoney();
  const today = useToday();
  if (debts.data?.length === 0) return null;
  return (
    <Section title={title}>
      <QueryState query={debts} skeleton={<Skeleton className="h-16" />}>
        {(items) =>
          items.map((debt) => {
            const paid = debt.price_cents - debt.due_cents;
            const lines = [
              (withNames ? `${debt.title} · ` : '') + describeWhen(debt, calendar, today),
              paid > 0 && `${money(paid)} of ${money(debt.price_cents)} is paid`,
            ].filter(Boolean);
            return (
              <ListRow
                key={debt.id}
                dense
                title={withNames ? debt.name : debt.title}
                subtitle={lines.join('\n')}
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
