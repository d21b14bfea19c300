export type { Bill } from '../core/payment-service';
export { NOTHING_PAID, bookingBalance, dueOn, feeBalance } from './balance';
export { grantCredit, listLedger, mergeMoney, prepaidBy, recordTopUp, writeOffCredit } from './credit';
export { creditPayments } from './credit-payments';
export { listDebts, listDebtsOf, sumDebts } from './debts';
export { type Payer, listPayments, payersOf, splitPaid } from './history';
export { closeEarlierDays, hasMovements } from './movements';
export { payInApp } from './pay-in-app';
export {
  type Refund,
  handBack,
  refundAbovePrice,
  refundAll,
  refundNote,
  refundPayers,
  reversePayments,
} from './refund';
export { type Taking, checkAsShown, notEnoughCredit, takePayments } from './take';
export { type ListedMovement, type TillLine, listMovements, readTaken, readTill, sumByMethod } from './till';
