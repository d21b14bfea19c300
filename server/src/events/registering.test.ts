import { expect, test } from 'vitest';
import {
  EVENT_END,
  EVENT_START,
  REGISTRATION_CLOSES,
  act,
  noticesOf,
  refusal,
  register,
  reread,
  tryToRegister,
  useClub,
  view,
} from '../../test/events';
import { useServer } from '../../test/server';

const server = useServer();
const club = useClub(server);

test('check 8: a full event waitlists, and a cancellation promotes and notifies the first in line', async () => {
  const { ana, bo, cy, di } = club;
  const event = await club.addEvent();
  const first = await register(ana, event);
  await register(bo, event);
  const [third, fourth] = [await register(cy, event), await register(di, event)];
  expect([first, third, fourth]).toMatchObject([
    { status: 'confirmed' },
    { status: 'waitlisted', waitlist_position: 1 },
    { status: 'waitlisted', waitlist_position: 2 },
  ]);

  await act(ana, 'cancel', first);
  expect((await act(ana, 'cancel', first)).body.status).toBe('cancelled');

  expect((await reread(cy, third)).status).toBe('confirmed');
  expect(await reread(di, fourth)).toMatchObject({ status: 'waitlisted', waitlist_position: 1 });
  expect(await noticesOf(cy, 'waitlist_promoted')).toEqual(['A place opened up in Autumn Open. You are in.']);
  expect(await noticesOf(di, 'waitlist_promoted')).toEqual([]);
});

test('the registered list has names and photos only, of confirmed people only', async () => {
  const event = await club.addEvent({ capacity: 1 });
  await register(club.ana, event);
  await register(club.bo, event);
  const seen = await view(club.cy, event);
  expect(seen.registered).toEqual([{ name: 'Ana', photo_url: null }]);
  expect(seen).toMatchObject({ spots_left: 0, my_registration: null });
});

test('leaving the waitlist frees no place', async () => {
  const event = await club.addEvent({ capacity: 1 });
  await register(club.ana, event);
  const [second, third] = [await register(club.bo, event), await register(club.cy, event)];
  await act(club.bo, 'cancel', second);
  expect((await reread(club.cy, third)).status).toBe('waitlisted');
});

test('nobody is in an event twice, but can come back after cancelling', async () => {
  const event = await club.addEvent();
  const first = await register(club.ana, event);
  expect(await tryToRegister(club.ana, event)).toMatchObject(refusal('already_registered'));
  await act(club.ana, 'cancel', first);
  expect((await register(club.ana, event)).status).toBe('confirmed');
});

test('registration is open up to its closing instant and not after', async () => {
  const event = await club.addEvent();
  await server.setClock(REGISTRATION_CLOSES);
  expect((await register(club.ana, event)).status).toBe('confirmed');
  await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);
  expect(await tryToRegister(club.bo, event)).toMatchObject(refusal('registration_closed'));
});

test('the waitlist moves after registration closes, and stops at the start', async () => {
  const { ana, bo, cy } = club;
  const event = await club.addEvent({ capacity: 1 });
  const [first, second, third] = [
    await register(ana, event),
    await register(bo, event),
    await register(cy, event),
  ];
  await server.setClock(Date.parse(EVENT_START) - 1);
  await act(ana, 'cancel', first);
  expect((await reread(bo, second)).status).toBe('confirmed');
  await server.setClock(EVENT_START);
  await act(bo, 'cancel', second);
  expect((await reread(cy, third)).status).toBe('waitlisted');
  await server.setClock(EVENT_END);
  expect(await act(cy, 'cancel', third)).toMatchObject(refusal('event_over'));
});

test("someone else's registration is missing", async () => {
  const registration = await register(club.ana, await club.addEvent());
  expect((await club.bo.get(`/registrations/${registration.id}`)).status).toBe(404);
  for (const action of ['accept', 'decline', 'cancel'])
    expect((await act(club.bo, action, registration)).status).toBe(404);
});

test('a suspended player can neither register nor be invited', async () => {
  const event = await club.addEvent();
  await club.staff.patch(`/admin/users/${club.ana.id}`, { suspended: true });
  expect(await tryToRegister(club.ana, event)).toMatchObject(refusal('suspended'));
  expect(await tryToRegister(club.bo, event, club.ana)).toMatchObject(refusal('suspended'));
  expect((await view(club.bo, event)).spots_left).toBe(2);
});

test('open apps hear that the events have changed', async () => {
  const event = await club.addEvent();
  const socket = await club.bo.connect();
  await register(club.ana, event);
  expect((await socket.next({ type: 'changed' })).topics).toContain('events');
});
