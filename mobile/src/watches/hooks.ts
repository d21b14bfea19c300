import { type Watch, watchRoutes } from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api';

const NONE: Watch[] = [];

export function useWatches(): Watch[] {
  return useQuery({ queryKey: ['watches'], queryFn: () => call(watchRoutes.list) }).data?.items ?? NONE;
}
