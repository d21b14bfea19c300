import { STAFF, idOf, span } from './common';

export const makers = {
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
  'GET /admin/to-tell': [STAFF],
  'POST /admin/told': [STAFF, { body: { booking_ids: [crypto.randomUUID()] } }],
  'GET /admin/blocks': [STAFF],
  'POST /admin/blocks': [
    STAFF,
    { body: (w) => ({ resource_ids: [w.padel2.id], ...span('12:00', '13:00'), reason: 'Repairs' }) },
  ],
  'DELETE /admin/blocks/:id': [STAFF, { id: 'block' }],
};
