import {
  type Place,
  type SlotStatus,
  bookableDates,
  openingDateOf,
  overlaps,
  slotsOn,
} from '@sports-complex/contract';
import { type Catalog, catalogIn } from '../complex';
import type { Write } from '../core/write';
import { loadOccupancy } from './occupancy';

/** One slot of one court or kiosk. */
type Cell = Place & { status: SlotStatus };

/** Sends `slot.changed`, with neighbouring cells of one status as one message. */
export function announceCells(tx: Write, cells: Cell[]): void {
  const runs: Cell[] = [];
  for (const { resource_id, starts_at, ends_at, status } of cells) {
    const run = runs.at(-1);
    if (run?.resource_id === resource_id && run.status === status && run.ends_at === starts_at)
      run.ends_at = ends_at;
    else runs.push({ resource_id, starts_at, ends_at, status });
  }
  for (const run of runs) tx.changeSlot(run);
}

function slotsOf(catalog: Catalog, resourceId: string, dates: Iterable<string>): Place[] {
  const resource = catalog.resources.get(resourceId);
  if (!resource?.active) return [];
  return [...dates]
    .flatMap((date) => slotsOn(catalog, resource.type, date))
    .map(({ starts_at, ends_at }) => ({ resource_id: resourceId, starts_at, ends_at }));
}

/**
 * Announces what now stands on places that bookings have left, and returns the cells that are free.
 * A cell can stay taken: a block, or a booking made under other hours, may share it.
 */
export async function announceVacated(tx: Write, places: Place[]): Promise<Place[]> {
  const catalog = await catalogIn(tx);
  const slots = places.flatMap((place) => {
    const dates = new Set([place.starts_at, place.ends_at].map((instant) => openingDateOf(catalog, instant)));
    // A kiosk's periods go by the calendar, even while yesterday's hours still run.
    dates.add(catalog.calendar.dateOf(place.starts_at));
    return slotsOf(catalog, place.resource_id, dates).filter((slot) => overlaps(slot, place));
  });
  const occupancy = await loadOccupancy(tx.db, slots, tx.now);
  const cells = slots.map((slot) => ({ ...slot, status: occupancy.statusOf(slot.resource_id, slot) }));
  announceCells(tx, cells);
  return cells.filter(({ status }) => status === 'free');
}

async function bookableCells(tx: Write, resourceIds?: string[]): Promise<Map<string, Cell>> {
  const catalog = await catalogIn(tx);
  const dates = bookableDates(catalog, tx.now);
  const rows = (resourceIds ?? [...catalog.resources.keys()]).map((id) => slotsOf(catalog, id, dates));
  const spans = rows.flatMap(([first, ...rest]) =>
    first ? { ...first, ends_at: (rest.at(-1) ?? first).ends_at } : [],
  );
  const occupancy = await loadOccupancy(tx.db, spans, tx.now);
  // A court that is given to another sport has new cells, for those who watch that sport.
  const keyOf = ({ resource_id, starts_at, ends_at }: Place): string =>
    resource_id + catalog.resources.get(resource_id)?.sport + starts_at + ends_at;
  return new Map(
    rows.flat().map((slot) => [keyOf(slot), { ...slot, status: occupancy.statusOf(slot.resource_id, slot) }]),
  );
}

/**
 * Runs a change to blocks, hours or courts, announces its effect on the bookable days, and returns the freed cells.
 * `resourceIds` are those that it can touch, when that is not all of them.
 */
export async function announceEffectOf<T>(
  tx: Write,
  change: () => Promise<T>,
  resourceIds?: string[],
): Promise<{ result: T; freed: Place[] }> {
  const before = await bookableCells(tx, resourceIds);
  const result = await change();
  const after = [...(await bookableCells(tx, resourceIds))].filter(
    ([key, cell]) => before.get(key)?.status !== cell.status,
  );
  // Cells that are new have no place in anyone's grid yet; the refetch brings them.
  announceCells(
    tx,
    after.filter(([key]) => before.has(key)).map(([, cell]) => cell),
  );
  tx.outdate('everyone', 'availability');
  return { result, freed: after.map(([, cell]) => cell).filter(({ status }) => status === 'free') };
}
