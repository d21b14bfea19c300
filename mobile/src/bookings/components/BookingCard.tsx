import { type Booking, bookingAsOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCatalog } from '@/complex';
import { Badge, Card, Chip, ChipRow, Icon, Pressable, Text } from '@/components/ui';
import { whenText } from '@/games';
import { useMe } from '@/session';
import { isUpcoming } from '../booking-options';
import { companyText, paymentText, rivalOf, statusText } from '../booking-text';
import { useBookingActions } from '../useBookingActions';
import { HoldActions } from './HoldActions';
import { PlaceHeading } from './PlaceHeading';

const TONES = { held: 'gold', confirmed: 'success', completed: 'neutral', cancelled: 'danger' } as const;

/** Opens the booking's page, and has the commonest things to do at hand. */
export function BookingCard({ booking: saved }: { booking: Booking }): ReactElement {
  const { calendar, currency } = useCatalog();
  const me = useMe();
  const now = useNow();
  const booking = bookingAsOf(saved, now);
  const { result, share, again, move, quit } = useBookingActions(booking);
  const upcoming = isUpcoming(booking, now);
  const actions = (upcoming ? [result || share, move, quit] : [result, again]).filter(
    (action) => action !== false,
  );
  const rival = rivalOf(booking, me.id);
  const company = rival
    ? `Challenge against ${rival}`
    : companyText(upcoming ? booking : { ...booking, open_spots: 0 }, me.id);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(`/bookings/${booking.id}`)}
        className="active:opacity-70"
      >
        <PlaceHeading
          type={booking.resource_type}
          name={booking.resource_name}
          muted={!upcoming}
          aside={<Badge label={statusText(booking)} tone={TONES[booking.status]} />}
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-0.5">
              <Text variant="small" weight="semibold" tabular>
                {whenText(calendar, booking, now)}
              </Text>
              {company ? (
                <Text variant="small" tone="muted">
                  {company}
                </Text>
              ) : null}
              <Text variant="small" tone="muted">
                {paymentText(booking, me.id, currency)}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </View>
        </PlaceHeading>
      </Pressable>
      <HoldActions booking={booking} />
      {actions.length > 0 && (
        <ChipRow wrap>
          {actions.map(({ icon, ...action }) => (
            <Chip key={action.label} {...action} variant={icon ? 'tint' : 'plain'} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
