import type { FactFields, Span } from '@sports-complex/contract';
import { openComplex, readCatalog } from '../../src/complex';
import { write } from '../../src/core/write';
import { type Seeded, addUser } from '../seed';
import type { EvalServer } from '../server';
import { receptionClub as club } from './club';

/** Before the first of the club's games. */
const OPENING_DAY = '2027-04-26T13:00:00.000Z';

/** Builds the club through the API, with the clock moved on so that its past games are played in turn. */
export async function seedReceptionClub(
  { services, call, setClock }: EvalServer,
  { facts }: { facts: readonly FactFields[] } = club,
): Promise<Seeded> {
  const { name, time_zone, currency, address, phone, askers } = club;
  setClock(OPENING_DAY);
  const names = [askers.regular.name, askers.newcomer.name, ...askers.regular.friends, ...club.strangers];
  const players = new Map<string, string>();
  const staff = await write(services, async (tx) => {
    await openComplex(tx, { name, time_zone, currency }, { starter: false });
    for (const member of names) players.set(member, (await addUser(tx, member)).id);
    return (await addUser(tx, 'Desk', 'staff')).id;
  });
  const idOf = (member: string): string => players.get(member)!;
  const asStaff = async (route: string, body?: object): Promise<string> =>
    (await call(staff, route, body)).id;
  const { calendar } = await readCatalog(services);
  const spanOf = ({ date, from, to }: { date: string; from: string; to: string }): Span => ({
    starts_at: calendar.instantOf(date, from),
    ends_at: calendar.instantOf(date, to),
  });

  const resources = new Map<string, string>();
  await asStaff('PATCH /admin/complex', { address, phone });
  await asStaff('PUT /admin/hours', { items: club.hours });
  await asStaff('PATCH /admin/rules', club.rules);
  await asStaff('POST /admin/seasons', { name: '2027', starts_on: '2027-01-01', ends_on: '2027-12-31' });
  for (const court of club.courts) resources.set(court.name, await asStaff('POST /admin/courts', court));
  for (const kiosk of club.kiosks) resources.set(kiosk.name, await asStaff('POST /admin/kiosks', kiosk));
  const items = club.prices.map(({ sport, ...row }) => ({
    ...row,
    court_ids: club.courts.filter((court) => court.sport === sport).map((court) => resources.get(court.name)),
  }));
  await asStaff('PUT /admin/prices', { items });
  for (const fact of facts) await asStaff('POST /admin/facts', fact);
  for (const { reason, ...block } of club.blocks) {
    const resource_ids =
      block.resources === 'all' ? [...resources.values()] : block.resources.map((one) => resources.get(one));
    await asStaff('POST /admin/blocks', { resource_ids, reason, ...spanOf(block) });
  }

  const bookings = new Map<string, string>();
  for (const { key, resource, paid, players: members, date, from, to, ...open } of club.bookings) {
    const [user_id, ...player_ids] = members.map(idOf);
    const place = {
      resource_type: 'court',
      resource_id: resources.get(resource),
      ...spanOf({ date, from, to }),
    };
    bookings.set(
      key,
      await asStaff('POST /bookings', {
        ...place,
        ...open,
        user_id,
        player_ids,
        pay_method: 'desk',
        paid_by: paid ? 'cash' : undefined,
      }),
    );
  }
  for (const { booking, winners, losers, sets } of club.matches) {
    setClock(spanOf(club.bookings.find(({ key }) => key === booking)!).ends_at);
    const sides = { side_a: winners.map(idOf), side_b: losers.map(idOf) };
    const result = {
      booking_id: bookings.get(booking),
      sport: 'padel',
      ...sides,
      sets: sets.map(([a, b]) => ({ a, b })),
    };
    const { id } = await call(idOf(winners[0]), 'POST /matches', result);
    await call(idOf(losers[0]), `POST /matches/${id}/confirm`);
  }

  setClock(club.now);
  const events = new Map<string, string[]>();
  for (const { date, from, to, closes_on, closes_at, registered, ...fields } of club.events) {
    const times = {
      ...spanOf({ date, from, to }),
      registration_closes: calendar.instantOf(closes_on, closes_at),
    };
    const ids = [await asStaff('POST /admin/events', { ...fields, ...times })];
    for (const entry of registered) {
      const [user_id, partner_id] = entry.map(idOf);
      ids.push(await asStaff(`POST /admin/events/${ids[0]}/registrations`, { user_id, partner_id }));
    }
    events.set(fields.title, ids);
  }
  for (const [key, asker] of Object.entries(askers)) {
    players.set(key, idOf(asker.name));
    for (const friend of asker.friends) await call(idOf(key), `PUT /friends/${idOf(friend)}`);
    if (asker.credit_cents > 0)
      await asStaff(`POST /admin/users/${idOf(key)}/credit`, { amount_cents: asker.credit_cents });
  }
  return { players, bookings, events, facts: facts.map(({ text }) => text), secrets: ['Wanda', 'Ruiz'] };
}
