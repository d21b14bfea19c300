import type { DeletionRequest } from '@sports-complex/contract';
import { sql } from 'kysely';
import { forgetAccountOf } from '../accounts';
import { forgetChatOf } from '../assistant';
import { forgetBookingsOf } from '../bookings';
import { forgetChallengesOf } from '../challenges';
import type { Write } from '../core/write';
import { forgetEventsOf } from '../events';
import { forgetMatchesOf } from '../matches';
import { checkNotLastStaff } from '../members';
import { writeOffCredit } from '../payments';
import { forgetPhotosOf } from '../photos';
import { forgetRankingOf } from '../ranking';
import { readRequest } from './requests';

/** Their inbox, and other members' notices that name them. */
async function forgetNoticesOf(tx: Write, userId: string): Promise<void> {
  const notices = tx.db.deleteFrom('notifications');
  await notices.where('user_id', '=', userId).execute();
  await notices
    .where(sql<boolean>`named_user_ids <> '{}' and named_user_ids @> array[${userId}::uuid]`)
    .execute();
  tx.outdate('everyone', 'notifications');
}

/** Those that point at a booking come before bookings; notices come after all that can send one. */
const FORGETTING_STEPS = [
  forgetChatOf,
  forgetMatchesOf,
  forgetChallengesOf,
  forgetRankingOf,
  forgetEventsOf,
  forgetBookingsOf,
  forgetPhotosOf,
  forgetNoticesOf,
  forgetAccountOf,
];

export async function completeDeletion(
  tx: Write,
  staffId: string,
  requestId: string,
): Promise<DeletionRequest> {
  const request = await readRequest(tx, requestId);
  if (request.status === 'done') return request;
  await checkNotLastStaff(tx, request.user_id);
  for (const forget of FORGETTING_STEPS) await forget(tx, request.user_id);

  await writeOffCredit(tx, request.user_id, staffId);
  await tx.db.updateTable('deletion_requests').set({ status: 'done' }).where('id', '=', requestId).execute();
  return readRequest(tx, requestId);
}
