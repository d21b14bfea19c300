import type { Finding, Handbook, Passage } from '../handbook';
import type { Clause } from './clause';
import type { Scene } from './scene';
import { readWhen } from './when';
import { CLASSES, isIn, isTelling, stem, wordsOfName } from './words';

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
/** How far a fact is trusted that only shares a kind of word with the question. */
const KINDRED_CONFIDENCE = 0.3;

export function passagesOf({ id, description, rules }: Scene['events'][number]): Passage[] {
  return [...sentences.segment(`${description}\n${rules}`)]
    .map(({ segment }, index) => ({ id: `${id} ${index}`, topic: '', text: segment.trim() }))
    .filter(({ text }) => text);
}

/** Each telling word's stem and class. */
function termsIn(words: string[]): { root: string; kind?: string }[] {
  return words.filter(isTelling).map((word) => ({ root: stem(word), kind: CLASSES.get(stem(word)) }));
}

/**
 * For a question that is surely about the complex and that the handbook can't settle: the one fact that stands
 * out by sharing a word with it, or a kind of word, as "beagle" does with "dogs".
 */
export function findKindred(words: string[], facts: Scene['facts']): Finding | null {
  const asked = termsIn(words);
  const weight = (text: string): number => {
    const written = termsIn(wordsOfName(text));
    const scores = asked.map(({ root, kind }) =>
      written.some((term) => term.root === root)
        ? 1.5
        : Number(isIn('kindred_classes', kind) && written.some((term) => term.kind === kind)),
    );
    return scores.reduce((sum, score) => sum + score, 0);
  };
  const [first, second] = facts
    .map(({ id, topic, text }) => ({
      id,
      score: 1.2 * weight(topic) + weight(text),
      terms: termsIn(wordsOfName(`${topic} ${text}`)),
    }))
    .sort((a, b) => b.score - a.score);
  const namesAnother = asked.some(
    ({ root, kind }) => isIn('particular_classes', kind) && !first?.terms.some((term) => term.root === root),
  );
  const standsOut = first && first.score >= 1 && first.score > 1.3 * (second?.score ?? 0);
  return standsOut && !namesAnother
    ? { verdict: 'sure', ids: [first.id], confidence: KINDRED_CONFIDENCE }
    : null;
}

export async function findPassage(
  handbook: Handbook,
  words: string[],
  events: Scene['events'],
): Promise<Clause['passage']> {
  const passages = events.flatMap(passagesOf);
  const { ids } = await handbook.find(words.join(' '), passages);
  const found = passages.filter(({ id }) => ids.includes(id));
  const [event_id, other] = new Set(found.map(({ id }) => id.split(' ')[0]!));
  return event_id && !other ? { event_id, text: found.map(({ text }) => text).join(' ') } : null;
}

export function factsDated(dates: string[], { facts, now }: Scene): string[] {
  if (dates.length === 0) return [];
  return facts.flatMap(({ id, text }) => {
    const words = wordsOfName(text);
    const isDated = words.some((word) => isIn('months', word));
    const undated = words.filter((word) => !word.endsWith('day') && !word.startsWith('week'));
    return isDated && readWhen(undated, now).when.dates.some((date) => dates.includes(date)) ? id : [];
  });
}
