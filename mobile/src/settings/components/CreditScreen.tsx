import { paymentRoutes } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { call, invalidate, usePagedQuery } from '@/api';
import { useMoney } from '@/complex';
import { Card, Screen, Text } from '@/components/ui';
import { CreditHistory } from '@/members';
import { useMe } from '@/session';

export function CreditScreen(): ReactNode {
  const money = useMoney();
  const { credit_cents } = useMe();
  const ledger = usePagedQuery(['me', 'credit'], (cursor) =>
    call(paymentRoutes.ledger, { query: { cursor } }),
  );
  return (
    <Screen title="Credit" backTo="/settings" onRefresh={() => invalidate('me')}>
      <Card variant="primary">
        <View className="gap-1">
          <Text variant="label" tone="warning">
            Your balance
          </Text>
          <Text variant="display" weight="bold" tabular>
            {money(credit_cents)}
          </Text>
          <Text variant="small" tone="muted">
            Paying in the app draws on this, and refunds return to it. Top up at the desk.
          </Text>
        </View>
      </Card>
      <CreditHistory ledger={ledger} emptyMessage="Ask at the desk to add some." />
    </Screen>
  );
}
