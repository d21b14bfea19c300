import {
  type CourtGrid,
  type KioskGrid,
  type Place,
  type Slot,
  type SlotStatus,
  type Span,
  openSpan,
  slotsOn,
} from '@sports-complex/contract';
import type { Catalog, Resource } from '../complex';
import type { Db } from '../db/schema';
import { loadOccupancy } from './occupancy';

export type Day = {
  courts: CourtGrid;
  kiosks: KioskGrid;
  /** When its earliest hold lapses. */
  validUntil: number;
};

function wholeDayOf(resources: Resource[], spans: readonly Span[]): Place[] {
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return [];
  return resources.map(({ id }) => ({ resource_id: id, starts_at: first.starts_at, ends_at: last.ends_at }));
}

export async function loadDay(db: Db, catalog: Catalog, date: string, now: number): Promise<Day> {
  const courts = catalog.courts.filter(({ active }) => active);
  const kiosks = catalog.kiosks.filter(({ active }) => active);
  const slots = slotsOn(catalog, 'court', date);
  const open = openSpan(catalog, date);
  const periods = slotsOn(catalog, 'kiosk', date);
  const occupancy = await loadOccupancy(
    db,
    [...wholeDayOf(courts, open ? [open] : []), ...wholeDayOf(kiosks, periods)],
    now,
  );

  const statusesOf = (id: string, spans: Slot[]): SlotStatus[] =>
    spans.map((span) => occupancy.statusOf(id, span));
  const blocksOn = (resources: Resource[]): CourtGrid['blocks'] =>
    occupancy.occupants.flatMap(({ id, resource_id, starts_at, ends_at, series_id, reason }) =>
      series_id && reason && resources.some((resource) => resource.id === resource_id)
        ? [{ id, resource_id, starts_at, ends_at, series_id, reason }]
        : [],
    );
  const afterSlots = courts
    .flatMap(({ id }) => occupancy.on(id))
    .filter(({ status, starts_at }) => status !== 'blocked' && starts_at >= (slots.at(-1)?.ends_at ?? ''))
    .map(({ resource_id, starts_at, ends_at }) => ({ resource_id, starts_at, ends_at }));
  const { revision } = occupancy;
  return {
    courts: {
      date,
      revision,
      slots,
      blocks: blocksOn(courts),
      courts: courts.map(({ type, ...court }) => ({ ...court, statuses: statusesOf(court.id, slots) })),
      after_slots: afterSlots.length > 0 ? afterSlots : undefined,
    },
    kiosks: {
      date,
      revision,
      slots: periods,
      blocks: blocksOn(kiosks),
      kiosks: kiosks.map(({ type, sport, ...kiosk }) => ({
        ...kiosk,
        statuses: statusesOf(kiosk.id, periods),
      })),
    },
    validUntil: Math.min(
      ...occupancy.occupants.flatMap(({ hold_expires_at: end }) => (end ? Date.parse(end) : [])),
    ),
  };
}
