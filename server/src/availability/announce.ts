import {
  type Place,
  type SlotStatus,
  type Span,
  bookableDates,
  contains,
  daySpan,
  lastBookableDate,
  openSpan,
  openingDateOf,
  overlaps,
  shiftDate,
  slotsOn,
} from '@sports-complex/contract';
import { type Catalog, catalogIn } from '../complex';
import type { Write } from '../core/write';
import { type Occupancy, type Occupant, loadOccupancy } from './occupancy';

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

/** The slots that a place overlaps. */
function slotsOf(catalog: Catalog, place: Place): Place[] {
  const resource = catalog.resources.get(place.resource_id);
  if (!resource?.active) return [];
  const slots = [];
  const last = catalog.calendar.dateOf(place.ends_at);
  // The day before may run past midnight.
  for (
    let date = shiftDate(catalog.calendar.dateOf(place.starts_at), -1);
    date <= last;
    date = shiftDate(date, 1)
  )
    slots.push(...slotsOn(catalog, resource.type, date).filter((slot) => overlaps(slot, place)));
  return slots.map(({ starts_at, ends_at }) => ({ resource_id: resource.id, starts_at, ends_at }));
}

function cellsIn(occupancy: Occupancy, slots: Place[]): Cell[] {
  return slots.map((slot) => ({ ...slot, status: occupancy.statusOf(slot.resource_id, slot) }));
}

/**
 * Announces what now stands on places that bookings have left, and returns the cells that are free.
 * A cell can stay taken: a block, or a booking made under other hours, may share it.
 */
export async function announceVacated(tx: Write, places: Place[]): Promise<Place[]> {
  const catalog = await catalogIn(tx);
  const rows = places.map((place) => slotsOf(catalog, place));
  // No `slot.changed` can take away a booking that is on no slot.
  if (rows.some((slots) => slots.length === 0)) tx.outdate('everyone', 'availability');
  const spans = rows.flatMap(([first, ...rest]) =>
    first ? { ...first, ends_at: (rest.at(-1) ?? first).ends_at } : [],
  );
  const cells = cellsIn(await loadOccupancy(tx.db, spans, tx.now), rows.flat());
  announceCells(tx, cells);
  return cells.filter(({ status }) => status === 'free');
}

/** The bookable days and what stands on them. */
type Outlook = { catalog: Catalog; span: Span; occupancy: Occupancy };

async function loadOutlook(tx: Write, resourceIds?: string[]): Promise<Outlook> {
  const catalog = await catalogIn(tx);
  const span = daySpan(catalog, openingDateOf(catalog, tx.now), lastBookableDate(catalog, tx.now));
  const places = (resourceIds ?? [...catalog.resources.keys()]).map((resource_id) => ({
    resource_id,
    ...span,
  }));
  return { catalog, span, occupancy: await loadOccupancy(tx.db, places, tx.now) };
}

function changedCells(before: Outlook, { catalog, span, occupancy }: Outlook): Cell[] {
  const keyOf = ({ id, resource_id, starts_at, ends_at }: Occupant): string =>
    id + resource_id + starts_at + ends_at;
  const onlyIn = (one: Occupancy, other: Occupancy): Occupant[] => {
    const shared = new Set(other.occupants.map(keyOf));
    return one.occupants.filter((occupant) => !shared.has(keyOf(occupant)));
  };
  const slots = [...onlyIn(before.occupancy, occupancy), ...onlyIn(occupancy, before.occupancy)]
    .map(({ resource_id, starts_at, ends_at }) => ({
      resource_id,
      starts_at: starts_at < span.starts_at ? span.starts_at : starts_at,
      ends_at: ends_at > span.ends_at ? span.ends_at : ends_at,
    }))
    .flatMap((place) => slotsOf(catalog, place));
  const distinct = new Map(slots.map((slot) => [slot.resource_id + slot.starts_at, slot]));
  const inOrder = [...distinct.keys()].sort().flatMap((key) => distinct.get(key) ?? []);
  return cellsIn(occupancy, inOrder).filter(
    (cell) => cell.status !== before.occupancy.statusOf(cell.resource_id, cell),
  );
}

/** The time that has come on sale: longer hours, and all that of a court that is new to its sport. */
function addedTime(before: Catalog, after: Catalog, now: number): Place[] {
  if (before === after) return [];
  const courts = after.courts.filter(({ active }) => active);
  return bookableDates(after, now).flatMap((date) => {
    const [wasOpen, open] = [openSpan(before, date), openSpan(after, date)];
    if (!open) return [];
    const longer = wasOpen
      ? slotsOn(after, 'court', date).filter((slot) => !contains(wasOpen, slot))
      : [open];
    return courts.flatMap(({ id, sport }) => {
      const was = before.resources.get(id);
      return (was?.active && was.sport === sport ? longer : [open]).map((span) => ({
        ...span,
        resource_id: id,
      }));
    });
  });
}

/**
 * Runs a change to blocks, hours or courts, announces its effect on the bookable days, and returns the time that
 * it may have freed. `resourceIds` are those that it can touch, when that is not all of them.
 */
export async function announceEffectOf<T>(
  tx: Write,
  change: () => Promise<T>,
  resourceIds?: string[],
): Promise<{ result: T; freed: Place[] }> {
  const before = await loadOutlook(tx, resourceIds);
  const result = await change();
  const after = await loadOutlook(tx, resourceIds);
  const cells = changedCells(before, after);
  announceCells(tx, cells);
  tx.outdate('everyone', 'availability');
  const vacated = cells.filter(({ status }) => status === 'free');
  return { result, freed: [...vacated, ...addedTime(before.catalog, after.catalog, tx.now)] };
}
