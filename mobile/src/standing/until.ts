import { type StandingBooking, localDate, shiftDate } from '@sports-complex/contract';
import { z } from 'zod';

const USUAL_WEEKS = 13;

export const TERMS = [
  { label: 'A month', weeks: 4 },
  { label: '3 months', weeks: USUAL_WEEKS },
  { label: '6 months', weeks: 26 },
  { label: 'A year', weeks: 52 },
];

export const untilForm = z.object({ until: localDate });

const FEW_WEEKS = 2;

export function isDueToRenew({ weeks_left, ended }: StandingBooking): boolean {
  return weeks_left <= FEW_WEEKS && !ended;
}

let lastChosen = '';

/** A season's games are entered one after another, and end together. */
export function rememberUntil(until: string): void {
  lastChosen = until;
}

export function usualUntil(from: string): string {
  return lastChosen >= shiftDate(from, 7) ? lastChosen : shiftDate(from, 7 * USUAL_WEEKS);
}
