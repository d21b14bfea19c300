import {
  type DayOffer,
  type Resource,
  type ResourceType,
  type Span,
  type Understood,
  WEEKDAY_NAMES,
  bookableDates,
  contains,
  daysBetween,
  formatDate,
  formatDaysAhead,
  formatTimes,
  isTooLateToBook,
  lastBookableDate,
  minutesIn,
  openSpan,
  openingDateOf,
  overlaps,
  shiftDate,
  slotsOn,
  weekdayOf,
} from '@sports-complex/contract';
import type { Context, Desk } from '../ability';
import { distanceFrom, minutesIntoDay } from '../details/times';
import type { CourtSearch, TimeWindow } from '../request';
import { sentences } from '../wording/phrases';
import { closuresOn } from './closures';
import { nearestPlaces, pickPlaces } from './picking';

/** The same hour a day away is as near as this many minutes away on the same day. */
const MINUTES_PER_DAY_AWAY = 150;
/** Days are read in batches, nearest first, so that most searches read only a few grids. */
const BATCH_DAYS = 4;
const MAX_DAYS_READ = 32;

type Wish = Pick<CourtSearch, 'dates' | 'time' | 'order'> & {
  type: ResourceType;
  /** The courts or kiosks that would do. */
  resources: Resource[];
  minutes?: number | null;
  preferred_court?: string | null;
};
type DatedSlot = Span & { date: string; time: string };

/** Why nothing fits on a day. */
type Obstacle = { date: string; kind: 'closed' | 'taken' | 'other'; sentence: string };

export type Findings = {
  offers: DayOffer[];
  /** If not, the offers are the nearest that there are. */
  fits: boolean;
  hasOtherTimes: boolean;
  /** What stands in the way, in words. */
  why: string;
  /** The first day on which others' bookings do. */
  takenOn?: string;
};

export function understoodOf(
  search: Pick<CourtSearch, 'dates' | 'time'> & Partial<Pick<CourtSearch, 'sport' | 'minutes'>>,
): Understood {
  return {
    sport: search.sport ?? null,
    dates: search.dates.length > 0 ? search.dates : null,
    from: search.time?.from ?? null,
    to: search.time?.to ?? null,
    minutes: search.minutes ?? null,
  };
}

/** A kiosk's period need only overlap the window; a court's slot must lie inside it. */
function missBy({ catalog }: Context, { type, time }: Pick<Wish, 'type' | 'time'>, slot: DatedSlot): number {
  if (type === 'court' || !time) return distanceFrom(catalog, time, slot);
  const start = minutesIntoDay(catalog, slot.date, slot.time);
  const [from, to] = [time.from, time.to].map((end) =>
    end ? minutesIntoDay(catalog, slot.date, end) : null,
  );
  const latestStart = time.kind === 'at' ? (from ?? 0) : (to ?? Infinity) - 1;
  return Math.max(0, (from ?? 0) + 1 - (start + minutesIn(slot)), start - latestStart);
}

export function slotsWithin(
  context: Context,
  type: ResourceType,
  date: string,
  time: TimeWindow | null,
): DatedSlot[] {
  const slots = slotsOn(context.catalog, type, date).map((slot) => ({ ...slot, date }));
  return slots.filter((slot) => missBy(context, { type, time }, slot) === 0);
}

