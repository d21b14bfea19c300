import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Card, Text } from '@/components/ui';

/** The largest type holds this many characters on the narrowest phone. */
const SHORT_AMOUNT = 13;

/** A screen's main amount. */
export function Figure({
  label,
  cents,
  children,
}: {
  label: string;
  cents: number;
  children?: ReactNode;
}): ReactElement {
  const amount = useMoney()(cents);
  return (
    <Card variant="primary" accessibilityLabel={label}>
      <View className="gap-0.5">
        <Text variant="label" tone="warning">
          {label}
        </Text>
        <Text variant={amount.length > SHORT_AMOUNT ? 'title' : 'display'} weight="bold" tabular>
          {amount}
        </Text>
      </View>
      {children}
    </Card>
  );
}
