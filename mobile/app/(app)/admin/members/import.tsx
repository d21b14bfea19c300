export { ImportScreen as default } from '@/members';
