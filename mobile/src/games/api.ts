import {
  type Booking,
  type GameToJoin,
  MAX_PAGE_SIZE,
  type OpenGame,
  type Player,
  type PlayerChanges,
  bookingRoutes,
  gameRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

/** `code` is that of the game's link. An open game needs none. */
export type GameAddress = { id: string; code?: string };

export async function fetchOpenGames(): Promise<OpenGame[]> {
  return (await call(gameRoutes.open, { query: { limit: MAX_PAGE_SIZE } })).items;
}

export function fetchGame({ id, code }: GameAddress): Promise<GameToJoin> {
  return call(gameRoutes.read, { params: { id }, query: { code } });
}

export function joinGame({ id, code }: GameAddress): Promise<Booking> {
  return call(gameRoutes.join, { params: { id }, body: { invite_code: code } });
}

export async function fetchPartners(alsoIds: string[]): Promise<Player[]> {
  return (await call(gameRoutes.partners, { query: { also: alsoIds.join() || undefined } })).items;
}

export function changePlayers(id: string, body: PlayerChanges): Promise<Booking> {
  return call(bookingRoutes.update, { params: { id }, body });
}
