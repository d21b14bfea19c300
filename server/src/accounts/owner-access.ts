import { asOneLine } from '@sports-complex/contract';
import type { Services } from '../core/services';
import { StartupError } from '../core/startup-error';
import { write } from '../core/write';
import { findAccount } from './account';
import { storeCode } from './codes';

/** For the command line: makes the account staff, lifts a suspension, and returns a one-time sign-in code. */
export function restoreOwnerAccess(services: Services, typedEmail: string): Promise<string> {
  const email = asOneLine(typedEmail).toLowerCase();
  return write(services, async (tx) => {
    const account = await findAccount(tx.db, email);
    if (!account) throw new StartupError(`No account has the address ${email}. Sign up with it first.`);
    await tx.db
      .updateTable('users')
      .set({ role: 'staff', suspended: false })
      .where('id', '=', account.id)
      .execute();
    tx.recheckAccess(account.id);
    tx.outdate({ user_id: account.id }, 'me');
    tx.outdate('staff', 'members');
    return (await storeCode(tx, email, 'desk')).code;
  });
}
