import {
  type BlockSeries,
  type Page,
  type PageQuery,
  id,
  instant,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Services } from '../../core/services';
import { readCursor, toPage } from '../../db/paging';

export async function listBlockSeries(
  { db, clock }: Services,
  { cursor, limit, series_id }: PageQuery & { series_id?: string },
): Promise<Page<BlockSeries>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('resources', 'resources.id', 'resource_id')
    .select(({ fn }) => [
      'series_id as id',
      'reason',
      sql<string[]>`json_agg(distinct resource_id)`.as('resource_ids'),
      fn.min<string>('starts_at').as('starts_at'),
      fn.min<string>('ends_at').as('ends_at'),
      fn.max<string>('starts_at').as('last_starts_at'),
      fn.max<string>('ends_at').as('last_ends_at'),
    ])
    .where('ends_at', '>', toInstant(clock.now()))
    .where('resources.retired', '=', false)
    .$if(series_id !== undefined, (query) => query.where('series_id', '=', series_id ?? ''))
    .groupBy(['series_id', 'reason'])
    .$if(after !== undefined, (query) =>
      query.having(sql`(min(starts_at), series_id)`, '>', sql`(${after?.[0]}, ${after?.[1]})`),
    )
    .orderBy(sql`min(starts_at)`)
    .orderBy('series_id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.starts_at, row.id]);
}
