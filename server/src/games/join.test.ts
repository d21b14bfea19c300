import { beforeEach, expect, test } from 'vitest';
import { FRIDAY, bookGame, callsOn, noticesTo, openClub } from '../../test/bookings';
import { at } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
let club, ana, bia, caio, dora, eli;
beforeEach(async () => void ({ ana, bia, caio, dora, eli } = club = await openClub(server)));

const book = (terms = {}, user = ana, court = club.padel1) =>
  bookGame(user, court, FRIDAY, '18:00', '19:00', terms);
const openGames = async (query = '') => (await eli.get(`/open-games${query}`)).body.items;

async function challenge(from, to, time = '18:00') {
  const sent = await from.post('/challenges', {
    to_id: to.id,
    sport: 'padel',
    proposed_start: at(FRIDAY, time),
    message: '',
  });
  return () => to.post(`/challenges/${sent.body.id}/accept`);
}

test('an open spot lists the game to all members until it is taken, and then it is private again', async () => {
  await book({}, bia, club.padel2);
  const listener = await eli.connect();
  const game = await book({
    player_ids: [bia.id],
    guests: ['Gil'],
    open_spots: 1,
    open_note: ' Any  level ',
  });
  await listener.next({ type: 'changed' }).then(({ topics }) => expect(topics).toContain('open_games'));
  expect(await openGames()).toMatchObject([
    { id: game.id, open_spots: 1, open_note: 'Any level', share_cents: 1000, guest_count: 1 },
  ]);
  expect((await openGames())[0].players).toEqual(
    [ana, bia].map(({ id, name }) => ({ id, name, photo_url: null })),
  );
  expect([await openGames('?sport=tennis'), await openGames('?date=2027-03-11')]).toEqual([[], []]);
  expect(await openGames(`?sport=padel&date=${FRIDAY}`)).toHaveLength(1);

  expect((await game.join(caio)).body).toMatchObject({ open_spots: 0, share_cents: 1000 });
  expect((await game.join(caio)).body.players).toHaveLength(3);
  expect(await openGames()).toEqual([]);
  expect(JSON.stringify(await eli.get(`/games/${game.id}`))).not.toContain('Ana');
  expect(await noticesTo(ana)).toEqual(['Caio joined your game: Padel 1 on Fri 12 Mar, 18:00–19:00.']);
  expect(await noticesTo(caio)).toEqual([]);
});

