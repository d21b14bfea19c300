import type { CourtGrid, KioskGrid } from './availability';
import { isTooLateToBook } from './booking-rules';
import type { Sport } from './sports';

export type DaySummary = { date: string; state: 'open' | 'full' | 'over' | 'closed'; free_slots: number };

/** Whether a player can still book anything on a grid's day. `sport` narrows a grid of courts. */
export function summariseDay(grid: CourtGrid | KioskGrid, now: number, sport?: Sport | null): DaySummary {
  const { date, slots } = grid;
  const first = slots.findIndex((slot) => !isTooLateToBook(slot, now, false));
  if (first < 0) return { date, state: slots.length === 0 ? 'closed' : 'over', free_slots: 0 };
  const columns =
    'courts' in grid ? grid.courts.filter((court) => !sport || court.sport === sport) : grid.kiosks;
  const free_slots = columns
    .flatMap(({ statuses }) => statuses.slice(first))
    .filter((status) => status === 'free').length;
  return { date, state: free_slots === 0 ? 'full' : 'open', free_slots };
}
