import { HOLD_MINUTES, type PayMethod } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Section, Segmented, Text } from '@/components/ui';
import { useMoney } from '@/complex';
import { useMe } from '@/session';

const OPTIONS: { value: PayMethod; label: string }[] = [
  { value: 'desk', label: 'At the desk' },
  { value: 'app', label: 'In the app' },
];

type Props = { value: PayMethod; priceCents: number; onChange: (payMethod: PayMethod) => void };

export function PaymentField({ value, priceCents, onChange }: Props): ReactElement {
  const { credit_cents } = useMe();
  const credit = useMoney()(credit_cents);
  const isShort = credit_cents < priceCents;
  return (
    <Section title="Payment">
      <Segmented label="Payment" options={OPTIONS} value={value} onChange={onChange} />
      {value === 'app' && (
        <Text variant="small" tone={isShort ? 'warning' : 'muted'}>
          {isShort
            ? `Your credit is ${credit}, which isn't enough. The slot is held for ${HOLD_MINUTES} minutes while the desk adds some.`
            : `Paid from your credit of ${credit}.`}
        </Text>
      )}
    </Section>
  );
}
