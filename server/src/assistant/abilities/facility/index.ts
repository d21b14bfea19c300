import type { Ability, Context } from '../../ability';
import { focusOn } from '../../answer/bookings';
import { dontKnow, quoted } from '../../answer/facts';
import { matching, whichOf } from '../../details/bookings';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type AssistantRequest, request } from '../../request';
import { type Clause, names, oddsOf, says, valuesOf } from '../../understand';
import { deskCard } from '../../wording/cards';

/** "How long does it take?" asks further about the facts just given, unless it finds one of its own. */
export function moreOnFacts(clause: Clause, { memory }: Context): AssistantRequest {
  const { verdict, ids, confidence } = clause.fact;
  const given = lastRequest(memory, 'facility', 1)?.fact_ids ?? [];
  const isNew =
    verdict === 'sure' &&
    !given.includes(ids[0]!) &&
    (given.length === 0 || confidence > 0.7 || !says(clause, 'refers'));
  return request('facility', isNew ? { fact_ids: ids } : { fact_ids: given, manner: 'again' });
}

/** "How much is the sauna" has the form of a question about prices, and a subject that the settings don't hold. */
export function isAboutSomethingElse(clause: Clause): boolean {
  if (names(clause, 'sport', 'court') || says(clause, 'kiosk', 'game', 'peak')) return false;
  return (
    oddsOf(clause, 'facility') > (clause.fact.verdict === 'sure' || clause.unread.length > 0 ? 0.08 : 0.3)
  );
}

export const facility: Ability<'facility'> = {
  purpose: 'Look up what staff wrote on anything else about the complex.',
  thread: 'facility',
  weigh: (clause) =>
    clause.fact.verdict === 'sure' && !names(clause, 'day', 'time') && !says(clause, 'covered')
      ? 1 + 2 * clause.fact.confidence
      : 1,

  read(clause, reading) {
    const { memory } = reading;
    const { fact, passage } = clause;
    const [spoken] = inFocus(memory, 'event_ids', 1)?.length === 1 ? inFocus(memory, 'event_ids')! : [];
    const lacksSubject =
      fact.verdict !== 'sure' && clause.unread.length === 0 && oddsOf(clause, 'more_on') > 0.1;
    if (lacksSubject && memory.turns[0]?.thread === 'facility') return moreOnFacts(clause, reading);
    const isOfEvent =
      names(clause, 'event') ||
      (passage && (fact.verdict !== 'sure' || spoken)) ||
      (spoken && fact.verdict !== 'sure' && says(clause, 'refers'));
    // An event's own rules and description come before what holds for the whole complex.
    const ofEvent = isOfEvent
      ? [
          request('events', {
            about: names(clause, 'event') || spoken ? 'ask' : 'list',
            event_id: valuesOf(clause, 'event')[0] ?? passage?.event_id ?? spoken,
            passage: passage?.text,
          }),
        ]
      : [];
    if (isOfEvent && fact.verdict !== 'sure') return ofEvent;
    return [
      ...ofEvent,
      request('facility', {
        fact_ids: fact.ids,
        which: names(clause, 'day') ? whichOf(clause, reading) : null,
        manner: fact.verdict === 'close' ? 'close' : 'quote',
      }),
    ];
  },

  answer(desk, { fact_ids, manner, which }) {
    const topics = desk.facts.filter(({ id }) => fact_ids.includes(id)).map(({ topic }) => topic);
    const cards = [deskCard(desk)];
    const own = which ? matching(desk, desk.bookings, which) : [];
    if (topics.length === 0) return dontKnow(desk);
    if (manner === 'close')
      return {
        text: `I don't know for sure. Is it about ${topics.map((topic) => `"${topic}"`).join(' or ')}? If not, the desk will know.`,
        prompts: topics,
        cards,
      };
    return {
      text: `${manner === 'again' ? 'This is all I have on that. ' : ''}${quoted(desk, fact_ids)}`,
      cards,
      focus: own.length === 1 ? focusOn(desk, own) : {},
    };
  },
};
