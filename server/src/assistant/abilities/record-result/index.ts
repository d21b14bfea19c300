import {
  type Booking,
  DAY,
  MAX_SETS,
  MAX_SIDE_PLAYERS,
  RESULT_WINDOW,
  formatChoices,
  formatSets,
  scoreProblem,
  whyNoResult,
  winnerOf,
} from '@sports-complex/contract';
import { whyNotRecordable } from '../../../matches';
import type { Ability, Answer, Desk } from '../../ability';
import { askWhichBooking, focusOn, playedGames } from '../../answer/bookings';
import { matching } from '../../details/bookings';
import { askWhichPerson } from '../../details/people';
import { sportOf } from '../../details/places';
import { pastDates } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { names, namesOnly, valuesOf } from '../../understand';
import { deskCard, placeLabel, screenCard } from '../../wording/cards';
import { daysPhrase, describe, namesOf, sentences } from '../../wording/phrases';
import { CONFIRMING } from '../points-rules';
import { sidesOf } from './sides';

type Report = RequestOf<'record_result'>;

const SET_NAMES = ['first', 'second', 'third', '1st', '2nd', '3rd'];

/** The sides as they were told, with the booking's other players on whichever side is left for them. */
function seated(
  booking: Booking,
  me: string,
  partners: string[],
  opponents: string[],
): { side_a: string[]; side_b: string[] } {
  const rest = booking.players
    .map(({ id }) => id)
    .filter((id) => ![me, ...partners, ...opponents].includes(id));
  const isSingles = rest.length === 1 && opponents.length === 0;
  if (partners.length > 0 || isSingles)
    return { side_a: [me, ...partners], side_b: [...opponents, ...rest].slice(0, MAX_SIDE_PLAYERS) };
  return {
    side_a: opponents.length === MAX_SIDE_PLAYERS && rest.length === 1 ? [me, ...rest] : [me],
    side_b: opponents,
  };
}

async function answerFor(desk: Desk, booking: Booking, report: Report): Promise<Answer> {
  const { services, actor } = desk;
  const narrowed = (named: string[][]): string[][] =>
    named.map((ids) =>
      [ids.filter((id) => booking.players.some((player) => player.id === id)), ids].find(
        ({ length }) => length > 0,
      )!,
    );
  const [partners, opponents] = [narrowed(report.partners), narrowed(report.opponents)];
  const question = askWhichPerson(desk, [...partners, ...opponents]);
  if (question) return question;
  const isTold = partners.length < MAX_SIDE_PLAYERS && opponents.length <= MAX_SIDE_PLAYERS;
  const isSingles = booking.players.length === 2 && opponents.length === 0 && booking.guests.length === 0;
  const sides =
    isTold && !isSingles
      ? seated(booking, actor.id, partners.flat(), opponents.flat())
      : seated(booking, actor.id, [], []);
  const isBackwards =
    report.won !== null && report.won !== (winnerOf(report.sets) === 'a') && !scoreProblem(report.sets);
  const sets = report.sets.map(({ a, b }) => (isBackwards ? { a: b, b: a } : { a, b }));
  const isWhole = sets.length > 0 && sides.side_a.length === sides.side_b.length;
  const result = { booking_id: booking.id, ...sides, sets };
  const refusal = isWhole
    ? await whyNotRecordable(services, actor, { ...result, sport: booking.sport! })
    : sets.length > 0 && scoreProblem(sets);
  if (refusal) return { text: refusal, cards: [screenCard('record_result')] };

  const everyone = [...booking.players, ...desk.people];
  const named = (ids: string[]): string =>
    namesOf(ids.flatMap((id) => everyone.find((person) => person.id === id) ?? []));
  const undecided = booking.players
    .filter(({ id }) => ![...sides.side_a, ...sides.side_b].includes(id))
    .map(({ name }) => name);
  const outcome = sentences(
    winnerOf(sets) === 'a' ? 'A win' : 'A loss',
    sides.side_a.length > 1 && `with ${named(sides.side_a.slice(1))}`,
    sides.side_b.length > 0 && `against ${named(sides.side_b)}`,
  );
  const asksPartner = sides.side_a.length === 1 && undecided.length > 1;
  return {
    text: sentences(
      sets.length > 0
        ? `${outcome}, ready for you to check and send.`
        : `What was the score on ${describe(desk, booking)}?`,
      asksPartner && `Who was your partner: ${formatChoices(undecided)}?`,
    ),
    cards: [
      {
        type: 'record_result',
        label: sets.length > 0 ? `Record ${formatSets(sets, 'a')}` : 'Record a result',
        detail: placeLabel(desk, booking),
        ...result,
      },
    ],
    prompts: asksPartner ? undecided : [],
  };
}

