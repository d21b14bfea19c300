import { type Booking, lengthsOf, longerOffers, minutesIn, openingDateOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { now } from '@/api';
import { useGrid } from '@/availability';
import { useCatalog } from '@/complex';
import { Chip, toast } from '@/components/ui';
import { openConfirm } from '../links';

/** Shown where the court takes a longer game than this one. */
export function ExtendChip({ booking }: { booking: Booking }): ReactElement | null {
  const catalog = useCatalog();
  const date = openingDateOf(catalog, booking.starts_at);
  const grid = useGrid('court', date).data;
  const court = catalog.courts.find(({ id }) => id === booking.resource_id);
  if (!court || Math.max(...lengthsOf(catalog, court, date)) <= minutesIn(booking)) return null;

  function extend(): void {
    const [longer] = longerOffers(catalog, grid ?? [], booking, now());
    if (longer) openConfirm(longer, booking.id);
    else toast.info(`${booking.resource_name} isn't free after ${catalog.calendar.timeOf(booking.ends_at)}.`);
  }
  return <Chip label="Extend" writes onPress={extend} />;
}
