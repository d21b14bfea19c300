import type { AssistantReply } from '@sports-complex/contract';
import { readCatalog } from '../complex';
import type { Actor, Services } from '../core/services';
import { readEventOutlines } from '../events';
import { type Answer, answerRequest, upcomingBookings } from './answer';
import { listFacts } from './facts';
import { type Memory, recall } from './memory';
import { type AssistantRequest, courtSearch } from './request';
import { type Context, readClauses, requestsOf, trainedModel } from './understand';
import { STARTING_PROMPTS } from './wording/talk';

export type BuiltInReply = AssistantReply & { memory: Memory; unanswered: boolean };

const MAX_PROMPTS = 4;
/** What follows one of these still refers to the answer before it. */
const ASIDES: AssistantRequest['intent'][] = ['unclear', 'thanks'];
const SUBJECTS: AssistantRequest['intent'][] = [
  'find_court',
  'find_kiosk',
  'watch_slot',
  'my_bookings',
  'cancel_booking',
  'move_booking',
  'events',
];

/** Loads the classifiers now, so that the first message doesn't wait for it. */
export function warmUp(): void {
  trainedModel();
}

async function loadContext(services: Services, actor: Actor, stored: unknown): Promise<Context> {
  const [catalog, facts, events, bookings] = await Promise.all([
    readCatalog(services),
    listFacts(services.db),
    readEventOutlines(services),
    upcomingBookings(services, actor.id),
  ]);
  const now = services.clock.now();
  const resources = [...catalog.resources.values()];
  return {
    timetable: catalog,
    calendar: catalog.calendar,
    now,
    resources,
    kiosks: catalog.kiosks.filter(({ active }) => active),
    facts,
    events,
    bookings,
    memory: recall(stored, now),
  };
}

function remember(memory: Memory, asked: AssistantRequest, answer: Answer): Memory {
  const request = answer.settled ?? asked;
  const isSubject = SUBJECTS.includes(request.intent);
  const cards = answer.cards?.filter(({ type }) => type !== 'open_screen') ?? [];
  const isCourts = request.intent === 'find_court' || request.intent === 'watch_slot';
  // A glance at bookings or events is a side question to a search, whose cards stay on offer.
  const keepsOffer =
    !isSubject || (request.intent === 'my_bookings' && memory.subject?.intent === 'find_court');
  return {
    at: memory.at,
    previous: ASIDES.includes(request.intent) ? memory.previous : request,
    subject: isSubject ? request : memory.subject,
    court: isCourts ? courtSearch.parse({ ...request, intent: 'find_court' }) : memory.court,
    sport: memory.sport,
    kiosk: request.intent === 'find_kiosk' ? request : memory.kiosk,
    offered: keepsOffer && (cards.length === 0 || request.intent === 'choose') ? memory.offered : cards,
    booking_ids:
      answer.booking_ids ?? (isCourts || request.intent === 'find_kiosk' ? [] : memory.booking_ids),
    event_id: answer.event_id === undefined ? memory.event_id : answer.event_id,
  };
}

const distinct = <T>(items: T[]): T[] => [
  ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
];

/** Understands a message, answers each thing that it asks from live data, and joins the answers. */
export async function replyBuiltIn(
  services: Services,
  actor: Actor,
  text: string,
  stored: unknown,
): Promise<BuiltInReply> {
  const context = await loadContext(services, actor, stored);
  const answers: Answer[] = [];
  let { memory } = context;
  for (const clause of readClauses(text, context)) {
    for (const request of requestsOf(clause, { ...context, memory })) {
      const answer = await answerRequest(services, actor, request, memory.offered);
      answers.push(answer);
      memory = remember(memory, request, answer);
    }
    memory = { ...memory, sport: clause.sports[0] ?? memory.sport };
  }
  const cards = distinct(answers.flatMap((answer) => answer.cards ?? []));
  const texts = distinct(answers.map((answer) => answer.text));
  return {
    text: texts.filter((one) => !texts.some((other) => other !== one && other.startsWith(one))).join('\n\n'),
    cards,
    understood: answers.find((answer) => answer.understood)?.understood ?? null,
    prompts: (answers.findLast((answer) => answer.prompts?.length)?.prompts ?? STARTING_PROMPTS).slice(
      0,
      MAX_PROMPTS,
    ),
    memory:
      answers.length > 1 && cards.length > 0
        ? { ...memory, offered: cards.filter(({ type }) => type !== 'open_screen') }
        : memory,
    unanswered: answers.some((answer) => answer.unanswered),
  };
}
