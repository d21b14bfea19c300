import {
  type Grid,
  MAX_BOOKING_MINUTES,
  type Place,
  type Slot,
  type SlotStatus,
  type Span,
  isTooLateToBook,
  minutesIn,
  overlaps,
} from '@sports-complex/contract';

export function sharesSlot(a: Place, b: Place): boolean {
  return a.resource_id === b.resource_id && overlaps(a, b);
}

export function placeAt(resourceId: string, { starts_at, ends_at }: Span): Place {
  return { resource_id: resourceId, starts_at, ends_at };
}

/** The slots that make up a place, or none if the grid has no such place. */
function slotsOf(grid: Grid, place: Place): (Slot & { status: SlotStatus })[] {
  const columns = 'courts' in grid ? grid.courts : grid.kiosks;
  const statuses = columns.find(({ id }) => id === place.resource_id)?.statuses ?? [];
  const slots = statuses.flatMap((status, index) => {
    const slot = grid.slots[index];
    return slot && overlaps(slot, place) ? { ...slot, status } : [];
  });
  return slots[0]?.starts_at === place.starts_at && slots.at(-1)?.ends_at === place.ends_at ? slots : [];
}

export type PlaceState = 'free' | 'taken' | 'started' | 'not_offered';

type Asker = {
  now: number;
  asStaff?: boolean;
  /** A booking being moved is not in its own way. */
  moving?: Place;
};

export function stateOfPlace(grid: Grid, place: Place, { now, asStaff = false, moving }: Asker): PlaceState {
  const slots = slotsOf(grid, place);
  if (!slots[0]) return 'not_offered';
  if (isTooLateToBook(slots[0], now, asStaff)) return 'started';
  const isFree = slots.every(
    (slot) => slot.status === 'free' || (moving && sharesSlot(moving, placeAt(place.resource_id, slot))),
  );
  return isFree ? 'free' : 'taken';
}

/** Each length that is free from this start, shortest first. */
export function freeLengths(grid: Grid, start: Place, asker: Asker): Place[] {
  return grid.slots
    .map(({ ends_at }) => ({ resource_id: start.resource_id, starts_at: start.starts_at, ends_at }))
    .filter((place) => minutesIn(place) > 0 && minutesIn(place) <= MAX_BOOKING_MINUTES)
    .filter((place) => stateOfPlace(grid, place, asker) === 'free');
}

export function blockReasonAt(grid: Grid, place: Place): string {
  return grid.blocks.find((block) => sharesSlot(block, place))?.reason ?? 'Closed';
}
