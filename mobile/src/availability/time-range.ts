import {
  type OpeningHours,
  type Slot,
  type Span,
  type Timetable,
  minutesOfDay,
  openSpan,
  slotsOn,
} from '@sports-complex/contract';

/** Whole hours of the opening day. They pass 24 where the complex closes after midnight. */
export type TimeRange = { from: number; to: number };

export function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

export function formatRange(range: TimeRange | null): string {
  return range ? `${formatHour(range.from)}–${formatHour(range.to)}` : 'Any time';
}

/** From the week's earliest opening to its latest closing. */
export function widestRange(week: readonly OpeningHours[]): TimeRange {
  if (week.length === 0) return { from: 0, to: 24 };
  const closings = week.map(({ opens, closes }) => minutesOfDay(closes) / 60 + (closes <= opens ? 24 : 0));
  return {
    from: Math.floor(Math.min(...week.map(({ opens }) => minutesOfDay(opens) / 60))),
    to: Math.ceil(Math.max(...closings)),
  };
}

export function partsOfDay({ from, to }: TimeRange): { name: string; range: TimeRange }[] {
  return [
    { name: 'Morning', range: { from, to: Math.min(to, 12) } },
    { name: 'Afternoon', range: { from: Math.max(from, 12), to: Math.min(to, 17) } },
    { name: 'Evening', range: { from: Math.max(from, 17), to } },
  ].filter(({ range }) => range.from < range.to);
}

/** A day's slots that start inside the range. */
export function slotsInRange(slots: Slot[], range: TimeRange | null): Slot[] {
  const opens = slots[0]?.time ?? '';
  return slots.filter(({ time }) => {
    const hour = minutesOfDay(time) / 60 + (time < opens ? 24 : 0);
    return !range || (range.from <= hour && hour < range.to);
  });
}

export type DayPart = Span & { name: string };

/** A day's morning, afternoon and evening, as far as it is open in them. */
export function partsOn(timetable: Timetable, date: string): DayPart[] {
  const slots = slotsOn(timetable, 'court', date);
  const closing = openSpan(timetable, date)?.ends_at ?? '';
  const starts = partsOfDay({ from: 0, to: 48 }).flatMap(({ name, range }) => {
    const [first] = slotsInRange(slots, range);
    return first ? { name, starts_at: first.starts_at } : [];
  });
  return starts.map((part, index) => ({ ...part, ends_at: starts[index + 1]?.starts_at ?? closing }));
}
