import {
  type Offer,
  type OrderRefusal,
  SLOT_TAKEN_MESSAGE,
  cancelUntil,
  toInstant,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useNearbyOffers } from '@/availability';
import { useCatalog } from '@/complex';
import { Button, Notice, Sheet, Skeleton, Text } from '@/components/ui';
import { whenText } from '@/games';
import { WatchChoice } from '@/watches';
import type { Order } from '../useOrder';

function Alternative({ offer, order }: { offer: Offer; order: Order }): ReactElement {
  const { calendar, rules } = useCatalog();
  const now = useNow();
  const when = whenText(calendar, offer, now);
  const label = order.labelFor(offer.price_cents);
  const madeAt = order.moving ? Date.parse(order.moving.created_at) : now;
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
          {toInstant(now) <= cancelUntil(rules, offer.starts_at, madeAt) ? '' : " · can't be cancelled"}
        </Text>
      </View>
      <Button
        writes
        size="small"
        label={label}
        accessibilityLabel={`${label}, ${offer.resource_name}, ${when}`}
        onPress={() => order.send(offer, offer.price_cents)}
      />
    </View>
  );
}

function WatchButton({ order: { place, resource } }: { order: Order }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  if (!resource.sport) return null;
  return (
    <>
      <Button
        label="Watch this time"
        icon="notifications-outline"
        variant="outline"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title="Watch this time" onClose={close}>
        <WatchChoice
          wanted={{ sport: resource.sport, starts_at: place.starts_at, ends_at: place.ends_at }}
          onDone={close}
        />
      </Sheet>
    </>
  );
}

export type AlternativesProps = {
  order: Order;
  refusal: OrderRefusal;
  /** False for a place that was asked for blind, and so may have been taken long ago. */
  wasOffered: boolean;
};

/** Says why a place can't be had, and offers the nearest that can, one tap each. */
export function Alternatives({ order, refusal, wasOffered }: AlternativesProps): ReactElement {
  const offers = useNearbyOffers(order.place, true);
  const isTaken = refusal.code === 'slot_taken';
  const takenTitle = wasOffered ? SLOT_TAKEN_MESSAGE : `${order.resource.name} isn't free then`;
  const advice =
    offers?.length === 0 ? 'Nothing near it is free. Try another day.' : 'These are the nearest free ones.';
  return (
    <Notice
      tone="warning"
      title={isTaken ? takenTitle : 'This time is not offered'}
      message={isTaken ? advice : `${refusal.message} ${advice}`}
    >
      {!offers && <Skeleton className="h-14" />}
      {offers?.map((offer) => (
        <Alternative key={offer.resource_id + offer.starts_at} offer={offer} order={order} />
      ))}
      {isTaken && <WatchButton order={order} />}
    </Notice>
  );
}
