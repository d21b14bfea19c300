import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Text } from '@/components/ui';

/** A long amount moves under its label rather than be cut. */
export function AmountLine({
  label,
  cents,
  detail,
}: {
  label: string;
  cents: number;
  detail?: string;
}): ReactElement {
  const money = useMoney();
  return (
    <View role="group" aria-label={label}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text weight="bold" tabular className="ml-auto">
          {money(cents)}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="muted" tabular>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
