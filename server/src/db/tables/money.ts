import type { BillType, MovementReason, PaymentMethod } from '@sports-complex/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

type BillTotal = 'paid_cents' | 'refunded_cents' | 'to_pay_back_cents';

/** The sums of a booking's or registration's movements, kept by the statement that adds one. */
export type BillTotalsColumns = Record<BillTotal, ColumnType<number, 0 | undefined, never>>;

/** What a movement adds to the till, to its payer's credit and to its bill. The database works these out. */
type Effects = Record<BillTotal | 'till_cents' | 'credit_cents', GeneratedAlways<number>>;

type MovementsTable = Effects & {
  id: Generated<string>;
  position: Generated<number>;
  kind: 'payment' | 'reversal' | 'refund' | 'hand_back' | 'top_up' | 'adjustment';
  /** `none` moves no money: a gift, a correction, or a walk-in's refund until it is handed back. */
  method: PaymentMethod | 'none';
  /** Positive from the payer, negative to them. */
  amount_cents: number;
  /** Null for a walk-in. */
  payer_id: string | null;
  bill_type: BillType | null;
  bill_id: string | null;
  reverses_id: string | null;
  /** It outlives a deletion, so it names nobody. */
  description: string;
  reason: MovementReason | null;
  /** Null when a deadline made it. */
  made_by: string | null;
  /** The till's day, stored so that later hours or another zone can't move it. */
  day: string;
  created_at: string;
};

export type MoneyTables = {
  movements: MovementsTable;
  /** Days that the till had reached when the hours or the zone were changed. */
  begun_days: { day: string; since: string };
};
