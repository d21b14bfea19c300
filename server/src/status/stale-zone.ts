import { type Calendar, DAY, HOUR, MINUTE, createCalendar } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { keepWallClockTimes } from '../complex-admin';
import type { Services } from '../core/services';
import { Write, write } from '../core/write';

const DAYS_COMPARED = 400;

function calendarOfNode(timeZone: string): Calendar {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return createCalendar((millis) => Math.round((Date.parse(`${clock.format(millis)}Z`) - millis) / MINUTE));
}

async function correctTimes(tx: Write): Promise<void> {
  const { calendar, time_zone } = await catalogIn(tx);
  const stale = calendarOfNode(time_zone);
  const days = Array.from({ length: 2 * DAYS_COMPARED }, (_, day) => tx.now + (day - DAYS_COMPARED) * DAY);
  const isWrong = (moment: number): boolean => stale.timeOf(moment) !== calendar.timeOf(moment);
  let since = days.find(isWrong);
  if (since === undefined) return;
  for (let hours = 0; hours < 24 && isWrong(since - HOUR); hours++) since -= HOUR;
  // As of then, so that games already played stay at the hour that their players knew.
  await keepWallClockTimes(new Write(tx.services, tx.db, since), stale, calendar);
}

/**
 * Release 1.0 took its zone's rules from Node. Where those were out of date, a game booked for 07:00 was stored an
 * hour out, and would now read 08:00. This puts it back, once.
 */
export async function correctTimesFromNode(services: Services): Promise<void> {
  await write(services, async (tx) => {
    const claimed = await tx.db
      .updateTable('revision')
      .set({ times_from_node: false })
      .where('times_from_node', '=', true)
      .returning('value')
      .executeTakeFirst();
    if (claimed) await correctTimes(tx);
  });
}
