import type { ResourceType, Sport } from '@sports-complex/contract';
import type { Moment } from './when';

export type Named = { id: string; name: string };

/** The names that a message may hold, and the time at which it is read. */
export type Names = {
  now: Moment;
  resources: (Named & { type: ResourceType; sport: Sport | null })[];
  events: { id: string; title: string; description: string; rules: string }[];
  /** Friends and recent partners are `close`, and come before a namesake who isn't. */
  people: (Named & { close: boolean })[];
};

/** All that understanding may look at. It is plain data, since it crosses to another thread. */
export type Scene = Names & {
  facts: { id: string; topic: string; text: string; question: string | null }[];
  /** What the last answer was about and then, if that was a side question, what the conversation is about. */
  threads: string[];
  eventInFocus: string | null;
};
