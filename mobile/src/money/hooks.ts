import type {
  BillRef,
  DayRange,
  Debt,
  Debts,
  DeskBill,
  HandOver,
  LedgerEntry,
  Member,
  MoneyReport,
  NewPayment,
  OwnBill,
  Payment,
  PaymentOutcome,
  TopUp,
  Topic,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery, useWrite } from '@/api';
import { useMoney } from '@/complex';
import { toast } from '@/components/ui';
import { saveFile } from '@/files';
import { type AppPayment, tillApi, walletApi } from './api';
import { describePayment } from './wording';

type Writing<Reply, Variables> = UseMutationResult<Reply, Error, Variables>;

/** Every screen that shows what is paid, due or in someone's credit. */
const outdates: Topic[] = ['money', 'me', 'members', 'bookings', 'desk', 'events'];

export function useOwnBill(bill: BillRef): UseQueryResult<OwnBill> {
  return useQuery({ queryKey: ['money', 'own bill', bill], queryFn: () => walletApi.bill(bill) });
}

export function useOwnDebts(): PagedQuery<Debt> {
  return usePagedQuery(['money', 'own debts'], (cursor) => walletApi.debts(cursor));
}

/** All that the member owes, with only the oldest debt listed. */
export function useOwed(): UseQueryResult<Debts> {
  return useQuery({ queryKey: ['money', 'owed'], queryFn: () => walletApi.debts(undefined, 1) });
}

export function useOwnLedger(): PagedQuery<LedgerEntry> {
  return usePagedQuery(['money', 'own ledger'], walletApi.ledger);
}

/** Pays from the member's credit, and says how it went. */
export function usePay(onPaid?: () => void): Writing<PaymentOutcome, AppPayment> {
  const money = useMoney();
  return useWrite(walletApi.pay, {
    outdates,
    onSuccess({ status, message = '' }, { expected_cents }) {
      if (status === 'pending') return toast.info(message);
      toast.success(`Paid ${money(expected_cents)}`);
      onPaid?.();
    },
  });
}

export function useBill(bill: BillRef): UseQueryResult<DeskBill> {
  return useQuery({ queryKey: ['money', 'bill', bill], queryFn: () => tillApi.bill(bill) });
}

export function useTakePayment(onTaken: () => void): Writing<Payment, NewPayment> {
  const money = useMoney();
  return useWrite(tillApi.take, {
    outdates,
    onSuccess(payment) {
      toast.success(`Took ${describePayment(payment, money)}`);
      onTaken();
    },
  });
}

export function useUndoPayment(): Writing<Payment, string> {
  return useWrite(tillApi.reverse, { outdates, success: 'Payment undone' });
}

export function usePayBack(bookingId: string): Writing<unknown, HandOver> {
  return useWrite((handOver) => tillApi.payBack(bookingId, handOver), { outdates, success: 'Paid back' });
}

export function useTopUp(memberId: string): Writing<Member, TopUp> {
  return useWrite((topUp) => tillApi.topUp(memberId, topUp), { outdates, silent: true });
}

export function useLedgerOf(memberId: string): PagedQuery<LedgerEntry> {
  return usePagedQuery(['money', 'ledger', memberId], (cursor) => tillApi.ledger(memberId, cursor));
}

/** One member's, or everyone's. */
export function useDebts(memberId?: string): PagedQuery<Debt> {
  return usePagedQuery(['money', 'debts', memberId], (cursor) => tillApi.debts(memberId, cursor));
}

export function useMoneyReport(range: DayRange): UseQueryResult<MoneyReport> {
  return useQuery({ queryKey: ['money', 'report', range], queryFn: () => tillApi.report(range) });
}

export function useExport(): Writing<void, DayRange> {
  return useWrite(async (range) =>
    saveFile({
      name: `money-${range.from}-to-${range.to}.csv`,
      type: 'text/csv',
      content: await tillApi.export(range),
    }),
  );
}
