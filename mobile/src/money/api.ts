import {
  type BillRef,
  type DayRange,
  type Debts,
  type DeskBill,
  type HandOver,
  type LedgerEntry,
  type Member,
  type MoneyReport,
  type NewPayment,
  type OwnBill,
  type Page,
  type Payment,
  type PaymentOutcome,
  type TopUp,
  paymentRoutes,
  tillRoutes,
} from '@sports-complex/contract';
import { call, download } from '@/api';

export type AppPayment = BillRef & { share?: boolean; expected_cents: number };

export const walletApi = {
  pay: (body: AppPayment): Promise<PaymentOutcome> => call(paymentRoutes.pay, { body }),
  bill: (query: BillRef): Promise<OwnBill> => call(paymentRoutes.bill, { query }),
  debts: (cursor?: string, limit?: number): Promise<Debts> =>
    call(paymentRoutes.debts, { query: { cursor, limit } }),
  ledger: (cursor?: string): Promise<Page<LedgerEntry>> => call(paymentRoutes.ledger, { query: { cursor } }),
};

export const tillApi = {
  bill: (query: BillRef): Promise<DeskBill> => call(tillRoutes.bill, { query }),
  take: (body: NewPayment): Promise<Payment> => call(tillRoutes.take, { body }),
  reverse: (id: string): Promise<Payment> => call(tillRoutes.reverse, { params: { id } }),
  payBack: (id: string, body: HandOver): Promise<unknown> =>
    call(tillRoutes.payBack, { params: { id }, body }),
  topUp: (id: string, body: TopUp): Promise<Member> => call(tillRoutes.topUp, { params: { id }, body }),
  ledger: (id: string, cursor?: string): Promise<Page<LedgerEntry>> =>
    call(tillRoutes.ledger, { params: { id }, query: { cursor } }),
  debts: (user_id?: string, cursor?: string): Promise<Debts> =>
    call(tillRoutes.debts, { query: { user_id, cursor, limit: 20 } }),
  report: (query: DayRange): Promise<MoneyReport> => call(tillRoutes.report, { query }),
  export: (query: DayRange): Promise<ArrayBuffer> => download(tillRoutes.export, { query }),
};
