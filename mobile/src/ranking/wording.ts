import { type Season, formatDate } from '@sports-complex/contract';

/** "1 Jan 2027 – 31 Dec 2027" */
export function formatSeasonDates({ starts_on, ends_on }: Season): string {
  return [starts_on, ends_on].map((date) => `${formatDate(date).slice(4)} ${date.slice(0, 4)}`).join(' – ');
}
