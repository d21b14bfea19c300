import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfferRow, placeAt, useNearbyOffers } from '@/availability';
import { useComplex, useToday } from '@/complex';
import { Button, Skeleton, Text } from '@/components/ui';
import { openTab } from '@/lib/open-tab';
import { type SlotCard, openCard } from '../cards';

/** The free slots nearest to one that has gone. */
export function OtherSlots({ card, date }: { card: SlotCard; date: string }): ReactElement {
  const today = useToday();
  const sport = useComplex().courts.find(({ id }) => id === card.resource_id)?.sport;
  const offers = useNearbyOffers(placeAt(card.resource_id, card), true);
  function seeAll(): void {
    if (card.type === 'reserve_kiosk') router.navigate('/kiosks');
    else openTab({ pathname: '/courts', params: { date: date < today ? today : date, sport } });
  }
  return (
    <View className="gap-1">
      {!offers && <Skeleton className="h-14" />}
      {offers?.length === 0 && (
        <Text variant="small" tone="muted" className="text-center">
          Nothing is free near that time.
        </Text>
      )}
      {offers && <OfferRow offers={offers} onPick={(offer) => openCard({ ...card, ...offer })} />}
      <Button variant="ghost" size="small" label="See all times" onPress={seeAll} />
    </View>
  );
}
