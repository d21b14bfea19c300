import { tzOffset } from '@date-fns/tz';
import {
  type Calendar,
  DAY,
  MINUTE,
  type UtcOffset,
  createCalendar,
  toInstant,
} from '@sports-complex/contract';
import { LRUCache } from 'lru-cache';

/** Clocks change only on a quarter hour, so one slow `Intl` look-up serves all of it. */
const QUARTER_HOUR = 15 * MINUTE;
const OFFSET_REACH = 3 * 365 * DAY;
/** No zone changes its clocks twice in this time. */
const SCAN_STEP = 7 * DAY;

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

function scanOffsets(zone: string, around: number): UtcOffset[] {
  const offsetAt = (millis: number): number => tzOffset(zone, new Date(millis));
  const start = around - OFFSET_REACH;
  const offsets = [{ from: toInstant(start), minutes: offsetAt(start) }];
  for (let moment = start; moment < around + OFFSET_REACH; moment += SCAN_STEP) {
    const minutes = offsetAt(moment);
    if (minutes === offsets.at(-1)?.minutes) continue;
    // The library's own scan finds only the hour, and some zones change on the half hour.
    let change = moment;
    for (const step of [DAY, QUARTER_HOUR]) while (offsetAt(change - step) === minutes) change -= step;
    offsets.push({ from: toInstant(change), minutes });
  }
  return offsets;
}

const offsetTables = new LRUCache<string, UtcOffset[]>({ max: 4 });

/** The zone's offsets for some years either side of `now`. */
export function utcOffsetsAround(zone: string, now: number): UtcOffset[] {
  const today = Math.floor(now / DAY) * DAY;
  const offsets = offsetTables.get(zone + today) ?? scanOffsets(zone, today);
  offsetTables.set(zone + today, offsets);
  return offsets;
}
