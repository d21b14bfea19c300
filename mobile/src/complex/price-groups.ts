import {
  type Catalog,
  type Court,
  type PriceRow,
  SPORT_NAMES,
  formatWeekdays,
} from '@sports-complex/contract';

/** Courts of one sport that cost the same at every hour. */
export type PriceGroup = { name: string; courts: [Court, ...Court[]]; rows: PriceRow[] };

/** "All courts", "Padel", "Padel, Tennis 2": a sport's name stands for all of its courts. */
export function nameCourts({ courts }: Catalog, ids: readonly string[]): string {
  const isWhole = (sport: string): boolean =>
    courts.every((court) => court.sport !== sport || !court.active || ids.includes(court.id));
  const names = new Set(
    courts
      .filter(({ id }) => ids.includes(id))
      .map(({ name, sport }) => (isWhole(sport) ? SPORT_NAMES[sport] : name)),
  );
  return names.size > 1 && courts.every(({ sport }) => isWhole(sport)) ? 'All courts' : [...names].join(', ');
}

export function priceGroupsOf(catalog: Catalog): PriceGroup[] {
  const groups = new Map<string, Omit<PriceGroup, 'name'>>();
  for (const court of catalog.courts.filter(({ active }) => active)) {
    const rows = catalog.prices.filter(({ court_ids }) => court_ids.includes(court.id));
    const key = [
      court.sport,
      court.price_per_hour_cents,
      ...rows.map((row) => catalog.prices.indexOf(row)),
    ].join();
    const group = groups.get(key);
    if (group) group.courts.push(court);
    else groups.set(key, { courts: [court], rows });
  }
  return [...groups.values()].map((group) => ({
    ...group,
    name: nameCourts(
      catalog,
      group.courts.map(({ id }) => id),
    ),
  }));
}

/** "Mon–Fri, 17:00–22:00", "Sat, Sun, all day" */
export function describeRowTime({ weekdays, from, to }: PriceRow): string {
  return `${formatWeekdays(weekdays)}, ${from === to ? 'all day' : `${from}–${to}`}`;
}
