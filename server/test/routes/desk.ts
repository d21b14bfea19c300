import { STAFF, idOf, span } from './common';

const weekly = (w, from, to) => ({
  resource_id: w.padel2.id,
  ...span(from, to),
  until: '2027-03-25',
  walk_in_name: 'Zed',
});

export const makers = {
  standing: (w) => idOf(w.staff.post('/admin/standing-bookings', weekly(w, '06:00', '07:00'))),
  block: (w) =>
    idOf(
      w.staff.post('/admin/blocks', {
        resource_ids: [w.padel2.id],
        ...span('08:00', '09:00'),
        reason: 'Class',
      }),
    ),
};

export const routes = {
  'GET /admin/desk': [STAFF, { query: { date: '2027-03-11' } }],
  'POST /admin/bookings/:id/no-show': [STAFF, { id: 'played', body: { no_show: true } }],
  'GET /admin/bookings': [STAFF, { query: { q: 'olga' } }],
  'GET /admin/bookings/:id': [STAFF, { id: 'played' }],
  'GET /admin/standing-bookings': [STAFF],
  'POST /admin/standing-bookings': [STAFF, { body: (w) => weekly(w, '07:00', '08:00') }],
  'GET /admin/standing-bookings/:id': [STAFF, { id: 'standing' }],
  'POST /admin/standing-bookings/:id/renew': [STAFF, { id: 'standing', body: { until: '2027-04-08' } }],
  'POST /admin/standing-bookings/:id/end': [STAFF, { id: 'standing', body: { from: '2027-03-18' } }],
  'GET /admin/first-day': [STAFF],
  'GET /admin/to-tell': [STAFF],
  'POST /admin/told': [STAFF, { body: { booking_ids: [crypto.randomUUID()] } }],
  'GET /admin/blocks': [STAFF],
  'POST /admin/blocks': [
    STAFF,
    { body: (w) => ({ resource_ids: [w.padel2.id], ...span('12:00', '13:00'), reason: 'Repairs' }) },
  ],
  'DELETE /admin/blocks/:id': [STAFF, { id: 'block' }],
};
