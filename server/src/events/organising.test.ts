import { DAY } from '@sports-complex/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { at } from '../../test/complex';
import {
  EVENT_END,
  EVENT_START,
  act,
  eventBody,
  namesIn,
  noticesOf,
  refusal,
  register,
  reread,
  useClub,
  view,
} from '../../test/events';
import { useServer } from '../../test/server';
import { write } from '../core/write';
import { forgetEventsOf } from './forgetting';

const server = useServer();
const club = useClub(server);

const change = (event, fields) => club.staff.patch(`/admin/events/${event.id}`, fields);
const add = (event, player, partner = undefined) =>
  club.staff.post(`/admin/events/${event.id}/registrations`, { user_id: player.id, partner_id: partner?.id });
const onDay = (date) => ({
  starts_at: at(date, '09:00'),
  ends_at: at(date, '10:00'),
  registration_closes: at(date, '08:00'),
});

test('a new event is announced to players, unless it is in the past', async () => {
  await club.addEvent();
  await club.addEvent(onDay('2027-03-01'));
  expect(await noticesOf(club.ana, 'event_new')).toEqual(['New tournament: Autumn Open, Sat 20 Mar, 09:00.']);
});

test('the list pages through upcoming events soonest first, and past ones latest first', async () => {
  for (const day of ['15', '02', '12', '12', '01'])
    await club.addEvent({ title: day, ...onDay(`2027-03-${day}`) });
  async function titles(when, cursor = '') {
    const { items, next_cursor } = (await club.ana.get(`/events?when=${when}&limit=1&cursor=${cursor}`)).body;
    return [items[0].title, ...(next_cursor ? await titles(when, next_cursor) : [])];
  }
  expect(await titles('upcoming')).toEqual(['12', '12', '15']);
  expect(await titles('past')).toEqual(['02', '01']);
});

test.each([
  ['ends_at', EVENT_START],
  ['registration_closes', EVENT_END],
  ['capacity', 0],
  ['fee_cents', -1],
  ['title', '  '],
])('a bad %s is refused by name, in a new event and in a change', async (field, value) => {
  const fault = { status: 400, body: { field } };
  expect(await club.staff.post('/admin/events', eventBody({ [field]: value }))).toMatchObject(fault);
  expect(await change(await club.addEvent(), { [field]: value })).toMatchObject(fault);
});

test('raising the capacity promotes as many as fit, in order', async () => {
  const event = await club.addEvent({ capacity: 1 });
  for (const player of [club.ana, club.di, club.cy, club.bo]) await register(player, event);
  expect((await change(event, { capacity: 3 })).body).toMatchObject({ spots_left: 0, rules: event.rules });
  expect(await namesIn(club.ana, event)).toEqual(['Ana', 'Di', 'Cy']);
  expect(await noticesOf(club.ana, 'event_changed')).toEqual([]);
});

test("a change can't push anyone out", async () => {
  const event = await club.addEvent();
  for (const player of [club.ana, club.bo]) await register(player, event);
  expect(await change(event, { capacity: 1 })).toMatchObject(refusal('capacity_in_use'));
  expect(await change(event, { format: 'pair' })).toMatchObject(refusal('has_registrations'));
});

test('those in an event hear of a new time, and are reminded once, a day before it', async () => {
  const { ana, bo, cy } = club;
  const event = await club.addEvent({ capacity: 1 });
  for (const player of [ana, bo]) await register(player, event);
  const moved = { starts_at: at('2027-03-27', '10:00'), ends_at: at('2027-03-27', '12:00') };
  await change(event, moved);
  expect(await noticesOf(bo, 'event_changed')).toEqual([
    'Autumn Open has changed. It is now on Sat 27 Mar, 10:00–12:00.',
  ]);
  expect(await noticesOf(cy, 'event_changed')).toEqual([]);

  await server.setClock(Date.parse(moved.starts_at) - DAY - 1);
  expect(await noticesOf(ana, 'event_reminder')).toEqual([]);
  await server.setClock(Date.parse(moved.starts_at) - DAY);
  await server.setClock(Date.parse(moved.starts_at) - 1);
  expect(await noticesOf(ana, 'event_reminder')).toEqual(['Autumn Open starts on Sat 27 Mar, 10:00.']);
  expect(await noticesOf(bo, 'event_reminder')).toEqual([]);
});

test('staff add a pair after closing, within the capacity, and removing it promotes the next', async () => {
  const { ana, bo, cy, di, staff } = club;
  const event = await club.addEvent({ format: 'pair', capacity: 1 });
  await server.setClock(Date.parse(EVENT_START) - 1);
  const { body: first } = await add(event, ana, bo);
  expect(await add(event, cy, bo)).toMatchObject(refusal('already_registered'));
  await add(event, cy, di);
  expect((await staff.get(`/admin/events/${event.id}/registrations`)).body.items).toMatchObject([
    { user: { name: 'Ana' }, partner: { name: 'Bo' }, status: 'confirmed' },
    { user: { name: 'Cy' }, status: 'waitlisted' },
  ]);

  await staff.delete(`/admin/registrations/${first.id}`);

  expect(await namesIn(ana, event)).toEqual(['Cy', 'Di']);
  expect(await noticesOf(bo, 'event_cancelled')).toEqual([
    'The desk cancelled your registration for Autumn Open.',
  ]);
});

test('a player who asks for deletion leaves the registered list at once', async () => {
  const event = await club.addEvent();
  for (const player of [club.ana, club.bo]) await register(player, event);
  await server.services.db.updateTable('users').set({ hidden: true }).where('id', '=', club.ana.id).execute();
  expect(await namesIn(club.bo, event)).toEqual(['Bo']);
});

test('forgetting a player frees their places and invites, and tells their partner', async () => {
  const { ana, bo, cy, di } = club;
  const [single, pairs] = [await club.addEvent({ capacity: 1 }), await club.addEvent({ format: 'pair' })];
  for (const player of [ana, bo]) await register(player, single);
  const [joined, unanswered] = [await register(cy, pairs, ana), await register(di, pairs, ana)];
  await act(ana, 'accept', joined);

  await write(server.services, (tx) => forgetEventsOf(tx, ana.id));

  expect(await namesIn(bo, single)).toEqual(['Bo']);
  expect((await view(cy, pairs)).my_registration).toBeNull();
  expect(await noticesOf(cy, 'event_cancelled')).toHaveLength(1);
  expect(await reread(di, unanswered)).toMatchObject({ status: 'invited', partner_id: null });
});

test("sends a new event to every player's socket by their own toggle, and each reads it alone", async () => {
  const [keen, quiet] = [await server.addUser('Keen'), await server.addUser('Quiet')];
  await quiet.patch('/me', { muted_kinds: ['event_new'] });
  await sql`insert into users (name, search_name, created_at) select n, n, now() from generate_series(1, 400) n`.execute(
    server.services.db,
  );
  const sockets = await Promise.all([keen.connect(), quiet.connect()]);

  await club.staff.post('/admin/events', eventBody({ title: '🎾'.repeat(40) }));
  const heard = await Promise.all(sockets.map((socket) => socket.next({ type: 'notification' })));
  expect(heard.map(({ muted }) => muted)).toEqual([false, true]);

  await keen.post('/notifications/read', { id: heard[0].notification.id });
  const unread = async (player) => (await player.get('/notifications/unread')).body.count;
  expect([await unread(keen), await unread(quiet)]).toEqual([0, 1]);
});
