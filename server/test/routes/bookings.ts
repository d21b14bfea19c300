import { playedBooking } from '../bookings';
import { slot } from '../complex';
import { MEMBERS, OWNER_OR_STAFF, idOf, place } from './common';

export const makers = {
  booking: (w) => idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '18:00', '19:00'))),
  hold: (w) =>
    idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '20:00', '21:00', { pay_method: 'app' }))),
  played: async (w) => (await playedBooking(w.server, w.owner, w.padel1)).id,
};

export const routes = {
  'POST /bookings': [
    [401, 200, 409],
    { body: (w) => slot(w.padel2, '2027-03-11', '14:00', '15:00', { guests: ['Gil'] }) },
  ],
  'GET /bookings': [MEMBERS],
  'GET /bookings/suggestions': [MEMBERS],
  'GET /bookings/:id': [OWNER_OR_STAFF, { id: 'booking' }],
  'GET /bookings/:id/calendar': [OWNER_OR_STAFF, { id: 'booking' }],
  'PATCH /bookings/:id': [OWNER_OR_STAFF, { id: 'booking', body: place }],
  'POST /bookings/:id/cancel': [OWNER_OR_STAFF, { id: 'booking' }],
};
