import type { RankingPage } from '@sports-complex/contract';
import { router } from 'expo-router';

export type Table = Pick<RankingPage, 'sport' | 'season'>;

/** Opens a player's record in the sport and season of the table that lists them. */
export function openProfile(id: string, { sport, season }: Table): void {
  const past = season?.active === false && { season_id: season.id };
  router.push({ pathname: '/players/[id]', params: { id, sport, ...past } });
}
