import { summariseDay } from '@sports-complex/contract';
import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { START, useServer } from '../../test/server';

const server = useServer();
const gridOf = async (user, query) => (await user.get(`/availability?${query}`)).body;
const times = (grid) => grid.slots.map(({ time }) => time);

test('a grid has every slot of the day, filters by sport and names nobody', async () => {
  const { padel1, staff } = await openComplex(server);
  const ana = await server.addUser('Ana');
  await ana.post('/bookings', slot(padel1, '2027-03-11', '18:00', '20:00'));

  const grid = await gridOf(staff, 'date=2027-03-11&sport=padel');
  expect(grid.slots).toHaveLength(17);
  expect(grid.courts.map(({ name }) => name)).toEqual(['Padel 1', 'Padel 2']);
  expect(grid.courts[0].statuses.slice(11, 15)).toEqual(['free', 'booked', 'booked', 'free']);
  expect(JSON.stringify(grid)).not.toMatch(new RegExp(`Ana|${ana.id}`));
});

test('slots after midnight are listed under the day that opened', async () => {
  const { padel1, staff } = await openComplex(server, { opens: '22:00', closes: '02:00' });
  expect((await staff.post('/bookings', slot(padel1, '2027-03-12', '01:00', '02:00'))).status).toBe(200);
  const grid = await gridOf(staff, 'date=2027-03-11');
  expect(times(grid)).toEqual(['22:00', '23:00', '00:00', '01:00']);
  expect(grid.courts[0].statuses).toEqual(['free', 'free', 'free', 'booked']);
});

test('a clock change drops or repeats an hour', async () => {
  const { staff } = await openComplex(server, { zone: 'America/New_York', opens: '00:00', closes: '04:00' });
  expect(times(await gridOf(staff, 'date=2027-03-14'))).toEqual(['00:00', '01:00', '03:00']);
  expect(times(await gridOf(staff, 'date=2027-11-07'))).toEqual([
    '00:00',
    '01:00',
    '01:00',
    '02:00',
    '03:00',
  ]);
});

test('a slot that would pass closing is not offered, and a day with no hours is closed', async () => {
  const { staff } = await openComplex(server);
  await staff.put('/admin/hours', {
    items: [{ weekday: 4, opens: '8:00', closes: '12:00', slot_minutes: 90 }],
  });
  expect(times(await gridOf(staff, 'date=2027-03-11'))).toEqual(['08:00', '09:30']);
  expect((await staff.get('/kiosks/availability?date=2027-03-11')).body.slots).toHaveLength(2);
  expect((await staff.get('/kiosks/availability?date=2027-03-12')).body.slots).toEqual([]);
  const summaryOf = async (date) => summariseDay(await gridOf(staff, `date=${date}`), server.clock.now());
  expect(await summaryOf('2027-03-10')).toMatchObject({ state: 'closed' });
  expect(await summaryOf('2027-03-11')).toMatchObject({ state: 'open', free_slots: 6 });
});

test('a cached grid ends with its earliest hold, sweep or no sweep', async () => {
  const { padel1, staff } = await openComplex(server, { opens: '18:00', closes: '19:00' });
  const wanted = slot(padel1, '2027-03-11', '18:00', '19:00', { pay_method: 'app' });
  await (await server.addUser('Ana')).post('/bookings', wanted);
  const bo = await server.addUser('Bo');
  expect((await gridOf(staff, 'date=2027-03-11')).courts[0].statuses).toEqual(['held']);

  server.clock.set(Date.parse(START) + 600_000, { frozen: true });
  expect((await gridOf(staff, 'date=2027-03-11')).courts[0].statuses).toEqual(['free']);
  expect((await bo.post('/bookings', wanted)).status).toBe(200);
});

test('everyone signed in hears a slot change', async () => {
  const { padel1, staff } = await openComplex(server);
  const socket = await (await server.addUser('Bo')).connect();
  const { body } = await staff.post('/bookings', slot(padel1, '2027-03-11', '18:00', '20:00'));
  await staff.post(`/bookings/${body.id}/cancel`);
  const span = {
    resource_id: padel1.id,
    starts_at: at('2027-03-11', '18:00'),
    ends_at: at('2027-03-11', '20:00'),
  };
  expect(await socket.next({ type: 'slot.changed' })).toMatchObject({ ...span, status: 'booked' });
  expect(await socket.next({ type: 'slot.changed' })).toMatchObject({ ...span, status: 'free' });
});

test("a cancelled kiosk shows as free whatever the courts' hours", async () => {
  const { staff } = await openComplex(server, { opens: '18:00', closes: '18:00' });
  const readKiosk = async () => (await staff.get('/kiosks/availability?date=2027-03-12')).body.kiosks[0];
  const lunch = slot(await readKiosk(), '2027-03-12', '11:00', '16:00', { resource_type: 'kiosk' });
  const { body } = await staff.post('/bookings', lunch);
  expect((await readKiosk()).statuses).toEqual(['booked', 'free']);
  await staff.post(`/bookings/${body.id}/cancel`);
  expect((await readKiosk()).statuses).toEqual(['free', 'free']);
});
