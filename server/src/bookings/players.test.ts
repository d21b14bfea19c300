import { beforeEach, describe, expect, test } from 'vitest';
import { FRIDAY, bookGame, creditOf, noticesTo, openClub } from '../../test/bookings';
import { at, slot } from '../../test/complex';
import { useServer } from '../../test/server';
import { write } from '../core/write';
import { forgetBookingsOf, mergeBookingsOf, takeOutOfGames } from '.';

const server = useServer();
const WHAT = 'Padel 1 on Fri 12 Mar, 18:00–19:00';
let club, staff, ana, bia, caio, dora, eli;
beforeEach(async () => void ({ staff, ana, bia, caio, dora, eli } = club = await openClub(server)));

const idsOf = (...users) => users.map(({ id }) => id);
const book = (players, terms = {}) =>
  bookGame(ana, club.padel1, FRIDAY, '18:00', '19:00', { player_ids: idsOf(...players), ...terms });
const refusalOf = async (resource, terms, times = ['18:00', '19:00']) =>
  (await ana.post('/bookings', slot(resource, FRIDAY, ...times, terms))).body.code;
const credits = (...users) => Promise.all(users.map(creditOf));

describe('who is in a game', () => {
  test('a racket game holds four, open spots included, a team game twelve, and a kiosk only guests', async () => {
    expect(
      await refusalOf(club.padel1, { player_ids: idsOf(bia, caio), guests: ['Gil'], open_spots: 1 }),
    ).toBe('too_many_players');
    expect(await refusalOf(club.kiosk1, { player_ids: idsOf(bia) }, ['17:00', '23:00'])).toBe('not_a_game');
    const full = await book([bia, bia, ana, caio], { open_spots: 1 });
    expect(idsOf(...full.players)).toEqual(idsOf(ana, bia, caio));
    expect((await full.add(ana, dora)).body.code).toBe('too_many_players');
    expect((await full.change(ana, { add_ids: [dora.id], open_spots: 0 })).body.players).toHaveLength(4);

    const { body } = await staff.post('/admin/courts', {
      name: 'Sand',
      sport: 'volleyball',
      price_per_hour_cents: 1200,
    });
    const sand = { ...body, type: 'court' };
    expect(await refusalOf(sand, { open_spots: 12 })).toBe('too_many_players');
    const team = await bookGame(ana, sand, FRIDAY, '10:00', '11:00', { open_spots: 11 });
    expect((await team.move(ana, club.padel1, FRIDAY, '10:00', '11:00')).body.code).toBe('too_many_players');
  });

  test('an added member pays nothing, sees the game, and is told once of each change', async () => {
    const game = await book([bia]);
    expect((await bia.get('/bookings?when=upcoming')).body.items).toMatchObject([
      { id: game.id, user_id: ana.id },
    ]);
    expect((await game.calendar(bia)).body.ics).toContain('With Ana');
    await game.add(ana, caio);
    await game.add(ana, caio);
    await game.change(staff, { add_ids: idsOf(dora, eli), remove_ids: [caio.id] });
    await game.remove(dora);
    await game.move(ana, club.padel2, FRIDAY, '19:00', '20:00');
    await server.setClock(at(FRIDAY, '17:00'));
    await game.cancel(staff);
    const moved = 'Padel 2 on Fri 12 Mar, 19:00–20:00';
    expect(await noticesTo(bia)).toEqual([
      `Ana added you to a game: ${WHAT}.`,
      `Ana added Caio to your game: ${WHAT}.`,
      `The desk added Dora and Eli, and took Caio out of your game: ${WHAT}.`,
      `Dora left your game: ${WHAT}.`,
      `Your booking of ${WHAT} has moved to ${moved}.`,
      `Coming up: ${moved}.`,
      `The desk cancelled ${moved}.`,
    ]);
    expect((await bia.get('/bookings?when=past')).body.items).toMatchObject([
      { starts_at: at(FRIDAY, '19:00') },
    ]);
    expect([await creditOf(bia), (await game.read(caio)).status]).toEqual([10_000, 404]);
  });

  test('players change until the start, and at the desk until the end', async () => {
    const game = await book([bia]);
    await server.setClock(at(FRIDAY, '17:59'));
    expect((await game.change(ana, { guests: ['Gil'] })).body.guests).toEqual(['Gil']);
    await server.setClock(game.starts_at);
    expect([(await game.add(ana, caio)).body.code, (await game.remove(bia)).body.code]).toEqual([
      'started',
      'started',
    ]);
    expect((await game.add(staff, caio)).status).toBe(200);
    await server.setClock(game.ends_at);
    expect((await game.remove(staff, caio)).body.code).toBe('started');
  });

  test("a suspended or unknown member can't be added, and is not among the partners", async () => {
    await bookGame(ana, club.padel2, '2027-03-10', '10:00', '11:00', { player_ids: idsOf(bia, caio) });
    await bookGame(caio, club.padel2, '2027-03-10', '11:00', '12:00', { player_ids: idsOf(ana, eli) });
    await server.setClock(at('2027-03-10', '13:00'));
    await server.services.db
      .insertInto('friendships')
      .values({ user_id: ana.id, friend_id: dora.id, created_at: at(FRIDAY, '09:00') })
      .execute();
    await staff.patch(`/admin/users/${bia.id}`, { suspended: true });
    expect(await refusalOf(club.padel1, { player_ids: [bia.id] })).toBe('player_unavailable');
    expect(await refusalOf(club.padel1, { player_ids: [crypto.randomUUID()] })).toBe('not_found');
    const partners = async (query) => (await ana.get(`/partners${query}`)).body.items.map(({ name }) => name);
    expect(await partners('')).toEqual(['Caio', 'Eli', 'Dora']);
    expect(await partners(`?also=${idsOf(bia, staff)}`)).toEqual(['Desk', 'Caio', 'Eli', 'Dora']);
  });
});

