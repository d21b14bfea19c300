import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const TODAY = '2027-03-10';
const FRIDAY = '2027-03-12';
const inLisbon = (date, time) => `${date}T${time}:00.000Z`;
let staff, ana, padel1, padel2;

beforeEach(async () => {
  ({ staff, padel1, padel2 } = await openComplex(server));
  ana = await server.addUser('Ana');
});

const book = async (date, from, to) => (await ana.post('/bookings', slot(padel1, date, from, to))).body.id;
const read = async (path) => (await ana.get(path)).body;
const moveToLisbon = (query = '') => staff.patch(`/admin/complex${query}`, { time_zone: 'Europe/Lisbon' });

test('a new zone keeps all that is upcoming at its wall-clock time', async () => {
  const bo = await server.addUser('Bo');
  // The later one lands where the earlier one was.
  const games = [await book(FRIDAY, '14:00', '15:00'), await book(FRIDAY, '11:00', '12:00')];
  const evening = { starts_at: at(FRIDAY, '18:00'), ends_at: at(FRIDAY, '20:00') };
  await staff.post('/admin/blocks', { ...evening, resource_ids: [padel2.id], reason: 'Class' });
  await ana.post('/watches', { ...evening, sport: 'padel' });
  const challenge = await bo.post('/challenges', {
    to_id: ana.id,
    sport: 'tennis',
    proposed_start: evening.starts_at,
    message: '',
  });
  const event = await staff.post('/admin/events', {
    ...evening,
    title: 'Clinic',
    type: 'clinic',
    description: '',
    rules: '',
    capacity: 8,
    format: 'single',
    fee_cents: 0,
    registration_closes: at(FRIDAY, '12:00'),
  });

  expect((await moveToLisbon()).status).toBe(200);
  const moved = { starts_at: inLisbon(FRIDAY, '18:00'), ends_at: inLisbon(FRIDAY, '20:00') };
  expect(await read(`/bookings/${games[0]}`)).toMatchObject({
    status: 'confirmed',
    starts_at: inLisbon(FRIDAY, '14:00'),
    cancel_until: inLisbon(FRIDAY, '02:00'),
  });
  expect((await read(`/bookings/${games[1]}`)).ends_at).toBe(inLisbon(FRIDAY, '12:00'));
  expect((await read(`/availability?date=${FRIDAY}`)).blocks).toMatchObject([moved]);
  expect((await read('/watches')).items).toMatchObject([moved]);
  expect(await read(`/events/${event.body.id}`)).toMatchObject({
    ...moved,
    registration_closes: inLisbon(FRIDAY, '12:00'),
  });
  expect(await read(`/challenges/${challenge.body.id}`)).toMatchObject({
    proposed_start: moved.starts_at,
    expires_at: moved.starts_at,
  });

  const reminders = async () =>
    (await read('/notifications')).items.filter(({ kind }) => kind === 'booking_reminder');
  await server.setClock(inLisbon(FRIDAY, '08:59'));
  expect(await reminders()).toEqual([]);
  await server.setClock(inLisbon(FRIDAY, '09:00'));
  expect(await reminders()).toHaveLength(1);
});

test('a played game stays where it was, and one that would land on it is listed first', async () => {
  const [played, clashing] = [await book(TODAY, '10:00', '11:00'), await book(TODAY, '13:00', '14:00')];
  await server.setClock(at(TODAY, '12:00'));
  expect((await moveToLisbon()).body).toMatchObject({
    code: 'bookings_affected',
    bookings: [{ id: clashing }],
  });
  expect((await moveToLisbon('?cancel_affected=true')).status).toBe(200);
  expect((await read(`/bookings/${played}`)).starts_at).toBe(at(TODAY, '10:00'));
});
