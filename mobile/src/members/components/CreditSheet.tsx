import { type Member, cents, creditChange } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMoney } from '@/complex';
import { FormMoney, FormSheet, toast, useZodForm } from '@/components/ui';
import { useChangeCredit } from '../hooks';

const DIRECTIONS = {
  add: { sign: 1, title: 'Add credit', verb: 'Add', hint: 'What they paid you.' },
  take: {
    sign: -1,
    title: 'Take credit off',
    verb: 'Take off',
    hint: 'To correct a mistake, or pay a balance out.',
  },
};
export type CreditDirection = keyof typeof DIRECTIONS;

/** The sheet sets the sign, so the amount is typed without one. */
const amountFields = z.object({ amount_cents: cents }).pipe(creditChange);

type Props = { member: Member; direction: CreditDirection; onClose(): void };

export function CreditSheet({ member, direction, onClose }: Props): ReactElement {
  const { sign, title, verb, hint } = DIRECTIONS[direction];
  const money = useMoney();
  const form = useZodForm(amountFields, { amount_cents: undefined });
  const change = useChangeCredit(member.id);

  async function save({ amount_cents }: z.output<typeof amountFields>): Promise<void> {
    const { name, credit_cents } = await change.mutateAsync(sign * amount_cents);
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
        hint={`${hint} ${member.name} has ${money(member.credit_cents)}.`}
      />
    </FormSheet>
  );
}
