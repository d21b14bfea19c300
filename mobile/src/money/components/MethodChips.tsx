import { METHOD_NAMES, type PaymentMethod } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';

/** `other` is left to outside clients, and to what was paid before methods were recorded. */
export const HAND_METHODS = ['cash', 'card', 'transfer'] as const;

type Props = {
  /** Left out where a tap takes the money at once. */
  value?: PaymentMethod | null;
  onChange(method: PaymentMethod): void;
  /** False for a walk-in. */
  hasCredit?: boolean;
  disabled?: boolean;
};

export function MethodChips({ value, onChange, hasCredit = true, disabled }: Props): ReactElement {
  const takes = value === undefined;
  return (
    <View role="group" aria-label="Paid by" className="flex-row flex-wrap gap-1.5">
      {(hasCredit ? ([...HAND_METHODS, 'credit'] as const) : HAND_METHODS).map((method) => (
        <View key={method} className="grow">
          <Chip
            label={METHOD_NAMES[method]}
            variant={takes ? 'tint' : 'plain'}
            selected={takes ? undefined : method === value}
            writes={takes}
            disabled={disabled}
            onPress={() => onChange(method)}
          />
        </View>
      ))}
    </View>
  );
}
