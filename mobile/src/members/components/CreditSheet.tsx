import { type Member, cents, creditChange } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useMoney } from '@/complex';
import {
  Button,
  FormError,
  FormMoney,
  Sheet,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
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

type Props = { open: boolean; member: Member; direction?: CreditDirection; onClose(): void };

export function CreditSheet({ open, member, direction = 'add', onClose }: Props): ReactElement {
  const { sign, title, verb, hint } = DIRECTIONS[direction];
  const money = useMoney();
  const form = useZodForm(amountFields, { amount_cents: undefined });
  const saving = useIsSubmitting(form);
  const change = useChangeCredit(member.id);
  const save = submitForm(form, async ({ amount_cents }) => {
    const { name, credit_cents } = await change.mutateAsync(sign * amount_cents);
    toast.success(`${name} now has ${money(credit_cents)}`);
    onClose();
  });

  return (
    <Sheet
      open={open}
      title={title}
      onClose={onClose}
      footer={<Button label={`${verb} this amount`} writes loading={saving} onPress={save} />}
    >
      <FormMoney
        form={form}
        name="amount_cents"
        label="Amount"
        hint={`${hint} ${member.name} has ${money(member.credit_cents)}.`}
      />
      <FormError form={form} />
    </Sheet>
  );
}
