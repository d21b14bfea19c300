import {
  type PlayerProfile,
  type RankingPage,
  type RankingQuery,
  type Season,
  type SeasonDetails,
  rankingRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

export type RankingView = Pick<RankingQuery, 'sport' | 'scope' | 'season_id'>;

export function fetchRanking(view: RankingView, cursor?: string): Promise<RankingPage> {
  return call(rankingRoutes.table, { query: { ...view, cursor } });
}

export function fetchProfile(id: string, season_id?: string): Promise<PlayerProfile> {
  return call(rankingRoutes.profile, { params: { id }, query: { season_id } });
}

export async function setFriend({ id, isFriend }: { id: string; isFriend: boolean }): Promise<void> {
  await call(isFriend ? rankingRoutes.addFriend : rankingRoutes.removeFriend, { params: { id } });
}

export async function fetchSeasons(): Promise<Season[]> {
  return (await call(rankingRoutes.seasons)).items;
}

export function openSeason(body: SeasonDetails): Promise<Season> {
  return call(rankingRoutes.openSeason, { body });
}

export function editSeason({ id, ...body }: Partial<SeasonDetails> & { id: string }): Promise<Season> {
  return call(rankingRoutes.editSeason, { params: { id }, body });
}
