import { beforeEach, describe, expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { photoFilesOf, uploadPicture } from '../../test/photos';
import { START, useServer } from '../../test/server';

const server = useServer();
let staff, ana;
beforeEach(async () => {
  ({ staff } = await openComplex(server));
  ana = await server.addUser('Ana Lúcia');
});

const namesFor = async (query) =>
  (await staff.get(`/admin/users?${query}`)).body.items.map(({ name }) => name);
const update = (member, changes, by = staff) => by.patch(`/admin/users/${member.id}`, changes);
const inboxOf = async (member) => (await member.get('/notifications')).body.items.map(({ text }) => text);

describe('the member list', () => {
  it('is searched by name or e-mail, without regard to accents or case', async () => {
    expect(await namesFor('q=LUCIA')).toEqual(['Ana Lúcia']);
    expect(await namesFor('q=desk@')).toEqual(['Desk']);
    expect(await namesFor('q=%25')).toEqual([]);
  });

  it('is filtered by standing', async () => {
    await update(ana, { suspended: true });
    expect([await namesFor('filter=staff'), await namesFor('filter=suspended')]).toEqual([
      ['Desk'],
      ['Ana Lúcia'],
    ]);
  });

  it('comes in pages, in name order', async () => {
    await server.addUser('bo');
    const { items, next_cursor } = (await staff.get('/admin/users?limit=2')).body;
    expect(items.map(({ name }) => name)).toEqual(['Ana Lúcia', 'bo']);
    expect(await namesFor(`cursor=${next_cursor}`)).toEqual(['Desk']);
  });
});

describe('a code from the desk', () => {
  it('is what a complex with no SMTP points to, and asking does not replace it', async () => {
    const { code } = (await staff.post(`/admin/users/${ana.id}/code`)).body;
    const asked = await server.nobody.post('/auth/code/request', { email: ana.email });
    expect(asked.body).toEqual({ sent: false, message: expect.stringContaining('Ask the desk') });
    expect((await server.nobody.post('/auth/code/verify', { email: ana.email, code })).body.user.id).toBe(
      ana.id,
    );
  });

  it("is recorded, and shown in the player's inbox", async () => {
    await staff.post(`/admin/users/${ana.id}/code`);
    expect((await staff.get(`/admin/users/${ana.id}`)).body.issued_codes).toEqual([
      { issued_by_name: 'Desk', created_at: START },
    ]);
    expect(await inboxOf(ana)).toEqual([expect.stringContaining('Desk issued a sign-in code')]);
  });
});

describe('roles', () => {
  it('apply at once to a session that is already open', async () => {
    const mayList = async () => (await ana.get('/admin/users')).status;
    expect(await mayList()).toBe(403);
    await update(ana, { role: 'staff' });
    expect(await mayList()).toBe(200);
    await update(ana, { role: 'player' });
    expect(await mayList()).toBe(403);
  });

  it('keep the last staff account', async () => {
    expect((await update(staff, { role: 'player' })).body.code).toBe('last_staff');
    expect((await update(staff, { suspended: true })).status).toBe(422);
    expect((await staff.post('/deletion-requests')).body.code).toBe('last_staff');
  });

  it('keep one when two step down at once', async () => {
    await update(ana, { role: 'staff' });
    const replies = await Promise.all(
      [staff, ana].map((member) => update(member, { role: 'player' }, member)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

it("lets staff remove a member's photo", async () => {
  await ana.patch('/me', { photo_url: await uploadPicture(ana) });
  expect((await update(ana, { photo_url: null })).body.photo_url).toBeNull();
  expect(photoFilesOf(server)).toEqual([]);
});
