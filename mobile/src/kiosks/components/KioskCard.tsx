import {
  type Booking,
  type KioskGrid,
  type Place,
  countOf,
  formatTimes,
  isTooLateToBook,
  offersOn,
  periodsOn,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { blockReasonAt, placeAt, sharesSlot } from '@/availability';
import { PlaceHeading, Price, openConfirm, useUpcomingBookings } from '@/bookings';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useCatalog } from '@/complex';
import { priceText } from '@/courts';
import { useMe } from '@/session';

const STATUS_WORDS = { free: 'Free', held: 'Held', booked: 'Booked' };

type Props = { grid: KioskGrid; kiosk: KioskGrid['kiosks'][number]; moving?: Booking };

export function KioskCard({ grid, kiosk, moving }: Props): ReactElement {
  const catalog = useCatalog();
  const now = useNow();
  const upcoming = useUpcomingBookings();
  const { date } = grid;
  const offers = useMe().suspended
    ? []
    : offersOn(catalog, grid, { type: 'kiosk', resource_ids: [kiosk.id], date, now });

  function badgeOf(place: Place, index: number): ReactElement {
    const status = kiosk.statuses[index] ?? 'free';
    if (status === 'blocked') return <Badge label={blockReasonAt(grid, place)} />;
    if (status !== 'free' && upcoming?.some((booking) => sharesSlot(booking, place)))
      return <Badge label={status === 'held' ? 'Your hold' : 'Yours'} tone="primary" />;
    return <Badge label={isTooLateToBook(place, now, false) ? 'Past' : STATUS_WORDS[status]} />;
  }

  return (
    <Card>
      <PlaceHeading
        type="kiosk"
        name={kiosk.name}
        aside={<Price>{priceText(kiosk.price_cents, catalog.currency, moving)}</Price>}
      >
        <Text variant="small" tone="muted">
          Up to {countOf(kiosk.capacity, 'person', 'people')}
        </Text>
      </PlaceHeading>
      {grid.slots.map((slot, index) => {
        const place = placeAt(kiosk.id, slot);
        const period = periodsOn(catalog, date)[index]?.name;
        const verb = moving ? 'Move to' : 'Reserve';
        return (
          <View key={slot.starts_at} className="min-h-11 flex-row items-center justify-between gap-3">
            <Text tabular className="flex-1 capitalize">
              {period} · {formatTimes(catalog.calendar, slot)}
            </Text>
            {offers.some(({ starts_at }) => starts_at === slot.starts_at) ? (
              <Button
                label={moving ? 'Move here' : verb}
                accessibilityLabel={`${verb} ${kiosk.name}, ${period}`}
                size="small"
                variant="secondary"
                writes
                onPress={() => openConfirm(place, moving?.id)}
              />
            ) : (
              badgeOf(place, index)
            )}
          </View>
        );
      })}
    </Card>
  );
}
