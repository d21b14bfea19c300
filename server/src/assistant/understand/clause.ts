import type { Finding } from '../handbook';
import type { Guess } from './intent';
import type { Stance } from './stance';
import type { Cue, FoundCue, Kind, Span, ValueOf } from './tagging';
import type { When } from './when';

/** `when` is what a day, time or length says by itself. */
export type Detail<K extends Kind = Kind> = Span<K> & { stance: Stance; when: When | null };

/** One question or instruction within a message, as plain data. */
export type Clause = {
  words: string[];
  details: Detail[];
  cues: FoundCue[];
  /** What the wanted days, times and lengths say together. */
  when: When;
  guesses: Guess[];
  isFragment: boolean;
  isYesNo: boolean;
  /** Words that may matter and that nothing could be made of. */
  unread: string[];
  /** What staff's facts have on it. */
  fact: Finding;
  /** The facts that name one of its days, such as a holiday. */
  datedFactIds: string[];
  /** The sentence of an event's description or rules that answers it. */
  passage: { event_id: string; text: string } | null;
};

export function detailsOf<K extends Kind>({ details }: Clause, kind: K, ...stances: Stance[]): Detail<K>[] {
  const wanted = stances.length > 0 ? stances : ['wanted'];
  return details.filter((detail) => detail.kind === kind && wanted.includes(detail.stance)) as Detail<K>[];
}

/** The values of one kind that are wanted, or have one of the stances given. */
export function valuesOf<K extends Kind>(clause: Clause, kind: K, ...stances: Stance[]): ValueOf<K>[] {
  return detailsOf(clause, kind, ...stances).map(({ value }) => value as ValueOf<K>);
}

export const names = (clause: Clause, ...kinds: Kind[]): boolean =>
  kinds.some((kind) => detailsOf(clause, kind).length > 0);

export const namesOnly = ({ details }: Clause, ...kinds: Kind[]): boolean =>
  details.length > 0 && details.every(({ kind, stance }) => stance !== 'wanted' || kinds.includes(kind));

export const says = ({ cues }: Clause, ...wanted: Cue[]): boolean =>
  cues.some(({ cue }) => wanted.includes(cue));

export const oddsOf = ({ guesses }: Clause, intent: string): number =>
  guesses.find((guess) => guess.intent === intent)?.odds ?? 0;
