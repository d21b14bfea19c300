import { type NewWatch, SPORT_NAMES, formatLength } from '@sports-complex/contract';

/** "Padel", "Padel, 2 hours" */
export function watchTitle({ sport, minutes }: NewWatch): string {
  return minutes ? `${SPORT_NAMES[sport]}, ${formatLength(minutes)}` : SPORT_NAMES[sport];
}
