import type { Sport } from '@sports-complex/contract';
import { listOpenChallenges } from '../../challenges';
import { readRanking, standingsOf } from '../../ranking';
import { wordChallenges, wordStandings } from '../wording/ranking';
import type { Answer, Desk } from './answer';

const MAX_CHALLENGES = 5;

export async function answerStanding(
  { services: { db }, actor, today }: Desk,
  asked: Sport | null,
): Promise<Answer> {
  const standings = (await standingsOf(db, actor.id)).filter(({ sport }) => (asked ?? sport) === sport);
  const sport = asked ?? standings[0]?.sport;
  const { season, items } = await readRanking(db, actor.id, { sport, scope: 'all', limit: 1 });
  return wordStandings(standings, asked, {
    season: season && season.ends_on >= today ? season : null,
    leadingPoints: items[0]?.points ?? 0,
  });
}

export async function answerChallenges(desk: Desk): Promise<Answer> {
  const { services, actor, now } = desk;
  const { items } = await listOpenChallenges(services.db, actor.id, { limit: MAX_CHALLENGES }, now);
  return wordChallenges(
    desk,
    items.filter(({ status }) => status === 'sent'),
    actor.id,
  );
}
