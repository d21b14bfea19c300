import { sql } from 'kysely';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { playedByAll } from './queries';

/** Matches stay, under the anonymised name, without the member's photos or what was written in a dispute. */
export async function forgetMatchesOf(tx: Write, userId: string): Promise<void> {
  await tx.db
    .updateTable('matches')
    .set({ photo_url: sql`case when recorded_by <> ${userId} then photo_url end`, dispute_reason: '' })
    .where(playedByAll([userId]))
    .execute();
  tx.outdate('everyone', 'matches');
}

export async function mergeMatchesOf(
  tx: Write,
  { from, into }: { from: string; into: string },
): Promise<void> {
  const together = await tx.db
    .selectFrom('matches')
    .select('id')
    .where(playedByAll([from, into]))
    .where('status', '<>', 'voided')
    .executeTakeFirst();
  if (together) {
    const message =
      'These two accounts played in one match, so they look like two people. If not, void it first.';
    throw refused('played_together', message);
  }
  await tx.db
    .updateTable('matches')
    .set({
      side_a: sql`array_replace(side_a, ${from}::uuid, ${into}::uuid)`,
      side_b: sql`array_replace(side_b, ${from}::uuid, ${into}::uuid)`,
    })
    .where(playedByAll([from]))
    .execute();
}
