import { lengthsFor, lengthsOf, minutesIn, minutesOfDay, openingDateOf } from '@sports-complex/contract';
import type { Context, Reading } from '../../ability';
import { peopleOf } from '../../details/people';
import { type CourtWish, courtsFor, courtsOf } from '../../details/places';
import { datesIn, lengthOf, orderOf, timeWishOf } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type AssistantRequest, type CourtSearch, request } from '../../request';
import { type Clause, detailsOf, names, oddsOf, says, valuesOf } from '../../understand';
import { openGames } from '../open-games';
import { relativeTo, whenWanted } from './when';

const SHORTEST_GAME = 30;
/** Someone who may be after a game to join is shown those too. */
const WORTH_SHOWING = 0.15;
/** A long message can hold a rare word and still be understood. */
const TELLING_SHARE = 0.1;

function courtsWanted(
  clause: Clause,
  context: Context,
  before: CourtSearch,
): Required<CourtWish> & Pick<CourtSearch, 'except'> {
  const unwanted = valuesOf(clause, 'sport', 'excluded', 'unable');
  const last = before.sport ?? inFocus(context.memory, 'sport') ?? null;
  const kept = says(clause, 'any_sport') || unwanted.includes(last!) ? null : last;
  const named = courtsOf(clause, context, kept);
  const hasCover = (sport: CourtSearch['sport']): boolean =>
    courtsFor(context, { sport, resource_ids: null, covered: named.covered }).length > 0;
  const sport = named.sport ?? (named.resource_ids || (!before.sport && !hasCover(kept)) ? null : kept);
  const stays = sport === before.sport && named.covered === null && !says(clause, 'other_court');
  const avoided = [
    ...valuesOf(clause, 'court', 'excluded').flat(),
    ...((says(clause, 'other_court') && !clause.words.includes('any') && before.resource_ids) || []),
  ];
  const others = courtsFor(context, { sport, resource_ids: null })
    .map(({ id }) => id)
    .filter((id) => !avoided.includes(id));
  return {
    sport,
    resource_ids: named.resource_ids ?? (avoided.length > 0 ? others : stays ? before.resource_ids : null),
    covered: named.covered ?? (stays && !named.resource_ids ? before.covered : null),
    except: sport
      ? []
      : says(clause, 'any_sport')
        ? says(clause, 'other') && last
          ? [last]
          : []
        : [...before.except, ...unwanted],
  };
}

/** A message that names both a sport and a day is a new search. Anything less changes the last one. */
function searchToChange(clause: Clause, { before, memory }: Reading<'find_court'>): CourtSearch | undefined {
  if (says(clause, 'carries_on') || !names(clause, 'sport', 'court'))
    return before ?? lastRequest(memory, 'find_court', Infinity);
  return names(clause, 'day') ? undefined : (before ?? lastRequest(memory, 'find_court', 1));
}

