import type { Challenge } from '@sports-complex/contract';
import { type UseInfiniteQueryResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/api';
import { fetchChallenge, fetchOpenChallenges } from './api';

export function useOpenChallenges(): UseInfiniteQueryResult<Challenge[]> {
  return usePagedQuery(['challenges', 'open'], fetchOpenChallenges);
}

export function useChallenge(id: string): UseQueryResult<Challenge> {
  return useQuery({ queryKey: ['challenges', 'one', id], queryFn: () => fetchChallenge(id) });
}
