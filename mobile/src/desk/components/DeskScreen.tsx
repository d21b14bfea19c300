import { type Block, type Place, type StaffBooking, openingDateOf } from '@sports-complex/contract';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { SIDE_MENU_WIDTH } from '@/admin-menu';
import { useNow } from '@/api';
import { BlockSheet, LiftBlockSheet } from '@/blocks';
import { useCatalog } from '@/complex';
import { Button, IconButton, LiveDot, QueryState, Screen, Sheet, useIsWide } from '@/components/ui';
import { useIsLive } from '@/realtime';
import { useChosenBooking, useDeskDay } from '../hooks';
import { BookingPanel } from '../panel/BookingPanel';
import { DayLists } from '../panel/DayLists';
import { PANEL_WIDTH, SidePanel } from '../panel/SidePanel';
import { DayBoard } from '../timeline/DayBoard';
import type { ColumnFilter } from '../timeline/layout';
import type { Subject } from '../timeline/tiles';
import { type DeskLink, useDeskView } from '../useDeskView';
import { type Lifted, useMover } from '../useMover';
import { SearchField, SearchResults, SearchSheet } from './BookingSearch';
import { DayBar } from './DayBar';
import { DayFigures } from './DayFigures';
import { DayPicker } from './DayPicker';
import { MoveBar } from './MoveBar';
import { NewBookingSheet } from './NewBookingSheet';

/** In less, the day's figures go under the timeline. */
const ROOMY_TOOLBAR = 900;

type Task =
  | { kind: 'book'; place: Place }
  | { kind: 'block'; place?: Place }
  | { kind: 'lift'; block: Block }
  | { kind: 'search' | 'lists' };

export function DeskScreen(link: DeskLink): ReactElement {
  const [catalog, now, isLive, isWide] = [useCatalog(), useNow(), useIsLive(), useIsWide()];
  const isFocused = useIsFocused();
  const width = useWindowDimensions().width - (isWide ? SIDE_MENU_WIDTH + PANEL_WIDTH : 0);
  const hasRoomyToolbar = isWide && width >= ROOMY_TOOLBAR;
  const { date, today, chosenId, showDay, choose } = useDeskView(link);
  const dayQuery = useDeskDay(date);
  const day = dayQuery.data;
  const scene = day && { catalog, day, now };
  const chosen = useChosenBooking(chosenId, day);
  const mover = useMover();
  const [filter, setFilter] = useState<ColumnFilter>('all');
  const [typed, setTyped] = useState('');
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const resource = task?.kind === 'book' ? catalog.resources.get(task.place.resource_id) : undefined;

  function block(place?: Place): void {
    setTask({ kind: 'block', place });
    // Makes room for the list of those to tell.
    choose(null);
  }

  function open(booking: StaffBooking): void {
    choose(booking);
    if (filter !== (booking.sport ?? 'kiosk')) setFilter('all');
    setTyped('');
    close();
  }

  function openFound(booking: StaffBooking): void {
    showDay(openingDateOf(catalog, booking.starts_at));
    open(booking);
  }

  function press(subject: Subject): void {
    if (subject.kind === 'free') setTask({ kind: 'book', place: subject.place });
    if (subject.kind === 'block') setTask({ kind: 'lift', block: subject.block });
    if (subject.kind === 'booking') open(subject.booking);
    if (subject.kind === 'destination') mover.move(subject.booking, subject.place);
  }

  function lift(lifted: Lifted | null): void {
    mover.lift(lifted);
    // On a phone the booking's sheet would cover the timeline.
    if (lifted) choose(isWide ? lifted.booking : null);
  }

  const picker = <DayPicker date={date} today={today} showDay={showDay} />;
  const lists = day && <DayLists day={day} onOpen={open} />;
  const panel = chosen && (
    <BookingPanel
      key={chosen.id}
      booking={chosen}
      scene={scene}
      isMoving={mover.isBusy}
      onLift={() => lift({ booking: chosen })}
      onResize={(place) => {
        mover.move(chosen, place);
        if (!isWide) choose(null);
      }}
    />
  );

  return (
    <Screen
      title="Desk"
      wide
      ownToolbar
      scroll={false}
      backTo="/admin"
      titleAccessory={<LiveDot live={isLive} />}
      header={picker}
      actions={
        <>
          <IconButton icon="search" label="Find a booking" onPress={() => setTask({ kind: 'search' })} />
          <IconButton icon="ban-outline" label="Block courts" onPress={() => block()} />
        </>
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {isWide && (
            <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-2">
              {picker}
              <View className="grow basis-[150px]">
                <SearchField typed={typed} onType={setTyped} onOpen={openFound} />
              </View>
              {!isLive && <LiveDot live={false} />}
              {day && hasRoomyToolbar && <DayFigures day={day} />}
              <Button label="Block courts" size="small" variant="secondary" onPress={() => block()} />
            </View>
          )}
          {scene ? (
            <DayBoard
              scene={scene}
              width={width}
              filter={filter}
              onFilter={setFilter}
              chosenId={mover.lifted?.booking.id ?? chosenId}
              lifted={mover.lifted}
              landing={mover.landing}
              onPress={press}
              onLift={lift}
            />
          ) : (
            <View className="w-full max-w-form flex-1 self-center p-5">
              <QueryState query={dayQuery}>{() => null}</QueryState>
            </View>
          )}
          <MoveBar mover={mover} />
          {day && !hasRoomyToolbar && (
            <DayBar day={day} onPress={() => (isWide ? choose(null) : setTask({ kind: 'lists' }))} />
          )}
        </View>
        {isWide &&
          (typed.trim() ? (
            <SidePanel title="On all days" onClose={() => setTyped('')}>
              <SearchResults typed={typed} onOpen={openFound} />
            </SidePanel>
          ) : (
            <SidePanel
              key={chosenId}
              title={chosen?.player_name ?? 'The day'}
              onClose={chosen && (() => choose(null))}
            >
              {panel ?? lists}
            </SidePanel>
          ))}
      </View>
      {!isWide && isFocused && chosen && (
        <Sheet open tall title={chosen.player_name} onClose={() => choose(null)}>
          {panel}
        </Sheet>
      )}
      {task?.kind === 'lists' && (
        <Sheet open title="The day" onClose={close}>
          {lists}
        </Sheet>
      )}
      {task?.kind === 'search' && <SearchSheet onOpen={openFound} onClose={close} />}
      {task?.kind === 'book' && scene && resource && (
        <NewBookingSheet
          scene={scene}
          resource={resource}
          start={task.place}
          onBlock={block}
          onClose={close}
        />
      )}
      {task?.kind === 'block' && <BlockSheet date={date} place={task.place} onClose={close} />}
      {task?.kind === 'lift' && <LiftBlockSheet block={task.block} date={date} onClose={close} />}
    </Screen>
  );
}
