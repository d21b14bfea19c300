import { type Member, type SignInCode, formatMoney } from '@sports-complex/contract';
import { storeCode } from '../accounts';
import { catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { postToLedger } from '../payments';
import { readMember } from './directory';

type CreditChange = { staffId: string; userId: string; amountCents: number; idempotencyKey?: string };

async function wasPosted(tx: Write, key: string, { userId, amountCents }: CreditChange): Promise<boolean> {
  const earlier = await tx.db
    .selectFrom('ledger')
    .select(['user_id', 'amount_cents'])
    .where('idempotency_key', '=', key)
    .executeTakeFirst();
  if (!earlier) return false;
  if (earlier.user_id === userId && earlier.amount_cents === amountCents) return true;
  throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another change of credit.');
}

export async function changeCredit(tx: Write, request: CreditChange): Promise<Member> {
  const { staffId, userId, amountCents, idempotencyKey } = request;
  const idempotency_key = idempotencyKey && `${staffId}:${idempotencyKey}`;
  if (idempotency_key && (await wasPosted(tx, idempotency_key, request))) return readMember(tx.db, userId);

  const { credit_cents } = await readMember(tx.db, userId);
  const { currency } = await catalogIn(tx);
  const money = (cents: number): string => formatMoney(Math.abs(cents), currency);
  const adding = amountCents > 0;
  const posted = await postToLedger(tx, {
    user_id: userId,
    kind: adding ? 'top_up' : 'adjustment',
    amount_cents: amountCents,
    description: adding ? 'Credit added at the desk' : 'Credit taken off at the desk',
    made_by: staffId,
    subject_id: null,
    idempotency_key,
  });
  if (!posted) {
    const message = `The balance is ${money(credit_cents)}, and it can't go below zero.`;
    throw refused('not_enough_credit', message, 'amount_cents');
  }
  const change = adding ? `added ${money(amountCents)} to` : `took ${money(amountCents)} off`;
  const text = `The desk ${change} your credit. You now have ${money(credit_cents + amountCents)}.`;
  await notify(tx, [{ user_id: userId, kind: 'account', text, link: { type: 'credit' } }]);
  return readMember(tx.db, userId);
}

/** The code opens the account, so who issued it is recorded and told to the member. */
export async function issueCode(tx: Write, staffId: string, userId: string): Promise<SignInCode> {
  const { email } = await readMember(tx.db, userId);
  const issuer = await readMember(tx.db, staffId);
  await tx.db
    .insertInto('issued_codes')
    .values({ user_id: userId, issued_by: staffId, created_at: tx.instant })
    .execute();
  await notify(tx, [
    {
      user_id: userId,
      kind: 'account',
      text: `${issuer.name} issued a sign-in code for your account. If you didn't ask for one, tell the desk.`,
      link: { type: 'settings' },
      named_user_ids: [staffId],
    },
  ]);
  tx.outdate('staff', 'members');
  return storeCode(tx, email);
}
