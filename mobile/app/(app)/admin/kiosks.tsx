export { KiosksAdminScreen as default } from '@/complex-admin';
