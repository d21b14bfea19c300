import {
  type Calendar,
  DELETED_PLAYER_NAME,
  type Match,
  type Page,
  type PageQuery,
  sideOf,
} from '@sports-complex/contract';
import { listActingStaff } from '../accounts';
import { readCatalog } from '../complex';
import type { Actor, Services } from '../core/services';
import { dayOnly } from '../ranking';
import { type MatchSearch, type StoredMatch, findDisputes, findMatches } from './queries';

type Reader = Pick<Actor, 'id' | 'role'>;

/** In their own match staff are players, unless it is disputed and none of `staffIds` is outside it. */
export function mayRule(match: StoredMatch, readerId: string, staffIds: string[]): boolean {
  const plays = (id: string): boolean => sideOf(match, id) !== null;
  return !plays(readerId) || (match.status === 'disputed' && staffIds.every(plays));
}

/** Someone who has asked to be deleted reads as deleted at once. */
function withoutLeavers(match: StoredMatch, readerId: string): StoredMatch {
  const gone = match.players.filter(({ id, hidden }) => hidden && id !== readerId);
  return {
    ...match,
    players: match.players.map((player) =>
      gone.includes(player) ? { ...player, name: DELETED_PLAYER_NAME, photo_url: null } : player,
    ),
    photo_url: gone.some(({ id }) => id === match.recorded_by) ? null : match.photo_url,
  };
}

/** The score and the day, but not the hour, nor who was there besides the player being looked at. */
function forOutsider(match: Match, calendar: Calendar, subjectId?: string): Match {
  return {
    ...match,
    side_a: match.side_a.filter((id) => id === subjectId),
    side_b: match.side_b.filter((id) => id === subjectId),
    players: match.players.filter(({ id }) => id === subjectId),
    recorded_by: null,
    booking_id: null,
    dispute_reason: '',
    played_at: dayOnly(calendar, match.played_at),
    confirms_at: dayOnly(calendar, match.confirms_at),
    created_at: dayOnly(calendar, match.created_at),
  };
}

/** Turns a match into what this reader may know of it. `subjectId` is the player whose matches they are reading. */
export async function matchViewOf(
  services: Services,
  reader: Reader,
  subjectId?: string,
): Promise<(match: StoredMatch) => Match> {
  if (reader.role === 'staff') {
    const staffIds = await listActingStaff(services.db);
    return (match) => ({ ...match, may_rule: mayRule(match, reader.id, staffIds) });
  }
  const { calendar } = await readCatalog(services);
  return (stored) => {
    const match = { ...withoutLeavers(stored, reader.id), may_rule: false };
    return sideOf(match, reader.id) ? match : forOutsider(match, calendar, subjectId);
  };
}

/** The newest first, as the reader's screens show them. */
export async function listMatches(
  services: Services,
  reader: Reader,
  search: MatchSearch,
): Promise<Page<Match>> {
  const view = await matchViewOf(services, reader, search.player_ids[0]);
  const page = await findMatches(services.db, search);
  return { ...page, items: page.items.map(view) };
}

export async function listDisputes(
  services: Services,
  reader: Reader,
  query: PageQuery,
): Promise<Page<Match>> {
  const view = await matchViewOf(services, reader);
  const page = await findDisputes(services.db, query);
  return { ...page, items: page.items.map(view) };
}
