import type { SignInCode } from '@sports-complex/contract';
import { storeCode } from '../accounts';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { readMember } from './directory';
import { accountNotice } from './standing';

/** The code opens the account, so who issued it is recorded and told to the member. */
export async function issueCode(tx: Write, staffId: string, userId: string): Promise<SignInCode> {
  const { email } = await readMember(tx.db, userId);
  if (!email)
    throw refused('email_required', 'Add their e-mail address first. They sign in with it and the code.');
  const issuer = await readMember(tx.db, staffId);
  await tx.db
    .insertInto('issued_codes')
    .values({ user_id: userId, issued_by: staffId, created_at: tx.instant })
    .execute();
  const text = `${issuer.name} issued a sign-in code for your account. If you didn't ask for one, tell the desk.`;
  await notify(tx, [{ ...accountNotice(userId, text), named_user_ids: [staffId] }]);
  tx.outdate('staff', 'members');
  return storeCode(tx, email, 'desk');
}
