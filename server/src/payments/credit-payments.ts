import { formatMoney } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { PaymentService } from '../core/payment-service';
import { readCredit } from './credit';
import { onBill, record } from './movements';

/** Pays from the account credit that staff add when a member pays them. */
export const creditPayments: PaymentService = {
  async pay(tx, { bill, payer_id, amount_cents, is_share }) {
    const creditCents = await readCredit(tx.db, payer_id);
    if (creditCents < amount_cents) {
      const { currency } = await catalogIn(tx);
      const [credit, due] = [creditCents, amount_cents].map((cents) => formatMoney(cents, currency));
      return {
        status: 'pending',
        message: `You have ${credit} of credit and this costs ${due}. Ask the desk to add credit, or pay at the desk.`,
      };
    }
    const reason = is_share ? 'share' : null;
    await record(tx, [
      {
        ...onBill(bill),
        kind: 'payment',
        method: 'credit',
        payer_id,
        amount_cents,
        reason,
        made_by: payer_id,
      },
    ]);
    return { status: 'paid' };
  },
};
