import {
  type Calendar,
  type NewBlock,
  type Place,
  type Span,
  type Timetable,
  localDate,
  localTime,
  newBlock,
  openSpan,
  shiftDate,
} from '@sports-complex/contract';
import { z } from 'zod';

/** Times and the last day are checked only while they are on show. */
export const blockForm = newBlock
  .pick({ resource_ids: true, reason: true })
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

type When = Omit<BlockForm, 'resource_ids' | 'reason'>;

export function whenOf(calendar: Calendar, { starts_at, ends_at }: Span): When {
  const [date, lastDate] = [calendar.dateOf(starts_at), calendar.dateOf(ends_at)];
  const [from, to] = [calendar.timeOf(starts_at), calendar.timeOf(ends_at)];
  const isOneDay = lastDate === shiftDate(date, to <= from ? 1 : 0);
  const repeat = isOneDay ? 'once' : 'through';
  return { repeat, date, last_date: isOneDay ? shiftDate(date, 7) : lastDate, all_day: false, from, to };
}

export function blockFormFor(calendar: Calendar, today: string, place?: Place): BlockForm {
  if (place) return { resource_ids: [place.resource_id], reason: '', ...whenOf(calendar, place) };
  const last_date = shiftDate(today, 7);
  return {
    resource_ids: [],
    reason: '',
    repeat: 'once',
    date: today,
    last_date,
    all_day: true,
    from: '',
    to: '',
  };
}

/** Midnight, or the closing time if the day's hours run past it. */
export function endOfDay(timetable: Timetable, date: string): string {
  const midnight = timetable.calendar.instantOf(shiftDate(date, 1), '00:00');
  const closes = openSpan(timetable, date)?.ends_at ?? midnight;
  return closes > midnight ? closes : midnight;
}

function spanOf(timetable: Timetable, { repeat, date, last_date, all_day, from, to }: When): Span {
  const lastDay = repeat === 'through' ? last_date : date;
  if (all_day) {
    return { starts_at: endOfDay(timetable, shiftDate(date, -1)), ends_at: endOfDay(timetable, lastDay) };
  }
  const endsNextDay = repeat !== 'through' && to <= from;
  return {
    starts_at: timetable.calendar.instantOf(date, from),
    ends_at: timetable.calendar.instantOf(endsNextDay ? shiftDate(date, 1) : lastDay, to),
  };
}

export function toNewBlock(timetable: Timetable, { resource_ids, reason, ...when }: BlockForm): NewBlock {
  const repeat_weekly_until = when.repeat === 'weekly' ? when.last_date : undefined;
  return { resource_ids, reason, ...spanOf(timetable, when), repeat_weekly_until };
}
