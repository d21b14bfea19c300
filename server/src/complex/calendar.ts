import { tzOffset, tzScan } from '@date-fns/tz';
import {
  type Calendar,
  DAY,
  MINUTE,
  type UtcOffset,
  createCalendar,
  toInstant,
} from '@sports-complex/contract';
import { LRUCache } from 'lru-cache';
import { malformed } from '../core/errors';

/** Clocks change only on a quarter hour, so one slow `Intl` look-up serves all of it. */
const QUARTER_HOUR = 15 * MINUTE;
const OFFSET_YEARS = 3;

const calendars = new LRUCache<string, Calendar>({
  max: 20,
  memoMethod(zone) {
    const offsets = new LRUCache<number, number>({
      max: 20_000,
      memoMethod: (quarter) => tzOffset(zone, new Date(quarter * QUARTER_HOUR)),
    });
    return createCalendar((millis) => offsets.memo(Math.floor(millis / QUARTER_HOUR)));
  },
});

export function calendarOf(zone: string): Calendar {
  return calendars.memo(zone);
}

/** `tzScan` looks once an hour, so a change on a half or quarter hour is found by stepping back. */
function exactChange(zone: string, found: Date, minutes: number): number {
  let change = found.getTime();
  while (tzOffset(zone, new Date(change - QUARTER_HOUR)) === minutes) change -= QUARTER_HOUR;
  return change;
}

/** The zone's offsets for some years either side of `now`. */
export function utcOffsetsAround(zone: string, now: number): UtcOffset[] {
  const today = Math.floor(now / DAY) * DAY;
  const start = new Date(today - OFFSET_YEARS * 365 * DAY);
  const end = new Date(today + OFFSET_YEARS * 365 * DAY);
  return [
    { from: start.toISOString(), minutes: tzOffset(zone, start) },
    ...tzScan(zone, { start, end }).map(({ date, offset }) => ({
      from: toInstant(exactChange(zone, date, offset)),
      minutes: offset,
    })),
  ];
}

/** The IANA name for a zone typed in any letter case, with spaces or underscores. */
export function knownTimeZone(typed: string, field: string): string {
  const name = typed.replaceAll(' ', '_');
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl answers some current names with older ones, such as Asia/Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    throw malformed(`"${typed}" is not a time zone. Use a name such as Europe/Lisbon.`, field);
  }
}

export function knownCurrency(code: string, field: string): string {
  if (Intl.supportedValuesOf('currency').includes(code)) return code;
  throw malformed(`"${code}" is not a currency code. Use one such as USD, EUR or BRL.`, field);
}
