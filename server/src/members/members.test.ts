import { beforeEach, describe, expect, it } from 'vitest';
import { openComplex, slot } from '../../test/complex';
import { photoFilesOf, uploadPicture } from '../../test/photos';
import { START, useServer } from '../../test/server';

const server = useServer();
let staff, padel1, ana;
beforeEach(async () => {
  ({ staff, padel1 } = await openComplex(server));
  ana = await server.addUser('Ana Lúcia');
});

const namesFor = async (query) =>
  (await staff.get(`/admin/users?${query}`)).body.items.map(({ name }) => name);
const update = (member, changes, by = staff) => by.patch(`/admin/users/${member.id}`, changes);
const credit = (amount_cents) => staff.post(`/admin/users/${ana.id}/credit`, { amount_cents });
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

describe('credit', () => {
  it('is added and corrected, with who did it in the ledger', async () => {
    await credit(5000);
    expect((await credit(-1050)).body.credit_cents).toBe(3950);
    expect((await staff.get(`/admin/users/${ana.id}/credit`)).body.items).toMatchObject([
      { kind: 'adjustment', amount_cents: -1050, balance_cents: 3950, made_by_name: 'Desk' },
      { kind: 'top_up', amount_cents: 5000, balance_cents: 5000, made_by_name: 'Desk' },
    ]);
    expect((await inboxOf(ana))[0]).toBe('The desk took $10.50 off your credit. You now have $39.50.');
  });

  it('changes once for a repeated Idempotency-Key', async () => {
    const add = (amount_cents) =>
      staff.post(`/admin/users/${ana.id}/credit`, { amount_cents }, { 'idempotency-key': 'tap' });
    const replies = await Promise.all([add(500), add(500)]);
    expect(replies.map(({ body }) => body.credit_cents)).toEqual([500, 500]);
    expect((await add(600)).body.code).toBe('idempotency_key_reused');
    expect((await ana.get('/notifications')).body.items).toHaveLength(1);
  });

  it('never goes below zero, even when paid out twice at once', async () => {
    await credit(5000);
    const replies = await Promise.all([credit(-5000), credit(-5000)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await ana.get('/me')).body.credit_cents).toBe(0);
  });

  it.each([0, 10.5, 1e12, '40'])('refuses the amount %j', async (amount) => {
    expect(await credit(amount)).toMatchObject({ status: 400, body: { field: 'amount_cents' } });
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

describe('suspension', () => {
  it('frees and refunds upcoming bookings, and stops new ones until it is lifted', async () => {
    await credit(4000);
    const evening = slot(padel1, '2027-03-10', '18:00', '19:00');
    const booking = (await ana.post('/bookings', { ...evening, pay_method: 'app' })).body;
    await ana.post('/payments', { booking_id: booking.id });

    expect((await update(ana, { suspended: true })).body).toMatchObject({
      suspended: true,
      credit_cents: 4000,
    });
    expect((await ana.get(`/bookings/${booking.id}`)).body.status).toBe('cancelled');
    expect((await ana.post('/bookings', evening)).body.message).toContain('suspended');
    await update(ana, { suspended: false });
    expect((await ana.post('/bookings', evening)).status).toBe(200);
  });
});

it("lets staff remove a member's photo", async () => {
  await ana.patch('/me', { photo_url: await uploadPicture(ana) });
  expect((await update(ana, { photo_url: null })).body.photo_url).toBeNull();
  expect(photoFilesOf(server)).toEqual([]);
});
