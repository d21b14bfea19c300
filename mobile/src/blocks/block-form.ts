import {
  type Catalog,
  DAY,
  HOUR,
  MINUTE,
  type NewBlock,
  type Place,
  type Span,
  type Timetable,
  daySpan,
  daysOf,
  localDate,
  localTime,
  minutesIn,
  newBlock,
  openSpan,
  openingDateOf,
  overlaps,
  shiftDate,
  slotsOn,
  spanOn,
  toInstant,
} from '@sports-complex/contract';
import { z } from 'zod';

export const SHOWER_HOURS = 2;

/** Times and the last day are checked only while they are on show. */
export const blockForm = newBlock
  .pick({ resource_ids: true, reason: true, event_id: true })
  .extend({
    repeat: z.enum(['once', 'through', 'weekly']),
    date: localDate,
    last_date: z.string(),
    all_day: z.boolean(),
    from: z.string(),
    to: z.string(),
  })
  .superRefine((form, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (
      form.repeat !== 'once' &&
      !(localDate.safeParse(form.last_date).success && form.last_date > form.date)
    ) {
      refuse('last_date', 'Choose a day after the first');
    }
    for (const field of form.all_day ? [] : (['from', 'to'] as const)) {
      if (!localTime.safeParse(form[field]).success) refuse(field, 'Choose a time');
    }
  });
export type BlockForm = z.output<typeof blockForm>;

type When = Omit<BlockForm, 'resource_ids' | 'reason' | 'event_id'>;

export function whenOf(timetable: Timetable, span: Span): When {
  const { first: date, last, whole } = daysOf(timetable, span);
  const [from, to] = [timetable.calendar.timeOf(span.starts_at), timetable.calendar.timeOf(span.ends_at)];
  const isOneDay = whole ? last === date : minutesIn(span) * MINUTE <= DAY;
  const repeat = isOneDay ? 'once' : 'through';
  return { repeat, date, last_date: isOneDay ? shiftDate(date, 7) : last, all_day: whole, from, to };
}

export function blockFormFor(timetable: Timetable, date: string, place?: Place): BlockForm {
  if (place) return { resource_ids: [place.resource_id], reason: '', ...whenOf(timetable, place) };
  const last_date = shiftDate(date, 7);
  return { resource_ids: [], reason: '', repeat: 'once', date, last_date, all_day: true, from: '', to: '' };
}

export type BlockedEvent = Span & { id: string; title: string };

export function eventBlock(timetable: Timetable, event: BlockedEvent): Omit<BlockForm, 'resource_ids'> {
  return { ...whenOf(timetable, event), reason: event.title, event_id: event.id };
}

/** The uncovered courts from now, for some hours or until closing. Null when none of them is or will be open today. */
export function rainBlock(catalog: Catalog, now: number, hours = Infinity): BlockForm | null {
  const open = openSpan(catalog, openingDateOf(catalog, now));
  const resource_ids = catalog.courts.filter(({ active, covered }) => active && !covered).map(({ id }) => id);
  if (!open || Date.parse(open.ends_at) <= now || resource_ids.length === 0) return null;
  const start = Math.max(now, Date.parse(open.starts_at));
  const end = Math.min(start + hours * HOUR, Date.parse(open.ends_at));
  return {
    resource_ids,
    reason: 'Rain',
    ...whenOf(catalog, { starts_at: toInstant(start), ends_at: toInstant(end) }),
  };
}

function spanOf(timetable: Timetable, { repeat, date, last_date, all_day, from, to }: When): Span {
  if (all_day) return daySpan(timetable, date, repeat === 'through' ? last_date : date);
  const first = spanOn(timetable, date, from, to);
  if (repeat !== 'through') return first;
  const afterMidnight = timetable.calendar.instantOf(shiftDate(last_date, 1), to);
  const isStillLastDay = afterMidnight <= daySpan(timetable, last_date).ends_at;
  return { ...first, ends_at: isStillLastDay ? afterMidnight : timetable.calendar.instantOf(last_date, to) };
}

export function toNewBlock(
  timetable: Timetable,
  { resource_ids, reason, event_id, ...when }: BlockForm,
): NewBlock {
  const repeat_weekly_until = when.repeat === 'weekly' ? when.last_date : undefined;
  return { resource_ids, reason, event_id, ...spanOf(timetable, when), repeat_weekly_until };
}

/** Times at which nothing can be booked anyway are a slip of the hand. */
export function missesTheHours(timetable: Timetable, when: When): boolean {
  if (when.all_day || when.repeat === 'through') return false;
  const span = spanOf(timetable, when);
  return ![when.date, shiftDate(when.date, 1)]
    .flatMap((date) => [openSpan(timetable, date), ...slotsOn(timetable, 'kiosk', date)])
    .some((bookable) => bookable && overlaps(bookable, span));
}
