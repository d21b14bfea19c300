import { MEMBERS, STAFF, idOf } from './common';

const fact = { topic: 'Towels', text: 'Bring your own.' };

export const makers = {
  fact: (w) => idOf(w.staff.post('/admin/facts', { topic: 'Parking', text: 'It is free.' })),
  message: (w) => idOf(w.owner.post('/desk-messages', { text: 'Is there a sauna?' })),
};

export const routes = {
  'GET /chat': [MEMBERS],
  'DELETE /chat': [MEMBERS],
  'GET /admin/facts': [STAFF],
  'GET /admin/facts/find': [STAFF, { query: { question: 'Is there parking?' } }],
  'GET /admin/encoder': [STAFF],
  'POST /admin/facts': [STAFF, { body: fact }],
  'PATCH /admin/facts/:id': [STAFF, { id: 'fact', body: fact }],
  'DELETE /admin/facts/:id': [STAFF, { id: 'fact' }],
  'POST /admin/facts/batch': [STAFF, { body: { items: [fact] } }],
  'POST /desk-messages': [MEMBERS, { body: { text: 'Running late' } }],
  'GET /admin/desk-messages': [STAFF],
  'GET /admin/desk-messages/waiting': [STAFF],
  'POST /admin/desk-messages/:id/reply': [STAFF, { id: 'message', body: { text: 'There is.' } }],
  'POST /admin/desk-messages/:id/close': [STAFF, { id: 'message' }],
};
