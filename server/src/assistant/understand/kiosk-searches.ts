import { KIOSK_PERIODS, openingDateOf } from '@sports-complex/contract';
import { type KioskSearch, kioskSearch } from '../request';
import type { Clause } from './clauses';
import type { Context } from './context';
import { daysReferredTo, shiftedDates } from './days-in-context';
import { KIOSK } from './intent-in-context';
import { CARRIES_ON, orderOf, resourceIdsOf } from './searches';
import { settleTime } from './when';

/** After a game that ends later than this, the evening is worth offering too. */
const LAST_CALL_FOR_LUNCH = '13:00';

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
  const from = calendar.timeOf(game.ends_at);
  const [lunch] = KIOSK_PERIODS;
  return {
    dates: [openingDateOf(timetable, game.starts_at)],
    time: { kind: 'range', from, to: from <= LAST_CALL_FOR_LUNCH ? lunch.to : null },
  };
}

/** "The big one" and "the small one". */
function kiosksBySize({ shape }: Clause, { kiosks }: Context): string[] | null {
  const sizes = kiosks.map(({ capacity }) => capacity);
  const isBig = shape.has('the (?:big|large)\\w*(?: one| kiosk| please| \\.|$)');
  if (!isBig && !shape.has('the (?:small|little)\\w*(?: one| kiosk| please| \\.|$)')) return null;
  const size = isBig ? Math.max(...sizes) : Math.min(...sizes);
  return kiosks.filter(({ capacity }) => capacity === size).map(({ id }) => id);
}

export function kioskSearchOf(clause: Clause, context: Context): KioskSearch {
  const { memory } = context;
  const isChange =
    clause.intent === 'follow_up' ||
    clause.dates.length === 0 ||
    !clause.shape.has(KIOSK) ||
    clause.shape.has(CARRIES_ON);
  const before =
    (isChange && memory.subject?.intent === 'find_kiosk' ? memory.kiosk : null) ??
    kioskSearch.parse({ intent: 'find_kiosk' });
  const game = clause.shape.has('after|afterwards?|and then|post (?:game|match)|following')
    ? afterTheGame(clause, context)
    : null;
  const sameDay = memory.subject?.intent === 'find_court' ? memory.subject.dates : before.dates;
  const dates = game?.dates ?? shiftedDates(clause, daysReferredTo(clause, context) ?? sameDay);
  const time =
    clause.time &&
    settleTime(clause.time, { timetable: context.timetable, now: context.now, dates, near: '17:00' });
  const keepsKiosk = !clause.shape.has('kiosks|any|other|another|else|cheap\\w*');
  return {
    intent: 'find_kiosk',
    dates,
    time: time ?? game?.time ?? before.time,
    people: clause.people ?? clause.number ?? before.people,
    resource_ids:
      resourceIdsOf(clause, 'kiosk') ??
      kiosksBySize(clause, context) ??
      (keepsKiosk ? before.resource_ids : null),
    order: orderOf(clause) ?? 'spread',
  };
}
