import { catalogIn } from '../complex';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { challengeChanged, describe } from './announce';

/** Calls off these members' unanswered challenges. An accepted one follows its booking. */
export async function takeOutOfChallenges(tx: Write, userIds: string[]): Promise<void> {
  const ended = await tx.db
    .updateTable('challenges')
    .set({ status: 'expired', called_off: true })
    .where('status', '=', 'sent')
    .where((eb) => eb('from_id', 'in', userIds).or('to_id', 'in', userIds))
    .returningAll()
    .execute();
  const { calendar } = await catalogIn(tx);
  for (const challenge of ended) challengeChanged(tx, challenge);
  // They name nobody and don't open the challenge, so that they outlast a deletion.
  const notices = ended.flatMap((challenge) =>
    [challenge.from_id, challenge.to_id]
      .filter((id) => !userIds.includes(id))
      .map((user_id): Notice => ({
        user_id,
        kind: 'challenge',
        text: `A challenge is off, because the other player can't play: ${describe(calendar, challenge)}.`,
        link: { type: 'ranking' },
      })),
  );
  await notify(tx, notices);
}

export async function forgetChallengesOf(tx: Write, userId: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('challenges')
    .where((eb) => eb.or({ from_id: userId, to_id: userId }))
    .returning(['from_id', 'to_id'])
    .execute();
  for (const challenge of deleted) challengeChanged(tx, challenge);
}

/** Nobody has signed in to `from`, so it has sent no challenge. */
export async function mergeChallengesOf(
  tx: Write,
  { from, into }: { from: string; into: string },
): Promise<void> {
  await tx.db
    .deleteFrom('challenges')
    .where((eb) => eb.and({ from_id: into, to_id: from }))
    .execute();
  await tx.db.updateTable('challenges').set({ to_id: into }).where('to_id', '=', from).execute();
}
