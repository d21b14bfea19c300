import { type Calendar, type Challenge, SPORT_NAMES, formatInstant } from '@sports-complex/contract';
import type { Write } from '../core/write';
import type { Notice } from '../notifications';

type Parties = Pick<Challenge, 'from_id' | 'to_id'>;

/** "Padel on Thu 7 Jan, 18:00" */
export function describe(calendar: Calendar, challenge: Pick<Challenge, 'sport' | 'proposed_start'>): string {
  return `${SPORT_NAMES[challenge.sport]} on ${formatInstant(calendar, challenge.proposed_start)}`;
}

export function challengeChanged(tx: Write, { from_id, to_id }: Parties): void {
  for (const user_id of [from_id, to_id]) tx.outdate({ user_id }, 'challenges');
}

export function noticeOf(challenge: Parties & { id: string }, reader: keyof Parties, text: string): Notice {
  return {
    user_id: challenge[reader],
    kind: 'challenge',
    text,
    link: { type: 'challenge', id: challenge.id },
    named_user_ids: [challenge.from_id, challenge.to_id],
  };
}
