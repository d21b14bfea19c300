import type { Page, PageQuery } from '@sports-complex/contract';
import { type SelectQueryBuilder, type Simplify, sql } from 'kysely';
import { z } from 'zod';
import { malformed } from '../core/errors';

/** `rows` was fetched with `limit + 1`; the extra row only shows that there is more. */
export function toPage<T>(rows: T[], limit: number, keyOf: (row: T) => unknown): Page<T> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const next_cursor =
    last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items, next_cursor };
}

/** For lists that a rule keeps short. */
export function onePage<T>(items: T[]): Page<T> {
  return { items, next_cursor: null };
}

/** The key of the last row of the page before, or undefined for the first page. */
export function readCursor<T>(cursor: string | undefined, key: z.ZodType<T>): T | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw malformed('That cursor is not one that this list gave out.', 'cursor');
  }
}

export const positionKey = z.int().min(0);

/** One page of a table that has a `position` column, which counts up as rows are added. */
export async function pageByPosition<DB, TB extends keyof DB, Row extends { position: number }>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { cursor, limit }: PageQuery,
  first: 'newest' | 'oldest',
): Promise<Page<Simplify<Row>>> {
  const position = sql.ref('position');
  const last = readCursor(cursor, positionKey);
  const rest = last === undefined ? query : query.where(position, first === 'newest' ? '<' : '>', last);
  const rows = await rest
    .orderBy(position, first === 'newest' ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position);
}
