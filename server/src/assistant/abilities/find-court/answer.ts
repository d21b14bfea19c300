import {
  type ChatCard,
  MINUTE,
  SPORT_NAMES,
  type Sport,
  countOf,
  formatChoices,
  formatLength,
  formatSpan,
  isTooLateToBook,
  lastBookableDate,
  lengthsFor,
  lengthsOf,
  minutesIn,
  openSpan,
  toInstant,
} from '@sports-complex/contract';
import { findFreePlaces } from '../../../availability';
import { usualHabit, whyNotBookable } from '../../../bookings';
import type { Answer, Context, Desk } from '../../ability';
import { type Findings, findFitting, slotsWithin, understoodOf } from '../../answer/finding';
import { freeTogether } from '../../answer/picking';
import { askWhichPerson, membersOf } from '../../details/people';
import { courtsFor } from '../../details/places';
import type { CourtSearch } from '../../request';
import { deskCard, offerCard, screenCard } from '../../wording/cards';
import {
  capitalised,
  describe,
  money,
  namesOf,
  sentences,
  sportName,
  sportsOnOffer,
  whenPhrase,
} from '../../wording/phrases';
import { asUsual, atQuietest } from './habits';

const sportPrompts = (context: Context): string[] =>
  sportsOnOffer(context).map((sport) => SPORT_NAMES[sport]);

export const askForSport = (context: Context): Answer => ({
  text: 'Which sport would you like to play?',
  prompts: sportPrompts(context),
});

export function noSuchSport(context: Context, name: string): Answer {
  const sports = sportsOnOffer(context).map((sport) => ({ name: sportName(sport) }));
  return {
    text: sentences(
      `We don't have that sport: there are no ${name} courts.`,
      sports.length > 0 && `You can play ${namesOf(sports)} here.`,
    ),
    verdict: false,
    prompts: sportPrompts(context),
  };
}

export async function usualSport(desk: Desk): Promise<Sport | null> {
  const [only = null, ...others] = sportsOnOffer(desk);
  return others.length === 0 ? only : ((await usualHabit(desk.services, desk.actor.id))?.sport ?? null);
}

/** A watch over the time that was asked for on a day, long enough for a game. */
export function watchCards(
  context: Context,
  { sport, time, minutes }: CourtSearch,
  date: string,
): ChatCard[] {
  const { catalog, now } = context;
  const slots = slotsWithin(context, 'court', date, time).filter(
    (slot) => !isTooLateToBook(slot, now, false),
  );
  const [court] = courtsFor(context, { sport, resource_ids: null });
  if (!sport || !court || slots.length === 0 || date > lastBookableDate(catalog, now)) return [];
  const { starts_at } = slots[0]!;
  const gameEnd = toInstant(
    Date.parse(starts_at) + (minutes ?? lengthsOf(catalog, court, date)[0]!) * MINUTE,
  );
  const [ends_at = gameEnd] = [
    [gameEnd, slots.at(-1)!.ends_at].sort()[1]!,
    openSpan(catalog, date)!.ends_at,
  ].sort();
  const label = `Watch ${sportName(sport)}, ${formatSpan(catalog.calendar, { starts_at, ends_at })}`;
  return [{ type: 'watch_slot', label, sport, starts_at, ends_at }];
}

function noSuchCourt(context: Context, search: CourtSearch): Answer | null {
  const { sport, covered } = search;
  const ofSport = courtsFor(context, { sport, resource_ids: null });
  const kind = sport ? `${sportName(sport)} court` : 'court';
  if (ofSport.length === 0)
    return sport ? noSuchSport(context, sportName(sport)) : { text: "We don't have any courts to book yet." };
  if (ofSport.length < search.courts)
    return { text: `We have only ${countOf(ofSport.length, kind)}.`, prompts: ['Show me what is free'] };
  if (courtsFor(context, search).length > 0) return null;
  if (covered === null)
    return {
      text: `We don't have a court in use by that name. There are ${namesOf(ofSport)}.`,
      prompts: sportPrompts(context),
    };
  const fitting = courtsFor(context, { sport: null, resource_ids: null, covered });
  const cover = covered ? 'covered' : 'outdoors';
  return fitting.length > 0
    ? {
        text: `There is no such ${kind}: only ${namesOf(fitting)} ${fitting.length > 1 ? 'are' : 'is'} ${cover}.`,
        verdict: false,
        prompts: ['Show me what is free'],
      }
    : {
        text: `I don't know of a court that is ${cover}, but the desk will.`,
        cards: [deskCard(context)],
        prompts: ['Show me what is free'],
      };
}

/** With no length asked for, a shorter game is offered where the usual one doesn't fit. */
async function findCourts(desk: Desk, search: CourtSearch, shortest: number): Promise<Findings> {
  const resources = courtsFor(desk, search).filter(({ sport }) => !search.except.includes(sport));
  const resource_ids = resources.map(({ id }) => id);
  const order = search.dates.length === 0 && search.order === 'spread' ? 'soonest' : search.order;
  const find = (minutes: number | 'first_fit' | null): Promise<Findings> =>
    findFitting(
      desk,
      { ...search, minutes: search.minutes ?? shortest, order, resources, type: 'court' },
      async (dates) => {
        const places = await findFreePlaces(desk.services, { dates, resource_ids, minutes });
        return freeTogether(places, search.courts).filter(
          ({ starts_at }) => !search.skip.includes(starts_at),
        );
      },
    );
  const usual = await find(search.minutes);
  const other =
    usual.fits || search.minutes ? usual : await find(search.time?.kind === 'at' ? 'first_fit' : shortest);
  return other.fits && other !== usual
    ? { ...other, why: `Only ${formatLength(minutesIn(other.offers[0]!))} fits.` }
    : usual;
}

