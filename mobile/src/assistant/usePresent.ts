import { bookingAsOf } from '@sports-complex/contract';
import { useNow } from '@/api';
import { useBooking, useUpcomingBookings } from '@/bookings';
import { useCatalog } from '@/complex';
import { useMe } from '@/session';
import type { Present } from './card-states';

/** What cards are held against. The list has only a standing booking's next weeks, so a later one is fetched. */
export function usePresent(bookingId?: string): Present {
  const now = useNow();
  const listed = useUpcomingBookings();
  const unlistedId = listed?.every(({ id }) => id !== bookingId) ? bookingId : undefined;
  const { data, isError, isLoading } = useBooking(unlistedId);
  const later = data && !isError && bookingAsOf(data, now).status === 'confirmed' ? [data] : [];
  return { catalog: useCatalog(), me: useMe(), now, upcoming: isLoading ? undefined : listed?.concat(later) };
}
