import { classify } from './classifier';
import { featuresOf } from './features';
import { type Span, isOneOf, shapeOf } from './tagging';
import { trainedModel, usageOf } from './trained-model';
import type { Stretch } from './when';
import { CLASSES, isIn, isMark, isPause, stem } from './words';

/** A stretch of a message. Its shape leaves out the words that join it to its neighbours. */
export type Part = Stretch & { shape: string[] };

export const LIKELY_STORY = 0.5;

const JOINS = '. , ? so but because since anyway also plus btw and';
/** Dictation has no punctuation, but a request still opens like one. */
const OPENS_REQUEST =
  /(?<!\b(?:when|where|what|how|much|many|long|far|late|early|time|who|which|courts?|how \w+ \w+)) (?:(?:can|could) (?:i|we|you)|if not|then (?:the|an?)|is there|do you|have you|any chance)$/;

/** Cuts a message wherever its subject might change. A part ends with its own punctuation. */
export function splitParts(words: string[], spans: Span[]): Part[] {
  const shape = shapeOf(words, spans);
  const said = shape.map(({ word }) => word);
  const parts: Part[] = [];
  for (const [at, { word, from, to }] of shape.entries()) {
    const [before = '', after] = [said[at - 1], said[at + 1]];
    const isList = isMark(before) ? after === before : isOneOf(before, 'me') && after === 'PERSON';
    const joins =
      isOneOf(word, JOINS) &&
      !isList &&
      !((before === 'PERSON' || CLASSES.get(stem(before)) === 'companion') && after === 'i');
    const isExcepting = word === 'but' && isOneOf(before, 'anything anytime time day all');
    const last = parts.at(-1);
    const opens = isPause(word)
      ? false
      : (joins && !isExcepting) ||
        (isOneOf(before, '. , ?') && last?.shape.at(-1) !== before) ||
        OPENS_REQUEST.test(said.slice(Math.max(0, at - 3), at + 2).join(' '));
    const part = last && !(opens && last.shape.length > 0) ? last : { from, to, shape: [] };
    if (part !== last) parts.push(part);
    part.to = to;
    if (!joins || isExcepting) part.shape.push(word);
  }
  return parts;
}

/** Whether a shape holds details and no verb of its own, as "and friday?" does. */
export function isFragment(shape: string[]): boolean {
  return (
    shape.every((word) => isPause(word) || isMark(word) || isIn('filler', word)) &&
    shape.some((word) => isMark(word) || isOneOf(word, 'later earlier sooner cheaper longer pm')) &&
    !/\b(?:am i|what time|what court|how late|[A-Z]+ (?:one |court )?to [A-Z]+|LENGTH late|SCORE|EVENT)\b/.test(
      shape.join(' '),
    )
  );
}

/** The chance that a part only tells a story or gives a reason. */
export function storyOdds({ shape }: Part): number {
  if (isFragment(shape)) return 0;
  return classify(trainedModel().stories, featuresOf(shape, null, usageOf)).get('story')!;
}
