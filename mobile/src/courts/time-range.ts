import { type OpeningHours, type Slot, minutesOfDay } from '@sports-complex/contract';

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
