import {
  MAX_STANDING_DAYS,
  MINUTE,
  type NewBooking,
  type Span,
  type StaffBooking,
  WEEKDAY_NAMES,
  formatDate,
  openingDateOf,
  shiftDate,
  spanOn,
  toInstant,
  weekdayOf,
} from '@sports-complex/contract';
import { noticesOf, placeBookings } from '../../bookings';
import { type Catalog, catalogIn } from '../../complex';
import { ApiError, conflict, refused } from '../../core/errors';
import type { Actor } from '../../core/services';
import type { Write } from '../../core/write';
import type { Tables } from '../../db/schema';
import { notify } from '../../notifications';

export type Weekly = Tables['standing_bookings'];

/** Which of the clashing weeks may be left out. */
export type Skipping = { skip_clashes?: string; skip_dates?: string[] };

type Party = Pick<
  NewBooking,
  'user_id' | 'walk_in_name' | 'walk_in_phone' | 'player_ids' | 'guests' | 'expected_price_cents'
>;

const CLASH_CODES = ['slot_taken', 'closed', 'outside_hours'];

/** "Padel 1 every Tuesday at 19:00" */
export function describeWeekly({ first_date, time }: Weekly, resourceName: string): string {
  return `${resourceName} every ${WEEKDAY_NAMES[weekdayOf(first_date)]} at ${time}`;
}

export function spanOfWeek(catalog: Catalog, { time, minutes }: Weekly, date: string): Span {
  const { starts_at } = spanOn(catalog, date, time, time);
  return { starts_at, ends_at: toInstant(Date.parse(starts_at) + minutes * MINUTE) };
}

/** The day of each week. They may reach a year from the first, or from today once that has passed. */
export function datesOf(catalog: Catalog, { first_date, until }: Weekly, now: number): string[] {
  const today = openingDateOf(catalog, now);
  if (until > shiftDate(first_date > today ? first_date : today, MAX_STANDING_DAYS))
    throw refused('too_long', 'A standing booking can reach one year at most.', 'until');
  const dates: string[] = [];
  for (let date = first_date; date <= until; date = shiftDate(date, 7)) dates.push(date);
  return dates;
}

function checkClashes(clashes: { date: string; error: ApiError }[], weeks: number, skipping: Skipping): void {
  const isAll = clashes.length === weeks;
  // What refuses every week, such as a day on which the complex never opens, is a rule and no clash.
  const broken = clashes.find(({ error }) =>
    isAll ? error.code !== 'slot_taken' : !CLASH_CODES.includes(error.code),
  );
  if (broken) throw broken.error;
  const dates = clashes.map(({ date }) => date);
  if (skipping.skip_clashes !== 'true' && dates.some((date) => !skipping.skip_dates?.includes(date))) {
    const message = `That time is taken, blocked or closed on ${dates.map(formatDate).join(', ')}.`;
    throw conflict('weeks_clash', message, { dates });
  }
  if (isAll) throw refused('no_week_free', 'That time is free in none of those weeks.', 'until');
}

/** Books these weeks, and tells each player once. */
export async function bookWeeks(
  tx: Write,
  actor: Actor,
  weekly: Weekly,
  { dates, party, skipping }: { dates: string[]; party: Party; skipping: Skipping },
): Promise<StaffBooking[]> {
  const catalog = await catalogIn(tx);
  const { id: standing_id, resource_id, price_cents } = weekly;
  const terms = {
    ...party,
    resource_id,
    resource_type: catalog.resources.get(resource_id)?.type ?? 'court',
    pay_method: 'desk',
    price_cents: price_cents ?? undefined,
  } as const;
  const outcomes = await placeBookings(
    tx,
    dates.map((date) => ({
      actor,
      standing_id,
      quiet: true,
      booking: { ...terms, ...spanOfWeek(catalog, weekly, date) },
    })),
  );
  const clashes = dates.flatMap((date, week) => {
    const error = outcomes[week];
    return error instanceof ApiError ? { date, error } : [];
  });
  checkClashes(clashes, dates.length, skipping);

  const booked = outcomes.flatMap((outcome) => (outcome instanceof ApiError ? [] : outcome));
  const days = booked.map(({ starts_at }) => formatDate(openingDateOf(catalog, starts_at)));
  const skipped =
    clashes.length > 0 ? `, except on ${clashes.map(({ date }) => formatDate(date)).join(', ')}` : '';
  const notices = booked.slice(0, 1).flatMap((first) =>
    noticesOf(catalog, first, {
      by: actor.id,
      kind: 'booking_made',
      text: `The desk booked ${describeWeekly(weekly, first.resource_name)} for you, from ${days[0]} to ${days.at(-1)}${skipped}.`,
    }),
  );
  await notify(tx, notices);
  return booked;
}
