import { join } from 'node:path';
import { DAY } from '@sports-complex/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { openComplex, slot } from '../../test/complex';
import { openTestDatabase } from '../../test/database';
import { tableOf } from '../../test/matches';
import { photoFilesOf, uploadPicture } from '../../test/photos';
import { scratchFolder } from '../../test/process';
import { START, startServer, useServer } from '../../test/server';
import { openWorld } from '../../test/world';
import { restoreBackup, writeBackup } from '../backups';

const server = useServer();
let world, owner, rival, staff;
beforeEach(async () => {
  world = await openWorld(server);
  ({ owner, rival, staff } = world);
});

const request = async () => (await owner.post('/deletion-requests')).body;
const complete = async () => staff.post(`/admin/deletion-requests/${(await request()).id}/complete`);
const queue = async () => (await staff.get('/admin/deletion-requests')).body.items;
const confirmMatch = async () => rival.post(`/matches/${await world.id('match')}/confirm`);

async function prepay() {
  await owner.post('/payments', { booking_id: await world.id('hold') });
  await owner.post('/payments', { registration_id: await world.id('registration') });
}

async function chat(member, text) {
  const socket = await member.connect();
  socket.send({ type: 'chat.message', id: crypto.randomUUID(), text });
  await socket.next({ type: 'chat.reply' });
  socket.socket.close();
}

