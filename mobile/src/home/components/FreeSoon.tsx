import { SPORT_NAMES, bookingRoutes } from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '@/api';
import { OfferRow, useFreshOffers } from '@/availability';
import { openConfirm } from '@/bookings';
import { QueryState, Section, Skeleton } from '@/components/ui';

export function FreeSoon(): ReactNode {
  const query = useQuery({
    queryKey: ['bookings', 'suggestions'],
    queryFn: () => call(bookingRoutes.suggestions),
  });
  const { data, refetch } = query;
  const offers = useFreshOffers(data?.items, refetch);
  if (data && offers.length === 0) return null;
  return (
    <Section title={data?.sport ? `Free soon · ${SPORT_NAMES[data.sport]}` : 'Free soon'}>
      <QueryState query={query} skeleton={<Skeleton className="h-14" />}>
        {() => <OfferRow offers={offers} onPick={(offer) => openConfirm(offer)} />}
      </QueryState>
    </Section>
  );
}
