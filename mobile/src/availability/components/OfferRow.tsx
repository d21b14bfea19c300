import { type Offer, daysBetween, formatDate, formatWeekday } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable, Text } from '@/components/ui';
import { useCalendar, useMoney, useToday } from '@/complex';

type Props = {
  offers: Offer[];
  onPick: (offer: Offer) => void;
};

/** A few free places side by side, one tap each. */
export function OfferRow({ offers, onPick }: Props): ReactElement {
  const calendar = useCalendar();
  const today = useToday();
  const money = useMoney();
  return (
    <View className="flex-row gap-2">
      {offers.map((offer) => {
        const date = calendar.dateOf(offer.starts_at);
        const format = daysBetween(today, date) < 7 ? formatWeekday : formatDate;
        const day = date === today ? 'Today' : format(date);
        const when = `${day} ${calendar.timeOf(offer.starts_at)}`;
        return (
          <Pressable
            key={offer.resource_id + offer.starts_at}
            role="button"
            aria-label={`${when}, ${offer.resource_name}, free, ${money(offer.price_cents)}`}
            onPress={() => onPick(offer)}
            className="min-h-14 flex-1 items-center justify-center rounded-control border border-primary-outline bg-white px-1 py-2 active:bg-primary-tint"
          >
            <Text variant="small" weight="bold" tone="primary" tabular className="text-center">
              {when}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={2} className="text-center">
              {offer.resource_name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
