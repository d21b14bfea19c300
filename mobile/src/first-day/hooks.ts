import { FIRST_DAY_STEPS, type FirstDay } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { fetchFirstDay } from './api';

/** Those of a new complex, or of one where nothing can be booked. */
function stepsToPointOut(firstDay?: FirstDay): number {
  if (!firstDay) return 0;
  const { done, is_new } = firstDay;
  const canBeBooked = done.includes('courts') && done.includes('hours');
  return is_new || !canBeBooked ? FIRST_DAY_STEPS.length - done.length : 0;
}

/** Its steps are done on other screens, so it looks again whenever staff move between them. */
export function useFirstDay(): UseQueryResult<FirstDay> {
  const query = useQuery({ queryKey: ['complex', 'first-day'], queryFn: fetchFirstDay });
  const { data, refetch } = query;
  const pathname = usePathname();
  const isWorthALook = pathname.startsWith(stepsToPointOut(data) > 0 ? '/admin' : '/admin/first-day');
  useEffect(() => {
    if (isWorthALook) void refetch({ cancelRefetch: false });
  }, [pathname, isWorthALook, refetch]);
  return query;
}

export function useStepsLeft(): number {
  return stepsToPointOut(useFirstDay().data);
}
