import type { MoneyReport } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useMoney } from '@/complex';
import { Badge, Card, ListRow, Section, ShortList } from '@/components/ui';
import { useDebts } from '../hooks';
import { billOf } from '../wording';
import { AmountLine } from './AmountLine';
import { DebtList } from './DebtList';
import { type OpenBill, TakeSheet } from './TakeSheet';

/** What is owed either way right now, whatever days are shown. */
export function Outstanding({ report }: { report: MoneyReport }): ReactElement {
  const money = useMoney();
  const [open, setOpen] = useState<OpenBill>();
  const aheadCents = report.owed_cents - report.overdue_cents;
  return (
    <>
      <Section title="As of now">
        <Card>
          <AmountLine
            label="Owed to you"
            cents={report.owed_cents}
            detail={
              aheadCents > 0 ? `${money(aheadCents)} of it is for games and events still to come` : undefined
            }
          />
          <AmountLine label="To pay back" cents={report.to_pay_back_cents} />
          <AmountLine label="Credit held" cents={report.credit_held_cents} />
        </Card>
      </Section>
      {report.to_pay_back.length > 0 && (
        <Section title="Walk-ins to pay back">
          <ShortList items={report.to_pay_back} first={10}>
            {({ booking_id, name, phone, description, amount_cents }) => (
              <ListRow
                key={booking_id}
                dense
                title={name}
                subtitle={[description, phone].filter(Boolean).join('\n')}
                trailing={<Badge label={money(amount_cents)} tone="danger" />}
                onPress={() => setOpen({ bill: { booking_id }, name, description })}
              />
            )}
          </ShortList>
        </Section>
      )}
      <DebtList
        title="Debts, oldest first"
        withNames
        debts={useDebts()}
        onOpen={(debt) => setOpen({ ...debt, bill: billOf(debt) })}
      />
      {open && <TakeSheet {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
