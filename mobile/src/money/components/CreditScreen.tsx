import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { useMoney } from '@/complex';
import { Screen, Text } from '@/components/ui';
import { useMe } from '@/session';
import { useOwed, useOwnDebts, useOwnLedger } from '../hooks';
import { CreditHistory } from './CreditHistory';
import { DebtList } from './DebtList';
import { Figure } from './Figure';

export function CreditScreen(): ReactElement {
  const money = useMoney();
  const me = useMe();
  const debts = useOwnDebts();
  const owedCents = useOwed().data?.total_cents;
  return (
    <Screen title="Credit" backTo="/settings" onRefresh={() => invalidate('me', 'money')}>
      <Figure label="Your balance" cents={me.credit_cents}>
        <Text variant="small" tone="muted">
          Paying in the app draws on this, and refunds return to it. Top up at the desk.
        </Text>
      </Figure>
      <DebtList
        title={owedCents ? `To pay · ${money(owedCents)}` : 'To pay'}
        debts={debts}
        onOpen={({ type, id }) => router.push(`/pay?${type}_id=${id}`)}
      />
      <CreditHistory ledger={useOwnLedger()} holder={me.name} emptyMessage="Ask at the desk to add some." />
    </Screen>
  );
}
