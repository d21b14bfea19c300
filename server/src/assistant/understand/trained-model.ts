import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import type { Classifier } from './classifier';
import type booking from './examples/booking.json';
import type club from './examples/club.json';
import type complex from './examples/complex.json';
import type facility from './examples/facility.json';
import type inContext from './examples/in-context.json';
import type talk from './examples/talk.json';

/** The topics of the one intent that staff's facts answer. */
export type Topic = keyof typeof facility;

export type Label =
  | keyof (typeof booking & typeof complex & typeof club & typeof talk)
  | keyof (typeof inContext.facility & typeof inContext.watch)
  | Topic
  | 'off_topic';

/** Which examples a word belongs to. */
export type Usage = 'booking' | 'facility' | 'club' | 'off_topic';

/** All that is learned from the examples. */
export type Model = {
  intents: Classifier<Label>;
  isBackground: Classifier<boolean>;
  vocabulary: ReadonlySet<string>;
  /** Of the examples that are in scope, commonest first. */
  frequentWords: readonly string[];
  /** Stems that members often use and off-topic examples hardly ever do. */
  ownStems: ReadonlySet<string>;
  usages: ReadonlyMap<string, Usage>;
  topicStems: ReadonlyMap<string, ReadonlySet<string>>;
};

/** The build trains it, and puts a copy beside the bundle. */
export const MODEL_FILE = new URL('trained-model.bin', import.meta.url);

let model: Model | undefined;

export function trainedModel(): Model {
  return (model ??= deserialize(readFileSync(MODEL_FILE)) as Model);
}
