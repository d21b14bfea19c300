import { SPORTS, sport as sportSchema } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { DateStrip, GridSkeleton, useCourtGrid, useShownDate } from '@/availability';
import { EmptyState, IconButton, LiveDot, QueryState, Screen } from '@/components/ui';
import { useComplex } from '@/complex';
import { remember, usePreferences } from '@/lib/preferences';
import { useIsLive } from '@/realtime';
import { useIsStaff } from '@/session';
import { slotsInRange } from '../time-range';
import { CourtFilters } from './CourtFilters';
import { PlayerGrid } from './PlayerGrid';

function Nothing(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactElement {
  return (
    <View className="w-full max-w-form self-center p-5">
      <EmptyState icon="calendar-clear-outline" {...props} />
    </View>
  );
}

/** With `move`, the same grid picks a new slot for that booking. */
type Props = { date?: string; sport?: string; move?: string };

export function CourtsScreen({ date: linkedDate, sport: linkedSport, move }: Props): ReactElement {
  const { courts } = useComplex();
  const { sport: remembered, range } = usePreferences();
  const [date, setDate] = useShownDate('court', linkedDate);
  const query = useCourtGrid(date);
  // A grid that failed to catch up is not live, even with the socket open.
  const live = useIsLive() && !query.isError;
  const isStaff = useIsStaff();
  const sports = SPORTS.filter((option) => courts.some((court) => court.active && court.sport === option));
  const sport = sports.find((option) => option === remembered) ?? null;

  useEffect(() => {
    const linked = sportSchema.safeParse(linkedSport).data;
    if (linked) remember({ sport: linked });
  }, [linkedSport]);

  return (
    <Screen
      title={move ? 'Pick a new slot' : 'Courts'}
      tab={!move}
      wide
      scroll={false}
      backTo="/bookings"
      titleAccessory={!move && <LiveDot live={live} />}
      actions={
        !move && (
          <IconButton
            icon="sparkles"
            tone="gold"
            label="Ask the assistant"
            onPress={() => router.push('/assistant')}
          />
        )
      }
      header={<DateStrip date={date} onChange={setDate} sport={sport} />}
    >
      <CourtFilters sports={sports} sport={sport} range={range} />
      <QueryState query={query} skeleton={<GridSkeleton />}>
        {(grid) => {
          const slots = slotsInRange(grid.slots, range);
          if (grid.courts.length === 0) {
            const addCourt = { label: 'Add a court', onPress: () => router.push('/admin/courts') };
            return (
              <Nothing
                title="No courts yet"
                message="They appear here once the desk adds them."
                action={isStaff ? addCourt : undefined}
              />
            );
          }
          if (grid.slots.length === 0)
            return <Nothing title="Closed on this day" message="Pick another day above." />;
          if (slots.length === 0) {
            return (
              <Nothing
                title="No slots in these hours"
                action={{ label: 'Show any time', onPress: () => remember({ range: null }) }}
              />
            );
          }
          return (
            <PlayerGrid
              grid={grid}
              columns={grid.courts.filter((court) => !sport || court.sport === sport)}
              slots={slots}
              movedId={move}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
