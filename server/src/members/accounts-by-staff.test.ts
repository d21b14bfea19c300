import { beforeEach, describe, expect, it } from 'vitest';
import { playedBooking } from '../../test/bookings';
import { slot } from '../../test/complex';
import { latestNotice, recordWin, tableOf } from '../../test/matches';
import { useServer } from '../../test/server';
import { openWorld } from '../../test/world';

const server = useServer();
const EMAIL = 'nina@example.com';
let world, staff, owner, rival, nina;

beforeEach(async () => {
  world = await openWorld(server);
  ({ staff, owner, rival } = world);
  nina = (await staff.post('/admin/users', { name: 'Nina Paz', email: EMAIL, phone: '555 0100' })).body;
});

const edit = (member, changes) => staff.patch(`/admin/users/${member.id}`, changes);
const issueCode = (member) => staff.post(`/admin/users/${member.id}/code`);
const verify = (email, code) => server.nobody.post('/auth/code/verify', { email, code });
const merge = (from, into) => staff.post(`/admin/users/${from.id}/merge`, { into_id: into.id });

describe('an account that staff made', () => {
  it('needs only a name, but an e-mail for a code', async () => {
    const { body: leo } = await staff.post('/admin/users', { name: ' Leo ', email: '', phone: ' ' });
    expect(leo).toMatchObject({ name: 'Leo', email: null, phone: null, claimed: false, credit_cents: 0 });
    expect((await issueCode(leo)).body.code).toBe('email_required');
  });

  it('is claimed with a code, and never by signing up', async () => {
    const signUp = await server.nobody.post('/auth/signup', {
      name: 'N',
      email: EMAIL,
      password: 'long enough',
    });
    expect(signUp).toMatchObject({ status: 409, body: { message: expect.stringContaining('with a code') } });
    expect((await verify(EMAIL, (await issueCode(nina)).body.code)).body).toMatchObject({
      user: { id: nina.id, phone: '555 0100' },
      password_cleared: false,
    });
    expect((await staff.get(`/admin/users/${nina.id}`)).body.claimed).toBe(true);
  });

  it("doesn't count as the staff who remain", async () => {
    await edit(nina, { role: 'staff' });
    expect((await edit(staff, { role: 'player' })).body.code).toBe('last_staff');
  });
});

describe('a correction', () => {
  it('changes only what is sent, and tells the member', async () => {
    await owner.patch('/me', { phone: '+1 555 0142' });
    expect((await edit(owner, { name: 'Olga Q.' })).body).toMatchObject({
      email: owner.email,
      phone: '+1 555 0142',
    });
    expect((await latestNotice(owner)).text).toBe('The desk changed your name to "Olga Q.".');
  });

  it('of an e-mail ends its codes and makes it unverified', async () => {
    const session = server.client((await verify(EMAIL, (await issueCode(nina)).body.code)).body.token);
    const { code } = (await issueCode(nina)).body;
    await edit(nina, { email: 'paz@example.com' });
    for (const email of [EMAIL, 'paz@example.com']) expect((await verify(email, code)).status).toBe(401);
    await verify('paz@example.com', (await issueCode(nina)).body.code);
    expect((await session.get('/me')).status).toBe(401);
  });

  it("can't take another's e-mail, or leave someone who signs in without one", async () => {
    expect(await edit(owner, { email: EMAIL })).toMatchObject({ status: 409, body: { field: 'email' } });
    expect((await staff.post('/admin/users', { name: 'Twin', email: EMAIL })).status).toBe(409);
    expect((await edit(owner, { email: null })).body.code).toBe('email_required');
  });
});

describe('a merge', () => {
  it('moves credit, bookings, places, results and followers, and closes the unclaimed account', async () => {
    await staff.post(`/admin/users/${nina.id}/credit`, { amount_cents: 700 });
    const booking = await staff.post(
      '/bookings',
      slot(world.padel1, '2027-03-12', '10:00', '11:00', { user_id: nina.id }),
    );
    const event = await world.id('event');
    await staff.post(`/admin/events/${event}/registrations`, { user_id: nina.id });
    const match = await recordWin(server, world.padel1, rival, nina);
    await staff.post(`/admin/matches/${match.id}/confirm`);
    await rival.put(`/friends/${nina.id}`);

    expect((await merge(nina, owner)).body).toMatchObject({
      id: owner.id,
      credit_cents: 50_700,
      phone: '555 0100',
    });
    expect((await owner.get('/bookings?when=upcoming')).body.items).toMatchObject([{ id: booking.body.id }]);
    expect((await rival.get(`/events/${event}`)).body.registered).toMatchObject([{ name: owner.name }]);
    expect((await rival.get(`/matches/${match.id}`)).body.side_b).toEqual([owner.id]);
    expect(await tableOf(rival, 'sport=padel&scope=friends')).toEqual(['Rui 10', 'Olga Quintana 2']);
    expect((await staff.get('/admin/users?q=nina')).body.items).toEqual([]);
    expect((await merge(nina, owner)).status).toBe(404);
  });

  it("leaves no name in others' notices once the person is deleted", async () => {
    const { id } = await recordWin(server, world.padel1, rival, nina);
    await staff.post(`/admin/matches/${id}/confirm`);
    expect((await latestNotice(rival)).text).toContain('Nina Paz');
    await merge(nina, owner);
    await staff.post(`/admin/deletion-requests/${(await owner.post('/deletion-requests')).body.id}/complete`);
    expect(JSON.stringify((await rival.get('/notifications')).body)).not.toContain('Nina Paz');
  });

  it('is refused for an account in use, and for two who played each other', async () => {
    expect((await merge(rival, owner)).body.code).toBe('already_claimed');
    expect((await merge(nina, nina)).body.code).toBe('same_account');
    const { id } = await recordWin(server, world.padel1, owner, nina);
    await staff.post(`/admin/matches/${id}/confirm`);
    expect((await merge(nina, owner)).body.code).toBe('played_together');
    await staff.post(`/admin/matches/${id}/void`);
    expect((await merge(nina, owner)).status).toBe(200);
  });
});

it("gives staff a member's bookings and no-shows", async () => {
  const { id } = await playedBooking(server, nina, world.padel1, { no_show: true });
  expect((await staff.get(`/admin/users/${nina.id}`)).body.no_shows).toBe(1);
  expect((await staff.get(`/admin/users/${nina.id}/bookings?when=past`)).body.items).toMatchObject([
    { id, no_show: true, due_cents: 4000 },
  ]);
});