describe('shares', () => {
  test("are rounded down, with the remainder in the owner's", async () => {
    const game = await book([bia], { open_spots: 1 });
    expect([game.share_cents, (await game.read(bia)).body.share_cents]).toEqual([1334, 1333]);
  });

  test('are paid once, and topped up when they grow', async () => {
    const game = await book([bia, caio, dora]);
    await Promise.all([game.payShare(bia), game.payShare(bia)]);
    expect((await game.read(ana)).body).toMatchObject({
      due_cents: 3000,
      players: [{ paid_cents: 0 }, { paid_cents: 1000 }, { paid_cents: 0 }, { paid_cents: 0 }],
    });
    await game.change(ana, { remove_ids: idsOf(caio, dora) });
    await game.payShare(bia);
    expect(await creditOf(bia)).toBe(8000);
  });

  test('repay an owner who paid it all, and a cancellation returns to each their own', async () => {
    const game = await book([bia], { pay_method: 'app', paid_by: 'credit' });
    await game.payShare(bia);
    expect(await credits(ana, bia)).toEqual([8000, 8000]);
    await game.cancel(ana);
    expect(await credits(ana, bia)).toEqual([10_000, 10_000]);
    expect((await noticesTo(bia)).at(-1)).toBe(`Ana cancelled ${WHAT}. $20 is back in your credit.`);
  });

  test("can't be paid on a hold", async () => {
    const game = await book([bia], { pay_method: 'app' });
    for (const reply of [await game.payShare(ana), await game.payShare(bia), await game.pay(bia)])
      expect(reply.body.code).toBe('held');
  });

  test('return to a player who leaves in time or is removed, but not to one who leaves late', async () => {
    const game = await book([bia, caio, dora]);
    for (const player of [bia, caio, dora]) await game.payShare(player);
    await server.setClock(game.cancel_until);
    await game.remove(bia);
    await server.setClock(Date.parse(game.cancel_until) + 1000);
    await game.remove(caio);
    await game.remove(ana, dora);
    expect(await credits(bia, caio, dora)).toEqual([10_000, 9000, 10_000]);
    expect((await game.read(ana)).body.due_cents).toBe(3000);
    expect((await noticesTo(dora)).at(-1)).toBe(
      `Ana took you out of a game: ${WHAT}. $10 is back in your credit.`,
    );
  });
});

describe('an account', () => {
  test('that is taken out of its games loses its own, leaves the rest, and the others are told', async () => {
    const own = await bookGame(bia, club.padel2, FRIDAY, '10:00', '11:00', { player_ids: [caio.id] });
    const joined = await book([], { open_spots: 1 });
    await joined.join(bia);
    await Promise.all([own.payShare(caio), joined.payShare(bia)]);
    await write(server.services, (tx) => takeOutOfGames(tx, [bia.id], staff.id));
    expect((await bia.get('/bookings?when=upcoming')).body.items).toEqual([]);
    expect((await joined.read(ana)).body).toMatchObject({
      status: 'confirmed',
      open_spots: 1,
      players: [{ id: ana.id }],
    });
    expect(await credits(bia, caio)).toEqual([10_000, 10_000]);
    expect((await noticesTo(ana)).at(-1)).toBe(`The desk took a player out of your game: ${WHAT}.`);
    expect((await noticesTo(caio)).at(-1)).toMatch(/^The desk cancelled Padel 2.*\$20 is back/);
  });

  test("that is forgotten leaves the others' past games and shares as they were", async () => {
    const game = await book([bia, caio, dora]);
    await server.setClock(game.ends_at);
    for (const { id } of [bia, ana]) await write(server.services, (tx) => forgetBookingsOf(tx, id));
    const { body } = await game.read(caio);
    expect(body).toMatchObject({
      user_id: null,
      share_cents: 1000,
      players: [{ id: caio.id }, { id: dora.id }],
    });
  });

  test('that is merged brings its games along, and is in none twice', async () => {
    await book([bia, caio]);
    await bookGame(dora, club.padel2, FRIDAY, '10:00', '11:00', { player_ids: idsOf(ana, bia) });
    await bookGame(dora, club.padel2, FRIDAY, '11:00', '12:00', { player_ids: idsOf(ana) });
    await write(server.services, (tx) => mergeBookingsOf(tx, { from: ana.id, into: bia.id }));
    const { items } = (await bia.get('/bookings?when=upcoming')).body;
    expect(items.map(({ players }) => idsOf(...players))).toEqual([
      idsOf(dora, bia),
      idsOf(dora, bia),
      idsOf(bia, caio),
    ]);
    expect((await ana.get('/bookings')).body.items).toEqual([]);
  });
});
