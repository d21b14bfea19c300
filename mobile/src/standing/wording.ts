import {
  type StandingBooking,
  WEEKDAY_NAMES,
  countOf,
  formatDate,
  formatLength,
  weekdayOf,
} from '@sports-complex/contract';

/** "Tuesdays" */
export function weekdaysOf(date: string): string {
  return `${WEEKDAY_NAMES[weekdayOf(date)]}s`;
}

type Weekly = Pick<StandingBooking, 'resource_name' | 'first_date' | 'time' | 'minutes'>;

/** "Padel 1 · Tuesdays at 19:00 · 1 h 30" */
export function describeWeekly({ resource_name, first_date, time, minutes }: Weekly): string {
  return `${resource_name} · ${weekdaysOf(first_date)} at ${time} · ${formatLength(minutes)}`;
}

export function describeWhatIsLeft({ weeks_left, until }: StandingBooking, today: string): string {
  if (weeks_left === 0) return 'No weeks left';
  const year = until.slice(0, 4);
  return `${countOf(weeks_left, 'week')} left, until ${formatDate(until)}${today.startsWith(year) ? '' : ` ${year}`}`;
}
