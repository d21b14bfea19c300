import { SPORT_NAMES, bookingRoutes } from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '@/api';
import { OfferRow, useFreshOffers } from '@/availability';
import { openConfirm } from '@/bookings';
import { Section, Skeleton } from '@/components/ui';

export function FreeSoon(): ReactNode {
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['bookings', 'suggestions'],
    queryFn: () => call(bookingRoutes.suggestions),
  });
  const offers = useFreshOffers(data?.items, refetch);
  if (!isLoading && offers.length === 0) return null;
  return (
    <Section title={data?.sport ? `Free soon · ${SPORT_NAMES[data.sport]}` : 'Free soon'}>
      {isLoading ? (
        <Skeleton className="h-14" />
      ) : (
        <OfferRow offers={offers} onPick={(offer) => openConfirm(offer)} />
      )}
    </Section>
  );
}
