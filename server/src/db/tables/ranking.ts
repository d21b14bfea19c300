import type { Awards, Challenge, Match, Season, SetScore, Sport } from '@sports-complex/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

type ChallengesTable = Omit<Challenge, 'id' | 'from' | 'to' | 'court_name' | 'withdrawn' | 'called_off'> & {
  id: Generated<string>;
  withdrawn: Generated<boolean>;
  called_off: Generated<boolean>;
  max_price_cents: number | null;
  /** The code of the refusal that last stopped its acceptance, of which the challenger has been told. */
  obstacle: string | null;
};

type MatchesTable = Omit<
  Match,
  'id' | 'players' | 'sets' | 'awards' | 'withdrawn' | 'dispute_reason' | 'may_rule' | 'recorded_by'
> & {
  recorded_by: string;
  withdrawn: Generated<boolean>;
  dispute_reason: Generated<string>;
  id: Generated<string>;
  position: Generated<number>;
  sets: JSONColumnType<SetScore[]>;
  awards: JSONColumnType<Awards | null, string | null, string>;
};

type PointsLogTable = {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string;
  match_id: string;
  season_id: string;
  sport: Sport;
  won: boolean;
  /** It takes back the row of a match that was voided. */
  reversal: Generated<boolean>;
  delta: number;
  created_at: string;
};

type RankingEntriesTable = {
  season_id: string;
  sport: Sport;
  user_id: string;
  points: number;
  wins: number;
  losses: number;
  /** The `position` of the points log row that brought the player to this total. */
  reached: number;
  merit: GeneratedAlways<unknown>;
};

export type RankingTables = {
  friendships: { user_id: string; friend_id: string; created_at: string };
  seasons: Omit<Season, 'id'> & {
    id: Generated<string>;
    position: Generated<number>;
    opened_at: Generated<string>;
  };
  challenges: ChallengesTable;
  matches: MatchesTable;
  points_log: PointsLogTable;
  ranking_entries: RankingEntriesTable;
};
