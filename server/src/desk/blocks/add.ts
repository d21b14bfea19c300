import { randomUUID } from 'node:crypto';
import {
  DAY,
  MAX_BLOCK_DAYS,
  type NewBlock,
  type Span,
  daySpan,
  daysLater,
  daysOf,
  shiftDate,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, catalogIn } from '../../complex';
import { malformed, missing, refused } from '../../core/errors';
import type { Write } from '../../core/write';
import { type Consent, reshape } from '../reshape';
import { strandedBy } from './stranded';

function checkReach({ starts_at, ends_at, repeat_weekly_until: until }: NewBlock, firstDate: string): void {
  if (ends_at <= starts_at) throw malformed('The end must be after the start.', 'ends_at');
  if (until && until < firstDate)
    throw malformed('The last date is before the first.', 'repeat_weekly_until');
  if (Date.parse(until ?? ends_at) - Date.parse(starts_at) > MAX_BLOCK_DAYS * DAY) {
    const field = until ? 'repeat_weekly_until' : 'ends_at';
    throw refused('too_long', 'A block can reach one year at most.', field);
  }
  if (until && Date.parse(ends_at) - Date.parse(starts_at) > 7 * DAY) {
    throw refused('too_long', 'A block that repeats weekly lasts a week at most.', 'ends_at');
  }
}

function spansOf(catalog: Catalog, block: NewBlock): Span[] {
  const { first, last, whole } = daysOf(catalog, block);
  checkReach(block, first);
  const spans: Span[] = [];
  for (let days = 0; shiftDate(first, days) <= (block.repeat_weekly_until ?? first); days += 7) {
    spans.push(
      whole
        ? daySpan(catalog, shiftDate(first, days), shiftDate(last, days))
        : daysLater(catalog.calendar, block, days),
    );
  }
  // A clock change can skip the whole of a short block.
  return spans.filter((span) => span.starts_at < span.ends_at);
}

async function checkEvent(tx: Write, eventId: string): Promise<void> {
  const event = await tx.db.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst();
  if (!event) throw missing('event');
}

export async function addBlock(
  tx: Write,
  consent: Consent,
  block: NewBlock,
): Promise<NewBlock & { id: string }> {
  const catalog = await catalogIn(tx);
  const resourceIds = [...new Set(block.resource_ids)];
  if (!resourceIds.every((id) => catalog.resources.has(id))) throw missing('court or kiosk');
  if (block.event_id) await checkEvent(tx, block.event_id);
  const spans = spansOf(catalog, block);
  if (spans.every((span) => span.ends_at <= tx.instant))
    throw refused('in_the_past', 'That time has passed.', 'ends_at');
  const seriesId = randomUUID();
  await reshape(tx, consent, {
    resourceIds,
    apply: () =>
      sql`
        insert into blocks (series_id, reason, event_id, resource_id, starts_at, ends_at)
        select ${seriesId}, ${block.reason}, ${block.event_id ?? null}, resource_id, span.*
        from unnest(${resourceIds}::uuid[]) as resource_id,
          json_to_recordset(${JSON.stringify(spans)}) as span (starts_at timestamptz, ends_at timestamptz)`.execute(
        tx.db,
      ),
    stranded: strandedBy(tx, block.reason, [seriesId]),
  });
  return { ...block, id: seriesId };
}
