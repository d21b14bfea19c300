import { classify } from './classifier';
import { isTelling, saysOnly } from './common-words';
import { stem, wordsOf } from './normalise';
import type { Phrase } from './phrase';
import type { Thread } from './threads';
import { type Label, type Topic, type Usage, trainedModel } from './trained-model';
import { CLASSES } from './word-classes';

export type Intent = Exclude<Label, Topic> | 'facility';

export type Guess = {
  intent: Intent;
  /** The likeliest topic, whatever the intent. */
  topic: Topic | null;
  confidence: number;
  offTopic: number;
};

/** A topic this likely needs no word of its own in the message. */
const SURE_TOPIC = 0.7;
/** A topic that shares a word with the message beats a likelier one, down to this share of its score. */
const SUPPORTED_SHARE = 0.1;

const NEW_TOPIC = { ownWords: 0.55, commonWords: 0.9 };
const RETURN_TO_SUBJECT = { withDetails: 0.65, without: 0.35 };

export const SEARCHES: Intent[] = ['find_court', 'find_kiosk', 'watch_slot', 'follow_up'];

const isTopic = (label: Label): label is Topic => trainedModel().topicStems.has(label);

/** Where the examples use each of a message's telling words. */
export function usagesIn(shape: string): (Usage | 'unknown')[] {
  const { usages } = trainedModel();
  return wordsOf(shape)
    .map(stem)
    .filter(isTelling)
    .map((word) => usages.get(word) ?? 'unknown');
}

/** The form of a question doesn't make its topic: "when does the pool open" isn't about the café. */
function topicOf(shape: string, topics: [Topic, number][]): Topic | null {
  const [best = null, bestScore = 0] = topics[0] ?? [];
  const telling = wordsOf(shape).map(stem).filter(isTelling);
  if (telling.some((word) => CLASSES.get(word) === 'amenity')) return 'other';
  if (telling.length === 0 || bestScore > SURE_TOPIC) return best;
  const supported = topics.find(
    ([topic, score]) =>
      score > bestScore * SUPPORTED_SHARE &&
      telling.some((word) => trainedModel().topicStems.get(topic)?.has(word)),
  );
  return supported?.[0] ?? null;
}

/** After a side question, a day, time or sport more likely returns to the subject than asks further. */
function scoresOf(shape: Phrase, threads: Thread[]): Map<Label, number> {
  const [last = null, subject] = threads;
  const scores = classify(trainedModel().intents, shape.text, last);
  if (!subject) return scores;
  const share = shape.has('[A-Z]+') ? RETURN_TO_SUBJECT.withDetails : RETURN_TO_SUBJECT.without;
  for (const [label, score] of classify(trainedModel().intents, shape.text, subject))
    scores.set(label, share * score + (1 - share) * (scores.get(label) ?? 0));
  return scores;
}

/** The best real intent. "Off topic" doesn't compete: it only takes probability from the others. */
export function guessIntent(shape: Phrase, threads: Thread[]): Guess {
  const scores = scoresOf(shape, threads);
  const ranked = [...scores].filter(([label]) => label !== 'off_topic').sort(([, a], [, b]) => b - a);
  const [label, confidence] = ranked[0] ?? ['off_topic', 0];
  if (label === 'more_on' && threads.length > 0) {
    // "What about a sauna" has the form of a further question, and a subject of its own.
    const alone = guessIntent(shape, []);
    if (
      alone.intent === 'facility' &&
      alone.confidence > (saysOnly(shape.text) ? NEW_TOPIC.commonWords : NEW_TOPIC.ownWords)
    )
      return alone;
  }
  const topics = ranked.filter((entry): entry is [Topic, number] => isTopic(entry[0]));
  return {
    intent: isTopic(label) ? 'facility' : label,
    topic: topicOf(shape.text, topics),
    // "Do you sell beer" is torn between two topics, and surely about the facility.
    confidence: confidence + (isTopic(label) ? (topics[1]?.[1] ?? 0) : 0),
    offTopic: scores.get('off_topic') ?? 0,
  };
}
