export { SeasonsScreen as default } from '@/ranking';
