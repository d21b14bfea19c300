import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { ChatMessage } from '@sports-complex/contract';
import { generateText, stepCountIs } from 'ai';
import { readCatalog } from '../../complex';
import type { Actor, Services } from '../../core/services';
import { answerRequest } from '../answer';
import { type BuiltInReply, replyBuiltIn } from '../built-in';
import type { AssistantRequest } from '../request';
import { gatherNotes, summarise, writeBriefing } from './briefing';
import { faultIn } from './grounding';
import { createTools } from './tools';

const MAX_STEPS = 4;
const MAX_OUTPUT_TOKENS = 1000;
const MAX_LOOK_UPS = 2;
const REASONING = /<think>.*?<\/think>/gs;

type Turn = { actor: Actor; text: string; memory: unknown; history: ChatMessage[] };

/** The model's words, and the last request that it made of each tool. */
async function consult(
  services: Services,
  baseURL: string,
  { actor, text, history, system }: Turn & { system: string },
  abortSignal: AbortSignal,
): Promise<{ words: string; requests: AssistantRequest[] }> {
  const { ASSISTANT_MODEL = 'default', ASSISTANT_MODEL_KEY: apiKey } = services.settings;
  const requests = new Map<string, AssistantRequest>();
  const result = await generateText({
    model: createOpenAICompatible({ name: 'self-hosted', baseURL, apiKey }).chatModel(ASSISTANT_MODEL),
    system,
    messages: [
      ...history.map(({ role, text }) => ({ role, content: text })),
      { role: 'user', content: text },
    ],
    tools: createTools(async (request) => {
      requests.set(request.intent, request);
      const { text, cards = [] } = await answerRequest(services, actor, request);
      return summarise({ text, cards });
    }),
    stopWhen: stepCountIs(MAX_STEPS),
    temperature: 0,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal,
  });
  if (result.finishReason !== 'stop') throw new Error(`The reply is unfinished (${result.finishReason})`);
  const words = result.text.replace(REASONING, '').replaceAll('**', '').trim();
  return { words, requests: [...requests.values()].slice(-MAX_LOOK_UPS) };
}

/** The model's wording around cards from look-ups. Throws when it is slow, down or not to be believed. */
export async function replyWithModel(
  services: Services,
  baseURL: string,
  turn: Turn,
  deadline: AbortSignal,
): Promise<BuiltInReply> {
  const { actor, text, memory } = turn;
  const [catalog, notes, firstLookUp] = await Promise.all([
    readCatalog(services),
    gatherNotes(services, actor),
    replyBuiltIn(services, actor, text, memory),
  ]);
  const system = await writeBriefing(services, actor, { catalog, notes, firstLookUp });
  const { words, requests } = await consult(services, baseURL, { ...turn, system }, deadline);

  // Looked up again, since a slot can go while the model thinks.
  const builtIn = await replyBuiltIn(services, actor, text, memory);
  const answers = await Promise.all(requests.map((request) => answerRequest(services, actor, request)));
  const asked = answers.map((answer) => ({ cards: [], prompts: [], understood: null, ...answer }));
  const lookUps = asked.length > 0 ? asked : [builtIn];
  const resources = [...catalog.resources.values()];
  const fault = faultIn(words, { calendar: catalog.calendar, resources, context: notes, lookUps });
  if (fault) throw new Error(`The reply ${fault}`);
  if (asked.length === 0) return { ...builtIn, text: words };

  const cards = asked.flatMap((lookUp) => lookUp.cards);
  return {
    text: words,
    cards,
    understood: asked.find((lookUp) => lookUp.understood)?.understood ?? null,
    prompts: asked.at(-1)?.prompts ?? [],
    memory: { ...builtIn.memory, subject: requests.at(-1) ?? null, offered: cards },
    unanswered: false,
  };
}
