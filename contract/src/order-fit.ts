import type { Place } from './availability';
import { MINUTE, type Span, overlaps } from './calendar';
import type { Court } from './complex';
import type { Grid } from './grid-changes';
import { type Timetable, hoursOn, openSpan, perDay } from './slots';

/** The longest game on a court that has no lengths of its own. */
const PLAIN_LIMIT_MINUTES = 120;

/** What a member can book on a court that day, the usual length first. */
export function lengthsOf(timetable: Timetable, court: Court, date: string): number[] {
  if (court.lengths_minutes) return court.lengths_minutes;
  const slot = (hoursOn(timetable, date) ?? timetable.hours[0])?.slot_minutes ?? 60;
  return Array.from({ length: Math.floor(PLAIN_LIMIT_MINUTES / slot) }, (_, index) => (index + 1) * slot);
}

/** A booking that is being moved, and so is not in its own way. */
export type Moving = Place & { id: string };

/** What stands on a day: its grid, or the bookings and blocks themselves. */
export type Occupied = Grid | readonly (Place & { id: string })[];

/** The times that are taken on a court or kiosk. Null if a grid doesn't show it. */
export function takenOn(occupied: Occupied, resourceId: string, moving?: Moving): Span[] | null {
  if (!('slots' in occupied))
    return occupied.filter(({ id, resource_id }) => resource_id === resourceId && id !== moving?.id);
  const columns: readonly { id: string; statuses: string[] }[] =
    'courts' in occupied ? occupied.courts : occupied.kiosks;
  const statuses = columns.find(({ id }) => id === resourceId)?.statuses;
  if (!statuses) return null;
  const own = moving?.resource_id === resourceId ? moving : null;
  const afterSlots = ('courts' in occupied && occupied.after_slots) || [];
  return [
    ...occupied.slots.filter((slot, index) => statuses[index] !== 'free' && !(own && overlaps(own, slot))),
    ...[...occupied.blocks, ...afterSlots].filter(({ resource_id }) => resource_id === resourceId),
  ];
}

/** In milliseconds. */
const rulerOn = perDay((timetable: Timetable, date) => {
  const open = openSpan(timetable, date);
  const [opens, closes] = open ? [Date.parse(open.starts_at), Date.parse(open.ends_at)] : [0, 0];
  return { opens, closes, step: (hoursOn(timetable, date)?.slot_minutes ?? 60) * MINUTE };
});

type Fit = {
  obstacle: 'closing' | 'taken' | 'gap' | null;
  /** The time beside the game that is then too short for another. */
  wasted_minutes?: number;
};

/** How a game that starts on a slot, at a time in milliseconds, would lie in a court's day. */
export function fitterOf(
  timetable: Timetable,
  court: Court,
  { date, taken, now }: { date: string; taken: readonly Span[]; now: number },
): (start: number, minutes: number) => Fit {
  const { opens, closes, step } = rulerOn(timetable, date);
  const shortest = Math.min(...lengthsOf(timetable, court, date)) * MINUTE;
  const slotCount = Math.floor((closes - opens) / step);
  // One more than the slots where they stop short of closing: a long game can run into that rest.
  const isFree = new Array<boolean>(Math.max(0, Math.ceil((closes - opens) / step))).fill(true);
  for (const span of taken) {
    const [from, to] = [Date.parse(span.starts_at), Date.parse(span.ends_at)];
    if (to > opens && from < closes)
      isFree.fill(false, Math.max(0, Math.floor((from - opens) / step)), Math.ceil((to - opens) / step));
  }

  return (start, minutes) => {
    const end = start + minutes * MINUTE;
    if (end > closes) return { obstacle: 'closing' };
    const [first, next] = [Math.floor((start - opens) / step), Math.ceil((end - opens) / step)];
    for (let slot = first; slot < next; slot++) if (!isFree[slot]) return { obstacle: 'taken' };

    const front = isFree.lastIndexOf(false, first) + 1;
    const back = isFree.indexOf(false, next);
    const before = (first - front) * step;
    const after = next >= slotCount ? 0 : (back < 0 ? closes - opens : back * step) - next * step;
    const hasBegun = opens + front * step <= now;
    const wasted = (hasBegun || before >= shortest ? 0 : before) + (after >= shortest ? 0 : after);
    if (court.avoid_gaps && wasted > 0 && before > 0 && after > 0) return { obstacle: 'gap' };
    return { obstacle: null, wasted_minutes: wasted / MINUTE };
  };
}
