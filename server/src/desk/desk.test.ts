import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';

const week = (hours) => ({ items: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours })) });

test("the day's takings and debts follow the desk's marks, and a cancelled walk-in is owed", async () => {
  const { staff, padel1, tennis1 } = await openComplex(server);
  const { body: walkIn } = await staff.post(
    '/bookings',
    slot(padel1, DAY, '18:00', '19:00', { walk_in_name: 'Zed' }),
  );
  await (await server.addUser('Ana')).post('/bookings', slot(tennis1, DAY, '18:00', '19:00'));
  const day = async () => (await staff.get(`/admin/desk?date=${DAY}`)).body;

  await staff.post(`/admin/bookings/${walkIn.id}/paid`, { paid: true });
  expect(await day()).toMatchObject({
    paid_at_desk_cents: 4000,
    unpaid_cents: 3000,
    bookings: [{ player_name: 'Zed' }, { player_name: 'Ana' }],
  });
  expect((await staff.post(`/admin/bookings/${walkIn.id}/no-show`, { no_show: true })).body.code).toBe(
    'not_started',
  );
  await staff.post(`/bookings/${walkIn.id}/cancel`);
  expect((await day()).refunds_owed).toMatchObject([{ id: walkIn.id }]);
  await staff.post(`/admin/bookings/${walkIn.id}/paid-back`);
  expect((await day()).refunds_owed).toEqual([]);
});

test('a booking after midnight is on the desk of the day on which the complex opened', async () => {
  const { staff, padel1 } = await openComplex(server, { opens: '18:00', closes: '02:00' });
  await staff.post('/bookings', slot(padel1, '2027-03-13', '01:00', '02:00', { walk_in_name: 'Zed' }));
  const countOn = async (date) => (await staff.get(`/admin/desk?date=${date}`)).body.bookings.length;
  expect([await countOn(DAY), await countOn('2027-03-13')]).toEqual([1, 0]);
});

test('a game played after midnight stays on its day when the hours are cut that same night', async () => {
  const { staff, padel1 } = await openComplex(server, { opens: '18:00', closes: '02:00' });
  await staff.post('/bookings', slot(padel1, '2027-03-13', '00:00', '01:00', { walk_in_name: 'Zed' }));
  await server.setClock(at('2027-03-13', '01:30'));
  expect((await staff.put('/admin/hours', week({ opens: '18:00', closes: '23:00' }))).status).toBe(200);
  const countOn = async (date) => (await staff.get(`/admin/desk?date=${date}`)).body.bookings.length;
  expect([await countOn(DAY), await countOn('2027-03-13')]).toEqual([1, 0]);
});

test('money is taken on the day it changes hands, and a part payment leaves the rest owed', async () => {
  const { staff, padel1 } = await openComplex(server);
  const { body: booking } = await staff.post(
    '/bookings',
    slot(padel1, DAY, '18:00', '19:00', { walk_in_name: 'Zed' }),
  );
  await staff.post('/admin/payments', { booking_id: booking.id, amount_cents: 1500, method: 'cash' });
  expect((await staff.get('/admin/desk?date=2027-03-10')).body).toMatchObject({
    taken_cents: 1500,
    unpaid_cents: 0,
  });
  expect((await staff.get(`/admin/desk?date=${DAY}`)).body).toMatchObject({
    taken_cents: 0,
    unpaid_cents: 2500,
  });
});

test('a past day stays as it was played, whatever happens to hours, slots, prices and courts', async () => {
  const { staff, padel1, padel2, tennis1 } = await openComplex(server, { opens: '08:00', closes: '02:00' });
  const paid = { walk_in_name: 'Zed', paid_by: 'cash' };
  await server.setClock(at(DAY, '08:00'));
  await staff.post('/bookings', slot(padel1, DAY, '09:00', '10:00', paid));
  await staff.post('/bookings', slot(padel2, DAY, '22:00', '23:00', paid));
  await staff.post('/bookings', slot(tennis1, '2027-03-13', '01:00', '02:00', paid));
  await server.setClock(at('2027-03-15', '12:00'));
  const days = () =>
    Promise.all(
      [DAY, '2027-03-13', '2027-03-14'].map(
        async (date) => (await staff.get(`/admin/desk?date=${date}`)).body,
      ),
    );
  const asPlayed = await days();
  expect(asPlayed).toMatchObject([{ bookings: [{}, {}, {}], taken_cents: 11_000 }, { bookings: [] }, {}]);

  const changes = [
    await staff.put('/admin/hours', week({ opens: '10:00', closes: '20:00', slot_minutes: 90 })),
    await staff.put('/admin/hours', week({ opens: '11:00', closes: '19:00' })),
    await staff.delete(`/admin/courts/${padel2.id}`),
    await staff.patch(`/admin/courts/${padel1.id}`, { sport: 'tennis', price_per_hour_cents: 100 }),
  ];
  expect(changes.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await days()).toEqual(asPlayed);
  expect((await staff.get('/admin/desk?date=2027-03-15')).body.open.starts_at).toBe(
    at('2027-03-15', '11:00'),
  );
});

test('the search finds members, players, guests and walk-ins on any day, as people type them', async () => {
  const { staff, padel1 } = await openComplex(server);
  const [bruno, ana] = [await server.addUser('Bruno M. Costa'), await server.addUser('Ana Lima')];
  await staff.patch(`/admin/users/${ana.id}`, { phone: '+351 912 345 678' });
  const book = async (date, extra) =>
    (await staff.post('/bookings', slot(padel1, date, '10:00', '11:00', extra))).body.id;
  const played = await book('2027-03-10', { user_id: bruno.id });
  const joined = await book('2027-03-20', {
    user_id: ana.id,
    player_ids: [bruno.id],
    guests: ['Sinéad O’Neill'],
  });
  const walkIn = await book('2027-05-01', { walk_in_name: 'Zé Ødegård', walk_in_phone: '(555) 010-0199' });
  await staff.post(`/bookings/${await book('2027-03-21', { user_id: bruno.id })}/cancel`);
  const { body: standing } = await staff.post('/admin/standing-bookings', {
    ...slot(padel1, DAY, '19:00', '20:00'),
    user_id: bruno.id,
    until: '2027-06-01',
  });
  await server.setClock(at('2027-03-11', '12:00'));
  const find = async (q) =>
    (await staff.get(`/admin/bookings?q=${encodeURIComponent(q)}`)).body.items.map(({ id }) => id);

  expect(await find('costa bruno')).toEqual([standing.bookings[0].id, joined, played]);
  for (const q of ["sinead o'neill", '912345']) expect(await find(q)).toEqual([joined]);
  for (const q of ['odegard ze', '555 0100']) expect(await find(q)).toEqual([walkIn]);
  for (const q of ['example', '%']) expect(await find(q)).toEqual([]);
});

test('the first day ticks itself off', async () => {
  const { staff } = await openComplex(server);
  const firstDay = async () => (await staff.get('/admin/first-day')).body;
  expect(await firstDay()).toEqual({ done: ['courts', 'hours', 'prices'], is_new: true, public_url: null });
  await server.addUser('Ana');
  await staff.post('/admin/facts', { topic: 'Parking', text: 'Free, behind the courts.' });
  await staff.put('/admin/hours', { items: [] });
  expect((await firstDay()).done).toEqual(['courts', 'prices', 'members', 'facts']);
});
