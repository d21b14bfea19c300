import type { BillType, PaymentOutcome } from '@sports-complex/contract';
import type { Write } from './write';

/** A booking or a registration, as money sees it. */
export type Bill = {
  type: BillType;
  id: string;
  /** Who answers for what is due; null for a walk-in. */
  owner_id: string | null;
  price_cents: number;
  paid_cents: number;
  /** Shown in the credit history, which outlives a deletion, so it names nobody. */
  description: string;
};

export type Charge = { bill: Bill; payer_id: string; amount_cents: number; is_share: boolean };

/** How a member pays in the app. */
export type PaymentService = {
  pay(tx: Write, charge: Charge): Promise<PaymentOutcome>;
};
