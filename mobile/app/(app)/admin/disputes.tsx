export { DisputesScreen as default } from '@/matches';
