import { type ReactElement, useState } from 'react';
import { invalidate } from '@/api';
import { useMoney } from '@/complex';
import { Screen, Text } from '@/components/ui';
import { useMe } from '@/session';
import { useOwed, useOwnDebts, useOwnLedger } from '../hooks';
import { billOf } from '../wording';
import { CreditHistory } from './CreditHistory';
import { DebtList } from './DebtList';
import { Figure } from './Figure';
import { PayPrompt } from './PayPrompt';

export function CreditScreen(): ReactElement {
  const money = useMoney();
  const me = useMe();
  const debts = useOwnDebts();
  const owedCents = useOwed().data?.total_cents;
  const [openId, setOpenId] = useState<string>();
  const paying = debts.data?.find(({ id }) => id === openId);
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
        onOpen={({ id }) => setOpenId(id)}
      />
      <CreditHistory ledger={useOwnLedger()} holder={me.name} emptyMessage="Ask at the desk to add some." />
      {paying && (
        <PayPrompt
          open
          bill={billOf(paying)}
          amountCents={paying.due_cents}
          description={paying.description}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
