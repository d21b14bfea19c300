import { beforeEach, expect, it } from 'vitest';
import { at, slot } from '../../test/complex';
import { win } from '../../test/matches';
import { picture, uploadPicture } from '../../test/photos';
import { useServer } from '../../test/server';
import { openWorld } from '../../test/world';

const server = useServer();
let world, staff, owner, rival, stranger;

beforeEach(async () => {
  world = await openWorld(server);
  ({ staff, owner, rival, stranger } = world);
});

const suspend = (...members) => staff.post('/admin/users/suspend', { user_ids: members.map(({ id }) => id) });
const inboxOf = async (member) =>
  (await member.get('/notifications')).body.items.map(({ text }) => text).join('\n');
const challenge = (from, to, time) =>
  from.post('/challenges', { to_id: to.id, sport: 'padel', proposed_start: at('2027-03-12', time) });

const WAYS_OUT = {
  suspension: () => staff.patch(`/admin/users/${owner.id}`, { suspended: true }),
  deletion: async () =>
    staff.post(`/admin/deletion-requests/${(await owner.post('/deletion-requests')).body.id}/complete`),
};

it.each(Object.keys(WAYS_OUT))(
  '%s takes a member out of everything upcoming, and tells the others',
  async (way) => {
    await world.id('registration');
    const { body: accepted } = await owner.post(
      `/challenges/${(await challenge(rival, owner, '10:00')).body.id}/accept`,
    );
    const { body: unanswered } = await challenge(stranger, owner, '12:00');
    const { body: game } = await stranger.post(
      '/bookings',
      slot(world.padel1, '2027-03-12', '18:00', '19:00', { player_ids: [owner.id] }),
    );

    expect((await WAYS_OUT[way]()).status).toBe(200);
    expect((await rival.get(`/bookings/${accepted.booking_id}`)).body.status).toBe('cancelled');
    expect((await stranger.get(`/bookings/${game.id}`)).body.players).toMatchObject([{ id: stranger.id }]);
    expect((await rival.get(`/events/${await world.id('event')}`)).body.spots_left).toBe(8);
    expect(unanswered.status).toBe('sent');
    for (const member of [rival, stranger]) expect((await member.get('/challenges')).body.items).toEqual([]);
    expect(await inboxOf(rival)).toContain('cancelled Padel 1 on Fri 12 Mar, 10:00');
    expect(await inboxOf(stranger)).toContain('A challenge is off');
    expect(await inboxOf(stranger)).toContain('took a player out of your game');
  },
);

it('refunds bookings, and stops new ones until it is lifted', async () => {
  await owner.post('/payments', { booking_id: await world.id('hold') });
  expect((await WAYS_OUT.suspension()).body).toMatchObject({ suspended: true, credit_cents: 50_000 });
  const evening = slot(world.padel1, '2027-03-10', '18:00', '19:00');
  expect((await owner.post('/bookings', evening)).body.message).toContain('suspended');
  await staff.patch(`/admin/users/${owner.id}`, { suspended: false });
  expect((await owner.post('/bookings', evening)).status).toBe(200);
});

it('lets a member write nothing that others see, and leaves them out of every picker', async () => {
  const [event, played, url] = [
    await world.id('event'),
    await world.id('played'),
    await uploadPicture(owner),
  ];
  await rival.put(`/friends/${owner.id}`);
  await suspend(owner);

  const replies = [
    await owner.patch('/me', { name: 'Rude words' }),
    await owner.patch('/me', { photo_url: url }),
    await owner.upload('/uploads', await picture().jpeg().toBuffer()),
    await owner.post(`/events/${event}/registrations`),
    await owner.post(`/events/${event}/photos`, { url }),
    await owner.post('/matches', win(owner, rival, { booking_id: played })),
    await challenge(owner, rival, '10:00'),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual(replies.map(() => 'suspended'));
  expect((await owner.patch('/me', { phone: '555 0100' })).status).toBe(200);

  for (const [member, path] of [
    [rival, '/players?q=olga'],
    [staff, '/players?q=olga'],
    [rival, '/friends'],
  ])
    expect((await member.get(path)).body.items).toEqual([]);
  expect((await challenge(rival, owner, '10:00')).body.code).toBe('player_unavailable');
});

it('takes the newest members at once, but no staff', async () => {
  const { items, next_cursor } = (await staff.get('/admin/users?filter=newest&limit=2')).body;
  expect(items).toMatchObject([{ id: stranger.id }, { id: rival.id }]);
  expect((await staff.get(`/admin/users?filter=newest&cursor=${next_cursor}`)).body.items[0].id).toBe(
    owner.id,
  );

  expect((await suspend(...items, staff)).body.code).toBe('suspended_staff');
  expect([(await suspend(...items)).body, (await suspend(...items)).body]).toEqual([
    { suspended: 2 },
    { suspended: 0 },
  ]);
  expect((await staff.get('/admin/users?filter=suspended')).body.items).toHaveLength(2);
});
