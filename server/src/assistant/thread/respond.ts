import type { AssistantReply } from '@sports-complex/contract';
import type { Actor, Services } from '../../core/services';
import { replyBuiltIn } from '../built-in';
import { cannedReply } from './canned';
import { listThread, readMemory } from './messages';

const HISTORY_LENGTH = 6;

export type Outcome = AssistantReply & { memory: unknown };

/** The reply of whichever assistant this server runs. The built-in one answers whenever the model doesn't. */
export async function respond(
  services: Services,
  actor: Actor,
  text: string,
  modelDeadline: AbortSignal,
): Promise<Outcome> {
  if (services.standIn?.cannedAssistant) {
    return { ...(await cannedReply(services, text)), memory: null };
  }
  const memory = await readMemory(services.db, actor.id);
  const modelUrl = services.settings.ASSISTANT_MODEL_URL;
  if (modelUrl) {
    try {
      const { replyWithModel } = await import('../model');
      const { items } = await listThread(services.db, actor.id, { limit: HISTORY_LENGTH });
      const turn = { actor, text, memory, history: items.reverse() };
      return await replyWithModel(services, modelUrl, turn, modelDeadline);
    } catch (error) {
      // The error itself quotes the request, which holds the member's messages.
      const reason = error instanceof Error ? error.message.slice(0, 120) : 'unknown';
      services.log.warn({ reason }, 'The language model failed, so the built-in assistant answers');
    }
  }
  return replyBuiltIn(services, actor, text, memory);
}
