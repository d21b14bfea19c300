import { beforeEach, expect, test } from 'vitest';
import { FRIDAY, bookGame, openClub } from '../../test/bookings';
import { useServer } from '../../test/server';

const server = useServer();
let club;
beforeEach(async () => void (club = await openClub(server)));

/** Each call, with the status for the owner, a player, a holder of the link, a stranger and staff. */
const TABLE = {
  'read it': [(game, user) => game.read(user), [200, 200, 404, 404, 200]],
  'take its calendar entry': [(game, user) => game.calendar(user), [200, 200, 404, 404, 200]],
  'see who plays': [
    (game, user, code) => user.get(`/games/${game.id}?code=${code}`),
    [200, 200, 200, 404, 404],
  ],
  join: [(game, user, code) => game.join(user, code), [200, 200, 200, 404, 404]],
  'add a player': [(game, user) => game.add(user, club.staff), [200, 403, 404, 404, 200]],
  'remove another player': [(game, user) => game.remove(user, club.eli), [200, 403, 404, 404, 200]],
  'remove the owner': [(game, user) => game.remove(user, club.ana), [422, 403, 404, 404, 422]],
  'change its guests': [(game, user) => game.change(user, { guests: ['Gil'] }), [200, 403, 404, 404, 200]],
  'open a spot': [(game, user) => game.change(user, { open_spots: 1 }), [200, 403, 404, 404, 200]],
  'set its price': [(game, user) => game.change(user, { price_cents: 1 }), [403, 403, 404, 404, 200]],
  'write its note': [(game, user) => game.change(user, { note: 'Late' }), [403, 403, 404, 404, 200]],
  move: [(game, user) => game.move(user, club.padel2, FRIDAY, '18:00', '19:00'), [200, 403, 404, 404, 200]],
  extend: [(game, user) => game.move(user, club.padel1, FRIDAY, '18:00', '20:00'), [200, 403, 404, 404, 200]],
  'pay a share': [(game, user) => game.payShare(user), [200, 200, 404, 404, 404]],
  'pay all': [(game, user) => game.pay(user), [200, 200, 404, 404, 404]],
  cancel: [(game, user) => game.cancel(user), [200, 403, 404, 404, 200]],
};

test.each(Object.entries(TABLE))('who may %s', async (_, [call, expected]) => {
  const { ana, bia, caio: linkHolder, dora: stranger, eli, staff } = club;
  const statuses = [];
  for (const user of [ana, bia, linkHolder, stranger, staff]) {
    const game = await bookGame(ana, club.padel1, FRIDAY, '18:00', '19:00', { player_ids: [bia.id, eli.id] });
    const reply = await call(game, user, user === linkHolder ? game.invite_code : crypto.randomUUID());
    expect(JSON.stringify(reply.body)).not.toMatch(/@example|phone|"note"/);
    statuses.push(reply.status);
    await game.cancel(staff);
  }
  expect(statuses).toEqual(expected);
});

test('only players get the link, and it shows nothing to someone signed out', async () => {
  const { ana, bia, caio, staff } = club;
  const game = await bookGame(ana, club.padel1, FRIDAY, '18:00', '19:00', {
    player_ids: [bia.id],
    open_spots: 1,
  });
  expect((await game.read(bia)).body.invite_code).toBe(game.invite_code);
  const replies = [
    await game.read(staff),
    await caio.get('/open-games'),
    await caio.get(`/games/${game.id}`),
    await game.remove(bia),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(JSON.stringify(replies)).not.toContain(game.invite_code);
  expect((await server.nobody.get(`/games/${game.id}?code=${game.invite_code}`)).status).toBe(401);
});
