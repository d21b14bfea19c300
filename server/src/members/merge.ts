import type { Member } from '@sports-complex/contract';
import { sql } from 'kysely';
import { forgetAccountOf, profileChanged } from '../accounts';
import { mergeBookingsOf } from '../bookings';
import { mergeChallengesOf } from '../challenges';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { mergeEventsOf } from '../events';
import { mergeMatchesOf } from '../matches';
import { notify } from '../notifications';
import { mergeMoney } from '../payments';
import { mergeRankingOf } from '../ranking';
import { readMember } from './directory';
import { accountNotice } from './standing';

/** Matches come before the ranking, since one that the two played against each other refuses the merge. */
const MERGING_STEPS = [mergeMatchesOf, mergeRankingOf, mergeChallengesOf, mergeBookingsOf, mergeEventsOf];

/** Moves all that an unclaimed account has into the account that its person made, and closes it. */
export async function mergeMember(
  tx: Write,
  staffId: string,
  accounts: { from: string; into: string },
): Promise<Member> {
  const from = await readMember(tx.db, accounts.from);
  const into = await readMember(tx.db, accounts.into);
  if (from.id === into.id) throw refused('same_account', 'Choose another account to merge into.', 'into_id');
  if (from.claimed) {
    const message = `${from.name} has signed in to this account, so it can't be merged into another.`;
    throw refused('already_claimed', message);
  }

  for (const merge of MERGING_STEPS) await merge(tx, accounts);
  await mergeMoney(tx, accounts, staffId);
  await tx.db.updateTable('imported_rows').set({ user_id: into.id }).where('user_id', '=', from.id).execute();
  await tx.db.deleteFrom('notifications').where('user_id', '=', from.id).execute();
  // So that a later deletion finds the notices that name them.
  await sql`
    update notifications set named_user_ids = array_replace(named_user_ids, ${from.id}::uuid, ${into.id}::uuid)
    where named_user_ids <> '{}' and named_user_ids @> array[${from.id}::uuid]`.execute(tx.db);
  const users = tx.db.updateTable('users');
  await users
    .set({ phone: into.phone ?? from.phone })
    .where('id', '=', into.id)
    .execute();
  await users
    .set({ merged_into: into.id })
    .where((eb) => eb.or({ id: from.id, merged_into: from.id }))
    .execute();
  await forgetAccountOf(tx, from.id);

  const text = 'The desk had an account in your name. Its bookings and credit are now in this one.';
  await notify(tx, [accountNotice(into.id, text)]);
  profileChanged(tx, into.id);
  return readMember(tx.db, into.id);
}
