import {
  type Booking,
  MAX_BOOKING_MINUTES,
  type Offer,
  type Span,
  type Understood,
  isTooLateToBook,
  lastBookableDate,
} from '@sports-complex/contract';
import { findFreePlaces } from '../../availability';
import { usualHabit, whyNotBookable } from '../../bookings';
import { type CourtSearch, type KioskSearch, type RequestOf, courtSearch } from '../request';
import { sportName, sportsOnOffer } from '../wording/phrases';
import {
  ASK_WHEN_TO_WATCH,
  askForSport,
  missingSport,
  wordCourts,
  wordKiosks,
  wordNoSuchCourt,
  wordTooFewCourts,
  wordWatch,
} from '../wording/searches';
import type { Answer, Desk } from './answer';
import { findFitting, slotsWithin } from './finding';
import { freeTogether } from './picking';
import { upcomingBookings } from './upcoming';

const MAX_WATCH_CARDS = 3;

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

/** The court limit refuses every card alike, but the kiosk limit only those of one day. */
async function refusalOf({ services, actor }: Desk, offers: Offer[]): Promise<string | null> {
  for (const offer of offers[0]?.sport ? offers.slice(0, 1) : offers) {
    const refusal = await whyNotBookable(services, actor, offer);
    if (refusal) return refusal;
  }
  return null;
}

function watchableSpan(desk: Desk, { time, minutes }: CourtSearch, date: string): Span[] {
  if (date > lastBookableDate(desk.catalog, desk.now)) return [];
  const slots = slotsWithin(desk, 'court', date, time).filter(
    (slot) => !isTooLateToBook(slot, desk.now, false),
  );
  const [first, last] = [slots[0], slots.at(-1)];
  if (!first || !last) return [];
  const wantedEnd = Date.parse(first.starts_at) + (minutes ?? 0) * 60_000;
  const end = slotsWithin(desk, 'court', date, null).find(
    ({ ends_at }) => ends_at >= last.ends_at && Date.parse(ends_at) >= wantedEnd,
  );
  return [{ starts_at: first.starts_at, ends_at: (end ?? last).ends_at }];
}

async function ownBookingAt(
  { services, actor, catalog }: Desk,
  { dates, time }: CourtSearch,
): Promise<Booking | undefined> {
  if (time?.kind !== 'at' || !time.from) return undefined;
  const starts = dates.map((date) => catalog.calendar.instantOf(date, time.from ?? ''));
  return (await upcomingBookings(services, actor.id)).find(
    ({ sport, starts_at, ends_at }) => sport && starts.some((start) => starts_at <= start && start < ends_at),
  );
}

async function usualSport({ services, actor, catalog }: Desk): Promise<CourtSearch['sport']> {
  const [only = null, ...others] = sportsOnOffer(catalog);
  return others.length === 0 ? only : ((await usualHabit(services, actor.id))?.sport ?? null);
}

function noSuchCourt(desk: Desk, { sport, resource_ids, courts }: CourtSearch): Answer | null {
  const sports = sportsOnOffer(desk.catalog);
  if (sports.length === 0) return wordNoSuchCourt(desk, 'any courts to book yet');
  if (sport && !sports.includes(sport)) return wordNoSuchCourt(desk, missingSport(sportName(sport)));
  const count = desk.catalog.courts.filter(
    (court) => court.active && (!sport || court.sport === sport),
  ).length;
  if (count < courts) return wordTooFewCourts(count, sport);
  const isInUse = (id: string): boolean => desk.catalog.resources.get(id)?.active ?? false;
  return resource_ids && !resource_ids.some(isInUse)
    ? wordNoSuchCourt(desk, 'a court in use by that name')
    : null;
}

