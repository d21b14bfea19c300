import { HOUR, toInstant } from '@sports-complex/contract';
import { ME, NOW } from '../../test';
import { BOOKING, PADEL_2, SLOT, TIMETABLE } from '../../test/club';
import { cancelState, playersState, slotState } from './card-states';

const booking = { ...BOOKING, cancel_until: NOW };
const onTime = { catalog: TIMETABLE, me: ME, now: Date.parse(NOW), upcoming: [booking] };
const late = { ...onTime, now: onTime.now + 1 };
const about = { label: '', booking_id: booking.id };

it('withdraws a cancellation and a move at the deadline, but not a longer game', () => {
  const cancel = { ...about, type: 'cancel_booking' } as const;
  const move = { ...about, ...SLOT, type: 'move_booking', resource_id: PADEL_2.id } as const;
  const longer = { ...move, ...SLOT, ends_at: toInstant(Date.parse(SLOT.ends_at) + HOUR) };
  expect(cancelState(cancel, onTime)?.stage).toBe('open');
  expect(slotState(move, undefined, onTime).detail).toMatch(/same price$/);
  for (const state of [cancelState(cancel, late), slotState(move, undefined, late)])
    expect(state).toMatchObject({ stage: 'spent', detail: 'The deadline has passed' });
  expect(slotState(longer, undefined, late).detail).toMatch(/\$40 more$/);
});

it('follows a change of players until it is made, or the game is full or gone', () => {
  const card = {
    ...about,
    type: 'change_players' as const,
    add_ids: ['ines'],
    remove_ids: [],
    open_spots: 0,
  };
  const stageWith = (changes) =>
    playersState(card, { ...onTime, upcoming: [{ ...booking, ...changes }] })?.stage;
  expect(stageWith({})).toBe('open');
  expect(stageWith({ players: [...booking.players, { id: 'ines' }], open_spots: 1 })).toBe('done');
  expect(stageWith({ guests: ['A', 'B', 'C'] })).toBe('spent');
  expect(stageWith({ id: 'another' })).toBe('spent');
});
