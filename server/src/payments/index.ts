export { creditPayments } from './credit-payments';
export { listLedger, postToLedger } from './ledger';
