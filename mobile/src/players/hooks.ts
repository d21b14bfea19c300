import type { ListedPlayer } from '@sports-complex/contract';
import { useEffect, useState } from 'react';
import { type PagedQuery, usePagedQuery } from '@/api';
import { fetchFriends, fetchPlayers } from './api';

const TYPING_PAUSE = 150;
const SHOWN_AT_FIRST = 12;

export function usePlayerSearch(typed: string, pageSize = SHOWN_AT_FIRST): PagedQuery<ListedPlayer> {
  const [search, setSearch] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return usePagedQuery(
    ['friends', 'search', search, pageSize],
    (cursor) => fetchPlayers(search, pageSize, cursor),
    { keepPrevious: true },
  );
}

export function useFriends(): PagedQuery<ListedPlayer> {
  return usePagedQuery(['friends', 'list'], fetchFriends);
}
