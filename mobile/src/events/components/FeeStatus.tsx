import type { Registration } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWrite } from '@/api';
import { useMoney } from '@/complex';
import { Button, Notice, Text } from '@/components/ui';
import { useMe } from '@/session';
import { registrationsApi } from '../api';

export function FeeStatus({ registration }: { registration: Registration }): ReactElement | null {
  const me = useMe();
  const money = useMoney();
  const pay = useWrite(registrationsApi.pay, { outdates: ['events', 'me'] });
  const fee = money(registration.fee_cents);

  if (registration.payment_status === 'paid') return <Text tone="success">The {fee} fee is paid.</Text>;
  if (registration.payment_status !== 'pending') return null;
  if (registration.user_id !== me.id)
    return (
      <Text tone="muted">
        {registration.user.name} pays the {fee} fee.
      </Text>
    );
  return (
    <>
      <Text tone="muted">
        Pay the {fee} fee at the desk, or here from your {money(me.credit_cents)} of credit.
      </Text>
      {pay.data?.status === 'pending' && <Notice tone="warning" message={pay.data.message} />}
      <Button
        label={`Pay ${fee} in the app`}
        variant="gold"
        size="small"
        writes
        loading={pay.isPending}
        onPress={() => pay.mutate(registration.id)}
      />
    </>
  );
}
