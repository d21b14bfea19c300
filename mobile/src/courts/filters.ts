import { type Catalog, SPORTS, type Sport, lengthsFor, lengthsOf } from '@sports-complex/contract';
import type { TimeRange } from '@/availability';

export type Filters = {
  sport: Sport | null;
  range: TimeRange | null;
  minutes: number | null;
  covered: boolean;
};

/** What there is to choose between. A complex that sets no lengths or cover is asked about neither. */
export type FilterOptions = { sports: (Sport | null)[]; lengths: (number | null)[]; hasCover: boolean };

/**
 * The choices that hold for a view on a day. The grid can show all sports, at whichever length fits.
 * A list of times is of one sport and one length.
 */
export function settleFilters(
  catalog: Catalog,
  chosen: Filters,
  { view, date }: { view: 'grid' | 'times'; date: string },
): { filters: Filters; options: FilterOptions } {
  const inUse = catalog.courts.filter(({ active }) => active);
  const courtsOf = (sport: Sport | null): Catalog['courts'] =>
    inUse.filter((court) => !sport || court.sport === sport);
  const played = SPORTS.filter((sport) => courtsOf(sport).length > 0).sort(
    (a, b) => courtsOf(b).length - courtsOf(a).length,
  );
  const sports = view === 'grid' ? [null, ...played] : played;
  const sport = sports.find((option) => option === chosen.sport) ?? sports[0] ?? null;

  const hasCover = new Set(courtsOf(sport).map((court) => court.covered)).size > 1;
  const covered = hasCover && chosen.covered;
  const courts = courtsOf(sport).filter((court) => !covered || court.covered);
  const asksLength =
    view === 'times' || courts.some(({ lengths_minutes }) => lengths_minutes) || chosen.minutes !== null;
  const lengths = asksLength ? lengthsFor(catalog, { sport, covered }, date) : [];
  const usual = view === 'times' && courts[0] ? lengthsOf(catalog, courts[0], date)[0] : null;
  const minutes = lengths.find((length) => length === chosen.minutes) ?? usual ?? null;

  return {
    filters: { sport, range: chosen.range, minutes, covered },
    options: {
      sports,
      hasCover,
      lengths: view === 'grid' && lengths.length > 1 ? [null, ...lengths] : lengths,
    },
  };
}
