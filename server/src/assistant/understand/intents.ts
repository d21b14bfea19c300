import { createCalendar } from '@sports-complex/contract';
import { type Classifier, train } from './classifier';
import { type Scene, readDetails } from './details';
import booking from './examples/booking.json';
import club from './examples/club.json';
import complex from './examples/complex.json';
import facility from './examples/facility.json';
import offTopic from './examples/off-topic.json';
import talk from './examples/talk.json';
import { normalise, wordsOf } from './normalise';
import { NUMBER_WORDS } from './when';

const EXAMPLES = { ...booking, ...complex, ...club, ...talk, ...facility, ...offTopic };

type Label = keyof typeof EXAMPLES;
/** The topics of the one intent that staff's facts answer. */
export type Topic = keyof typeof facility;
export type Intent = Exclude<Label, Topic> | 'facility';

export type Guess = { intent: Intent; topic: Topic | null; confidence: number; offTopic: number };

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
  /** The words of the examples about courts, bookings, hours and prices. */
  bookingWords: ReadonlySet<string>;
};
let model: Model | undefined;

function trainModel(): Model {
  const examples = Object.entries(EXAMPLES).flatMap(([label, texts]) =>
    texts.map((text) => ({ label: label as Label, text: normalise(text) })),
  );
  const shapes = examples.map(({ label, text }) => ({
    label,
    text: readDetails(text, EXAMPLE_SCENE).shape.text,
  }));
  return {
    classify: train(shapes),
    vocabulary: new Set([...NUMBER_WORDS, ...examples.flatMap(({ text }) => wordsOf(text))]),
    bookingWords: new Set(
      examples
        .filter(({ label }) => label in booking || label in complex)
        .flatMap(({ text }) => wordsOf(text)),
    ),
  };
}

export function intentModel(): Model {
  return (model ??= trainModel());
}

const isTopic = (label: Label): label is Topic => label in facility;

/** The best real intent. "Off topic" doesn't compete: it only takes probability from the others. */
export function guessIntent(shape: string): Guess {
  const scores = intentModel().classify(shape);
  const ranked = [...scores].filter(([label]) => label !== 'off_topic').sort(([, a], [, b]) => b - a);
  const [label, confidence] = ranked[0] ?? ['off_topic', 0];
  const offTopic = scores.get('off_topic') ?? 0;
  return isTopic(label)
    ? { intent: 'facility', topic: label, confidence, offTopic }
    : { intent: label, topic: null, confidence, offTopic };
}
