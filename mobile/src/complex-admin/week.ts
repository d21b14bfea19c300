import { type OpeningHours, WEEK_FROM_MONDAY, formatLength } from '@sports-complex/contract';

export const DAY_GROUPS = ['day', 'weekdays', 'weekend', 'week'] as const;
type DayGroup = (typeof DAY_GROUPS)[number];

type DayHours = Omit<OpeningHours, 'weekday'>;

export function weekdaysIn(group: DayGroup, weekday: number): number[] {
  return { day: [weekday], weekdays: [1, 2, 3, 4, 5], weekend: [6, 0], week: WEEK_FROM_MONDAY }[group];
}

/** The week with these days given new hours, or closed. */
export function withHours(week: OpeningHours[], weekdays: number[], hours: DayHours | null): OpeningHours[] {
  const others = week.filter(({ weekday }) => !weekdays.includes(weekday));
  if (!hours) return others;
  const { opens, closes, slot_minutes } = hours;
  return [...others, ...weekdays.map((weekday) => ({ weekday, opens, closes, slot_minutes }))];
}

export function describeHours(hours: DayHours | undefined): string {
  if (!hours) return 'Closed';
  const nextDay = hours.closes <= hours.opens && hours.closes !== '00:00' ? ' next day' : '';
  return `${hours.opens}–${hours.closes}${nextDay} · slots of ${formatLength(hours.slot_minutes)}`;
}
