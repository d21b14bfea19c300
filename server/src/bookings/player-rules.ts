import {
  type Party,
  type Span,
  type Sport,
  formatSpan,
  gameSizeOf,
  peopleIn,
  roomIn,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { ApiError, missing, refused } from '../core/errors';
import type { Entry } from '../db/tables/bookings';
import type { Booker } from './member-rules';
import { earliestLiveStart, findBookingsOf, isUpcomingAt } from './queries';
import type { Scene } from './scene';
import type { Seated } from './stored-booking';

export function seatOf(
  { id, name, photo_url, phone, hidden, suspended }: Booker,
  entry: Seated['entry'],
): Seated {
  return { id, name, photo_url, phone, hidden, suspended, entry };
}

/** A member about to be put in another's game. */
export function seatFor(member: Booker | undefined, entry: Entry): Seated {
  if (!member) throw missing('member');
  if (member.hidden || member.suspended) {
    const who = member.hidden ? 'One of those members' : member.name;
    throw refused('player_unavailable', `${who} can't be added to a game at the moment.`);
  }
  return seatOf(member, entry);
}

export function checkRoom(game: Party & { sport: Sport | null }): void {
  if (!game.sport && (game.open_spots > 0 || game.players.some(({ id }) => id !== game.user_id)))
    throw refused('not_a_game', 'A kiosk takes guests, but no players or open spots.');
  if (roomIn(game) >= 0) return;
  const size = gameSizeOf(game.sport);
  const advice = peopleIn(game) <= size ? ', open spots included' : '';
  throw refused('too_many_players', `This game has room for ${size} people${advice}.`);
}

/**
 * Refuses a game that overlaps one which any of these members booked, joined or accepted.
 * `readerId` gets the refusal, and is told which game only if it is their own.
 */
export async function checkFreeToPlay(
  { db, now, catalog }: Scene,
  game: Span & { id?: string },
  userIds: string[],
  readerId: string,
): Promise<void> {
  const overlapping = await findBookingsOf(db, now, userIds, {
    where: [
      sql`starts_at > ${earliestLiveStart(Date.parse(game.starts_at))} and starts_at < ${game.ends_at}`,
      sql`ends_at > ${game.starts_at} and sport is not null`,
      isUpcomingAt(now),
    ],
    order: 'asc',
  });
  const clashes = overlapping
    .filter(({ id }) => id !== game.id)
    .flatMap((other) =>
      other.seated
        .filter(({ id, entry }) => userIds.includes(id) && entry !== 'added')
        .map((member) => ({ member, other })),
    );
  const clash = clashes.find(({ member }) => member.id === readerId) ?? clashes[0];
  if (!clash) return;
  const { member, other } = clash;
  const message =
    member.id === readerId
      ? `You already play then: ${other.resource_name} on ${formatSpan(catalog.calendar, other)}.`
      : `${member.name} has another game at that time.`;
  throw new ApiError(422, 'overlapping_game', message, { user_id: member.id });
}
