import type { BillRef } from '@sports-complex/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useMoney } from '@/complex';
import { Button } from '@/components/ui';
import { useMe } from '@/session';
import { usePay } from '../hooks';

export type Payable = { bill: BillRef; amountCents: number; share?: boolean };

type Props = Payable &
  Pick<ComponentProps<typeof Button>, 'variant' | 'size'> & {
    /** It stands beside a button for the share. */
    isAll?: boolean;
    onPaid?(): void;
  };

/** Pays the amount that it shows, or nothing. It is off while the member has too little credit. */
export function PayButton({ bill, amountCents, share, isAll, onPaid, ...look }: Props): ReactElement {
  const money = useMoney();
  const pay = usePay(onPaid);
  const part = (share && 'my share · ') || (isAll ? 'all · ' : '');
  return (
    <Button
      {...look}
      label={`Pay ${part}${money(amountCents)}`}
      writes
      disabled={useMe().credit_cents < amountCents}
      loading={pay.isPending}
      onPress={() => pay.mutate({ ...bill, share, expected_cents: amountCents })}
    />
  );
}
