export { PosterScreen as default } from '@/first-day';
