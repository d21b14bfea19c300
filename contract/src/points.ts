import { z } from 'zod';

export const WIN_POINTS = 10;
/** In place of `WIN_POINTS`, when the loser ranked higher. */
export const UPSET_WIN_POINTS = 15;
export const LOSS_POINTS = 2;
export const CHALLENGE_BONUS_POINTS = 5;

export const side = z.enum(['a', 'b']);
export type Side = z.output<typeof side>;

const award = z.object({ reason: z.enum(['win', 'upset_win', 'challenge', 'played']), points: z.int() });
export type Award = z.output<typeof award>;

/** What each player of a side gets, and why. */
export const awards = z.object({ a: z.array(award), b: z.array(award) });
export type Awards = z.output<typeof awards>;

export function otherSide(one: Side): Side {
  return one === 'a' ? 'b' : 'a';
}

export function totalOf(sideAwards: Award[]): number {
  return sideAwards.reduce((sum, { points }) => sum + points, 0);
}

function mean(positions: number[]): number {
  return positions.reduce((sum, position) => sum + position, 0) / positions.length;
}

/** `positions` are the players' places just before the match counts; 1 is the highest. */
export function awardsFor(match: {
  winner: Side;
  positions: Record<Side, number[]>;
  isChallenge: boolean;
}): Awards {
  const { winner, positions, isChallenge } = match;
  const loserRankedHigher = mean(positions[otherSide(winner)]) < mean(positions[winner]);
  const won: Award[] = [
    loserRankedHigher
      ? { reason: 'upset_win', points: UPSET_WIN_POINTS }
      : { reason: 'win', points: WIN_POINTS },
  ];
  if (isChallenge) won.push({ reason: 'challenge', points: CHALLENGE_BONUS_POINTS });
  const lost: Award[] = [{ reason: 'played', points: LOSS_POINTS }];
  return winner === 'a' ? { a: won, b: lost } : { a: lost, b: won };
}
