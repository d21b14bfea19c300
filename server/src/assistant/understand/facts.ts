import type { Fact } from '@sports-complex/contract';
import { isTelling } from './common-words';
import { stem } from './normalise';
import { passageOf, stemsOf } from './passages';
import { isTypoOf } from './spelling';
import type { Topic } from './trained-model';
import { CLASSES } from './word-classes';

const MAX_FACTS_IN_REPLY = 2;

type Question = { shape: string; topic: Topic | null; isAboutFacility: boolean; isOffTopic: boolean };

function relevance(fact: Fact, asked: string[], { topic, isAboutFacility, isOffTopic }: Question): number {
  const [title, body] = [passageOf(fact.topic), passageOf(fact.text)];
  const heading = [...title.stems, ...passageOf(fact.question ?? '').stems];
  const inHeading = asked.filter((word) =>
    heading.some((own) => own === word || (own.length > 5 && isTypoOf(word, own))),
  );
  const anywhere = asked.filter((word) => inHeading.includes(word) || body.stems.includes(word));
  const coverage = anywhere.length / (asked.length || 1);
  const ownWords = inHeading.length * 2 + anywhere.length;
  if (topic && title.topics.includes(topic)) return 5 + ownWords;
  const namesTopic = topic !== null && body.stems.includes(stem(topic));
  if (
    topic &&
    body.topics.includes(topic) &&
    (namesTopic || anywhere.length > 0 || title.topics.length === 0)
  )
    return 2 + ownWords;
  if (!isAboutFacility)
    return inHeading.length > 0 &&
      (coverage > 0.5 || (coverage === 0.5 && (!isOffTopic || title.topics.length === 0)))
      ? ownWords
      : 0;
  // One shared word isn't enough for a fact on another topic: "restring my racket" isn't about renting one.
  const isEnough =
    coverage > 0.5 ||
    anywhere.some((word) => CLASSES.get(word) === 'gear' && !heading.includes(word)) ||
    (title.topics.length === 0 && (inHeading.length > 0 || coverage === 0.5));
  return isEnough ? ownWords : 0;
}

/** The facts that answer a question, by its topic ("leave the car" is parking) or by their own words. */
export function matchFacts(facts: readonly Fact[], question: Question): string[] {
  const asked = stemsOf(question.shape).filter(isTelling);
  const scored = facts.map((fact) => ({ fact, score: relevance(fact, asked, question) }));
  const best = Math.max(1, ...scored.map(({ score }) => score));
  // "Showers and a café?" has one topic, and names another.
  const listed = [...question.shape.matchAll(/(\w+) (?:and|or) (?:an? |the |any )?(\w+)/g)].flatMap(
    ([, ...pair]) => pair.map(stem),
  );
  const isListed = ({ topic }: Fact): boolean =>
    question.isAboutFacility && passageOf(topic).stems.some((word) => listed.includes(word));
  return scored
    .filter(({ fact, score }) => score === best || isListed(fact))
    .slice(0, MAX_FACTS_IN_REPLY)
    .map(({ fact }) => fact.id);
}
