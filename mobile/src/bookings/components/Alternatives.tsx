import { type Offer, type Place, SLOT_TAKEN_MESSAGE, isInTimeToCancel } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { type PlaceState, placeAt, useNearbyOffers } from '@/availability';
import { Button, Notice, Skeleton, Text } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';
import { whenText } from '../booking-text';

const TITLES = {
  taken: SLOT_TAKEN_MESSAGE,
  started: 'This slot has started',
  not_offered: 'This slot is not offered',
};

/** `verb` is what a tap does, such as "Book". */
type Action = { verb: string; onTake(place: Place): void };

function Alternative({ offer, verb, onTake }: Action & { offer: Offer }): ReactElement {
  const now = useNow();
  const when = whenText(useCalendar(), offer, now);
  const label = `${verb} · ${useMoney()(offer.price_cents)}`;
  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-control border border-primary-outline bg-white p-2 pl-3">
      <View className="min-w-24 flex-1">
        {/* Where it must wrap, it does so between the day and the times. */}
        <View className="flex-row flex-wrap gap-x-1.5">
          {when.split(', ').map((part) => (
            <Text key={part} variant="small" weight="bold" tabular>
              {part}
            </Text>
          ))}
        </View>
        <Text variant="caption" tone="muted">
          {offer.resource_name}
          {isInTimeToCancel(offer.starts_at, now) ? '' : " · can't be cancelled"}
        </Text>
      </View>
      <Button
        writes
        size="small"
        label={label}
        accessibilityLabel={`${label}, ${offer.resource_name}, ${when}`}
        onPress={() => onTake(placeAt(offer.resource_id, offer))}
      />
    </View>
  );
}

export type AlternativesProps = Action & { place: Place; state: Exclude<PlaceState, 'free'> };

/** Says why a place can't be had, and offers the nearest that can, one tap each. */
export function Alternatives({ place, state, ...action }: AlternativesProps): ReactElement {
  const offers = useNearbyOffers(place, true);
  return (
    <Notice
      tone="warning"
      title={TITLES[state]}
      message={
        offers?.length === 0
          ? 'Nothing near it is free. Try another day.'
          : 'These are the nearest free ones.'
      }
    >
      {!offers && <Skeleton className="h-14" />}
      {offers?.map((offer) => (
        <Alternative key={offer.resource_id + offer.starts_at} offer={offer} {...action} />
      ))}
    </Notice>
  );
}
