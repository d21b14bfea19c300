export { PlayerSearchScreen as default } from '@/ranking';
