import {
  type Booking,
  SPORT_NAMES,
  type Span,
  type Sport,
  formatChoices,
  formatDate,
  formatLength,
  formatMoney,
  formatNames,
  formatTimes,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import type { Context } from '../ability';
import type { TimeWindow } from '../request';

export const sentences = (...parts: (string | null | false | 0 | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
export const bullets = (lines: string[]): string => lines.map((line) => `\n• ${line}`).join('');
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
export const sportName = (sport: Sport): string =>
  sport === 'other' ? 'other sports' : SPORT_NAMES[sport].toLowerCase();
export const money = ({ catalog }: Context, cents: number): string =>
  formatMoney(Math.round(cents), catalog.currency);
export const namesOf = (things: readonly { name: string }[]): string =>
  formatNames(things.map(({ name }) => name));

export function sportsOnOffer({ catalog }: Context): Sport[] {
  return [...new Set(catalog.courts.filter(({ active }) => active).map(({ sport }) => sport))];
}

/** "tomorrow (Thu 11 Mar)", "on Sat 13 Mar or Sun 14 Mar", "from Mon 15 Mar to Sun 21 Mar" */
export function daysPhrase({ today }: Context, dates: string[]): string {
  const [first, last = first] = [dates[0], dates.at(-1)];
  if (!first || !last) return '';
  if (dates.length > 2 && shiftDate(first, dates.length - 1) === last)
    return `from ${formatDate(first)} to ${formatDate(last)}`;
  if (dates.length > 4) return 'on those days';
  if (last === first && first === today) return `today (${formatDate(first)})`;
  if (last === first && first === shiftDate(today, 1)) return `tomorrow (${formatDate(first)})`;
  return `on ${formatChoices(dates.map(formatDate))}`;
}

function timePhrase(time: TimeWindow | null): string {
  if (!time) return '';
  if (time.kind === 'at') return `at ${time.from}`;
  if (time.from && time.to) return `between ${time.from} and ${time.to}`;
  return time.from ? `from ${time.from}` : time.to ? `before ${time.to}` : '';
}

/** "tomorrow (Thu 11 Mar) from 17:00 for 2 hours" */
export function whenPhrase(
  context: Context,
  wish: { dates: string[]; time: TimeWindow | null; minutes?: number | null },
): string {
  return sentences(
    daysPhrase(context, wish.dates),
    timePhrase(wish.time),
    wish.minutes && `for ${formatLength(wish.minutes)}`,
  );
}

/** "today (Wed 10 Mar), 19:00–20:00" */
export function spanPhrase(context: Context, span: Span): string {
  const { catalog } = context;
  return `${daysPhrase(context, [openingDateOf(catalog, span.starts_at)])}, ${formatTimes(catalog.calendar, span)}`;
}

/** "Padel 1 on Sat 13 Mar, 10:00–11:00" */
export const describe = (context: Context, booking: Span & Pick<Booking, 'resource_name'>): string =>
  `${booking.resource_name} ${spanPhrase(context, booking)}`;

/** The other members in a booking, and its guests. */
export function othersIn({ actor }: Context, { players, guests }: Booking): string {
  return formatNames([...players.filter(({ id }) => id !== actor.id).map(({ name }) => name), ...guests]);
}
