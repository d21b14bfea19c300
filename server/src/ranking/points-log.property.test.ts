import { HOUR } from '@sports-complex/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { recordWin } from '../../test/matches';
import { useServer } from '../../test/server';

const SEED = 20270310;
const NAMES = ['Ana', 'Bia', 'Caio', 'Duda', 'Edu'];
const server = useServer();

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('record'),
      court: fc.constantFrom('padel1', 'padel2', 'tennis1'),
      seats: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 2, maxLength: 4 }),
      recorderWins: fc.boolean(),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('act'),
      back: fc.nat(3),
      // Sent together, so they race.
      actions: fc.array(fc.constantFrom('confirm', 'confirm', 'dispute', 'uphold', 'void'), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom('wait', 'wait', 'season') }) },
);

async function play(steps) {
  const complex = await openComplex(server);
  const players = await Promise.all(NAMES.map((name) => server.addUser(name)));
  const matches = [];
  let waits = 0;
  for (const { kind, court, seats, recorderWins, back, actions } of steps) {
    if (kind === 'record') {
      const [ours, theirs] = [0, 1].map((side) =>
        seats.filter((_, seat) => seat % 2 === side).map((place) => players[place]),
      );
      const sets = [recorderWins ? { a: 6, b: 2 } : { a: 2, b: 6 }];
      matches.push({
        opponent: theirs[0],
        id: (await recordWin(server, complex[court], ours, theirs, { sets })).id,
      });
    } else if (kind === 'act' && matches.length > 0) {
      const { id, opponent } = matches.at(-1 - (back % matches.length));
      const send = (action) =>
        action === 'uphold' || action === 'void'
          ? complex.staff.post(`/admin/matches/${id}/${action === 'void' ? 'void' : 'confirm'}`)
          : opponent.post(`/matches/${id}/${action}`);
      for (const { status } of await Promise.all(actions.map(send))) expect([200, 422]).toContain(status);
    } else if (kind === 'wait' && waits++ < 6) {
      await server.setClock(server.clock.now() + 48 * HOUR);
    } else if (kind === 'season') {
      await complex.staff.post('/admin/seasons', {
        name: 'Next',
        starts_on: '2027-03-10',
        ends_on: '2027-12-31',
      });
    }
  }
  return players;
}

/** What the matches and the log alone say that a player's row must be. */
function expectedRow(userId, matches, log) {
  const own = matches.filter(({ side_a, side_b }) => [...side_a, ...side_b].includes(userId));
  const sideIn = (match) => (match.side_a.includes(userId) ? 'a' : 'b');
  const points = log.filter((row) => row.user_id === userId).reduce((sum, { delta }) => sum + delta, 0);
  expect(points).toBe(
    own.flatMap((match) => match.awards[sideIn(match)]).reduce((sum, award) => sum + award.points, 0),
  );
  const wins = own.filter((match) => match.winner === sideIn(match)).length;
  return { user_id: userId, points, wins, losses: own.length - wins };
}

it('always gives a ranking that equals the sum of the points log', { timeout: 120_000 }, async () => {
  let rowsChecked = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
    await server.wipe();
    const players = await play(steps);
    const { db } = server.services;
    const matches = await db.selectFrom('matches').selectAll().where('status', '=', 'confirmed').execute();
    const log = await db.selectFrom('points_log').selectAll().execute();
    for (const season of (await players[0].get('/seasons')).body.items) {
      for (const sport of ['padel', 'tennis']) {
        const here = (row) => row.season_id === season.id && row.sport === sport;
        const expected = players
          .map(({ id }) => expectedRow(id, matches.filter(here), log.filter(here)))
          .filter(({ wins, losses }) => wins + losses > 0);
        const { items } = (await players[0].get(`/ranking?sport=${sport}&season_id=${season.id}`)).body;
        expect(items).toHaveLength(expected.length);
        expect(items).toEqual(expect.arrayContaining(expected.map((row) => expect.objectContaining(row))));
        expect(items).toEqual(
          items.toSorted((one, other) => other.points - one.points || other.wins - one.wins),
        );
        for (const { user_id, position } of season.active ? items : []) {
          const { standings } = (await players[0].get(`/players/${user_id}`)).body;
          expect(standings.find((standing) => standing.sport === sport).position).toBe(position);
        }
        rowsChecked += items.length;
      }
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 15 });
  expect(rowsChecked).toBeGreaterThan(50);
});
