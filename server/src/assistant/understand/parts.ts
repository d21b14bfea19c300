import { classify } from './classifier';
import { isFragment } from './common-words';
import { type Details, type Scene, readDetails } from './details';
import { trainedModel } from './trained-model';

/** A stretch of a message. `background` is the chance that it only tells a story or gives a reason. */
export type Part = Details & { text: string; background: number };

export const LIKELY_BACKGROUND = 0.5;

const JOINS =
  '[.,]|so|(?<!any(?:thing| ?time| day) )but(?! (?:not )?(?:before|after) \\d)|because|since|anyway|also|plus|btw|as(?= (?:i|we|my|the|its?) )|(?<!between \\S+ (?:\\S+ )?)and(?<!day and(?= \\w+day(?: [.,]|$)))';
/** Dictation has no punctuation, but a request still opens like one. */
const OPENS_REQUEST =
  '(?<!(?:when|where|what|how|much|many|long|far|late|early|time|who|which|courts?|how \\w+ \\w+) )(?:(?:can|could) (?:i|we|you)|if not|is there|do you|have you|any chance)';
const BOUNDARY = new RegExp(` (?=(?:${JOINS}|${OPENS_REQUEST}) )`);
const LOOSE_ENDS = new RegExp(`^(?:(?:${JOINS})(?: |$))+|(?: (?:${JOINS}))+$`, 'g');

export const wordingOf = (part: string): string => part.replace(LOOSE_ENDS, '');

/** Cuts a message wherever its subject might change. Each piece keeps the words that join it to the last. */
export function splitParts(text: string): string[] {
  const parts = [''];
  for (const piece of text.split(BOUNDARY)) {
    const last = parts.pop() ?? '';
    parts.push(...(wordingOf(last) ? [last, piece] : [`${last} ${piece}`.trim()]));
  }
  return parts.filter(wordingOf);
}

export function backgroundOdds(details: Details): number {
  if (isFragment(details) || details.shape.has('^(?:\\w+ )?SPORT (?:on )?(?:DAY|TIME)')) return 0;
  return classify(trainedModel().isBackground, details.shape.text, null).get(true) ?? 0;
}

export function readParts(message: string, scene: Scene): Part[] {
  return splitParts(message).map((text, _, all) => {
    const details = readDetails(wordingOf(text), scene);
    return { ...details, text, background: all.length > 1 ? backgroundOdds(details) : 0 };
  });
}

export const joinParts = (parts: Part[]): string => parts.map(({ text }) => text).join(' ');
