import { RESULT_WINDOW } from './booking-rules';
import type { Booking } from './bookings';
import { DAY } from './calendar';
import type { Match, SetScore } from './matches';
import { type Side, otherSide } from './points';

export const AUTO_CONFIRM_HOURS = 48;
export const MAX_SETS = 5;
export const MAX_SET_SCORE = 99;
export const MAX_SIDE_PLAYERS = 2;

type Sides = Pick<Match, 'side_a' | 'side_b'>;

function setsWonBy(side: Side, sets: SetScore[]): number {
  return sets.filter((set) => set[side] > set[otherSide(side)]).length;
}

/** What is wrong with these sets, or null if they give a winner. */
export function scoreProblem(sets: SetScore[]): string | null {
  const tied = sets.findIndex(({ a, b }) => a === b);
  if (tied >= 0) return `Set ${tied + 1} is tied. Each set needs a winner.`;
  if (setsWonBy('a', sets) === setsWonBy('b', sets))
    return 'Both sides won the same number of sets. Add the deciding set or tie-break.';
  return null;
}

export function winnerOf(sets: SetScore[]): Side {
  return setsWonBy('a', sets) > setsWonBy('b', sets) ? 'a' : 'b';
}

/** "6–4, 3–6, 10–8", with the games of `first` first. */
export function formatSets(sets: SetScore[], first: Side): string {
  return sets.map((set) => `${set[first]}–${set[otherSide(first)]}`).join(', ');
}

export function playersOn(match: Sides, side: Side): string[] {
  return side === 'a' ? match.side_a : match.side_b;
}

export function sideOf(match: Sides, userId: string | null): Side | null {
  if (userId === null) return null;
  if (match.side_a.includes(userId)) return 'a';
  return match.side_b.includes(userId) ? 'b' : null;
}

/** The players who can confirm or dispute a result: the side that did not record it. */
export function answerersOf(match: Sides & Pick<Match, 'recorded_by'>): string[] {
  return playersOn(match, sideOf(match, match.recorded_by) === 'a' ? 'b' : 'a');
}

/** Whether a result that is voided or withdrawn could be recorded again now. */
export function canRecordAgain(match: Pick<Match, 'booking_id' | 'played_at'>, now: number): boolean {
  return match.booking_id !== null && now - Date.parse(match.played_at) <= RESULT_WINDOW;
}

/** Why no result can be recorded for this booking now, or null. It does not look at `match_id`. */
export function whyNoResult(
  booking: Pick<Booking, 'sport' | 'status' | 'starts_at'>,
  now: number,
): string | null {
  const start = Date.parse(booking.starts_at);
  if (!booking.sport) return 'A result belongs to a court booking, not a kiosk.';
  if (booking.status === 'cancelled') return 'That booking was cancelled, so it has no result.';
  if (booking.status === 'held') return 'That booking is only held. Confirm it first.';
  if (start > now) return 'You can record the result once the booking has started.';
  if (now - start > RESULT_WINDOW) return `A result must be recorded within ${RESULT_WINDOW / DAY} days.`;
  return null;
}
