import { type Calendar, type Span, shiftDate, weekdayOf } from './calendar';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Thu" */
export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[weekdayOf(date)]?.slice(0, 3) ?? '';
}

/** "Thu 7 Jan" */
export function formatDate(date: string): string {
  const day = new Date(date);
  return `${formatWeekday(date)} ${day.getUTCDate()} ${MONTH_NAMES[day.getUTCMonth()]}`;
}

/** "1 Jan 2027" */
export function formatDateWithYear(date: string): string {
  return `${formatDate(date).slice(4)} ${date.slice(0, 4)}`;
}

/** "Today", "Tomorrow" or "Thu 7 Jan" */
export function formatDay(date: string, today: string): string {
  if (date === today) return 'Today';
  return date === shiftDate(today, 1) ? 'Tomorrow' : formatDate(date);
}

/** "Thu 7 Jan, 18:00" */
export function formatInstant(calendar: Calendar, instant: string): string {
  return `${formatDate(calendar.dateOf(instant))}, ${calendar.timeOf(instant)}`;
}

/** "18:00–19:00" */
export function formatTimes(calendar: Calendar, span: Span): string {
  return `${calendar.timeOf(span.starts_at)}–${calendar.timeOf(span.ends_at)}`;
}

/** "Thu 7 Jan, 18:00–19:00" */
export function formatSpan(calendar: Calendar, span: Span): string {
  return `${formatDate(calendar.dateOf(span.starts_at))}, ${formatTimes(calendar, span)}`;
}

/** "1 spot", "4 spots" */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

/** "30 min", "1 hour", "1 h 30 min" */
export function formatLength(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? countOf(hours, 'hour') : `${hours} h ${minutes % 60} min`;
}

/** "lunch or evening", "1 hour, 1 h 30 min or 2 hours" */
export function formatChoices(choices: readonly string[]): string {
  return [choices.slice(0, -1).join(', '), choices.at(-1)].filter(Boolean).join(' or ');
}

/** "30 min", "1 h", "1 h 30": for a chip or a cell. */
export function formatShortLength(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60 || ''}`.trim();
}

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** "Every day", "Mon–Fri", "Mon, Wed, Fri–Sun" */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = WEEK_FROM_MONDAY.map((day) =>
    weekdays.includes(day) ? WEEKDAY_NAMES[day]?.slice(0, 3) : null,
  );
  if (!names.includes(null)) return 'Every day';
  const runs: string[][] = [[]];
  for (const name of names) {
    if (name) runs.at(-1)?.push(name);
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}
