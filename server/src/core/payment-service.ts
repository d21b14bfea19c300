import type { PaymentOutcome } from '@sports-complex/contract';
import type { Write } from './write';

export type Payment = {
  user_id: string;
  amount_cents: number;
  /** The booking or registration. */
  subject_id: string;
  /** Shown in the credit history, which outlives a deletion, so it names nobody. */
  description: string;
  made_by: string | null;
};

/** Callers keep each subject's payment status, and so never charge or refund it twice. */
export type PaymentService = {
  charge(tx: Write, payment: Payment): Promise<PaymentOutcome>;
  refund(tx: Write, payments: Payment[]): Promise<void>;
};
