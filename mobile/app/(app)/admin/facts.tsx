export { FactsScreen as default } from '@/assistant';
