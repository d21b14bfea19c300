import { MEMBERS, PARTIES_ONLY, STAFF, idOf, span } from './common';

const forBooking = async (w) => ({ booking_id: await w.id('booking') });
const partPayment = async (w) => ({ ...(await forBooking(w)), amount_cents: 100, method: 'cash' });
const march = { from: '2027-03-01', to: '2027-03-31' };

export const makers = {
  payment: async (w) => idOf(w.staff.post('/admin/payments', await partPayment(w))),
  async owedBack(w) {
    const walkIn = {
      resource_type: 'court',
      resource_id: w.tennis1.id,
      pay_method: 'desk',
      walk_in_name: 'Wes',
    };
    const id = await idOf(w.staff.post('/bookings', { ...walkIn, ...span('21:00', '22:00') }));
    await idOf(w.staff.post(`/admin/bookings/${id}/paid`, { paid: true }));
    return idOf(w.staff.post(`/bookings/${id}/cancel`));
  },
};

export const routes = {
  'GET /me/credit': [MEMBERS],
  'GET /me/debts': [MEMBERS],
  'GET /me/bill': [PARTIES_ONLY, { query: forBooking }],
  'POST /payments': [PARTIES_ONLY, { body: async (w) => ({ booking_id: await w.id('hold') }) }],
  'GET /admin/payments': [STAFF, { query: forBooking }],
  'POST /admin/payments': [STAFF, { body: partPayment }],
  'POST /admin/payments/:id/reverse': [STAFF, { id: 'payment' }],
  'POST /admin/bookings/:id/paid': [STAFF, { id: 'booking', body: { paid: true } }],
  'POST /admin/bookings/:id/paid-back': [STAFF, { id: 'owedBack' }],
  'POST /admin/registrations/:id/paid': [STAFF, { id: 'registration' }],
  'GET /admin/users/:id/credit': [STAFF, { id: 'member' }],
  'POST /admin/users/:id/credit': [STAFF, { id: 'member', body: { amount_cents: 500 } }],
  'GET /admin/debts': [STAFF],
  'GET /admin/money': [STAFF, { query: march }],
  'GET /admin/money.csv': [STAFF, { query: march }],
};
