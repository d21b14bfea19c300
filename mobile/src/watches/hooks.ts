import type { NewWatch, Watch } from '@sports-complex/contract';
import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useWrite } from '@/api';
import { fetchWatches, startWatching, stopWatching } from './api';

const NONE: Watch[] = [];

export function useWatches(): Watch[] {
  return useQuery({ queryKey: ['watches'], queryFn: fetchWatches }).data?.items ?? NONE;
}

export function useStartWatching(onSuccess: () => void): UseMutationResult<Watch, Error, NewWatch> {
  return useWrite(startWatching, { outdates: ['watches'], success: "You'll hear if it frees up", onSuccess });
}

export function useStopWatching(onSuccess?: () => void): UseMutationResult<unknown, Error, string> {
  return useWrite(stopWatching, { outdates: ['watches'], success: 'No longer watching', onSuccess });
}