export async function answerCourtSearch(desk: Desk, asked: CourtSearch): Promise<Answer> {
  const missing = noSuchCourt(desk, asked);
  if (missing)
    return {
      ...missing,
      understood: understoodOf(asked),
      settled: { ...asked, resource_ids: null, courts: 1 },
    };
  const isVague =
    !asked.sport &&
    !asked.resource_ids &&
    asked.except.length === 0 &&
    asked.dates.length === 0 &&
    asked.order === 'spread';
  const sport = isVague ? await usualSport(desk) : asked.sport;
  if (isVague && !sport) return askForSport(desk);

  const longest = Math.min(
    ...desk.catalog.hours.map(
      ({ slot_minutes }) => MAX_BOOKING_MINUTES - (MAX_BOOKING_MINUTES % slot_minutes),
    ),
  );
  const isShortened = (asked.minutes ?? 0) > longest;
  const search = { ...asked, sport, minutes: isShortened ? longest : asked.minutes };
  const order = search.dates.length === 0 && search.order === 'spread' ? 'soonest' : search.order;
  const findings = await findFitting(desk, { ...search, order, type: 'court' }, async (dates) => {
    const resource_ids = search.resource_ids ?? undefined;
    const places = await findFreePlaces(desk.services, {
      type: 'court',
      dates,
      sport,
      resource_ids,
      minutes: search.minutes,
    });
    return freeTogether(places, search.courts).filter(
      (place) => !search.skip.includes(place.starts_at) && !search.except.some((one) => one === place.sport),
    );
  });
  const taken = findings.obstacles.find(({ reason }) => reason === 'taken');
  const [watch = null] =
    taken && sport && search.skip.length === 0 ? watchableSpan(desk, search, taken.date) : [];
  const refusal = await refusalOf(desk, findings.offers);
  const own = await ownBookingAt(desk, search);
  return {
    ...wordCourts(
      desk,
      { ...search, order },
      {
        ...findings,
        obstacles: own && search.resource_ids?.includes(own.resource_id) ? [] : findings.obstacles,
        refusal,
        own,
        watch: own ? null : watch,
        isShortened,
        isUsualSport: isVague,
      },
    ),
    understood: understoodOf({ ...asked, sport }),
    settled: search,
  };
}

export async function answerKioskSearch(desk: Desk, search: KioskSearch): Promise<Answer> {
  const kiosks = desk.catalog.kiosks.filter(({ active }) => active);
  const bigEnough = kiosks.filter(({ capacity }) => capacity >= (search.people ?? 0)).map(({ id }) => id);
  const named = bigEnough.filter((id) => search.resource_ids?.includes(id));
  const order = search.dates.length === 0 && search.order === 'spread' ? 'soonest' : search.order;
  const findings = await findFitting(desk, { ...search, order, type: 'kiosk' }, (dates) =>
    findFreePlaces(desk.services, {
      type: 'kiosk',
      dates,
      resource_ids: named.length > 0 ? named : bigEnough,
    }),
  );
  const largest = Math.max(0, ...kiosks.map(({ capacity }) => capacity));
  const refusal = await refusalOf(desk, findings.offers);
  return { ...wordKiosks(desk, search, { ...findings, refusal, largest }), understood: understoodOf(search) };
}

export async function answerWatch(desk: Desk, request: RequestOf<'watch_slot'>): Promise<Answer> {
  const sport = request.sport ?? (await usualSport(desk));
  if (!sport) return askForSport(desk);
  const settled = { ...request, sport };
  if (request.dates.length === 0) return { ...ASK_WHEN_TO_WATCH, settled };
  const search = { ...courtSearch.parse({ ...request, intent: 'find_court' }), sport };
  const spans = search.dates.flatMap((date) => watchableSpan(desk, search, date)).slice(0, MAX_WATCH_CARDS);
  if (spans.length === 0 || noSuchCourt(desk, search)) return answerCourtSearch(desk, search);
  const free = await findFitting(desk, { ...search, type: 'court' }, (dates) =>
    findFreePlaces(desk.services, { type: 'court', dates, sport }),
  );
  const offers = free.isNearest || (await refusalOf(desk, free.offers)) ? [] : free.offers.slice(0, 2);
  return { ...wordWatch(desk, search, spans, offers), understood: understoodOf(search), settled };
}
