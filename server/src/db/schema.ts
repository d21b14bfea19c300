import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AssistantTables } from './tables/assistant';
import type { BookingTables } from './tables/bookings';
import type { CatalogTables } from './tables/catalog';
import type { CoreTables } from './tables/core';
import type { DeskTables } from './tables/desk';
import type { EventTables } from './tables/events';
import type { MoneyTables } from './tables/money';
import type { RankingTables } from './tables/ranking';
import type { UserTables } from './tables/users';

/** Instants are ISO 8601 text in UTC, dates are "2027-03-10" and bigints are numbers, as in the API. */
export type Tables = CoreTables &
  UserTables &
  AccountTables &
  CatalogTables &
  BookingTables &
  MoneyTables &
  DeskTables &
  RankingTables &
  EventTables &
  AssistantTables;

export type Db = Kysely<Tables>;
