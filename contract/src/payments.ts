import { z } from 'zod';
import { MAX_AMOUNT_CENTS, cents, id, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const payMethod = z.enum(['app', 'desk'], 'Choose to pay in the app or at the desk');
export type PayMethod = z.output<typeof payMethod>;

/** The ways in which money changes hands. */
export const TILL_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export const tillMethod = z.enum(TILL_METHODS, 'Choose cash, card, transfer or other');
export type TillMethod = z.output<typeof tillMethod>;

export const paymentMethod = z.enum(
  [...TILL_METHODS, 'credit'],
  'Choose cash, card, transfer, other or credit',
);
export type PaymentMethod = z.output<typeof paymentMethod>;

/** `none` is a gift or a correction. */
export const topUpMethod = z.enum([...TILL_METHODS, 'none'], 'Choose cash, card, transfer, other or none');
export type TopUpMethod = z.output<typeof topUpMethod>;

export const METHOD_NAMES: Record<PaymentMethod | TopUpMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
  credit: 'Credit',
  none: 'No money',
};

export const paymentStatus = z.enum(['none', 'pending', 'paid', 'refunded']);
export type PaymentStatus = z.output<typeof paymentStatus>;

/** Where a booking or a fee stands. */
export const balanceFields = { payment_status: paymentStatus, paid_cents: z.int(), due_cents: z.int() };
export type Balance = z.output<z.ZodObject<typeof balanceFields>>;

/** A pending payment's message says what to do next. */
export const paymentOutcome = z.object({
  status: z.enum(['paid', 'pending']),
  message: z.string().optional(),
});
export type PaymentOutcome = z.output<typeof paymentOutcome>;

const billType = z.enum(['booking', 'registration']);
export type BillType = z.output<typeof billType>;

export const billRef = z
  .object({ booking_id: id.nullish(), registration_id: id.nullish() })
  .refine((ref) => !ref.booking_id !== !ref.registration_id, 'Give booking_id or registration_id');
export type BillRef = z.output<typeof billRef>;

const movementReason = z.enum(['share', 'cancelled', 'lower_price', 'left', 'repaid', 'mistake']);
export type MovementReason = z.output<typeof movementReason>;

export const REASON_NAMES: Record<MovementReason, string> = {
  share: 'A share',
  cancelled: 'Cancelled',
  lower_price: 'The price fell',
  left: 'Out of the game',
  repaid: 'Another player paid their share',
  mistake: 'Taken by mistake',
};

export const ledgerEntry = z.object({
  id,
  kind: z.enum(['top_up', 'adjustment', 'charge', 'refund']),
  amount_cents: z.int(),
  balance_cents: z.int(),
  description: z.string(),
  method: z.enum([...paymentMethod.options, 'none']),
  reason: movementReason.nullable(),
  /** Null when a deadline made the entry. */
  made_by_name: z.string().nullable(),
  created_at: instant,
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

export const payment = z.object({
  id,
  amount_cents: z.int(),
  method: paymentMethod,
  /** Null for a walk-in. */
  payer_id: id.nullable(),
  payer_name: z.string().nullable(),
  /** What still counts toward the price. */
  left_cents: z.int(),
  refunded_cents: z.int(),
  /** The part of the refund that a walk-in has yet to be handed. */
  to_pay_back_cents: z.int(),
  reversed: z.boolean(),
  made_by_name: z.string().nullable(),
  created_at: instant,
});
export type Payment = z.output<typeof payment>;

export const ownBill = z.object({
  description: z.string(),
  due_cents: z.int(),
  /** What is left of the reader's share of a game. */
  share_due_cents: z.int(),
});
export type OwnBill = z.output<typeof ownBill>;

export const debt = z.object({
  type: billType,
  /** The booking's or the registration's. */
  id,
  /** The name of the court, kiosk or event. */
  title: z.string(),
  description: z.string(),
  starts_at: instant,
  ends_at: instant,
  price_cents: z.int(),
  due_cents: z.int(),
  /** Null for a walk-in. */
  user_id: id.nullable(),
  name: z.string(),
});
export type Debt = z.output<typeof debt>;

/** `total_cents` covers every page. */
export const debts = pageOf(debt).extend({ total_cents: z.int() });
export type Debts = z.output<typeof debts>;

export const amountToTake = cents.min(1, 'Give an amount above zero');

export const newPayment = billRef.safeExtend({
  amount_cents: amountToTake,
  method: paymentMethod,
  /** Any member; by default, the owner. */
  payer_id: id.nullish(),
});
export type NewPayment = z.output<typeof newPayment>;

/** A negative amount corrects a mistake or pays a balance out. */
export const topUp = z.object({
  amount_cents: z
    .int('Give an amount such as 40 or 40.50')
    .min(-MAX_AMOUNT_CENTS, 'That amount is too large')
    .max(MAX_AMOUNT_CENTS, 'That amount is too large')
    .refine((amount) => amount !== 0, 'Give an amount other than zero'),
  method: topUpMethod.nullish().transform((method) => method ?? 'other'),
});
export type TopUp = z.output<typeof topUp>;

export const paymentRoutes = defineRoutes({
  pay: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay from your credit: all that is due for a booking or registration, or your share of a game',
    body: billRef.safeExtend({
      share: z.boolean().nullish(),
      /** The amount that the payer was shown; any other answers 409 `price_changed`. */
      expected_cents: z.int().nullish(),
    }),
    reply: paymentOutcome,
  },
  bill: {
    method: 'GET',
    path: '/me/bill',
    summary: 'What you can pay for a booking or registration that you are in',
    query: billRef,
    reply: ownBill,
  },
  debts: {
    method: 'GET',
    path: '/me/debts',
    summary: 'All that you owe, oldest first',
    query: pageQuery,
    reply: debts,
  },
  ledger: {
    method: 'GET',
    path: '/me/credit',
    summary: 'Your credit history, newest first',
    query: pageQuery,
    reply: pageOf(ledgerEntry),
  },
});
