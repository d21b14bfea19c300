import {
  DAY,
  MINUTE,
  type NewStandingBooking,
  type StaffBooking,
  type StandingWeeks,
  isSamePlace,
  minutesIn,
  openingDateOf,
} from '@sports-complex/contract';
import { checkNotCancelled, findBookings, readBooking, updateBooking } from '../../bookings';
import { type Catalog, catalogIn } from '../../complex';
import { conflict, malformed, refused } from '../../core/errors';
import type { Actor } from '../../core/services';
import type { Write } from '../../core/write';
import { readStanding } from './queries';
import { type Skipping, type Weekly, bookWeeks, datesOf, spanOfWeek } from './weeks';

/** The weeks after a day that have yet to begin. */
function datesAfter(tx: Write, catalog: Catalog, weekly: Weekly, lastBooked: string): string[] {
  const dates = datesOf(catalog, weekly, tx.now).filter(
    (date) => date > lastBooked && spanOfWeek(catalog, weekly, date).starts_at > tx.instant,
  );
  if (dates.length === 0) throw refused('no_weeks', 'Choose a later day: this one adds no week.', 'until');
  return dates;
}

async function adoptFirstWeek(
  tx: Write,
  booking: StaffBooking,
  order: NewStandingBooking,
  standing_id: string,
): Promise<StaffBooking> {
  checkNotCancelled(booking);
  if (booking.standing_id) throw conflict('already_standing', 'This booking already repeats every week.');
  if (!isSamePlace(booking, order))
    throw conflict('booking_moved', 'This booking has just been moved. Open it again.');
  return updateBooking(tx, booking, { standing_id });
}

function weeklyOf(catalog: Catalog, order: NewStandingBooking): Weekly {
  const weekly = {
    id: crypto.randomUUID(),
    resource_id: order.resource_id,
    first_date: openingDateOf(catalog, order.starts_at),
    time: catalog.calendar.timeOf(order.starts_at),
    minutes: minutesIn(order),
    until: order.until,
    price_cents: order.price_cents ?? null,
    ended: false,
  };
  if (!order.user_id && !order.walk_in_name)
    throw malformed('Say which member or walk-in it is for.', 'user_id');
  if (weekly.minutes <= 0) throw malformed('The end must be after the start.', 'ends_at');
  if (weekly.minutes * MINUTE > DAY) throw refused('too_long', 'Each week lasts a day at most.', 'ends_at');
  if (weekly.until < weekly.first_date) throw malformed('The last day is before the first.', 'until');
  return weekly;
}

export async function startStanding(
  tx: Write,
  actor: Actor,
  order: NewStandingBooking & Skipping,
): Promise<StandingWeeks> {
  const catalog = await catalogIn(tx);
  const weekly = weeklyOf(catalog, order);
  const existing = order.booking_id && (await readBooking(tx.db, actor, order.booking_id, tx.now));
  if (!existing && order.ends_at <= tx.instant)
    throw refused('in_the_past', 'That time has passed.', 'starts_at');
  const first = existing ? [await adoptFirstWeek(tx, existing, order, weekly.id)] : [];
  const dates = existing
    ? datesAfter(tx, catalog, weekly, weekly.first_date)
    : datesOf(catalog, weekly, tx.now);
  const booked = await bookWeeks(tx, actor, weekly, { dates, party: order, skipping: order });
  await tx.db.insertInto('standing_bookings').values(weekly).execute();
  return { id: weekly.id, bookings: [...first, ...booked] };
}

export async function renewStanding(
  tx: Write,
  actor: Actor,
  id: string,
  renewal: { until: string } & Skipping,
): Promise<StandingWeeks> {
  const catalog = await catalogIn(tx);
  const standing = await readStanding(tx.db, tx.now, id);
  const [last] = await findBookings(tx.db, tx.now, (all) =>
    all.where('standing_id', '=', id).orderBy('starts_at', 'desc').limit(1),
  );
  const party = {
    ...(standing.user_id
      ? { user_id: standing.user_id }
      : { walk_in_name: standing.player_name, walk_in_phone: last?.phone }),
    player_ids: last?.seated
      .filter(({ suspended, hidden }) => !suspended && !hidden)
      .map((player) => player.id),
    guests: last?.guests ?? [],
  };
  const weekly = { ...standing, until: renewal.until };
  const dates = datesAfter(tx, catalog, weekly, standing.until);
  const bookings = await bookWeeks(tx, actor, weekly, { dates, party, skipping: renewal });
  await tx.db
    .updateTable('standing_bookings')
    .set({ until: renewal.until, ended: false })
    .where('id', '=', id)
    .execute();
  return { id, bookings };
}
