import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AssistantTables } from './tables/assistant';
import type { CoreTables } from './tables/core';
import type { EventTables } from './tables/events';
import type { RankingTables } from './tables/ranking';

/** Instants are ISO 8601 text in UTC, dates are "2027-03-10" and bigints are numbers, as in the API. */
export type Tables = CoreTables & AccountTables & RankingTables & EventTables & AssistantTables;

export type Db = Kysely<Tables>;
