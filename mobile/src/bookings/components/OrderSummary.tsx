import {
  type Place,
  type Quote,
  type Resource,
  formatDate,
  formatLength,
  formatTimes,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Card, Text } from '@/components/ui';
import { dayText } from '@/games';
import { PlaceHeading, Price } from './PlaceHeading';

type Props = { resource: Resource; place: Place; quote: Quote };

/** What is being booked, with the price itemised where it crosses rates. */
export function OrderSummary({ resource, place, quote }: Props): ReactElement {
  const money = useMoney();
  const calendar = useCalendar();
  // "Today, Wed 6 Jan" leaves no doubt about the day being booked.
  const dayNames = new Set([
    dayText(calendar, place, useNow()),
    formatDate(calendar.dateOf(place.starts_at)),
  ]);
  const name = resource.type === 'court' && resource.covered ? `${resource.name} · covered` : resource.name;
  return (
    <Card>
      <PlaceHeading type={resource.type} name={name} aside={<Price>{money(quote.price_cents)}</Price>}>
        <Text variant="small" weight="semibold" tabular>
          {[...dayNames].join(', ')} ·{' '}
          <Text variant="small" weight="semibold" tabular className="web:whitespace-nowrap">
            {formatTimes(calendar, place)}
          </Text>
        </Text>
      </PlaceHeading>
      {quote.lines.length > 1 && (
        <View className="gap-1 border-t border-line pt-3">
          {quote.lines.map(({ minutes, label, price_per_hour_cents, amount_cents }, index) => (
            <View key={index} className="flex-row justify-between gap-3">
              <Text variant="small" tone="muted" className="shrink">
                {formatLength(minutes)} at {money(price_per_hour_cents)} an hour{label ? ` · ${label}` : ''}
              </Text>
              <Text variant="small" tone="muted" tabular>
                {money(amount_cents)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
