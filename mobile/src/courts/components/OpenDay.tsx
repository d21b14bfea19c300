import type { CourtGrid, Slot } from '@sports-complex/contract';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { type TimeRange, slotsInRange } from '@/availability';
import { EmptyState } from '@/components/ui';

type Props = {
  grid: CourtGrid;
  range: TimeRange | null;
  onAnyTime(): void;
  onAddCourt?: () => void;
  children(slots: Slot[]): ReactNode;
};

function whyEmpty({ grid, onAnyTime, onAddCourt }: Props): Omit<ComponentProps<typeof EmptyState>, 'icon'> {
  if (grid.courts.length === 0) {
    const action = onAddCourt && { label: 'Add a court', onPress: onAddCourt };
    return { title: 'No courts yet', message: 'They appear here once the desk adds them.', action };
  }
  if (grid.slots.length === 0) return { title: 'Closed on this day', message: 'Pick another day above.' };
  return { title: 'No slots in these hours', action: { label: 'Show any time', onPress: onAnyTime } };
}

/** Draws a day's slots in a time range, or says why there are none. */
export function OpenDay(props: Props): ReactNode {
  const slots = slotsInRange(props.grid.slots, props.range);
  if (slots.length > 0 && props.grid.courts.length > 0) return props.children(slots);
  return (
    <View className="w-full max-w-form self-center p-5">
      <EmptyState icon="calendar-clear-outline" {...whyEmpty(props)} />
    </View>
  );
}
