import { recordUnanswered } from '../../src/assistant/facts';
import { write } from '../../src/core/write';
import { MEMBERS, STAFF, idOf } from './common';

const fact = { topic: 'Towels', text: 'Bring your own.' };

export const makers = {
  fact: (w) => idOf(w.staff.post('/admin/facts', { topic: 'Parking', text: 'It is free.' })),
  async question(w) {
    await write(w.server.services, (tx) => recordUnanswered(tx, w.owner, 'Is there a sauna?'));
    return idOf(w.staff.get('/admin/unanswered-questions'));
  },
};

export const routes = {
  'GET /chat': [MEMBERS],
  'DELETE /chat': [MEMBERS],
  'GET /admin/facts': [STAFF],
  'POST /admin/facts': [STAFF, { body: fact }],
  'PATCH /admin/facts/:id': [STAFF, { id: 'fact', body: fact }],
  'DELETE /admin/facts/:id': [STAFF, { id: 'fact' }],
  'GET /admin/unanswered-questions': [STAFF],
  'DELETE /admin/unanswered-questions/:id': [STAFF, { id: 'question' }],
};
