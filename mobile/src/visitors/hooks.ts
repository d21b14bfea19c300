import { useIsFocused } from '@react-navigation/native';
import type { Complex, CourtGrid } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gridQuery } from '@/availability';
import { fetchPublicComplex } from './api';

/** With the reply's own time, that keeps the page current within 5 seconds. */
const POLL_MILLIS = 3000;

/** A visitor has no socket, so the page asks again for as long as it is in front. */
function usePolling(): { staleTime: number; refetchInterval: number | false } {
  return { staleTime: 0, refetchInterval: useIsFocused() && POLL_MILLIS };
}

export function usePublicComplex(): UseQueryResult<Complex> {
  return useQuery({ queryKey: ['complex', 'public'], queryFn: fetchPublicComplex, ...usePolling() });
}

export function usePublicGrid(date: string): UseQueryResult<CourtGrid> {
  return useQuery({ ...gridQuery('public', date), ...usePolling() });
}
