import type { PlayerProfile, RankingPage, Season, SeasonDetails } from '@sports-complex/contract';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import { useWrite } from '@/api';
import {
  type RankingView,
  editSeason,
  fetchProfile,
  fetchRanking,
  fetchSeasons,
  openSeason,
  setFriend,
} from './api';

/** The pages loaded so far, as one. A player who moved between two loads is listed once. */
function joinPages({ pages }: { pages: RankingPage[] }): RankingPage {
  return pages.reduce((joined, page) => {
    const listed = new Set(joined.items.map(({ user_id }) => user_id));
    return { ...page, items: [...joined.items, ...page.items.filter(({ user_id }) => !listed.has(user_id))] };
  });
}

export function useRanking(view: RankingView): UseInfiniteQueryResult<RankingPage> {
  return useInfiniteQuery({
    queryKey: ['ranking', 'table', view],
    queryFn: ({ pageParam }) => fetchRanking(view, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: joinPages,
  });
}

function profileQuery(id: string | null | undefined, seasonId?: string) {
  return queryOptions({
    queryKey: ['ranking', 'profile', id, seasonId],
    queryFn: id ? () => fetchProfile(id, seasonId) : skipToken,
  });
}

/** In the active season, unless another is given. */
export function useProfile(id: string | null | undefined, seasonId?: string): UseQueryResult<PlayerProfile> {
  return useQuery(profileQuery(id, seasonId));
}

/** Those of these players who can be found, or undefined while any is loading. */
export function useProfiles(ids: string[]): PlayerProfile[] | undefined {
  const profiles = useQueries({ queries: ids.map((id) => profileQuery(id)) });
  return profiles.some(({ isLoading }) => isLoading) ? undefined : profiles.flatMap(({ data }) => data ?? []);
}

export function useSetFriend(): UseMutationResult<void, Error, Parameters<typeof setFriend>[0]> {
  return useWrite(setFriend, { outdates: ['friends', 'ranking'] });
}

export function useSeasons(): UseQueryResult<Season[]> {
  return useQuery({ queryKey: ['ranking', 'seasons'], queryFn: fetchSeasons });
}

export function useOpenSeason(): UseMutationResult<Season, Error, SeasonDetails> {
  return useWrite(openSeason, { outdates: ['ranking'], silent: true, success: 'The new season is open' });
}

export function useEditSeason(): UseMutationResult<Season, Error, Parameters<typeof editSeason>[0]> {
  return useWrite(editSeason, { outdates: ['ranking'], silent: true, success: 'Season saved' });
}
