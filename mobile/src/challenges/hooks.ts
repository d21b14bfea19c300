import type { Booking, Challenge } from '@sports-complex/contract';
import { type UseInfiniteQueryResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/api';
import { fetchBooking, fetchChallenge, fetchOpenChallenges } from './api';

export function useOpenChallenges(): UseInfiniteQueryResult<Challenge[]> {
  return usePagedQuery(['challenges', 'open'], fetchOpenChallenges);
}

export function useChallenge(id: string): UseQueryResult<Challenge> {
  return useQuery({ queryKey: ['challenges', 'one', id], queryFn: () => fetchChallenge(id) });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({ queryKey: ['bookings', 'played', id], queryFn: () => fetchBooking(id) });
}
