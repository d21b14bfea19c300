import { type DayOffer, bestOffer, bestOfferPerStart } from '@sports-complex/contract';
import type { CourtSearch } from '../request';

const FEW = 3;
const MOST = 4;
/** Among this many start times, a whole day is on offer, and one more card is worth its room. */
const WIDE_CHOICE = 8;

function groupBy<T>(items: T[], keyOf: (item: T) => string): T[][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    groups.set(keyOf(item), group);
    group.push(item);
  }
  return [...groups.values()];
}

/** The places at whose time so many courts of their sport are free. */
export function freeTogether(places: DayOffer[], courts: number): DayOffer[] {
  if (courts === 1) return places;
  return groupBy(places, ({ starts_at, sport }) => starts_at + sport)
    .filter((group) => group.length >= courts)
    .flat();
}

function evenly<T>(items: T[], count: number, offset = 0): T[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + offset) * items.length) / count)],
  ).filter((item) => item !== undefined);
}

/** Start times over the days asked for, and on each day over its hours. */
function spread(moments: DayOffer[][]): DayOffer[][] {
  const days = evenly(
    groupBy(moments, ([place]) => place?.date ?? ''),
    MOST,
  );
  const count = days.length > 1 || moments.length > WIDE_CHOICE ? MOST : FEW;
  const perDay = Math.floor(count / days.length);
  return days.flatMap((day, index) => evenly(day, perDay, perDay === 1 ? index / days.length : 0));
}

/** The best few of the places that fit, which come in time order. */
export function pickPlaces(
  places: DayOffer[],
  order: CourtSearch['order'],
  preferred?: string | null,
): DayOffer[] {
  const lowest = places.reduce((price, place) => Math.min(price, place.price_cents), Infinity);
  const candidates = order === 'cheapest' ? places.filter((place) => place.price_cents === lowest) : places;
  const moments = groupBy(candidates, (place) => place.starts_at);
  const firstDay = moments.filter(([place]) => place?.date === places[0]?.date);
  const chosen =
    order === 'soonest' ? moments.slice(0, FEW) : order === 'latest' ? firstDay.slice(-FEW) : spread(moments);

  // Where several sports fit, the cards take turns among them.
  const picks = chosen.flatMap((group, index) => {
    const bySport = groupBy(group, (place) => place.sport ?? '');
    return bestOffer(bySport[index % bySport.length]!, preferred) ?? [];
  });
  const isNewSport = (place: DayOffer): number => Number(!picks.some(({ sport }) => sport === place.sport));
  const spare = preferred
    ? []
    : chosen
        .flat()
        .filter((place) => !picks.includes(place))
        .sort((a, b) => a.price_cents - b.price_cents);
  while (picks.length < FEW && spare.length > 0)
    picks.push(...spare.sort((a, b) => isNewSport(b) - isNewSport(a)).splice(0, 1));
  return picks.sort((a, b) => a.starts_at.localeCompare(b.starts_at));
}

/** One place at each of the few start times that cost least. */
export function nearestPlaces(
  places: DayOffer[],
  costOf: (place: DayOffer) => number,
  preferred?: string | null,
): DayOffer[] {
  return bestOfferPerStart(places, preferred)
    .map((place) => ({ place, cost: costOf(place) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, FEW)
    .map(({ place }) => place)
    .sort((a, b) => a.starts_at.localeCompare(b.starts_at));
}
