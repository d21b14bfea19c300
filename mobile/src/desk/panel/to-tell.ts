import type { BookingToTell } from '@sports-complex/contract';

export type Call = [first: BookingToTell, ...later: BookingToTell[]];

/** One call covers all that a person has lost, such as the weeks of a standing booking. */
export function byPerson(bookings: BookingToTell[]): Call[] {
  const calls = new Map<string, Call>();
  for (const booking of bookings) {
    // Two walk-ins of one name are the same person only if something else says so.
    const person =
      booking.user_id ?? `${booking.player_name} ${booking.phone ?? booking.standing_id ?? booking.id}`;
    const call = calls.get(person);
    if (call) call.push(booking);
    else calls.set(person, [booking]);
  }
  return [...calls.values()];
}
