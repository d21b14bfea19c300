import type { Booking, PlayerChanges } from '@sports-complex/contract';
import type { LineUp } from './useLineUp';

export function lineUpOf({ user_id, players, guests, open_spots, open_note }: Booking): LineUp {
  return {
    player_ids: players.map(({ id }) => id).filter((id) => id !== user_id),
    guests,
    open_spots,
    open_note,
  };
}

export function withChanges(
  lineUp: LineUp,
  { add_ids = [], remove_ids = [], open_spots }: PlayerChanges,
): LineUp {
  const player_ids = [...new Set([...lineUp.player_ids, ...add_ids])].filter(
    (id) => !remove_ids.includes(id),
  );
  return { ...lineUp, player_ids, open_spots: open_spots ?? lineUp.open_spots };
}

export function namedGuests({ guests }: LineUp): string[] {
  return guests.map((name) => name.trim()).filter(Boolean);
}

/** Only what differs, so that saving undoes nothing that others did meanwhile, such as joining. */
export function changesBetween(before: LineUp, after: LineUp): PlayerChanges {
  const add_ids = after.player_ids.filter((id) => !before.player_ids.includes(id));
  const remove_ids = before.player_ids.filter((id) => !after.player_ids.includes(id));
  const guests = namedGuests(after);
  return {
    ...(add_ids.length > 0 && { add_ids }),
    ...(remove_ids.length > 0 && { remove_ids }),
    ...(guests.join('\n') !== before.guests.join('\n') && { guests }),
    ...(after.open_spots !== before.open_spots && { open_spots: after.open_spots }),
    ...(after.open_note !== before.open_note && { open_note: after.open_note }),
  };
}
