import type { Write } from '../core/write';
import { challengeChanged } from './announce';

export async function forgetChallengesOf(tx: Write, userId: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('challenges')
    .where((eb) => eb.or({ from_id: userId, to_id: userId }))
    .returning(['from_id', 'to_id'])
    .execute();
  for (const challenge of deleted) challengeChanged(tx, challenge);
}
