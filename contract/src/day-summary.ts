import type { Catalog } from './complex';
import type { Grid } from './grid-changes';
import { type OfferFilter, hasOffer, resourcesFor } from './offers';

export type DayState = 'open' | 'full' | 'over' | 'closed';

/** Whether a member can still book anything on a grid's day, and if not why. A holiday is closed, not full. */
export function dayStateOf(catalog: Catalog, grid: Grid, now: number, filter: OfferFilter = {}): DayState {
  const search = { ...filter, type: 'courts' in grid ? 'court' : 'kiosk', date: grid.date, now } as const;
  if (hasOffer(catalog, grid, search)) return 'open';
  if (grid.slots.length === 0 || resourcesFor(catalog, search).length === 0) return 'closed';
  if (!hasOffer(catalog, [], search)) return 'over';
  return hasOffer(catalog, grid.blocks, search) ? 'full' : 'closed';
}
