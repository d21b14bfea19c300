import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { type ChatMessage, MAX_CHAT_LENGTH } from '@sports-complex/contract';
import { generateText, stepCountIs } from 'ai';
import { readCatalog } from '../../complex';
import type { Actor, Services } from '../../core/services';
import { type BuiltInReply, answerClauses } from '../built-in';
import { openDesk, readClauses } from '../context';
import { recap, summarise, writeBriefing } from './briefing';
import { faultIn } from './grounding';
import { type LookUp, createTools } from './tools';

const MAX_STEPS = 3;
const MAX_OUTPUT_TOKENS = 400;
const MAX_LOOK_UPS = 2;
const GAVE_UP = /^(?:Sorry|I don't know)/;
const REASONING = /<think>.*?<\/think>/gs;

type Turn = { actor: Actor; text: string; memory: unknown; history: ChatMessage[] };

/** The built-in answer to what the model asked for, or else to the message itself. */
async function lookUp(
  services: Services,
  { actor, text, memory }: Turn,
  wanted: LookUp[],
): Promise<BuiltInReply> {
  const said = [...wanted.map(({ details }) => details), text].join('\n').slice(0, 2 * MAX_CHAT_LENGTH);
  const desk = { ...(await openDesk(services, actor, said, memory)), message: text };
  if (wanted.length === 0) return answerClauses(desk, await readClauses(desk, text));
  const clauses = wanted.map(async ({ details, ...guess }) => {
    const [clause] = await readClauses(desk, details.slice(0, MAX_CHAT_LENGTH).trim() || text, true);
    return { ...clause!, isFragment: false, isYesNo: false, guesses: [{ ...guess, odds: 1 }] };
  });
  return answerClauses(desk, await Promise.all(clauses));
}

/** The model's words, and the last look-up that it asked of each tool. */
async function consult(
  services: Services,
  baseURL: string,
  turn: Turn,
  abortSignal: AbortSignal,
): Promise<{ words: string; wanted: LookUp[] }> {
  const { ASSISTANT_MODEL = 'default', ASSISTANT_MODEL_KEY: apiKey } = services.settings;
  const asked = new Map<string, LookUp>();
  const result = await generateText({
    model: createOpenAICompatible({ name: 'self-hosted', baseURL, apiKey }).chatModel(ASSISTANT_MODEL),
    system: writeBriefing(
      await readCatalog(services),
      services.clock.now(),
      await lookUp(services, turn, []),
    ),
    messages: [...recap(turn.history), { role: 'user', content: turn.text }],
    tools: createTools(async (wanted) => {
      asked.set(wanted.intent, wanted);
      return summarise(await lookUp(services, turn, [wanted]));
    }),
    stopWhen: stepCountIs(MAX_STEPS),
    temperature: 0,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal,
  });
  if (result.finishReason !== 'stop') throw new Error(`The reply is unfinished (${result.finishReason})`);
  const words = result.text.replace(REASONING, '').replaceAll('**', '').trim();
  return { words, wanted: [...asked.values()].slice(-MAX_LOOK_UPS) };
}

/** The model's wording around cards from look-ups. Throws when it is slow, down or not to be believed. */
export async function replyWithModel(
  services: Services,
  baseURL: string,
  turn: Turn,
  deadline: AbortSignal,
): Promise<BuiltInReply> {
  const { words, wanted } = await consult(services, baseURL, turn, deadline);
  // Looked up again, since a slot can go while the model thinks.
  const [found, { calendar, resources }] = await Promise.all([
    lookUp(services, turn, wanted),
    readCatalog(services),
  ]);
  // With nothing found there is nothing to word, and a small model would make something up.
  if (GAVE_UP.test(found.text)) return found;
  const fault = faultIn(words, { calendar, resources: [...resources.values()], question: turn.text, found });
  if (fault) throw new Error(`The reply ${fault}`);
  return { ...found, text: words };
}
