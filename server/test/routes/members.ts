import { ANYONE, MEMBERS, STAFF, complex, idOf } from './common';

const newcomer = { name: 'Nina', email: 'nina@example.com', password: 'long enough' };

export const makers = {
  member: (w) => w.owner.id,
  unclaimed: (w) => idOf(w.staff.post('/admin/users', { name: 'Olga Q.' })),
  deletion: async (w) => idOf((await w.server.addUser('Leaver')).post('/deletion-requests')),
};

export const routes = {
  'POST /setup': [[409, 409, 409], { body: { ...newcomer, setup_code: '123456', complex } }],
  'POST /auth/signup': [[200, 409, 409], { body: newcomer }],
  'POST /auth/login': [[401, 401, 401], { body: newcomer }],
  'POST /auth/code/request': [ANYONE, { body: newcomer }],
  'POST /auth/code/verify': [[401, 401, 401], { body: { ...newcomer, code: '000000' } }],
  'POST /auth/keep': [MEMBERS],
  'POST /auth/restore': [ANYONE],
  'POST /auth/logout': [MEMBERS],
  'GET /me': [MEMBERS],
  'PATCH /me': [MEMBERS, { body: { name: 'Nina', phone: '555 0100' } }],
  'POST /me/password': [MEMBERS, { body: { password: 'long enough', current_password: 'long enough' } }],
  'POST /deletion-requests': [[401, 200, 422]],
  'GET /admin/users': [STAFF],
  'GET /admin/users/:id': [STAFF, { id: 'member' }],
  'GET /admin/users/:id/bookings': [STAFF, { id: 'member' }],
  'GET /admin/users.csv': [STAFF],
  'POST /admin/users': [STAFF, { body: { name: 'Nina', email: 'nina@example.com', phone: '555 0100' } }],
  'POST /admin/users/import': [STAFF, { file: 'Name,Credit\nNina,5' }],
  'POST /admin/users/suspend': [STAFF, { body: async (w) => ({ user_ids: [await w.id('unclaimed')] }) }],
  'POST /admin/users/:id/merge': [STAFF, { id: 'unclaimed', body: (w) => ({ into_id: w.owner.id }) }],
  'PATCH /admin/users/:id': [STAFF, { id: 'member', body: { suspended: false } }],
  'POST /admin/users/:id/code': [STAFF, { id: 'member' }],
  'GET /admin/deletion-requests': [STAFF],
  'POST /admin/deletion-requests/:id/complete': [STAFF, { id: 'deletion' }],
};
