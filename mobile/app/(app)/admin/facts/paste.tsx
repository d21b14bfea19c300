export { PasteFactsScreen as default } from '@/facts';
