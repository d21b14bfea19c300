import {
  type AssistantReply,
  SPORT_NAMES,
  type Sport,
  formatDate,
  formatLength,
  shiftDate,
} from '@sports-complex/contract';
import type { Catalog } from '../../complex';
import type { TimeWindow } from '../request';

/** The complex and the day, against which a reply is worded. */
export type Voice = { catalog: Catalog; now: number; today: string };

export type Wording = Pick<AssistantReply, 'text'> & Partial<Pick<AssistantReply, 'cards' | 'prompts'>>;

const allOf = new Intl.ListFormat('en-GB');
const anyOf = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export const listOf = (items: string[]): string => allOf.format(items);
export const eitherOf = (items: string[]): string => anyOf.format(items);
export const sentences = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
export const bullets = (lines: string[]): string => lines.map((line) => `\n• ${line}`).join('');
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
export const sportName = (sport: Sport): string =>
  sport === 'other' ? 'other sports' : SPORT_NAMES[sport].toLowerCase();

export function sportsOnOffer({ courts }: Catalog): Sport[] {
  return [...new Set(courts.filter(({ active }) => active).map(({ sport }) => sport))];
}

/** "tomorrow (Thu 11 Mar)", "on Sat 13 Mar or Sun 14 Mar", "from Mon 15 Mar to Sun 21 Mar" */
export function daysPhrase(dates: string[], today: string): string {
  const [first, last = first] = [dates[0], dates.at(-1)];
  if (!first || !last) return '';
  if (dates.length > 2 && shiftDate(first, dates.length - 1) === last)
    return `from ${formatDate(first)} to ${formatDate(last)}`;
  if (last === first && first === today) return `today (${formatDate(first)})`;
  if (last === first && first === shiftDate(today, 1)) return `tomorrow (${formatDate(first)})`;
  return `on ${eitherOf(dates.map(formatDate))}`;
}

function timePhrase(time: TimeWindow | null): string {
  if (!time) return '';
  if (time.kind === 'at') return `at ${time.from}`;
  if (time.from && time.to) return `between ${time.from} and ${time.to}`;
  return time.from ? `from ${time.from}` : time.to ? `before ${time.to}` : '';
}

/** "tomorrow (Thu 11 Mar) from 17:00 for 2 hours" */
export function whenPhrase(
  wish: { dates: string[]; time: TimeWindow | null; minutes?: number | null },
  today: string,
): string {
  return sentences(
    daysPhrase(wish.dates, today),
    timePhrase(wish.time),
    wish.minutes ? `for ${formatLength(wish.minutes)}` : '',
  );
}
