import { type Court, type CourtGrid, type Slot, type Sport, isTooLateToBook } from '@sports-complex/contract';

export type FreeSlot = Slot & { courts: Court[] };

/** The slots still to come at which some court of the sport is free. */
export function freeSlotsOf(grid: CourtGrid, sport: Sport | undefined, now: number): FreeSlot[] {
  return grid.slots
    .map((slot, index) => ({
      ...slot,
      courts: grid.courts.filter((court) => court.sport === sport && court.statuses[index] === 'free'),
    }))
    .filter((slot) => slot.courts.length > 0 && !isTooLateToBook(slot, now, false));
}