function headline(context: Context, search: CourtSearch, { offers }: Findings): string {
  const { sport, resource_ids, covered, courts, order } = search;
  const offered = [...new Set(offers.map(({ resource_name }) => resource_name))];
  const kind = sentences(covered && 'covered', sport && sportName(sport), 'court');
  const when = whenPhrase(context, search);
  if (search.about === 'quiet') return `It's quietest ${when}.`;
  if (order === 'cheapest')
    return sentences(`The cheapest ${kind}`, when, `costs ${money(context, offers[0]!.price_cents)}.`);
  if (courts > 1)
    return `${sentences(`${countOf(courts, kind)} are free together`, when)}. Each is a booking of its own.`;
  const subject = resource_ids ? formatChoices(offered) : `a ${kind}`;
  return search.dates.length > 0
    ? `${capitalised(subject)} is free ${when}.`
    : `These are the next free times for ${subject}.`;
}

function promptsFor(context: Context, search: CourtSearch, { hasOtherTimes }: Findings): string[] {
  const times = [
    hasOtherTimes && !search.time ? 'Other times' : 'Later',
    search.time ? 'Earlier' : 'In the evening',
    'The next day',
  ];
  return [
    ...(search.sport ? [] : sportPrompts(context)),
    ...(search.dates.length > 0 ? times : ['Tomorrow evening', 'This weekend']),
    'A longer game',
  ];
}

async function offer(desk: Desk, asked: CourtSearch): Promise<Answer> {
  const { catalog, services, actor } = desk;
  const lengths = lengthsFor(catalog, asked, asked.dates[0] ?? desk.today);
  const minutes =
    asked.minutes && (lengths.find((length) => length >= asked.minutes!) ?? lengths.at(-1) ?? null);
  const search = { ...asked, minutes };
  const findings = await findCourts(desk, search, lengths[0] ?? 0);
  const { offers, fits, why, takenOn } = findings;
  const players = membersOf(desk, search.people);
  const starts =
    search.time?.kind === 'at'
      ? search.dates.map((date) => catalog.calendar.instantOf(date, search.time!.from!))
      : [];
  const own = desk.bookings.find(
    (game) => game.sport && starts.some((start) => game.starts_at <= start && start < game.ends_at),
  );
  const isOwnCourt = own && search.resource_ids?.includes(own.resource_id);
  const watch = takenOn && !isOwnCourt && search.skip.length === 0 ? watchCards(desk, search, takenOn) : [];
  const refusal =
    offers[0] &&
    (await whyNotBookable(services, actor, { ...offers[0], player_ids: players.map(({ id }) => id) }));
  return {
    text: sentences(
      minutes !== asked.minutes &&
        `A game lasts ${formatChoices(lengths.map(formatLength))}${asked.minutes! > minutes! ? ' at most' : ''}.`,
      fits && !refusal && headline(desk, search, findings),
      fits &&
        search.priced &&
        search.order !== 'cheapest' &&
        `It costs ${formatChoices([...new Set(offers.map((one) => money(desk, one.price_cents)))])}.`,
      own && `You already have ${describe(desk, own)}.`,
      !fits && search.courts > 1 && `I looked for ${search.courts} courts together.`,
      !isOwnCourt && why,
      watch.length > 0 && 'Or watch yours, and hear when it frees up.',
      refusal,
    ),
    verdict: fits && !refusal && minutes === asked.minutes,
    cards: refusal
      ? [screenCard('bookings')]
      : [...offers.map((one) => offerCard(desk, one, players)), ...watch],
    prompts: refusal ? ['My bookings'] : promptsFor(desk, search, findings),
    settled: { ...search, about: 'search' },
    focus: {
      booking_ids: [],
      sport: search.sport ?? undefined,
      dates: search.dates,
      occasion: fits ? offers[0] : undefined,
    },
  };
}

export async function answerSearch(desk: Desk, asked: CourtSearch): Promise<Answer> {
  if (asked.about === 'usual') {
    const usual = await asUsual(desk, asked);
    const people = [...desk.people, ...(usual?.players.map((player) => ({ ...player, close: true })) ?? [])];
    const answer = await answerSearch({ ...desk, people }, usual?.search ?? { ...asked, about: 'search' });
    return usual ? answer : { ...answer, text: `I found no earlier game of yours to repeat. ${answer.text}` };
  }
  const missing = noSuchCourt(desk, asked);
  if (missing)
    return {
      ...missing,
      understood: understoodOf(asked),
      settled: { ...asked, resource_ids: null, covered: null, courts: 1 },
    };
  const isVague =
    asked.about === 'search' &&
    !asked.sport &&
    !asked.resource_ids &&
    !asked.covered &&
    asked.except.length + asked.dates.length === 0 &&
    asked.order === 'spread';
  const sport = isVague || (asked.courts > 1 && !asked.sport) ? await usualSport(desk) : asked.sport;
  if (isVague && !sport) return askForSport(desk);
  const search = asked.about === 'quiet' ? await atQuietest(desk, asked) : { ...asked, sport };
  return {
    ...(askWhichPerson(desk, search.people) ?? (await offer(desk, search))),
    understood: understoodOf(search),
  };
}
