import type { ChatCard } from '@sports-complex/contract';
import { readCatalog } from '../../complex';
import type { Actor, Services } from '../../core/services';
import { listFacts } from '../facts';
import type { AssistantRequest } from '../request';
import {
  CANCEL_POLICY,
  wordBookingRules,
  wordCourtList,
  wordFacts,
  wordHours,
  wordPayment,
  wordPrices,
} from '../wording/complex';
import { RANKING_REPLIES } from '../wording/ranking';
import { SET_REPLIES } from '../wording/talk';
import type { Answer, Desk } from './answer';
import { answerAboutBookings } from './bookings';
import { answerChoice } from './choice';
import { answerEvents } from './events';
import { answerChallenges, answerStanding } from './ranking';
import { answerCourtSearch, answerKioskSearch, answerWatch } from './searches';
import { upcomingBookings } from './upcoming';

export type { Answer } from './answer';
export { upcomingBookings } from './upcoming';

async function creditOf({ services, actor }: Desk): Promise<number> {
  const user = await services.db
    .selectFrom('users')
    .select('credit_cents')
    .where('id', '=', actor.id)
    .executeTakeFirst();
  return user?.credit_cents ?? 0;
}

async function unpaidOf({ services, actor }: Desk): Promise<number> {
  const unpaid = (await upcomingBookings(services, actor.id)).filter(
    ({ user_id, payment_status }) => user_id === actor.id && payment_status !== 'paid',
  );
  return unpaid.reduce((sum, { price_cents }) => sum + price_cents, 0);
}

/** Answers from live data, and only reads. `offered` holds the cards that a `choose` request picks from. */
export async function answerRequest(
  services: Services,
  actor: Actor,
  request: AssistantRequest,
  offered: ChatCard[] = [],
): Promise<Answer> {
  const catalog = await readCatalog(services);
  const now = services.clock.now();
  const desk: Desk = { services, actor, catalog, now, today: catalog.calendar.dateOf(now) };
  switch (request.intent) {
    case 'find_court':
      return answerCourtSearch(desk, request);
    case 'find_kiosk':
      return answerKioskSearch(desk, request);
    case 'watch_slot':
      return answerWatch(desk, request);
    case 'my_bookings':
    case 'cancel_booking':
    case 'move_booking':
      return answerAboutBookings(desk, request);
    case 'choose':
      return answerChoice(desk, request, offered);
    case 'events':
      return answerEvents(desk, request);
    case 'hours':
      return wordHours(desk, request.dates);
    case 'prices':
      return wordPrices(desk, request);
    case 'courts':
      return wordCourtList(desk, request);
    case 'cancel_policy':
      return CANCEL_POLICY;
    case 'booking_rules':
      return wordBookingRules(desk, request.rules);
    case 'payment':
      return wordPayment(desk, await creditOf(desk), await unpaidOf(desk));
    case 'standing':
      return answerStanding(desk, request.sport);
    case 'challenge':
      return answerChallenges(desk);
    case 'facility':
    case 'more_on':
    case 'needs_staff': {
      const facts = (await listFacts(services.db)).filter(({ id }) => request.fact_ids.includes(id));
      return {
        ...wordFacts(request.intent, facts),
        unanswered: request.intent === 'facility' && facts.length === 0,
      };
    }
    default:
      return { ...SET_REPLIES, ...RANKING_REPLIES }[request.intent];
  }
}