export const recordResult: Ability<'record_result'> = {
  purpose: 'Offer a card to record the score of a match that the member played.',
  thread: 'ranking',
  isTask: true,
  weigh: (clause) => (names(clause, 'score') ? 2 : 1),
  follows: (clause) =>
    namesOnly(clause, 'person') ||
    (namesOnly(clause, 'day', 'sport', 'choice') && !(names(clause, 'day') && names(clause, 'sport'))),

  read(clause, { memory, about, today }) {
    const { partners, opponents, won } = sidesOf(clause);
    const sets = valuesOf(clause, 'score')
      .flat()
      .slice(0, MAX_SETS)
      .map(([a, b]) => ({ a, b }));
    const earlier = lastRequest(memory, 'record_result', 1);
    const last =
      earlier && earlier.sets.length > 0 && sets.length > 0 && names(clause, 'day', 'person')
        ? undefined
        : earlier;
    // A bare name answers "Who was your partner?"
    const namesPartner =
      last &&
      won === null &&
      sets.length === 0 &&
      partners.length === 0 &&
      opponents.length === 1 &&
      !last.opponents.flat().includes(opponents[0]![0]!);
    const isNamed = partners.length + opponents.length > 0 && !namesPartner;
    const spoken = inFocus(memory, 'dates', 1)?.filter((date) => date <= today);
    const corrected = clause.cues.find(({ cue }) => cue === 'ordinal_set');
    const [choice] = valuesOf(clause, 'choice');
    return request('record_result', {
      about: sets.length > 0 ? 'record' : about,
      which: {
        dates: names(clause, 'day')
          ? pastDates(clause.when, today)
          : (last?.which.dates ?? (isNamed ? [] : spoken)),
        sport: sportOf(clause) ?? last?.which.sport,
        booking_ids:
          choice === undefined
            ? last?.which.booking_ids
            : inFocus(memory, 'booking_ids', 1)?.slice(choice).slice(0, 1),
      },
      partners: namesPartner ? opponents : isNamed ? partners : last?.partners,
      opponents: isNamed && opponents.length > 0 ? opponents : last?.opponents,
      sets:
        last && corrected && sets.length === 1
          ? last.sets.toSpliced(SET_NAMES.indexOf(clause.words[corrected.from]!) % 3, 1, sets[0]!)
          : sets.length > 0
            ? sets
            : last?.sets,
      won: won ?? last?.won,
    });
  },

  async answer(desk, report) {
    if (report.about === 'dispute')
      return {
        text: `Results that wait for you to confirm or dispute are on Home, and you can withdraw one of your own while it is pending. ${CONFIRMING}`,
        cards: [screenCard('home'), deskCard(desk)],
      };
    const played = matching(desk, await playedGames(desk), report.which);
    const open = played.filter((game) => !game.match_id && !whyNoResult(game, desk.now));
    const named = [...report.partners, ...report.opponents];
    const withThem = matching(desk, open, { ...report.which, people: named });
    const [game, ...others] = withThem.length > 0 ? withThem : open;
    if (!game) {
      const done = report.which.dates.length > 0 && played.find(({ match_id }) => match_id);
      const none = `${sentences('You have no game', daysPhrase(desk, report.which.dates), 'that needs a result')}. A result belongs to a booking that you played in the last ${RESULT_WINDOW / DAY} days.`;
      return {
        text: done ? `${describe(desk, done)} already has a result.` : none,
        cards: [screenCard('record_result')],
      };
    }
    if (others.length > 0 && (named.length === 0 || withThem.length === 0)) {
      const question = askWhichBooking(desk, 'Which game was it?', [game, ...others]);
      return {
        ...question,
        cards: [screenCard('record_result')],
        prompts: ['The first one', 'The second one'],
      };
    }
    return { ...(await answerFor(desk, game, report)), focus: { ...focusOn(desk, [game]), booking_ids: [] } };
  },
};
