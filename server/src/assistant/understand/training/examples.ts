import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Part, splitParts } from '../parts';
import type { Names } from '../scene';
import { type Span, shapeOf, tag } from '../tagging';
import { withDigits } from '../when';
import { wordsOf } from '../words';
import { shuffled } from './fit';

export type Example = {
  text: string;
  intent: string;
  about: string | null;
  /** What the answer before it was about. */
  thread: string | null;
  /** With its story and without, since some stories are never set apart. */
  shapes: string[][];
  parts: (Part & { isStory: boolean })[];
  isCopy?: boolean;
};

const ABILITIES = join(import.meta.dirname, '../../abilities');

export const EXAMPLE_FILES = readdirSync(ABILITIES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.txt'))
  .map((file) => join(ABILITIES, file))
  .sort();

export const EXAMPLE_PEOPLE =
  'ana anna ben bea carla carlos caio dan dave emma gabi hugo ivan jake joao john kate laura leo lucas luis maria marco marta mike nina omar paul pedro priya rita sam sarah silva smith tom vera yuki zoe'.split(
    ' ',
  );

const LENDERS = ['find_court', 'my_bookings', 'events', 'prices', 'hours', 'follow_up'];
const STORIES_LENT = 30;

/** The names that the examples use. */
const NAMES: Names = {
  now: { date: '2027-01-04', time: '09:00' },
  resources: [
    ...['Padel 1', 'Padel 2', 'Padel 3', 'Tennis 1', 'Tennis 2', 'Beach 1'].map(
      (name) => ({ id: name, name, type: 'court', sport: null }) as const,
    ),
    { id: 'olive', name: 'Olive Kiosk', type: 'kiosk', sport: null },
  ],
  events: ['Autumn Masters', 'Serve Clinic', 'City Cup', 'Spring Social'].map((title) => ({
    id: title,
    title,
    description: '',
    rules: '',
  })),
  people: EXAMPLE_PEOPLE.map((name) => ({ id: name, name: `${name} Silva`, close: true })),
};

/** An example sets its story apart: "[my cousin lands on tuesday so] padel friday at 6". */
const STORY = /(\[.*?\])/g;

function tagged(text: string): [string[], Span[]] {
  const words = withDigits(wordsOf(text));
  return [
    words,
    tag(words, NAMES, (word) =>
      EXAMPLE_PEOPLE.some((name) => word.startsWith(name)) ? 'unknown' : 'common',
    ),
  ];
}

function readExample(text: string): Pick<Example, 'shapes' | 'parts'> {
  const pieces = text
    .split(STORY)
    .filter(Boolean)
    .map((piece) => ({ isStory: piece.startsWith('['), tags: tagged(piece) }));
  const requests = pieces.filter(({ isStory }) => !isStory);
  return {
    shapes: (requests.length < pieces.length ? [pieces, requests] : [pieces]).map((some) =>
      some.flatMap(({ tags }) => shapeOf(...tags).map(({ word }) => word)),
    ),
    parts: pieces.flatMap(({ isStory, tags }) => splitParts(...tags).map((part) => ({ ...part, isStory }))),
  };
}

/** An intent with few stories of its own borrows some, or else any story would point to the intents that have many. */
function withStoriesLent(examples: Example[]): Example[] {
  const stories = examples.flatMap(({ text, intent }) =>
    LENDERS.includes(intent) && text.startsWith('[') ? text.match(STORY)![0] : [],
  );
  const plain = examples.filter(
    ({ text, thread, intent }) => !thread && !text.includes('[') && intent !== 'talk',
  );
  const counts = new Map<string, number>();
  return shuffled(plain, 0).flatMap((example, index) => {
    const label = `${example.intent}.${example.about}`;
    counts.set(label, (counts.get(label) ?? 0) + 1);
    const text = `${stories[index % stories.length]} ${example.text}`;
    return counts.get(label)! > STORIES_LENT ? [] : { ...example, text, ...readExample(text), isCopy: true };
  });
}

/** Under a heading such as `## events.fee after events`, each line is a message with that intent, facet and thread. */
export function readExamples(): Example[] {
  const examples: Example[] = EXAMPLE_FILES.flatMap((file) =>
    readFileSync(file, 'utf8').split('## ').slice(1),
  ).flatMap((section) => {
    const [heading = '', ...lines] = section.split('\n').map((line) => line.trim());
    const [label = '', thread = null] = heading.split(' after ');
    const [intent = '', about = null] = label.split('.');
    return lines.filter(Boolean).map((text) => ({ text, intent, about, thread, ...readExample(text) }));
  });
  examples.push(...withStoriesLent(examples));
  // Some examples that stand alone are put in each thread, which teaches that members change the subject.
  const threads = [...new Set(examples.flatMap(({ thread }) => thread ?? []))].sort();
  return examples.map((one, index) => ({
    ...one,
    thread: one.thread ?? threads[index % (3 * threads.length)] ?? null,
  }));
}

/** The examples that name a facet, for each intent that has facets. */
export function byIntent(examples: Example[]): [string, Example[]][] {
  const faceted = examples.filter(({ about }) => about);
  const intents = new Set(faceted.map(({ intent }) => intent));
  return [...intents].map((intent) => [intent, faceted.filter((example) => example.intent === intent)]);
}
