import type { ReactElement } from 'react';
import { useMoney } from '@/complex';
import { Notice, Text } from '@/components/ui';
import { useMe } from '@/session';

/** What paying this amount would leave, or how much credit is lacking. */
export function CreditCheck({ amountCents }: { amountCents: number }): ReactElement {
  const money = useMoney();
  const { credit_cents } = useMe();
  const left = credit_cents - amountCents;
  if (left >= 0)
    return (
      <Text tone="muted">
        Paying {money(amountCents)} leaves {money(left)} of your {money(credit_cents)} of credit.
      </Text>
    );
  const message = `You have ${money(credit_cents)} of credit, ${money(-left)} too little. Pay or top up at the desk.`;
  return <Notice tone="warning" message={message} />;
}
