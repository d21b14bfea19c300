export { UpkeepScreen as default } from '@/upkeep';
