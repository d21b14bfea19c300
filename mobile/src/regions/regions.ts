import { type ComplexDetails, type Regions, statusRoutes } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { call } from '@/api';

export function useRegions(): UseQueryResult<Regions> {
  return useQuery({
    queryKey: ['status', 'regions'],
    queryFn: () => call(statusRoutes.regions),
    staleTime: Infinity,
    // Too long, and too seldom needed, to keep on the device.
    gcTime: 0,
  });
}

/** A first guess: this device's zone, and the currency of the country that it lies in. */
export function deviceRegion({ time_zones }: Regions): Omit<ComplexDetails, 'name'> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const zone = time_zones.find(({ aliases }) => aliases.includes(timeZone));
  return { time_zone: zone?.name ?? 'UTC', currency: zone?.currency ?? 'USD' };
}
