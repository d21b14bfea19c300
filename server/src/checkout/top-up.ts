import { type Member, type TopUp, formatMoney } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import { readMember } from '../members';
import { notify } from '../notifications';
import { recordTopUp } from '../payments';

export async function changeCredit(
  tx: Write,
  staffId: string,
  userId: string,
  topUp: TopUp,
): Promise<Member> {
  const member = await readMember(tx.db, userId);
  const { currency } = await catalogIn(tx);
  const money = (cents: number): string => formatMoney(Math.abs(cents), currency);
  const credit_cents = member.credit_cents + topUp.amount_cents;
  if (credit_cents < 0) {
    const message = `The balance is ${money(member.credit_cents)}, and it can't go below zero.`;
    throw refused('not_enough_credit', message, 'amount_cents');
  }
  await recordTopUp(tx, userId, topUp, staffId);
  const amount = money(topUp.amount_cents);
  const change = topUp.amount_cents > 0 ? `added ${amount} to` : `took ${amount} off`;
  const text = `The desk ${change} your credit. You now have ${money(credit_cents)}.`;
  await notify(tx, [{ user_id: userId, kind: 'account', text, link: { type: 'credit' } }]);
  return { ...member, credit_cents };
}
