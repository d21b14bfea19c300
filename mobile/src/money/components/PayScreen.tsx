import type { BillRef, OwnBill } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Button, Notice, QueryState, Screen, Text, goBack } from '@/components/ui';
import { useOwnBill } from '../hooks';
import { CreditCheck } from './CreditCheck';
import { Figure } from './Figure';
import { PayButton, type Payable } from './PayButton';

/** The member's share first, then all that is due if that is more. */
function choicesOf(bill: BillRef, { due_cents, share_due_cents }: OwnBill): Payable[] {
  return [
    ...(share_due_cents > 0 ? [{ bill, amountCents: share_due_cents, share: true }] : []),
    ...(due_cents > share_due_cents ? [{ bill, amountCents: due_cents }] : []),
  ];
}

function leave(): void {
  goBack('/credit');
}

export function PayScreen({ bill }: { bill: BillRef }): ReactElement {
  const query = useOwnBill(bill);
  const [first, second] = query.data ? choicesOf(bill, query.data) : [];
  const footer = first ? (
    <>
      <PayButton {...first} onPaid={leave} />
      {second && <PayButton {...second} isAll variant="secondary" onPaid={leave} />}
    </>
  ) : (
    query.data && <Button label="Done" variant="secondary" onPress={leave} />
  );
  return (
    <Screen title="Pay" backTo="/credit" footer={footer}>
      <QueryState query={query}>
        {({ description }) =>
          first ? (
            <>
              <Figure label={first.share ? 'Your share' : 'To pay'} cents={first.amountCents}>
                <Text>{description}</Text>
              </Figure>
              <CreditCheck amountCents={first.amountCents} />
            </>
          ) : (
            <Notice title="Nothing to pay" message={description} />
          )
        }
      </QueryState>
    </Screen>
  );
}
