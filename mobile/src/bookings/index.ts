export { paymentText, startsInText, whenText } from './booking-text';
export { BookingScreen } from './components/BookingScreen';
export { BookingsScreen, NoBookings } from './components/BookingsScreen';
export { ConfirmScreen } from './components/ConfirmScreen';
export { fetchUpcoming, openConfirm, useBooking, useUpcomingBookings } from './hooks';
