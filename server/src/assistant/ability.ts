import type { AssistantReply, Booking, Fact, OpenGame, Understood } from '@sports-complex/contract';
import type { Catalog } from '../complex';
import type { Actor, Services } from '../core/services';
import type { EventOutline } from '../events';
import type { Focus, Memory } from './dialogue/memory';
import type { AssistantRequest, Intent, RequestOf } from './request';
import type { Clause, Scene } from './understand';

/** Who is asking, of which complex, when, and after what. */
export type Context = {
  actor: Actor;
  catalog: Catalog;
  now: number;
  today: string;
  /** As it was typed. */
  message: string;
  memory: Memory;
  /** The member's upcoming bookings. */
  bookings: Booking[];
  /** Others' games that need players. */
  games: OpenGame[];
  people: Scene['people'];
  facts: Fact[];
  events: EventOutline[];
};

export type Desk = Context & { services: Services };

export type Answer = Pick<AssistantReply, 'text'> &
  Partial<Pick<AssistantReply, 'cards' | 'prompts'>> & {
    /** Opens the reply with "Yes" or "No", if the question asked for that. */
    verdict?: boolean;
    understood?: Understood;
    focus?: Focus;
    /** The request as it was carried out, where that filled a gap such as the member's usual game. */
    settled?: AssistantRequest;
  };

/** `before` is the request that a follow-up changes, and `about` is then its facet. */
export type Reading<I extends Intent> = Context & { about: string | null; before?: RequestOf<I> };

/** One thing that the assistant can do. Its examples are in the same folder. */
export type Ability<I extends Intent> = {
  /** What it is for, as a language model is told. Without one it is no tool. */
  purpose?: string;
  /** The examples headed `after <thread>` teach what follows its answers. */
  thread: string;
  /** It carries out a wish, so the conversation returns to it after a side question and no fact overrules it. */
  isTask?: boolean;
  /** How much likelier or less likely the member's own data makes this reading than the words alone do. */
  weigh?(clause: Clause, context: Context): number;
  /** Whether a fragment such as "and friday?" can change its last request. */
  follows?(clause: Clause, context: Context): boolean;
  /** It may hand the clause on, by giving another ability's request. */
  read(clause: Clause, reading: Reading<I>): AssistantRequest | AssistantRequest[];
  /** From live data. It only reads. */
  answer(desk: Desk, request: RequestOf<I>): Answer | Promise<Answer>;
};
