export { StandingScreen as default } from '@/standing';
