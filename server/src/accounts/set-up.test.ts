import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/server';
import { StartupError } from '../core/startup-error';
import { restoreOwnerAccess, setupCodeOf } from '.';

const server = useServer({ env: { SETUP_CODE: '', RATE_LIMITS: 'on' } });
const OWNER = { name: 'Rita', email: 'rita@example.com', password: 'long enough' };
const complex = { name: 'Arena Sol', time_zone: 'Europe/Lisbon', currency: 'EUR' };

const setUp = async (fields = {}) =>
  server.nobody.post('/setup', {
    setup_code: await setupCodeOf(server.services),
    ...OWNER,
    complex,
    ...fields,
  });

describe('restoring an owner', () => {
  it('makes the account staff, lifts a suspension and gives a code that signs in', async () => {
    const [desk, ana] = [await server.addUser('Desk', { role: 'staff' }), await server.addUser('Ana')];
    await desk.patch(`/admin/users/${ana.id}`, { suspended: true });
    const code = await restoreOwnerAccess(server.services, ' ANA@example.com ');
    const { body } = await server.nobody.post('/auth/code/verify', { email: ana.email, code });
    expect(body.user).toMatchObject({ id: ana.id, role: 'staff', suspended: false });
  });

  it('refuses an address with no account', async () => {
    await expect(restoreOwnerAccess(server.services, OWNER.email)).rejects.toThrow(StartupError);
  });
});

describe('set-up', () => {
  it('keeps one code until it is used', async () => {
    const code = await setupCodeOf(server.services);
    expect(code).toMatch(/^\d{8}$/);
    expect(await setupCodeOf({ ...server.services })).toBe(code);
    await setUp({ setup_code: ` ${code} ` });
    expect(await setupCodeOf(server.services)).toBeNull();
  });

  it('works once, and makes a staff account and a first season', async () => {
    const setup_code = await setupCodeOf(server.services);
    const replies = await Promise.all([setUp({ setup_code }), setUp({ setup_code, email: 'b@example.com' })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { token, user } = replies.find(({ status }) => status === 200).body;
    expect(user.role).toBe('staff');
    expect((await server.client(token).get('/complex')).body).toMatchObject({ ...complex, courts: [] });
    expect((await server.client(token).get('/seasons')).body.items).toMatchObject([{ active: true }]);
  });

  it('adds starter courts when asked', async () => {
    const owner = server.client((await setUp({ starter: true })).body.token);
    expect((await owner.get('/complex')).body.courts[0].name).toBe('Padel 1');
  });

  it('leaves nothing behind when a detail is wrong', async () => {
    const reply = await setUp({ complex: { ...complex, time_zone: 'Mars/Olympus' } });
    expect(reply).toMatchObject({ status: 400, body: { field: 'complex.time_zone' } });
    expect((await setUp()).status).toBe(200);
  });

  it("takes back an account that someone made with the owner's address", async () => {
    const squatter = await server.addUser('Rita');
    expect((await setUp()).body.user).toMatchObject({ id: squatter.id, role: 'staff' });
    expect((await squatter.get('/me')).status).toBe(401);
  });

  it('refuses a wrong code, and throttles guessing', async () => {
    for (let count = 0; count < 10; count++) {
      expect(await setUp({ setup_code: 'guess' })).toMatchObject({
        status: 401,
        body: { field: 'setup_code' },
      });
    }
    expect((await setUp()).status).toBe(429);
  });
});
