import type { Member, Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useMoney } from '@/complex';
import { Button, confirm } from '@/components/ui';
import { PlayerPicker } from '@/players';
import { useMergeMember } from '../hooks';

/** For an unclaimed account whose person has signed up afresh. */
export function MergeButton({ member }: { member: Member }): ReactElement {
  const merge = useMergeMember(member.id);
  const money = useMoney();

  async function ask(kept: Player): Promise<void> {
    const credit = member.credit_cents > 0 ? `, ${money(member.credit_cents)} of credit` : '';
    const agreed = await confirm({
      title: `Merge into the account of ${kept.name}?`,
      message: `The bookings, debts${credit} and results of member no. ${member.number} move there, and this account is closed. This can't be undone.`,
      confirmLabel: 'Merge accounts',
      destructive: true,
    });
    if (agreed) merge.mutate(kept.id);
  }

  return (
    <PlayerPicker
      label="Which account is theirs?"
      excludeIds={[member.id]}
      onPick={(kept) => void ask(kept)}
      opener={(open) => (
        <Button
          label="Merge into another account"
          variant="secondary"
          size="small"
          className="grow"
          writes
          loading={merge.isPending}
          onPress={open}
        />
      )}
    />
  );
}
