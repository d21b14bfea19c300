import { FIRST_DAY_STEPS, type FirstDay } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { fetchFirstDay } from './api';

function stepsLeftIn({ done }: FirstDay): number {
  return FIRST_DAY_STEPS.length - done.length;
}

/** Its steps are done on other screens, so it looks again whenever staff move between them. */
export function useFirstDay(): UseQueryResult<FirstDay> {
  const query = useQuery({ queryKey: ['complex', 'first-day'], queryFn: fetchFirstDay });
  const { data, refetch } = query;
  const pathname = usePathname();
  const isWorthALook = pathname.startsWith('/admin') && (!data || stepsLeftIn(data) > 0);
  useEffect(() => {
    if (isWorthALook) void refetch({ cancelRefetch: false });
  }, [pathname, isWorthALook, refetch]);
  return query;
}

/** How many steps to point out: those of a new complex, or of one where nothing can be booked. */
export function useStepsLeft(): number {
  const { data } = useFirstDay();
  if (!data) return 0;
  const canBeBooked = data.done.includes('courts') && data.done.includes('hours');
  return data.is_new || !canBeBooked ? stepsLeftIn(data) : 0;
}
