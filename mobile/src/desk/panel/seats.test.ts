import type { StaffBooking } from '@sports-complex/contract';
import { DESK_BOOKING } from '../../../test';
import { seatsOf, sharesToTake } from './seats';

/** $48.02 among Ana, her guest Leo, Bo and an open spot. */
function game(anaPaid: number, boPaid: number): StaffBooking {
  return {
    ...DESK_BOOKING,
    user_id: 'ana',
    player_name: 'Ana',
    players: [
      { id: 'ana', name: 'Ana', photo_url: null, share_cents: 1202, paid_cents: anaPaid },
      { id: 'bo', name: 'Bo', photo_url: null, share_cents: 1200, paid_cents: boPaid },
    ],
    guests: ['Leo'],
    open_spots: 1,
    price_cents: 4802,
    share_cents: 1200,
    paid_cents: anaPaid + boPaid,
    due_cents: 4802 - anaPaid - boPaid,
  };
}

test.each([
  ['nothing is paid', game(0, 0), [1202, 1200, 1200]],
  ['a member has paid', game(0, 1200), [1202, 1200, 0]],
  ['the host or her guest has paid', game(1200, 0), [1202, null, 1200]],
  ['the host has paid it all', game(4802, 0), [0, 0, 0]],
])('says what each owes when %s', (_when, booking, dues) => {
  expect(seatsOf(booking).map(({ due_cents }) => due_cents)).toEqual(dues);
});

test("a walk-in's party pays a share at a time", () => {
  const party = { user_id: null, players: [], guests: ['A', 'B', 'C'], share_cents: 1000 };
  const [next] = sharesToTake({ ...DESK_BOOKING, ...party, paid_cents: 1000, due_cents: 3000 });
  expect(next).toMatchObject({ payer_id: null, due_cents: 1000 });
});
