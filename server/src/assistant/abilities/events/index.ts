import { type ChatCard, type ListedEvent, formatDate, formatSpotsLeft } from '@sports-complex/contract';
import { listUpcomingEvents, readEvent } from '../../../events';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { askWhichPerson, membersOf, peopleOf } from '../../details/people';
import { sportOf } from '../../details/places';
import { inFocus } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { type Clause, names, namesOnly, oddsOf, says, valuesOf } from '../../understand';
import { screenCard } from '../../wording/cards';
import { daysPhrase, sentences, sportName } from '../../wording/phrases';
import { canPartner, wordEvent, wordOwnEntry } from './wording';

type Question = RequestOf<'events'>;

const MAX_LISTED = 5;
const MAX_WORDED = 3;
/** These are short enough to answer for each of a few events, where it isn't clear which is meant. */
const BRIEF: Question['about'][] = ['when', 'fee', 'deadline', 'places'];

function typeOf(clause: Clause): Question['type'] {
  const types = (['clinic', 'tournament', 'social'] as const).filter((type) => says(clause, type));
  return types.length !== 1 ? null : types[0] === 'social' ? 'event' : types[0]!;
}

function eventCard(
  { catalog }: Context,
  event: ListedEvent,
  partner?: { id: string; name: string },
): ChatCard {
  const label = `${event.title}, ${formatDate(catalog.calendar.dateOf(event.starts_at))}`;
  const detail = partner ? `With ${partner.name}` : formatSpotsLeft(event);
  return { type: 'open_event', label, detail, event_id: event.id, partner_id: partner?.id };
}

async function answerOne(desk: Desk, question: Question, id: string): Promise<Answer> {
  const event = await readEvent(desk.services, desk.actor.id, id);
  const focus = {
    event_ids: [id],
    booking_ids: [],
    occasion: event,
    dates: [desk.catalog.calendar.dateOf(event.starts_at)],
    sport: event.sport ?? undefined,
  };
  const which = question.about === 'enter' && askWhichPerson(desk, question.people);
  if (which) return { ...which, focus };
  const partner = membersOf(desk, question.people).find(
    (person) => question.about !== 'who' && canPartner(desk, event, person),
  );
  const { cards = [], ...wording } = wordEvent(desk, event, question);
  return {
    prompts: ['What are the rules?', "Who's going?", 'Other events'],
    ...wording,
    cards: [eventCard(desk, event, partner), ...cards],
    focus,
  };
}

function answerSeveral(
  context: Context,
  question: Question,
  fitting: ListedEvent[],
  all: ListedEvent[],
): Answer {
  const { about, sport, type, dates } = question;
  const isMine = (event: ListedEvent): boolean => event.my_registration !== null || event.invites.length > 0;
  const kind = sentences(sport && sportName(sport), type ?? 'event');
  const own = about === 'mine' || about === 'leave' ? all.filter(isMine) : null;
  const shown = (own?.length ? own : fitting.length > 0 ? fitting : all).slice(0, MAX_LISTED);
  const listing = {
    cards: shown.map((event) => eventCard(context, event)),
    focus: { event_ids: shown.map(({ id }) => id) },
    prompts: shown.slice(0, 2).map(({ title }) => `Tell me about ${title}`),
  };
  if (own) {
    const none =
      !fitting.some(isMine) &&
      `${sentences(`You aren't registered for any ${kind}`, daysPhrase(context, dates))}.`;
    return {
      ...listing,
      text: sentences(none, ...own.slice(0, MAX_WORDED).map((event) => wordOwnEntry(context, event))),
      verdict: !none,
    };
  }
  if (fitting.length === 0)
    return {
      ...listing,
      text: `There are no ${kind}s ${daysPhrase(context, dates) || 'scheduled'}. These are coming up.`,
      verdict: false,
    };
  if (BRIEF.includes(about) && fitting.length <= MAX_WORDED)
    return {
      ...listing,
      text: fitting
        .map((event) => wordEvent(context, { ...event, registered: [] }, question).text)
        .join('\n'),
    };
  return {
    ...listing,
    text:
      about === 'list'
        ? `${sentences(`${fitting.length} ${kind}s are coming up`, daysPhrase(context, dates))}.`
        : 'Which event do you mean?',
  };
}

export const events: Ability<'events'> = {
  purpose: 'Events, clinics and tournaments: their times, fees, places, rules and players.',
  thread: 'events',
  weigh: (clause, { memory }) =>
    names(clause, 'event')
      ? 1.5
      : memory.turns[0]?.thread === 'events' &&
          !names(clause, 'sport', 'day') &&
          !says(clause, 'game', 'kiosk')
        ? 2
        : 1,
  follows: (clause) =>
    namesOnly(clause, 'choice', 'person') ||
    namesOnly(clause, 'sport') ||
    (namesOnly(clause, 'day') && !clause.when.time),

  read(clause, { memory, about, before }) {
    const shown = inFocus(memory, 'event_ids') ?? [];
    const [[named], [choice]] = [valuesOf(clause, 'event'), valuesOf(clause, 'choice')];
    const filter = { type: typeOf(clause), sport: sportOf(clause), dates: clause.when.dates };
    const isOpenEnded =
      about === 'list' ||
      says(clause, 'events') ||
      ((before || about === 'about') && names(clause, 'day', 'sport')) ||
      filter.type;
    const spokenOf =
      choice !== undefined
        ? shown.at(choice)
        : shown.length === 1 &&
            (!isOpenEnded || names(clause, 'person') || (says(clause, 'refers') && about !== 'list'))
          ? shown[0]
          : undefined;
    const event_id =
      named ??
      spokenOf ??
      (about === 'mine' || about === 'enter' || about === 'leave' || (about === 'list' && shown.length > 0)
        ? null
        : clause.passage?.event_id);
    if (
      !named &&
      !spokenOf &&
      !filter.type &&
      clause.fact.verdict === 'sure' &&
      oddsOf(clause, 'facility') > 0.15
    )
      return request('facility', { fact_ids: clause.fact.ids });
    const isPicked = before && (choice !== undefined || before.about === 'list');
    return request('events', {
      ...filter,
      about:
        before && names(clause, 'person') && about !== 'who'
          ? 'enter'
          : (isPicked && event_id) || (named && about === 'list')
            ? 'about'
            : about,
      event_id,
      people: peopleOf(
        clause,
        before?.people.filter((ids) => ids.length > 1),
      ),
      passage: clause.passage?.event_id === event_id ? clause.passage?.text : null,
    });
  },

  async answer(desk, question) {
    const { calendar } = desk.catalog;
    const { event_id, type, sport, dates, about } = question;
    if (event_id && desk.events.some(({ id }) => id === event_id)) return answerOne(desk, question, event_id);
    const all = await listUpcomingEvents(desk.services, desk.actor.id);
    if (all.length === 0)
      return { text: 'No events are scheduled at the moment.', cards: [screenCard('events')] };
    const fitting = all.filter(
      (event) =>
        (type ?? event.type) === event.type &&
        (sport ?? event.sport) === event.sport &&
        (dates.length === 0 ||
          dates.some(
            (date) => calendar.dateOf(event.starts_at) <= date && date <= calendar.dateOf(event.ends_at),
          )),
    );
    const entered = fitting.filter(({ my_registration }) => my_registration);
    const [only, other] = about === 'leave' && entered.length > 0 ? entered : fitting;
    return only && !other && (about !== 'mine' || type)
      ? answerOne(desk, question, only.id)
      : answerSeveral(desk, question, fitting, all);
  },
};
