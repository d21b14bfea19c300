import { METHOD_NAMES, type Member, amountToTake } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMoney } from '@/complex';
import { FormChoice, FormMoney, FormSheet, toast, useZodForm } from '@/components/ui';
import { useTopUp } from '../hooks';
import { HAND_METHODS } from './MethodChips';

const DIRECTIONS = {
  add: { sign: 1, title: 'Add credit', verb: 'Add', how: 'They paid by', noMoney: 'Nothing: a gift' },
  take: {
    sign: -1,
    title: 'Take credit off',
    verb: 'Take off',
    how: 'Out of the till as',
    noMoney: 'Nothing: a correction',
  },
};
export type Direction = keyof typeof DIRECTIONS;

export type CreditHolder = Pick<Member, 'id' | 'name' | 'credit_cents'>;

/** The sheet sets the sign, so the amount is typed without one. */
const topUpFields = z.object({ amount_cents: amountToTake, method: z.enum([...HAND_METHODS, 'none']) });

type Props = { member: CreditHolder; direction: Direction; onClose(): void };

export function TopUpSheet({ member, direction, onClose }: Props): ReactElement {
  const { sign, title, verb, how, noMoney } = DIRECTIONS[direction];
  const money = useMoney();
  const form = useZodForm(topUpFields, { amount_cents: undefined, method: 'cash' });
  const topUp = useTopUp(member.id);
  const methods = HAND_METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

  async function save({ amount_cents, method }: z.output<typeof topUpFields>): Promise<void> {
    const { name, credit_cents } = await topUp.mutateAsync({ amount_cents: sign * amount_cents, method });
    toast.success(`${name} now has ${money(credit_cents)}`);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      submitLabel={`${verb} this amount`}
      onSubmit={save}
    >
      <FormMoney
        form={form}
        name="amount_cents"
        label="Amount"
        autoFocus
        hint={`${member.name} has ${money(member.credit_cents)}.`}
      />
      <FormChoice
        form={form}
        name="method"
        label={how}
        options={[...methods, { value: 'none', label: noMoney }]}
      />
    </FormSheet>
  );
}
