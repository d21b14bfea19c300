import type { Classifier } from '../classifier';
import { type Usage, featuresOf } from '../features';
import cues from '../lexicon/cues.json' with { type: 'json' };
import wordClasses from '../lexicon/word-classes.json' with { type: 'json' };
import type { Model } from '../trained-model';
import { NUMBER_WORDS } from '../when';
import { CLASSES, stem, wordsOf } from '../words';
import { EXAMPLE_PEOPLE, type Example, byIntent, readExamples } from './examples';
import { fitClassifier } from './fit';

const FREQUENT = 5;

const isOffTopic = ({ intent }: Example): boolean => intent === 'off_topic';
const isName = (word: string): boolean => EXAMPLE_PEOPLE.some((name) => word === name || word === `${name}s`);

/** The stems of what an example asks, and their classes. */
function rootsOf({ shapes }: Example): Set<string> {
  const stems = shapes.at(-1)!.map(stem);
  return new Set([...stems, ...stems.flatMap((root) => (CLASSES.has(root) ? `#${CLASSES.get(root)}` : []))]);
}

function tallyUsages(examples: Example[]): Map<string, Usage> {
  const usages = new Map<string, Usage>();
  for (const example of examples) {
    for (const root of rootsOf(example)) {
      const [offTopic, all] = usages.get(root) ?? [0, 0];
      usages.set(root, [offTopic + Number(isOffTopic(example)), all + 1]);
    }
  }
  return usages;
}

function wordsKnownFrom(examples: Example[]): Pick<Model, 'vocabulary' | 'frequentWords'> {
  const listed = [...Object.values(wordClasses), ...Object.values(cues)].flatMap(wordsOf);
  const counts = new Map([...NUMBER_WORDS, ...listed].map((word) => [word, 0]));
  for (const example of examples) {
    for (const word of wordsOf(example.text))
      counts.set(word, (counts.get(word) ?? 0) + Number(!isOffTopic(example)));
  }
  const known = [...counts].filter(([word]) => !isName(word)).sort(([, a], [, b]) => b - a);
  return {
    vocabulary: new Set(known.map(([word]) => word)),
    frequentWords: known.flatMap(([word, count]) => (count >= FREQUENT && word.length > 3 ? word : [])),
  };
}

/** Everything that is learned from words. It needs no encoder, and takes seconds. */
export function trainModel(examples = readExamples()): Model {
  const usages = tallyUsages(examples.filter(({ isCopy }) => !isCopy));

  /** An example's words look as they would in a new message: those that only it uses are unknown. */
  function usageWithout(example: Example): (root: string) => Usage {
    const own = rootsOf(example);
    return (root) => {
      const [offTopic, all] = usages.get(root) ?? [0, 0];
      return own.has(root) ? [offTopic - Number(isOffTopic(example)), Math.max(0, all - 1)] : [offTopic, all];
    };
  }

  const fit = (some: Example[], field: 'intent' | 'about'): Classifier =>
    fitClassifier(
      some.flatMap((example) =>
        example.shapes.map((shape) => ({
          features: featuresOf(shape, example.thread, usageWithout(example)),
          label: example[field]!,
        })),
      ),
    );
  const stories = examples
    .filter((example) => !example.isCopy && (!isOffTopic(example) || example.shapes.length > 1))
    .flatMap((example) =>
      example.parts.map(({ shape, isStory }) => ({
        features: featuresOf(shape, null, usageWithout(example)),
        label: isStory ? 'story' : 'request',
      })),
    );
  return {
    intents: fit(examples, 'intent'),
    facets: new Map(byIntent(examples).map(([intent, some]) => [intent, fit(some, 'about')])),
    stories: fitClassifier(stories),
    usages,
    ...wordsKnownFrom(examples),
  };
}
