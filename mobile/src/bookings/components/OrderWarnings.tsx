import {
  type Booking,
  bookingLimitMessage,
  formatTimes,
  isLengthening,
  overlaps,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCatalog } from '@/complex';
import { Button, Notice } from '@/components/ui';
import { useMe } from '@/session';
import { useUpcomingBookings } from '../hooks';
import type { Order } from '../useOrder';

/** What the member should know of their other games before they fill anything in. The server has the last word. */
export function OrderWarnings({ order: { place, moving } }: { order: Order }): ReactElement {
  const { rules, calendar } = useCatalog();
  const me = useMe();
  const games = (useUpcomingBookings() ?? []).filter(({ id, sport }) => sport !== null && id !== moving?.id);
  const counted = games.filter(({ user_id, standing_id }) => user_id === me.id && !standing_id);
  const wouldCount = !moving || (moving.standing_id !== null && !isLengthening(moving, place));
  const describe = (game: Booking): string => `${game.resource_name}, ${formatTimes(calendar, game)}`;
  const atOnce = games.filter((game) => overlaps(game, place));
  return (
    <>
      {wouldCount && me.role !== 'staff' && counted.length >= rules.max_upcoming && (
        <Notice tone="warning" message={bookingLimitMessage(rules)}>
          <Button
            label="See my bookings"
            variant="outline"
            size="small"
            onPress={() => router.push('/bookings')}
          />
        </Notice>
      )}
      {atOnce.length > 0 && (
        <Notice tone="warning" title="You have another game then" message={atOnce.map(describe).join('\n')} />
      )}
    </>
  );
}
