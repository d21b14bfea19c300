export { HoursScreen as default } from '@/complex-admin';
