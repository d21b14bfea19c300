export { CourtsAdminScreen as default } from '@/complex-admin';
