import { playedBooking } from '../bookings';
import { MEMBERS, PARTIES_ONLY, STAFF } from './common';

export const makers = {
  async owedBack(w) {
    const walkIn = { user_id: null, walk_in_name: 'Wes', status: 'cancelled', payment_status: 'paid' };
    return (await playedBooking(w.server, w.owner, w.padel1, walkIn)).id;
  },
};

export const routes = {
  'GET /me/credit': [MEMBERS],
  'POST /payments': [PARTIES_ONLY, { body: async (w) => ({ booking_id: await w.id('hold') }) }],
  'POST /admin/bookings/:id/paid': [STAFF, { id: 'booking', body: { paid: true } }],
  'POST /admin/bookings/:id/paid-back': [STAFF, { id: 'owedBack' }],
  'GET /admin/users/:id/credit': [STAFF, { id: 'member' }],
  'POST /admin/users/:id/credit': [STAFF, { id: 'member', body: { amount_cents: 500 } }],
  'POST /admin/registrations/:id/paid': [STAFF, { id: 'registration' }],
};
