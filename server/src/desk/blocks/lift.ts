import { type Span, daySpan, openingDateOf, overlaps } from '@sports-complex/contract';
import { type Selectable, sql } from 'kysely';
import { catalogIn } from '../../complex';
import { missing } from '../../core/errors';
import type { Write } from '../../core/write';
import type { Tables } from '../../db/schema';
import { announcing } from '../reshape';

type BlockRow = Selectable<Tables['blocks']>;

/** Replaces each block by what is left of it on either side of the cut. */
async function cut(tx: Write, blocks: BlockRow[], cutOf: (block: BlockRow) => Span): Promise<void> {
  const left = blocks
    .flatMap((block) => [
      { ...block, ends_at: cutOf(block).starts_at },
      { ...block, starts_at: cutOf(block).ends_at, id: crypto.randomUUID() },
    ])
    .filter((piece) => piece.starts_at < piece.ends_at);
  await announcing(tx, [...new Set(blocks.map(({ resource_id }) => resource_id))], async () => {
    await sql`delete from blocks where id = any(${blocks.map(({ id }) => id)}::uuid[])`.execute(tx.db);
    await sql`insert into blocks select * from json_populate_recordset(null::blocks, ${JSON.stringify(left)})`.execute(
      tx.db,
    );
  });
}

/** The days that a running block has already closed stay closed in the desk's history. */
async function liftFromToday(tx: Write, blocks: BlockRow[]): Promise<void> {
  const catalog = await catalogIn(tx);
  const { starts_at } = daySpan(catalog, openingDateOf(catalog, tx.now));
  await cut(tx, blocks, (block) => (block.ends_at > starts_at ? { ...block, starts_at } : block));
}

export async function liftBlock(tx: Write, blockOrSeriesId: string, date?: string): Promise<void> {
  const day = date ? daySpan(await catalogIn(tx), date) : undefined;
  const named = await tx.db
    .selectFrom('blocks')
    .selectAll()
    .where((eb) =>
      eb('id', '=', blockOrSeriesId).or(
        eb('series_id', '=', blockOrSeriesId).and('ends_at', '>', tx.instant),
      ),
    )
    .execute();
  const blocks = named.filter((block) => !day || overlaps(block, day));
  if (blocks.length === 0) throw missing('block');
  await (day ? cut(tx, blocks, () => day) : liftFromToday(tx, blocks));
}

export async function liftBlocksOfEvent(tx: Write, eventId: string): Promise<void> {
  const blocks = await tx.db
    .selectFrom('blocks')
    .selectAll()
    .where('event_id', '=', eventId)
    .where('ends_at', '>', tx.instant)
    .execute();
  if (blocks.length > 0) await liftFromToday(tx, blocks);
}
