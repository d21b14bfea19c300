import { sql } from 'kysely';

export const PLAN_ONCE = sql``;
