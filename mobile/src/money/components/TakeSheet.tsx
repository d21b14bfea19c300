import type { BillRef } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Sheet, Text } from '@/components/ui';
import { TakePayment } from './TakePayment';

export type OpenBill = { bill: BillRef; name: string; description: string };

/** Open while it is mounted. It stays open after a payment, which can then be undone. */
export function TakeSheet({
  bill,
  name,
  description,
  onClose,
}: OpenBill & { onClose(): void }): ReactElement {
  return (
    <Sheet open title={name} onClose={onClose}>
      <Text tone="muted">{description}</Text>
      <TakePayment bill={bill} />
    </Sheet>
  );
}
