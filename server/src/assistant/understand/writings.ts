import type { Finding, Handbook, Passage } from '../handbook';
import type { Clause } from './clause';
import type { Scene } from './scene';
import { readWhen } from './when';
import { CLASSES, isIn, isTelling, stem, wordsOfName } from './words';

const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
/** How far a fact is trusted that only shares a kind of word with the question. */
const KINDRED_CONFIDENCE = 0.3;

/** A word that no example has, and that just one fact does, all but settles it. */
const RARE_WORD_CONFIDENCE = 0.85;
const LIKELY_ENOUGH = 0.2;
const PASSAGE_CONFIDENCE = 0.55;

export function passagesOf({ id, description, rules }: Scene['events'][number]): Passage[] {
  return [...sentences.segment(`${description}\n${rules}`)]
    .map(({ segment }, index) => ({ id: `${id} ${index}`, topic: '', text: segment.trim() }))
    .filter(({ text }) => text);
}

type Term = { root: string; kind?: string };

/** Each telling word's stem and class. */
function termsIn(words: string[]): Term[] {
  return words
    .filter(isTelling)
    .map((word) => ({ root: stem(word), kind: CLASSES.get(stem(word))?.replace('belonging', 'mislaying') }));
}

const isKindred = (a: Term, b: Term): boolean => a.kind === b.kind && isIn('kindred_classes', a.kind);

/** "Can you restring my racket" isn't about hiring one. */
function namesAnother(words: string[], { topic, text }: Pick<Passage, 'topic' | 'text'>): boolean {
  const written = termsIn(wordsOfName(`${topic} ${text}`));
  const isWritten = ({ root, kind }: Term): boolean =>
    written.some((term) => (kind === 'amenity' ? term.root === root : term.kind === kind));
  return termsIn(words).some((term) => isIn('particular_classes', term.kind) && !isWritten(term));
}

/**
 * For a question that is surely about the complex and that the handbook can't settle: the one fact that stands
 * out by sharing a word with it, or a kind of word, as "beagle" does with "dogs".
 */
function findKindred(words: string[], facts: Passage[], confidence: number, enough = 1): Finding | null {
  const asked = termsIn(words);
  if (asked.length === 0) return null;
  const weight = (text: string): number => {
    const written = termsIn(wordsOfName(text));
    const scores = asked.map((word) =>
      written.some(({ root }) => root === word.root)
        ? 1.5
        : Number(written.some((term) => isKindred(word, term))),
    );
    return scores.reduce((sum, score) => sum + score, 0);
  };
  const [first, second] = facts
    .map(({ id, topic, text }) => ({
      id,
      score: 1.2 * weight(topic) + weight(text),
      fact: { topic, text },
    }))
    .sort((a, b) => b.score - a.score);

  const standsOut = first && first.score >= enough && first.score > 1.3 * (second?.score ?? 0);
  return standsOut && !namesAnother(words, first.fact)
    ? { verdict: 'sure', ids: [first.id], confidence }
    : null;
}

type Question = Pick<Clause, 'words' | 'guesses'> & { text: string; strange: string[] };

/** The encoder knows kinds of words better than the classes do, so with it a fact must hold all of the question's words. */
export async function findFact(
  handbook: Handbook,
  { text, words, strange, guesses }: Question,
  facts: Scene['facts'],
): Promise<Finding> {
  const found = await handbook.find(text, facts);
  const best = facts.find(({ id }) => id === found.ids[0]);
  if (best && !handbook.encoder && namesAnother(words, best))
    return findKindred(words, facts, KINDRED_CONFIDENCE) ?? { ...found, verdict: 'none', ids: [] };
  if (found.verdict === 'sure') return found;
  const isAboutComplex = guesses.some(
    ({ intent, odds }) => odds > LIKELY_ENOUGH && ['facility', 'more_on', 'venue'].includes(intent),
  );
  const asked = termsIn(words);
  const holdsItsWords = ({ topic, text: written }: Passage): boolean => {
    const roots = termsIn(wordsOfName(`${topic} ${written}`)).map(({ root }) => root);
    return asked.every(({ root }) => roots.includes(root));
  };
  const candidates = isAboutComplex && !handbook.encoder ? facts : facts.filter(holdsItsWords);
  return (
    findKindred(strange, candidates, RARE_WORD_CONFIDENCE) ??
    findKindred(words, candidates, KINDRED_CONFIDENCE) ??
    found
  );
}

export async function findPassage(
  handbook: Handbook,
  { text: question, words }: Pick<Question, 'text' | 'words'>,
  events: Scene['events'],
): Promise<Clause['passage']> {
  const passages = events.flatMap(passagesOf);
  const finding = await handbook.find(question, passages);
  // Which event is meant takes two words in common.
  const { ids = [] } =
    (finding.confidence >= PASSAGE_CONFIDENCE
      ? finding
      : findKindred(words, passages, KINDRED_CONFIDENCE, events.length > 1 ? 3 : 1)) ?? {};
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
