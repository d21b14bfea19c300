import type { Booking } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { companyText, countdownText, paymentText, rivalOf, startsInText } from '@/bookings';
import { Card, Icon, Text } from '@/components/ui';
import { useCatalog } from '@/complex';
import { whenText } from '@/games';
import { useMe } from '@/session';

/** The header doesn't scroll, so it must leave room for the page. */
const COMPACT = { maxFontSizeMultiplier: 1.3, numberOfLines: 2 };

export function NextBooking({ booking }: { booking: Booking }): ReactElement {
  const { hold_expires_at } = booking;
  const now = useNow(hold_expires_at ? 1000 : undefined);
  const { calendar, currency } = useCatalog();
  const me = useMe();
  const rival = rivalOf(booking, me.id);
  const detail = rival
    ? `Against ${rival}`
    : companyText(booking, me.id) || paymentText(booking, me.id, currency);
  return (
    <Card variant="primary" onPress={() => router.push(`/bookings/${booking.id}`)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text {...COMPACT} variant="label" tone="gold" tabular>
            {hold_expires_at
              ? `Held for ${countdownText(hold_expires_at, now)}`
              : `Next booking · ${startsInText(calendar, booking.starts_at, now)}`}
          </Text>
          <Text {...COMPACT} variant="title" tone="inverse">
            {booking.resource_name}
          </Text>
          <Text {...COMPACT} variant="small" tone="inverse" tabular>
            {whenText(calendar, booking, now)} · {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="inverse" />
      </View>
    </Card>
  );
}
