import { METHOD_NAMES, type PaymentMethod } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui';

/** `other` is left to outside clients, and to what was paid before methods were recorded. */
export const HAND_METHODS = ['cash', 'card', 'transfer'] as const;

type Props = { hasCredit: boolean; disabled: boolean; onTake(method: PaymentMethod): void };

export function MethodChips({ hasCredit, disabled, onTake }: Props): ReactElement {
  return (
    <View role="group" aria-label="Paid by" className="flex-row flex-wrap gap-1.5">
      {(hasCredit ? ([...HAND_METHODS, 'credit'] as const) : HAND_METHODS).map((method) => (
        <View key={method} className="grow">
          <Chip
            label={METHOD_NAMES[method]}
            variant="tint"
            writes
            disabled={disabled}
            onPress={() => onTake(method)}
          />
        </View>
      ))}
    </View>
  );
}
