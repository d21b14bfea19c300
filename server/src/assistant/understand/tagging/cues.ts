import cues from '../lexicon/cues.json' with { type: 'json' };
import type { Stretch } from '../when';
import { isPause } from '../words';
import { type Span, shapeOf } from './span';

/** A wish or a turn of speech that a fixed phrase gives away. In a phrase, `^` and `$` are pauses. */
export type Cue = keyof typeof cues;
export type FoundCue = Stretch & { cue: Cue };

const BY_FIRST_WORD = new Map<string, { cue: Cue; rest: string[]; opens: boolean }[]>();
for (const [cue, phrases] of Object.entries(cues)) {
  for (const phrase of phrases.split(', ')) {
    const [first = '', ...rest] = phrase.split(' ').filter((word) => word !== '^');
    const entry = { cue: cue as Cue, rest, opens: phrase.startsWith('^') };
    BY_FIRST_WORD.set(first, [...(BY_FIRST_WORD.get(first) ?? []), entry]);
  }
}

/** Cues may overlap spans and each other. They are sought among the words, and among the marks. */
export function findCues(words: string[], spans: Span[]): FoundCue[] {
  return [shapeOf(words, []), shapeOf(words, spans)].flatMap((shape) =>
    shape.flatMap(({ word, from }, at) =>
      (BY_FIRST_WORD.get(word) ?? []).flatMap(({ cue, rest, opens }) => {
        const fits = rest.every((wanted, offset) => {
          const found = shape[at + 1 + offset]?.word;
          return wanted === '$' ? isPause(found) : wanted === found;
        });
        if (!fits || (opens && !isPause(shape[at - 1]?.word))) return [];
        return { cue, from, to: shape[at + rest.length - Number(rest.includes('$'))]!.to };
      }),
    ),
  );
}
