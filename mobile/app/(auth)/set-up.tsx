export { SetUpScreen as default } from '@/auth';
