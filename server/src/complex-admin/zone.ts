import {
  CHALLENGE_EXPIRY_HOURS,
  type Calendar,
  DAY,
  HOUR,
  MINUTE,
  type Place,
  type Span,
  overlaps,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { calendarOf, catalogChanged, catalogIn } from '../complex';
import type { Write } from '../core/write';
import type { Tables } from '../db/schema';
import { type Consent, reshape } from '../desk';
import { closeEarlierDays } from '../payments';

/** Gives the instant at which the new zone's clocks show what the old one's did. */
type Shift = (instant: string) => string;

function shiftBetween(from: Calendar, to: Calendar): Shift {
  return (instant) =>
    toInstant(
      Date.parse(to.instantOf(from.dateOf(instant), from.timeOf(instant))) + (Date.parse(instant) % MINUTE),
    );
}

function shiftSpan<S extends Span>(span: S, shift: Shift): S {
  return { ...span, starts_at: shift(span.starts_at), ends_at: shift(span.ends_at) };
}

/** For what can't be cancelled: a time that the new zone's clocks skip keeps its length instead. */
function shiftWhole<S extends Span>(span: S, shift: Shift): S {
  const shifted = shiftSpan(span, shift);
  return shifted.starts_at < shifted.ends_at
    ? shifted
    : { ...shifted, ends_at: follow(span.ends_at, span, shift) };
}

/** Keeps an instant as far from a start as it was. */
function follow(instant: string, { starts_at }: Span, shift: Shift): string {
  return toInstant(Date.parse(instant) + Date.parse(shift(starts_at)) - Date.parse(starts_at));
}

async function saveRows(tx: Write, table: keyof Tables, rows: { id: string }[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
  if (columns.length === 0) return;
  await sql`
    update ${sql.id(table)} set ${sql.join(columns.map((column) => sql`${sql.id(column)} = shifted.${sql.id(column)}`))}
    from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}) as shifted
    where ${sql.id(table)}.id = shifted.id`.execute(tx.db);
}

/** Moves all that is upcoming, so that it reads on one calendar as it did on the other. */
export async function keepWallClockTimes(tx: Write, from: Calendar, to: Calendar): Promise<void> {
  const shift = shiftBetween(from, to);
  tx.outdate(
    'everyone',
    'availability',
    'bookings',
    'open_games',
    'events',
    'challenges',
    'watches',
    'money',
  );
  tx.outdate('staff', 'desk');
  const SPAN = ['id', 'starts_at', 'ends_at'] as const;
  const withReminder = <R extends Span & { remind_at: string | null }>(row: R): R => ({
    ...shiftWhole(row, shift),
    remind_at: row.remind_at && follow(row.remind_at, row, shift),
  });

  const bookings = await tx.db
    .selectFrom('bookings')
    .select([...SPAN, 'remind_at', (eb) => eb('calendar_sequence', '+', 1).as('calendar_sequence')])
    .where('ends_at', '>', tx.instant)
    .where('status', '<>', 'cancelled')
    .execute();
  await saveRows(tx, 'bookings', bookings.map(withReminder));

  const events = await tx.db
    .selectFrom('events')
    .select([...SPAN, 'remind_at', 'registration_closes'])
    .where('ends_at', '>', tx.instant)
    .execute();
  await saveRows(
    tx,
    'events',
    events.map((event) => ({
      ...withReminder(event),
      registration_closes: shift(event.registration_closes),
    })),
  );

  for (const table of ['blocks', 'watches'] as const) {
    const rows = await tx.db.selectFrom(table).select(SPAN).where('ends_at', '>', tx.instant).execute();
    await saveRows(
      tx,
      table,
      rows.map((row) => shiftWhole(row, shift)),
    );
  }

  const challenges = await tx.db
    .selectFrom('challenges')
    .select(['id', 'proposed_start', 'created_at'])
    .where('proposed_start', '>', tx.instant)
    .execute();
  await saveRows(
    tx,
    'challenges',
    challenges.map(({ id, created_at, proposed_start: before }) => {
      const proposed_start = shift(before);
      const expiry = Math.min(
        Date.parse(proposed_start),
        Date.parse(created_at) + CHALLENGE_EXPIRY_HOURS * HOUR,
      );
      return { id, proposed_start, expires_at: toInstant(expiry) };
    }),
  );
}

/** Those that would land on a game already played, or in an hour that the new zone's clocks skip. */
async function findUnshiftable<B extends Place>(tx: Write, upcoming: B[], shift: Shift): Promise<B[]> {
  const played = await tx.db
    .selectFrom('bookings')
    .select(['resource_id', 'starts_at', 'ends_at'])
    .where('status', '<>', 'cancelled')
    .where('ends_at', '<=', tx.instant)
    // No two zones are further apart.
    .where('ends_at', '>', toInstant(tx.now - 3 * DAY))
    .execute();
  const lastEnds = new Map<string, string>();
  return [...upcoming]
    .sort((a, b) => a.starts_at.localeCompare(b.starts_at))
    .filter((booking) => {
      const { resource_id, ...span } = shiftSpan(booking, shift);
      const clashes =
        span.ends_at <= span.starts_at ||
        span.starts_at < (lastEnds.get(resource_id) ?? '') ||
        played.some((other) => other.resource_id === resource_id && overlaps(other, span));
      if (!clashes) lastEnds.set(resource_id, span.ends_at);
      return clashes;
    });
}

/** Everything upcoming keeps its wall-clock time, as the opening hours do. */
export async function changeZone(tx: Write, consent: Consent, time_zone: string): Promise<void> {
  const [from, to] = [(await catalogIn(tx)).calendar, calendarOf(time_zone)];
  const shift = shiftBetween(from, to);
  await closeEarlierDays(tx);
  // First, so that their notices give the times that members knew.
  await reshape(tx, consent, {
    async apply() {},
    stranded: { why: 'the time zone has changed', among: (upcoming) => findUnshiftable(tx, upcoming, shift) },
  });
  await keepWallClockTimes(tx, from, to);
  await tx.db.updateTable('complex').set({ time_zone }).execute();
  catalogChanged(tx);
}
