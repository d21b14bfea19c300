import { HOUR } from '@sports-complex/contract';
import { describe, expect, test } from 'vitest';
import {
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
import { START, useServer } from '../../test/server';

const server = useServer();
const club = useClub(server);

async function anaInvitesBo(fields = {}) {
  const event = await club.addEvent({ format: 'pair', ...fields });
  return { event, invite: await register(club.ana, event, club.bo) };
}

const latestNotice = async (player) => (await player.get('/notifications')).body.items[0].text;

describe('an invited player who registers', () => {
  test('alone is sent back to the invite, and takes no second place', async () => {
    const { event } = await anaInvitesBo();
    expect(await tryToRegister(club.bo, event)).toMatchObject(refusal('invite_waiting'));
    expect(await view(club.bo, event)).toMatchObject({ spots_left: 1, invites: [{ user_id: club.ana.id }] });
  });

  test('with the inviter as partner has accepted', async () => {
    const { event, invite } = await anaInvitesBo();
    expect(await register(club.bo, event, club.ana)).toMatchObject({ id: invite.id, status: 'confirmed' });
  });

  test('in a single event has accepted', async () => {
    const { event, invite } = await anaInvitesBo({ format: 'single' });
    await register(club.bo, event);
    expect((await reread(club.ana, invite)).partner_accepted).toBe(true);
    expect(await latestNotice(club.ana)).toBe('Bo accepted your invite to Autumn Open.');
  });
});

test.each([
  ['registers with', (event) => register(club.bo, event, club.cy)],
  ['accepts', async (event) => act(club.bo, 'accept', await register(club.cy, event, club.bo))],
  [
    'is entered by the desk with',
    (event) =>
      club.staff.post(`/admin/events/${event.id}/registrations`, {
        user_id: club.cy.id,
        partner_id: club.bo.id,
      }),
  ],
])('the inviter is told when the invited player %s someone else', async (_, goElsewhere) => {
  const { event, invite } = await anaInvitesBo();
  await goElsewhere(event);
  expect(await reread(club.ana, invite)).toMatchObject({ status: 'invited', partner_id: null });
  expect(await noticesOf(club.ana, 'event_invite')).toEqual([
    'Bo is in another pair for Autumn Open. Pick another partner.',
  ]);
});

test.each([
  [
    'another is invited',
    ({ invite }) => club.ana.patch(`/registrations/${invite.id}`, { partner_id: club.cy.id }),
    'Ana picked another partner for Autumn Open, so your invite has ended.',
  ],
  [
    'the inviter cancels',
    ({ invite }) => act(club.ana, 'cancel', invite),
    'Your invite to Autumn Open has ended, because that registration was cancelled.',
  ],
  [
    'the desk removes the inviter',
    ({ invite }) => club.staff.delete(`/admin/registrations/${invite.id}`),
    'Your invite to Autumn Open has ended, because that registration was cancelled.',
  ],
  [
    'the hold runs out',
    () => server.setClock(Date.parse(START) + 48 * HOUR),
    "Your invite to Autumn Open has ended, because it wasn't accepted in time.",
  ],
  [
    'the event is cancelled',
    ({ event }) => club.staff.delete(`/admin/events/${event.id}`),
    'Autumn Open was cancelled.',
  ],
])("the invited player is told, and can't accept, when %s", async (_, end, text) => {
  const made = await anaInvitesBo();
  await end(made);
  expect(await latestNotice(club.bo)).toBe(text);
  expect((await act(club.bo, 'accept', made.invite)).status).toBe(422);
});

test.each([
  ['a single invite at the close of registration', 'single', Date.parse(REGISTRATION_CLOSES) + 1],
  ["a waiting pair's invite at the start", 'pair', EVENT_START],
])('both are told of the end of %s', async (_, format, deadline) => {
  const event = await club.addEvent({ format, capacity: 1 });
  await act(club.di, 'accept', await register(club.cy, event, club.di));
  await register(club.ana, event, club.bo);
  await server.setClock(deadline);
  expect(await latestNotice(club.ana)).toBe("Bo didn't answer your invite to Autumn Open in time.");
  expect(await latestNotice(club.bo)).toBe(
    'Your invite to Autumn Open has ended, because registration has closed.',
  );
});
