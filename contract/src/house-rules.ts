import { subHours } from 'date-fns/subHours';
import { z } from 'zod';
import { MINUTE, toInstant } from './calendar';
import { line, localTime } from './fields';
import { countOf } from './wording';

function wholeNumber(unit: string, min: number, max: number): z.ZodInt {
  const message = `Give a whole number of ${unit} from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

/** A range that ends at or before its start runs on past midnight, and so 00:00–00:00 is the whole day. */
export function coversTime({ from, to }: { from: string; to: string }, time: string): boolean {
  return from < to ? from <= time && time < to : from <= time || time < to;
}

/** Ending at or before its start means ending on the next day. */
const kioskPeriod = z.object({ name: line("The period's name", 30), from: localTime, to: localTime });
type KioskPeriod = z.output<typeof kioskPeriod>;

export const MAX_KIOSK_PERIODS = 8;

function checkPeriodsApart(periods: KioskPeriod[], context: z.RefinementCtx): void {
  periods.forEach((period, index) => {
    const rival = periods
      .slice(0, index)
      .find((other) => coversTime(other, period.from) || coversTime(period, other.from));
    if (rival) {
      const message = `This overlaps ${rival.name}, ${rival.from}–${rival.to}`;
      context.addIssue({ code: 'custom', path: [index, 'from'], message });
    }
  });
}

export const houseRules = z.object({
  /** Members can book through the whole of this day after today. */
  days_ahead: wholeNumber('days', 0, 365),
  max_upcoming: wholeNumber('bookings', 1, 1000),
  cancel_notice_hours: wholeNumber('hours', 0, 720),
  /** A new booking can be cancelled for this long, whatever the notice. */
  undo_minutes: wholeNumber('minutes', 0, 1440),
  kiosk_periods: z
    .array(kioskPeriod)
    .min(1, 'Give at least one kiosk period')
    .max(MAX_KIOSK_PERIODS, `A day has ${MAX_KIOSK_PERIODS} kiosk periods at most`)
    .superRefine(checkPeriodsApart),
});
export type HouseRules = z.output<typeof houseRules>;

export const DEFAULT_RULES: HouseRules = {
  days_ahead: 14,
  max_upcoming: 3,
  cancel_notice_hours: 12,
  undo_minutes: 0,
  kiosk_periods: [
    { name: 'lunch', from: '11:00', to: '16:00' },
    { name: 'evening', from: '17:00', to: '23:00' },
  ],
};

/**
 * The last instant at which a member can cancel or move a booking that starts then.
 * `madeAt` is for a new booking only, since a move gives no new minutes to undo.
 */
export function cancelUntil(rules: HouseRules, startsAt: string, madeAt?: number): string {
  const start = Date.parse(startsAt);
  const byNotice = subHours(start, rules.cancel_notice_hours).getTime();
  if (madeAt === undefined || rules.undo_minutes === 0) return toInstant(byNotice);
  return toInstant(Math.max(byNotice, Math.min(start, madeAt + rules.undo_minutes * MINUTE)));
}

export function bookingLimitMessage({ max_upcoming }: HouseRules): string {
  return `You already have ${countOf(max_upcoming, 'upcoming court booking')}, which is the limit. Cancel one or play it first.`;
}

/** "14 days ahead", "on the day" */
export function formatDaysAhead({ days_ahead }: HouseRules): string {
  return days_ahead === 0 ? 'on the day' : `${countOf(days_ahead, 'day')} ahead`;
}
