import { expect, test } from 'vitest';
import { sharesOf } from './players';

const game = {
  user_id: 'owner',
  players: [{ id: 'owner' }, { id: 'friend' }],
  guests: [],
  open_spots: 1,
  price_cents: 400_000,
};

test.each([
  ['USD', [133_334, 133_333]],
  ['JPY', [133_400, 133_300]],
])('shares in %s are whole amounts that can be paid', (currency, shares) => {
  expect([...sharesOf(game, currency).values()]).toEqual(shares);
});

test('a walk-in counts as the owner', () => {
  const shares = sharesOf({ ...game, user_id: null, players: [{ id: 'friend' }] }, 'USD');
  expect([shares.get(null), shares.get('friend')]).toEqual([133_334, 133_333]);
});

test("a kiosk's guests have no share", () => {
  const kiosk = { ...game, sport: null, players: [{ id: 'owner' }], guests: ['Gil'], open_spots: 0 };
  expect(sharesOf(kiosk, 'USD').get('owner')).toBe(game.price_cents);
});
