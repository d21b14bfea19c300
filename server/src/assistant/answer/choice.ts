import { type ChatCard, minutesIn, openingDateOf } from '@sports-complex/contract';
import { findFreePlaces, nearestFreePlaces } from '../../availability';
import { whyNotBookable } from '../../bookings';
import type { RequestOf } from '../request';
import { offerCard } from '../wording/cards';
import { sentences } from '../wording/phrases';
import { CHOICE_GONE, wordChoice, wordNothingToChoose } from '../wording/talk';
import type { Answer, Desk } from './answer';

type BookingCard = Extract<ChatCard, { type: 'book_court' | 'reserve_kiosk' }>;

const isBookingCard = (card: ChatCard): card is BookingCard =>
  card.type === 'book_court' || card.type === 'reserve_kiosk';

async function isStillFree({ services, catalog }: Desk, card: BookingCard): Promise<boolean> {
  const places = await findFreePlaces(services, {
    type: card.type === 'book_court' ? 'court' : 'kiosk',
    dates: [openingDateOf(catalog, card.starts_at)],
    resource_ids: [card.resource_id],
    minutes: minutesIn(card),
  });
  return places.some(({ starts_at }) => starts_at === card.starts_at);
}

/** Shows again what was offered before, having checked that it is still free. */
export async function answerChoice(
  desk: Desk,
  { index, insists }: RequestOf<'choose'>,
  offered: ChatCard[],
): Promise<Answer> {
  const chosen = index === null || index >= offered.length ? offered : offered.slice(index, index + 1);
  if (chosen.length === 0) return wordNothingToChoose(insists);
  const isLive = await Promise.all(chosen.map((card) => !isBookingCard(card) || isStillFree(desk, card)));
  const live = chosen.filter((_, place) => isLive[place]);
  const gone = live.length === 0 ? chosen.find(isBookingCard) : undefined;
  const cards = gone
    ? (await nearestFreePlaces(desk.services, gone)).map((offer) => offerCard(desk, offer))
    : live;
  const first = cards.find(isBookingCard);
  const refusal = first && (await whyNotBookable(desk.services, desk.actor, first));
  const wording = cards.length > 0 ? wordChoice(cards, insists) : wordNothingToChoose(insists);
  return { ...wording, text: sentences(gone && CHOICE_GONE, wording.text, refusal) };
}
