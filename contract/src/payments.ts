import { z } from 'zod';
import { id, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const payMethod = z.enum(['app', 'desk'], 'Choose to pay in the app or at the desk');
export type PayMethod = z.output<typeof payMethod>;

export const paymentStatus = z.enum(['none', 'pending', 'paid', 'refunded']);
export type PaymentStatus = z.output<typeof paymentStatus>;

/** A pending payment's message says what to do next. */
export const paymentOutcome = z.object({
  status: z.enum(['paid', 'pending']),
  message: z.string().optional(),
});
export type PaymentOutcome = z.output<typeof paymentOutcome>;

export const ledgerEntry = z.object({
  id,
  kind: z.enum(['top_up', 'adjustment', 'charge', 'refund']),
  amount_cents: z.int(),
  balance_cents: z.int(),
  description: z.string(),
  /** Null when a deadline made the entry. */
  made_by_name: z.string().nullable(),
  created_at: instant,
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

export const paymentRoutes = defineRoutes({
  pay: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay for a booking or an event registration',
    body: z
      .object({ booking_id: id.nullish(), registration_id: id.nullish() })
      .refine((body) => !body.booking_id !== !body.registration_id, 'Give booking_id or registration_id'),
    reply: paymentOutcome,
  },
  ledger: {
    method: 'GET',
    path: '/me/credit',
    summary: 'Your credit history, newest first',
    query: pageQuery,
    reply: pageOf(ledgerEntry),
  },
});
