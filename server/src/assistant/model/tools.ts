import { type ToolSet, tool } from 'ai';
import type { z } from 'zod';
import { type AssistantRequest, assistantRequest } from '../request';

/** The look-ups that the model may ask for. None writes, and none reads another member's data. */
const DESCRIPTIONS: Partial<Record<AssistantRequest['intent'], string>> = {
  find_court: 'Find free court slots. Dates are YYYY-MM-DD and times HH:MM. The evening starts at 17:00.',
  find_kiosk: 'Find free barbecue kiosks, big enough for `people`.',
  watch_slot: 'Offer to tell the member when a slot in a full range frees up.',
  my_bookings: "List the member's own upcoming bookings.",
  cancel_booking: 'Offer a card with which the member can cancel one of their bookings. It cancels nothing.',
  move_booking: 'Offer cards with which the member can move one of their bookings. It moves nothing.',
  events: 'List events, clinics and tournaments, or give the details and rules of one by `event_id`.',
  standing: "Give the member's own place and points in the ranking.",
};

export function createTools(lookUp: (request: AssistantRequest) => Promise<unknown>): ToolSet {
  const tools: ToolSet = {};
  for (const option of assistantRequest.options as readonly z.ZodObject[]) {
    const named = Object.entries(DESCRIPTIONS).find(([name]) => option.shape.intent.safeParse(name).success);
    if (!named) continue;
    const [intent, description] = named;
    tools[intent] = tool({
      description,
      inputSchema: option.omit({ intent: true }),
      execute: (input) => lookUp(assistantRequest.parse({ ...input, intent })),
    });
  }
  return tools;
}
