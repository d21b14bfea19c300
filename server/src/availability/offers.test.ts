import { bestOffer, longerOffers, quoteOf } from '@sports-complex/contract';
import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';
import { readCatalog } from '../complex';
import { findFreePlaces, readCourtGrid } from '.';

const server = useServer();
const TODAY = '2027-03-10';
const FRIDAY = '2027-03-12';
let staff, ana, padel1, padel2;

beforeEach(async () => {
  ({ staff, padel1, padel2 } = await openComplex(server, {
    opens: '08:00',
    closes: '02:00',
    slot_minutes: 30,
  }));
  ana = await server.addUser('Ana');
  await staff.patch(`/admin/courts/${padel1.id}`, {
    lengths_minutes: [90, 60, 120],
    apply_to_sport: ['lengths_minutes'],
  });
});

const setRows = (...rows) =>
  staff.put('/admin/prices', {
    items: rows.map((row) => ({ court_ids: [padel1.id], weekdays: [5], ...row })),
  });
const book = async (who, from, to, date = FRIDAY) =>
  (await who.post('/bookings', slot(padel1, date, from, to))).body;
const offersAt = async (time) =>
  (await findFreePlaces(server.services, { dates: [FRIDAY], sport: 'padel' })).filter(
    (offer) => offer.time === time,
  );

test("offers are of each court's usual length unless another is asked for", async () => {
  const firstOffers = async (query) =>
    (await ana.get(`/offers?date=${FRIDAY}&${query}`)).body.items.filter(
      ({ starts_at }) => starts_at === at(FRIDAY, '08:00'),
    );
  expect(await firstOffers('')).toMatchObject([
    { resource_name: 'Padel 1', ends_at: at(FRIDAY, '09:30'), price_cents: 6000 },
    { resource_name: 'Padel 2', ends_at: at(FRIDAY, '09:30') },
    { resource_name: 'Tennis 1', ends_at: at(FRIDAY, '08:30'), price_cents: 1500 },
  ]);
  expect(await firstOffers('sport=padel&minutes=120')).toMatchObject([{ price_cents: 8000 }, {}]);
  expect(await firstOffers('sport=padel&minutes=30')).toEqual([]);
  expect((await book(ana, '08:00', '08:30')).message).toBe(
    'A game on Padel 1 lasts 1 hour, 1 h 30 min or 2 hours.',
  );
});

test('a price that crosses rows is itemised, later rows win, and a booking keeps its price', async () => {
  await setRows(
    { from: '17:00', to: '22:00', price_per_hour_cents: 6000, label: 'Peak' },
    { from: '17:20', to: '18:00', price_per_hour_cents: 1000 },
  );
  const catalog = await readCatalog(server.services);
  expect(quoteOf(catalog, catalog.courts[0], slot(padel1, FRIDAY, '16:00', '17:30'))).toMatchObject({
    price_cents: 6167,
    lines: [
      { minutes: 60, label: null, amount_cents: 4000 },
      { minutes: 20, label: 'Peak', amount_cents: 2000 },
      { minutes: 10, label: null, amount_cents: 167 },
    ],
  });
  const { id } = await book(ana, '16:00', '17:30');
  await setRows();
  expect((await ana.get(`/bookings/${id}`)).body.price_cents).toBe(6167);
});

test('the hours after midnight take the prices of the day that opened', async () => {
  await setRows(
    { from: '00:00', to: '02:00', price_per_hour_cents: 1000 },
    { weekdays: [6], from: '00:00', to: '24:00', price_per_hour_cents: 9000 },
  );
  expect((await book(ana, '00:30', '01:30', '2027-03-13')).price_cents).toBe(1000);
  expect((await book(ana, '00:30', '01:30', '2027-03-14')).price_cents).toBe(9000);
});

test('nobody is charged a price that they were not shown', async () => {
  await setRows({ from: '17:00', to: '22:00', price_per_hour_cents: 6000 });
  expect(
    await ana.post('/bookings', slot(padel1, FRIDAY, '18:00', '19:00', { expected_price_cents: 4000 })),
  ).toMatchObject({ status: 409, body: { code: 'price_changed', price_cents: 6000 } });
});

test('a court that avoids gaps binds members, but not staff, and not at the front of time that has begun', async () => {
  await staff.patch(`/admin/courts/${padel1.id}`, { avoid_gaps: true });
  await book(staff, '12:00', '13:00');
  expect((await book(ana, '08:30', '10:00')).code).toBe('leaves_gap');
  expect((await book(ana, '10:00', '11:30')).code).toBe('leaves_gap');
  expect((await book(ana, '09:00', '10:30')).status).toBe('confirmed');
  // It touches one end, so the half hour that it leaves is no fault of its own.
  expect((await book(ana, '10:30', '11:30')).status).toBe('confirmed');
  expect((await book(staff, '13:30', '14:00')).status).toBe('confirmed');

  await server.setClock(at(TODAY, '08:10'));
  expect((await book(ana, '08:30', '10:00', TODAY)).status).toBe('confirmed');
});

test('staff can book a whole day, and its last hour is then taken too', async () => {
  const allDay = { ...slot(padel1, FRIDAY, '08:00', '09:00'), ends_at: at('2027-03-13', '02:00') };
  expect((await ana.post('/bookings', allDay)).body.code).toBe('too_long');
  expect((await staff.post('/bookings', allDay)).body.price_cents).toBe(18 * 4000);
  expect((await book(ana, '01:00', '02:00', '2027-03-13')).code).toBe('slot_taken');
});

test('the best court is the usual one, then the cheapest, then the one that leaves no gap', async () => {
  await book(staff, '08:00', '09:30');
  expect(bestOffer(await offersAt('09:30')).resource_id).toBe(padel1.id);
  expect(bestOffer(await offersAt('10:00')).resource_id).toBe(padel2.id);
  await setRows({ from: '08:00', to: '12:00', price_per_hour_cents: 3000 });
  expect(bestOffer(await offersAt('10:00')).resource_id).toBe(padel1.id);
  expect(bestOffer(await offersAt('10:00'), padel2.id).resource_id).toBe(padel2.id);
});

test('a game under way can be lengthened as far as its court is free, until it ends', async () => {
  const game = await book(ana, '10:00', '11:00');
  await book(staff, '11:30', '12:30');
  const [catalog, grid] = [await readCatalog(server.services), await readCourtGrid(server.services, FRIDAY)];
  const longerAt = (time) => longerOffers(catalog, grid, game, Date.parse(at(FRIDAY, time)));
  expect(longerAt('10:59')).toMatchObject([{ ends_at: at(FRIDAY, '11:30'), price_cents: 6000 }]);
  expect(longerAt('11:00')).toEqual([]);
});
