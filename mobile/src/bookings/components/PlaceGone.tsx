import { type Place, SLOT_TAKEN_MESSAGE } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { OfferRow, type PlaceState, placeAt, useNearbyOffers } from '@/availability';
import { Notice, Skeleton } from '@/components/ui';
import { useCalendar } from '@/complex';

const TITLES = {
  taken: SLOT_TAKEN_MESSAGE,
  started: 'This slot has started',
  not_offered: 'This slot is not offered',
};

type Props = { place: Place; state: Exclude<PlaceState, 'free'>; onPick(place: Place): void };

export function PlaceGone({ place, state, onPick }: Props): ReactElement {
  const calendar = useCalendar();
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
      {offers ? (
        <OfferRow
          offers={offers}
          impliedDate={calendar.dateOf(place.starts_at)}
          onPick={(offer) => onPick(placeAt(offer.resource_id, offer))}
        />
      ) : (
        <Skeleton className="h-14" />
      )}
    </Notice>
  );
}
