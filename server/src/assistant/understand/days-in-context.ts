import { openingDateOf, shiftDate, weekdayOf } from '@sports-complex/contract';
import type { Context } from './context';
import type { Details } from './details';

const A_WEEK_ON = 'the DAY after(?: that|(?= then| instead| please)|(?! \\w))|one after that';
const REFERS_TO_DAY =
  '(?:that|same) (?:day|date|PART)|day (?:before|after)|then|as well|before ?hand|afterwards?';

/** The days that the last answer was about: "that day" after the opening hours, an event or a booking. */
export function daysReferredTo(
  { shape }: Details,
  { memory, bookings, events, timetable }: Context,
): string[] | null {
  if (!shape.has(REFERS_TO_DAY)) return null;
  for (const request of [memory.previous, memory.subject]) {
    if (!request) continue;
    const things =
      request.intent === 'events'
        ? events.filter(({ id }) => id === memory.event_id)
        : 'which' in request
          ? bookings.filter(({ id }) => memory.booking_ids.includes(id))
          : [];
    if (things.length === 1 && !(memory.court && shape.has('then')))
      return things.map(({ starts_at }) => openingDateOf(timetable, starts_at));
    if ('dates' in request && request.dates.length > 0) return request.dates;
  }
  return null;
}

/** While next week is under discussion, "thursday" is that week's. */
function inWeekOf(before: string[], date: string): string {
  const isBeside = (day: string): boolean => [-1, 0, 1].some((days) => before.includes(shiftDate(day, days)));
  return !isBeside(date) && isBeside(shiftDate(date, 7)) ? shiftDate(date, 7) : date;
}

export function shiftedDates({ dates, namesWeekday, ruledOut, shape }: Details, before: string[]): string[] {
  const wanted = (days: string[]): string[] =>
    days.length > 1 ? days.filter((date) => !ruledOut.dates.includes(date)) : days;
  if (shape.has(A_WEEK_ON)) return before.map((date) => shiftDate(date, 7));
  const sameWeekday = dates.filter((date) => before.map(weekdayOf).includes(weekdayOf(date)));
  if (sameWeekday.length > 0 && shape.has('same day|same but|same again')) return sameWeekday;
  if (dates.length > 0) return wanted(namesWeekday ? dates.map((date) => inWeekOf(before, date)) : dates);
  if (shape.has('(?:next|following|another|other|different) day|day after'))
    return before.slice(-1).map((date) => shiftDate(date, 1));
  if (shape.has('day before|previous day')) return before.slice(0, 1).map((date) => shiftDate(date, -1));
  if (shape.has('week after')) return before.map((date) => shiftDate(date, 7));
  return shape.has('any day|whenever') ? [] : wanted(before);
}
