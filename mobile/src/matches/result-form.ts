import { type Side, matchSets, player, scoreProblem } from '@sports-complex/contract';
import { z } from 'zod';

export type TypedSet = Record<Side, number | null>;

export const BLANK_SET: TypedSet = { a: null, b: null };

/** Sets left blank at the end are dropped. Any fault is reported on the whole field, under the score card. */
const typedSets = z.custom<TypedSet[]>().transform((typed, context) => {
  const played = typed.slice(0, typed.map(({ a, b }) => a !== null || b !== null).lastIndexOf(true) + 1);
  const unfinished = played.findIndex(({ a, b }) => a === null || b === null);
  const { data: sets, error } = matchSets.safeParse(played);
  const problem =
    unfinished >= 0
      ? `Give both scores of set ${unfinished + 1}.`
      : sets
        ? scoreProblem(sets)
        : error.issues[0]?.message;
  if (sets && !problem) return sets;
  context.addIssue(problem ?? '');
  return z.NEVER;
});

/** The recorder is always on side A. */
export const resultForm = z.object({
  side_a: z.array(player),
  side_b: z.array(player).min(1, 'Add the player or pair that you played against.'),
  sets: typedSets,
  photo_url: z.string().nullable(),
});
