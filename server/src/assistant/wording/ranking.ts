import {
  AUTO_CONFIRM_HOURS,
  CHALLENGE_BONUS_POINTS,
  CHALLENGE_EXPIRY_HOURS,
  LOSS_POINTS,
  type Sport,
  type SportStanding,
  UPSET_WIN_POINTS,
  WIN_POINTS,
  countOf,
} from '@sports-complex/contract';
import { screenCard } from './cards';
import { type Wording, sentences, sportName } from './phrases';

const CONFIRMING = `Points count once the other side confirms, or after ${AUTO_CONFIRM_HOURS} hours without a reply; a disputed result goes to staff.`;

export const RANKING_REPLIES = {
  points_rules: {
    text: `A win gives ${WIN_POINTS} points, or ${UPSET_WIN_POINTS} if the loser ranked higher. A loss gives ${LOSS_POINTS} for playing, and winning a challenge adds ${CHALLENGE_BONUS_POINTS}. In doubles, partners get the same. ${CONFIRMING} The order is by points, then wins, then who got there first, and each season starts from zero.`,
    cards: [screenCard('ranking')],
    prompts: ['Where do I stand?', 'Record a result'],
  },
  record_result: {
    text: `To record a result, pick the booking that you played, the players and the set scores. Results waiting for you to confirm or dispute are on Home. ${CONFIRMING}`,
    cards: [screenCard('record_result')],
    prompts: ['How do points work?', 'Where do I stand?'],
  },
  challenge: {
    text: `Pick a player and propose a slot. They have ${CHALLENGE_EXPIRY_HOURS} hours to accept, which books the court for you to pay at the desk, and the winner gets ${CHALLENGE_BONUS_POINTS} extra points. Open challenges are on Home.`,
    cards: [screenCard('challenge'), screenCard('players')],
    prompts: ['Where do I stand?', 'How do points work?'],
  },
} satisfies Record<string, Wording>;

export function wordStandings(standings: SportStanding[], sport: Sport | null): Wording {
  const lines = standings
    .filter((standing) => (sport ?? standing.sport) === standing.sport)
    .map(
      ({ sport: played, position, points, wins, losses }) =>
        `In ${sportName(played)} you're #${position} with ${countOf(points, 'point')} (${countOf(wins, 'win')}, ${countOf(losses, 'loss', 'losses')}).`,
    );
  const unranked = `${sentences("You're not ranked", sport && `in ${sportName(sport)}`, 'yet')}. Play a match to join the ranking.`;
  return {
    text: sentences(...(lines.length > 0 ? lines : [unranked]), 'The full table is in the ranking.'),
    cards: [screenCard('ranking')],
    prompts: ['How do points work?', 'Challenge a player', 'Record a result'],
  };
}
