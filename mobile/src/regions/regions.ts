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

/** A zone by any of its names, with the currency of the country that it lies in. */
export function regionOf({ time_zones }: Regions, zoneName: string): Omit<ComplexDetails, 'name'> {
  const zone = time_zones.find(({ name, aliases }) => name === zoneName || aliases.includes(zoneName));
  return { time_zone: zone?.name ?? 'UTC', currency: zone?.currency ?? 'USD' };
}
