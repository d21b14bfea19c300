import {
  type Block,
  type Place,
  type ResourceType,
  type SlotStatus,
  formatDate,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { GridSkeleton, SlotGrid, placeAt, useGrid, useTimetable } from '@/availability';
import {
  Button,
  DateField,
  EmptyState,
  IconButton,
  LiveDot,
  QueryState,
  Screen,
  Segmented,
  Sheet,
  Text,
} from '@/components/ui';
import { useMoney } from '@/complex';
import { useIsLive } from '@/realtime';
import { useDeskDay } from '../api';
import { type DeskCell, deskCellAt, viewOf } from '../desk-cell';
import { BlockSheet } from './BlockSheet';
import { BookingSheet } from './BookingSheet';
import { DayAccounts } from './DayAccounts';
import { LiftBlockSheet } from './LiftBlockSheet';
import { NewBookingSheet } from './NewBookingSheet';

const TYPES: { value: ResourceType; label: string }[] = [
  { value: 'court', label: 'Courts' },
  { value: 'kiosk', label: 'Kiosks' },
];

type Task =
  | { kind: 'book' | 'close'; place: Place }
  | { kind: 'booking'; id: string }
  | { kind: 'lift'; block: Block }
  | { kind: 'date' };

export function DeskScreen(): ReactElement {
  const now = useNow();
  const money = useMoney();
  const live = useIsLive();
  const today = openingDateOf(useTimetable(), now);
  const [picked, setPicked] = useState<string>();
  const [type, setType] = useState<ResourceType>('court');
  const [task, setTask] = useState<Task>();
  const date = picked ?? today;
  const grid = useGrid(type, date);
  const day = useDeskDay(date);
  const close = (): void => setTask(undefined);
  const openBooking =
    task?.kind === 'booking' ? day.data?.bookings.find(({ id }) => id === task.id) : undefined;

  function open(cell: DeskCell, place: Place): void {
    if (cell.kind === 'free') setTask({ kind: 'book', place });
    if (cell.kind === 'booking') setTask({ kind: 'booking', id: cell.booking.id });
    if (cell.kind === 'block') setTask({ kind: 'lift', block: cell.block });
  }

  return (
    <Screen
      title="Desk"
      wide
      scroll={false}
      backTo="/admin"
      titleAccessory={<LiveDot live={live} />}
      actions={<IconButton icon="ban-outline" label="Blocks" onPress={() => router.push('/admin/blocks')} />}
      header={
        <View className="w-full max-w-md flex-row items-center gap-2 self-center">
          <IconButton icon="chevron-back" label="Day before" onPress={() => setPicked(shiftDate(date, -1))} />
          <Text variant="heading" className="flex-1 text-center">
            {date === today ? `Today, ${formatDate(date)}` : formatDate(date)}
          </Text>
          <IconButton
            icon="calendar-outline"
            label="Choose a day"
            onPress={() => setTask({ kind: 'date' })}
          />
          <IconButton
            icon="chevron-forward"
            label="Day after"
            onPress={() => setPicked(shiftDate(date, 1))}
          />
        </View>
      }
    >
      <View className="w-full max-w-md self-center px-5 py-3">
        <Segmented label="Show" options={TYPES} value={type} onChange={setType} />
      </View>
      <QueryState query={grid} skeleton={<GridSkeleton />}>
        {(shown) => {
          const columns: { id: string; name: string; statuses: SlotStatus[] }[] =
            'courts' in shown ? shown.courts : shown.kiosks;
          const known = { bookings: day.data?.bookings ?? [], blocks: shown.blocks, now };
          const accounts = (
            <QueryState query={day}>
              {(data) => <DayAccounts day={data} onOpen={({ id }) => setTask({ kind: 'booking', id })} />}
            </QueryState>
          );
          if (columns.length === 0 || shown.slots.length === 0) {
            return (
              <View className="p-5">
                <EmptyState
                  icon="calendar-clear-outline"
                  title={columns.length === 0 ? `No ${type}s yet` : 'Closed on this day'}
                  action={
                    columns.length === 0
                      ? { label: `Add a ${type}`, onPress: () => router.push(`/admin/${type}s`) }
                      : { label: 'Set opening hours', onPress: () => router.push('/admin/hours') }
                  }
                />
              </View>
            );
          }
          if (!day.data) return day.isLoading ? <GridSkeleton /> : accounts;
          return (
            <SlotGrid
              label="The desk's day"
              columns={columns}
              slots={shown.slots}
              cellAt={({ id, statuses }, slot, row) =>
                viewOf(deskCellAt(placeAt(id, slot), statuses[row], known), money)
              }
              onPress={({ id, statuses }, slot, row) =>
                open(deskCellAt(placeAt(id, slot), statuses[row], known), placeAt(id, slot))
              }
              footer={accounts}
            />
          );
        }}
      </QueryState>
      {task?.kind === 'book' && grid.data && (
        <NewBookingSheet
          grid={grid.data}
          type={type}
          start={task.place}
          onBlock={(place) => setTask({ kind: 'close', place })}
          onClose={close}
        />
      )}
      {task?.kind === 'close' && <BlockSheet place={task.place} onClose={close} />}
      {task?.kind === 'lift' && <LiftBlockSheet block={task.block} onClose={close} />}
      {openBooking && (
        <BookingSheet
          booking={openBooking}
          onBlock={(place) => setTask({ kind: 'close', place })}
          onClose={close}
        />
      )}
      <Sheet
        open={task?.kind === 'date'}
        title="Choose a day"
        onClose={close}
        footer={<Button label="Show this day" onPress={close} />}
      >
        <DateField label="Day" value={date} onChange={(chosen) => chosen && setPicked(chosen)} />
      </Sheet>
    </Screen>
  );
}
