import { type DayRange, shiftDate } from '@sports-complex/contract';

const DAYS_AT_A_TIME = 92;

/** Cuts days into stretches, each read by a query of its own: the embedded database serves one at a time. */
export function stretchesOf({ from, to }: DayRange): DayRange[] {
  const stretches: DayRange[] = [];
  for (let first = from; first <= to; first = shiftDate(first, DAYS_AT_A_TIME)) {
    const last = shiftDate(first, DAYS_AT_A_TIME - 1);
    stretches.push({ from: first, to: last < to ? last : to });
  }
  return stretches;
}
