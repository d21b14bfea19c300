import type { BillRef } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { QueryState, Section, Skeleton } from '@/components/ui';
import { useBill } from '../hooks';
import { PayBack } from './PayBack';
import { PaymentRow } from './PaymentRow';
import { type Share, TakeControls } from './TakeControls';

/** All that staff do with a booking's or a fee's money: take it, undo a mistake, and pay a walk-in back. */
export function TakePayment({ bill, shares = [] }: { bill: BillRef; shares?: Share[] }): ReactElement {
  return (
    <QueryState query={useBill(bill)} skeleton={<Skeleton className="h-28" />}>
      {(standing) => {
        const owedBack = standing.payments.filter(({ to_pay_back_cents }) => to_pay_back_cents > 0);
        return (
          <>
            {standing.due_cents > 0 && (
              <TakeControls
                key={bill.booking_id ?? bill.registration_id}
                bill={bill}
                standing={standing}
                shares={shares}
              />
            )}
            {bill.booking_id && owedBack.length > 0 ? (
              <PayBack bookingId={bill.booking_id} payments={owedBack} />
            ) : null}
            {standing.payments.length > 0 && (
              <Section title="Payments">
                {standing.payments.map((payment) => (
                  <PaymentRow key={payment.id} payment={payment} />
                ))}
              </Section>
            )}
          </>
        );
      }}
    </QueryState>
  );
}
