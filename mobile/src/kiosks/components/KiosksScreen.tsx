import { KIOSK_PERIODS, type KioskGrid, countOf, formatTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { DateStrip, placeAt, sharesSlot, useKioskGrid, useShownDate } from '@/availability';
import { PlaceHeading, Price, openConfirm, useUpcomingBookings } from '@/bookings';
import { Badge, Button, Card, EmptyState, LiveDot, QueryState, Screen, Text } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';
import { playerCell } from '@/courts';
import { useIsLive } from '@/realtime';
import { useIsStaff } from '@/session';

type CardProps = { grid: KioskGrid; kiosk: KioskGrid['kiosks'][number]; move?: string };

function KioskCard({ grid, kiosk, move }: CardProps): ReactElement {
  const calendar = useCalendar();
  const price = useMoney()(kiosk.price_cents);
  const viewer = { now: useNow(), asStaff: useIsStaff() };
  const upcoming = useUpcomingBookings();
  return (
    <Card>
      <PlaceHeading type="kiosk" name={kiosk.name} aside={<Price>{price}</Price>}>
        <Text variant="small" tone="muted">
          Up to {countOf(kiosk.capacity, 'person', 'people')}
        </Text>
      </PlaceHeading>
      {grid.slots.map((slot, index) => {
        const place = placeAt(kiosk.id, slot);
        const own = upcoming?.find((booking) => sharesSlot(booking, place));
        const { look, text } = playerCell(grid, place, {
          ...viewer,
          status: kiosk.statuses[index],
          price,
          own,
        });
        const period = KIOSK_PERIODS[index]?.name;
        return (
          <View key={slot.starts_at} className="min-h-11 flex-row items-center justify-between gap-3">
            <Text tabular className="flex-1 capitalize">
              {period} · {formatTimes(calendar, slot)}
            </Text>
            {look === 'free' ? (
              <Button
                label="Reserve"
                accessibilityLabel={`Reserve ${kiosk.name}, ${period}`}
                size="small"
                variant="secondary"
                writes
                onPress={() => openConfirm(place, move)}
              />
            ) : (
              <Badge label={text} tone={look === 'filled' ? 'primary' : 'neutral'} />
            )}
          </View>
        );
      })}
    </Card>
  );
}

export function KiosksScreen({ date: linkedDate, move }: { date?: string; move?: string }): ReactElement {
  const [date, setDate] = useShownDate('kiosk', linkedDate);
  const query = useKioskGrid(date);
  const live = useIsLive();
  return (
    <Screen
      title={move ? 'Pick a new period' : 'Kiosks'}
      titleAccessory={<LiveDot live={live} />}
      header={<DateStrip type="kiosk" date={date} onChange={setDate} />}
      onRefresh={query.refetch}
    >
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
            return (
              <EmptyState icon="flame-outline" title="Closed on this day" message="Pick another day above." />
            );
          return grid.kiosks.map((kiosk) => (
            <KioskCard key={kiosk.id} grid={grid} kiosk={kiosk} move={move} />
          ));
        }}
      </QueryState>
    </Screen>
  );
}
