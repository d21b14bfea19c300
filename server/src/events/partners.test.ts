import { HOUR } from '@sports-complex/contract';
import { describe, expect, test } from 'vitest';
import {
  EVENT_START,
  REGISTRATION_CLOSES,
  act,
  namesIn,
  noticesOf,
  refusal,
  register,
  reread,
  tryToRegister,
  useClub,
  view,
} from '../../test/events';
import { START, useServer } from '../../test/server';

const server = useServer();
const club = useClub(server);

const addPairEvent = (fields = {}) => club.addEvent({ format: 'pair', ...fields });
const invite = (player, registration, partner) =>
  player.patch(`/registrations/${registration.id}`, { partner_id: partner.id });

describe('in a pair event', () => {
  test('check 9: a pair is invited until the partner accepts, and then both are listed', async () => {
    const { ana, bo } = club;
    const event = await addPairEvent();
    const pair = await register(ana, event, bo);
    expect(pair.status).toBe('invited');
    expect(await view(bo, event)).toMatchObject({
      spots_left: 1,
      registered: [],
      my_registration: null,
      invites: [{ id: pair.id }],
    });
    expect(await noticesOf(bo, 'event_invite')).toEqual([
      'Ana invited you to Autumn Open, Sat 20 Mar, 09:00.',
    ]);
    expect((await act(ana, 'accept', pair)).status).toBe(403);

    await act(bo, 'accept', pair);
    expect((await act(bo, 'accept', pair)).body.status).toBe('confirmed');

    expect(await namesIn(bo, event)).toEqual(['Ana', 'Bo']);
    expect(await view(bo, event)).toMatchObject({
      spots_left: 1,
      my_registration: { id: pair.id },
      invites: [],
    });
    expect(await noticesOf(ana, 'event_invite')).toEqual(['Bo accepted your invite to Autumn Open.']);
  });

  test('an invite holds the place for 48 hours, then passes it on', async () => {
    const { ana, bo, cy, di } = club;
    const event = await addPairEvent({ capacity: 1 });
    const [first, second] = [await register(ana, event, bo), await register(cy, event, di)];
    await server.setClock(Date.parse(START) + 48 * HOUR - 1);
    expect((await reread(ana, first)).status).toBe('invited');

    await server.setClock(Date.parse(START) + 48 * HOUR);

    expect((await reread(ana, first)).status).toBe('cancelled');
    expect(await act(bo, 'accept', first)).toMatchObject(refusal('registration_cancelled'));
    expect(await reread(cy, second)).toMatchObject({
      status: 'invited',
      hold_expires_at: '2027-03-14T12:00:00.000Z',
    });
  });

  test('a lapsed invite frees its place before any sweep', async () => {
    const event = await addPairEvent({ capacity: 1 });
    await register(club.ana, event, club.bo);
    server.clock.set(Date.parse(START) + 48 * HOUR, { frozen: true });
    expect((await register(club.cy, event)).status).toBe('invited');
  });

  test('an invite outlives registration, but not the start', async () => {
    const { ana, bo, cy, di } = club;
    const event = await addPairEvent();
    await server.setClock(REGISTRATION_CLOSES);
    const [answered, unanswered] = [await register(ana, event, bo), await register(cy, event, di)];
    expect(unanswered.hold_expires_at).toBe(EVENT_START);
    await server.setClock(Date.parse(EVENT_START) - 1);
    expect((await act(bo, 'accept', answered)).body.status).toBe('confirmed');
    await server.setClock(EVENT_START);
    expect((await reread(cy, unanswered)).status).toBe('cancelled');
  });

  test("an unanswered invite doesn't bind the invited player, and an accepted one does", async () => {
    const { ana, bo, cy, di } = club;
    const event = await addPairEvent({ capacity: 4 });
    const fromAna = await register(ana, event, bo);
    await act(cy, 'accept', await register(bo, event, cy));
    expect(await act(bo, 'accept', fromAna)).toMatchObject(refusal('already_registered'));
    expect(await tryToRegister(cy, event)).toMatchObject(refusal('already_registered'));
    expect(await tryToRegister(di, event, cy)).toMatchObject({
      body: { message: 'Cy is already in this event.' },
    });
  });

  test('with no partner, or after a decline, a player stays invited and picks another', async () => {
    const { ana, bo, cy } = club;
    const event = await addPairEvent();
    const pair = await register(ana, event);
    expect(pair.status).toBe('invited');
    await invite(ana, pair, bo);
    await server.setClock(Date.parse(START) + HOUR);
    expect((await act(bo, 'decline', pair)).body).toMatchObject({ status: 'invited', partner_id: null });

    expect(await register(ana, event, cy)).toMatchObject({
      id: pair.id,
      hold_expires_at: pair.hold_expires_at,
    });
    expect((await act(cy, 'accept', pair)).body.status).toBe('confirmed');
    expect(await invite(ana, pair, bo)).toMatchObject(refusal('partner_accepted'));
    expect(await act(cy, 'decline', pair)).toMatchObject(refusal('partner_accepted'));
  });

  test('a waitlisted pair that has accepted is promoted to confirmed, and either member can cancel', async () => {
    const { ana, bo, cy, di } = club;
    const event = await addPairEvent({ capacity: 1 });
    const [first, second] = [await register(ana, event, bo), await register(cy, event, di)];
    expect((await act(bo, 'cancel', first)).status).toBe(403);
    await act(bo, 'accept', first);
    expect((await act(di, 'accept', second)).body.status).toBe('waitlisted');

    await act(bo, 'cancel', first);

    expect(await namesIn(ana, event)).toEqual(['Cy', 'Di']);
    expect(await noticesOf(ana, 'event_cancelled')).toHaveLength(1);
    expect(await noticesOf(di, 'waitlist_promoted')).toHaveLength(1);
  });

  test('the partner must be another player who exists', async () => {
    const event = await addPairEvent();
    expect(await tryToRegister(club.ana, event, club.ana)).toMatchObject(refusal('own_partner'));
    expect((await tryToRegister(club.ana, event, { id: crypto.randomUUID() })).status).toBe(404);
    expect((await view(club.ana, event)).my_registration).toBeNull();
  });
});

describe('in a single event', () => {
  test('a partner who accepts gets a registration of their own', async () => {
    const { ana, bo } = club;
    const event = await club.addEvent();
    const anas = await register(ana, event, bo);
    expect(anas.status).toBe('confirmed');
    expect(await namesIn(ana, event)).toEqual(['Ana']);

    const { body: bos } = await act(bo, 'accept', anas);

    expect(bos).toMatchObject({ user_id: bo.id, status: 'confirmed' });
    expect((await act(bo, 'accept', anas)).body.id).toBe(bos.id);
    expect(await namesIn(ana, event)).toEqual(['Ana', 'Bo']);
    expect((await act(bo, 'cancel', anas)).status).toBe(403);
    await act(ana, 'cancel', anas);
    expect(await namesIn(ana, event)).toEqual(['Bo']);
  });

  test('that registration obeys the capacity and the closing time', async () => {
    const { ana, bo, cy, di } = club;
    const event = await club.addEvent();
    const [anas, cys] = [await register(ana, event, bo), await register(cy, event, di)];
    expect((await act(bo, 'accept', anas)).body.status).toBe('waitlisted');
    await server.setClock(Date.parse(REGISTRATION_CLOSES) + 1);
    expect((await view(di, event)).invites).toEqual([]);
    expect(await act(di, 'accept', cys)).toMatchObject(refusal('registration_closed'));
  });
});
