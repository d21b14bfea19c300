import { z } from 'zod';
import { staffBooking } from './bookings';
import { registration } from './events';
import { byId, id, localDate, pageOf, pageQuery } from './fields';
import { member } from './members';
import {
  balanceFields,
  billRef,
  debts,
  ledgerEntry,
  newPayment,
  payment,
  tillMethod,
  topUp,
} from './payments';
import { defineRoutes } from './route';

export const deskBill = z.object({
  ...balanceFields,
  /** Null for a walk-in. */
  owner: z.object({ id, name: z.string(), credit_cents: z.int() }).nullable(),
  payments: z.array(payment),
});
export type DeskBill = z.output<typeof deskBill>;

const dayRange = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day is before the first' });
export type DayRange = z.output<typeof dayRange>;

const taken = z.object({ cash: z.int(), card: z.int(), transfer: z.int(), other: z.int() });
export type Taken = z.output<typeof taken>;

export function totalTaken({ cash, card, transfer, other }: Taken): number {
  return cash + card + transfer + other;
}

const hourUse = z.object({
  weekday: z.int(),
  /** 24 and above are after midnight, on a day that closes late. */
  hour: z.int(),
  booked_minutes: z.int(),
  open_minutes: z.int(),
});
export type HourUse = z.output<typeof hourUse>;

const payBack = z.object({
  booking_id: id,
  name: z.string(),
  phone: z.string().nullable(),
  description: z.string(),
  amount_cents: z.int(),
});

/** The takings and the courts' use are those of the days asked for. The rest is as it stands now. */
export const moneyReport = z.object({
  taken_cents: taken,
  taken_for_cents: z.object({ bookings: z.int(), fees: z.int(), top_ups: z.int() }),
  /** Those who took most come first. The id and name are null where nobody was recorded. */
  staff: z.array(z.object({ id: id.nullable(), name: z.string().nullable(), taken_cents: taken })),
  court_use: z.array(hourUse),
  owed_cents: z.int(),
  /** The part of it for games and events that have started. */
  overdue_cents: z.int(),
  to_pay_back_cents: z.int(),
  to_pay_back: z.array(payBack),
  credit_held_cents: z.int(),
});
export type MoneyReport = z.output<typeof moneyReport>;

/** `expected_cents` is the amount that staff were shown; any other answers 409 `price_changed`. */
const handOver = z.object({ method: tillMethod.nullish(), expected_cents: z.int().nullish() });
export type HandOver = z.output<typeof handOver>;

const byMethod = z.object({ method: newPayment.shape.method.nullish() });

export const tillRoutes = defineRoutes({
  bill: {
    method: 'GET',
    path: '/admin/payments',
    summary: "A booking's or registration's payments, oldest first, and what is due",
    access: 'staff',
    query: billRef,
    reply: deskBill,
  },
  take: {
    method: 'POST',
    path: '/admin/payments',
    summary: 'Take all or part of what is due',
    access: 'staff',
    body: newPayment,
    reply: payment,
  },
  reverse: {
    method: 'POST',
    path: '/admin/payments/:id/reverse',
    summary: 'Undo a mistaken payment, unless any of it has been refunded',
    access: 'staff',
    params: byId,
    reply: payment,
  },
  markPaid: {
    method: 'POST',
    path: '/admin/bookings/:id/paid',
    summary: 'Take all that is due for a booking, or undo every payment for it that was not from credit',
    access: 'staff',
    params: byId,
    body: byMethod.extend({ paid: z.boolean().default(true) }),
    reply: staffBooking,
  },
  payBack: {
    method: 'POST',
    path: '/admin/bookings/:id/paid-back',
    summary: 'Hand a walk-in their refund, by default the way that they paid',
    access: 'staff',
    params: byId,
    body: handOver,
    reply: staffBooking,
  },
  markFeePaid: {
    method: 'POST',
    path: '/admin/registrations/:id/paid',
    summary: 'Take all that is due of a fee',
    access: 'staff',
    params: byId,
    body: byMethod,
    reply: registration,
  },
  ledger: {
    method: 'GET',
    path: '/admin/users/:id/credit',
    summary: "A member's credit history, newest first",
    access: 'staff',
    params: byId,
    query: pageQuery,
    reply: pageOf(ledgerEntry),
  },
  topUp: {
    method: 'POST',
    path: '/admin/users/:id/credit',
    summary: 'Add credit, or take it off with a negative amount',
    access: 'staff',
    params: byId,
    body: topUp,
    reply: member,
  },
  debts: {
    method: 'GET',
    path: '/admin/debts',
    summary: "Everyone's debts or one member's, oldest first",
    access: 'staff',
    query: pageQuery.extend({ user_id: id.optional() }),
    reply: debts,
  },
  report: {
    method: 'GET',
    path: '/admin/money',
    summary: 'The takings of some days, how full the courts were, and all that is owed either way',
    access: 'staff',
    query: dayRange,
    reply: moneyReport,
  },
  export: {
    method: 'GET',
    path: '/admin/money.csv',
    summary: 'Every movement of money on some days',
    access: 'staff',
    query: dayRange,
    download: 'csv',
    reply: z.string(),
  },
});
