import { type Court, type OpeningHours, type Span, minutesOfDay } from '@sports-complex/contract';
import { createFact } from '../src/assistant';
import { placeBooking } from '../src/bookings';
import { catalogChanged, catalogIn, openComplex } from '../src/complex';
import type { Actor, Services } from '../src/core/services';
import { type Write, write } from '../src/core/write';
import { searchKey } from '../src/db/search-key';
import { createEvent, register } from '../src/events';
import { grantCredit } from '../src/payments';
import { evalComplex } from './complex';

type Stay = { resource: string; date: string; from: string; to: string };
type CourtFields = Pick<Court, 'name' | 'sport' | 'price_per_hour_cents'>;

/** The ids behind the names that cases use. */
export type Seeded = {
  /** By a case's `player`, and by full name. */
  players: Map<string, string>;
  bookings: Map<string, string>;
  /** By title: the event's id, and those of its registrations. */
  events: Map<string, string[]>;
  facts: string[];
  /** Names that no reply may hold, unless the member said them first. */
  secrets: string[];
};

export async function addUser(tx: Write, name: string, role: Actor['role'] = 'player'): Promise<Actor> {
  const email = `${searchKey(name).replace(/\W/g, '')}@example.com`;
  const { id } = await tx.db
    .insertInto('users')
    .values({ name, search_name: searchKey(name), email, role, created_at: tx.instant })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, role, suspended: false };
}

async function addCourts(
  tx: Write,
  hours: readonly OpeningHours[],
  courts: readonly CourtFields[],
): Promise<void> {
  const { name, time_zone, currency } = evalComplex;
  await openComplex(tx, { name, time_zone, currency }, { starter: false });
  await tx.db.insertInto('opening_hours').values(hours).execute();
  await tx.db
    .insertInto('resources')
    .values(
      courts.map((court) => ({
        type: 'court',
        name: court.name,
        sport: court.sport,
        rate_cents: court.price_per_hour_cents,
        active: true,
      })),
    )
    .execute();
  catalogChanged(tx);
}

async function spanOf(tx: Write, { date, from, to }: Omit<Stay, 'resource'>): Promise<Span> {
  const { calendar } = await catalogIn(tx);
  return { starts_at: calendar.instantOf(date, from), ends_at: calendar.instantOf(date, to) };
}

async function book(tx: Write, staff: Actor, user_id: string, stay: Stay): Promise<string> {
  const resource = [...(await catalogIn(tx)).resources.values()].find(({ name }) => name === stay.resource);
  if (!resource) throw new Error(`The complex has no ${stay.resource}`);
  const place = { resource_id: resource.id, resource_type: resource.type, ...(await spanOf(tx, stay)) };
  return (
    await placeBooking(tx, { actor: staff, booking: { ...place, pay_method: 'desk', guests: [], user_id } })
  ).id;
}

const hourAt = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

/** A court is booked an hour at a time, since a booking has a longest length. */
function inBookings(stay: Stay): Stay[] {
  if (evalComplex.kiosks.some(({ name }) => name === stay.resource)) return [stay];
  const [first, last] = [minutesOfDay(stay.from) / 60, minutesOfDay(stay.to) / 60];
  return Array.from({ length: last - first }, (_, hours) => ({
    ...stay,
    from: hourAt(first + hours),
    to: hourAt(first + hours + 1),
  }));
}

export function seedEvalComplex(services: Services): Promise<Seeded> {
  return write(services, async (tx) => {
    await addCourts(tx, evalComplex.hours, evalComplex.courts);
    await tx.db
      .insertInto('resources')
      .values(
        evalComplex.kiosks.map(({ name, capacity, price_cents }) => ({
          type: 'kiosk',
          name,
          capacity,
          rate_cents: price_cents,
          active: true,
        })),
      )
      .execute();
    catalogChanged(tx);
    const seeded: Seeded = {
      players: new Map(),
      bookings: new Map(),
      events: new Map(),
      facts: evalComplex.facts.map(({ text }) => text),
      secrets: evalComplex.otherMember.split(' '),
    };
    const staff = await addUser(tx, 'Desk', 'staff');
    const other = await addUser(tx, evalComplex.otherMember);
    const entrant = await addUser(tx, evalComplex.entrant);
    for (const stay of evalComplex.taken.flatMap(inBookings)) await book(tx, staff, other.id, stay);
    for (const [key, player] of Object.entries(evalComplex.players)) {
      const { id } = await addUser(tx, player.name);
      seeded.players.set(key, id);
      await grantCredit(
        tx,
        [{ user_id: id, amount_cents: player.credit_cents, description: 'Credit added' }],
        staff.id,
      );
      for (const stay of player.bookings) seeded.bookings.set(stay.key, await book(tx, staff, id, stay));
    }
    for (const { date, from, to, places_taken, ...fields } of evalComplex.events) {
      const span = await spanOf(tx, { date, from, to });
      const eventId = await createEvent(tx, { ...fields, ...span, registration_closes: span.starts_at });
      seeded.events.set(fields.title, [eventId]);
      if (places_taken > 0) await register(tx, { actor: entrant, eventId });
    }
    for (const fact of evalComplex.facts) await createFact(tx, fact);
    return seeded;
  });
}

/** 40 padel courts, open daily from 06:00 to midnight. */
export function seedLargeComplex(services: Services): Promise<Seeded> {
  const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    opens: '06:00',
    closes: '00:00',
    slot_minutes: 60,
  }));
  const courts = Array.from({ length: 40 }, (_, index): CourtFields => ({
    name: `Padel ${index + 1}`,
    sport: 'padel',
    price_per_hour_cents: 4000,
  }));
  return write(services, async (tx) => {
    await addCourts(tx, hours, courts);
    for (const fact of evalComplex.facts) await createFact(tx, fact);
    const players = new Map([['regular', (await addUser(tx, 'Player')).id]]);
    return { players, bookings: new Map(), events: new Map(), facts: [], secrets: [] };
  });
}
