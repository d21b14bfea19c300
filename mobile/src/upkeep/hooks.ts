import type { Upkeep } from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useWrite } from '@/api';
import { dismissMail, readUpkeep, retryMail, sendTestMail } from './api';

export function useUpkeep(): UseQueryResult<Upkeep> {
  return useQuery({ queryKey: ['upkeep'], queryFn: readUpkeep, refetchOnMount: 'always' });
}

/** How many of mail and backups need looking at. */
export function useUpkeepCount(): number {
  const { data } = useQuery({ queryKey: ['upkeep'], queryFn: readUpkeep });
  if (!data) return 0;
  return [data.mail.trouble ?? data.mail.unsent_count, data.backups.trouble].filter(Boolean).length;
}

export function useRetryMail(): UseMutationResult<unknown, Error, void> {
  return useWrite(retryMail, { outdates: ['upkeep'], success: 'Trying again' });
}

export function useDismissMail(): UseMutationResult<unknown, Error, number[]> {
  return useWrite(dismissMail, { outdates: ['upkeep'] });
}

export function useTestMail(): UseMutationResult<{ sent: boolean }, Error, void> {
  return useWrite(sendTestMail, { outdates: ['upkeep'] });
}
