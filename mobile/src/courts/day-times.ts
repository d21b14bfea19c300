import {
  type Booking,
  type Catalog,
  type CourtGrid,
  type DayOffer,
  bestOfferPerStart,
  offersOn,
  overlaps,
  rateAt,
  resourcesFor,
  weekdayOf,
} from '@sports-complex/contract';
import { type DayPart, partsOn, slotsInRange } from '@/availability';
import type { Filters } from './filters';

export type Time = {
  /** On the best court. */
  offer: DayOffer;
  /** Of the price row in which it starts. */
  label: string | null;
  isDearer: boolean;
  /** Every other court is taken. */
  isLast: boolean;
};

type TimesSection = {
  part: DayPart;
  title: string;
  times: Time[];
  hasTaken: boolean;
  /** To show if it has no times. */
  whyNone: string;
};

type Asker = { now: number; usualCourtIds?: string[]; moving?: Booking };

/** "Evening", "Evening · Peak", "Morning · Peak from 09:00" */
function titleOf({ name }: DayPart, times: Time[]): string {
  const first = times.find(({ label }) => label);
  if (!first) return name;
  const after = times.slice(times.indexOf(first)).find(({ label }) => label !== first.label);
  const from = first === times[0] ? '' : ` from ${first.offer.time}`;
  return `${name} · ${first.label}${from}${after ? ` before ${after.offer.time}` : ''}`;
}

/** Time that no booking takes is closed, not booked. */
function whyNoneIn(grid: CourtGrid, courtIds: string[], part: DayPart): string {
  const isBooked = grid.courts
    .filter(({ id }) => courtIds.includes(id))
    .some(({ statuses }) =>
      grid.slots.some(
        (slot, row) => overlaps(slot, part) && (statuses[row] === 'booked' || statuses[row] === 'held'),
      ),
    );
  const block = grid.blocks.find((other) => courtIds.includes(other.resource_id) && overlaps(other, part));
  if (!block) return 'Fully booked';
  if (isBooked) return 'No court is free';
  return block.reason ? `Closed: ${block.reason}` : 'Closed';
}

/** The starts at which a game fits on some court, by part of the day. Parts that are over are left out. */
export function dayTimes(
  catalog: Catalog,
  grid: CourtGrid,
  filters: Filters,
  { now, usualCourtIds, moving }: Asker,
): TimesSection[] {
  const search = { ...filters, date: grid.date, now, moving };
  const courts = resourcesFor(catalog, search).filter((court) => court.type === 'court');
  const usualId = moving?.resource_id ?? courts.find(({ id }) => usualCourtIds?.includes(id))?.id;
  const starts = new Set(slotsInRange(grid.slots, filters.range).map(({ starts_at }) => starts_at));
  const isAsNow = (offer: DayOffer): boolean =>
    offer.resource_id === moving?.resource_id &&
    offer.starts_at === moving.starts_at &&
    offer.ends_at === moving.ends_at;

  const offers = offersOn(catalog, grid, search).filter(
    (offer) => starts.has(offer.starts_at) && !isAsNow(offer),
  );
  const times = bestOfferPerStart(offers, usualId).flatMap((offer): Time[] => {
    const court = courts.find(({ id }) => id === offer.resource_id);
    if (!court) return [];
    const { label, price_per_hour_cents } = rateAt(catalog.prices, court, weekdayOf(grid.date), offer.time);
    const isDearer = price_per_hour_cents > court.price_per_hour_cents;
    return [{ offer, label, isDearer, isLast: offer.choices === 1 && courts.length > 1 }];
  });
  // Any one court that takes this length shows what an empty day would offer.
  const possible = courts.reduce<DayOffer[]>(
    (found, { id }) => (found.length > 0 ? found : offersOn(catalog, [], { ...search, resource_ids: [id] })),
    [],
  );

  return partsOn(catalog, grid.date).flatMap((part) => {
    const isInPart = ({ starts_at }: DayOffer): boolean =>
      starts.has(starts_at) && part.starts_at <= starts_at && starts_at < part.ends_at;
    const own = times.filter(({ offer }) => isInPart(offer));
    const count = possible.filter(isInPart).length;
    if (count === 0) return [];
    const whyNone =
      own.length > 0
        ? ''
        : whyNoneIn(
            grid,
            courts.map(({ id }) => id),
            part,
          );
    return { part, title: titleOf(part, own), times: own, hasTaken: own.length < count, whyNone };
  });
}
