import type { PlayerProfile, RankingPage, Season } from '@sports-complex/contract';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useWrite } from '@/api';
import { type RankingView, fetchProfile, fetchRanking, fetchSeasons, setFriend } from './api';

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

export function useProfile(id: string | null | undefined): UseQueryResult<PlayerProfile> {
  return useQuery({ queryKey: ['ranking', 'profile', id], queryFn: id ? () => fetchProfile(id) : skipToken });
}

export function useSetFriend(): UseMutationResult<void, Error, Parameters<typeof setFriend>[0]> {
  return useWrite(setFriend, { outdates: ['friends', 'ranking'] });
}

export function useSeasons(): UseQueryResult<Season[]> {
  return useQuery({ queryKey: ['ranking', 'seasons'], queryFn: fetchSeasons });
}
