import { smallestUnitCents } from './money';
import type { Sport } from './sports';

export const MAX_GAME_SIZE = 12;
const RACKET_GAME_SIZE = 4;

/** Who is in a booking. `players` are its members; a walk-in's has no `user_id`, and the walk-in is one more. */
export type Party = {
  user_id: string | null;
  players: readonly { id: string }[];
  guests: readonly string[];
  open_spots: number;
};

/** How many people a booking holds, its owner included. A kiosk has no sport. */
export function gameSizeOf(sport: Sport | null): number {
  return sport === 'volleyball' || sport === 'other' ? MAX_GAME_SIZE : RACKET_GAME_SIZE;
}

export function peopleIn({ user_id, players, guests }: Party): number {
  return (user_id ? 0 : 1) + players.length + guests.length;
}

/** The places that are neither taken nor open. Below zero, the game is too large for its sport. */
export function roomIn(game: Party & { sport: Sport | null }): number {
  return gameSizeOf(game.sport) - peopleIn(game) - game.open_spots;
}

type Priced = Party & { price_cents: number; sport?: Sport | null };

/** The share of everyone but the owner. A kiosk, which has no sport, is all its owner's. */
export function equalShareOf(game: Priced, currency: string): number {
  if (game.sport === null) return 0;
  const unit = smallestUnitCents(currency);
  return Math.floor(game.price_cents / (peopleIn(game) + game.open_spots) / unit) * unit;
}

/** Each member's share, and under null a walk-in's. The owner's takes what the division leaves. */
export function sharesOf(game: Priced, currency: string): Map<string | null, number> {
  const share = equalShareOf(game, currency);
  const ownersShare = game.price_cents - share * (peopleIn(game) + game.open_spots - 1);
  return new Map<string | null, number>(game.players.map(({ id }) => [id, share])).set(
    game.user_id,
    ownersShare,
  );
}

/** "Ana", "Ana and Bia", "Ana, Bia and Caio" */
export function formatNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
