import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();

test('changing one field of a court leaves the rest, and courts are in natural order', async () => {
  const { staff, padel1 } = await openComplex(server);
  await staff.patch(`/admin/courts/${padel1.id}`, { name: 'Padel 10' });
  const { items } = (await staff.get('/courts')).body;
  expect(items.slice(0, 2)).toMatchObject([
    { name: 'Padel 2' },
    { name: 'Padel 10', price_per_hour_cents: 4000, active: true },
  ]);
  expect((await staff.patch(`/admin/courts/${padel1.id}`, { name: 'padel 2' })).body).toMatchObject({
    code: 'name_taken',
    field: 'name',
  });
  expect((await staff.patch(`/admin/kiosks/${padel1.id}`, { capacity: 4 })).status).toBe(404);
});

test('a zone and a currency are taken in any letter case, and unknown ones are named', async () => {
  const { staff } = await openComplex(server);
  expect(
    (await staff.patch('/admin/complex', { time_zone: 'america/new york', currency: ' eur' })).body,
  ).toMatchObject({
    name: 'Arena Sol',
    time_zone: 'America/New_York',
    currency: 'EUR',
  });
  expect((await staff.patch('/admin/complex', { time_zone: 'Mars/Olympus' })).body.field).toBe('time_zone');
});

test.each([
  [
    'Monday is listed twice.',
    [
      [1, '08:00', '20:00'],
      [1, '09:00', '20:00'],
    ],
  ],
  ['Monday is open for less than one slot.', [[1, '08:00', '08:30']]],
  [
    'Monday would close at 09:00 on the next day, after that day opens.',
    [
      [1, '20:00', '09:00'],
      [2, '08:00', '20:00'],
    ],
  ],
])('hours are refused: %s', async (message, days) => {
  const { staff } = await openComplex(server);
  const items = days.map(([weekday, opens, closes]) => ({ weekday, opens, closes }));
  expect(await staff.put('/admin/hours', { items })).toMatchObject({ status: 400, body: { message } });
});

test('the currency is fixed once money has been recorded', async () => {
  const { staff } = await openComplex(server);
  await server.addUser('Ana', { credit: 1000 });
  expect(await staff.patch('/admin/complex', { currency: 'EUR' })).toMatchObject({
    status: 422,
    body: { code: 'currency_fixed', field: 'currency' },
  });
  expect((await staff.patch('/admin/complex', { currency: 'usd', name: 'Arena' })).status).toBe(200);
});

test('the address and phone are set and cleared one at a time', async () => {
  const { staff } = await openComplex(server);
  await staff.patch('/admin/complex', { address: ' 12 Harbour Road ', phone: '+1 555 010 0142' });
  await staff.patch('/admin/complex', { phone: '' });
  expect((await staff.get('/complex')).body).toMatchObject({ address: '12 Harbour Road', phone: null });
  expect((await staff.patch('/admin/complex', { phone: 'ask Ana' })).body.field).toBe('phone');
});

test('house rules change one at a time, and refusals give the values in force', async () => {
  const { staff, padel1 } = await openComplex(server);
  const ana = await server.addUser('Ana');
  await staff.patch('/admin/rules', { days_ahead: 2 });
  expect((await staff.patch('/admin/rules', { max_upcoming: 1 })).body).toMatchObject({
    days_ahead: 2,
    max_upcoming: 1,
    cancel_notice_hours: 12,
  });
  const book = async (date) => (await ana.post('/bookings', slot(padel1, date, '18:00', '19:00'))).body;
  expect((await book('2027-03-13')).message).toBe('Bookings open 2 days ahead.');
  expect((await ana.get('/offers?date=2027-03-13')).body.items).toEqual([]);
  expect((await book('2027-03-12')).status).toBe('confirmed');
  expect((await book('2027-03-11')).message).toMatch(/^You already have 1 upcoming court booking,/);
});

test("kiosk periods can't overlap, and changing them leaves reservations standing", async () => {
  const { staff, kiosk1 } = await openComplex(server);
  const { id } = (await staff.post('/bookings', slot(kiosk1, '2027-03-12', '17:00', '23:00'))).body;
  const day = { name: 'day', from: '10:00', to: '18:00' };
  const night = { name: 'night', from: '17:00', to: '01:00' };
  expect(await staff.patch('/admin/rules', { kiosk_periods: [day, night] })).toMatchObject({
    status: 400,
    body: { field: 'kiosk_periods.1.from' },
  });
  await staff.patch('/admin/rules', { kiosk_periods: [day] });
  expect((await staff.get(`/bookings/${id}`)).body.status).toBe('confirmed');
  expect((await staff.get('/kiosks/availability?date=2027-03-12')).body.kiosks[0].statuses).toEqual([
    'booked',
  ]);
});

test('closing early strands the kiosk that would then start after closing', async () => {
  const { staff, kiosk1 } = await openComplex(server);
  await staff.post('/bookings', slot(kiosk1, '2027-03-12', '11:00', '16:00'));
  await staff.post('/bookings', slot(kiosk1, '2027-03-12', '17:00', '23:00'));
  const { body } = await staff.put('/admin/hours', {
    items: [{ weekday: 5, opens: '08:00', closes: '14:00' }],
  });
  expect(body.bookings).toMatchObject([{ starts_at: at('2027-03-12', '17:00') }]);
});

test("a court's settings go to its whole sport only as far as asked", async () => {
  const { staff, padel1 } = await openComplex(server);
  await staff.patch(`/admin/courts/${padel1.id}`, {
    lengths_minutes: [90, 60, 90],
    avoid_gaps: true,
    covered: true,
    apply_to_sport: ['lengths_minutes', 'avoid_gaps'],
  });
  expect((await staff.get('/courts')).body.items).toMatchObject([
    { lengths_minutes: [90, 60], avoid_gaps: true, covered: true },
    { lengths_minutes: [90, 60], avoid_gaps: true, covered: false },
    { name: 'Tennis 1', lengths_minutes: null, avoid_gaps: false },
  ]);
});

test('price rows name only courts, and forget those that are retired', async () => {
  const { staff, padel1, padel2, kiosk1 } = await openComplex(server);
  const row = (...courts) => ({
    court_ids: courts.map(({ id }) => id),
    weekdays: [1],
    from: '17:00',
    to: '22:00',
    price_per_hour_cents: 6000,
  });
  expect((await staff.put('/admin/prices', { items: [row(kiosk1)] })).status).toBe(404);
  await staff.put('/admin/prices', { items: [row(padel1, padel2), row(padel2)] });
  await staff.delete(`/admin/courts/${padel2.id}`);
  expect((await staff.get('/complex')).body.prices).toEqual([row(padel1)]);
});