test('of many who take the last spot one gets it, and the rest are told so', async () => {
  const game = await book({ open_spots: 1 });
  const rivals = await Promise.all(Array.from({ length: 20 }, (_, index) => server.addUser(`P${index}`)));
  const replies = await Promise.all(rivals.map((rival) => game.join(rival)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  expect(replies.find(({ status }) => status === 409).body.code).toBe('spot_taken');
  expect((await game.read(ana)).body).toMatchObject({ open_spots: 0, players: { length: 2 } });
});

test('a game that is held, cancelled or started is neither listed nor joined', async () => {
  const held = await book({ open_spots: 1, pay_method: 'app' });
  expect([await openGames(), (await held.join(bia)).status]).toEqual([[], 404]);
  expect((await held.join(bia, held.invite_code)).body.code).toBe('held');
  await held.cancel(ana);
  expect((await held.join(bia, held.invite_code)).body.code).toBe('cancelled');

  const game = await book({ open_spots: 1 });
  await server.setClock(game.starts_at);
  expect([await openGames(), (await game.join(bia, game.invite_code)).body.code]).toEqual([[], 'started']);
});

test('only a player who took an open spot reopens it by leaving', async () => {
  const game = await book({ player_ids: [bia.id], open_spots: 1 });
  await game.join(caio, game.invite_code);
  await game.join(dora, game.invite_code);
  for (const player of [bia, dora]) expect((await game.remove(player)).body.open_spots).toBe(0);
  expect((await game.remove(caio)).body.open_spots).toBe(1);
  expect(await openGames()).toHaveLength(1);
});

test("the link lets members in until the sport's size, and shows the share that they would have", async () => {
  const game = await book({ guests: ['Gil'] });
  const seenBy = async (user) => (await user.get(`/games/${game.id}?code=${game.invite_code}`)).body;
  expect(await seenBy(bia)).toMatchObject({ share_cents: 1333, refusal: null });
  expect((await game.join(bia, game.invite_code)).body.share_cents).toBe(1333);
  await game.join(caio, game.invite_code);
  expect(await seenBy(dora)).toMatchObject({ refusal: 'This game is full.' });
  expect((await game.join(dora, game.invite_code)).status).toBe(409);
});

test('the link is renewed when a player is removed, but not when one leaves', async () => {
  const game = await book({ player_ids: [bia.id, caio.id] });
  await game.remove(caio);
  expect((await game.read(ana)).body.invite_code).toBe(game.invite_code);
  const { invite_code } = (await game.remove(ana, bia)).body;
  expect((await game.join(bia, game.invite_code)).status).toBe(404);
  expect((await game.join(dora, invite_code)).status).toBe(200);
});

test("nobody joins over a game that they booked or joined, while one they were added to or a kiosk doesn't count", async () => {
  const other = await bookGame(bia, club.padel2, FRIDAY, '17:00', '19:00', {
    player_ids: [dora.id],
    open_spots: 1,
  });
  await other.join(caio);
  await bookGame(dora, club.kiosk1, FRIDAY, '17:00', '23:00');
  await bookGame(dora, club.tennis1, FRIDAY, '19:00', '20:00');
  const game = await book({ open_spots: 3 });
  for (const busy of [bia, caio]) {
    expect((await game.join(busy)).body).toMatchObject({
      code: 'overlapping_game',
      message: 'You already play then: Padel 2 on Fri 12 Mar, 17:00–19:00.',
    });
  }
  expect((await game.join(dora)).status).toBe(200);
  expect((await book({}, bia, club.tennis1)).status).toBe('confirmed');
});

test("a challenge's game can't overlap another of either side, when it is accepted or moved", async () => {
  const accepts = [await challenge(ana, bia), await challenge(caio, bia), await challenge(ana, dora)];
  const replies = [];
  for (const accept of accepts) replies.push((await accept()).body);
  expect(replies.map(({ code }) => code)).toEqual([undefined, 'overlapping_game', 'overlapping_game']);

  await bookGame(bia, club.tennis1, FRIDAY, '20:00', '21:00');
  const moved = await callsOn({ id: replies[0].booking_id }).move(ana, club.padel1, FRIDAY, '20:00', '21:00');
  expect(moved.body.message).toBe('Bia has another game at that time.');
});

test.each([
  ['the opponent cancels', (game) => game.cancel(bia)],
  ['the opponent leaves', (game) => game.remove(bia)],
  ['the owner removes the opponent', (game) => game.remove(ana, bia)],
])("a challenge's game names its challenge, and is cancelled when %s in time", async (_, end) => {
  const [{ body: early }, { body: late }] = [
    await (await challenge(ana, bia, '21:00'))(),
    await (await challenge(ana, bia))(),
  ];
  expect((await ana.get(`/bookings/${early.booking_id}`)).body).toMatchObject({
    challenge_id: early.id,
    opponent_id: bia.id,
    players: [{ name: 'Ana' }, { name: 'Bia' }],
  });
  await server.setClock(at(FRIDAY, '08:00'));
  expect((await end(callsOn({ id: early.booking_id }))).body.status).toBe('cancelled');
  expect((await end(callsOn({ id: late.booking_id }))).body.code).toBe('too_late');
});

test('a member who has asked to be deleted is named to nobody but staff', async () => {
  const game = await book({ player_ids: [bia.id], open_spots: 1 });
  await bia.post('/deletion-requests');
  expect(await openGames()).toMatchObject([{ players: [{ name: 'Ana' }], guest_count: 1 }]);
  expect(
    JSON.stringify([await game.read(ana), await game.calendar(ana), await ana.get('/partners')]),
  ).not.toContain('Bia');
  expect((await game.read(club.staff)).body.players[1].name).toBe('Bia');
});
