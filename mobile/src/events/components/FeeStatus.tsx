import type { ListedEvent, Registration } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useMoney } from '@/complex';
import { Text } from '@/components/ui';
import { PayButton, PayPrompt } from '@/money';
import { useMe } from '@/session';

type Props = { event: ListedEvent; registration: Registration; asksToPay?: boolean };

export function FeeStatus({ event, registration, asksToPay = false }: Props): ReactElement | null {
  const { id, user, fee_cents, paid_cents, due_cents } = registration;
  const me = useMe();
  const money = useMoney();
  const [isAsking, setIsAsking] = useState(asksToPay);
  const fee = `the ${money(fee_cents)} fee`;
  const owed = paid_cents > 0 ? `the last ${money(due_cents)} of ${fee}` : fee;
  const payable = { bill: { registration_id: id }, amountCents: due_cents };

  if (due_cents === 0)
    return paid_cents > 0 ? <Text tone="success">The {money(fee_cents)} fee is paid.</Text> : null;
  if (user.id !== me.id)
    return (
      <Text tone="muted">
        {user.name} pays {owed}.
      </Text>
    );
  return (
    <>
      <Text tone="muted">
        {me.credit_cents >= due_cents
          ? `Pay ${owed} at the desk, or here from your ${money(me.credit_cents)} of credit.`
          : `Pay ${owed} at the desk: your ${money(me.credit_cents)} of credit doesn't cover it.`}
      </Text>
      {me.credit_cents >= due_cents && <PayButton {...payable} variant="gold" size="small" />}
      <PayPrompt {...payable} description={event.title} open={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}
