import { formatMoney } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { PaymentService } from '../core/payment-service';
import { postToLedger } from './ledger';

/** Pays from the account credit that staff add when a member pays them. */
export const creditPayments: PaymentService = {
  async charge(tx, payment) {
    const charged = await postToLedger(tx, {
      ...payment,
      kind: 'charge',
      amount_cents: -payment.amount_cents,
    });
    if (charged) return { status: 'paid' };
    const { currency } = await catalogIn(tx);
    const { credit_cents } = await tx.db
      .selectFrom('users')
      .select('credit_cents')
      .where('id', '=', payment.user_id)
      .executeTakeFirstOrThrow();
    const [credit, due] = [credit_cents, payment.amount_cents].map((amount) => formatMoney(amount, currency));
    return {
      status: 'pending',
      message: `You have ${credit} of credit and this costs ${due}. Ask the desk to add credit, or pay at the desk.`,
    };
  },
  async refund(tx, payments) {
    await postToLedger(tx, ...payments.map((payment) => ({ ...payment, kind: 'refund' as const })));
  },
};
