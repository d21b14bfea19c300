export { FactsScreen as default } from '@/facts';
