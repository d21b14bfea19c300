import {
  type Booking,
  type Catalog,
  type Court,
  type CourtGrid,
  type NewWatch,
  type Slot,
  formatShortLength,
  lengthsOf,
  resourcesFor,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { type ColumnView, SlotGrid } from '@/availability';
import { openConfirm, useUpcomingBookings } from '@/bookings';
import { Text } from '@/components/ui';
import { useCatalog, useMoney } from '@/complex';
import { useMe } from '@/session';
import { useWatches } from '@/watches';
import { type GridScene, courtCells } from '../court-cells';
import type { Filters } from '../filters';

/** The dearest hour, doubled: as long a price as a cell is likely to hold. */
function highPrice({ courts, prices }: Catalog): number {
  return 2 * Math.max(0, ...[...courts, ...prices].map(({ price_per_hour_cents }) => price_per_hour_cents));
}

function columnView(scene: GridScene, id: string): ColumnView {
  const { grid, slots } = scene;
  const court = grid.courts.find((other) => other.id === id);
  const first = grid.slots.findIndex((slot) => slot === slots[0]);
  return {
    cells: court ? courtCells(scene, court).map(({ offer, booking, span, ...view }) => view) : [],
    statuses: court?.statuses.slice(first, first + slots.length) ?? [],
    startsAt: slots[0]?.starts_at ?? '',
  };
}

type Props = {
  grid: CourtGrid;
  slots: Slot[];
  filters: Filters;
  moving?: Booking;
  onWatch(wanted: NewWatch): void;
};

export function PlayerGrid({ grid, slots, filters, moving, onWatch }: Props): ReactElement {
  const catalog = useCatalog();
  const money = useMoney();
  const now = useNow();
  const upcoming = useUpcomingBookings();
  const watches = useWatches();
  const mayBook = !useMe().suspended;
  const { minutes } = filters;
  const bookings = [...(moving ? [moving] : []), ...(upcoming ?? [])];
  const scene = { catalog, grid, slots, now, minutes, bookings, watches, moving, mayBook };

  /** What the prices under it are for. */
  function captionOf(court: Court): string {
    const length = minutes ?? court.lengths_minutes?.[0];
    const hasOneRate = !catalog.prices.some(({ court_ids }) => court_ids.includes(court.id));
    const rate = hasOneRate && `${money(court.price_per_hour_cents)} / h`;
    return [length ? formatShortLength(length) : rate, court.covered && 'Covered'].filter(Boolean).join('\n');
  }
  const columns = resourcesFor(catalog, filters)
    .filter((court) => court.type === 'court')
    .filter((court) => !minutes || lengthsOf(catalog, court, grid.date).includes(minutes))
    .map((court) => ({ id: court.id, name: court.name, caption: captionOf(court) }));

  function open(id: string, row: number): void {
    const court = grid.courts.find((other) => other.id === id);
    const cell = court && courtCells(scene, court).find((other) => other.row === row);
    if (!cell) return;
    if (cell.offer) openConfirm(cell.offer, moving?.id);
    else if (cell.booking) router.push(`/bookings/${cell.booking.id}`);
    else onWatch({ sport: court.sport, ...cell.span, minutes });
  }

  return (
    <SlotGrid
      label="Courts by time"
      columns={columns}
      slots={slots}
      opensAt={moving?.starts_at}
      longestText={moving ? 'Same price '.length : money(highPrice(catalog)).length}
      viewOf={(id) => columnView(scene, id)}
      onPress={open}
      footer={
        mayBook &&
        !moving && (
          <Text variant="small" tone="muted" className="px-5 py-3">
            Tap a booked slot to hear if it frees up
          </Text>
        )
      }
    />
  );
}
