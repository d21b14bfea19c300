import { dayStateOf } from '@sports-complex/contract';
import { expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { START, useServer } from '../../test/server';
import { readCatalog } from '../complex';

const server = useServer();
const gridOf = async (user, query) => (await user.get(`/availability?${query}`)).body;
const stateOf = async (user, date) =>
  dayStateOf(await readCatalog(server.services), await gridOf(user, `date=${date}`), server.clock.now());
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
  expect((await staff.get('/kiosks/availability?date=2027-03-12')).body.slots).toEqual([]);
  expect(await stateOf(staff, '2027-03-10')).toBe('closed');
  expect(await stateOf(staff, '2027-03-11')).toBe('open');
});

test('a day is full when bookings fill it, closed when it is blocked, and over after its last game', async () => {
  const { staff, padel1, padel2, tennis1 } = await openComplex(server, { opens: '08:00', closes: '09:00' });
  const courts = [padel1, padel2, tennis1];
  for (const court of courts) await staff.post('/bookings', slot(court, '2027-03-11', '08:00', '09:00'));
  await staff.post('/admin/blocks', {
    ...slot(padel1, '2027-03-12', '00:00', '23:59'),
    resource_ids: courts.map(({ id }) => id),
    reason: 'Holiday',
  });
  expect(await stateOf(staff, '2027-03-10')).toBe('over');
  expect(await stateOf(staff, '2027-03-11')).toBe('full');
  expect(await stateOf(staff, '2027-03-12')).toBe('closed');
});

test('visitors see the same grid and complex with no sign-in, but no reasons for blocks', async () => {
  const { staff, padel1 } = await openComplex(server);
  const lesson = { ...slot(padel1, '2027-03-11', '10:00', '12:00'), resource_ids: [padel1.id] };
  await staff.post('/admin/blocks', { ...lesson, reason: "Ana's lesson" });
  const visit = async () => (await server.nobody.get('/public/availability?date=2027-03-11')).body;
  await visit();
  await staff.post('/bookings', slot(padel1, '2027-03-11', '18:00', '19:00'));

  const grid = await gridOf(staff, 'date=2027-03-11');
  expect(grid.blocks).toMatchObject([{ reason: "Ana's lesson" }]);
  expect(grid.courts[0].statuses).toContain('booked');
  expect(await visit()).toEqual({ ...grid, blocks: [{ ...grid.blocks[0], reason: '' }] });
  expect((await server.nobody.get('/public/complex')).body).toEqual((await staff.get('/complex')).body);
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

test('a kiosk period is sold only on a day whose hours it overlaps', async () => {
  const { staff, kiosk1 } = await openComplex(server, { opens: '08:00', closes: '14:00' });
  const read = async () => (await staff.get('/kiosks/availability?date=2027-03-12')).body;
  expect(times(await read())).toEqual(['11:00']);
  expect((await staff.post('/bookings', slot(kiosk1, '2027-03-12', '17:00', '23:00'))).body).toMatchObject({
    code: 'outside_hours',
    message: 'A kiosk is reserved for lunch (11:00–16:00).',
  });

  const { body } = await staff.post('/bookings', slot(kiosk1, '2027-03-12', '11:00', '16:00'));
  expect((await read()).kiosks[0].statuses).toEqual(['booked']);
  await staff.post(`/bookings/${body.id}/cancel`);
  expect((await read()).kiosks[0].statuses).toEqual(['free']);
});

test('a kiosk period after midnight belongs to the day that opened', async () => {
  const { staff, kiosk1 } = await openComplex(server, { opens: '10:00', closes: '03:00' });
  const kiosk_periods = [
    { name: 'late', from: '00:00', to: '03:00' },
    { name: 'dinner', from: '19:00', to: '00:00' },
  ];
  await staff.patch('/admin/rules', { kiosk_periods });
  await staff.post('/bookings', slot(kiosk1, '2027-03-13', '00:00', '03:00'));
  const { body } = await staff.get('/kiosks/availability?date=2027-03-12');
  expect(times(body)).toEqual(['19:00', '00:00']);
  expect(body.kiosks[0].statuses).toEqual(['free', 'booked']);
});
