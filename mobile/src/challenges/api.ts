import { type Challenge, type NewChallenge, type Page, challengeRoutes } from '@sports-complex/contract';
import { call } from '@/api';

export type Answer = 'accept' | 'decline' | 'withdraw';

export function fetchOpenChallenges(cursor?: string): Promise<Page<Challenge>> {
  return call(challengeRoutes.open, { query: { cursor } });
}

export function fetchChallenge(id: string): Promise<Challenge> {
  return call(challengeRoutes.read, { params: { id } });
}

export function sendChallenge(body: NewChallenge): Promise<Challenge> {
  return call(challengeRoutes.send, { body });
}

export function answerChallenge(id: string, answer: Answer): Promise<Challenge> {
  return call(challengeRoutes[answer], { params: { id } });
}
