import type { Booking, GameToJoin, OpenGame, Player, PlayerChanges } from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useNow, useWrite } from '@/api';
import { useMe } from '@/session';
import { type GameAddress, changePlayers, fetchGame, fetchOpenGames, fetchPartners, joinGame } from './api';

/** The open games that the member isn't in, soonest first. One list serves every day, so a change of day waits for nothing. */
export function useOpenGames(): OpenGame[] | undefined {
  const me = useMe();
  const now = useNow();
  const { data } = useQuery({ queryKey: ['open_games', 'list'], queryFn: fetchOpenGames });
  return data?.filter(
    ({ starts_at, players }) => Date.parse(starts_at) > now && !players.some(({ id }) => id === me.id),
  );
}

export function useGameToJoin(address: GameAddress): UseQueryResult<GameToJoin> {
  return useQuery({
    queryKey: ['open_games', 'one', address],
    queryFn: () => fetchGame(address),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useJoin(address: GameAddress): UseMutationResult<Booking, Error, void> {
  return useWrite(() => joinGame(address), {
    outdates: ['bookings', 'open_games'],
    success: "You're in the game",
  });
}

/** Recent partners and friends, after those of `alsoIds` who can be added to a game. */
export function usePartners(alsoIds: string[] = []): Player[] | undefined {
  return useQuery({ queryKey: ['friends', 'partners', alsoIds], queryFn: () => fetchPartners(alsoIds) }).data;
}

export function useChangePlayers(
  id: string,
  onSaved: () => void,
): UseMutationResult<Booking, Error, PlayerChanges> {
  return useWrite((changes) => changePlayers(id, changes), {
    outdates: ['bookings', 'open_games', 'desk', 'money', 'me'],
    silent: true,
    onSuccess: onSaved,
  });
}
