export { AdminLayout as default } from '@/layout';
