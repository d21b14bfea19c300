import {
  type Calendar,
  type NewBlock,
  type Place,
  localDate,
  localTime,
  newBlock,
  shiftDate,
} from '@sports-complex/contract';
import { z } from 'zod';

export const blockForm = newBlock.pick({ resource_ids: true, reason: true }).extend({
  date: localDate,
  from: localTime,
  to: localTime,
  repeat: z.enum(['once', 'through', 'weekly']),
  last_date: localDate,
});
export type BlockForm = z.output<typeof blockForm>;

export function blockFormFor(calendar: Calendar, today: string, place?: Place): BlockForm {
  const date = place ? calendar.dateOf(place.starts_at) : today;
  return {
    resource_ids: place ? [place.resource_id] : [],
    reason: '',
    date,
    from: place ? calendar.timeOf(place.starts_at) : '00:00',
    to: place ? calendar.timeOf(place.ends_at) : '00:00',
    repeat: 'once',
    last_date: shiftDate(date, 7),
  };
}

/** An end at or before the start is on the next day, so 00:00 to 00:00 is the whole day. */
export function toNewBlock(
  calendar: Calendar,
  { resource_ids, reason, date, from, to, repeat, last_date }: BlockForm,
): NewBlock {
  return {
    resource_ids,
    reason,
    starts_at: calendar.instantOf(date, from),
    ends_at: calendar.instantOf(shiftDate(repeat === 'through' ? last_date : date, to <= from ? 1 : 0), to),
    repeat_weekly_until: repeat === 'weekly' ? last_date : undefined,
  };
}
