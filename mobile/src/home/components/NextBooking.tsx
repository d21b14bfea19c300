import type { Booking } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { paymentText, startsInText, whenText } from '@/bookings';
import { Card, Icon, Text } from '@/components/ui';
import { useCalendar } from '@/complex';

export function NextBooking({ booking }: { booking: Booking }): ReactElement {
  const now = useNow();
  const calendar = useCalendar();
  return (
    <Card variant="primary" onPress={() => router.push(`/bookings/${booking.id}`)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone="gold">
            Next booking · {startsInText(booking.starts_at, now)}
          </Text>
          <Text variant="title" tone="inverse">
            {booking.resource_name}
          </Text>
          <Text variant="small" tone="inverse" tabular>
            {whenText(calendar, booking, now)} · {paymentText(booking)}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="inverse" />
      </View>
    </Card>
  );
}
