import { type AssistantReply, type ChatCard, bookableDates } from '@sports-complex/contract';
import { findFreePlaces } from '../../availability';
import { readCatalog } from '../../complex';
import type { Services } from '../../core/services';

const OPEN_COURTS: ChatCard = { type: 'open_screen', label: 'See the courts', screen: 'courts' };

/** The stand-in's one reply to everything. Its card is for the next free slot, so that it can be booked. */
export async function cannedReply(services: Services, text: string): Promise<AssistantReply> {
  const dates = bookableDates(await readCatalog(services), services.clock.now());
  const [free] = await findFreePlaces(services, { type: 'court', dates });
  const card: ChatCard = free
    ? {
        type: 'book_court',
        label: `Book ${free.resource_name}, ${free.time}`,
        resource_id: free.resource_id,
        starts_at: free.starts_at,
        ends_at: free.ends_at,
        price_cents: free.price_cents,
      }
    : OPEN_COURTS;
  return {
    text: `You said: "${text}". This is the demo's canned reply.`,
    cards: [card],
    understood: null,
    prompts: [],
  };
}