async function tablesHolding(pattern) {
  const { db } = server.services;
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(db);
  const holding = [];
  for (const { tablename } of tables) {
    const { rows } = await sql`select 1 from ${sql.id(tablename)} t where t::text ~* ${pattern}`.execute(db);
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

describe('a deletion request', () => {
  it('hides the player from the ranking, search and registered lists at once', async () => {
    await confirmMatch();
    await world.id('registration');
    const event = `/events/${await world.id('event')}`;
    const sightings = async () => {
      const replies = await Promise.all(
        ['/ranking?sport=padel', '/players?q=olga', event].map((path) => rival.get(path)),
      );
      return replies.map(({ body }) => JSON.stringify(body).includes('Olga'));
    };
    expect(await sightings()).toEqual([true, true, true]);
    await request();
    expect(await sightings()).toEqual([false, false, false]);
  });

  it('hides their name and photos in matches, and ends their challenging', async () => {
    await confirmMatch();
    await owner.patch('/me', { photo_url: await uploadPicture(owner) });
    const paths = [`/matches/${await world.id('match')}`, `/challenges/${await world.id('challenge')}`];
    await request();
    for (const path of [...paths, `/players/${rival.id}/matches`]) {
      const shown = JSON.stringify((await rival.get(path)).body);
      expect(shown).toContain('Deleted player');
      expect(shown).not.toMatch(/Olga|\/photos\//);
    }
    expect((await rival.get('/challenges')).body.items).toEqual([]);
    expect((await owner.post('/challenges')).body.code).toBe('deletion_requested');
  });

  it('is told to staff, once', async () => {
    await request();
    await request();
    expect((await staff.get('/notifications')).body.items).toMatchObject([
      {
        text: 'Olga Quintana asked for their data to be deleted. Complete it within 30 days.',
        link: { type: 'deletions' },
      },
    ]);
  });

  it('is queued once, with its days left and the money to pay out', async () => {
    await prepay();
    expect((await request()).id).toBe((await request()).id);
    expect(await queue()).toMatchObject([
      { name: owner.name, days_left: 30, credit_cents: 45_000, prepaid_cents: 5000 },
    ]);
    await server.setClock(Date.parse(START) + 31 * DAY);
    expect(await queue()).toMatchObject([{ days_left: -1, prepaid_cents: 0 }]);
  });
});

describe('a completed deletion', () => {
  it("leaves a past day's takings as they were, with no way back to the account", async () => {
    await prepay();
    const { body: unpaid } = await owner.post(
      '/bookings',
      slot(world.padel2, '2027-03-11', '10:00', '11:00', { guests: ['Ximena'] }),
      { 'idempotency-key': 'tap' },
    );
    await staff.post(`/admin/bookings/${await world.id('booking')}/paid`, { paid: true });
    await server.setClock('2027-03-13T12:00:00Z');
    await complete();

    const { body: day } = await staff.get('/admin/desk?date=2027-03-11');
    expect(day).toMatchObject({
      paid_at_desk_cents: 4000,
      paid_in_app_cents: 4000,
      unpaid_cents: 4000,
      refunds_owed: [],
    });
    expect(day.bookings[0]).toMatchObject({
      id: unpaid.id,
      player_name: 'Deleted player',
      guests: ['Guest'],
    });
    expect(await tablesHolding(owner.id)).not.toContain('bookings');
  });

  it('leaves nothing of their name, e-mail, messages or photos in any table or on disk', async () => {
    const filesBefore = photoFilesOf(server);
    for (const thing of ['watch', 'challenge', 'invite', 'eventPhoto', 'message']) await world.id(thing);
    await confirmMatch();
    await prepay();
    await rival.post(`/challenges/${await world.id('challenge')}/accept`);
    await rival.post(`/registrations/${await world.id('invite')}/accept`);
    await rival.put(`/friends/${owner.id}`);
    await owner.post('/bookings', slot(world.kiosk1, '2027-03-12', '17:00', '23:00', { guests: ['Ximena'] }));
    await owner.patch('/me', {
      photo_url: await uploadPicture(owner),
      push_token: 'olga-phone',
      phone: '555 0142',
    });
    await uploadPicture(owner);
    await staff.post(`/admin/users/${owner.id}/code`);
    await chat(owner, 'can I bring my iguana');
    for (const text of ['who is top of the padel ranking?', 'show my bookings', 'my challenges'])
      await chat(rival, text);

    const traces = '\\molga\\M|quintana|ximena|rematch|sauna|iguana|555 0142|/photos/';
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining(['bookings', 'challenges', 'notifications', 'photos', 'users']),
    );
    expect((await complete()).body).toMatchObject({ status: 'done', name: 'Deleted player', email: null });
    expect(await tablesHolding(traces)).toEqual([]);
    expect(photoFilesOf(server)).toEqual(filesBefore);
    expect((await owner.get('/me')).status).toBe(401);
  });

  it("frees their slots and places, and keeps opponents' points", async () => {
    await confirmMatch();
    await prepay();
    await complete();
    expect(await tableOf(rival)).toEqual(['Rui 2']);
    const { players } = (await rival.get(`/matches/${await world.id('match')}`)).body;
    expect(players.map(({ name }) => name).sort()).toEqual(['Deleted player', 'Rui']);
    expect((await rival.post('/bookings', slot(world.padel1, '2027-03-11', '20:00', '21:00'))).status).toBe(
      200,
    );
    expect((await rival.get(`/events/${await world.id('event')}`)).body.spots_left).toBe(8);
  });

  it('writes their credit off once, and frees the address', async () => {
    await prepay();
    const first = await complete();
    expect(await staff.post(`/admin/deletion-requests/${first.body.id}/complete`)).toEqual(first);
    expect((await staff.get('/admin/money?from=2027-03-10&to=2027-03-10')).body.credit_held_cents).toBe(0);
    expect(await queue()).toEqual([]);
    const again = await server.nobody.post('/auth/signup', {
      name: 'New',
      email: owner.email,
      password: 'long enough',
    });
    expect(again.body.user.credit_cents).toBe(0);
  });
});

it('stays complete when a backup from before it is restored', { timeout: 180_000 }, async () => {
  const env = { DATA_DIR: scratchFolder() };
  const backup = join(scratchFolder(), 'yesterday.tar.gz');
  const [first, second] = [await openTestDatabase(), await openTestDatabase()];
  const before = await startServer({ env, database: first });
  const { staff: desk } = await openComplex(before);
  const leaver = await before.addUser('Lena', { credit: 500 });
  await writeBackup({ ...before.services, database: first }, backup);
  await desk.post(`/admin/deletion-requests/${(await leaver.post('/deletion-requests')).body.id}/complete`);
  await before.close();

  await restoreBackup({ ...before.services, database: second, db: second.db }, backup, { replace: false });
  const after = await startServer({ env, database: second });
  onTestFinished(after.close);
  expect((await after.client(desk.token).get('/admin/users')).body.items).toMatchObject([{ name: 'Desk' }]);
  expect((await after.client(leaver.token).get('/me')).status).toBe(401);
});
