import {
  DAY,
  DELETION_DAYS,
  type DeletionRequest,
  type Page,
  type PageQuery,
} from '@sports-complex/contract';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { profileChanged } from '../accounts';
import { takeOutOfChallenges } from '../challenges';
import { missing } from '../core/errors';
import type { Services } from '../core/services';
import type { Write } from '../core/write';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db, Tables } from '../db/schema';
import { checkNotLastStaff } from '../members';
import { notifyStaff } from '../notifications';
import { prepaidBy } from '../payments';

type RequestFilter = ExpressionOrFactory<Tables, 'deletion_requests', SqlBool>;

async function findRequests(
  db: Db,
  now: number,
  filter: RequestFilter,
  limit: number,
): Promise<(DeletionRequest & { position: number })[]> {
  const rows = await db
    .selectFrom('deletion_requests')
    .where(filter)
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('deletion_requests')
    .select(['name', 'email', 'credit_cents', prepaidBy('users.id', now).as('prepaid_cents')])
    .orderBy('position')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...row,
    days_left: DELETION_DAYS - Math.floor((now - Date.parse(row.created_at)) / DAY),
  }));
}

export async function readRequest(tx: Write, id: string): Promise<DeletionRequest> {
  const [request] = await findRequests(tx.db, tx.now, (eb) => eb('deletion_requests.id', '=', id), 1);
  if (!request) throw missing('deletion request');
  return request;
}

export async function listOpenRequests(
  { db, clock }: Services,
  { cursor, limit }: PageQuery,
): Promise<Page<DeletionRequest>> {
  const after = readCursor(cursor, positionKey) ?? 0;
  const rows = await findRequests(
    db,
    clock.now(),
    (eb) => eb('status', '=', 'open').and('position', '>', after),
    limit + 1,
  );
  return toPage(rows, limit, (row) => row.position);
}

/** Hides the member at once. Asking again returns the same request. */
export async function requestDeletion(tx: Write, userId: string): Promise<DeletionRequest> {
  const [earlier] = await findRequests(tx.db, tx.now, (eb) => eb('user_id', '=', userId), 1);
  if (earlier) return earlier;
  await checkNotLastStaff(tx, userId);
  const { id } = await tx.db
    .insertInto('deletion_requests')
    .values({ user_id: userId, created_at: tx.instant })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('users').set({ hidden: true }).where('id', '=', userId).execute();
  await takeOutOfChallenges(tx, [userId]);
  profileChanged(tx, userId);
  tx.recheckAccess(userId);
  const request = await readRequest(tx, id);
  const text = `${request.name} asked for their data to be deleted. Complete it within ${DELETION_DAYS} days.`;
  await notifyStaff(tx, { kind: 'account', text, link: { type: 'deletions' }, named_user_ids: [userId] }, [
    userId,
  ]);
  return request;
}
