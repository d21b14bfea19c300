export { PricesScreen as default } from '@/complex-admin';
