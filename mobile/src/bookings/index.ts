export { canRecordResult } from './booking-options';
export { countdownText, paymentText, startsInText, whenText } from './booking-text';
export { BookingScreen } from './components/BookingScreen';
export { BookingsScreen, NO_BOOKINGS } from './components/BookingsScreen';
export { ConfirmScreen } from './components/ConfirmScreen';
export { fetchUpcoming, openConfirm, useBooking, useBookings, useUpcomingBookings } from './hooks';
export { PlaceHeading, Price } from './components/PlaceHeading';
