import { createCalendar } from '@sports-complex/contract';
import { type Classifier, train } from './classifier';
import { isTelling } from './common-words';
import { type Scene, readDetails } from './details';
import booking from './examples/booking.json' with { type: 'json' };
import club from './examples/club.json' with { type: 'json' };
import complex from './examples/complex.json' with { type: 'json' };
import facility from './examples/facility.json' with { type: 'json' };
import inContext from './examples/in-context.json' with { type: 'json' };
import offTopic from './examples/off-topic.json' with { type: 'json' };
import talk from './examples/talk.json' with { type: 'json' };
import { normalise, stem, wordsOf } from './normalise';
import { isTypoOf } from './spelling';
import type { Thread } from './threads';
import { NUMBER_WORDS } from './when';

const EXAMPLES = { ...booking, ...complex, ...club, ...talk, ...facility, ...offTopic };

type Label = keyof typeof EXAMPLES | keyof typeof inContext.facility | keyof typeof inContext.watch;
/** The topics of the one intent that staff's facts answer. */
export type Topic = keyof typeof facility;
export type Intent = Exclude<Label, Topic> | 'facility';

export type Guess = {
  intent: Intent;
  /** The likeliest topic, whatever the intent. */
  topic: Topic | null;
  confidence: number;
  offTopic: number;
};

/** Which examples a word is found in, taking the first that applies. */
type Usage = 'booking' | 'facility' | 'club' | 'off_topic';

/** A topic this likely needs no word of its own in the message. */
const SURE_TOPIC = 0.7;
/** A topic that shares a word with the message beats a likelier one, down to this share of its score. */
const SUPPORTED_SHARE = 0.1;

const TOPIC_STEMS = new Map(
  Object.entries(facility).map(([topic, texts]) => [
    topic,
    new Set(wordsOf(normalise(texts.join(' '))).map(stem)),
  ]),
);

/** The names that the examples use. */
const EXAMPLE_SCENE: Scene = {
  calendar: createCalendar(() => 0),
  now: 0,
  resources: [],
  events: [{ id: 'example', title: 'Autumn Masters' }],
};

type Model = {
  classify: Classifier<Label>;
  vocabulary: ReadonlySet<string>;
  usages: ReadonlyMap<string, Usage>;
};
let model: Model | undefined;

const isTopic = (label: Label): label is Topic => label in facility;

function trainModel(): Model {
  const labelled = (group: Record<string, string[]>): { label: Label; text: string }[] =>
    Object.entries(group).flatMap(([label, texts]) =>
      texts.map((text) => ({ label: label as Label, text: normalise(text) })),
    );
  // Some examples that stand alone are put in each thread, which teaches that members change the subject.
  const threads = Object.keys(inContext);
  const alone = labelled(EXAMPLES);
  const examples = [
    ...alone.map((one, index) => ({ ...one, context: threads[index % (3 * threads.length)] ?? null })),
    ...Object.entries(inContext).flatMap(([context, group]) =>
      labelled(group).map((one) => ({ ...one, context })),
    ),
  ];
  const usages = new Map<string, Usage>();
  const groups = {
    off_topic: offTopic,
    club: { ...club, ...talk },
    facility,
    booking: { ...booking, ...complex },
  };
  for (const [usage, group] of Object.entries(groups)) {
    const words = alone.filter(({ label }) => label in group).flatMap(({ text }) => wordsOf(text));
    for (const word of new Set(words)) usages.set(stem(word), usage as Usage);
  }
  return {
    classify: train(
      examples.map((one) => ({ ...one, text: readDetails(one.text, EXAMPLE_SCENE).shape.text })),
    ),
    vocabulary: new Set([...NUMBER_WORDS, ...examples.flatMap(({ text }) => wordsOf(text))]),
    usages,
  };
}

export function intentModel(): Model {
  return (model ??= trainModel());
}

/** Where the examples use each of a message's telling words. A typo of a booking word counts as one. */
export function usagesIn(shape: string): (Usage | 'unknown')[] {
  const { usages } = intentModel();
  const isBookingTypo = (word: string): boolean =>
    [...usages].some(([known, usage]) => usage === 'booking' && isTypoOf(word, known));
  return wordsOf(shape)
    .map(stem)
    .filter(isTelling)
    .map((word) => usages.get(word) ?? (isBookingTypo(word) ? 'booking' : 'unknown'));
}

/** The form of a question doesn't make its topic: "when does the pool open" isn't about the café. */
function topicOf(shape: string, topics: [Topic, number][]): Topic | null {
  const [best = null, bestScore = 0] = topics[0] ?? [];
  const telling = wordsOf(shape).map(stem).filter(isTelling);
  if (telling.length === 0 || bestScore > SURE_TOPIC) return best;
  const supported = topics.find(
    ([topic, score]) =>
      score > bestScore * SUPPORTED_SHARE && telling.some((word) => TOPIC_STEMS.get(topic)?.has(word)),
  );
  return supported?.[0] ?? null;
}

/** The best real intent. "Off topic" doesn't compete: it only takes probability from the others. */
export function guessIntent(shape: string, thread: Thread | null): Guess {
  const scores = intentModel().classify(shape, thread);
  const ranked = [...scores].filter(([label]) => label !== 'off_topic').sort(([, a], [, b]) => b - a);
  const [label, confidence] = ranked[0] ?? ['off_topic', 0];
  return {
    intent: isTopic(label) ? 'facility' : label,
    topic: topicOf(
      shape,
      ranked.filter((entry): entry is [Topic, number] => isTopic(entry[0])),
    ),
    confidence,
    offTopic: scores.get('off_topic') ?? 0,
  };
}
