import type { Offer } from './availability';
import { isTooLateToBook } from './booking-rules';
import { MINUTE, overlaps, toInstant } from './calendar';
import type { Catalog, Court, Resource, ResourceType } from './complex';
import { MAX_AMOUNT_CENTS } from './fields';
import { judgeOrder } from './order';
import { type Moving, type Occupied, fitterOf, lengthsOf, takenOn } from './order-fit';
import { type RatedInterval, costOf, ratesOver } from './quote-rates';
import { type Slot, lastBookableDate, openSpan, openingDateOf, perDay, slotsOn } from './slots';
import type { Sport } from './sports';

export type DayOffer = Offer & {
  /** The day under which it is listed. */
  date: string;
  /** Its start on the complex's clock. */
  time: string;
  /** The time beside it that would then be too short for another game. */
  wasted_minutes?: number;
};

export type OfferFilter = {
  /** Courts, unless it says otherwise. */
  type?: ResourceType;
  sport?: Sport | null;
  resource_ids?: readonly string[] | null;
  /** Only covered courts, if true. */
  covered?: boolean | null;
  /**
   * Each court's usual length if not given. `first_fit` is, at each start, the first of the court's lengths
   * that fits, and `all` is each one that does. A kiosk is always one period.
   */
  minutes?: number | 'first_fit' | 'all' | null;
  moving?: Moving;
};

type OfferSearch = OfferFilter & {
  date: string;
  now: number;
  /** Also lists the starts that are refused only for the gap that they leave, to explain them. */
  despiteGaps?: boolean;
};

/** A grid of 40 courts has a thousand offers, so what they share is worked out once. */
const tariffOn = perDay((catalog: Catalog, date) => {
  const open = openSpan(catalog, date);
  const ratesOf = open ? ratesOver(catalog, date, open) : (): RatedInterval[] => [];
  const ends = new Map<number, string>();
  return {
    starts: slotsOn(catalog, 'court', date).map((slot) => ({ slot, start: Date.parse(slot.starts_at) })),
    ratesOf,
    instantAt(millis: number): string {
      const instant = ends.get(millis) ?? toInstant(millis);
      ends.set(millis, instant);
      return instant;
    },
  };
});

type Terms = Pick<DayOffer, 'date' | 'ends_at' | 'price_cents' | 'wasted_minutes'>;

function offerOf({ id, name, sport }: Resource, { starts_at, time }: Slot, terms: Terms): DayOffer {
  return { resource_id: id, resource_name: name, sport, starts_at, time, ...terms };
}

function wantedLengths(catalog: Catalog, court: Court, { date, minutes }: OfferSearch): number[] {
  const lengths = lengthsOf(catalog, court, date);
  if (typeof minutes === 'string') return lengths;
  return minutes ? lengths.filter((length) => length === minutes) : lengths.slice(0, 1);
}

function offersOf(catalog: Catalog, occupied: Occupied, resource: Resource, search: OfferSearch): DayOffer[] {
  const { date, now } = search;
  const taken = takenOn(occupied, resource.id, search.moving);
  if (!taken) return [];
  if (resource.type === 'kiosk') {
    const { price_cents } = resource;
    return slotsOn(catalog, 'kiosk', date)
      .filter(
        (period) => !isTooLateToBook(period, now, false) && !taken.some((span) => overlaps(span, period)),
      )
      .map((period) => offerOf(resource, period, { date, ends_at: period.ends_at, price_cents }));
  }

  const { starts, ratesOf, instantAt } = tariffOn(catalog, date);
  const rates = ratesOf(resource);
  const lengths = wantedLengths(catalog, resource, search);
  const fitOf = fitterOf(catalog, resource, { date, taken, now });
  const offers: DayOffer[] = [];
  for (const { slot, start } of starts) {
    if (start <= now) continue;
    for (const minutes of lengths) {
      const fit = fitOf(start, minutes);
      if (fit.obstacle && !(fit.obstacle === 'gap' && search.despiteGaps)) continue;
      const end = start + minutes * MINUTE;
      const price_cents = costOf(rates, { from: start, to: end }, catalog.currency);
      if (price_cents > MAX_AMOUNT_CENTS) continue;
      const { wasted_minutes } = fit;
      offers.push(offerOf(resource, slot, { date, ends_at: instantAt(end), price_cents, wasted_minutes }));
      if (search.minutes === 'first_fit') break;
    }
  }
  return offers;
}

