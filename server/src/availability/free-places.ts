import {
  MAX_BOOKING_MINUTES,
  type Offer,
  type Place,
  type ResourceType,
  type Sport,
  bookableDates,
  isTooLateToBook,
  minutesIn,
  openingDateOf,
  priceOf,
  shiftDate,
} from '@sports-complex/contract';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { readCourtGrid, readKioskGrid } from './grids';

const NEARBY_COUNT = 3;
const NEARBY_DAYS = [0, 1, -1, 2];

/** `date` is the day under which it is listed, and `time` its start on the complex's clock. */
export type FreePlace = Offer & { date: string; time: string };

export type PlaceSearch = {
  type: ResourceType;
  dates: string[];
  sport?: Sport | null;
  resource_ids?: string[];
  /** Rounded up to whole slots. One slot if not given, and always one period for a kiosk. */
  minutes?: number | null;
};

async function freePlacesOn(services: Services, search: PlaceSearch, date: string): Promise<FreePlace[]> {
  const now = services.clock.now();
  const grid = await (search.type === 'court' ? readCourtGrid : readKioskGrid)(services, date);
  const resources = ('courts' in grid ? grid.courts : grid.kiosks.map((kiosk) => ({ ...kiosk, sport: null })))
    .filter(({ sport }) => !search.sport || !sport || sport === search.sport)
    .filter(({ id }) => search.resource_ids?.includes(id) ?? true);

  return grid.slots.flatMap((slot, first) => {
    const count = search.type === 'court' && search.minutes ? Math.ceil(search.minutes / minutesIn(slot)) : 1;
    const last = grid.slots[first + count - 1];
    if (!last || isTooLateToBook(slot, now, false)) return [];
    const span = { starts_at: slot.starts_at, ends_at: last.ends_at };
    if (count > 1 && minutesIn(span) > MAX_BOOKING_MINUTES) return [];
    return resources
      .filter(({ statuses }) => statuses.slice(first, first + count).every((status) => status === 'free'))
      .map((resource) => ({
        resource_id: resource.id,
        resource_name: resource.name,
        sport: resource.sport,
        starts_at: span.starts_at,
        ends_at: span.ends_at,
        price_cents: priceOf(resource, span),
        date,
        time: slot.time,
      }));
  });
}

/** The places that a player could book now, in time order. */
export async function findFreePlaces(services: Services, search: PlaceSearch): Promise<FreePlace[]> {
  const dates = bookableDates(await readCatalog(services), services.clock.now()).filter((date) =>
    search.dates.includes(date),
  );
  return (await Promise.all(dates.map((date) => freePlacesOn(services, search, date)))).flat();
}

/** Same sport and length, nearest in time first, and the wanted court first among equals. */
export async function nearestFreePlaces(services: Services, wanted: Place): Promise<FreePlace[]> {
  const catalog = await readCatalog(services);
  const resource = catalog.resources.get(wanted.resource_id);
  if (!resource || wanted.ends_at <= wanted.starts_at) return [];
  const target = Math.max(Date.parse(wanted.starts_at), services.clock.now());
  const date = openingDateOf(catalog, target);
  const search = { type: resource.type, sport: resource.sport, minutes: minutesIn(wanted) };
  const distance = (place: Place): number =>
    Math.abs(Date.parse(place.starts_at) - target) + (place.resource_id === wanted.resource_id ? 0 : 1);

  const found: FreePlace[] = [];
  for (const days of NEARBY_DAYS) {
    const places = await findFreePlaces(services, { ...search, dates: [shiftDate(date, days)] });
    found.push(...places.sort((a, b) => distance(a) - distance(b)).slice(0, NEARBY_COUNT - found.length));
    if (found.length === NEARBY_COUNT) break;
  }
  return found;
}
