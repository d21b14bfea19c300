import type { Write } from '../core/write';

/** Matches stay, under the anonymised name, without the photos that the member added. */
export async function forgetMatchesOf(tx: Write, userId: string): Promise<void> {
  await tx.db
    .updateTable('matches')
    .set({ photo_url: null })
    .where('recorded_by', '=', userId)
    .where('photo_url', 'is not', null)
    .execute();
  tx.outdate('everyone', 'matches');
}
