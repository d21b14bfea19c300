import { type Match, type NewMatch, type Page, matchRoutes } from '@sports-complex/contract';
import { call } from '@/api';

const RECENT_MATCHES = 10;

export type MatchAction = 'confirm' | 'withdraw' | 'uphold' | 'void' | 'removePhoto';

export function fetchMatch(id: string): Promise<Match> {
  return call(matchRoutes.read, { params: { id } });
}

export function fetchUnsettled(cursor?: string): Promise<Page<Match>> {
  return call(matchRoutes.unsettled, { query: { cursor } });
}

export function fetchMatchesOf(id: string, season_id?: string, cursor?: string): Promise<Page<Match>> {
  return call(matchRoutes.ofPlayer, { params: { id }, query: { season_id, cursor, limit: RECENT_MATCHES } });
}

export function fetchDisputes(cursor?: string): Promise<Page<Match>> {
  return call(matchRoutes.disputes, { query: { cursor } });
}

export function recordMatch(body: NewMatch): Promise<Match> {
  return call(matchRoutes.record, { body });
}

export function actOnMatch(id: string, action: MatchAction): Promise<Match> {
  return call(matchRoutes[action], { params: { id } });
}

export function disputeMatch(id: string, reason: string): Promise<Match> {
  return call(matchRoutes.dispute, { params: { id }, body: { reason } });
}
