import {
  type DayOffer,
  type OfferFilter,
  type Place,
  lastBookableDate,
  lengthsFor,
  minutesIn,
  offersOn,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { readCourtGrid, readKioskGrid } from './grids';

const NEARBY_COUNT = 3;
const NEARBY_DAYS = [0, 1, -1, 2];

/** What a member could book now on some days, in time order. It reads the cached grids. */
export async function findFreePlaces(
  services: Services,
  { dates, ...filter }: OfferFilter & { dates: readonly string[] },
): Promise<DayOffer[]> {
  const catalog = await readCatalog(services);
  const now = services.clock.now();
  const [first, last] = [openingDateOf(catalog, now), lastBookableDate(catalog, now)];
  const readGrid = filter.type === 'kiosk' ? readKioskGrid : readCourtGrid;
  const days = [...new Set(dates)]
    .filter((date) => first <= date && date <= last)
    .sort()
    .map(async (date) => offersOn(catalog, await readGrid(services, date), { ...filter, date, now }));
  return (await Promise.all(days)).flat();
}

/** Same sport and length, nearest in time first, and the wanted court first among equals. */
export async function nearestFreePlaces(
  services: Services,
  wanted: Place,
  moving?: OfferFilter['moving'],
): Promise<DayOffer[]> {
  const catalog = await readCatalog(services);
  const resource = catalog.resources.get(wanted.resource_id);
  if (!resource || wanted.ends_at <= wanted.starts_at) return [];
  const target = Math.max(Date.parse(wanted.starts_at), services.clock.now());
  const filter = { type: resource.type, sport: resource.sport, moving };
  const distance = (place: Place): number =>
    Math.abs(Date.parse(place.starts_at) - target) + (place.resource_id === wanted.resource_id ? 0 : 1);

  const found: DayOffer[] = [];
  for (const days of NEARBY_DAYS) {
    const date = shiftDate(openingDateOf(catalog, target), days);
    // A length that no court takes any more gives way to the usual one.
    const minutes = lengthsFor(catalog, filter, date).find((length) => length === minutesIn(wanted));
    const places = await findFreePlaces(services, { ...filter, minutes, dates: [date] });
    found.push(...places.sort((a, b) => distance(a) - distance(b)).slice(0, NEARBY_COUNT - found.length));
    if (found.length === NEARBY_COUNT) break;
  }
  return found;
}
