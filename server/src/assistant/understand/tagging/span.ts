import type { Sport } from '@sports-complex/contract';
import type { Stretch } from '../when';

/** What each kind of span holds. Days, times and lengths are read together, since each can settle another. */
type Values = {
  event: string;
  /** "Court 2" fits one of each sport, and a number that no court has fits none. */
  court: string[];
  kiosk: string[];
  sport: Sport;
  /** A sport that the data model has no name for, as it was typed. */
  other_sport: string;
  /** The members whom a name fits. */
  person: string[];
  score: [number, number][];
  people: number;
  courts: number;
  spots: number;
  age: number;
  money: number;
  /** "The second one" is 1, and "the last" -1. */
  choice: number;
  /** Its meaning depends on the request: "for 8" is an hour for a court, and people for a kiosk. */
  number: number;
  day: null;
  time: null;
  length: null;
};

export type Kind = keyof Values;
export type ValueOf<K extends Kind> = Values[K];

/** `mark` stands for it before the classifier, which so sees a message's shape and not its values. */
export type Span<K extends Kind = Kind> = {
  [Each in K]: Stretch & { kind: Each; value: Values[Each]; mark: string };
}[K];

export function span<K extends Kind>(
  kind: K,
  value: Values[K],
  from: number,
  length = 1,
  mark: string = kind.toUpperCase(),
): Span {
  return { kind, value, from, to: from + length, mark } as Span;
}

export const overlap = (a: Stretch, b: Stretch): boolean => a.from < b.to && b.from < a.to;

export const startsAt = (words: readonly string[], at: number, phrase: readonly string[]): boolean =>
  phrase.every((word, offset) => words[at + offset] === word);

export const isOneOf = (word: string | undefined, words: string): boolean =>
  ` ${words} `.includes(` ${word} `);

/** A message's words, with each span's mark in place of its own. */
export function shapeOf(words: readonly string[], spans: readonly Span[]): (Stretch & { word: string })[] {
  return words.flatMap((word, from) => {
    const found = spans.find((one) => one.from <= from && from < one.to);
    if (!found) return { word, from, to: from + 1 };
    return found.from === from
      ? found.mark.split(' ').map((mark) => ({ word: mark, from, to: found.to }))
      : [];
  });
}
