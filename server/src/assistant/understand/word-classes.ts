import { stem, wordsOf } from './normalise';
import wordClasses from './word-classes.json' with { type: 'json' };

/** Each stem's class. What is learned of one word of a class carries over to the others. */
export const CLASSES = new Map(
  Object.entries(wordClasses).flatMap(([name, words]) =>
    wordsOf(words).map((word) => [stem(word), name] as const),
  ),
);
