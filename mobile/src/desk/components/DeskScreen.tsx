import {
  type Block,
  type DeskBooking,
  type Place,
  localDate,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useGrid, useTimetable } from '@/availability';
import { IconButton, LiveDot, QueryState, Screen, Sheet, useIsWide } from '@/components/ui';
import { useIsLive } from '@/realtime';
import { useDeskDay } from '../api';
import type { DeskCell } from '../desk-cell';
import type { DeskFilter } from '../desk-filter';
import { BlockSheet } from './BlockSheet';
import { BookingSheet } from './BookingSheet';
import { DayAccounts } from './DayAccounts';
import { DeskGrid } from './DeskGrid';
import { DeskToolbar } from './DeskToolbar';
import { FindBookingSheet } from './FindBookingSheet';
import { LiftBlockSheet } from './LiftBlockSheet';
import { NewBookingSheet } from './NewBookingSheet';
import { TakingsBar } from './Takings';

type Task =
  | { kind: 'book' | 'block'; place: Place }
  | { kind: 'booking'; id: string }
  | { kind: 'lift'; block: Block }
  | { kind: 'find' | 'accounts' };

/** With no `date` it follows the day that is running, across midnight too. */
export function DeskScreen({ date: linked }: { date?: string }): ReactElement {
  const live = useIsLive();
  const isWide = useIsWide();
  const today = openingDateOf(useTimetable(), useNow());
  const [picked, setPicked] = useState(localDate.safeParse(linked).data);
  const [filter, setFilter] = useState<DeskFilter>('court');
  const [task, setTask] = useState<Task>();
  const date = picked ?? today;
  const type = filter === 'kiosk' ? 'kiosk' : 'court';
  const grid = useGrid(type, date);
  const day = useDeskDay(date);
  // Loaded ahead, so that a step or a switch needs no wait.
  useGrid(type, shiftDate(date, 1));
  useGrid(type, shiftDate(date, -1));
  useGrid('kiosk', date);

  const bookings = day.data?.bookings ?? [];
  const opened = task?.kind === 'booking' ? bookings.find(({ id }) => id === task.id) : undefined;
  const close = (): void => setTask(undefined);
  const openBooking = ({ id }: DeskBooking): void => setTask({ kind: 'booking', id });
  const block = (place: Place): void => setTask({ kind: 'block', place });

  function show(chosen: string): void {
    const date = chosen === today ? undefined : chosen;
    setPicked(date);
    router.setParams({ date });
  }

  function open(cell: DeskCell, place: Place): void {
    if (cell.kind === 'free') setTask({ kind: 'book', place });
    if (cell.kind === 'booking') openBooking(cell.booking);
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
        <DeskToolbar
          date={date}
          today={today}
          filter={filter}
          onDate={show}
          onFilter={setFilter}
          onFind={() => setTask({ kind: 'find' })}
        />
      }
    >
      <View className={grid.data && day.data ? 'flex-1 pt-2' : 'w-full max-w-form flex-1 self-center p-5'}>
        <QueryState query={grid}>
          {(shown) => (
            <QueryState query={day}>
              {(accounts) => (
                <DeskGrid
                  grid={shown}
                  filter={filter}
                  bookings={bookings}
                  onPress={open}
                  footer={<DayAccounts day={accounts} onOpen={openBooking} />}
                />
              )}
            </QueryState>
          )}
        </QueryState>
      </View>
      {isWide && day.data && <TakingsBar day={day.data} onList={() => setTask({ kind: 'accounts' })} />}
      {task?.kind === 'accounts' && day.data && (
        <Sheet open title="Who owes" onClose={close}>
          <DayAccounts day={day.data} onOpen={openBooking} />
        </Sheet>
      )}
      {task?.kind === 'book' && grid.data && (
        <NewBookingSheet grid={grid.data} type={type} start={task.place} onBlock={block} onClose={close} />
      )}
      {task?.kind === 'block' && <BlockSheet place={task.place} onClose={close} />}
      {task?.kind === 'lift' && <LiftBlockSheet block={task.block} onClose={close} />}
      {task?.kind === 'find' && (
        <FindBookingSheet date={date} day={day} onOpen={openBooking} onClose={close} />
      )}
      {opened && <BookingSheet booking={opened} onBlock={block} onClose={close} />}
    </Screen>
  );
}
