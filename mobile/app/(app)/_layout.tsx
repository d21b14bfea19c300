export { AppLayout as default } from '@/layout';
