import type { DeletionRequest } from '@sports-complex/contract';
import { sql } from 'kysely';
import { forgetAccountOf } from '../accounts';
import { forgetChatOf } from '../assistant';
import { forgetBookingsOf } from '../bookings';
import { forgetChallengesOf } from '../challenges';
import type { Services } from '../core/services';
import { type Write, write } from '../core/write';
import { forgetEventsOf } from '../events';
import { forgetMatchesOf } from '../matches';
import { checkNotLastStaff, takeOutOfEverything } from '../members';
import { writeOffCredit } from '../payments';
import { forgetPhotosOf } from '../photos';
import { forgetRankingOf } from '../ranking';
import { readDeletedIds, recordDeletedIds } from './record-file';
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

/** Notices come after all that can send one. */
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

async function deleteMember(tx: Write, userId: string, staffId: string | null): Promise<void> {
  await takeOutOfEverything(tx, [userId], staffId);
  for (const forget of FORGETTING_STEPS) await forget(tx, userId);
  await writeOffCredit(tx, userId, staffId);
  await tx.db
    .updateTable('deletion_requests')
    .set({ status: 'done' })
    .where('user_id', '=', userId)
    .execute();
}

/** Adds every completed deletion that the file lacks, with the accounts that were merged into those. */
async function recordDeletions({ db, services }: Pick<Write, 'db' | 'services'>): Promise<void> {
  const done = db.selectFrom('deletion_requests').select('user_id').where('status', '=', 'done');
  const deleted = await db
    .selectFrom('users')
    .select('id')
    .where('hidden', '=', true)
    .where(sql`coalesce(merged_into, id)`, 'in', done)
    .execute();
  const recorded = new Set(await readDeletedIds(services));
  await recordDeletedIds(
    services,
    deleted.map(({ id }) => id).filter((id) => !recorded.has(id)),
  );
}

export async function completeDeletion(
  tx: Write,
  staffId: string,
  requestId: string,
): Promise<DeletionRequest> {
  const request = await readRequest(tx, requestId);
  if (request.status === 'done') return request;
  await checkNotLastStaff(tx, request.user_id);
  await deleteMember(tx, request.user_id, staffId);
  await recordDeletions(tx);
  return readRequest(tx, requestId);
}

/** At start: deletes again whoever a restored backup has brought back. */
export async function repeatDeletions(services: Services): Promise<void> {
  const back = await services.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${await readDeletedIds(services)}::uuid[])`)
    .where('deleted', '=', false)
    .execute();
  for (const { id } of back) await write(services, (tx) => deleteMember(tx, id, null));
  await recordDeletions({ db: services.db, services });
}
