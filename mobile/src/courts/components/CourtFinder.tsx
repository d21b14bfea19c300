import type { Booking, NewWatch } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DateStrip, GridSkeleton, useCourtGrid, useShownDate } from '@/availability';
import { IconButton, LiveDot, QueryState, Screen } from '@/components/ui';
import { useCatalog } from '@/complex';
import { remember, usePreferences } from '@/lib/preferences';
import { useIsLive } from '@/realtime';
import { useMe } from '@/session';
import { WatchSheet } from '@/watches';
import { type Filters, settleFilters } from '../filters';
import { CourtFilters } from './CourtFilters';
import { OpenDay } from './OpenDay';
import { PlayerGrid } from './PlayerGrid';
import { PlayerTimes } from './PlayerTimes';
import { SuspendedNotice } from './SuspendedNotice';

const OTHER_VIEW = {
  grid: { courtsView: 'times', icon: 'time-outline', label: 'Show as a list of times' },
  times: { courtsView: 'grid', icon: 'grid-outline', label: 'Show as a grid of courts' },
} as const;

type Props = {
  linkedDate?: string;
  chosen: Filters;
  onChoose(changes: Partial<Filters>): void;
  /** The booking for which a new place is being picked. */
  moving?: Booking;
  /** Above the filters. */
  children?: ReactNode;
};

/** A day's free courts, live, as a grid or as a list of times. */
export function CourtFinder({ linkedDate, chosen, onChoose, moving, children }: Props): ReactElement {
  const view = usePreferences(({ courtsView }) => courtsView);
  const [date, setDate] = useShownDate('court', linkedDate);
  const query = useCourtGrid(date);
  // A grid that failed to catch up is not live, even with the socket open.
  const live = useIsLive() && !query.isError;
  const { role, suspended } = useMe();
  const { filters, options } = settleFilters(useCatalog(), chosen, { view, date });
  const { range, ...wanted } = filters;
  const [watched, setWatched] = useState<NewWatch>();
  const { courtsView, icon, label } = OTHER_VIEW[view];

  return (
    <Screen
      title={moving ? 'Pick a new slot' : 'Courts'}
      tab={!moving}
      wide
      scroll={false}
      backTo="/bookings"
      titleAccessory={!moving && <LiveDot live={live} />}
      actions={
        <>
          <IconButton icon={icon} label={label} onPress={() => remember({ courtsView })} />
          {!moving && (
            <IconButton
              icon="sparkles"
              tone="gold"
              label="Ask the assistant"
              onPress={() => router.push('/assistant')}
            />
          )}
        </>
      }
      header={<DateStrip date={date} onChange={setDate} {...wanted} />}
    >
      {suspended && (
        <View className="px-5 pt-3">
          <SuspendedNotice />
        </View>
      )}
      {children}
      <CourtFilters filters={filters} options={options} onChange={onChoose} />
      <QueryState query={query} skeleton={<GridSkeleton />}>
        {(grid) => (
          <OpenDay
            grid={grid}
            range={range}
            onAnyTime={() => onChoose({ range: null })}
            onAddCourt={role === 'staff' ? () => router.push('/admin/courts') : undefined}
          >
            {(slots) =>
              view === 'grid' ? (
                <PlayerGrid
                  grid={grid}
                  slots={slots}
                  filters={filters}
                  moving={moving}
                  onWatch={setWatched}
                />
              ) : (
                <PlayerTimes grid={grid} filters={filters} moving={moving} onWatch={setWatched} />
              )
            }
          </OpenDay>
        )}
      </QueryState>
      {watched && <WatchSheet wanted={watched} onClose={() => setWatched(undefined)} />}
    </Screen>
  );
}