/** The courts or kiosks in use that a filter asks for. */
export function resourcesFor(catalog: Catalog, filter: OfferFilter): Resource[] {
  const { type = 'court', sport, resource_ids, covered } = filter;
  const all: Resource[] =
    type === 'kiosk'
      ? catalog.kiosks
      : catalog.courts.filter((court) => (!sport || court.sport === sport) && (!covered || court.covered));
  return all.filter(({ id, active }) => active && (resource_ids?.includes(id) ?? true));
}

/** Every start that a member could book on a day, with its price: in time order, then by court. */
export function offersOn(catalog: Catalog, occupied: Occupied, search: OfferSearch): DayOffer[] {
  if (search.date > lastBookableDate(catalog, search.now)) return [];
  return resourcesFor(catalog, search)
    .flatMap((resource) => offersOf(catalog, occupied, resource, search))
    .sort((a, b) => (a.starts_at < b.starts_at ? -1 : Number(a.starts_at > b.starts_at)));
}

/** Whether a game fits at all: of any length, unless one is asked for. The first court nearly always settles it. */
export function hasOffer(catalog: Catalog, occupied: Occupied, search: OfferSearch): boolean {
  const minutes = search.minutes ?? 'first_fit';
  return resourcesFor(catalog, search).some(
    ({ id }) => offersOn(catalog, occupied, { ...search, minutes, resource_ids: [id] }).length > 0,
  );
}

/** The longer games that a member could make of a booking, shortest first. `occupied` is of its day. */
export function longerOffers(catalog: Catalog, occupied: Occupied, moving: Moving, now: number): DayOffer[] {
  const court = catalog.resources.get(moving.resource_id);
  if (court?.type !== 'court') return [];
  const { resource_id, starts_at } = moving;
  const date = openingDateOf(catalog, starts_at);
  return lengthsOf(catalog, court, date)
    .map((minutes) => toInstant(Date.parse(starts_at) + minutes * MINUTE))
    .filter((ends_at) => ends_at > moving.ends_at)
    .sort()
    .flatMap((ends_at) => {
      const verdict = judgeOrder(catalog, occupied, { resource_id, starts_at, ends_at, moving }, { now });
      if (verdict.refusal) return [];
      const slot = { starts_at, ends_at, time: catalog.calendar.timeOf(starts_at) };
      return offerOf(court, slot, { date, ends_at, price_cents: verdict.price_cents });
    });
}

/** Of offers for one time: the member's usual court, else the cheapest, else the one that wastes least. */
export function bestOffer<O extends DayOffer>(
  offers: readonly O[],
  usualCourtId?: string | null,
): O | undefined {
  return (
    offers.find(({ resource_id }) => resource_id === usualCourtId) ??
    [...offers].sort(
      (a, b) => a.price_cents - b.price_cents || (a.wasted_minutes ?? 0) - (b.wasted_minutes ?? 0),
    )[0]
  );
}

/** The best offer at each start, in the offers' order, with how many there were to choose from. */
export function bestOfferPerStart<O extends DayOffer>(
  offers: readonly O[],
  usualCourtId?: string | null,
): (O & { choices: number })[] {
  const byStart = new Map<string, O[]>();
  for (const offer of offers) {
    const rivals = byStart.get(offer.starts_at);
    if (rivals) rivals.push(offer);
    else byStart.set(offer.starts_at, [offer]);
  }
  return [...byStart.values()].flatMap((rivals) => {
    const best = bestOffer(rivals, usualCourtId);
    return best ? { ...best, choices: rivals.length } : [];
  });
}

/** The lengths that some court of a filter takes on a day, shortest first. */
export function lengthsFor(catalog: Catalog, filter: OfferFilter, date: string): number[] {
  const lengths = resourcesFor(catalog, filter).flatMap((resource) =>
    resource.type === 'court' ? lengthsOf(catalog, resource, date) : [],
  );
  return [...new Set(lengths)].sort((a, b) => a - b);
}
