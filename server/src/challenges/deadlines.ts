import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { notify } from '../notifications';
import { challengeChanged, describe, noticeOf } from './announce';

export const challengesExpire: Deadline = {
  due: (db, now) =>
    db.selectFrom('challenges').select('id').where('status', '=', 'sent').where('expires_at', '<=', now),
  async apply(tx) {
    const expired = await tx.db
      .updateTable('challenges')
      .set({ status: 'expired' })
      .where('status', '=', 'sent')
      .where('expires_at', '<=', tx.instant)
      .returningAll()
      .execute();
    const { calendar } = await catalogIn(tx);
    for (const challenge of expired) challengeChanged(tx, challenge);
    await notify(
      tx,
      expired.flatMap((challenge) => [
        noticeOf(
          challenge,
          'from_id',
          `Your challenge expired unanswered: ${describe(calendar, challenge)}.`,
        ),
        noticeOf(challenge, 'to_id', `A challenge to you has expired: ${describe(calendar, challenge)}.`),
      ]),
    );
  },
};
