export { creditPayments } from './credit-payments';
export { creditChangeFor, listLedger, postToLedger } from './ledger';
