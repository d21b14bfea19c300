export { cancelBookings, cancelUpcomingOf, forgetBookingsOf } from './cancel';
export { updateBooking } from './changes';
export { checkNotCancelled, payForBooking, settle } from './pay';
export { placeBooking, placeBookingOnAny } from './place';
export { whyNotBookable } from './player-rules';
export { findBooking, isUpcomingAt, listBookings, readBooking, selectBookings } from './queries';
export { bookingsFeature } from './routes';
export { usualHabit } from './suggestions';
