export { NotFoundScreen as default } from '@/layout';
