import {
  type CourtGrid,
  type Grid,
  type KioskGrid,
  type Offer,
  type Place,
  availabilityRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';
import { fetchCaughtUp } from './change-log';

export const GRIDS_KEY = ['availability', 'grid'] as const;

/** `public` is the courts as a visitor sees them. */
type Grids = { court: CourtGrid; kiosk: KioskGrid; public: CourtGrid };
export type GridKind = keyof Grids;
export type GridOf<T extends GridKind> = Grids[T];

const FETCH_GRID: { [T in GridKind]: (date: string) => Promise<Grids[T]> } = {
  court: (date) => call(availabilityRoutes.courts, { query: { date } }),
  kiosk: (date) => call(availabilityRoutes.kiosks, { query: { date } }),
  public: (date) => call(availabilityRoutes.courtsAsVisitor, { query: { date } }),
};

type GridQuery<G extends Grid> = {
  queryKey: readonly [...typeof GRIDS_KEY, GridKind, string];
  queryFn: () => Promise<G>;
};

/** All sports at once: the phone filters, so changing a filter costs no call. */
export function gridQuery<T extends GridKind>(type: T, date: string): GridQuery<Grids[T]> {
  return {
    queryKey: [...GRIDS_KEY, type, date],
    queryFn: () => fetchCaughtUp<Grids[T]>(() => FETCH_GRID[type](date)),
  };
}

export async function fetchNearby(place: Place): Promise<Offer[]> {
  return (await call(availabilityRoutes.nearby, { query: place })).items;
}
