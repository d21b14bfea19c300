export { BlocksScreen as default } from '@/desk';
