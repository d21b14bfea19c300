export { FirstDayScreen as default } from '@/first-day';
