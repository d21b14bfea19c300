import {
  type Booking,
  MAX_SETS,
  MAX_SIDE_PLAYERS,
  type Player,
  type Side,
  matchSets,
  player,
  scoreProblem,
} from '@sports-complex/contract';
import { z } from 'zod';

/** Kept as text, so that a score which can't be read is never taken for a set left blank. */
export type TypedSet = Record<Side, string>;

/** The recorder is always on side A. */
export type Lineup = Record<'side_a' | 'side_b', Player[]>;

export const BLANK_SET: TypedSet = { a: '', b: '' };

/** "6", "6." and, with its tie-break, "6(5)". */
const GAMES = /^\s*(\d+)\s*(\(\d+\)|[.,])?\s*$/;

function whyUnreadable({ a, b }: TypedSet, index: number): string | undefined {
  const unreadable = [a, b].find((typed) => typed.trim() !== '' && !GAMES.test(typed));
  if (unreadable) return `Set ${index + 1} has "${unreadable.trim()}". Put one number in each box.`;
  return a.trim() && b.trim() ? undefined : `Give both scores of set ${index + 1}.`;
}

/** Sets left blank at the end are dropped. Any fault is reported on the whole field, under the score card. */
const typedSets = z.custom<TypedSet[]>().transform((typed, context) => {
  const played = typed.slice(0, typed.map(({ a, b }) => (a + b).trim() !== '').lastIndexOf(true) + 1);
  const { data: sets, error } = matchSets.safeParse(
    played.map(({ a, b }) => ({ a: parseInt(a), b: parseInt(b) })),
  );
  const problem =
    played.map(whyUnreadable).find(Boolean) ?? (sets ? scoreProblem(sets) : error.issues[0]?.message);
  if (sets && !problem) return sets;
  context.addIssue(problem ?? '');
  return z.NEVER;
});

export const resultForm = z.object({
  side_a: z.array(player),
  side_b: z.array(player).min(1, 'Add the player or pair that you played against.'),
  sets: typedSets,
  photo_url: z.string().nullable(),
});

/** The sets of a link, "6-3,6-4", and blank ones up to the usual two. */
export function setsFromLink(linked = ''): TypedSet[] {
  const sets = [...linked.matchAll(/(\d+)-(\d+)/g)].map(([, a = '', b = '']) => ({ a, b }));
  return [...sets, BLANK_SET, BLANK_SET].slice(0, Math.min(Math.max(sets.length, 2), MAX_SETS));
}

/** In a challenge's game, the player who must face this one, if they are one of its two. */
export function rivalIn({ user_id, opponent_id }: Booking, myId: string): string | null {
  if (myId === opponent_id) return user_id;
  return myId === user_id ? opponent_id : null;
}

/** The game's players in two sides, with a challenge's two apart. A game of more than four is left to be picked. */
export function lineupOf(booking: Booking, me: Player): Lineup {
  const others = booking.players.filter(({ id }) => id !== me.id);
  const across = others.filter(({ id }) => id === (rivalIn(booking, me.id) ?? booking.opponent_id));
  if (others.length >= 2 * MAX_SIDE_PLAYERS) return { side_a: [me], side_b: across };
  const isThirdInChallenge = booking.opponent_id !== null && !rivalIn(booking, me.id);
  const hasPartner = others.length > MAX_SIDE_PLAYERS || isThirdInChallenge;
  const partners = others.filter((other) => !across.includes(other)).slice(0, hasPartner ? 1 : 0);
  return { side_a: [me, ...partners], side_b: others.filter((other) => !partners.includes(other)) };
}

/** Sends a player to the other side. If that is full, one of its players who may move comes back. */
export function withSideChanged(lineup: Lineup, mover: Player, fixedIds: (string | null)[]): Lineup {
  const isOurs = lineup.side_a.some(({ id }) => id === mover.id);
  const [from, to] = isOurs ? [lineup.side_a, lineup.side_b] : [lineup.side_b, lineup.side_a];
  const back = to.length < MAX_SIDE_PLAYERS ? [] : to.filter(({ id }) => !fixedIds.includes(id)).slice(0, 1);
  const left = from.flatMap((other) => (other.id === mover.id ? back : other));
  const joined = [...to.filter((other) => !back.includes(other)), mover];
  return isOurs ? { side_a: left, side_b: joined } : { side_a: joined, side_b: left };
}
