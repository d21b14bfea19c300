import type { DeskBooking, Grid, Place, Slot } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useNow } from '@/api';
import { SlotGrid, placeAt } from '@/availability';
import { useCalendar, useMoney } from '@/complex';
import { EmptyState } from '@/components/ui';
import { type DeskCell, deskCellAt, viewOf } from '../desk-cell';
import { type DeskColumn, type DeskFilter, columnsOf } from '../desk-filter';

type Props = {
  grid: Grid;
  filter: DeskFilter;
  bookings: DeskBooking[];
  footer: ReactElement;
  onPress(cell: DeskCell, place: Place): void;
};

export function DeskGrid({ grid, filter, bookings, footer, onPress }: Props): ReactElement {
  const money = useMoney();
  const calendar = useCalendar();
  const known = { bookings, blocks: grid.blocks, now: useNow() };
  const columns = columnsOf(grid, filter);
  const cellAt = ({ id, statuses }: DeskColumn, slot: Slot, row: number): DeskCell =>
    deskCellAt(placeAt(id, slot), statuses[row], known);

  if (columns.length === 0 || grid.slots.length === 0) {
    const noun = filter === 'kiosk' ? 'kiosk' : 'court';
    return (
      <ScrollView>
        <View className="w-full max-w-form gap-5 self-center p-5">
          <EmptyState
            icon="calendar-clear-outline"
            title={columns.length === 0 ? `No ${noun}s to book` : 'Closed on this day'}
            action={
              columns.length === 0
                ? { label: `Add a ${noun}`, onPress: () => router.push(`/admin/${noun}s`) }
                : { label: 'Set opening hours', onPress: () => router.push('/admin/hours') }
            }
          />
          {footer}
        </View>
      </ScrollView>
    );
  }
  return (
    <SlotGrid
      label="The desk's day"
      columns={columns}
      slots={grid.slots}
      cellAt={(column, slot, row) => viewOf(cellAt(column, slot, row), slot, { money, calendar })}
      onPress={(column, slot, row) => onPress(cellAt(column, slot, row), placeAt(column.id, slot))}
      footer={<View className="w-full max-w-form self-center py-5 pl-4">{footer}</View>}
    />
  );
}
