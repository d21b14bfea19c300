import type { Debt } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useDebts, useLedgerOf } from '../hooks';
import { billOf } from '../wording';
import { CreditHistory } from './CreditHistory';
import { DebtList } from './DebtList';
import { Figure } from './Figure';
import { TakeSheet } from './TakeSheet';
import { type CreditHolder, type Direction, TopUpSheet } from './TopUpSheet';

/** A member's credit, debts and history, for staff. `children` come before the history, which can be long. */
export function MemberMoney({
  member,
  children,
}: {
  member: CreditHolder;
  children?: ReactNode;
}): ReactElement {
  const [direction, setDirection] = useState<Direction>();
  const [debt, setDebt] = useState<Debt>();
  return (
    <>
      <Figure label="Credit" cents={member.credit_cents}>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Add credit"
            variant="gold"
            size="small"
            writes
            className="grow"
            onPress={() => setDirection('add')}
          />
          <Button
            label="Take off"
            variant="outline"
            size="small"
            writes
            disabled={member.credit_cents === 0}
            className="grow"
            onPress={() => setDirection('take')}
          />
        </View>
      </Figure>
      <DebtList title="Owes" debts={useDebts(member.id)} onOpen={setDebt} />
      {children}
      <CreditHistory
        ledger={useLedgerOf(member.id)}
        holder={member.name}
        emptyMessage="Add some when they pay you."
      />
      {direction && (
        <TopUpSheet member={member} direction={direction} onClose={() => setDirection(undefined)} />
      )}
      {debt && <TakeSheet {...debt} bill={billOf(debt)} onClose={() => setDebt(undefined)} />}
    </>
  );
}
