import type { Catalog } from './complex';
import type { Grid } from './grid-changes';
import { type OfferFilter, offersOn, resourcesFor } from './offers';
import type { Occupied } from './order';

export type DayState = 'open' | 'full' | 'over' | 'closed';

/** Whether a member can still book anything on a grid's day, and if not why. A holiday is closed, not full. */
export function dayStateOf(catalog: Catalog, grid: Grid, now: number, filter: OfferFilter = {}): DayState {
  const type = 'courts' in grid ? 'court' : 'kiosk';
  const ids = resourcesFor(catalog, { ...filter, type }).map(({ id }) => id);
  const search = { ...filter, type, minutes: filter.minutes ?? 'first_fit', date: grid.date, now } as const;
  // Court by court, since the first nearly always settles it.
  const hasOffer = (occupied: Occupied): boolean =>
    ids.some((id) => offersOn(catalog, occupied, { ...search, resource_ids: [id] }).length > 0);
  if (hasOffer(grid)) return 'open';
  if (grid.slots.length === 0 || ids.length === 0) return 'closed';
  if (!hasOffer([])) return 'over';
  return hasOffer(grid.blocks) ? 'full' : 'closed';
}
