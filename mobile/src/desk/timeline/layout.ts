import {
  type Catalog,
  type DeskDay,
  HOUR,
  MINUTE,
  type ResourceType,
  SPORTS,
  SPORT_NAMES,
  type Span,
  type Sport,
  hoursOn,
  minutesIn,
  minutesOfDay,
  slotsOn,
} from '@sports-complex/contract';

export type Column = { id: string; name: string; type: ResourceType; sport: Sport | null };

export type ColumnFilter = 'all' | 'kiosk' | Sport;

/** The time that the timeline covers, in milliseconds, and how tall a minute is. */
export type Scale = { from: number; to: number; pixelsPerMinute: number };

export type Frame = { top: number; height: number };

const TOUCH_TARGET = 44;

/** What is in use, and whatever else has bookings that day: a past day keeps a court that has since gone. */
export function columnsOf({ courts, kiosks, resources }: Catalog, { bookings }: DeskDay): Column[] {
  const booked = new Map(bookings.map((booking) => [booking.resource_id, booking]));
  const gone = [...booked.values()]
    .filter(({ resource_id }) => !resources.has(resource_id))
    .map(({ resource_id, resource_name, resource_type, sport }) => ({
      id: resource_id,
      name: resource_name,
      type: resource_type,
      sport,
    }));
  const all = [...[...courts, ...kiosks].filter(({ id, active }) => active || booked.has(id)), ...gone];
  return (['court', 'kiosk'] as const).flatMap((type) => all.filter((column) => column.type === type));
}

export function passes(column: Column, filter: ColumnFilter): boolean {
  return filter === 'all' || filter === (column.sport ?? column.type);
}

export function filtersFor(columns: Column[]): { value: ColumnFilter; label: string }[] {
  return [
    { value: 'all' as const, label: 'All' },
    ...SPORTS.map((sport) => ({ value: sport, label: SPORT_NAMES[sport] })),
    { value: 'kiosk' as const, label: 'Kiosks' },
  ].filter(({ value }) => columns.some((column) => passes(column, value)));
}

/** The opening hours, stretched to hold every booking and kiosk period. Null when there is nothing to draw. */
export function scaleOf(catalog: Catalog, day: DeskDay, isWide: boolean): Scale | null {
  const periods = catalog.kiosks.some(({ active }) => active) ? slotsOn(catalog, 'kiosk', day.date) : [];
  const spans = [...(day.open ? [day.open, ...periods] : []), ...day.bookings];
  const [first] = spans.map(({ starts_at }) => starts_at).sort();
  const last = spans
    .map(({ ends_at }) => ends_at)
    .sort()
    .at(-1);
  if (!first || !last) return null;
  const slotMinutes = hoursOn(catalog, day.date)?.slot_minutes ?? 60;
  return {
    from: Date.parse(first) - (minutesOfDay(catalog.calendar.timeOf(first)) % 60) * MINUTE,
    to: Date.parse(last),
    // A mouse needs less room than a thumb, and the desk needs to see most of its day.
    pixelsPerMinute: isWide ? 1 : Math.max(1, TOUCH_TARGET / slotMinutes),
  };
}

export function yOf({ from, pixelsPerMinute }: Scale, millis: number): number {
  return Math.round(((millis - from) / MINUTE) * pixelsPerMinute);
}

export function frameOf(scale: Scale, span: Span): Frame {
  const top = yOf(scale, Math.max(scale.from, Date.parse(span.starts_at)));
  return { top, height: yOf(scale, Math.min(scale.to, Date.parse(span.ends_at))) - top };
}

export function hoursOf({ from, to }: Scale): number[] {
  return Array.from({ length: Math.ceil((to - from) / HOUR) }, (_, index) => from + index * HOUR);
}

/** The share of the courts' open time that is booked, from 0 to 100. */
export function fullnessOf(catalog: Catalog, day: DeskDay): number {
  const courts = columnsOf(catalog, day).filter(({ type }) => type === 'court').length;
  const open = day.open ? minutesIn(day.open) * courts : 0;
  const booked = day.bookings
    .filter(({ resource_type }) => resource_type === 'court')
    .reduce((sum, booking) => sum + minutesIn(booking), 0);
  return open > 0 ? Math.min(100, Math.round((100 * booked) / open)) : 0;
}