async function obstacleOn(desk: Desk, wish: Wish, date: string): Promise<Obstacle> {
  const { catalog, now } = desk;
  const because = (kind: Obstacle['kind'], sentence: string): Obstacle => ({ date, kind, sentence });
  const open = openSpan(catalog, date);
  if (date < openingDateOf(catalog, now)) return because('other', 'That time has already passed.');
  if (date > lastBookableDate(catalog, now)) {
    const [last, opens] = [lastBookableDate(catalog, now), shiftDate(date, -catalog.rules.days_ahead)];
    return because(
      'closed',
      `That's too far ahead: bookings open ${formatDaysAhead(catalog.rules)}, so up to ${formatDate(last)} for now, and ${formatDate(date)} opens on ${formatDate(opens)}.`,
    );
  }
  if (!open) return because('closed', `We're closed on ${WEEKDAY_NAMES[weekdayOf(date)]}s.`);
  const outside = because(
    'other',
    `We're closed for some or all of that time: opening hours on ${formatDate(date)} are ${formatTimes(catalog.calendar, open)}.`,
  );
  const slots = slotsWithin(desk, wish.type, date, null);
  const fitting = slotsWithin(desk, wish.type, date, wish.time);
  const coming = fitting.filter((slot) => !isTooLateToBook(slot, now, false));
  const closures = (await closuresOn(desk, date, wish.resources)).filter(
    (closure) =>
      closure.isAllDay ||
      coming.some(
        (slot) =>
          overlaps(slot, closure) ||
          (minutesIn({ ...slot, ends_at: closure.starts_at }) < (wish.minutes ?? 0) &&
            slot.starts_at < closure.ends_at),
      ),
  );
  if (closures.length > 0) {
    const isAll = closures.some(
      (closure) => closure.isWhole && coming.every((slot) => closure.isAllDay || contains(closure, slot)),
    );
    return because(
      'closed',
      sentences(...closures.map(({ sentence }) => sentence), !isAll && 'Nothing else fits then.'),
    );
  }
  if (fitting.length === 0) {
    const isBetween = slots.some((slot) => missBy(desk, wish, slot) < minutesIn(slot));
    return isBetween
      ? because('other', `No ${wish.type === 'court' ? 'slot' : 'kiosk period'} starts at exactly that time.`)
      : outside;
  }
  if (coming.length === 0) return because('other', 'That time has already passed.');
  if (coming.every(({ starts_at }) => minutesIn({ starts_at, ends_at: open.ends_at }) < (wish.minutes ?? 0)))
    return outside;
  const isLong = (wish.minutes ?? 0) > minutesIn(coming[0]!);
  return because('taken', `Nothing is free then: it is ${isLong ? 'partly or ' : ''}fully booked.`);
}

async function firstFound(
  dates: string[],
  look: (dates: string[]) => Promise<DayOffer[]>,
): Promise<DayOffer[]> {
  for (let start = 0; start < Math.min(dates.length, MAX_DAYS_READ); start += BATCH_DAYS) {
    const places = await look(dates.slice(start, start + BATCH_DAYS));
    if (places.length > 0) return places;
  }
  return [];
}

/** The best few free places that fit a wish; or else why none does, and the nearest that there are. */
export async function findFitting(
  desk: Desk,
  wish: Wish,
  freeOn: (dates: string[]) => Promise<DayOffer[]>,
): Promise<Findings> {
  const bookable = bookableDates(desk.catalog, desk.now);
  const fittingOn = async (dates: string[]): Promise<DayOffer[]> =>
    (await freeOn(dates)).filter((place) => missBy(desk, wish, place) === 0);
  const fitting = await (wish.dates.length > 0 ? fittingOn(wish.dates) : firstFound(bookable, fittingOn));
  const emptyDays = wish.dates.filter((date) => !fitting.some((place) => place.date === date));
  const obstacles = await Promise.all(
    emptyDays.slice(0, BATCH_DAYS).map((date) => obstacleOn(desk, wish, date)),
  );
  const worded = (some: Obstacle[]): string =>
    sentences(...new Map(some.toReversed().map(({ kind, sentence }) => [kind, sentence])).values());

  if (fitting.length > 0) {
    const offers = pickPlaces(fitting, wish.order, wish.preferred_court);
    const [date = desk.today, second] = wish.dates;
    const wanted = slotsWithin(desk, wish.type, date, wish.time);
    const closures = second || emptyDays.length > 0 ? [] : await closuresOn(desk, date, wish.resources);
    const partly = closures.filter(
      (closure) => closure.isWhole && wanted.some((slot) => overlaps(slot, closure)),
    );
    const closed = wish.dates.length < BATCH_DAYS ? obstacles.filter(({ kind }) => kind === 'closed') : [];
    return {
      offers,
      fits: true,
      hasOtherTimes: fitting.some((place) => !offers.some(({ starts_at }) => starts_at === place.starts_at)),
      why: sentences(worded(closed), ...partly.map(({ sentence }) => sentence)),
    };
  }

  const wanted = wish.dates.length > 0 ? wish.dates : [desk.today];
  const daysAway = (date: string): number =>
    Math.min(...wanted.map((other) => Math.abs(daysBetween(date, other))));
  const nearby = await firstFound(
    bookable.toSorted((a, b) => daysAway(a) - daysAway(b)),
    freeOn,
  );
  const remoteness = (place: DayOffer): number =>
    daysAway(place.date) * MINUTES_PER_DAY_AWAY + missBy(desk, wish, place);
  const offers = nearestPlaces(nearby, remoteness, wish.preferred_court);
  const rest = offers.length > 0 ? 'These are the nearest free times.' : 'I found no other free time.';
  const takenOn = obstacles.find(({ kind }) => kind === 'taken')?.date;
  return { offers, fits: false, hasOtherTimes: false, why: sentences(worded(obstacles), rest), takenOn };
}
