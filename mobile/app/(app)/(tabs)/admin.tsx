export { AdminMenuScreen as default } from '@/admin-menu';
