import { openSpan } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { DateStrip, useKioskGrid, useShownDate } from '@/availability';
import { useBooking } from '@/bookings';
import { EmptyState, LiveDot, QueryState, Screen } from '@/components/ui';
import { useCatalog } from '@/complex';
import { SuspendedNotice } from '@/courts';
import { useIsLive } from '@/realtime';
import { useMe } from '@/session';
import { KioskCard } from './KioskCard';

export function KiosksScreen({ date: linkedDate, move }: { date?: string; move?: string }): ReactElement {
  const [date, setDate] = useShownDate('kiosk', linkedDate);
  const query = useKioskGrid(date);
  const live = useIsLive() && !query.isError;
  const moving = useBooking(move).data;
  const { suspended } = useMe();
  const whyNone = openSpan(useCatalog(), date) ? 'No kiosk period on this day' : 'Closed on this day';
  return (
    <Screen
      title={move ? 'Pick a new period' : 'Kiosks'}
      titleAccessory={<LiveDot live={live} />}
      header={<DateStrip type="kiosk" date={date} onChange={setDate} />}
      onRefresh={query.refetch}
    >
      {suspended && <SuspendedNotice />}
      <QueryState query={query}>
        {(grid) => {
          if (grid.kiosks.length === 0)
            return (
              <EmptyState
                icon="flame-outline"
                title="No kiosks yet"
                message="They appear here once the desk adds them."
              />
            );
          if (grid.slots.length === 0)
            return <EmptyState icon="flame-outline" title={whyNone} message="Pick another day above." />;
          // Until the booking is known, a tap would make a second one.
          if (move && !moving) return null;
          return grid.kiosks.map((kiosk) => (
            <KioskCard key={kiosk.id} grid={grid} kiosk={kiosk} moving={moving} />
          ));
        }}
      </QueryState>
    </Screen>
  );
}
