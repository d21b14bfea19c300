import {
  AUTO_CONFIRM_HOURS,
  CHALLENGE_BONUS_POINTS,
  CHALLENGE_EXPIRY_HOURS,
  type Challenge,
  DAY,
  LOSS_POINTS,
  RESULT_WINDOW,
  SPORT_NAMES,
  type Season,
  type Sport,
  type SportStanding,
  UPSET_WIN_POINTS,
  WIN_POINTS,
  countOf,
  formatDate,
  formatInstant,
} from '@sports-complex/contract';
import { screenCard } from './cards';
import { type Voice, type Wording, bullets, sentences, sportName } from './phrases';

const CONFIRMING = `Points count once the other side confirms, or after ${AUTO_CONFIRM_HOURS} hours without a reply; a disputed result goes to staff.`;

export const RANKING_REPLIES = {
  points_rules: {
    text: `A win gives ${WIN_POINTS} points, or ${UPSET_WIN_POINTS} if the loser ranked higher. A loss gives ${LOSS_POINTS} for playing, and winning a challenge adds ${CHALLENGE_BONUS_POINTS}. In doubles, partners get the same. ${CONFIRMING} The order is by points, then wins, then who got there first, and each season starts from zero.`,
    cards: [screenCard('ranking')],
    prompts: ["What's my ranking?", 'Record a result'],
  },
  record_result: {
    text: `To record a result, pick a booking that you played in the last ${RESULT_WINDOW / DAY} days, the players and the set scores. Results waiting for you to confirm or dispute are on Home. ${CONFIRMING}`,
    cards: [screenCard('record_result')],
    prompts: ['How are points earned?', "What's my ranking?"],
  },
} satisfies Record<string, Wording>;

const CHALLENGING = `To send a challenge, pick a player and propose a slot. They have ${CHALLENGE_EXPIRY_HOURS} hours to accept, which books the court for you to pay at the desk, and the winner gets ${CHALLENGE_BONUS_POINTS} extra points.`;

/** It names no opponent, since a language model may read the reply. */
export function wordChallenges({ catalog }: Voice, open: Challenge[], myId: string): Wording {
  const lines = open.map(
    ({ sport, proposed_start, from_id }) =>
      `${SPORT_NAMES[sport]} on ${formatInstant(catalog.calendar, proposed_start)}, waiting for ${from_id === myId ? 'their' : 'your'} answer`,
  );
  const hasOpen = open.length > 0;
  return {
    text: hasOpen
      ? `You have ${countOf(open.length, 'open challenge')}, on Home:${bullets(lines)}\n\n${CHALLENGING}`
      : `${CHALLENGING} You have none waiting for an answer.`,
    cards: hasOpen
      ? [screenCard('home'), screenCard('challenge')]
      : [screenCard('challenge'), screenCard('players')],
    prompts: ["What's my ranking?", 'How are points earned?'],
  };
}

/** `leadingPoints` are those at the top of the first standing's table. */
export function wordStandings(
  standings: SportStanding[],
  sport: Sport | null,
  { season, leadingPoints }: { season: Season | null; leadingPoints: number },
): Wording {
  const lines = standings.map(({ sport: played, position, points, wins, losses }, index) => {
    const gap = index === 0 && leadingPoints > points ? `, ${leadingPoints - points} behind the leader` : '';
    return `In ${sportName(played)} you're #${position} with ${countOf(points, 'point')} (${countOf(wins, 'win')}, ${countOf(losses, 'loss', 'losses')})${gap}.`;
  });
  const unranked = `${sentences("You're not ranked", sport && `in ${sportName(sport)}`, 'yet')}. Play a match to join the ranking.`;
  return {
    text: sentences(
      ...(lines.length > 0 ? lines : [unranked]),
      season && `The season's last day is ${formatDate(season.ends_on)} ${season.ends_on.slice(0, 4)}.`,
      'The ranking shows who is where.',
    ),
    cards: [screenCard('ranking')],
    prompts: ['How are points earned?', 'Challenge a player', 'Record a result'],
  };
}
