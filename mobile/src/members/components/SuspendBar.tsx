import { type Member, countOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, confirm } from '@/components/ui';
import { SUSPENSION_EFFECT, canBeSuspended } from '../account-actions';
import { useSuspendMembers } from '../hooks';

type Props = { shown: Member[]; tickedIds: string[]; onChange(tickedIds: string[] | null): void };

/** Acts only on members who are on screen, so a search never hides someone who is about to be suspended. */
export function SuspendBar({ shown, tickedIds, onChange }: Props): ReactElement {
  const suspend = useSuspendMembers(() => onChange(null));
  const offeredIds = shown.filter(canBeSuspended).map(({ id }) => id);
  const ids = offeredIds.filter((id) => tickedIds.includes(id));
  const areAllTicked = ids.length > 0 && ids.length === offeredIds.length;
  const label = `Suspend ${countOf(ids.length, 'member')}`;

  async function ask(): Promise<void> {
    const question = { title: `${label}?`, message: SUSPENSION_EFFECT, confirmLabel: 'Yes, suspend' };
    if (await confirm({ ...question, destructive: true })) suspend.mutate(ids);
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label={areAllTicked ? 'Untick all' : `Tick all ${offeredIds.length} shown`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => onChange(areAllTicked ? [] : offeredIds)}
        />
        <Button
          label="Cancel"
          variant="outline"
          size="small"
          className="grow"
          onPress={() => onChange(null)}
        />
      </View>
      <Button
        label={label}
        variant="danger"
        writes
        disabled={ids.length === 0}
        loading={suspend.isPending}
        onPress={ask}
      />
    </>
  );
}
