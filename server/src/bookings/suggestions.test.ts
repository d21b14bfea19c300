import { overlaps } from '@sports-complex/contract';
import { beforeEach, expect, test } from 'vitest';
import { FRIDAY, bookGame, openClub } from '../../test/bookings';
import { at } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const NEXT_FRIDAY = '2027-03-19';
let club, ana, bia, caio;

beforeEach(async () => {
  ({ ana, bia, caio } = club = await openClub(server));
  await bookGame(ana, club.padel2, FRIDAY, '19:00', '21:00', { player_ids: [bia.id] });
  await server.setClock(at('2027-03-15', '09:00'));
});

const suggestions = async (user = ana) => (await user.get('/bookings/suggestions')).body;

test('suggestions favour the usual sport, weekday and hour', async () => {
  const { sport, items, usual_court_ids } = await suggestions();
  expect([sport, usual_court_ids]).toEqual(['padel', [club.padel2.id]]);
  expect(items.map(({ starts_at }) => starts_at)).toContain(at(NEXT_FRIDAY, '19:00'));
});

test('the usual game keeps its court, time, length and players, or takes the nearest court and then time', async () => {
  const times = { starts_at: at(NEXT_FRIDAY, '19:00'), ends_at: at(NEXT_FRIDAY, '21:00') };
  expect((await suggestions()).usual).toMatchObject({
    ...times,
    resource_name: 'Padel 2',
    players: [{ name: 'Bia' }],
  });
  await bookGame(caio, club.padel2, NEXT_FRIDAY, '19:00', '20:00');
  expect((await suggestions()).usual).toMatchObject({ ...times, resource_name: 'Padel 1' });
  await bookGame(caio, club.padel1, NEXT_FRIDAY, '19:00', '20:00');
  expect((await suggestions()).usual).toMatchObject({
    starts_at: at(NEXT_FRIDAY, '20:00'),
    resource_name: 'Padel 2',
  });
});

test('nothing is suggested over a game that the member is in, whatever its sport', async () => {
  const tennis = await bookGame(caio, club.tennis1, NEXT_FRIDAY, '19:00', '21:00', { player_ids: [ana.id] });
  const { usual, items } = await suggestions();
  expect([usual, ...items].map((offer) => overlaps(offer, tennis))).toEqual([false, false, false, false]);
});

test("once a partner has booked this week's game, it is next week's turn", async () => {
  await bookGame(bia, club.padel2, NEXT_FRIDAY, '19:00', '21:00', { player_ids: [ana.id] });
  expect((await suggestions()).usual.starts_at).toBe(at('2027-03-26', '19:00'));
});

test('a suspended member is offered nothing', async () => {
  await club.staff.patch(`/admin/users/${ana.id}`, { suspended: true });
  expect(await suggestions()).toMatchObject({ usual: null, items: [] });
});
