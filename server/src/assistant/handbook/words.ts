import { tellingWords } from '@sports-complex/contract';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import type { Passage } from './passage';

/** Each is a share, from 0 to 1. */
export type WordMatch = {
  /** Of the question's words, the rarer weighing more, those that the passage has. */
  found: number;
  /** The same for its heading alone. */
  inHeading: number;
  /** Of its topic's words, those that the question has. */
  ofTopic: number;
};

const SHORTEST_MISTYPED = 6;

export const stemsOf = (text: string): string[] => [
  ...new Set(tellingWords(text).map((word) => stemmer(word))),
];

export function indexWords(passages: readonly Passage[]): (question: string) => WordMatch[] {
  const index = new MiniSearch({
    fields: ['topic', 'question', 'text'],
    tokenize: stemsOf,
    searchOptions: {
      tokenize: (stem) => [stem],
      fuzzy: (stem) => (stem.length >= SHORTEST_MISTYPED ? 1 : 0),
    },
  });
  index.addAll(passages.map((passage, id) => ({ ...passage, id })));
  const topicLengths = passages.map(({ topic }) => stemsOf(topic).length);

  return (question) => {
    const searches = stemsOf(question).map((stem) => {
      const hits = index.search(stem);
      return { hits, rarity: Math.log(1 + (passages.length - hits.length + 0.5) / (hits.length + 0.5)) };
    });
    const total = searches.reduce((sum, { rarity }) => sum + rarity, 0);
    const matches = passages.map(() => ({ found: 0, inHeading: 0, ofTopic: 0 }));
    for (const { hits, rarity } of searches) {
      for (const hit of hits) {
        const [match, fields] = [matches[hit.id]!, Object.values(hit.match).flat()];
        match.found += rarity / total;
        if (fields.some((field) => field !== 'text')) match.inHeading += rarity / total;
        if (fields.includes('topic')) match.ofTopic += 1 / topicLengths[hit.id]!;
      }
    }
    return matches;
  };
}
