import type { DeskDay } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, PinnedText, Pressable } from '@/components/ui';
import { useToTell } from '../hooks';
import { byPerson } from '../panel/to-tell';
import { DayFigures } from './DayFigures';

/** On a phone: the day's figures, and the way to its lists. */
export function DayBar({ day, onPress }: { day: DeskDay; onPress(): void }): ReactElement {
  const toTell = byPerson(useToTell().data ?? []).length;
  const toPayBack = day.refunds_owed.length;
  return (
    <PinnedText>
      <Pressable
        role="button"
        accessibilityHint="Lists who owes, who is owed and who must be told"
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-2 active:opacity-70"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <DayFigures day={day} />
          {toTell > 0 && <Badge tone="danger" label={`${toTell} to tell`} />}
          {toPayBack > 0 && <Badge tone="gold" label={`${toPayBack} to pay back`} />}
        </View>
        <Icon name="chevron-up" size={18} tone="muted" />
      </Pressable>
    </PinnedText>
  );
}
