import { openingDateOf } from '@sports-complex/contract';
import { type KioskSearch, kioskSearch } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { CARRIES_ON, orderOf, resourceIdsOf, shiftedDates } from './searches';
import { settleTime } from './when';

/** For "a barbecue after": the end of the game that was offered or asked for, or else of the next booked. */
function afterTheGame(
  { dates }: Clause,
  { memory, bookings, timetable, calendar }: Context,
): Pick<KioskSearch, 'dates' | 'time'> | null {
  const isThatDay = (date: string): boolean => dates.length === 0 || dates.includes(date);
  const courts = bookings.filter((booking) => booking.resource_type === 'court');
  const spokenOf = [
    ...memory.offered.filter((card) => card.type === 'book_court' || card.type === 'move_booking'),
    ...courts.filter(({ id }) => memory.booking_ids.includes(id)),
  ];
  const game = [...spokenOf, ...courts].find(({ starts_at }) =>
    isThatDay(openingDateOf(timetable, starts_at)),
  );
  if (!game) return null;
  return {
    dates: [openingDateOf(timetable, game.starts_at)],
    time: { kind: 'range', from: calendar.timeOf(game.ends_at), to: null },
  };
}

export function kioskSearchOf(clause: Clause, context: Context): KioskSearch {
  const { memory } = context;
  const isChange = clause.intent === 'follow_up' || clause.dates.length === 0 || clause.shape.has(CARRIES_ON);
  const before =
    (isChange && memory.subject?.intent === 'find_kiosk' ? memory.kiosk : null) ??
    kioskSearch.parse({ intent: 'find_kiosk' });
  const game = clause.shape.has('after|afterwards?|and then|post (?:game|match)|following')
    ? afterTheGame(clause, context)
    : null;
  const sameDay = memory.subject?.intent === 'find_court' ? memory.subject.dates : before.dates;
  const dates = game?.dates ?? shiftedDates(clause, sameDay);
  const time =
    clause.time &&
    settleTime(clause.time, { timetable: context.timetable, now: context.now, dates, near: '17:00' });
  const keepsKiosk = !clause.shape.has('kiosks|any|other|another|else|bigger|smaller|cheap\\w*');
  return {
    intent: 'find_kiosk',
    dates,
    time: time ?? game?.time ?? before.time,
    people: clause.people ?? clause.number ?? before.people,
    resource_ids: resourceIdsOf(clause, 'kiosk') ?? (keepsKiosk ? before.resource_ids : null),
    order: orderOf(clause) ?? 'spread',
  };
}
