import type { Payment, TillMethod } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useMoney } from '@/complex';
import { Button, Section, confirm } from '@/components/ui';
import { usePayBack } from '../hooks';
import { describePayment } from '../wording';

/** `payments` are those whose refund a walk-in has yet to be handed. */
export function PayBack({ bookingId, payments }: { bookingId: string; payments: Payment[] }): ReactElement {
  const money = useMoney();
  const payBack = usePayBack(bookingId);
  const parts = payments.map(({ method, to_pay_back_cents }) => ({
    method,
    amount_cents: to_pay_back_cents,
  }));
  const amount_cents = parts.reduce((sum, part) => sum + part.amount_cents, 0);
  const asPaid = parts.map((part) => describePayment(part, money)).join(' and ');

  async function ask(how: string, method?: TillMethod): Promise<void> {
    const message = "It comes out of today's till, and can't be undone.";
    if (await confirm({ title: `Have you paid back ${how}?`, message, confirmLabel: 'Yes, paid back' }))
      payBack.mutate({ method, expected_cents: amount_cents });
  }

  return (
    <Section title="To pay back">
      <Button
        label={`Pay back ${asPaid}`}
        size="small"
        writes
        loading={payBack.isPending}
        onPress={() => ask(asPaid)}
      />
      {parts.some(({ method }) => method !== 'cash') && (
        <Button
          label="Pay it back in cash instead"
          variant="ghost"
          size="small"
          writes
          disabled={payBack.isPending}
          onPress={() => ask(describePayment({ amount_cents, method: 'cash' }, money), 'cash')}
        />
      )}
    </Section>
  );
}
