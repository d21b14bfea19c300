export { CreditScreen as default } from '@/money';