export function searchOf(clause: Clause, reading: Reading<'find_court'>): CourtSearch {
  const { catalog, memory, today } = reading;
  const models = detailsOf(clause, 'day', 'wanted', 'aside').filter(
    ({ from, mark }) => mark.includes('PAST') || clause.words[from - 1] === 'as',
  );
  const repeats =
    (reading.about === 'usual' && !reading.before) ||
    says(clause, 'usual', 'same_players') ||
    (says(clause, 'same') && models.some(({ mark }) => mark.includes('PAST') || !says(clause, 'same_time')));
  const changed = searchToChange(clause, reading);
  const before = changed ?? request('find_court', {});
  const courts = repeats && !changed ? courtsOf(clause, reading) : courtsWanted(clause, reading, before);
  const [court] = courtsFor(reading, courts);
  const lengths = lengthsFor(catalog, courts, today);
  const current = before.minutes ?? (court ? lengthsOf(catalog, court, today)[0]! : 60);
  const asked = lengthOf(clause, before.time?.kind === 'at' ? before.time.from : null, current);
  const staysOn = asked !== null && !clause.when.minutes && !says(clause, 'double');
  const shiftsWithinPart =
    before.time?.kind === 'at' &&
    says(clause, 'earlier', 'later') &&
    says(clause, 'that_day') &&
    clause.when.time?.kind === 'range';
  const wish = staysOn || shiftsWithinPart ? null : timeWishOf(clause);

  const copied = repeats || says(clause, 'same') ? models : [];
  const { dates, time } = whenWanted(clause, reading, {
    changed,
    wish,
    models: copied,
    minutes: asked ?? current,
  });

  const whole = wish?.isWhole && time?.from && time.to ? minutesOfDay(time.to) - minutesOfDay(time.from) : 0;
  const model =
    says(clause, 'same') && inFocus(memory, 'booking_ids', 1)?.length === 1
      ? inFocus(memory, 'occasion', 1)
      : undefined;
  const resized = says(clause, 'longer')
    ? lengths.find((length) => length > current)
    : says(clause, 'shorter')
      ? lengths.findLast((length) => length < current)
      : undefined;
  return request('find_court', {
    ...courts,
    about: repeats ? 'usual' : reading.about === 'quiet' && !wish ? 'quiet' : 'search',
    dates,
    time,
    minutes:
      (asked && asked >= SHORTEST_GAME ? asked : null) ??
      lengths.find((length) => length === whole) ??
      resized ??
      before.minutes ??
      (model ? minutesIn(model) : lastRequest(memory, 'prices', 1)?.minutes),
    order: orderOf(clause) ?? (before.order === 'cheapest' ? 'cheapest' : 'spread'),
    courts: valuesOf(clause, 'courts')[0] ?? before.courts,
    people: peopleOf(clause, before.people),
    like: models.length > 0 ? datesIn(models) : model ? [openingDateOf(catalog, model.starts_at)] : [],
    priced: says(clause, 'cost') || (before.priced && !!reading.before),
    preferred_court: model?.resource_id ?? before.preferred_court,
    ...(changed && !wish && (!time || time === before.time) && relativeTo(before, clause, reading)),
  });
}

/** A search for each sport that is named. With no day, a word that went unread may be the day, so it offers no guess. */
export function readSearches(clause: Clause, reading: Reading<'find_court'>): AssistantRequest[] {
  const [other_sport] = valuesOf(clause, 'other_sport');
  if (other_sport && !names(clause, 'sport')) return [request('venue', { other_sport })];
  const hasNoDay = clause.when.dates.length === 0 && !orderOf(clause) && !says(clause, 'usual', 'that_day');
  const isTelling = clause.unread.length >= clause.words.length * TELLING_SHARE;
  const unread = clause.unread.filter((word) => (hasNoDay && isTelling) || parseInt(word));
  const changesNothing = !reading.before || (clause.details.length === 0 && clause.cues.length === 0);
  if ((unread.length > 0 && changesNothing) || (hasNoDay && says(clause, 'month') && !names(clause, 'day')))
    return [request('talk', { about: 'unread', words: unread })];
  const sports = detailsOf(clause, 'sport').filter(
    (one, index, all) => all.findIndex(({ value }) => value === one.value) === index,
  );
  const each = sports.map((one) => ({
    ...clause,
    details: clause.details.filter((detail) => detail.kind !== 'sport' || detail === one),
  }));
  return [
    ...(sports.length > 1 ? each : [clause]).map((one) => searchOf(one, reading)),
    ...(oddsOf(clause, 'open_games') > WORTH_SHOWING && reading.games.length > 0
      ? [openGames.read(clause, { ...reading, before: undefined, about: 'find' })].flat()
      : []),
    ...(clause.datedFactIds.length > 0 ? [request('facility', { fact_ids: clause.datedFactIds })] : []),
    ...(says(clause, 'every') && !says(clause, 'usual')
      ? [request('needs_staff', { about: 'standing', text: reading.message })]
      : []),
  ];
}
