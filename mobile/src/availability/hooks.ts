import {
  type CourtGrid,
  type DayState,
  type Grid,
  type KioskGrid,
  type Offer,
  type OfferFilter,
  type Place,
  type ResourceType,
  bookableDates,
  dayStateOf,
  hasOffer,
  isTooLateToBook,
} from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useNow } from '@/api';
import { useCatalog } from '@/complex';
import { onServerMessage } from '@/realtime';
import { type GridKind, type GridOf, fetchNearby, gridQuery } from './api';
import { keepGridsLive } from './live-grids';
import { sharesSlot } from './slot-state';

keepGridsLive();

export function useGrid<T extends GridKind>(type: T, date: string): UseQueryResult<GridOf<T>> {
  return useQuery(gridQuery(type, date));
}

export function useCourtGrid(date: string): UseQueryResult<CourtGrid> {
  return useGrid('court', date);
}

export function useKioskGrid(date: string): UseQueryResult<KioskGrid> {
  return useGrid('kiosk', date);
}

export function useBookableDates(): string[] {
  return bookableDates(useCatalog(), useNow());
}

/** The day on show. Until one is picked, or once it has passed, it is the first with time left for a game. */
export function useShownDate(type: ResourceType, linked?: string): [string, (date: string) => void] {
  const catalog = useCatalog();
  const now = useNow();
  const dates = bookableDates(catalog, now);
  const [picked, setPicked] = useState(linked);
  const [lastLinked, setLastLinked] = useState(linked);
  if (linked !== lastLinked) {
    setLastLinked(linked);
    if (linked) setPicked(linked);
  }
  const date =
    dates.find((date) => date === picked) ??
    dates.find((date) => hasOffer(catalog, [], { type, date, now })) ??
    catalog.calendar.dateOf(now);
  return [date, setPicked];
}

/** Loads a day's grid and keeps it live. That makes a change to it instant, and tells whether it is full. */
export function useDayState(kind: GridKind, date: string, filter: OfferFilter, enabled: boolean): DayState {
  const catalog = useCatalog();
  const now = useNow();
  const select = (grid: Grid): DayState => (enabled ? dayStateOf(catalog, grid, now, filter) : 'open');
  return useQuery({ ...gridQuery(kind, date), enabled, select }).data ?? 'open';
}

/** Looks offers up again when one of them is taken or starts, or when staff change courts or hours. */
export function useFreshOffers(offers: Offer[] | undefined, refetch: () => unknown): Offer[] {
  const now = useNow();
  const toCome = (offers ?? []).filter((offer) => !isTooLateToBook(offer, now, false));
  const someStarted = toCome.length < (offers?.length ?? 0);
  useEffect(() => {
    if (someStarted) refetch();
  }, [someStarted, refetch]);
  useEffect(() => {
    if (!offers) return;
    return onServerMessage((message) => {
      if (message.type === 'changed' && message.topics.includes('availability')) refetch();
      if (message.type !== 'slot.changed') return;
      const matters =
        message.status === 'free' ? offers.length === 0 : offers.some((offer) => sharesSlot(offer, message));
      if (matters) refetch();
    });
  }, [offers, refetch]);
  return toCome;
}

/** The free places nearest to a wanted one, or undefined until they are known. */
export function useNearbyOffers(place: Place, enabled: boolean): Offer[] | undefined {
  const { data, refetch, isFetchedAfterMount, isPaused } = useQuery({
    queryKey: ['availability', 'nearby', place],
    queryFn: () => fetchNearby(place),
    enabled,
    staleTime: 0,
    gcTime: 0,
  });
  const offers = useFreshOffers(enabled ? data : undefined, refetch);
  return enabled && (isFetchedAfterMount || isPaused) ? offers : undefined;
}
