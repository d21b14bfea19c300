import type { Challenge, NewChallenge } from '@sports-complex/contract';
import {
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { usePagedQuery, useWrite } from '@/api';
import { type Answer, answerChallenge, fetchChallenge, fetchOpenChallenges, sendChallenge } from './api';

export function useOpenChallenges(): UseInfiniteQueryResult<Challenge[]> {
  return usePagedQuery(['challenges', 'open'], fetchOpenChallenges);
}

export function useChallenge(id: string): UseQueryResult<Challenge> {
  return useQuery({ queryKey: ['challenges', 'one', id], queryFn: () => fetchChallenge(id) });
}

export function useSendChallenge(): UseMutationResult<Challenge, Error, NewChallenge> {
  return useWrite(sendChallenge, {
    outdates: ['challenges'],
    silent: true,
    success: 'Challenge sent',
    onSuccess: ({ id }) => router.replace(`/challenges/${id}`),
  });
}

export function useAnswerChallenge(id: string): UseMutationResult<Challenge, Error, Answer> {
  return useWrite((answer: Answer) => answerChallenge(id, answer), {
    outdates: ['challenges', 'bookings'],
    silent: true,
  });
}
