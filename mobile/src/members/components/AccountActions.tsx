import type { Member } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Section, confirm } from '@/components/ui';
import { type AccountAction, accountActionsFor } from '../account-actions';
import { useUpdateMember } from '../hooks';
import { MergeButton } from './MergeButton';

export function AccountActions({ member }: { member: Member }): ReactElement {
  const update = useUpdateMember(member.id);

  async function apply({ label, question, message, destructive, changes }: AccountAction): Promise<void> {
    if (
      await confirm({ title: question, message, confirmLabel: `Yes, ${label.toLowerCase()}`, destructive })
    ) {
      update.mutate(changes);
    }
  }

  return (
    <Section title="Account">
      <View className="flex-row flex-wrap gap-2.5">
        {!member.claimed && <MergeButton member={member} />}
        {accountActionsFor(member).map((action) => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.destructive ? 'danger' : 'secondary'}
            size="small"
            className="grow"
            writes
            disabled={update.isPending}
            onPress={() => apply(action)}
          />
        ))}
      </View>
    </Section>
  );
}
