export { CreditScreen as default } from '@/settings';
