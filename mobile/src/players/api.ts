import { type ListedPlayer, type Page, rankingRoutes } from '@sports-complex/contract';
import { call } from '@/api';

export function fetchPlayers(q: string, limit: number, cursor?: string): Promise<Page<ListedPlayer>> {
  return call(rankingRoutes.players, { query: { q, limit, cursor } });
}

/** For Enter, which can come before the list has caught up with the typing. */
export async function findFirstPlayer(typed: string): Promise<ListedPlayer | undefined> {
  return (await fetchPlayers(typed, 1)).items[0];
}

export function fetchFriends(cursor?: string): Promise<Page<ListedPlayer>> {
  return call(rankingRoutes.friends, { query: { cursor } });
}
