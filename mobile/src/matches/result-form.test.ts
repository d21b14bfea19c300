import { DESK_BOOKING } from '../../test';
import { lineupOf, resultForm, withSideChanged } from './result-form';

const [me, bia, caio, duda, edu] = ['me', 'bia', 'caio', 'duda', 'edu'].map((id) => ({
  id,
  name: id,
  photo_url: null,
}));
const namesOf = ({ side_a, side_b }) =>
  [side_a, side_b].map((side) => side.map(({ id }) => id).join('+')).join(' v ');

function read(...typed: string[][]) {
  const { data, error } = resultForm.shape.sets.safeParse(typed.map(([a, b]) => ({ a, b })));
  return data?.map(({ a, b }) => `${a}-${b}`).join(' ') ?? error?.issues[0]?.message;
}

test('reads sets as people type them, and never drops one that it cannot read', () => {
  expect(read(['6', ' 4'], ['4.', '6.'], ['6(5)', '7(7)'], ['', ' '])).toBe('6-4 4-6 6-7');
  expect(read(['6', '4'], ['4 6', ''])).toBe('Set 2 has "4 6". Put one number in each box.');
  expect(read(['6', '4'], ['six', 'two'])).toBe('Set 2 has "six". Put one number in each box.');
});

test.each([
  [[me, bia], null, 'me v bia'],
  [[bia, me, caio], null, 'me v bia+caio'],
  [[me, bia, caio, duda], null, 'me+bia v caio+duda'],
  [[me, bia, caio, duda], bia, 'me+caio v bia+duda'],
  [[bia, me, caio, duda], me, 'me+caio v bia+duda'],
  [[bia, caio, me], caio, 'me+bia v caio'],
  [[me, bia, caio, duda, edu], null, 'me v '],
])("starts from the game's players (case %#)", (players, challenged, sides) => {
  const booking = { ...DESK_BOOKING, players, user_id: players[0].id, opponent_id: challenged?.id ?? null };
  expect(namesOf(lineupOf(booking, me))).toBe(sides);
});

test('a player who changes to a full side swaps with one who may move', () => {
  const lineup = { side_a: [me, bia], side_b: [caio, duda] };
  expect(namesOf(withSideChanged(lineup, duda, ['me']))).toBe('me+duda v caio+bia');
  expect(namesOf(withSideChanged(lineup, bia, ['me', 'caio']))).toBe('me+duda v caio+bia');
  expect(namesOf(withSideChanged({ side_a: [me], side_b: [caio, duda] }, caio, ['me']))).toBe(
    'me+caio v duda',
  );
});
