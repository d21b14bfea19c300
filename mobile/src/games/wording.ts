import {
  type Calendar,
  DELETED_PLAYER_NAME,
  type Span,
  formatDay,
  formatTimes,
} from '@sports-complex/contract';

/** "Today" or "Fri 8 Jan" */
export function dayText(calendar: Calendar, span: Span, now: number): string {
  return formatDay(calendar.dateOf(span.starts_at), calendar.dateOf(now));
}

/** "Today, 19:00–20:00" or "Fri 8 Jan, 19:00–20:00" */
export function whenText(calendar: Calendar, span: Span, now: number): string {
  return `${dayText(calendar, span, now)}, ${formatTimes(calendar, span)}`;
}

function firstNameOf({ name }: { name: string }): string {
  return name.split(' ')[0] ?? name;
}

/** The first name, unless someone else in the company has it too. */
export function shortNameOf(person: { name: string }, company: readonly { name: string }[]): string {
  const namesakes = company.filter((other) => firstNameOf(other) === firstNameOf(person));
  return namesakes.length > 1 || person.name === DELETED_PLAYER_NAME ? person.name : firstNameOf(person);
}
