import { createCalendar } from '@sports-complex/contract';
import { type Scene, readDetails } from '../details';
import booking from '../examples/booking.json' with { type: 'json' };
import club from '../examples/club.json' with { type: 'json' };
import complex from '../examples/complex.json' with { type: 'json' };
import facility from '../examples/facility.json' with { type: 'json' };
import inContext from '../examples/in-context.json' with { type: 'json' };
import offTopic from '../examples/off-topic.json' with { type: 'json' };
import talk from '../examples/talk.json' with { type: 'json' };
import type { Label, Model, Usage } from '../trained-model';
import { normalise, stem, wordsOf } from '../normalise';
import { splitParts, wordingOf } from '../parts';
import { NUMBER_WORDS } from '../when';
import wordClasses from '../word-classes.json' with { type: 'json' };
import { type Example, fit } from './fit';
import { frequentAmong, usagesOf } from './usages';

/** The names that the examples use. */
const EXAMPLE_SCENE: Scene = {
  calendar: createCalendar(() => 0),
  now: 0,
  resources: [],
  events: [{ id: 'example', title: 'Autumn Masters' }],
};

/** An example sets its background apart: "[my cousin lands on tuesday so] padel friday at 6". */
const BACKGROUND = /(\[.*?\])/g;

const BY_USAGE: [Usage, Record<string, string[]>][] = [
  ['off_topic', offTopic],
  ['club', { ...club, ...talk }],
  ['facility', facility],
  ['booking', { ...booking, ...complex }],
];

export const shapeOf = (text: string): string => readDetails(normalise(text), EXAMPLE_SCENE).shape.text;
const requestIn = (text: string): string => text.replace(BACKGROUND, ' ');
const stemsIn = (texts: string[]): string[] => wordsOf(normalise(texts.map(requestIn).join(' '))).map(stem);
const wordsIn = (examples: Example<Label>[]): string[] =>
  examples.flatMap(({ text }) => wordsOf(normalise(text)));

function labelled(group: Record<string, string[]>, context: string | null): Example<Label>[] {
  return Object.entries(group).flatMap(([label, texts]) =>
    texts.map((text) => ({ label: label as Label, text, context })),
  );
}

export function allExamples(): Example<Label>[] {
  const threads = Object.keys(inContext);
  const alone = BY_USAGE.flatMap(([, group]) => labelled(group, null));
  return [
    // Some examples that stand alone are put in each thread, which teaches that members change the subject.
    ...alone.map((one, index) => ({ ...one, context: threads[index % (3 * threads.length)] ?? null })),
    ...Object.entries(inContext).flatMap(([thread, group]) => labelled(group, thread)),
  ];
}

/** With its background and without, since some background is never set apart. */
export function intentLessons(example: Example<Label>): Example<Label>[] {
  const texts = new Set([example.text, requestIn(example.text)]);
  return [...texts].map((text) => ({ ...example, text: shapeOf(text) }));
}

export function backgroundLessons({ text }: Example<Label>): Example<boolean>[] {
  return text.split(BACKGROUND).flatMap((span) =>
    splitParts(normalise(span)).map((part) => ({
      text: shapeOf(wordingOf(part)),
      label: span.startsWith('['),
      context: null,
    })),
  );
}

export function trainModel(): Model {
  const examples = allExamples();
  return {
    intents: fit(examples.flatMap(intentLessons)),
    isBackground: fit(examples.flatMap(backgroundLessons)),
    vocabulary: new Set([
      ...NUMBER_WORDS,
      ...Object.values(wordClasses).flatMap(wordsOf),
      ...wordsIn(examples),
    ]),
    frequentWords: frequentAmong(wordsIn(examples.filter(({ label }) => label !== 'off_topic'))),
    ...usagesOf(BY_USAGE.map(([usage, group]) => [usage, stemsIn(Object.values(group).flat())])),
    topicStems: new Map(Object.entries(facility).map(([topic, texts]) => [topic, new Set(stemsIn(texts))])),
  };
}
