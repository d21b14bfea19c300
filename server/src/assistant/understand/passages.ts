import { LRUCache } from 'lru-cache';
import { isTelling } from './common-words';
import { normalise, stem, wordsOf } from './normalise';
import topicWords from './topic-words.json' with { type: 'json' };

type Passage = { words: string[]; stems: string[]; topics: string[] };

const TOPIC_STEMS = Object.entries(topicWords).map(([topic, words]) => ({
  topic,
  stems: wordsOf(words).map(stem),
}));

export const stemsOf = (normalised: string): string[] => [...new Set(wordsOf(normalised).map(stem))];
const topicsOf = (stems: string[]): string[] =>
  TOPIC_STEMS.filter((entry) => entry.stems.some((word) => stems.includes(word))).map(({ topic }) => topic);

const passages = new LRUCache<string, Passage>({
  max: 2000,
  memoMethod(text) {
    const normalised = normalise(text);
    const stems = stemsOf(normalised);
    return { words: wordsOf(normalised), stems: stems.filter(isTelling), topics: topicsOf(stems) };
  },
});

/** Something that staff wrote. Every message is held against it, so it is read only once. */
export const passageOf = (text: string): Passage => passages.memo(text);

/** How many of a message's telling words are in a text that staff wrote. */
export function sharedWords(shape: string, text: string): number {
  const { stems } = passageOf(text);
  return stemsOf(shape).filter((word) => stems.includes(word)).length;
}
