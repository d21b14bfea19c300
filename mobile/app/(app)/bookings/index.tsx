export { BookingsScreen as default } from '@/bookings';
