import {
  type Match,
  countOf,
  formatDate,
  formatSets,
  otherSide,
  playersOn,
  shiftDate,
  sideOf,
  whyNoResult,
} from '@sports-complex/contract';
import { listMatches } from '../../../matches';
import type { Ability, Context } from '../../ability';
import { focusOn, playedGames } from '../../answer/bookings';
import { matching } from '../../details/bookings';
import { askWhichPerson, membersOf, peopleMeant } from '../../details/people';
import { sportOf } from '../../details/places';
import { pastDates } from '../../details/times';
import { inFocus } from '../../dialogue/memory';
import { ANY_BOOKING, request } from '../../request';
import { names, namesOnly } from '../../understand';
import { screenCard } from '../../wording/cards';
import { daysPhrase, describe, namesOf, sentences } from '../../wording/phrases';

const HISTORY_LENGTH = 100;
const MAX_WORDED = 3;

function wordMatch({ actor, catalog }: Context, match: Match): string {
  const own = sideOf(match, actor.id)!;
  const named = (ids: string[]): string =>
    namesOf(match.players.filter(({ id }) => ids.includes(id) && id !== actor.id));
  const partner = named(playersOn(match, own));
  return `${sentences(
    `On ${formatDate(catalog.calendar.dateOf(match.played_at))} you`,
    partner && `and ${partner}`,
    `${match.winner === own ? 'won' : 'lost'} ${formatSets(match.sets, own)} against ${named(playersOn(match, otherSide(own)))}`,
    match.status !== 'confirmed' && `(${match.status})`,
  )}.`;
}

function headToHead({ actor }: Context, matches: Match[], other: { id: string; name: string }): string {
  const record = (areTogether: boolean): string | false => {
    const some = matches.filter(
      (match) =>
        match.status === 'confirmed' && (sideOf(match, actor.id) === sideOf(match, other.id)) === areTogether,
    );
    const wins = some.filter((match) => match.winner === sideOf(match, actor.id)).length;
    return (
      some.length > 0 &&
      `${areTogether ? 'With' : 'Against'} ${other.name} you have ${countOf(wins, 'win')} and ${countOf(some.length - wins, 'loss', 'losses')}.`
    );
  };
  return sentences(record(false), record(true));
}

export const results: Ability<'results'> = {
  purpose: "The member's past scores, and their record against someone.",
  thread: 'ranking',
  follows: (clause) => namesOnly(clause, 'person'),

  read(clause, reading) {
    const spoken = inFocus(reading.memory, 'dates', 1)?.filter((date) => date <= reading.today);
    const dates = names(clause, 'day', 'person') ? pastDates(clause.when, reading.today) : spoken;
    // "Two weeks ago" is some day of that week.
    const isRough = clause.words.includes('ago') && clause.words.some((word) => word.startsWith('week'));
    return request('results', {
      dates: isRough
        ? dates?.flatMap((date) => [-3, -2, -1, 0, 1, 2, 3].map((days) => shiftDate(date, days)))
        : dates,
      sport: sportOf(clause),
      people: peopleMeant(clause, reading),
    });
  },

  async answer(desk, { dates, sport, people }) {
    const { services, actor, catalog, now } = desk;
    const question = askWhichPerson(desk, people);
    if (question) return question;
    const search = {
      player_ids: [actor.id, ...people.flat()],
      sport: sport ?? undefined,
      limit: HISTORY_LENGTH,
    };
    const [{ items }, played] = await Promise.all([
      listMatches(services, actor, { ...search, statuses: ['confirmed', 'pending', 'disputed'] }),
      playedGames(desk),
    ]);
    const matches = items.filter(
      ({ played_at }) => dates.length === 0 || dates.includes(catalog.calendar.dateOf(played_at)),
    );
    const others = membersOf(desk, people);
    const unrecorded = matching(desk, played, { ...ANY_BOOKING, dates, sport, people })
      .filter((game) => !game.match_id && !whyNoResult(game, now))
      .slice(0, matches.length > 0 && people.length > 0 ? 0 : 2);
    return {
      text: sentences(
        ...others.map((other) => headToHead(desk, matches, other)),
        ...matches.slice(0, MAX_WORDED).map((match) => wordMatch(desk, match)),
        matches.length + unrecorded.length === 0 &&
          `${sentences('You have no result', others.length > 0 && `with or against ${namesOf(others)}`, daysPhrase(desk, dates) || 'yet')}.`,
        ...unrecorded.map((game) => `${describe(desk, game)} has no result yet.`),
      ),
      cards: [screenCard(unrecorded.length > 0 ? 'record_result' : 'ranking')],
      focus: { ...(unrecorded.length === 1 && focusOn(desk, unrecorded)), person_ids: people.flat() },
    };
  },
};
