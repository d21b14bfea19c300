export { DeletionsScreen as default } from '@/deletion';
