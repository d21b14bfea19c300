import { type Span, toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Write } from '../../core/write';
import { type Consent, reshape } from '../reshape';
import { strandedBy } from './stranded';

type Scheduled = Span & { id: string; title: string };

/** A block keeps the margins that staff gave it around its event, if they still fit. */
function spanAfter(block: Span, before: Span, after: Span): Span {
  const moved = (end: keyof Span): string =>
    toInstant(Date.parse(block[end]) + Date.parse(after[end]) - Date.parse(before[end]));
  const [starts_at, ends_at] = [moved('starts_at'), moved('ends_at')];
  return starts_at < ends_at
    ? { starts_at, ends_at }
    : { starts_at: after.starts_at, ends_at: after.ends_at };
}

export async function moveBlocksOfEvent(
  tx: Write,
  consent: Consent,
  before: Scheduled,
  after: Scheduled,
): Promise<void> {
  if ((['title', 'starts_at', 'ends_at'] as const).every((field) => before[field] === after[field])) return;
  const blocks = await tx.db.selectFrom('blocks').selectAll().where('event_id', '=', before.id).execute();
  if (blocks.length === 0) return;
  const moved = blocks.map((block) => ({
    id: block.id,
    reason: block.reason === before.title ? after.title : block.reason,
    ...spanAfter(block, before, after),
  }));
  await reshape(tx, consent, {
    resourceIds: [...new Set(blocks.map(({ resource_id }) => resource_id))],
    apply: () =>
      sql`
        update blocks set reason = moved.reason, starts_at = moved.starts_at, ends_at = moved.ends_at
        from json_populate_recordset(null::blocks, ${JSON.stringify(moved)}) as moved
        where blocks.id = moved.id`.execute(tx.db),
    stranded: strandedBy(tx, after.title, [...new Set(blocks.map(({ series_id }) => series_id))]),
  });
}
