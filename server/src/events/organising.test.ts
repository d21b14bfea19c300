import { DAY } from '@sports-complex/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { at } from '../../test/complex';
import {
  EVENT_END,
  EVENT_START,
  eventBody,
  namesIn,
  noticesOf,
  refusal,
  register,
  useClub,
  view,
} from '../../test/events';
import { useServer } from '../../test/server';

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

test('a new event is announced to players, unless nobody can register for it', async () => {
  await club.addEvent();
  await club.addEvent(onDay('2027-03-01'));
  await club.addEvent({ registration_closes: at('2027-03-09', '20:00') });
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

test('an event that now runs over several days is announced with both', async () => {
  const event = await club.addEvent();
  await register(club.ana, event);
  await change(event, { ends_at: at('2027-03-22', '18:00') });
  expect((await change(event, {})).status).toBe(200);
  expect(await noticesOf(club.ana, 'event_changed')).toEqual([
    'Autumn Open has changed. It is now on Sat 20 Mar, 09:00 – Mon 22 Mar, 18:00.',
  ]);
});

test("an event's block moves with it, and goes when it is cancelled", async () => {
  const { staff, padel1 } = club;
  const event = await club.addEvent();
  const block = {
    resource_ids: [padel1.id],
    starts_at: EVENT_START,
    ends_at: EVENT_END,
    reason: event.title,
  };
  await staff.post('/admin/blocks', { ...block, event_id: event.id });
  const isBlockedOn = async (date) =>
    (await staff.get(`/availability?date=${date}`)).body.courts[0].statuses.includes('blocked');
  const blockedDays = () => Promise.all(['2027-03-20', '2027-03-21'].map(isBlockedOn));
  expect(await blockedDays()).toEqual([true, false]);

  await change(event, onDay('2027-03-21'));
  expect(await blockedDays()).toEqual([false, true]);
  await staff.delete(`/admin/events/${event.id}`);
  expect(await blockedDays()).toEqual([false, false]);
});

test("staff give a no-show's place to anyone who is waiting, until the event ends", async () => {
  const { ana, bo, cy, staff } = club;
  const event = await club.addEvent({ capacity: 1 });
  const noShow = await register(ana, event);
  for (const player of [bo, cy]) await register(player, event);
  await server.setClock(EVENT_START);
  expect(await add(event, cy)).toMatchObject(refusal('already_registered'));
  await staff.delete(`/admin/registrations/${noShow.id}`);

  expect((await add(event, cy)).body.status).toBe('confirmed');

  expect(await namesIn(ana, event)).toEqual(['Cy']);
  expect(await noticesOf(cy, 'waitlist_promoted')).toEqual(['A place opened up in Autumn Open. You are in.']);
  await server.setClock(EVENT_END);
  expect(await add(event, bo)).toMatchObject(refusal('event_over'));
});

test('someone whom the desk enters alone in a pair event is warned, and the desk can complete the pair', async () => {
  const { ana, bo, cy } = club;
  const event = await club.addEvent({ format: 'pair' });
  await add(event, ana);
  expect(await noticesOf(ana, 'event_invite')).toEqual([
    'The desk registered you for Autumn Open. Pick a partner: the place is yours if they accept by Fri 12 Mar, 09:00.',
  ]);
  await add(event, ana, bo);
  expect(await view(ana, event)).toMatchObject({
    spots_left: 1,
    registered: [{ name: 'Ana' }, { name: 'Bo' }],
  });

  await server.setClock(EVENT_START);
  expect(await add(event, cy)).toMatchObject(refusal('needs_partner'));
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
  expect([await unread(keen), await unread(club.ana)]).toEqual([0, 1]);
});
