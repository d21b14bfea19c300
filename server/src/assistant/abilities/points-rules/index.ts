import {
  AUTO_CONFIRM_HOURS,
  CHALLENGE_BONUS_POINTS,
  LOSS_POINTS,
  UPSET_WIN_POINTS,
  WIN_POINTS,
} from '@sports-complex/contract';
import type { Ability } from '../../ability';
import { request } from '../../request';
import { screenCard } from '../../wording/cards';

export const CONFIRMING = `A result counts once the other side confirms, or after ${AUTO_CONFIRM_HOURS} hours without a reply; a disputed one goes to staff.`;

const TEXTS = {
  points: `A win gives ${WIN_POINTS} points, or ${UPSET_WIN_POINTS} if the loser ranked higher; a loss gives ${LOSS_POINTS}, and winning a challenge adds ${CHALLENGE_BONUS_POINTS}. Partners get the same, ties go by wins and then who got there first, and each season starts from zero.`,
  confirming: CONFIRMING,
};

export const pointsRules: Ability<'points_rules'> = {
  purpose: 'How ranking points are earned.',
  thread: 'ranking',
  read: (_, { about }) => request('points_rules', { about }),
  answer: (_, { about }) => ({
    text: TEXTS[about],
    cards: [screenCard('ranking')],
    prompts: ["What's my ranking?", 'Record a result'],
  }),
};
