import {
  type ResourceType,
  type Span,
  bookableDates,
  daysBetween,
  isTooLateToBook,
  lastBookableDate,
  minutesIn,
  slotsOn,
} from '@sports-complex/contract';
import type { FreePlace } from '../../availability';
import type { CourtSearch, TimeWindow } from '../request';
import { distanceFrom, minutesIntoDay } from '../time-window';
import type { Findings, Obstacle } from '../wording/findings';
import type { Desk } from './answer';
import { nearestPlaces, pickPlaces } from './picking';

/** The same hour a day away is as near as this many minutes away on the same day. */
const MINUTES_PER_DAY_AWAY = 150;
/** Days are read in batches, nearest first, so that most searches read only a few grids. */
const BATCH_DAYS = 4;

type Wish = Pick<CourtSearch, 'dates' | 'time' | 'order'> & { type: ResourceType; minutes?: number | null };
type DatedSlot = Span & { date: string; time: string };

/** A kiosk's period need only overlap the window; a court's slot must lie inside it. */
function missBy({ catalog }: Desk, { type, time }: Pick<Wish, 'type' | 'time'>, slot: DatedSlot): number {
  if (type === 'court' || !time) return distanceFrom(catalog, time, slot);
  const start = minutesIntoDay(catalog, slot.date, slot.time);
  const [from, to] = [time.from, time.to].map((end) =>
    end ? minutesIntoDay(catalog, slot.date, end) : null,
  );
  const latestStart = time.kind === 'at' ? (from ?? 0) : (to ?? Infinity) - 1;
  return Math.max(0, (from ?? 0) + 1 - (start + minutesIn(slot)), start - latestStart);
}

export function slotsWithin(
  desk: Desk,
  type: ResourceType,
  date: string,
  time: TimeWindow | null,
): DatedSlot[] {
  const slots = slotsOn(desk.catalog, type, date).map((slot) => ({ ...slot, date }));
  return slots.filter((slot) => missBy(desk, { type, time }, slot) === 0);
}

function obstacleOn(desk: Desk, wish: Wish, date: string): Obstacle['reason'] {
  const { catalog, now } = desk;
  if (date < desk.today && !bookableDates(catalog, now).includes(date)) return 'past';
  if (date > lastBookableDate(catalog, now)) return 'too_far';
  const slots = slotsWithin(desk, wish.type, date, null);
  const closing = slots.at(-1)?.ends_at;
  if (!closing) return 'closed';
  const fitting = slotsWithin(desk, wish.type, date, wish.time);
  if (fitting.length === 0) {
    const isBetween = slots.some((slot) => missBy(desk, wish, slot) < minutesIn(slot));
    return isBetween ? 'between_slots' : 'outside_hours';
  }
  const coming = fitting.filter((slot) => !isTooLateToBook(slot, now, false));
  if (coming.length === 0) return 'past';
  const hasRoom = coming.some(
    ({ starts_at }) => minutesIn({ starts_at, ends_at: closing }) >= (wish.minutes ?? 0),
  );
  return hasRoom ? 'taken' : 'outside_hours';
}

async function firstFound(
  dates: string[],
  look: (dates: string[]) => Promise<FreePlace[]>,
): Promise<FreePlace[]> {
  for (let start = 0; start < dates.length; start += BATCH_DAYS) {
    const places = await look(dates.slice(start, start + BATCH_DAYS));
    if (places.length > 0) return places;
  }
  return [];
}

/** The best few free places that fit a wish; or else why none does, and the nearest that there are. */
export async function findFitting(
  desk: Desk,
  wish: Wish,
  freeOn: (dates: string[]) => Promise<FreePlace[]>,
): Promise<Omit<Findings, 'refusal'>> {
  const bookable = bookableDates(desk.catalog, desk.now);
  const fittingOn = async (dates: string[]): Promise<FreePlace[]> =>
    (await freeOn(dates)).filter((place) => missBy(desk, wish, place) === 0);
  const fitting = await (wish.dates.length > 0 ? fittingOn(wish.dates) : firstFound(bookable, fittingOn));
  const isLong =
    wish.type === 'court' &&
    desk.catalog.hours.some(({ slot_minutes }) => (wish.minutes ?? 0) > slot_minutes);
  const obstacles = wish.dates
    .filter((date) => !fitting.some((place) => place.date === date))
    .map((date) => ({ date, reason: obstacleOn(desk, wish, date), isLong }));
  if (fitting.length > 0) {
    const worthSaying = obstacles.filter(({ reason }) => reason === 'closed' || reason === 'too_far');
    const offers = pickPlaces(fitting, wish.order);
    return {
      offers,
      hasOtherTimes: fitting.some((place) => !offers.some(({ starts_at }) => starts_at === place.starts_at)),
      isNearest: false,
      obstacles: wish.dates.length < 4 ? worthSaying : [],
    };
  }

  const wanted = wish.dates.length > 0 ? wish.dates : [desk.today];
  const daysAway = (date: string): number =>
    Math.min(...wanted.map((other) => Math.abs(daysBetween(date, other))));
  const nearby = await firstFound(
    bookable.toSorted((a, b) => daysAway(a) - daysAway(b)),
    freeOn,
  );
  const offers = nearestPlaces(
    nearby,
    (place) => daysAway(place.date) * MINUTES_PER_DAY_AWAY + missBy(desk, wish, place),
  );
  return { offers, hasOtherTimes: false, isNearest: true, obstacles };
}
