import { type ListedPlayer, whyNotTakingPart } from '@sports-complex/contract';
import { type PagedQuery, usePagedQuery } from '@/api';
import { useAfterPause } from '@/lib/useAfterPause';
import { useMe } from '@/session';
import { fetchFriends, fetchPlayers } from './api';

const SHOWN_AT_FIRST = 12;

export function usePlayerSearch(typed: string, pageSize = SHOWN_AT_FIRST): PagedQuery<ListedPlayer> {
  const search = useAfterPause(typed.trim());
  return usePagedQuery(
    ['friends', 'search', search, pageSize],
    (cursor) => fetchPlayers(search, pageSize, cursor),
    { keepPrevious: true },
  );
}

export function useFriends(): PagedQuery<ListedPlayer> {
  return usePagedQuery(['friends', 'list'], fetchFriends);
}

/** Why the member can't challenge, record or write anything else that others see, or null. */
export function useWhyNotTakingPart(): string | null {
  return whyNotTakingPart(useMe())?.message ?? null;
}

export function useMayTakePart(): boolean {
  return useWhyNotTakingPart() === null;
}
