import type { ReactElement } from 'react';
import { Sheet, Text } from '@/components/ui';
import { CreditCheck } from './CreditCheck';
import { PayButton, type Payable } from './PayButton';

type Props = Payable & { description: string; open: boolean; onClose(): void };

export function PayPrompt({ description, open, onClose, ...payable }: Props): ReactElement {
  return (
    <Sheet
      open={open && payable.amountCents > 0}
      title="Pay from your credit"
      onClose={onClose}
      footer={<PayButton {...payable} onPaid={onClose} />}
    >
      <Text weight="semibold">{description}</Text>
      <CreditCheck amountCents={payable.amountCents} />
    </Sheet>
  );
}
