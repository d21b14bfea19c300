import { randomUUID } from 'node:crypto';
import {
  type Calendar,
  DAY,
  MAX_BLOCK_DAYS,
  type NewBlock,
  type Span,
  overlaps,
  shiftDate,
} from '@sports-complex/contract';
import { type Expression, type ExpressionBuilder, type SqlBool, sql } from 'kysely';
import { catalogIn } from '../complex';
import { malformed, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import type { Tables } from '../db/schema';
import { type Consent, reshape } from './reshape';

/** Repeats keep their wall-clock time across clock changes. */
function spansOf(calendar: Calendar, block: NewBlock): Span[] {
  const { starts_at, ends_at, repeat_weekly_until: until } = block;
  const firstDate = calendar.dateOf(starts_at);
  if (ends_at <= starts_at) throw malformed('The end must be after the start.', 'ends_at');
  if (until && until < firstDate)
    throw malformed('The last date is before the first.', 'repeat_weekly_until');
  if (Date.parse(until ?? ends_at) - Date.parse(starts_at) > MAX_BLOCK_DAYS * DAY) {
    throw refused(
      'too_long',
      'A block can reach one year at most.',
      until ? 'repeat_weekly_until' : 'ends_at',
    );
  }
  if (until && Date.parse(ends_at) - Date.parse(starts_at) > 7 * DAY) {
    throw refused('too_long', 'A block that repeats weekly lasts a week at most.', 'ends_at');
  }
  const later = (moment: string, days: number): string =>
    calendar.instantOf(shiftDate(calendar.dateOf(moment), days), calendar.timeOf(moment));
  const spans = [{ starts_at, ends_at }];
  for (let days = 7; until && shiftDate(firstDate, days) <= until; days += 7) {
    spans.push({ starts_at: later(starts_at, days), ends_at: later(ends_at, days) });
  }
  return spans.filter((span) => span.starts_at < span.ends_at);
}

export async function addBlock(
  tx: Write,
  consent: Consent,
  block: NewBlock,
): Promise<NewBlock & { id: string }> {
  const { calendar, resources } = await catalogIn(tx);
  const resourceIds = [...new Set(block.resource_ids)];
  if (!resourceIds.every((resourceId) => resources.has(resourceId))) throw missing('court or kiosk');
  const spans = spansOf(calendar, block);
  if (spans.every((span) => span.ends_at <= tx.instant))
    throw refused('in_the_past', 'That time has passed.', 'ends_at');
  const seriesId = randomUUID();
  await reshape(tx, consent, {
    resourceIds,
    apply: () =>
      sql`
        insert into blocks (series_id, reason, resource_id, starts_at, ends_at)
        select ${seriesId}, ${block.reason}, resource_id, span.*
        from unnest(${resourceIds}::uuid[]) as resource_id,
          json_to_recordset(${JSON.stringify(spans)}) as span (starts_at timestamptz, ends_at timestamptz)`.execute(
        tx.db,
      ),
    stranded: {
      why: block.reason,
      among: (upcoming) => upcoming.filter((booking) => spans.some((span) => overlaps(span, booking))),
    },
  });
  return { ...block, id: seriesId };
}

export async function liftBlock(tx: Write, consent: Consent, blockOrSeriesId: string): Promise<void> {
  const isLifted = (eb: ExpressionBuilder<Tables, 'blocks'>): Expression<SqlBool> =>
    eb('id', '=', blockOrSeriesId).or(eb('series_id', '=', blockOrSeriesId).and('ends_at', '>', tx.instant));
  const blocked = await tx.db.selectFrom('blocks').select('resource_id').distinct().where(isLifted).execute();
  if (blocked.length === 0) throw missing('block');
  await reshape(tx, consent, {
    resourceIds: blocked.map(({ resource_id }) => resource_id),
    apply: () => tx.db.deleteFrom('blocks').where(isLifted).execute(),
  });
}
