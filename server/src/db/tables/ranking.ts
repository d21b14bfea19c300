export type RankingTables = Record<never, never>;
