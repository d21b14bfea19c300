import { beforeEach, describe, expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { confirmedWin, recordWin, tableOf } from '../../test/matches';
import { useServer } from '../../test/server';
import { write } from '../core/write';
import { forgetRankingOf } from '.';

const server = useServer();
let complex, ana, bia, caio, duda;

beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bia, caio, duda] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Duda'].map((name) => server.addUser(name)),
  );
});

const MIDNIGHT = '2027-03-10T03:00:00.000Z';
const confirmed = (winners, losers) => confirmedWin(server, complex.padel1, winners, losers);
const update = (player, changes) =>
  server.services.db.updateTable('users').set(changes).where('id', '=', player.id).execute();
const search = async (q) =>
  (await ana.get(`/players?q=${encodeURIComponent(q)}`)).body.items.map(({ name }) => name);

describe('the ranking', () => {
  it('is empty before any match', async () => {
    expect((await ana.get('/ranking?sport=padel&scope=all')).body).toMatchObject({
      items: [],
      next_cursor: null,
      me: null,
    });
  });

  it('breaks a tie on points by wins', async () => {
    for (let match = 0; match < 5; match++) await confirmed(caio, ana);
    await confirmed(bia, duda);
    expect(await tableOf(ana)).toEqual(['Caio 50', 'Bia 10', 'Ana 10', 'Duda 2']);
  });

  it('then by who got there first, which a voided match does not change', async () => {
    await confirmed(duda, caio);
    await confirmed(bia, ana);
    const order = ['Duda 10', 'Bia 10', 'Caio 2', 'Ana 2'];
    expect(await tableOf(ana)).toEqual(order);
    await complex.staff.post(`/admin/matches/${(await confirmed(duda, caio)).id}/void`);
    expect(await tableOf(ana)).toEqual(order);
  });

  it('comes in pages, each with your own row', async () => {
    await confirmed([duda, caio], [bia, ana]);
    const first = (await ana.get('/ranking?sport=padel&limit=3')).body;
    expect(first.items.map(({ position }) => position)).toEqual([1, 2, 3]);
    expect(first.me).toEqual({
      position: 4,
      user_id: ana.id,
      name: 'Ana',
      photo_url: null,
      points: 2,
      wins: 0,
      losses: 1,
    });
    const second = (await ana.get(`/ranking?sport=padel&limit=3&cursor=${first.next_cursor}`)).body;
    expect(second).toMatchObject({ items: [first.me], next_cursor: null });
  });

  it('opens on your own sport, or else on the most played', async () => {
    await confirmedWin(server, complex.tennis1, [bia, caio], duda);
    await confirmed(ana, bia);
    expect((await ana.get('/ranking')).body.sport).toBe('padel');
    expect((await complex.staff.get('/ranking')).body.sport).toBe('tennis');
  });
});

describe('friends', () => {
  it('are one-way, need no approval, and keep their overall positions', async () => {
    await confirmed([duda, caio], [bia, ana]);
    await ana.put(`/friends/${caio.id}`);
    expect((await ana.put(`/friends/${caio.id}`)).status).toBe(200);
    expect((await ana.get('/ranking?sport=padel&scope=friends')).body.items).toMatchObject([
      { name: 'Caio', position: 2 },
      { name: 'Ana', position: 4 },
    ]);
    expect((await ana.get('/friends')).body.items).toMatchObject([{ id: caio.id, name: 'Caio' }]);
    expect((await caio.get('/friends')).body.items).toEqual([]);
    await ana.delete(`/friends/${caio.id}`);
    expect(await tableOf(ana, 'sport=padel&scope=friends')).toEqual(['Ana 2']);
  });

  it('are listed under the ranking while they have no result', async () => {
    await confirmed(caio, duda);
    for (const { id } of [bia, caio]) await ana.put(`/friends/${id}`);
    expect((await ana.get('/ranking?sport=padel&scope=friends')).body).toMatchObject({
      items: [{ name: 'Caio' }],
      unranked: [{ name: 'Bia' }],
    });
  });

  it("can't be yourself or nobody", async () => {
    expect((await ana.put(`/friends/${ana.id}`)).status).toBe(422);
    expect((await ana.put(`/friends/${crypto.randomUUID()}`)).status).toBe(404);
  });
});

describe('players', () => {
  it('have a profile with their record and points history, and no e-mail', async () => {
    await confirmed(ana, bia);
    await confirmed(bia, ana);
    await recordWin(server, complex.padel1, ana, bia);
    const at = MIDNIGHT;
    expect((await caio.get(`/players/${ana.id}`)).body).toEqual({
      id: ana.id,
      name: 'Ana',
      photo_url: null,
      is_friend: false,
      can_play: true,
      season: expect.objectContaining({ active: true }),
      standings: [
        {
          sport: 'padel',
          position: 2,
          points: 12,
          wins: 1,
          losses: 1,
          history: [
            { at, points: 10, delta: 10 },
            { at, points: 12, delta: 2 },
          ],
        },
      ],
    });
    const { items } = (await caio.get(`/players/${ana.id}/matches`)).body;
    expect(items.map(({ side_a }) => side_a)).toEqual([[], [ana.id]]);
  });

  it("show a stranger each match's day, but not its hour or who else played", async () => {
    const { id, played_at } = await confirmed(bia, [ana, duda]);
    const [listed] = (await caio.get(`/players/${ana.id}/matches`)).body.items;
    const opened = (await caio.get(`/matches/${id}`)).body;
    expect(listed).toMatchObject({ side_b: [ana.id], winner: 'a' });
    for (const match of [listed, opened]) {
      expect(match).toMatchObject({
        status: 'confirmed',
        played_at: MIDNIGHT,
        created_at: MIDNIGHT,
        booking_id: null,
      });
      expect(JSON.stringify(match)).not.toMatch(new RegExp(`Bia|Duda|${bia.id}|${duda.id}|T(?!03:00)\\d`));
    }
    for (const reader of [duda, complex.staff])
      expect((await reader.get(`/players/${ana.id}/matches`)).body.items).toMatchObject([
        { played_at, side_a: [bia.id] },
      ]);
  });

  it('leave the ranking, search and friends lists once hidden', async () => {
    await confirmed(bia, ana);
    await ana.put(`/friends/${bia.id}`);
    await update(bia, { hidden: true });
    expect((await ana.get('/ranking?sport=padel')).body.items).toMatchObject([{ name: 'Ana', position: 1 }]);
    expect((await ana.get(`/players/${ana.id}`)).body.standings[0].position).toBe(1);
    expect(await search('bia')).toEqual([]);
    expect((await ana.get('/friends')).body.items).toEqual([]);
    for (const path of ['', '/matches'])
      expect((await ana.get(`/players/${bia.id}${path}`)).status).toBe(404);
  });

  it("earn nothing once deleted, and leave their opponents' points alone", async () => {
    await confirmed(ana, bia);
    const { id } = await recordWin(server, complex.padel1, bia, ana);
    await write(server.services, (tx) => forgetRankingOf(tx, bia.id));
    await update(bia, { hidden: true, deleted: true });
    expect(await tableOf(ana)).toEqual(['Ana 10']);
    await ana.post(`/matches/${id}/confirm`);
    expect(await tableOf(ana)).toEqual(['Ana 12']);
    expect(
      await server.services.db.selectFrom('points_log').select('id').where('user_id', '=', bia.id).execute(),
    ).toEqual([]);
  });
});
